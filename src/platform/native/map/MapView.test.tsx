import {
  describeEachSystem,
  describeSystem,
} from '../../../../tests/support/nativeModules/describeEachSystem';
import {
  nativeMap,
  renderReadyMap,
  renderUnreadyMap,
} from '../../../../tests/support/nativeModules/renderNativeMap';
import {act, screen} from '@testing-library/react-native';
import {Marker, Polygon, Polyline, UrlTile} from 'react-native-maps';
import {getTileSupport} from './getTileSupport';

const RASTER = {
  key: 'imagery',
  kind: 'raster',
  directory: '/Application Support/tiles',
  fileSuffix: '.jpg',
  tileSize: 512,
  maxNativeZoom: 18,
};
const RASTER_TEMPLATE = 'file:///Application%20Support/tiles/{z}/{x}/{y}.jpg';
const RING = [
  [1, 2],
  [3, 2],
  [3, 4],
  [1, 2],
];
const NATIVE_RING = RING.map(([longitude, latitude]) => ({latitude, longitude}));
const STROKE = {strokeColor: 'blue', strokeWidth: 1};
const POLYGON = {
  ...STROKE,
  kind: 'polygon',
  key: 'footprint',
  rings: [RING, RING],
  fillColor: 'white',
};
const MARKER = {
  key: 'building',
  coordinate: {lat: 2, lon: 1},
  diameter: 20,
  fillColor: 'green',
  borderColor: 'white',
  borderWidth: 2,
  text: '12',
  accessibilityLabel: '12 buildings',
  zIndex: 2,
};
const NATIVE_COORDINATE = {latitude: 6, longitude: 5};

const getInstance = type => screen.UNSAFE_getByType(type).instance;

function createCacheOverlay() {
  const fileSuffix = getTileSupport().cacheFileSuffix;
  return {
    key: 'street',
    kind: 'cache',
    directory: '/cache',
    fileSuffix,
    tileSize: 256,
    maxNativeZoom: 19,
  };
}

describeSystem('android', () => {
  test('draws a raster with native overzoom and no zoom limits', async () => {
    await renderReadyMap({tileOverlay: RASTER});

    expect(getTileSupport().hasNativeOverzoom).toBe(true);
    expect(getInstance(UrlTile).props).toEqual({
      urlTemplate: RASTER_TEMPLATE,
      maximumNativeZ: 18,
      tileSize: 512,
      zIndex: -1,
    });
  });

  test('reads the tile cache in offline mode', async () => {
    await renderReadyMap({tileOverlay: createCacheOverlay()});

    expect(getInstance(UrlTile).props).toEqual({
      urlTemplate: 'file:///cache/{z}/{x}/{y}',
      tileCachePath: '/cache',
      offlineMode: true,
      maximumNativeZ: 19,
      tileSize: 256,
      zIndex: -1,
    });
  });

  test('mounts without a base map', () => {
    renderUnreadyMap({baseMap: 'none'});

    expect(nativeMap.getProps().mapType).toBe('none');
  });
});

describeSystem('ios', () => {
  test('draws a raster from a file template and leaves overzoom to the app', async () => {
    await renderReadyMap({tileOverlay: RASTER});

    expect(getTileSupport().hasNativeOverzoom).toBe(false);
    expect(getInstance(UrlTile).props).toEqual({urlTemplate: RASTER_TEMPLATE, zIndex: -1});
  });

  test('reads the tile cache from a file template', async () => {
    await renderReadyMap({tileOverlay: createCacheOverlay()});

    expect(getInstance(UrlTile).props).toEqual({
      urlTemplate: 'file:///cache/{z}/{x}/{y}.png',
      zIndex: -1,
    });
  });

  test('removes the base map only when the map is ready', async () => {
    renderUnreadyMap({baseMap: 'none'});
    expect(nativeMap.getProps().mapType).toBe('standard');

    await nativeMap.emitEvent('onMapReady');

    expect(nativeMap.getProps().mapType).toBe('none');
  });
});

describeEachSystem(() => {
  test('keeps the order of mounted shapes when their list is reordered', async () => {
    const shapes = [POLYGON, {...POLYGON, key: 'zone', fillColor: 'red'}];
    const map = await renderReadyMap({shapes});

    map.updateProps({shapes: [...shapes].reverse()});

    const fillColors = screen.UNSAFE_getAllByType(Polygon).map(polygon => polygon.props.fillColor);
    expect(fillColors).toEqual(['white', 'red']);
  });

  test.each([
    [130, 130],
    [500, 307],
  ])('turns a logoInset of %d into a top and bottom padding of %d', async (logoInset, padding) => {
    await renderReadyMap({logoInset});

    expect(nativeMap.getProps().mapPadding).toEqual({
      top: padding,
      right: 0,
      bottom: padding,
      left: 0,
    });
  });

  test('passes a complete north-up camera and both zoom limits', () => {
    renderUnreadyMap();

    expect(nativeMap.getProps()).toMatchObject({
      initialCamera: {
        center: {latitude: 18.4735, longitude: -69.8857},
        zoom: 16,
        pitch: 0,
        heading: 0,
      },
      minZoom: 2,
      maxZoom: 21,
      pitchEnabled: false,
      rotateEnabled: false,
      moveOnMarkerPress: false,
    });
  });

  test.each([{key: 'next'}, {directory: '/other'}])(
    'remounts the tile layer after the change %j',
    async change => {
      const {updateProps} = await renderReadyMap({tileOverlay: RASTER});
      const firstLayer = getInstance(UrlTile);

      updateProps({tileOverlay: {...RASTER, ...change}});

      expect(getInstance(UrlTile)).not.toBe(firstLayer);
    },
  );

  test('draws untappable shapes above the tiles', async () => {
    await renderReadyMap({
      shapes: [POLYGON, {...STROKE, kind: 'polyline', key: 'road', positions: RING}],
    });

    const expectedProps = {coordinates: NATIVE_RING, tappable: false, zIndex: 1};
    expect(getInstance(Polygon).props).toMatchObject({...expectedProps, holes: [NATIVE_RING]});
    expect(getInstance(Polyline).props).toMatchObject(expectedProps);
  });

  test('renders no shape or marker again when a pan returns equal ones', async () => {
    const {updateProps} = await renderReadyMap({shapes: [POLYGON], markers: [MARKER]});
    const polygonProps = getInstance(Polygon).props;
    const markerProps = getInstance(Marker).props;

    updateProps({
      ...structuredClone({shapes: [POLYGON], markers: [MARKER]}),
      onMarkerPress: jest.fn(),
      onMarkerDragEnd: jest.fn(),
    });

    expect(getInstance(Polygon).props).toBe(polygonProps);
    expect(getInstance(Marker).props).toBe(markerProps);
  });

  test('moves a marker without rendering a polygon again', async () => {
    const {updateProps} = await renderReadyMap({shapes: [POLYGON], markers: [MARKER]});
    const polygonProps = getInstance(Polygon).props;

    updateProps({markers: [{...MARKER, coordinate: {lat: 6, lon: 5}}]});

    expect(getInstance(Marker).props.coordinate).toEqual(NATIVE_COORDINATE);
    expect(getInstance(Polygon).props).toBe(polygonProps);
  });

  test('stops rasterizing a marker shortly after it mounts', async () => {
    await renderReadyMap({markers: [MARKER]});
    expect(getInstance(Marker).props.tracksViewChanges).toBe(true);

    act(() => jest.runOnlyPendingTimers());

    expect(getInstance(Marker).props.tracksViewChanges).toBe(false);
  });

  test.each(['onPress', 'onPoiClick'])('reports %s as a map press', async handlerName => {
    const {onPress} = await renderReadyMap();

    await nativeMap.emitEvent(handlerName, {action: 'press', coordinate: NATIVE_COORDINATE});

    expect(onPress).toHaveBeenCalledWith({lat: 6, lon: 5});
  });

  test('reports a marker press and ignores the map press that it bubbles', async () => {
    const {onPress, onMarkerPress} = await renderReadyMap({markers: [MARKER]});
    const event = {
      action: 'marker-press',
      id: getInstance(Marker).props.identifier,
      coordinate: NATIVE_COORDINATE,
    };

    await nativeMap.emitEvent('onPress', event);
    await nativeMap.emitEvent('onMarkerPress', event);

    expect(onMarkerPress).toHaveBeenCalledWith('building');
    expect(onPress).not.toHaveBeenCalled();
  });

  test('reports the end of a marker drag', async () => {
    const {onMarkerDragEnd} = await renderReadyMap({markers: [{...MARKER, isDraggable: true}]});

    getInstance(Marker).props.onDragEnd({nativeEvent: {coordinate: NATIVE_COORDINATE}});

    expect(onMarkerDragEnd).toHaveBeenCalledWith('building', {lat: 6, lon: 5});
  });
});
