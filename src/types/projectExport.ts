import type {BoundingBox} from './geometry';
import type {Layer} from './layer';
import type {Project} from './project';
import type {Favourite, SurveyRecord} from './record';
import type {DayRange, ExposureModelInput} from './recordFilter';

export interface ExportOptions {
  /** Selects records by their last edit. */
  dayRange: DayRange;
  includesPhotos: boolean;
  /** Adds the layers and the favourites, so that other devices can start from this project. */
  includesSetup: boolean;
  includesOpenQuake: boolean;
}

/** Describes the records of a day range. */
export interface ExportSummary {
  recordCount: number;
  draftCount: number;
  photoCount: number;
  photoBytes: number;
  /** Null if there are no records. */
  bbox: BoundingBox | null;
  /** The number of records that lack each input of the exposure model. */
  missingCounts: Record<ExposureModelInput, number>;
  currencies: {currency: string; recordCount: number}[];
}

/** A record without the state that belongs to one device. */
export type PortableRecord = Omit<
  SurveyRecord,
  'projectId' | 'footprintId' | 'deletedAt' | 'isLocal' | 'exportState'
>;

export interface ExportManifest {
  appVersion: string;
  exportedAt: number;
  project: Project;
  includesPhotos: boolean;
  /** Empty unless the export includes the setup. */
  layers: Layer[];
  favourites: Favourite[];
}
