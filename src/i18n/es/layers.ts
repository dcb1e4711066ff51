import type {layers as english} from '../en/layers';

export const layers: typeof english = {};
