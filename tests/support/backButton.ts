import {BackHandler} from 'react-native';

let handlers: (() => boolean | null | undefined)[] = [];

/** The React Native preset loads the iOS `BackHandler`, which ignores its listeners. */
export function installBackButton() {
  handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.unshift(handler);
    return {
      remove() {
        handlers = handlers.filter(candidate => candidate !== handler);
      },
    };
  });
}

/** Calls the listeners from the newest to the oldest until one returns true, as Android does. */
export function dispatchBackPress() {
  return handlers.some(handler => handler());
}
