import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme/tokens';

export const pillStyles = StyleSheet.create({
  row: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
});
