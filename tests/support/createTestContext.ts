import {startServices} from '@/services/startServices';
import {
  createHeadlessPlatform,
  type HeadlessPlatformOptions,
} from '../../dev/standIns/createHeadlessPlatform';

/** Starts the app's services on a new simulated device. */
export async function createTestContext(options?: HeadlessPlatformOptions) {
  const {platform, simulator} = createHeadlessPlatform(options);

  /** Ends the process and resolves to a new context on the same storage. */
  function restartApp() {
    simulator.restartApp();
    return startServices(platform);
  }

  return {context: await startServices(platform), platform, simulator, restartApp};
}
