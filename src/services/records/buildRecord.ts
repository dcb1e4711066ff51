import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import type {Project} from '@/types/project';
import type {RecordLocation, SurveyRecord} from '@/types/record';
import {createId} from '../createId';

/** Returns an empty record that is neither saved nor linked to a footprint. */
export function buildRecord(
  project: Project,
  sequenceNumber: number,
  location: RecordLocation,
): SurveyRecord {
  const now = Date.now();
  return {
    ...EMPTY_CONTENT,
    ...location,
    projectId: project.id,
    id: createId(),
    sequenceNumber,
    surveyorLabel: project.surveyorLabel,
    footprintId: null,
    footprintProperties: null,
    retainedGemValues: null,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    isLocal: true,
    exportState: 'new',
  };
}
