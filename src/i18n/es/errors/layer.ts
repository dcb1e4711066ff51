import type {LayerErrorCode} from '@/domain/errors/layerErrorCode';

export const layerErrors: Record<LayerErrorCode, string> = {
  layerFormatUnknown: 'Este archivo no tiene un formato de mapa que Lintel pueda leer.',
};
