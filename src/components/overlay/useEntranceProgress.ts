import {useEffect} from 'react';
import {Easing, useSharedValue, withTiming, type SharedValue} from 'react-native-reanimated';
import {durations} from '@/theme/tokens';

/** Animates from 0 to 1 on mount. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: durations.medium, easing: Easing.out(Easing.cubic)}));
  }, [progress]);
  return progress;
}
