import type {Coordinate} from '@/types/geometry';
import type {Simulator} from '../standIns/createHeadlessPlatform';

/** What the device's page offers to the panel and to browser tests. */
export interface PreviewControls {
  simulator: Simulator;
  pressBack(): void;
  /** Returns null if no map is mounted. */
  getMapCenter(): Coordinate | null;
  /** Erases the device's storage and restarts the app. */
  eraseData(): Promise<void>;
}

declare global {
  interface Window {
    /** Undefined until the app starts, and after it starts in another tab. */
    previewControls?: PreviewControls;
  }
}
