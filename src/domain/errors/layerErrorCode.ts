export type LayerErrorCode = 'layerFormatUnknown';
