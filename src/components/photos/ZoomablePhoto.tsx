import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import type {Photo} from '@/types/record';
import {PhotoImage} from './PhotoImage';
import {
  clampTransform,
  FITTED_TRANSFORM,
  scaleTransform,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;
/** Two quick drags must not count as a double tap. */
const MAX_DOUBLE_TAP_DISTANCE = 24;

interface ZoomablePhotoProps {
  photo: Photo;
  accessibilityLabel: string;
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomablePhoto({photo, accessibilityLabel}: ZoomablePhotoProps): ReactElement {
  const {width, height} = photo;
  const frame = useSharedValue({width: 0, height: 0});
  const transform = useSharedValue(FITTED_TRANSFORM);

  const setTransform = (next: ZoomTransform): void => {
    'worklet';
    transform.set(clampTransform(next, {width, height}, frame.get()));
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX: x, focalY: y}) => {
      'worklet';
      setTransform(scaleTransform(transform.get(), scaleChange, {x, y}, frame.get()));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = transform.get();
      setTransform({scale, x: x + changeX, y: y + changeY});
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      setTransform(
        transform.get().scale > 1
          ? FITTED_TRANSFORM
          : scaleTransform(FITTED_TRANSFORM, DOUBLE_TAP_SCALE, {x, y}, frame.get()),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => frame.set(event.nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          {/* With "none", Android decodes every pixel rather than those of the unzoomed view. */}
          <PhotoImage
            photo={photo}
            resizeMode="contain"
            resizeMethod="none"
            alt={accessibilityLabel}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
