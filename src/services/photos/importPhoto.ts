import {MAX_PHOTO_EDGE_PX} from '@/constants/limits';
import {markOrphanFiles} from '@/database/orphanFileRepository';
import type {Photo} from '@/types/record';
import type {RecordKey} from '@/types/recordForm';
import {createId} from '../createId';
import {getPhotoDirectory, resolveStoredPath} from '../files/paths';
import {removeOrphanFiles} from '../files/removeOrphanFiles';
import type {ServiceContext} from '../ServiceContext';

interface PhotoImport extends RecordKey {
  /** A temporary file from the camera or the gallery. It is removed whatever the outcome. */
  sourcePath: string;
  /** Stores a reference to the photo and unmarks its file as an orphan, in one transaction. */
  commitPhoto: (photo: Photo) => Promise<void>;
}

/** Stores an image as a JPEG in the project's photo directory. A failure leaves no file. */
export async function importPhoto(
  context: ServiceContext,
  {projectId, recordId, sourcePath, commitPhoto}: PhotoImport,
): Promise<Photo> {
  const {fileSystem, imageProcessor} = context.platform;
  const id = createId();
  const takenAt = Date.now();
  const directory = getPhotoDirectory(projectId);
  const filePath = `${directory}/${id}.jpg`;
  const targetPath = resolveStoredPath(fileSystem, filePath);
  try {
    await markOrphanFiles(context.database, [filePath]);
    await fileSystem.makeDirectory(resolveStoredPath(fileSystem, directory));
    const size = await imageProcessor.writeJpeg(sourcePath, targetPath, MAX_PHOTO_EDGE_PX);
    const byteLength = await fileSystem.getFileSize(targetPath);
    const photo = {
      projectId,
      id,
      recordId,
      filePath,
      caption: '',
      takenAt,
      updatedAt: takenAt,
      ...size,
      byteLength,
    };
    await commitPhoto(photo);
    return photo;
  } catch (error) {
    await removeOrphanFiles(context, [filePath]);
    throw error;
  } finally {
    // The next launch removes a temporary image that this call fails to remove.
    await Promise.allSettled([fileSystem.removePath(sourcePath)]);
  }
}
