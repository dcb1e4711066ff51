import type {Connectivity} from '@/platform/connectivity';
import {ObservableValue} from './core/ObservableValue';

export interface ConnectivityControls {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createConnectivity(): [Connectivity, ConnectivityControls] {
  const connection = new ObservableValue(true);
  return [
    {watchConnection: connection.watchValue},
    {isOnline: connection.getValue, setOnline: connection.setValue},
  ];
}
