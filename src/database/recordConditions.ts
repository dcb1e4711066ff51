import {MAX_LISTED_DUPLICATE_COUNT} from '@/constants/limits';
import {DAMAGED_LEVELS} from '@/domain/record/damagedLevels';
import type {SearchWord} from '@/domain/record/search';
import {toTimeRange} from '@/domain/toTimeRange';
import type {SqlValue} from '@/platform/sqlite';
import type {RecordFilter, RecordSubset} from '@/types/recordFilter';
import {EXPOSURE_INPUT_COLUMNS} from './recordRow';
import {buildPlaceholders} from './sql';

/** A boolean SQL expression on the records table. */
export interface Condition {
  sql: string;
  parameters: readonly SqlValue[];
}

/** The summary groups by these and the list filters by them, so their counts agree. */
export const SUBSET_EXPRESSIONS = {
  material: 'material_code',
  storeys: 'ROUND(storey_count)',
  occupancy: 'occupancy_code',
  damage: 'damage_level',
  surveyor: 'surveyor_label',
  currency: 'currency',
};

/** The taxonomy string has the numbers, and search_text has the codes that the string omits. */
const CODES_EXPRESSION = `' ' || COALESCE(taxonomy_string, '') || search_text`;
const GLOB_WORD_BOUNDARY = '[^a-zA-Z0-9]';

export function joinConditions(
  conditions: readonly Condition[],
  operator: 'AND' | 'OR' = 'AND',
): Condition {
  return {
    sql: conditions.map(condition => `(${condition.sql})`).join(` ${operator} `),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

export function buildEqualsCondition(expression: string, value: SqlValue): Condition {
  return value === null
    ? {sql: `${expression} IS NULL`, parameters: []}
    : {sql: `${expression} = ?`, parameters: [value]};
}

/** Android binds the bounds as text, which SQLite converts only for comparison with a column. */
function buildRangeCondition(expression: string, range: [min: number, max: number]): Condition {
  return {sql: `${expression} BETWEEN CAST(? AS REAL) AND CAST(? AS REAL)`, parameters: range};
}

function buildSubsetCondition(subset: RecordSubset): Condition {
  switch (subset.kind) {
    case 'storeys':
      return subset.value
        ? buildRangeCondition(SUBSET_EXPRESSIONS.storeys, [
            subset.value.min,
            subset.value.max ?? Number.MAX_SAFE_INTEGER,
          ])
        : buildEqualsCondition(SUBSET_EXPRESSIONS.storeys, null);
    case 'day':
      return buildRangeCondition(
        'created_at',
        toTimeRange({firstDay: subset.value, lastDay: subset.value}),
      );
    case 'missing':
      return buildEqualsCondition(EXPOSURE_INPUT_COLUMNS[subset.value], null);
    case 'onFootprint':
      return {sql: 'footprint_id IS NOT NULL', parameters: []};
    case 'duplicates': {
      const recordIds = subset.recordIds.slice(0, MAX_LISTED_DUPLICATE_COUNT);
      return {sql: `id IN ${buildPlaceholders(recordIds.length)}`, parameters: recordIds};
    }
    default:
      return buildEqualsCondition(SUBSET_EXPRESSIONS[subset.kind], subset.value);
  }
}

/** Matches `text` at the start of a word, or anywhere if it starts with a symbol such as "%". */
function buildTextCondition(expression: string, text: string, isPrefix: boolean): Condition {
  const start = /^[a-z0-9]/i.test(text) ? GLOB_WORD_BOUNDARY : '';
  const end = isPrefix ? '' : GLOB_WORD_BOUNDARY;
  const escapedText = text.replace(/[*?[]/g, '[$&]');
  // INSTR rejects most rows several times faster than a pattern with a character class.
  return {
    sql: `INSTR(${expression}, ?) AND ${expression} GLOB ?`,
    parameters: [text, `*${start}${escapedText}${end}*`],
  };
}

/** GLOB and INSTR are case-sensitive: upper case matches codes, and lower case free text. */
function buildWordCondition(word: SearchWord): Condition {
  // The codes come from the bundled taxonomy. As parameters they could exceed the variable limit.
  const labelConditions = word.labelCodes.map(code => ({
    sql: `INSTR(search_text, ' ${code} ')`,
    parameters: [],
  }));
  return joinConditions(
    [
      {sql: 'sequence_number = ?', parameters: [word.integerValue]},
      buildTextCondition('search_text', word.text, word.isWordPrefix),
      buildTextCondition(CODES_EXPRESSION, word.text.toUpperCase(), word.isCodePrefix),
      ...labelConditions,
    ],
    'OR',
  );
}

/** Selects the project's undeleted records that pass `filter` and match all of `words`. */
export function buildRecordCondition(
  projectId: string,
  {isDraft, isDamaged, subset, editedOn}: RecordFilter = {},
  words: readonly SearchWord[] = [],
): Condition {
  const conditions: Condition[] = [
    {sql: 'project_id = ? AND deleted_at IS NULL', parameters: [projectId]},
  ];
  if (isDraft) {
    conditions.push(buildEqualsCondition('status', 'draft'));
  }
  if (isDamaged) {
    const placeholders = buildPlaceholders(DAMAGED_LEVELS.length);
    conditions.push({sql: `damage_level IN ${placeholders}`, parameters: DAMAGED_LEVELS});
  }
  if (subset) {
    conditions.push(buildSubsetCondition(subset));
  }
  if (editedOn) {
    conditions.push(buildRangeCondition('updated_at', toTimeRange(editedOn)));
  }
  return joinConditions([...conditions, ...words.map(buildWordCondition)]);
}
