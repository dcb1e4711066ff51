import type {Layer, OnlineBaseId} from '@/types/layer';

export const DEFAULT_BASE_LAYER_ID: OnlineBaseId = 'road';

export function isFootprintLayer(layer: Layer): boolean {
  return layer.kind === 'vector' && layer.role === 'footprints' && layer.polygonCount > 0;
}
