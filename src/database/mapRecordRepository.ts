import type {ClusterGrid} from '@/domain/map/clusterGrid';
import type {SqlExecutor, SqlValue} from '@/platform/sqlite';
import type {BoundingBox} from '@/types/geometry';
import type {MapRecord, RecordCluster} from '@/types/map';

const RECORDS_BY_POSITION =
  'records INDEXED BY records_by_position WHERE project_id = ? AND deleted_at IS NULL';

const RECORDS_IN_BOUNDS = `${RECORDS_BY_POSITION} AND lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?`;

const MAP_RECORD_COLUMNS = `id, sequence_number AS sequenceNumber, surveyor_label AS surveyorLabel,
  lat, lon, footprint_id AS footprintId, status, COALESCE(taxonomy_string, '') AS taxonomyString`;

const BOUNDS_COLUMNS = 'MIN(lon) AS west, MIN(lat) AS south, MAX(lon) AS east, MAX(lat) AS north';

/** `records_by_position` covers these, so grouping reads no table row. */
const CLUSTER_COLUMNS = `COUNT(*) AS recordCount, SUM(status = 'draft') AS draftCount,
  AVG(lat) AS meanLat, AVG(lon) AS meanLon, ${BOUNDS_COLUMNS}, MIN(rowid) AS firstRowId`;

type BoundsRow = Record<'west' | 'south' | 'east' | 'north', number>;

type ClusterRow = BoundsRow &
  Record<'recordCount' | 'draftCount' | 'meanLat' | 'meanLon', number> &
  RecordCluster['firstRecord'];

/** `groupSql` selects CLUSTER_COLUMNS. */
async function listClusters(
  executor: SqlExecutor,
  groupSql: string,
  parameters: readonly SqlValue[],
): Promise<RecordCluster[]> {
  const rows = await executor.execute<ClusterRow>(
    `SELECT clusters.*, id, sequence_number AS sequenceNumber, surveyor_label AS surveyorLabel
     FROM (${groupSql}) AS clusters CROSS JOIN records ON records.rowid = firstRowId`,
    parameters,
  );
  return rows.map(row => ({
    recordCount: row.recordCount,
    draftCount: row.draftCount,
    coordinate: {lat: row.meanLat, lon: row.meanLon},
    bounds: [row.west, row.south, row.east, row.north],
    firstRecord: {id: row.id, sequenceNumber: row.sequenceNumber, surveyorLabel: row.surveyorLabel},
  }));
}

/** Returns one cluster for each distinct position in the bounds, up to `limit`. */
export function listPositionClusters(
  executor: SqlExecutor,
  projectId: string,
  bounds: BoundingBox,
  limit: number,
): Promise<RecordCluster[]> {
  return listClusters(
    executor,
    `SELECT ${CLUSTER_COLUMNS} FROM ${RECORDS_IN_BOUNDS} GROUP BY lat, lon LIMIT ${limit}`,
    [projectId, ...bounds],
  );
}

/** Returns one cluster for each cell of the grid that holds a record. */
export function listGridClusters(
  executor: SqlExecutor,
  projectId: string,
  {west, east, cellWidth, rows}: ClusterGrid,
): Promise<RecordCluster[]> {
  // SQLite 3.9 has no logarithm to compute a Mercator row, so each row is a range scan of its own.
  const rowSql = `SELECT ${CLUSTER_COLUMNS} FROM ${RECORDS_BY_POSITION}
    AND lat >= ? AND lat < ? AND lon >= ? AND lon < ?
    GROUP BY CAST((lon + 180) / CAST(? AS REAL) AS INTEGER)`;
  return listClusters(
    executor,
    rows.map(() => rowSql).join(' UNION ALL '),
    rows.flatMap(({south, north}) => [projectId, south, north, west, east, cellWidth]),
  );
}

export function listRecordsInBounds(
  executor: SqlExecutor,
  projectId: string,
  bounds: BoundingBox,
): Promise<MapRecord[]> {
  return executor.execute<MapRecord>(
    `SELECT ${MAP_RECORD_COLUMNS} FROM ${RECORDS_IN_BOUNDS} ORDER BY sequence_number`,
    [projectId, ...bounds],
  );
}

export interface LinkedRecord extends Pick<MapRecord, 'lat' | 'lon' | 'status'> {
  footprintId: number;
  layerId: string;
}

/** Returns up to `limit` of the records in the bounds that are linked to a footprint. */
export function listLinkedRecords(
  executor: SqlExecutor,
  projectId: string,
  bounds: BoundingBox,
  limit: number,
): Promise<LinkedRecord[]> {
  return executor.execute<LinkedRecord>(
    `SELECT lat, lon, status, footprint_id AS footprintId,
       (SELECT layers.id FROM features JOIN layers ON layers.number = layer_number
         WHERE features.id = footprint_id) AS layerId
     FROM ${RECORDS_IN_BOUNDS} AND footprint_id IS NOT NULL LIMIT ${limit}`,
    [projectId, ...bounds],
  );
}

export function listFootprintRecords(
  executor: SqlExecutor,
  footprintId: number,
): Promise<MapRecord[]> {
  return executor.execute<MapRecord>(
    `SELECT ${MAP_RECORD_COLUMNS} FROM records
     WHERE footprint_id = ? AND deleted_at IS NULL ORDER BY sequence_number`,
    [footprintId],
  );
}

/** Returns null for a project without records. */
export async function findRecordBounds(
  executor: SqlExecutor,
  projectId: string,
): Promise<BoundingBox | null> {
  const [row] = await executor.execute<BoundsRow>(
    `SELECT ${BOUNDS_COLUMNS} FROM ${RECORDS_BY_POSITION} GROUP BY project_id`,
    [projectId],
  );
  return row ? [row.west, row.south, row.east, row.north] : null;
}
