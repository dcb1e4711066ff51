import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface CountBarProps {
  label: string;
  right?: ReactNode;
}

export function CountBar({label, right}: CountBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText aria-live="polite" variant="labelMedium" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  label: {flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm},
});
