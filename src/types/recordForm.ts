import type {DetailNumberKey} from '@/domain/record/validation';
import type {Photo, RecordContent, RecordLocation} from './record';
import type {FieldKey} from './taxonomy';

export type NumberBound = 'num1' | 'num2';

export type NumberInputKey = `${FieldKey}.${NumberBound}` | DetailNumberKey;

/** The state of the record editor. Unlike a saved record, it may be invalid. */
export interface RecordForm {
  location: RecordLocation;
  /** In metric units. A number whose text cannot be parsed is unset. */
  content: RecordContent;
  photos: Photo[];
  /** While false, each edit of the X axis is copied to the Y axis. */
  areDirectionsSeparate: boolean;
  /** The plan area that applies unless one is typed. */
  footprintAreaM2: number | null;
  /** The text of each number input that was edited, in the display units. */
  typedTexts: Partial<Record<NumberInputKey, string>>;
}

export interface RecordKey {
  projectId: string;
  recordId: string;
}

export interface UnsavedEdit extends RecordKey {
  /** The form when the edit began, which reveals later changes to the saved record. */
  baseForm: RecordForm;
  form: RecordForm;
}

export interface UnsavedEditListItem extends UnsavedEdit {
  projectName: string;
  /** Null for a record that was never saved. */
  savedRecord: {sequenceNumber: number; surveyorLabel: string} | null;
  updatedAt: number;
}
