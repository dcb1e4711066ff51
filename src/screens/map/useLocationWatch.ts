import {useEffect} from 'react';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsScreenFocused} from '@/hooks/useIsScreenFocused';
import {usePlatform} from '@/hooks/usePlatform';
import {setLocationState} from '@/stores/locationStore';

/** Two watches overlap during a transition between the map and a tablet's editor. */
let activeWatchCount = 0;

/** Runs the GPS only while the screen is visible. Each start checks the permission again. */
export function useLocationWatch(): void {
  const {geolocation} = usePlatform();
  const isFocused = useIsScreenFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    activeWatchCount += 1;
    const stopWatch = geolocation.watchLocation(setLocationState);
    return () => {
      stopWatch();
      activeWatchCount -= 1;
      if (activeWatchCount === 0) {
        setLocationState({status: 'searching'});
      }
    };
  }, [geolocation, isFocused, isForeground]);
}
