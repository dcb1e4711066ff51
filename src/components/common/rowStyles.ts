import {StyleSheet} from 'react-native';
import {spacing} from '@/theme/tokens';

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  /** Holds a row and a second control. A screen reader cannot reach a control nested in another. */
  container: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
