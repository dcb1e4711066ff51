import {toTimeRange} from '@/domain/toTimeRange';
import type {SqlExecutor, SqlValue} from '@/platform/sqlite';
import type {ExportOptions, ExportSummary} from '@/types/projectExport';
import type {DayRange} from '@/types/recordFilter';
import type {Tombstone} from '@/types/record';
import {EXPOSURE_INPUT_COLUMNS} from './recordRow';
import {executeForValues, getOnlyRow} from './sql';

/** Takes the parameters of `getSelectionParameters`. */
const IS_SELECTED = 'records.project_id = ? AND deleted_at IS NULL AND updated_at BETWEEN ? AND ?';

type RecordTotalsRow = ExportSummary['missingCounts'] &
  Record<'recordCount' | 'draftCount' | 'west' | 'south' | 'east' | 'north', number>;

function getSelectionParameters(projectId: string, dayRange: DayRange): SqlValue[] {
  return [projectId, ...toTimeRange(dayRange)];
}

export async function getExportSummary(
  executor: SqlExecutor,
  projectId: string,
  dayRange: DayRange,
): Promise<ExportSummary> {
  const parameters = getSelectionParameters(projectId, dayRange);
  const missingCountColumns = Object.entries(EXPOSURE_INPUT_COLUMNS).map(
    ([input, column]) => `COUNT(*) - COUNT(${column}) AS ${input}`,
  );
  const recordTotals = await executor.execute<RecordTotalsRow>(
    `SELECT COUNT(*) AS recordCount, COALESCE(SUM(status = 'draft'), 0) AS draftCount,
       MIN(lon) AS west, MIN(lat) AS south, MAX(lon) AS east, MAX(lat) AS north,
       ${missingCountColumns.join(', ')}
     FROM records WHERE ${IS_SELECTED}`,
    parameters,
  );
  const photoTotals = await executor.execute<Pick<ExportSummary, 'photoCount' | 'photoBytes'>>(
    `SELECT COUNT(*) AS photoCount, COALESCE(SUM(byte_length), 0) AS photoBytes
     FROM records JOIN photos ON photos.project_id = records.project_id AND record_id = records.id
     WHERE ${IS_SELECTED}`,
    parameters,
  );
  const currencies = await executor.execute<ExportSummary['currencies'][number]>(
    `SELECT currency, COUNT(*) AS recordCount FROM records
     WHERE ${IS_SELECTED} AND currency IS NOT NULL GROUP BY currency`,
    parameters,
  );
  const {recordCount, draftCount, west, south, east, north, ...missingCounts} =
    getOnlyRow(recordTotals);
  return {
    ...getOnlyRow(photoTotals),
    recordCount,
    draftCount,
    bbox: recordCount > 0 ? [west, south, east, north] : null,
    missingCounts,
    currencies,
  };
}

/** Returns the ids in the order of the exported rows. */
export async function listExportedRecordIds(
  executor: SqlExecutor,
  projectId: string,
  dayRange: DayRange,
): Promise<string[]> {
  const rows = await executor.execute<{id: string}>(
    `SELECT id FROM records WHERE ${IS_SELECTED} ORDER BY surveyor_label, sequence_number, id`,
    getSelectionParameters(projectId, dayRange),
  );
  return rows.map(row => row.id);
}

/** Returns every deletion of the project. An export lists them all, whatever its day range. */
export function listDeletions(executor: SqlExecutor, projectId: string): Promise<Tombstone[]> {
  return executor.execute<Tombstone>(
    `SELECT kind, id, deleted_at AS deletedAt FROM tombstones WHERE project_id = ?
     UNION ALL
     SELECT 'record', id, deleted_at FROM records WHERE project_id = ? AND deleted_at IS NOT NULL`,
    [projectId, projectId],
  );
}

/**
 * A record counts as exported only together with all of its photos. Without them it still stops
 * being `new`, because its deletion must then reach the recipient of the file.
 */
export async function markRecordsExported(
  executor: SqlExecutor,
  projectId: string,
  {dayRange, includesPhotos}: ExportOptions,
): Promise<void> {
  const lacksPhotos = includesPhotos
    ? '0'
    : `deleted_at IS NULL AND EXISTS
    (SELECT 1 FROM photos WHERE photos.project_id = records.project_id AND record_id = records.id)`;
  await executor.execute(
    `UPDATE records SET export_state = CASE WHEN ${lacksPhotos} THEN 'changed' ELSE 'exported' END
     WHERE project_id = ? AND export_state IN ('new', 'changed')
       AND (deleted_at IS NOT NULL OR (${IS_SELECTED}))`,
    [projectId, ...getSelectionParameters(projectId, dayRange)],
  );
}

/** Returns the distinct property names of the records' footprints, in order of appearance. */
export async function listFootprintPropertyNames(
  executor: SqlExecutor,
  projectId: string,
  recordIds: readonly string[],
): Promise<string[]> {
  const rows = await executeForValues<{properties: string}>(
    executor,
    `SELECT footprint_properties AS properties FROM records
     WHERE project_id = ? AND footprint_properties IS NOT NULL AND id IN`,
    [projectId],
    recordIds,
  );
  return [...new Set(rows.flatMap(row => Object.keys(JSON.parse(row.properties) as object)))];
}
