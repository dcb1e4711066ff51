import type {SqlExecutor} from '@/platform/sqlite';
import type {BoundingBox} from '@/types/geometry';
import {listFeaturesInBounds} from './featureRepository';
import {listLayers} from './layerRepository';

/** Returns whether a record or a vector feature of the project lies within the bounds. */
export async function hasDataInBounds(
  executor: SqlExecutor,
  projectId: string,
  bounds: BoundingBox,
): Promise<boolean> {
  const layers = await listLayers(executor, projectId);
  for (const layer of layers.filter(({kind}) => kind === 'vector')) {
    if ((await listFeaturesInBounds(executor, layer.id, bounds, 1)).length > 0) {
      return true;
    }
  }
  const [west, south, east, north] = bounds;
  const rows = await executor.execute(
    `SELECT 1 FROM records WHERE project_id = ? AND deleted_at IS NULL
       AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ? LIMIT 1`,
    [projectId, south, north, west, east],
  );
  return rows.length > 0;
}
