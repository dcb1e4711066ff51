import NativeGeolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import type {Geolocation, LocationState} from '../geolocation';

type LocationListener = (state: LocationState) => void;
/** Starts a watch and returns the function that stops it. */
type LocationWatcher = Geolocation['watchLocation'];

const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const PROVIDER_RETRY_INTERVAL_MS = 5000;

/** The library's defaults are low accuracy, any cached fix and a 100 m distance filter. */
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  timeout: 15_000,
};

function convertPosition({coords}: GeolocationResponse): LocationState {
  const coordinate = {lat: coords.latitude, lon: coords.longitude};
  return {status: 'available', fix: {coordinate, accuracyM: coords.accuracy}};
}

function watchIosLocation(listener: LocationListener): () => void {
  let isStopped = false;

  function handleError({code, message, PERMISSION_DENIED}: GeolocationError): void {
    // A device restriction has the same code as a momentary lack of a fix, which a watch survives.
    const isDenied = code === PERMISSION_DENIED || message.includes('not authorized');
    if (isDenied && !isStopped) {
      listener({status: 'denied'});
    }
  }

  // Only `getCurrentPosition` reports an earlier denial. It ends an active watch, so it goes first.
  NativeGeolocation.getCurrentPosition(() => undefined, handleError, WATCH_OPTIONS);
  const watchId = NativeGeolocation.watchPosition(
    position => listener(convertPosition(position)),
    handleError,
    WATCH_OPTIONS,
  );
  return () => {
    isStopped = true;
    NativeGeolocation.clearWatch(watchId);
  };
}

/** A watch begun with location services off never recovers, so it restarts until they are on. */
function watchAndroidProvider(listener: LocationListener, enableHighAccuracy: boolean): () => void {
  let watchId: number;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function startWatch(): void {
    watchId = NativeGeolocation.watchPosition(
      position => listener(convertPosition(position)),
      handleError,
      {...WATCH_OPTIONS, enableHighAccuracy},
    );
  }

  function stopWatch(): void {
    clearTimeout(retryTimer);
    NativeGeolocation.clearWatch(watchId);
  }

  function handleError({code, PERMISSION_DENIED, POSITION_UNAVAILABLE}: GeolocationError): void {
    if (code === PERMISSION_DENIED) {
      listener({status: 'denied'});
    } else if (code === POSITION_UNAVAILABLE) {
      stopWatch();
      retryTimer = setTimeout(startWatch, PROVIDER_RETRY_INTERVAL_MS);
      listener({status: 'unavailable'});
    }
  }

  startWatch();
  return stopWatch;
}

function createAndroidWatcher(): LocationWatcher {
  let permissionPrompt: Promise<unknown> | undefined;

  async function getPermissions(): Promise<[hasFine: boolean, hasCoarse: boolean]> {
    // The prompt sends the app to the background, which restarts the watch. Prompting on each
    // start would therefore loop. If the prompt fails, the checks still give the current state.
    permissionPrompt ??= Promise.allSettled([
      PermissionsAndroid.requestMultiple([FINE_PERMISSION, COARSE_PERMISSION]),
    ]);
    await permissionPrompt;
    return Promise.all([
      PermissionsAndroid.check(FINE_PERMISSION),
      PermissionsAndroid.check(COARSE_PERMISSION),
    ]);
  }

  return listener => {
    let isStopped = false;
    let stopWatch: (() => void) | undefined;

    getPermissions().then(([hasFine, hasCoarse]) => {
      if (isStopped) {
        return;
      }
      if (hasFine || hasCoarse) {
        // High accuracy fails if the user allowed only the approximate location.
        stopWatch = watchAndroidProvider(listener, hasFine);
      } else {
        listener({status: 'denied'});
      }
    });
    return () => {
      isStopped = true;
      stopWatch?.();
    };
  };
}

/** Serves all listeners from one watch: the library can give overlapping watches the same id. */
function shareWatcher(startWatch: LocationWatcher): LocationWatcher {
  const listeners = new Set<LocationListener>();
  let currentState: LocationState = {status: 'searching'};
  let stopWatch: (() => void) | undefined;

  function publishState(state: LocationState): void {
    currentState = state;
    listeners.forEach(listener => listener(state));
  }

  return listener => {
    listeners.add(listener);
    listener(currentState);
    stopWatch ??= startWatch(publishState);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopWatch?.();
        stopWatch = undefined;
        currentState = {status: 'searching'};
      }
    };
  };
}

export function createGeolocation(): Geolocation {
  const isAndroid = Platform.OS === 'android';
  NativeGeolocation.setRNConfiguration({
    // Otherwise Android prompts at the start of every watch.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return {watchLocation: shareWatcher(isAndroid ? createAndroidWatcher() : watchIosLocation)};
}
