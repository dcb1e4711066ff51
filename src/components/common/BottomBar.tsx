import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useToastClearance} from '@/hooks/useToastClearance';
import {spacing} from '@/theme/tokens';

interface BottomBarProps {
  children: ReactNode;
}

/** A row of buttons for the `footer` of a `Screen`. */
export function BottomBar({children}: BottomBarProps): ReactElement {
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={styles.bar}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
