import type {DamageLevel, Photo, StoredRecord} from './record';
import type {RecordFilter} from './recordFilter';

export const RECORD_ORDERS = ['newest', 'oldest', 'lastEdited', 'status', 'taxonomy'] as const;

export type RecordOrder = (typeof RECORD_ORDERS)[number];

export interface RecordCriteria {
  filter: RecordFilter;
  searchText: string;
}

export interface RecordListQuery extends RecordCriteria {
  order: RecordOrder;
}

type ListedField =
  | 'id'
  | 'sequenceNumber'
  | 'surveyorLabel'
  | 'lat'
  | 'lon'
  | 'status'
  | 'taxonomyString'
  | 'createdAt'
  | 'updatedAt';

export interface RecordListItem extends Pick<StoredRecord, ListedField> {
  materialCode: string | null;
  damageLevel: DamageLevel | null;
  firstPhoto: Photo | null;
}

/** The sort key of the last record of a page. */
export interface RecordCursor {
  sortValue: string | number | null;
  sequenceNumber: number;
  rowId: number;
}

export interface RecordPage {
  records: RecordListItem[];
  /** Null on the last page. */
  nextCursor: RecordCursor | null;
}

export interface RecordCounts {
  matchCount: number;
  totalCount: number;
}
