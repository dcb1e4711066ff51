import type {ServiceContext} from '@/services/ServiceContext';
import type {Simulator} from '../standIns/createHeadlessPlatform';

/** The app's services on a new simulated device. */
export interface CliEnvironment {
  context: ServiceContext;
  simulator: Simulator;
}
