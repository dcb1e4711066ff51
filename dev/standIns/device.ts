import type {Device} from '@/platform/device';
import packageManifest from '../../package.json';
import {ObservableValue} from './core/ObservableValue';

export type OperatingSystem = 'android' | 'ios';

export interface DeviceOptions {
  isTablet?: boolean;
  /** ISO 639 code of the device language. The default is 'en'. */
  language?: string;
}

export interface DeviceControls {
  setForeground(isForeground: boolean): void;
  /** The app reads this value when it starts. */
  setTablet(isTablet: boolean): void;
  /** The app reads this value when it starts. */
  setDeviceLanguage(language: string): void;
  getSettingsOpenCount(): number;
}

export function createDevice(options: DeviceOptions): [Device, DeviceControls] {
  const foreground = new ObservableValue(true);
  let settingsOpenCount = 0;
  const device: Device = {
    appVersion: packageManifest.version,
    isTablet: options.isTablet ?? false,
    languageCodes: [options.language ?? 'en'],
    async openAppSettings() {
      settingsOpenCount += 1;
    },
    watchForeground: foreground.watchChanges,
  };
  return [
    device,
    {
      setForeground: foreground.setValue,
      setTablet(isTablet) {
        device.isTablet = isTablet;
      },
      setDeviceLanguage(language) {
        device.languageCodes = [language];
      },
      getSettingsOpenCount: () => settingsOpenCount,
    },
  ];
}
