import type {LayerErrorCode} from '@/domain/errors/layerErrorCode';

export const layerErrors: Record<LayerErrorCode, string> = {
  layerFormatUnknown: 'This file is not in a map format that Lintel reads.',
};
