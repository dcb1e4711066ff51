import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardOverlap} from '@/hooks/useKeyboardOverlap';
import {colors, radii, shadows, sizes, spacing} from '@/theme/tokens';
import {Backdrop} from './Backdrop';
import {useEntranceProgress} from './useEntranceProgress';

interface DialogFrameProps {
  label: string;
  isTall?: boolean;
  onBackdropPress?: () => void;
  children: ReactNode;
}

/** A panel in the centre of the space above the keyboard. */
export function DialogFrame({
  label,
  isTall,
  onBackdropPress,
  children,
}: DialogFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const entrance = useEntranceProgress();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(entrance.get(), [0, 1], [0.96, 1])}],
  }));
  return (
    <>
      <Backdrop opacity={entrance} onPress={onBackdropPress} />
      <View
        style={[
          styles.container,
          {marginTop: insets.top, marginBottom: insets.bottom + keyboardOverlap},
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={label}
          style={[styles.panel, isTall && styles.tallPanel, animatedStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: 760,
    flexShrink: 1,
    overflow: 'hidden',
    paddingTop: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  tallPanel: {flexGrow: 1},
});
