import {colors} from './tokens';

/** Fills are translucent, so that roofs stay visible on imagery. */
export const mapColors = {
  blankBase: '#E8ECEF',
  noFill: 'rgba(0, 0, 0, 0)',
  unsurveyedFill: 'rgba(255, 255, 255, 0.35)',
  completeFill: 'rgba(4, 120, 87, 0.2)',
  draftFill: 'rgba(180, 83, 9, 0.14)',
  selectedFill: 'rgba(178, 0, 0, 0.28)',
  selectedZoneFill: 'rgba(178, 0, 0, 0.06)',
  positionDot: colors.vector,
  attributionBackground: 'rgba(255, 255, 255, 0.85)',
} as const;
