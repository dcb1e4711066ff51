import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToastClearance} from '@/hooks/useToastClearance';
import {colors, radii, shadows, sizes, spacing} from '@/theme/tokens';

interface FloatingBarProps {
  children: ReactNode;
}

export function FloatingBar({children}: FloatingBarProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={[styles.container, {bottom}]}>
      <View style={styles.bar}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
