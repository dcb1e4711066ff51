import type {Coordinate} from './geometry';
import type {FeatureProperties} from './layer';
import type {Attributes} from './taxonomy';

export type LocationSource = 'crosshair' | 'footprint' | 'moved';

export type RecordStatus = 'draft' | 'complete';

export const DAMAGE_LEVELS = [
  'none',
  'slight',
  'moderate',
  'extensive',
  'complete',
  'unknown',
] as const;

export type DamageLevel = (typeof DAMAGE_LEVELS)[number];

export interface Exposure {
  /** Per square metre of floor area. */
  replacementCost: number | null;
  /** ISO 4217 code. */
  currency: string | null;
  dayOccupants: number | null;
  nightOccupants: number | null;
  transitOccupants: number | null;
  dwellingCount: number | null;
  planAreaM2: number | null;
  /** False while `planAreaM2` is derived from the footprint and follows the footprint link. */
  isPlanAreaTyped: boolean;
}

export interface Damage {
  damageLevel: DamageLevel | null;
  fatalities: number | null;
  injured: number | null;
  missing: number | null;
  notes: string;
}

export interface RecordLocation extends Coordinate {
  locationSource: LocationSource;
  deviceAccuracyM: number | null;
}

/** What the surveyor enters in the form. */
export interface RecordContent {
  attributes: Attributes;
  exposure: Exposure;
  damage: Damage;
  comment: string;
}

export interface SurveyRecord extends RecordLocation, RecordContent {
  projectId: string;
  /** Unique within a project. A restored backup holds the same ids as its original. */
  id: string;
  sequenceNumber: number;
  surveyorLabel: string;
  /** Id of the containing footprint on this device. */
  footprintId: number | null;
  footprintProperties: FeatureProperties | null;
  /** Values from a GEM database that the form cannot show, by GEM column name. */
  retainedGemValues: Record<string, string | number> | null;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  /** True if the record was created on this device, false if it was imported. */
  isLocal: boolean;
  /** `new` has never been exported. `changed` has been edited or deleted since its export. */
  exportState: 'new' | 'changed' | 'exported';
}

/** A record as read from the database, with the values that are derived on each write. */
export interface StoredRecord extends SurveyRecord {
  status: RecordStatus;
  taxonomyString: string;
}

export interface Photo {
  projectId: string;
  id: string;
  recordId: string;
  /** Relative to the document directory. */
  filePath: string;
  caption: string;
  takenAt: number;
  /** The `updatedAt` of the record version that the caption belongs to. */
  updatedAt: number;
  width: number;
  height: number;
  byteLength: number;
}

/** A deleted photo, or a record that was deleted on another device and never stored here. */
export interface Tombstone {
  kind: 'record' | 'photo';
  id: string;
  deletedAt: number;
}

export interface Favourite {
  id: string;
  name: string;
  attributes: Attributes;
  createdAt: number;
  /** The time of the last use, or `createdAt` before the first. */
  usedAt: number;
}

/** What the record editor opens. */
export type EditorTarget =
  | {kind: 'new'; location: RecordLocation}
  | {kind: 'saved'; recordId: string}
  | {kind: 'unsavedEdit'; recordId: string};
