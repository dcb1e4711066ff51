import type {PortableRecord} from '@/types/projectExport';
import type {
  DifferenceItem,
  IncomingRecord,
  MergeSide,
  RecordOutcome,
  ReviewItem,
} from '@/types/projectImport';
import type {Photo, SurveyRecord, Tombstone} from '@/types/record';
import {markEdited} from '../record/markEdited';
import {buildTaxonomyString} from '../taxonomy/taxonomyString';
import {compareVersions} from './compareVersions';
import type {MergeContext} from './MergeContext';
import {mergePhotos, type PhotoMerge} from './mergePhotos';
import {resolveDeletion, type DeletionResolution} from './resolveDeletion';

export interface LocalVersion {
  record: SurveyRecord;
  photos: Photo[];
}

/** A record is merged without an incoming version if the file deletes it or one of its photos. */
export type RecordVersions =
  {local: LocalVersion; incoming: IncomingRecord | null} | {local: null; incoming: IncomingRecord};

export interface RecordMerge {
  /** Null if the record is deleted or is not in the file. */
  outcome: RecordOutcome | null;
  items: ReviewItem[];
  /** The row to write, or null if the stored one is already the result. */
  record: SurveyRecord | null;
  photos: PhotoMerge;
  revokedDeletions: Tombstone[];
}

interface ContentResolution {
  side: MergeSide;
  record: SurveyRecord;
  /** Null if there is nothing for the user to decide. */
  item: Omit<DifferenceItem, 'record'> | null;
}

interface Resolutions {
  deletion: DeletionResolution;
  content: ContentResolution;
  photos: PhotoMerge;
}

/**
 * Resolves the content, the photos and the deletion of a record independently. A deleted record
 * still receives content and photos, so that restoring it gives the same result in any merge order.
 */
export function mergeRecord(versions: RecordVersions, context: MergeContext): RecordMerge {
  const {local, incoming} = versions;
  const {id} = local === null ? incoming.record : local.record;
  const deletion = resolveDeletion(
    {
      kind: 'record',
      id,
      rowDeletedAt: local?.record.deletedAt ?? null,
      isInFile: incoming !== null,
    },
    context,
  );
  const content = resolveContent(versions, deletion, context);
  const photos = mergePhotos(
    {
      recordId: id,
      localPhotos: local?.photos ?? [],
      incomingPhotos: incoming?.photos ?? [],
      captionSide: content.side,
    },
    context,
  );
  const resolutions = {deletion, content, photos};
  return {
    outcome: getOutcome(versions, resolutions),
    items: listReviewItems(resolutions),
    record: buildChangedRecord(versions, resolutions, context),
    photos,
    revokedDeletions: [...deletion.revokedDeletions, ...photos.revokedDeletions],
  };
}

function resolveContent(
  {local, incoming}: RecordVersions,
  deletion: DeletionResolution,
  context: MergeContext,
): ContentResolution {
  if (local === null) {
    return {
      side: 'incoming',
      record: buildImportedRecord(incoming.record, context.projectId),
      item: null,
    };
  }
  if (incoming === null) {
    return {side: 'local', record: local.record, item: null};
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
  return choice === 'incoming'
    ? {side: 'incoming', record: overwriteRecord(local.record, incoming.record), item}
    : {side: 'local', record: local.record, item};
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
  if (local.lat !== incoming.lat || local.lon !== incoming.lon || incoming.footprintProperties) {
    return record;
  }
  const isAreaDerived = !local.exposure.isPlanAreaTyped && !incoming.exposure.isPlanAreaTyped;
  const planAreaM2 =
    incoming.exposure.planAreaM2 ?? (isAreaDerived ? local.exposure.planAreaM2 : null);
  return {
    ...record,
    footprintProperties: local.footprintProperties,
    exposure: {...incoming.exposure, planAreaM2},
  };
}

function hasPhotoSetChanged({addedPhotos, removedPhotos}: PhotoMerge): boolean {
  return addedPhotos.length > 0 || removedPhotos.length > 0;
}

function getOutcome(
  {local, incoming}: RecordVersions,
  {deletion, content, photos}: Resolutions,
): RecordOutcome | null {
  if (!incoming || deletion.item) {
    return null;
  }
  if (!local) {
    return 'new';
  }
  if (content.item) {
    return content.item.defaultChoice === 'incoming' ? 'updated' : 'older';
  }
  return hasPhotoSetChanged(photos) ? 'updated' : 'unchanged';
}

function listReviewItems({deletion, content, photos}: Resolutions): ReviewItem[] {
  const {sequenceNumber, surveyorLabel, attributes} = content.record;
  const deletionItem = deletion.item && {
    ...deletion.item,
    description: buildTaxonomyString(attributes),
    photo: null,
  };
  return [content.item, deletionItem, ...photos.items]
    .filter(item => item !== null)
    .map(item => ({...item, record: {sequenceNumber, surveyorLabel}}));
}

function isDefaultOverridden({deletion, content, photos}: Resolutions): boolean {
  return (
    deletion.isOverridden ||
    (content.item !== null && content.item.defaultChoice !== content.side) ||
    photos.tombstones.length > 0 ||
    photos.revokedDeletions.length > 0
  );
}

/** True if the project's next export would differ from its last one, or from the restored file. */
function needsExport(
  {local, incoming}: RecordVersions,
  {deletion, content, photos}: Resolutions,
  context: MergeContext,
): boolean {
  if (deletion.deletedAt !== null) {
    return local !== null && !deletion.wasDeletedLocally;
  }
  if (local === null) {
    return !context.isNewProject || incoming.origin !== 'lintel';
  }
  return (
    deletion.wasDeletedLocally ||
    (content.item !== null && content.side === 'incoming') ||
    hasPhotoSetChanged(photos)
  );
}

function buildChangedRecord(
  versions: RecordVersions,
  resolutions: Resolutions,
  context: MergeContext,
): SurveyRecord | null {
  const {local, incoming} = versions;
  const {deletion, content} = resolutions;
  const record = {...content.record, deletedAt: deletion.deletedAt};
  // An override is an edit made after both versions, so it wins every later merge with either.
  if (isDefaultOverridden(resolutions)) {
    const updatedAt = Math.max(
      local?.record.updatedAt ?? 0,
      incoming?.record.updatedAt ?? 0,
      deletion.item?.deletedAt ?? 0,
    );
    return markEdited({...record, updatedAt, exportState: 'changed'}, context.now);
  }
  if (needsExport(versions, resolutions, context)) {
    return {...record, exportState: 'changed'};
  }
  return content.side === 'incoming' || record.deletedAt !== content.record.deletedAt
    ? record
    : null;
}
