import {
  deleteLayerRows,
  insertUnpublishedLayer,
  writeLayer,
  type LayerIdentity,
} from '@/database/layerRepository';
import {markOrphanFiles, unmarkOrphanFiles} from '@/database/orphanFileRepository';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Layer} from '@/types/layer';
import {createId} from '../createId';
import {getLayerDirectory} from '../files/paths';
import {removeOrphanFiles} from '../files/removeOrphanFiles';
import type {ServiceContext} from '../ServiceContext';

/**
 * Creates an empty layer that no query returns, and that the next launch removes with its features
 * and tiles. Fill it, then call `publishLayer` or `discardLayer`.
 */
export async function stageLayer(
  {database}: ServiceContext,
  projectId: string,
  name: string,
): Promise<LayerIdentity> {
  const layer = {id: createId(), projectId, name, createdAt: Date.now()};
  await database.runTransaction(async transaction => {
    await insertUnpublishedLayer(transaction, layer);
    await markOrphanFiles(transaction, [getLayerDirectory(projectId, layer.id)]);
  });
  return layer;
}

/** After publishing footprints, call `relinkRecords` in the same transaction. */
export async function publishLayer(transaction: SqlExecutor, layer: Layer): Promise<void> {
  await writeLayer(transaction, layer);
  await unmarkOrphanFiles(transaction, [getLayerDirectory(layer.projectId, layer.id)]);
}

/** Removes a staged layer. Never rejects: the next launch removes whatever is left. */
export async function discardLayer(
  context: ServiceContext,
  {id, projectId}: LayerIdentity,
): Promise<void> {
  // Tiles go first, because deleting rows needs free space.
  await removeOrphanFiles(context, [getLayerDirectory(projectId, id)]);
  await Promise.allSettled([deleteLayerRows(context.database, id)]);
}
