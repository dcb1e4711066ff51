import {spacing} from '@/theme/tokens';

/** Props that the group list and the result list share. */
export const LIST_PROPS = {
  contentContainerStyle: {flexGrow: 1, paddingHorizontal: spacing.lg},
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // Each row holds an SVG of many native views. The default mounts 21 screens of rows.
  windowSize: 5,
} as const;
