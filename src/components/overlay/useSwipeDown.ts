import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations} from '@/theme/tokens';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SwipeDown {
  gesture: ReturnType<typeof usePanGesture>;
  dragDistance: SharedValue<number>;
}

/** Tracks a downward drag, and calls `onClose` when it ends far or fast enough. */
export function useSwipeDown(onClose: () => void): SwipeDown {
  const dragDistance = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => {
      'worklet';
      dragDistance.set(Math.max(0, translationY));
    },
    onDeactivate: ({translationY, velocityY}) => {
      'worklet';
      // Also after a closing swipe, because onClose may ask for confirmation and stay open.
      dragDistance.set(withTiming(0, {duration: durations.medium}));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
    },
  });
  return {gesture, dragDistance};
}
