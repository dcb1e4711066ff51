const MAX_VARIABLE_COUNT = 999;
const MAX_STATEMENT_LENGTH = 1_000_000;

const QUOTED_TEXT_OR_COMMENT = /'[^']*'|"[^"]*"|`[^`]*`|\[[^\]]*\]|--[^\n]*|\/\*[\s\S]*?\*\//g;

const MISSING_FUNCTIONS =
  'iif|if|jsonb?(_\\w+)?|pragma_\\w+|floor|ceil|ceiling|trunc|sign|mod|sqrt|pow|power|exp|ln|' +
  'log|log2|log10|pi|a?(sin|cos|tan)h?|atan2|degrees|radians|concat|concat_ws|format|' +
  'string_agg|unhex|octet_length|unixepoch|timediff|substring';

const UNSUPPORTED_SYNTAX = Object.entries({
  // Android treats ROLLBACK TO as a rollback of the whole transaction.
  'a savepoint': /^\s*(SAVEPOINT|RELEASE|ROLLBACK\s+(TRANSACTION\s+)?TO)\b/i,
  ATTACH: /^\s*ATTACH\b/i,
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'a window function': /\)\s*(OVER\b|FILTER\s*\()/i,
  'a row value':
    /(\b(WHERE|AND|OR|ON|NOT|SET|WHEN)|\()\s*\(\s*[\w.?]+(\s*,\s*[\w.?]+)+\s*\)\s*([=<>!]|(NOT|IN|IS|BETWEEN)\b)/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'RENAME or DROP COLUMN': /^\s*ALTER\s+TABLE\s+\S+\s+(DROP\b|RENAME\s+(?!TO\b)\w)/i,
  STRICT: /[),]\s*STRICT\b/i,
  'a generated column': /\bGENERATED\s+ALWAYS\b/i,
  MATERIALIZED: /\bMATERIALIZED\b/i,
  'RIGHT or FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
  'UPDATE FROM': /^\s*UPDATE\b(?:(?!\bSELECT\b)[\s\S])*\bFROM\b/i,
  'VACUUM INTO': /^\s*VACUUM\b.*\bINTO\b/i,
  sqlite_schema: /\bsqlite_schema\b/i,
  'FTS5 or R*Tree': /\bUSING\s+(fts5|rtree)\b/i,
  'a newer function': new RegExp(`\\b(${MISSING_FUNCTIONS})\\s*\\(`, 'i'),
});

function findViolation(sql: string, parameterCount: number): string | undefined {
  if (sql.length > MAX_STATEMENT_LENGTH) {
    return `${sql.length} characters (limit ${MAX_STATEMENT_LENGTH})`;
  }
  if (parameterCount > MAX_VARIABLE_COUNT) {
    return `${parameterCount} variables (limit ${MAX_VARIABLE_COUNT})`;
  }
  const code = sql.replace(QUOTED_TEXT_OR_COMMENT, match => (/^[-/]/.test(match) ? ' ' : '_'));
  if (/;\s*\S/.test(code) && !/^\s*CREATE\s+(TEMP\w*\s+)?TRIGGER\b/i.test(code)) {
    return 'more than one statement';
  }
  return UNSUPPORTED_SYNTAX.find(([, pattern]) => pattern.test(code))?.[0];
}

/** Rejects what the engine accepts but SQLite 3.9 on Android 7 does not. */
export function assertSupportedStatement(sql: string, parameterCount: number): void {
  const violation = findViolation(sql, parameterCount);
  if (violation) {
    throw new Error(`SQLite on Android 7 does not support ${violation}: ${sql.slice(0, 300)}`);
  }
}
