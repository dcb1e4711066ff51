import {useEffect, useState} from 'react';
import {useIsForeground} from './useIsForeground';
import {useIsScreenFocused} from './useIsScreenFocused';

const UPDATE_INTERVAL_MS = 30_000;

/** Keeps texts such as "2 min ago" current while the screen is visible. */
export function useCurrentTime(): number {
  const isFocused = useIsScreenFocused();
  const isForeground = useIsForeground();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    const updateTime = (): void => setCurrentTime(Date.now());
    updateTime();
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, isForeground]);

  return currentTime;
}
