import {findFootprintAt} from '@/database/featureRepository';
import {getPlanAreaM2} from '@/domain/geometry/polygons';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Coordinate} from '@/types/geometry';

/** Returns the area in square metres of the footprint at the coordinate, if there is one. */
export async function findFootprintArea(
  executor: SqlExecutor,
  projectId: string,
  coordinate: Coordinate,
): Promise<number | null> {
  const footprint = await findFootprintAt(executor, projectId, coordinate);
  return footprint && getPlanAreaM2(footprint.geometry);
}
