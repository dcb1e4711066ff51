import type {PortableRecord} from '@/types/projectExport';
import type {DifferenceItem, IncomingRecord, MergeSide} from '@/types/projectImport';
import type {Photo, SurveyRecord} from '@/types/record';
import {compareVersions} from './compareVersions';
import type {MergeContext} from './MergeContext';
import type {DeletionResolution} from './resolveDeletion';

export interface LocalVersion {
  record: SurveyRecord;
  photos: Photo[];
}

/** A record is merged without an incoming version if the file deletes it or one of its photos. */
export type RecordVersions =
  {local: LocalVersion; incoming: IncomingRecord | null} | {local: null; incoming: IncomingRecord};

export interface ContentResolution {
  side: MergeSide;
  record: SurveyRecord;
  /** Null if there is nothing for the user to decide. */
  item: Omit<DifferenceItem, 'record'> | null;
  isOverridden: boolean;
}

/** Takes the later version as a whole, unless the user has chosen the other. */
export function resolveContent(
  {local, incoming}: RecordVersions,
  deletion: DeletionResolution,
  context: MergeContext,
): ContentResolution {
  if (local === null) {
    const record = buildImportedRecord(incoming.record, context.projectId);
    return {side: 'incoming', record, item: null, isOverridden: false};
  }
  if (incoming === null) {
    return {side: 'local', record: local.record, item: null, isOverridden: false};
  }
  const {differences, laterSide} = compareVersions(local, incoming);
  const item: ContentResolution['item'] =
    differences.length === 0 || deletion.wasDeletedLocally
      ? null
      : {
          kind: 'difference',
          key: `difference:${local.record.id}`,
          defaultChoice: laterSide,
          updatedAt: {local: local.record.updatedAt, incoming: incoming.record.updatedAt},
          differences,
        };
  // Deleting a record advances its updatedAt, which must not outrank the version being restored.
  const isRestoredByUser = deletion.wasDeletedLocally && deletion.revokedDeletions.length > 0;
  const choice = isRestoredByUser
    ? 'incoming'
    : ((item && context.choices.get(item.key)) ?? laterSide);
  const isOverridden = choice !== laterSide;
  return choice === 'incoming'
    ? {side: 'incoming', record: overwriteRecord(local.record, incoming.record), item, isOverridden}
    : {side: 'local', record: local.record, item, isOverridden};
}

function buildImportedRecord(incoming: PortableRecord, projectId: string): SurveyRecord {
  return {
    ...incoming,
    projectId,
    footprintId: null,
    deletedAt: null,
    isLocal: false,
    exportState: 'exported',
  };
}

/** The caller relinks the result. An unmoved record keeps the data of a removed footprint layer. */
function overwriteRecord(local: SurveyRecord, incoming: PortableRecord): SurveyRecord {
  const record = {...local, ...incoming, footprintId: null};
  if (local.lat !== incoming.lat || local.lon !== incoming.lon) {
    return record;
  }
  const isAreaDerived = !local.exposure.isPlanAreaTyped && !incoming.exposure.isPlanAreaTyped;
  const planAreaM2 =
    incoming.exposure.planAreaM2 ?? (isAreaDerived ? local.exposure.planAreaM2 : null);
  return {
    ...record,
    footprintProperties: incoming.footprintProperties ?? local.footprintProperties,
    exposure: {...incoming.exposure, planAreaM2},
  };
}
