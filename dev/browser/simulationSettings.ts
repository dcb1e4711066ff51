import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {LocationState} from '@/platform/geolocation';
import type {Coordinate} from '@/types/geometry';
import type {Language} from '@/types/settings';
import {DEFAULT_GPS_FIX} from '../standIns/geolocation';

export interface SimulationSettings extends Coordinate {
  deviceModel: 'smallPhone' | 'phone' | 'tabletPortrait' | 'tabletLandscape';
  language: Language;
  isOnline: boolean;
  isStorageFull: boolean;
  isCameraAllowed: boolean;
  locationStatus: LocationState['status'];
  accuracyM: number;
}

const DEFAULT_SETTINGS: SimulationSettings = {
  ...DEFAULT_GPS_FIX.coordinate,
  deviceModel: 'phone',
  language: navigator.language.startsWith('es') ? 'es' : 'en',
  isOnline: true,
  isStorageFull: false,
  isCameraAllowed: true,
  locationStatus: 'available',
  accuracyM: DEFAULT_GPS_FIX.accuracyM,
};

/** The panel's page and the device's page share these settings through localStorage. */
export const useSimulationSettings = create(
  persist(() => DEFAULT_SETTINGS, {name: 'lintel-preview-simulation'}),
);

window.addEventListener('storage', () => useSimulationSettings.persist.rehydrate());
