import {useEffect} from 'react';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsScreenFocused} from '@/hooks/useIsScreenFocused';
import {usePlatform} from '@/hooks/usePlatform';
import {setLocationState} from '@/stores/locationStore';

/** Runs the GPS only while the screen is visible. Each start checks the permission again. */
export function useLocationWatch(): void {
  const {geolocation} = usePlatform();
  const isFocused = useIsScreenFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    const stopWatch = geolocation.watchLocation(setLocationState);
    return () => {
      stopWatch();
      setLocationState({status: 'searching'});
    };
  }, [geolocation, isFocused, isForeground]);
}
