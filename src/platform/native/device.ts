import {AppState, Linking} from 'react-native';
import {getVersion, isTablet} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import type {Device} from '../device';

function watchForeground(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', state => {
    // iOS reports 'inactive' while the app is still visible, as under a permission prompt.
    const isForeground = state !== 'background';
    if (isForeground !== wasForeground) {
      wasForeground = isForeground;
      listener(isForeground);
    }
  });
  return () => subscription.remove();
}

export function createDevice(): Device {
  return {
    appVersion: getVersion(),
    isTablet: isTablet(),
    languageCodes: getLocales().map(locale => locale.languageCode),
    openAppSettings: () => Linking.openSettings(),
    watchForeground,
  };
}
