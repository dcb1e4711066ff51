import type {Geolocation, GpsFix, LocationState} from '@/platform/geolocation';
import type {Coordinate} from '@/types/geometry';
import {ObservableValue} from './core/ObservableValue';

export const DEFAULT_GPS_FIX: GpsFix = {coordinate: {lat: 18.4735, lon: -69.8857}, accuracyM: 5};

export interface GeolocationControls {
  /** `{status: 'denied'}` simulates a denied location permission. */
  setLocationState(state: LocationState): void;
  setGpsFix(coordinate: Coordinate, accuracyM?: number): void;
}

export function createGeolocation(): [Geolocation, GeolocationControls] {
  const location = new ObservableValue<LocationState>({status: 'available', fix: DEFAULT_GPS_FIX});
  return [
    {watchLocation: location.watchValue},
    {
      setLocationState: location.setValue,
      setGpsFix: (coordinate, accuracyM = DEFAULT_GPS_FIX.accuracyM) =>
        location.setValue({status: 'available', fix: {coordinate, accuracyM}}),
    },
  ];
}
