import {spacing} from '@/theme/tokens';

/** Props for a virtualised list of illustrated `CardSegment` rows. */
export const CARD_LIST_PROPS = {
  contentContainerStyle: {flexGrow: 1, paddingHorizontal: spacing.lg},
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // Each row holds an SVG of many native views. The default mounts 21 screens of rows.
  windowSize: 5,
} as const;
