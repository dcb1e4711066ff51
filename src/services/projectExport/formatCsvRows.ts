import Papa from 'papaparse';

export type CellValue = string | number | boolean | null | undefined;

/** Papa's default pattern misses a formula that spans several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: CellValue[][]): string {
  return `${Papa.unparse(rows, {escapeFormulae: FORMULA_START})}\r\n`;
}
