import type {PickedDocument} from '@/platform/documentPicker';
import type {HeadlessPlatform} from '@/platform/Platform';
import type {SqlExecutor} from '@/platform/sqlite';
import type {LongOperation} from '@/types/progress';
import type {ImportNotice, PackagedLayer, SourceSurvey} from '@/types/projectImport';
import {createTemporaryDirectory} from '../files/temporaryFiles';
import {getPackagedLayerPath} from '../gemFormat/packagePaths';
import {createStage, reportProgress} from '../progress';
import type {ServiceContext} from '../ServiceContext';
import {MediaFiles} from './reader/MediaFiles';
import {readSurvey} from './reader/readSurvey';
import {SourceDatabase} from './reader/SourceDatabase';
import {createStagingTable, insertStagedRecords, runOnStagingDatabase} from './stagedRecords';
import {throwAsDamagedProject} from './throwAsDamagedProject';
import {getDirectoryPrefix, unpackDocument, type UnpackedDocument} from './unpackDocument';

const UNPACK_FRACTION = 0.3;

/** A validated file that is ready to review and import. It holds temporary files until closed. */
export interface ImportSource extends SourceSurvey {
  fileName: string;
  databasePath: string;
  contentDirectory: string;
  stagingDirectory: string;
}

interface SourceFiles extends UnpackedDocument {
  fileName: string;
  contentDirectory: string;
}

/** Reads and validates the whole document. Writes nothing to the app's database. */
export async function openImportSource(
  {platform}: ServiceContext,
  document: PickedDocument,
  operation: LongOperation = {},
): Promise<ImportSource> {
  const directories: string[] = [];
  try {
    const contentDirectory = await createTemporaryDirectory(platform.fileSystem, 'documents');
    directories.push(contentDirectory);
    const unpacked = await unpackDocument(
      platform,
      document,
      contentDirectory,
      createStage(operation, 0, UNPACK_FRACTION),
    );
    const files = {...unpacked, fileName: document.name, contentDirectory};

    const stagingDirectory = await createTemporaryDirectory(platform.fileSystem, 'cache');
    directories.push(stagingDirectory);
    const survey = await runOnStagingDatabase(platform.sqlite, stagingDirectory, async staging => {
      await createStagingTable(staging);
      return stageSurvey(
        platform,
        files,
        staging,
        createStage(operation, UNPACK_FRACTION, 1),
      ).catch(throwAsDamagedProject);
    });
    const source = await dropMissingLayers(platform, {...survey, ...files, stagingDirectory});
    await reportProgress(operation, 1);
    return source;
  } catch (error) {
    await removeDirectories(platform, directories);
    throw error;
  }
}

/** Never rejects: the next launch removes whatever is left. */
export function closeImportSource({platform}: ServiceContext, source: ImportSource): Promise<void> {
  return removeDirectories(platform, [source.contentDirectory, source.stagingDirectory]);
}

export function getLayerFilePath({databasePath}: ImportSource, layer: PackagedLayer): string {
  return getDirectoryPrefix(databasePath) + getPackagedLayerPath(layer);
}

async function removeDirectories(
  {fileSystem}: HeadlessPlatform,
  directories: string[],
): Promise<void> {
  await Promise.allSettled(directories.map(directory => fileSystem.removePath(directory)));
}

async function stageSurvey(
  platform: HeadlessPlatform,
  {databasePath, mediaDirectories, fileName, contentDirectory}: SourceFiles,
  staging: SqlExecutor,
  operation: LongOperation,
): Promise<SourceSurvey> {
  const connection = await platform.sqlite.openReadOnlyDatabase(databasePath);
  try {
    return await readSurvey(
      {
        database: await SourceDatabase.open(connection),
        media: await MediaFiles.open(platform, mediaDirectories, contentDirectory),
        fileName,
        handleRecords: records => insertStagedRecords(staging, records),
      },
      operation,
    );
  } finally {
    await Promise.allSettled([connection.close()]);
  }
}

/** A database loses its layer files when it is imported alone or zipped by GEM's desktop tool. */
async function dropMissingLayers(
  {fileSystem}: HeadlessPlatform,
  source: ImportSource,
): Promise<ImportSource> {
  const hasFile = await Promise.all(
    source.layers.map(layer => fileSystem.pathExists(getLayerFilePath(source, layer))),
  );
  const notices = source.layers
    .filter((_, index) => !hasFile[index])
    .map(({name}): ImportNotice => ({
      reason: 'layerMissing',
      column: 'LINTEL_EXPORT',
      value: name,
    }));
  return {
    ...source,
    layers: source.layers.filter((_, index) => hasFile[index]),
    notices: [...notices, ...source.notices],
  };
}
