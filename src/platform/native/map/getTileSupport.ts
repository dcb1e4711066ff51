import {Platform} from 'react-native';
import type {TileSupport} from '@/platform/map';

/** iOS ignores `maximumNativeZ` and `tileCachePath`. Android's cache files have no extension. */
export function getTileSupport(): TileSupport {
  return Platform.OS === 'android'
    ? {hasNativeOverzoom: true, cacheFileSuffix: ''}
    : {hasNativeOverzoom: false, cacheFileSuffix: '.png'};
}
