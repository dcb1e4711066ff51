import type {SurveyRecord} from '@/types/record';

/** GEM's database stores times to the second. */
export const MIN_EDIT_INTERVAL_MS = 1000;

export function getNextEditTime(previousTime: number, now: number): number {
  return Math.max(now, previousTime + MIN_EDIT_INTERVAL_MS);
}

/**
 * Stamps an edit or a deletion. `updatedAt` always advances, so a correction wins a merge even if
 * the previous version came from a device whose clock is ahead.
 */
export function markEdited(record: SurveyRecord, now: number): SurveyRecord {
  return {
    ...record,
    updatedAt: getNextEditTime(record.updatedAt, now),
    exportState: record.exportState === 'new' ? 'new' : 'changed',
  };
}
