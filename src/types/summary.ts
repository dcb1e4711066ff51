import type {BoundingBox} from './geometry';
import type {SurveyRecord} from './record';
import type {RecordSubset} from './recordFilter';

export type ChartKind = 'material' | 'storeys' | 'occupancy' | 'damage' | 'surveyor' | 'day';

export interface SummaryBar {
  /** Selects exactly the records that the bar counts. */
  subset: RecordSubset & {kind: ChartKind};
  recordCount: number;
}

export interface ProjectSummary {
  recordCount: number;
  draftCount: number;
  damagedCount: number;
  /** Each chart counts every record once, and has no empty bar. */
  charts: Record<ChartKind, SummaryBar[]>;
}

export type RecordPosition = Pick<
  SurveyRecord,
  'id' | 'sequenceNumber' | 'surveyorLabel' | 'lat' | 'lon' | 'footprintId'
>;

export interface DuplicateGroup {
  /** At least two, by sequence number. Each is a possible duplicate of another in the group. */
  records: RecordPosition[];
  bounds: BoundingBox;
  isOnOneFootprint: boolean;
}
