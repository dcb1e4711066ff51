import {useWindowDimensions} from 'react-native';
import {usePlatform} from './usePlatform';

/** Two panes, each about as wide as a small phone. */
const MIN_WIDE_LAYOUT_WIDTH = 720;

/** False on a phone in either orientation, and on a tablet in a narrow window. */
export function useIsWideLayout(): boolean {
  const {device} = usePlatform();
  const {width} = useWindowDimensions();
  return device.isTablet && width >= MIN_WIDE_LAYOUT_WIDTH;
}
