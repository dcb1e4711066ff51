export const colors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  text: '#1A1A2E',
  textSecondary: '#6B7280',
  /** Secondary text on a tint, where `textSecondary` has a contrast below 4.5:1. */
  textOnTint: '#4B5563',
  textInverse: '#FFFFFF',
  accent: '#B20000',
  accentTint: '#FFE5E5',
  primary: '#111827',
  secondary: '#F2F3F7',
  complete: '#047857',
  completeTint: '#E3F1EC',
  draft: '#B45309',
  draftTint: '#FCF2E8',
  vector: '#2563EB',
  info: '#1D4ED8',
  infoTint: '#E6EDFD',
  neutralTint: '#EBECEF',
  backdrop: 'rgba(17, 24, 39, 0.48)',
  pressedOnLight: 'rgba(17, 24, 39, 0.1)',
  pressedOnDark: 'rgba(255, 255, 255, 0.24)',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32} as const;

export const radii = {tag: 4, input: 8, card: 12, sheet: 20, pill: 999} as const;

export const sizes = {
  touchTarget: 48,
  thumbnail: 40,
  /** The smallest size at which a glossary drawing is legible. */
  illustration: 48,
  icon: 24,
  readableWidth: 680,
  dialogWidth: 480,
  /** Bottom padding that lets the last item of a list scroll clear of a `FloatingBar`. */
  floatingBarClearance: 112,
} as const;

export const durations = {medium: 250} as const;

export const shadows = {
  floating: {boxShadow: '0 2px 8px rgba(17, 24, 39, 0.2)'},
  sheet: {boxShadow: '0 -2px 12px rgba(17, 24, 39, 0.16)'},
} as const;

export const DISABLED_OPACITY = 0.4;
