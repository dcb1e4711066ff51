import type {SurveyRecord} from '@/types/record';

/** GEM's database stores times to the second. */
export const MIN_EDIT_INTERVAL_MS = 1000;

export function getNextEditTime(previousTime: number, now: number): number {
  return Math.max(now, previousTime + MIN_EDIT_INTERVAL_MS);
}

/**
 * Stamps an edit. `updatedAt` always advances, so a correction wins a merge even if
 * the previous version came from a device whose clock is ahead.
 */
export function markEdited(record: SurveyRecord, now: number): SurveyRecord {
  return {
    ...record,
    updatedAt: getNextEditTime(record.updatedAt, now),
    exportState: record.exportState === 'new' ? 'new' : 'changed',
  };
}

/** `updatedAt` stays that of the content, which must not outrank a correction made elsewhere. */
export function markDeleted(record: SurveyRecord, now: number): SurveyRecord {
  const {updatedAt, exportState} = markEdited(record, now);
  return {...record, deletedAt: updatedAt, exportState};
}

/** Undoing an exported deletion counts as an edit, so that a merge asks before it repeats the deletion. */
export function markRestored(record: SurveyRecord, now: number): SurveyRecord {
  const restored = {...record, deletedAt: null};
  return record.deletedAt !== null && record.exportState === 'exported'
    ? markEdited({...restored, updatedAt: Math.max(record.updatedAt, record.deletedAt)}, now)
    : restored;
}
