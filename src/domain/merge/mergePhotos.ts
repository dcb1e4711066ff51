import type {DeletionItem, IncomingPhoto, MergeSide} from '@/types/projectImport';
import type {Photo, Tombstone} from '@/types/record';
import type {MergeContext} from './MergeContext';
import {resolveDeletion} from './resolveDeletion';

interface PhotoVersions {
  recordId: string;
  localPhotos: readonly Photo[];
  incomingPhotos: readonly IncomingPhoto[];
  /** The side whose caption a photo on both sides takes. */
  captionSide: MergeSide;
}

export interface PhotoMerge {
  addedPhotos: {photo: Photo; sourcePath: string}[];
  recaptionedPhotos: Photo[];
  removedPhotos: Photo[];
  items: Omit<DeletionItem, 'record'>[];
  /** The deletions and revocations that the user's choices have created. */
  tombstones: Tombstone[];
  revokedDeletions: Tombstone[];
}

/** Combines the photos of both sides. Only a deletion removes one. */
export function mergePhotos(
  {recordId, localPhotos, incomingPhotos, captionSide}: PhotoVersions,
  context: MergeContext,
): PhotoMerge {
  const merge: PhotoMerge = {
    addedPhotos: [],
    recaptionedPhotos: [],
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
    } else if (incoming && captionSide === 'incoming' && incoming.caption !== photo.caption) {
      merge.recaptionedPhotos.push({...photo, caption: incoming.caption});
    }
  }
  for (const {file, ...photo} of incomingById.values()) {
    if (file && !resolvePhotoDeletion(merge, photo, {sourcePath: file.sourcePath}, context)) {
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

/** Adds the photo's review item and the user's override to `merge`. Returns true if it is deleted. */
function resolvePhotoDeletion(
  merge: PhotoMerge,
  {id, caption}: Pick<Photo, 'id' | 'caption'>,
  photo: DeletionItem['photo'],
  context: MergeContext,
): boolean {
  const {deletedAt, item, isOverridden, revokedDeletions} = resolveDeletion(
    // A photo that was deleted here has no row, so it can only have come from the file.
    {kind: 'photo', id, rowDeletedAt: null, isInFile: true},
    context,
  );
  if (item) {
    merge.items.push({...item, description: caption, photo});
  }
  if (isOverridden && deletedAt !== null) {
    merge.tombstones.push({kind: 'photo', id, deletedAt});
  }
  merge.revokedDeletions.push(...revokedDeletions);
  return deletedAt !== null;
}
