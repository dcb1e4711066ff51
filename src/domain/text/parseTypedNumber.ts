export type TypedNumber =
  | {kind: 'number'; value: number}
  | {kind: 'empty'}
  /** "1,500" or "1.500": either 1.5 or 1500, depending on the writer's convention. */
  | {kind: 'ambiguous'}
  | {kind: 'invalid'};

const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, then optionally a decimal mark that differs from the separator. */
const GROUPED = /^-?[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** Reads a number typed with either a decimal comma or a decimal point. */
export function parseTypedNumber(typedText: string): TypedNumber {
  const text = typedText.trim();
  if (text === '') {
    return {kind: 'empty'};
  }
  if (AMBIGUOUS.test(text)) {
    return {kind: 'ambiguous'};
  }
  const thousandsSeparator = GROUPED.exec(text)?.[1];
  const ungroupedText = thousandsSeparator ? text.replaceAll(thousandsSeparator, '') : text;
  if (!UNGROUPED.test(ungroupedText)) {
    return {kind: 'invalid'};
  }
  return {kind: 'number', value: Number(ungroupedText.replace(',', '.'))};
}
