import {STORAGE_RESERVE_BYTES} from '@/constants/limits';
import {getExportSummary, listExportedRecordIds} from '@/database/exportRepository';
import {listFavourites} from '@/database/favouriteRepository';
import {getProject} from '@/database/projectRepository';
import {AppError, getTechnicalMessage} from '@/domain/errors/AppError';
import {splitIntoBatches} from '@/domain/collections/splitIntoBatches';
import type {LongOperation} from '@/types/progress';
import type {ExportManifest, ExportOptions} from '@/types/projectExport';
import {runInTemporaryDirectory} from '../files/temporaryFiles';
import {buildPackageName} from '../gemFormat/packagePaths';
import {createStage, reportProgress} from '../progress';
import type {ServiceContext} from '../ServiceContext';
import {createArchiveDirectory, removeEarlierArchives} from './archiveDirectories';
import {copyPhotos} from './copyPhotos';
import type {ExportJob} from './ExportJob';
import {listPackagedLayers, writeLayerFiles} from './writeLayerFiles';
import {writeRecordFiles} from './writeRecordFiles';

const RECORD_BATCH_SIZE = 500;

export interface ExportResult {
  /** A temporary file, which a later export or the next launch removes. */
  archivePath: string;
  recordCount: number;
  photoCount: number;
}

/** Builds the zip of a project. A failure or a cancellation leaves no file. */
export async function exportProject(
  context: ServiceContext,
  projectId: string,
  options: ExportOptions,
  operation: LongOperation = {},
): Promise<ExportResult> {
  try {
    return await runInTemporaryDirectory(
      context.platform.fileSystem,
      'cache',
      async outputDirectory => {
        const job = await prepareJob(context, projectId, options, outputDirectory);
        await ensureFreeSpace(job);
        const manifest = await buildManifest(job);
        await writeRecordFiles(job, manifest, createStage(operation, 0, 0.4));
        await copyPhotos(job, createStage(operation, 0.4, 0.6));
        await writeLayerFiles(job, manifest.layers, createStage(operation, 0.6, 0.7));
        return {
          archivePath: await createArchive(job, createStage(operation, 0.7, 1)),
          recordCount: job.summary.recordCount,
          photoCount: options.includesPhotos ? job.summary.photoCount : 0,
        };
      },
    );
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    throw new AppError(
      'exportFailed',
      `cannot export projectId ${projectId}: ${getTechnicalMessage(error)}`,
      {cause: error},
    );
  }
}

async function prepareJob(
  context: ServiceContext,
  projectId: string,
  options: ExportOptions,
  outputDirectory: string,
): Promise<ExportJob> {
  const {database} = context;
  const project = await getProject(database, projectId);
  const recordIds = await listExportedRecordIds(database, projectId, options.dayRange);
  return {
    context,
    project,
    options,
    summary: await getExportSummary(database, projectId, options.dayRange),
    recordIdBatches: splitIntoBatches(recordIds, RECORD_BATCH_SIZE),
    outputDirectory,
    packageName: buildPackageName(project, Date.now()),
  };
}

/** Each photo is copied into the package and again into the zip. */
async function ensureFreeSpace({context, options, summary}: ExportJob): Promise<void> {
  const requiredBytes = options.includesPhotos ? 2 * summary.photoBytes : 0;
  const {fileSystem} = context.platform;
  await removeEarlierArchives(fileSystem, requiredBytes + STORAGE_RESERVE_BYTES);
  const freeBytes = await fileSystem.getFreeSpace();
  if (requiredBytes > freeBytes) {
    throw new AppError(
      'storageFull',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
    );
  }
}

async function buildManifest({context, project, options}: ExportJob): Promise<ExportManifest> {
  return {
    appVersion: context.platform.device.appVersion,
    exportedAt: Date.now(),
    // The last camera may show where the surveyor was, which a survey export must not reveal.
    project: {...project, camera: null},
    includesPhotos: options.includesPhotos,
    layers: options.includesSetup ? await listPackagedLayers(context, project.id) : [],
    favourites: options.includesSetup ? await listFavourites(context.database) : [],
  };
}

async function createArchive(
  {context, outputDirectory, packageName}: ExportJob,
  operation: LongOperation,
): Promise<string> {
  const {fileSystem, zipArchive} = context.platform;
  const archiveDirectory = await createArchiveDirectory(fileSystem);
  const archivePath = `${archiveDirectory}/${packageName}.zip`;
  try {
    await zipArchive.createArchive(outputDirectory, archivePath, operation);
    await reportProgress(operation, 1);
    return archivePath;
  } catch (error) {
    await Promise.allSettled([fileSystem.removePath(archiveDirectory)]);
    throw error;
  }
}
