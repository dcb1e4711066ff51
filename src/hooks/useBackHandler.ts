import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Intercepts Android's back button. The most recently enabled handler takes precedence. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
