import type {RecordOutcome, ReviewItem} from '@/types/projectImport';
import type {SurveyRecord, Tombstone} from '@/types/record';
import {markEdited} from '../record/markEdited';
import {buildTaxonomyString} from '../taxonomy/taxonomyString';
import type {MergeContext} from './MergeContext';
import {mergePhotos, type PhotoMerge} from './mergePhotos';
import {resolveContent, type ContentResolution, type RecordVersions} from './resolveContent';
import {resolveDeletion, type DeletionResolution} from './resolveDeletion';

export interface RecordMerge {
  /** Null if the record is deleted or is not in the file. */
  outcome: RecordOutcome | null;
  items: ReviewItem[];
  /** The row to write, or null if the stored one is already the result. */
  record: SurveyRecord | null;
  photos: PhotoMerge;
  revokedDeletions: Tombstone[];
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
      editedAt: Math.max(
        incoming?.record.updatedAt ?? 0,
        local?.record.deletedAt === null ? local.record.updatedAt : 0,
      ),
    },
    context,
  );
  const content = resolveContent(versions, deletion, context);
  const photos = mergePhotos(
    {
      recordId: id,
      localPhotos: local?.photos ?? [],
      incomingPhotos: incoming?.photos ?? [],
      overridingSide: content.isOverridden ? content.side : null,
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

function havePhotosChanged({addedPhotos, removedPhotos, hasChangedCaption}: PhotoMerge): boolean {
  return addedPhotos.length > 0 || removedPhotos.length > 0 || hasChangedCaption;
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
  return havePhotosChanged(photos) ? 'updated' : 'unchanged';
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
    deletion.revokedDeletions.length > 0 ||
    content.isOverridden ||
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
    return deletion.isRepeated || (local !== null && !deletion.wasDeletedLocally);
  }
  if (local === null) {
    return !context.isNewProject || incoming.origin !== 'lintel';
  }
  return (
    deletion.wasDeletedLocally ||
    (content.item !== null && content.side === 'incoming') ||
    havePhotosChanged(photos)
  );
}

function buildChangedRecord(
  versions: RecordVersions,
  resolutions: Resolutions,
  context: MergeContext,
): SurveyRecord | null {
  const {local, incoming} = versions;
  const {deletion, content, photos} = resolutions;
  const record = {...content.record, deletedAt: deletion.deletedAt};
  // An override is an edit made after both versions, so it wins every later merge with either.
  if (isDefaultOverridden(resolutions)) {
    const updatedAt = Math.max(
      local?.record.updatedAt ?? 0,
      incoming?.record.updatedAt ?? 0,
      deletion.item?.deletedAt ?? 0,
      ...photos.items.map(item => item.deletedAt),
    );
    // A choice about a deletion must not outrank later edits that have yet to be merged.
    return markEdited(
      {...record, updatedAt, exportState: 'changed'},
      content.isOverridden ? context.now : updatedAt,
    );
  }
  if (needsExport(versions, resolutions, context)) {
    return {...record, exportState: 'changed'};
  }
  const isStored = content.record === local?.record && record.deletedAt === local.record.deletedAt;
  return isStored ? null : record;
}
