import {deleteLayerRows, getLayer, listLayers} from '@/database/layerRepository';
import {markOrphanFiles} from '@/database/orphanFileRepository';
import {getProject, setProjectBaseLayer} from '@/database/projectRepository';
import {DEFAULT_BASE_LAYER_ID, isFootprintLayer} from '@/domain/layers';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Layer} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import {getLayerDirectory} from '../files/paths';
import {removeOrphanFiles} from '../files/removeOrphanFiles';
import type {ServiceContext} from '../ServiceContext';
import {relinkRecords} from './relinkRecords';

/** Records keep the properties and the plan area that they took from the layer's footprints. */
export async function removeLayer(
  context: ServiceContext,
  layerId: string,
  operation: LongOperation = {},
): Promise<void> {
  const orphanPaths = await context.database.runTransaction(async transaction => {
    const layer = await getLayer(transaction, layerId);
    const paths = [getLayerDirectory(layer.projectId, layerId)];
    await deleteLayerRows(transaction, layerId);
    await markOrphanFiles(transaction, paths);
    await replaceRemovedBaseLayer(transaction, layer);
    if (isFootprintLayer(layer)) {
      await relinkRecords(transaction, layer.projectId, operation);
    }
    return paths;
  });
  await removeOrphanFiles(context, orphanPaths);
}

async function replaceRemovedBaseLayer(
  transaction: SqlExecutor,
  {id, projectId}: Layer,
): Promise<void> {
  const project = await getProject(transaction, projectId);
  if (project.activeBaseLayerId === id) {
    const layers = await listLayers(transaction, projectId);
    const newestRaster = layers.filter(layer => layer.kind === 'raster').at(-1);
    await setProjectBaseLayer(transaction, projectId, newestRaster?.id ?? DEFAULT_BASE_LAYER_ID);
  }
}
