import {listFavourites} from '@/database/favouriteRepository';
import {listLayers} from '@/database/layerRepository';
import {AppError} from '@/domain/errors/AppError';
import {listChangedKeys} from '@/domain/taxonomy/attributes';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Layer} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import type {PackagedLayer} from '@/types/projectImport';
import type {Favourite} from '@/types/record';
import {writeLayerContent} from '../layerImport/writeLayerContent';
import {discardLayer, stageLayer} from '../layers/stagedLayer';
import type {ServiceContext} from '../ServiceContext';
import {getLayerFilePath, type ImportSource} from './importSource';

/** Identifies a layer that two devices imported separately from one file. */
function getContentKey(layer: PackagedLayer): string {
  const size = layer.kind === 'vector' ? layer.featureCount : layer.tileCount;
  return JSON.stringify([layer.kind, layer.name, layer.bbox, size]);
}

export function getOriginId({id, originId}: PackagedLayer): string {
  return originId ?? id;
}

export async function listNewLayers(
  executor: SqlExecutor,
  projectId: string,
  source: ImportSource,
): Promise<PackagedLayer[]> {
  const layers = await listLayers(executor, projectId);
  const originIds = new Set(layers.map(getOriginId));
  const contentKeys = new Set(layers.map(getContentKey));
  return source.layers.filter(
    layer => !originIds.has(getOriginId(layer)) && !contentKeys.has(getContentKey(layer)),
  );
}

function areFavouritesEquivalent(first: Favourite, second: Favourite): boolean {
  return (
    first.id === second.id ||
    (first.name === second.name &&
      listChangedKeys(first.attributes, second.attributes).length === 0)
  );
}

export async function listNewFavourites(
  executor: SqlExecutor,
  source: ImportSource,
): Promise<Favourite[]> {
  const favourites = await listFavourites(executor);
  return source.favourites.filter(
    incoming => !favourites.some(local => areFavouritesEquivalent(local, incoming)),
  );
}

/** Fills an unpublished layer from its file in the package. The caller publishes or discards it. */
export async function stagePackagedLayer(
  context: ServiceContext,
  projectId: string,
  {source, packaged}: {source: ImportSource; packaged: PackagedLayer},
  operation: LongOperation,
): Promise<Layer> {
  const staged = await stageLayer(context, projectId, packaged.name);
  try {
    const content = await writeLayerContent(
      context,
      staged,
      getLayerFilePath(source, packaged),
      operation,
    );
    const identity = {
      ...staged,
      originId: getOriginId(packaged),
      skippedCount: packaged.skippedCount,
    };
    if (content.kind === 'vector' && packaged.kind === 'vector') {
      return {...packaged, ...content, ...identity};
    }
    if (content.kind === 'raster' && packaged.kind === 'raster') {
      return {...content, ...identity};
    }
    throw new AppError(
      'projectFileDamaged',
      `layer ${packaged.id} is ${content.kind}, expected ${packaged.kind}`,
    );
  } catch (error) {
    await discardLayer(context, staged);
    throw error;
  }
}
