import {DeviceEventEmitter, NativeModules} from 'react-native';

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const {createConnectivity} = require('./connectivity');

const listener = jest.fn();
let stopWatch;

beforeEach(async () => {
  listener.mockClear();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  stopWatch = createConnectivity().watchConnection(listener);
  await new Promise(setImmediate);
});

afterEach(() => stopWatch());

test('reports the current state and each change', () => {
  expect(listener).toHaveBeenLastCalledWith(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'none', isConnected: false});

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('sends no reachability request', () => {
  expect(fetch).not.toHaveBeenCalled();
});
