import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardOverlap} from '@/hooks/useKeyboardOverlap';
import {selectClearance, useToastClearanceStore} from '@/stores/toastClearanceStore';
import {spacing} from '@/theme/tokens';

interface ToastAreaProps {
  children: ReactNode;
}

/** Stacks toasts above the keyboard and the tallest bar or sheet of the focused screen. */
export function ToastArea({children}: ToastAreaProps): ReactElement {
  const {top, right, bottom, left} = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const clearance = useToastClearanceStore(selectClearance);
  return (
    <View style={[styles.area, {top, right, bottom: bottom + keyboardOverlap, left}]}>
      {children}
      <View style={[styles.spacer, {height: clearance}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  spacer: {flexShrink: 1},
});
