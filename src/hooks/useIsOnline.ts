import {useEffect, useState} from 'react';
import {usePlatform} from './usePlatform';

/** True until the first report, so that no offline banner flashes on a connected device. */
export function useIsOnline(): boolean {
  const {connectivity} = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.watchConnection(setIsOnline), [connectivity]);
  return isOnline;
}
