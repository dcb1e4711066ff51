import type {Coordinate} from '@/types/geometry';

export interface GpsFix {
  coordinate: Coordinate;
  accuracyM: number;
}

export type LocationState =
  | {status: 'searching'}
  | {status: 'denied'}
  /** Location services are switched off on the device. */
  | {status: 'unavailable'}
  | {status: 'available'; fix: GpsFix};

export interface Geolocation {
  /**
   * Reports the location until the returned function is called. The first call of an app launch
   * may show the permission prompt; later calls only check the permission.
   */
  watchLocation(listener: (state: LocationState) => void): () => void;
}
