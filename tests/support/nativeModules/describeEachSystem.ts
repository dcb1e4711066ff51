import {Platform} from 'react-native';

type OperatingSystem = 'android' | 'ios';

export function describeSystem(system: OperatingSystem, defineTests: () => void) {
  describe(`on ${system}`, () => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', system);
    });
    defineTests();
  });
}

export function describeEachSystem(defineTests: (system: OperatingSystem) => void) {
  for (const system of ['android', 'ios'] as const) {
    describeSystem(system, () => defineTests(system));
  }
}
