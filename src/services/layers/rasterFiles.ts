import {listLayers} from '@/database/layerRepository';
import type {FileSystem} from '@/platform/fileSystem';
import type {TileOverlay} from '@/platform/map';
import type {RasterLayer} from '@/types/layer';
import {resolveStoredPath} from '../files/paths';
import type {ServiceContext} from '../ServiceContext';

/** Tiles are excluded from the iOS backup, so a restored device has the layer without its files. */
export function hasTileFiles(fileSystem: FileSystem, layer: RasterLayer): Promise<boolean> {
  return fileSystem.pathExists(
    resolveStoredPath(fileSystem, `${layer.sourcePath}/${layer.maxZoom}`),
  );
}

/** Returns the project's rasters whose files exist, oldest first. */
export async function listDrawableRasters(
  {platform, database}: ServiceContext,
  projectId: string,
): Promise<RasterLayer[]> {
  const rasters = (await listLayers(database, projectId)).filter(layer => layer.kind === 'raster');
  const hasFiles = await Promise.all(
    rasters.map(raster => hasTileFiles(platform.fileSystem, raster)),
  );
  return rasters.filter((_, index) => hasFiles[index]);
}

export function getRasterOverlay(fileSystem: FileSystem, layer: RasterLayer): TileOverlay {
  return {
    key: layer.id,
    kind: 'raster',
    directory: resolveStoredPath(fileSystem, layer.sourcePath),
    fileSuffix: layer.fileSuffix,
    tileSize: layer.tileSize,
    maxNativeZoom: layer.maxZoom,
  };
}
