/** Renders the map adapter on the JavaScript of react-native-maps. Import it before that library. */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {NativeModules, UIManager} from 'react-native';

export const INITIAL_CAMERA = {center: {lat: 18.4735, lon: -69.8857}, zoom: 16};
export const MAP_SIZE = {width: 512, height: 768};

NativeModules.RNMapsAirModule = {getCamera: jest.fn()};
jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
const GoogleMap = require('react-native-maps').default;
const {MapView} = require('@/platform/native/map/MapView');

export const nativeMap = {
  getCamera: NativeModules.RNMapsAirModule.getCamera,
  setCamera: jest.spyOn(GoogleMap.prototype, 'setCamera').mockReturnValue(undefined),
  animateCamera: jest.spyOn(GoogleMap.prototype, 'animateCamera').mockReturnValue(undefined),
  getProps: () => screen.getByLabelText('Map').props,
  emitEvent: (handlerName: string, nativeEvent = {}) =>
    act(async () => nativeMap.getProps()[handlerName]({nativeEvent})),
};

export function renderUnreadyMap(overrides = {}) {
  const props = {
    ref: createRef(),
    accessibilityLabel: 'Map',
    initialCamera: INITIAL_CAMERA,
    baseMap: 'road',
    tileOverlay: null,
    shapes: [],
    markers: [],
    onViewportChange: jest.fn(),
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onMarkerDragEnd: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: MAP_SIZE}});
  return {
    ...props,
    handle: props.ref.current,
    updateProps: changes => screen.rerender(<MapView {...props} {...changes} />),
  };
}

export async function renderReadyMap(overrides = {}) {
  const map = renderUnreadyMap(overrides);
  await nativeMap.emitEvent('onMapReady');
  return map;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeMap.getCamera.mockRejectedValue(new Error('Cannot get camera position'));
});
