import {listLayers} from '@/database/layerRepository';
import {findRecordBounds} from '@/database/mapRecordRepository';
import {getProject} from '@/database/projectRepository';
import type {MapSize} from '@/domain/geometry/webMercator';
import {getTargetCamera} from '@/domain/map/camera';
import type {MapCamera} from '@/types/geometry';
import type {ServiceContext} from '../ServiceContext';

/**
 * Returns the project's last camera. A project without one, such as an imported project, opens on
 * its records or its newest layer. The result is null if it has neither.
 */
export async function findInitialCamera(
  {database}: ServiceContext,
  projectId: string,
  size: MapSize,
): Promise<MapCamera | null> {
  const {camera} = await getProject(database, projectId);
  if (camera) {
    return camera;
  }
  const bounds =
    (await findRecordBounds(database, projectId)) ??
    (await listLayers(database, projectId)).at(-1)?.bbox;
  return bounds ? getTargetCamera({bounds}, size) : null;
}
