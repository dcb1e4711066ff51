const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const BYTES_PER_UNIT = 1000;

// On Hermes each Intl.NumberFormat constructs a system formatter, which is too slow for list rows.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: string, maximumFractionDigits = 0): string {
  const key = `${language}:${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat(language, {maximumFractionDigits});
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

export function formatBytes(byteCount: number, language: string): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= BYTES_PER_UNIT && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT;
    unitIndex++;
  }
  return `${formatNumber(value, language, 1)} ${BYTE_UNITS[unitIndex]}`;
}
