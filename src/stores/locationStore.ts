import {create} from 'zustand';
import type {GpsFix, LocationState} from '@/platform/geolocation';

interface LocationStoreState {
  status: LocationState['status'];
  fix: GpsFix | null;
}

/** A fix arrives every second, so components select only the value that they show. */
export const useLocationStore = create<LocationStoreState>(() => ({
  status: 'searching',
  fix: null,
}));

export function setLocationState(state: LocationState): void {
  useLocationStore.setState({
    status: state.status,
    fix: state.status === 'available' ? state.fix : null,
  });
}

/** Rounds up, so that the value shown in a warning is above the threshold. */
export function selectAccuracyM({fix}: LocationStoreState): number | null {
  return fix && Math.ceil(fix.accuracyM);
}
