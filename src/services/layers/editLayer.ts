import {MAX_LAYER_NAME_LENGTH} from '@/constants/limits';
import {clearFootprintLinks} from '@/database/footprintLinkRepository';
import {getLayer, writeLayer} from '@/database/layerRepository';
import {parseName} from '@/domain/text/parseName';
import type {VectorLayer} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import type {ServiceContext} from '../ServiceContext';
import {relinkRecords} from './relinkRecords';

/** Only `name` applies to a raster. */
export type LayerChanges = Partial<Pick<VectorLayer, 'name' | 'color' | 'isVisible' | 'role'>>;

/** Turning footprints into zones clears the properties and plan areas that records took from them. */
export async function editLayer(
  {database}: ServiceContext,
  layerId: string,
  changes: LayerChanges,
  operation: LongOperation = {},
): Promise<void> {
  await database.runTransaction(async transaction => {
    const layer = {...(await getLayer(transaction, layerId)), ...changes};
    await writeLayer(transaction, {...layer, name: parseName(layer.name, MAX_LAYER_NAME_LENGTH)});
    if (changes.role === 'zones') {
      await clearFootprintLinks(transaction, layerId);
    }
    if (changes.role) {
      await relinkRecords(transaction, layer.projectId, operation);
    }
  });
}
