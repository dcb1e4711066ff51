import type {DamageLevel} from './record';

/** Local days as yyyy-MM-dd. Both ends are included, and null leaves an end open. */
export interface DayRange {
  firstDay: string | null;
  lastDay: string | null;
}

export type ExposureModelInput =
  | 'replacementCost'
  | 'currency'
  | 'planAreaM2'
  | 'storeyCount'
  | 'dayOccupants'
  | 'nightOccupants'
  | 'transitOccupants';

/** Both ends are included. A range of storeys counts as its midpoint, rounded up. */
export interface StoreyClass {
  min: number;
  max: number | null;
}

/** The records behind a figure, a bar of the summary or a warning. A null value means unset. */
export type RecordSubset =
  | {kind: 'material' | 'occupancy' | 'surveyor' | 'currency'; value: string | null}
  | {kind: 'storeys'; value: StoreyClass | null}
  | {kind: 'damage'; value: DamageLevel | null}
  /** Created on this local day, as yyyy-MM-dd. */
  | {kind: 'day'; value: string}
  | {kind: 'missing'; value: ExposureModelInput}
  | {kind: 'onFootprint'}
  | {kind: 'duplicates'; recordIds: string[]};

export interface RecordFilter {
  isDraft?: boolean;
  isDamaged?: boolean;
  subset?: RecordSubset;
  editedOn?: DayRange;
}
