import {act} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

export function setWindowWidth(width: number) {
  act(() => Dimensions.set({window: {...Dimensions.get('window'), width}}));
}
