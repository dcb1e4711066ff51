import type {CaptionVersion, DeletionItem, IncomingPhoto, MergeSide} from '@/types/projectImport';
import type {Photo, Tombstone} from '@/types/record';
import {getNextEditTime} from '../record/markEdited';
import {findLaterCaptionSide} from './compareVersions';
import type {MergeContext} from './MergeContext';
import {resolveDeletion} from './resolveDeletion';

interface PhotoVersions {
  recordId: string;
  localPhotos: readonly Photo[];
  incomingPhotos: readonly IncomingPhoto[];
  /** The side that the user chose against the default, whose captions then apply. */
  overridingSide: MergeSide | null;
}

export interface PhotoMerge {
  addedPhotos: {photo: Photo; sourcePath: string}[];
  updatedPhotos: Photo[];
  hasChangedCaption: boolean;
  /** The captions of photos whose file has not arrived yet. */
  pendingCaptions: CaptionVersion[];
  removedPhotos: Photo[];
  items: Omit<DeletionItem, 'record'>[];
  /** The deletions and revocations that the user's choices have created. */
  tombstones: Tombstone[];
  revokedDeletions: Tombstone[];
}

/** Combines the photos of both sides. Only a deletion removes one. */
export function mergePhotos(
  {recordId, localPhotos, incomingPhotos, overridingSide}: PhotoVersions,
  context: MergeContext,
): PhotoMerge {
  const merge: PhotoMerge = {
    addedPhotos: [],
    updatedPhotos: [],
    hasChangedCaption: false,
    pendingCaptions: [],
    removedPhotos: [],
    items: [],
    tombstones: [],
    revokedDeletions: [],
  };
  const incomingById = new Map(incomingPhotos.map(photo => [photo.id, photo]));

  for (const photo of localPhotos) {
    const incoming = incomingById.get(photo.id);
    incomingById.delete(photo.id);
    if (resolvePhotoDeletion(merge, photo, {filePath: photo.filePath}, context)) {
      merge.removedPhotos.push(photo);
    } else if (incoming) {
      const {caption, updatedAt} = resolveCaption(
        {local: photo, incoming},
        overridingSide,
        context.now,
      );
      if (caption !== photo.caption || updatedAt !== photo.updatedAt) {
        merge.updatedPhotos.push({...photo, caption, updatedAt});
        merge.hasChangedCaption ||= caption !== photo.caption;
      }
    }
  }
  for (const {file, ...photo} of incomingById.values()) {
    if (!file) {
      merge.pendingCaptions.push(photo);
    } else if (!resolvePhotoDeletion(merge, photo, {sourcePath: file.sourcePath}, context)) {
      const {sourcePath, ...size} = file;
      const filePath = `${context.photoDirectory}/${photo.id}.jpg`;
      merge.addedPhotos.push({
        photo: {...photo, ...size, projectId: context.projectId, recordId, filePath},
        sourcePath,
      });
    }
  }
  return merge;
}

function resolveCaption(
  versions: Record<MergeSide, CaptionVersion>,
  overridingSide: MergeSide | null,
  now: number,
): CaptionVersion {
  const {local, incoming} = versions;
  if (overridingSide === null) {
    return versions[findLaterCaptionSide(local, incoming)];
  }
  const updatedAt = getNextEditTime(Math.max(local.updatedAt, incoming.updatedAt), now);
  return {...versions[overridingSide], updatedAt};
}

/** Adds the photo's review item and the user's override to `merge`. Returns true if it is deleted. */
function resolvePhotoDeletion(
  merge: PhotoMerge,
  {id, caption}: Pick<Photo, 'id' | 'caption'>,
  photo: DeletionItem['photo'],
  context: MergeContext,
): boolean {
  const {deletedAt, item, isRepeated, revokedDeletions} = resolveDeletion(
    // A photo that was deleted here has no row, so it can only have come from the file.
    {kind: 'photo', id, rowDeletedAt: null, isInFile: true},
    context,
  );
  if (item) {
    merge.items.push({...item, description: caption, photo});
  }
  if (isRepeated && deletedAt !== null) {
    merge.tombstones.push({kind: 'photo', id, deletedAt});
  }
  merge.revokedDeletions.push(...revokedDeletions);
  return deletedAt !== null;
}
