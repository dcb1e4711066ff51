import {AppState, NativeModules} from 'react-native';

NativeModules.RNDeviceInfo = {
  appVersion: '1.0.0',
  isTablet: true,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNLocalize = {getLocales: () => [{languageCode: 'es'}, {languageCode: 'en'}]};
const {createDevice} = require('./device');

test('describes the device', () => {
  expect(createDevice()).toMatchObject({
    appVersion: '1.0.0',
    isTablet: true,
    languageCodes: ['es', 'en'],
  });
});

test('counts the inactive state of iOS as the foreground', () => {
  const listener = jest.fn();
  createDevice().watchForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
    emitState(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
