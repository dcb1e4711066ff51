import {getVisibleBounds} from '@/domain/geometry/webMercator';
import {describeEachSystem} from '../../../../tests/support/nativeModules/describeEachSystem';
import {
  INITIAL_CAMERA,
  MAP_SIZE,
  nativeMap,
  renderReadyMap,
  renderUnreadyMap,
} from '../../../../tests/support/nativeModules/renderNativeMap';

const CAMERA = {center: {lat: 45.002, lon: 7}, zoom: 9};
const NATIVE_CAMERA = {center: {latitude: 45.002, longitude: 7}, zoom: 9, pitch: 0, heading: 0};
const REGION = {latitude: 45, longitude: 7, latitudeDelta: 1.5, longitudeDelta: 360 / 2 ** 8};
const REGION_CAMERA = {center: {lat: 45, lon: 7}, zoom: 9};

const createViewport = camera => ({camera, bounds: getVisibleBounds(camera, MAP_SIZE)});
const completePan = (region = REGION) =>
  nativeMap.emitEvent('onRegionChangeComplete', {region, isGesture: true});

describeEachSystem(() => {
  test('gives the initial viewport and camera although the map is never ready', async () => {
    const {handle, onViewportChange} = renderUnreadyMap();

    expect(onViewportChange).toHaveBeenCalledWith(createViewport(INITIAL_CAMERA));
    expect(await handle.getCamera()).toEqual(INITIAL_CAMERA);
  });

  test('reports the exact camera after a pan, not the centre of the region', async () => {
    const {handle, onViewportChange} = await renderReadyMap();
    nativeMap.getCamera.mockResolvedValue(NATIVE_CAMERA);

    await completePan();

    expect(onViewportChange).toHaveBeenLastCalledWith(createViewport(CAMERA));
    expect(await handle.getCamera()).toEqual(CAMERA);
  });

  test.each([
    ['a region', REGION],
    [
      'a region with a wrapped longitudeDelta',
      {...REGION, longitudeDelta: REGION.longitudeDelta - 360},
    ],
  ])('falls back to %s if getCamera fails', async (_description, region) => {
    const {onViewportChange} = await renderReadyMap();

    await completePan(region);

    expect(onViewportChange).toHaveBeenLastCalledWith(createViewport(REGION_CAMERA));
  });

  test('gives the last known camera if getCamera never settles', async () => {
    const {handle} = await renderReadyMap();
    await completePan();
    nativeMap.getCamera.mockReturnValue(new Promise(() => {}));

    const camera = handle.getCamera();
    jest.runOnlyPendingTimers();

    expect(await camera).toEqual(REGION_CAMERA);
  });

  test('applies an early moveCamera when the map becomes ready', async () => {
    const {handle, onViewportChange} = renderUnreadyMap();

    handle.moveCamera(CAMERA);
    await nativeMap.emitEvent('onRegionChangeComplete', {region: REGION, isGesture: false});
    await nativeMap.emitEvent('onMapReady');

    expect(nativeMap.setCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
    expect(onViewportChange).toHaveBeenLastCalledWith(createViewport(CAMERA));
  });

  test('repeats a move that a covered map did not perform', async () => {
    const {handle} = await renderReadyMap();

    handle.moveCamera(CAMERA);
    await nativeMap.emitEvent('onMapReady');

    expect(nativeMap.setCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
  });

  test('does not repeat a completed move when onMapReady fires again', async () => {
    const {handle} = await renderReadyMap();

    handle.moveCamera(CAMERA);
    await completePan();
    await nativeMap.emitEvent('onMapReady');

    expect(nativeMap.animateCamera).toHaveBeenCalledWith(NATIVE_CAMERA, {duration: 250});
    expect(nativeMap.setCamera).not.toHaveBeenCalled();
  });
});
