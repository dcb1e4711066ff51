import {listPhotos} from '@/database/photoRepository';
import {findRecord} from '@/database/recordRepository';
import {AppError} from '@/domain/errors/AppError';
import type {LongOperation} from '@/types/progress';
import type {Photo} from '@/types/record';
import {resolveStoredPath} from '../files/paths';
import {getMediaFileName} from '../gemFormat/gemRows';
import {getMediaDirectoryName} from '../gemFormat/packagePaths';
import {assertNotCancelled} from '../progress';
import type {ServiceContext} from '../ServiceContext';
import type {ExportJob} from './ExportJob';

/** A file lost in a power cut would fail every export, so the error names the record to repair. */
async function throwCopyError(
  {database, platform: {fileSystem}}: ServiceContext,
  photo: Photo,
  cause: unknown,
): Promise<never> {
  const record = await findRecord(database, photo.projectId, photo.recordId);
  if (!record || (await fileSystem.pathExists(resolveStoredPath(fileSystem, photo.filePath)))) {
    throw cause;
  }
  throw new AppError('photoMissing', `filePath ${photo.filePath} does not exist`, {
    parameters: {sequenceNumber: record.sequenceNumber, surveyorLabel: record.surveyorLabel},
    cause,
  });
}

/** Creates the media directory, which the desktop tool needs even when it is empty, and fills it. */
export async function copyPhotos(job: ExportJob, operation: LongOperation): Promise<void> {
  const {
    database,
    platform: {fileSystem},
  } = job.context;
  const mediaDirectory = `${job.outputDirectory}/${getMediaDirectoryName(job.packageName)}`;
  await fileSystem.makeDirectory(mediaDirectory);
  if (!job.options.includesPhotos || job.summary.photoCount === 0) {
    return;
  }
  let copiedCount = 0;
  for (const recordIds of job.recordIdBatches) {
    for (const photo of await listPhotos(database, job.project.id, recordIds)) {
      await fileSystem
        .copyFile(
          resolveStoredPath(fileSystem, photo.filePath),
          `${mediaDirectory}/${getMediaFileName(photo)}`,
        )
        .catch(error => throwCopyError(job.context, photo, error));
      copiedCount += 1;
      // The copy has yielded already, and on a phone each timer can take a whole frame.
      operation.onProgress?.(copiedCount / job.summary.photoCount);
      assertNotCancelled(operation);
    }
  }
}
