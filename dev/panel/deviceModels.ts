import type {SimulationSettings} from '../browser/simulationSettings';

export interface DeviceModel {
  name: string;
  width: number;
  height: number;
  isTablet: boolean;
}

export const DEVICE_MODELS: Record<SimulationSettings['deviceModel'], DeviceModel> = {
  smallPhone: {name: 'Small phone', width: 360, height: 640, isTablet: false},
  phone: {name: 'Phone', width: 390, height: 844, isTablet: false},
  tabletPortrait: {name: 'Tablet', width: 820, height: 1180, isTablet: true},
  tabletLandscape: {name: 'Tablet', width: 1180, height: 820, isTablet: true},
};
