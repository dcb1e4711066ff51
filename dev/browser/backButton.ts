import {BackHandler} from 'react-native';
import {i18n} from '@/i18n/i18n';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

const handlers = new Set<BackPressHandler>();

/** Replaces react-native-web's `BackHandler`, which ignores its listeners, and binds Escape. */
export function installBackButton(): void {
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  };
  // The capture phase is needed because TextInput stops the propagation of key events.
  window.addEventListener('keydown', ({key}) => key === 'Escape' && pressBack(), {capture: true});
}

/** Calls the listeners from the newest to the oldest until one returns true, as Android does. */
export function pressBack(): void {
  const event = {type: 'hardwareBackPress', timeStamp: performance.now()};
  if ([...handlers].reverse().some(handler => handler(event))) {
    return;
  }
  // React Navigation registers no listener in a browser, so the header's button pops the screen.
  const buttons = document.querySelectorAll<HTMLElement>(`[aria-label="${i18n.t('common.back')}"]`);
  [...buttons].find(button => button.checkVisibility())?.click();
}
