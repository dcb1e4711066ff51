import {colors} from './tokens';

/** Outline colours for vector layers. Green, amber and red are left to record status and selection. */
export const LAYER_COLORS = {
  blue: colors.vector,
  magenta: '#C026D3',
  cyan: '#0891B2',
  yellow: '#EAB308',
  pink: '#F472B6',
  charcoal: '#374151',
} as const;
