import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardOverlap} from '@/hooks/useKeyboardOverlap';
import {useToastClearance} from '@/hooks/useToastClearance';
import {colors, radii, shadows, sizes, spacing} from '@/theme/tokens';
import {Backdrop} from './Backdrop';
import {DragHandle} from './DragHandle';
import {useEntranceProgress} from './useEntranceProgress';
import {useSwipeDown} from './useSwipeDown';

interface BottomSheetFrameProps {
  label: string;
  /** Drags the sheet, as the handle does. */
  header: ReactNode;
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheetFrame({
  label,
  header,
  isTall,
  onClose,
  children,
}: BottomSheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const {height: windowHeight} = useWindowDimensions();
  const handleLayout = useToastClearance();
  const entrance = useEntranceProgress();
  const {gesture, dragDistance} = useSwipeDown(onClose);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - entrance.get()) * windowHeight + dragDistance.get()}],
  }));

  return (
    <>
      <Backdrop opacity={entrance} onPress={onClose} />
      <View
        style={[
          styles.container,
          {marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right},
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={label}
          style={[
            styles.panel,
            isTall && styles.tall,
            {paddingBottom: insets.bottom + keyboardOverlap},
            animatedStyle,
          ]}
        >
          <View onLayout={handleLayout} style={[styles.content, isTall && styles.tall]}>
            <GestureDetector gesture={gesture}>
              <View collapsable={false}>
                <DragHandle />
                {header}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xxl,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  content: {flexShrink: 1},
  tall: {flexGrow: 1},
});
