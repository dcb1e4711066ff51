import {useEffect, useState} from 'react';
import {usePlatform} from './usePlatform';

export function useIsForeground(): boolean {
  const {device} = usePlatform();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => device.watchForeground(setIsForeground), [device]);
  return isForeground;
}
