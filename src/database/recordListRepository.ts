import {groupByKey} from '@/domain/collections/groupByKey';
import {parseSearch} from '@/domain/record/search';
import type {SqlExecutor} from '@/platform/sqlite';
import type {
  RecordCounts,
  RecordCriteria,
  RecordCursor,
  RecordListItem,
  RecordListQuery,
  RecordOrder,
  RecordPage,
} from '@/types/recordList';
import {listPhotos} from './photoRepository';
import {getRecordCount} from './projectRepository';
import {
  buildEqualsCondition,
  buildRecordCondition,
  joinConditions,
  type Condition,
} from './recordConditions';
import type {RecordRow} from './recordRow';
import {getOnlyRow} from './sql';

const PAGE_SIZE = 40;

/** Sorts by `column`, sequence number and rowid, which is the order of `index`. */
interface SortDefinition {
  index: string;
  column: keyof RecordRow;
  direction: 'ASC' | 'DESC';
}

const SORT_DEFINITIONS: Record<RecordOrder, SortDefinition> = {
  newest: {index: 'records_by_creation', column: 'created_at', direction: 'DESC'},
  oldest: {index: 'records_by_creation', column: 'created_at', direction: 'ASC'},
  lastEdited: {index: 'records_by_update', column: 'updated_at', direction: 'DESC'},
  status: {index: 'records_by_status', column: 'status', direction: 'DESC'},
  taxonomy: {index: 'records_by_taxonomy', column: 'taxonomy_string', direction: 'ASC'},
};

const LIST_COLUMNS = `rowid AS rowId, id, sequence_number AS sequenceNumber,
  surveyor_label AS surveyorLabel, lat, lon, status, COALESCE(taxonomy_string, '') AS taxonomyString,
  created_at AS createdAt, updated_at AS updatedAt, material_code AS materialCode,
  damage_level AS damageLevel`;

type ListedRow = Omit<RecordListItem, 'firstPhoto'> & RecordCursor;

function selectRows(
  executor: SqlExecutor,
  {index, column, direction}: SortDefinition,
  conditions: readonly Condition[],
  limit?: number,
): Promise<ListedRow[]> {
  const {sql, parameters} = joinConditions(conditions);
  return executor.execute<ListedRow>(
    `SELECT ${LIST_COLUMNS}, ${column} AS sortValue FROM records INDEXED BY ${index} WHERE ${sql}
     ORDER BY ${column} ${direction}, sequence_number ${direction}, rowid ${direction}
     ${limit === undefined ? '' : `LIMIT ${limit}`}`,
    parameters,
  );
}

/**
 * Returns the index ranges that follow `cursor`, in sort order. SQLite 3.9 cannot compare row
 * values, and one condition with OR would rescan every row that shares the cursor's sort value.
 */
function listRangesAfter(
  {column, direction}: SortDefinition,
  {sortValue, sequenceNumber, rowId}: RecordCursor,
): Condition[][] {
  const operator = direction === 'ASC' ? '>' : '<';
  const hasSameValue = buildEqualsCondition(column, sortValue);
  const hasSameNumber = buildEqualsCondition('sequence_number', sequenceNumber);
  // Only taxonomy_string can be NULL, which comes first in its ascending order.
  const hasLaterValue =
    sortValue === null
      ? {sql: `${column} > ''`, parameters: []}
      : {sql: `${column} ${operator} ?`, parameters: [sortValue]};
  return [
    [hasSameValue, hasSameNumber, {sql: `rowid ${operator} ?`, parameters: [rowId]}],
    [hasSameValue, {sql: `sequence_number ${operator} ?`, parameters: [sequenceNumber]}],
    [hasLaterValue],
  ];
}

async function selectPageRows(
  executor: SqlExecutor,
  sort: SortDefinition,
  conditions: readonly Condition[],
  cursor: RecordCursor | null,
): Promise<ListedRow[]> {
  if (!cursor) {
    return selectRows(executor, sort, conditions, PAGE_SIZE);
  }
  const rows: ListedRow[] = [];
  for (const range of listRangesAfter(sort, cursor)) {
    const limit = PAGE_SIZE - rows.length;
    if (limit > 0) {
      rows.push(...(await selectRows(executor, sort, [...conditions, ...range], limit)));
    }
  }
  return rows;
}

/** Each device numbers its own records, so a merged project has several with one number. */
function selectRowsByNumber(
  executor: SqlExecutor,
  sort: SortDefinition,
  condition: Condition,
  sequenceNumber: number,
): Promise<ListedRow[]> {
  return selectRows(executor, {...sort, index: 'records_by_sequence'}, [
    condition,
    {sql: 'is_local IN (0, 1) AND sequence_number = ?', parameters: [sequenceNumber]},
  ]);
}

async function attachFirstPhotos(
  executor: SqlExecutor,
  projectId: string,
  rows: readonly ListedRow[],
): Promise<RecordListItem[]> {
  const recordIds = rows.map(row => row.id);
  const photos = await listPhotos(executor, projectId, recordIds);
  const photosByRecordId = groupByKey(photos, photo => photo.recordId);
  return rows.map(({rowId, sortValue, ...record}) => ({
    ...record,
    firstPhoto: photosByRecordId.get(record.id)?.[0] ?? null,
  }));
}

/** Returns the page after `cursor`. The first page starts with the records of a searched number. */
export async function listRecordPage(
  executor: SqlExecutor,
  projectId: string,
  {filter, searchText, order}: RecordListQuery,
  cursor: RecordCursor | null,
): Promise<RecordPage> {
  const {words, sequenceNumber} = parseSearch(searchText);
  const sort = SORT_DEFINITIONS[order];
  const isMatch = buildRecordCondition(projectId, filter, words);
  const pageConditions =
    sequenceNumber === null
      ? [isMatch]
      : [isMatch, {sql: 'sequence_number <> ?', parameters: [sequenceNumber]}];
  const exactRows =
    sequenceNumber === null || cursor
      ? []
      : await selectRowsByNumber(executor, sort, isMatch, sequenceNumber);
  const pageRows = await selectPageRows(executor, sort, pageConditions, cursor);
  return {
    records: await attachFirstPhotos(executor, projectId, [...exactRows, ...pageRows]),
    nextCursor: pageRows[PAGE_SIZE - 1] ?? null,
  };
}

export async function countRecords(
  executor: SqlExecutor,
  projectId: string,
  {filter, searchText}: RecordCriteria,
): Promise<RecordCounts> {
  const isMatch = buildRecordCondition(projectId, filter, parseSearch(searchText).words);
  const totalCount = await getRecordCount(executor, projectId);
  const isFiltered = isMatch.sql !== buildRecordCondition(projectId).sql;
  if (!isFiltered) {
    return {matchCount: totalCount, totalCount};
  }
  const rows = await executor.execute<{matchCount: number}>(
    `SELECT COUNT(*) AS matchCount FROM records WHERE ${isMatch.sql}`,
    isMatch.parameters,
  );
  return {...getOnlyRow(rows), totalCount};
}
