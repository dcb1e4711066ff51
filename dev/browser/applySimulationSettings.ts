import type {Simulator} from '../standIns/createHeadlessPlatform';
import {type SimulationSettings, useSimulationSettings} from './simulationSettings';

function updateSimulator(simulator: Simulator, settings: SimulationSettings): void {
  const {lat, lon, accuracyM, locationStatus} = settings;
  simulator.setDeviceLanguage(settings.language);
  simulator.setOnline(settings.isOnline);
  simulator.setStorageFull(settings.isStorageFull);
  simulator.disk.isFreeSpaceFixed = settings.isStorageFull;
  simulator.setCameraPermission(settings.isCameraAllowed ? 'granted' : 'denied');
  if (locationStatus === 'available') {
    simulator.setGpsFix({lat, lon}, accuracyM);
  } else {
    simulator.setLocationState({status: locationStatus});
  }
}

/** Applies the panel's current settings and each later change. */
export function applySimulationSettings(simulator: Simulator): void {
  updateSimulator(simulator, useSimulationSettings.getState());
  useSimulationSettings.subscribe((settings, previousSettings) => {
    updateSimulator(simulator, settings);
    // On a phone, the user leaves the app to change a permission in the system settings.
    if (settings.isCameraAllowed !== previousSettings.isCameraAllowed) {
      simulator.setForeground(false);
      setTimeout(() => simulator.setForeground(true));
    }
  });
}
