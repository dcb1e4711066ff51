import {WORLD_BOUNDS} from '@/domain/geometry/geometryBounds';
import {hasDataInBounds} from '@/database/hasDataInBounds';
import {mirrorBounds} from '@/domain/geometry/tiles';
import type {RasterLayer} from '@/types/layer';
import type {ServiceContext} from '../ServiceContext';
import {hasTileFiles} from './rasterFiles';

export type RasterProblem = 'tilesMissing' | 'mirrored' | 'outsideProject';

export async function findRasterProblem(
  {platform, database}: ServiceContext,
  layer: RasterLayer,
): Promise<RasterProblem | null> {
  if (!(await hasTileFiles(platform.fileSystem, layer))) {
    return 'tilesMissing';
  }
  if (await hasDataInBounds(database, layer.projectId, layer.bbox)) {
    return null;
  }
  // The tile scheme was guessed before the project had the data that contradicts the guess.
  if (await hasDataInBounds(database, layer.projectId, mirrorBounds(layer.bbox))) {
    return 'mirrored';
  }
  return (await hasDataInBounds(database, layer.projectId, WORLD_BOUNDS)) ? 'outsideProject' : null;
}
