import {DeviceEventEmitter, NativeModules, PermissionsAndroid} from 'react-native';
import {
  describeEachSystem,
  describeSystem,
} from '../../../tests/support/nativeModules/describeEachSystem';

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PermissionsAndroid.PERMISSIONS;
const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const AVAILABLE_STATE = {
  status: 'available',
  fix: {coordinate: {lat: 18.47, lon: -69.88}, accuracyM: 5},
};

const geolocationModule = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = geolocationModule;
const {createGeolocation} = require('./geolocation');

let grantedPermissions;
const stopFunctions = [];

const createError = (code, message = '') => ({...ERROR_CODES, code: ERROR_CODES[code], message});
const emitError = (code, message) =>
  DeviceEventEmitter.emit('geolocationError', createError(code, message));
const emitFix = () =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {latitude: 18.47, longitude: -69.88, accuracy: 5},
  });

async function startWatch(geolocation = createGeolocation()) {
  const states = [];
  const stopWatch = geolocation.watchLocation(state => states.push(state));
  stopFunctions.push(stopWatch);
  await jest.advanceTimersByTimeAsync(0);
  return {geolocation, states, stopWatch};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  grantedPermissions = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => grantedPermissions.includes(name));
});

afterEach(() => stopFunctions.splice(0).forEach(stopWatch => stopWatch()));

describeEachSystem(system => {
  test('reports fixes at high accuracy without a distance filter', async () => {
    const {states} = await startWatch();
    emitFix();

    expect(states).toEqual([{status: 'searching'}, AVAILABLE_STATE]);
    expect(geolocationModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0}),
    );
  });

  test('leaves the permission prompt to the library on iOS only', () => {
    createGeolocation();

    expect(geolocationModule.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        skipPermissionRequests: system === 'android',
        authorizationLevel: 'whenInUse',
      }),
    );
  });

  test('gives a second listener the current fix', async () => {
    const {geolocation} = await startWatch();
    emitFix();

    expect((await startWatch(geolocation)).states).toEqual([AVAILABLE_STATE]);
  });

  test('releases the GPS when the last listener stops', async () => {
    const first = await startWatch();
    const second = await startWatch(first.geolocation);

    first.stopWatch();
    expect(geolocationModule.stopObserving).not.toHaveBeenCalled();

    second.stopWatch();
    expect(geolocationModule.stopObserving).toHaveBeenCalledTimes(1);
  });
});

describeSystem('android', () => {
  test('prompts once although the prompt restarts the watch', async () => {
    let closePrompt;
    PermissionsAndroid.requestMultiple.mockReturnValue(
      new Promise(resolve => (closePrompt = resolve)),
    );
    const {geolocation, stopWatch} = await startWatch();

    stopWatch();
    await startWatch(geolocation);
    closePrompt({});
    await jest.advanceTimersByTimeAsync(0);

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
    expect(geolocationModule.startObserving).toHaveBeenCalledTimes(1);
  });

  test('uses a permission granted in the system settings after a denial', async () => {
    grantedPermissions = [];
    const first = await startWatch();
    expect(first.states.at(-1)).toEqual({status: 'denied'});
    first.stopWatch();

    grantedPermissions = [ACCESS_FINE_LOCATION];
    const second = await startWatch(first.geolocation);
    emitFix();

    expect(second.states.at(-1)).toEqual(AVAILABLE_STATE);
  });

  test('uses low accuracy with the approximate permission', async () => {
    grantedPermissions = [ACCESS_COARSE_LOCATION];

    await startWatch();

    expect(geolocationModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({enableHighAccuracy: false}),
    );
  });

  test('restarts the watch until location services are on', async () => {
    const {states} = await startWatch();

    emitError('POSITION_UNAVAILABLE');
    jest.runOnlyPendingTimers();
    emitFix();

    expect(geolocationModule.startObserving).toHaveBeenCalledTimes(2);
    expect(states.slice(1)).toEqual([{status: 'unavailable'}, AVAILABLE_STATE]);
  });

  test('does not restart a stopped watch', async () => {
    const {stopWatch} = await startWatch();

    emitError('POSITION_UNAVAILABLE');
    stopWatch();
    jest.runOnlyPendingTimers();

    expect(geolocationModule.startObserving).toHaveBeenCalledTimes(1);
  });
});

describeSystem('ios', () => {
  test('reports an earlier denial, for which a watch emits nothing', async () => {
    geolocationModule.getCurrentPosition.mockImplementationOnce((_options, _onSuccess, onError) =>
      onError(createError('PERMISSION_DENIED')),
    );

    expect((await startWatch()).states.at(-1)).toEqual({status: 'denied'});
  });

  test('never calls getCurrentPosition during a watch', async () => {
    await startWatch((await startWatch()).geolocation);

    const {getCurrentPosition, startObserving} = geolocationModule;
    expect(getCurrentPosition.mock.invocationCallOrder.at(-1)).toBeLessThan(
      startObserving.mock.invocationCallOrder[0],
    );
  });

  test('reports a device restriction as a denial', async () => {
    const {states} = await startWatch();

    emitError(
      'POSITION_UNAVAILABLE',
      'This application is not authorized to use location services',
    );

    expect(states.at(-1)).toEqual({status: 'denied'});
  });

  test('keeps searching while the location is unknown', async () => {
    const {states} = await startWatch();

    emitError('POSITION_UNAVAILABLE', 'Unable to retrieve location.');

    expect(states).toEqual([{status: 'searching'}]);
  });
});
