import {splitIntoBatches} from '@/domain/collections/splitIntoBatches';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Coordinate} from '@/types/geometry';
import {IS_IN_LAYER} from './featureRepository';

/** A CASE expression is searched linearly, so a larger statement costs more for each row. */
const LINKS_PER_STATEMENT = 100;

export interface RecordPoint extends Coordinate {
  id: string;
  /** Valid only within the transaction that read it: a save replaces the row. */
  rowId: number;
  footprintId: number | null;
}

export interface FootprintLink {
  rowId: number;
  footprintId: number;
  planAreaM2: number;
}

/** Returns up to `limit` records after `afterId`, in id order, deleted ones included. */
export function listRecordPointsAfter(
  executor: SqlExecutor,
  projectId: string,
  afterId: string,
  limit: number,
): Promise<RecordPoint[]> {
  return executor.execute<RecordPoint>(
    `SELECT id, rowid AS rowId, lat, lon, footprint_id AS footprintId FROM records
     WHERE project_id = ? AND id > COALESCE(?, '') ORDER BY id LIMIT ${limit}`,
    [projectId, afterId],
  );
}

/** The bulk form of `linkFootprint`. It leaves `updated_at` and a typed plan area unchanged. */
export async function writeFootprintLinks(
  executor: SqlExecutor,
  links: readonly FootprintLink[],
): Promise<void> {
  for (const batch of splitIntoBatches(links, LINKS_PER_STATEMENT)) {
    const valueByRow = `CASE records.rowid ${batch.map(link => `WHEN ${link.rowId} THEN ?`).join(' ')} END`;
    const footprintIds = batch.map(link => link.footprintId);
    await executor.execute(
      `UPDATE records SET
         footprint_id = ${valueByRow},
         footprint_properties = (SELECT properties FROM features WHERE features.id = ${valueByRow}),
         plan_area_m2 = CASE is_plan_area_typed WHEN 1 THEN plan_area_m2 ELSE ${valueByRow} END
       WHERE rowid IN (${batch.map(link => link.rowId).join(',')})`,
      [...footprintIds, ...footprintIds, ...batch.map(link => link.planAreaM2)],
    );
  }
}

/** Removes the links to the layer's features, with the properties and areas derived from them. */
export async function clearFootprintLinks(executor: SqlExecutor, layerId: string): Promise<void> {
  await executor.execute(
    `UPDATE records SET footprint_id = NULL, footprint_properties = NULL,
       plan_area_m2 = CASE is_plan_area_typed WHEN 1 THEN plan_area_m2 END
     WHERE footprint_id IN (SELECT id FROM features WHERE ${IS_IN_LAYER})`,
    [layerId],
  );
}
