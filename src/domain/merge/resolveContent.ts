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
  const side = (item && context.choices.get(item.key)) ?? laterSide;
  const isOverridden = side !== laterSide;
  if (side === 'incoming') {
    // The caller relinks the record.
    const overwritten = {...local.record, ...incoming.record, footprintId: null};
    return {side, record: fillFootprintData(overwritten, local.record), item, isOverridden};
  }
  return {
    side: 'local',
    record: fillFootprintData(local.record, incoming.record),
    item,
    isOverridden,
  };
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

/**
 * Linking a footprint is not an edit, so the earlier version may be the only one with footprint
 * data. Returns `record` itself if `other` adds nothing.
 */
function fillFootprintData(record: SurveyRecord, other: PortableRecord): SurveyRecord {
  const isSameLocation = record.lat === other.lat && record.lon === other.lon;
  if (!isSameLocation || record.footprintProperties || !other.footprintProperties) {
    return record;
  }
  const derivedAreaM2 = other.exposure.isPlanAreaTyped ? null : other.exposure.planAreaM2;
  const {exposure} = record;
  return {
    ...record,
    footprintProperties: other.footprintProperties,
    exposure: exposure.isPlanAreaTyped
      ? exposure
      : {...exposure, planAreaM2: exposure.planAreaM2 ?? derivedAreaM2},
  };
}
