import {resolveStoredPath} from '../files/paths';
import {getMediaFileName} from '../gemFormat/gemRows';
import {getMediaDirectoryName} from '../gemFormat/packagePaths';
import {listPhotos} from '@/database/photoRepository';
import type {LongOperation} from '@/types/progress';
import {reportProgress} from '../progress';
import type {ExportJob} from './ExportJob';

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
      await fileSystem.copyFile(
        resolveStoredPath(fileSystem, photo.filePath),
        `${mediaDirectory}/${getMediaFileName(photo)}`,
      );
      copiedCount += 1;
      await reportProgress(operation, copiedCount / job.summary.photoCount);
    }
  }
}
