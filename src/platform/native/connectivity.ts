import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../connectivity';

export function createConnectivity(): Connectivity {
  // By default the library polls a Google server on iOS. Failed tile requests give the same signal.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while the state is unknown.
    watchConnection: listener =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
