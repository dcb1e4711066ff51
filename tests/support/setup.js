jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Records each Zustand store, so that a simulated restart can drop its state.
jest.mock('zustand/vanilla', () => {
  const {createStore} = jest.requireActual('zustand/vanilla');
  const {registerStore} = require('./storeRegistry');
  const createRegisteredStore = initializer => registerStore(createStore(initializer));
  return {
    createStore: initializer =>
      initializer ? createRegisteredStore(initializer) : createRegisteredStore,
  };
});

// React Native defines `self`, which shpjs reads when it loads. The Jest preset does not.
globalThis.self = globalThis;
