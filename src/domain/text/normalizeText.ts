const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that a search for "hormigon" finds "Hormigón". */
export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
