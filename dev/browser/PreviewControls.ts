import type {Coordinate} from '@/types/geometry';
import type {Simulator} from '../standIns/createHeadlessPlatform';

/** What the device's page offers to the panel and to browser tests. */
export interface PreviewControls {
  simulator: Simulator;
  pressBack(): void;
  /** Returns null if no map is mounted. */
  getMapCenter(): Coordinate | null;
  /** Stops the app. Reload the page afterwards. */
  loadSampleDistrict(): Promise<void>;
  /** Stops the app. Reload the page afterwards. */
  eraseData(): Promise<void>;
}

declare global {
  interface Window {
    /** Undefined until the app has started. */
    previewControls?: PreviewControls;
  }
}
