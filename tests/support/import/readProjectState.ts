import {listDeletions} from '@/database/exportRepository';
import {listPhotos} from '@/database/photoRepository';
import {listRevokedDeletions} from '@/database/revokedDeletionRepository';
import {toPortableRecord} from '@/domain/record/toPortableRecord';
import {resolveStoredPath} from '@/services/files/paths';
import {computeCrc32} from '../../../dev/standIns/images/computeCrc32';
import {listStoredRecords} from '../listStoredRecords';

const TABLES = [
  'projects',
  'layers',
  'features',
  'records',
  'photos',
  'tombstones',
  'revoked_deletions',
  'pending_captions',
  'favourites',
  'orphan_files',
];

const sortById = items => items.sort((first, second) => first.id.localeCompare(second.id));

/** Returns what must be equal on two devices that hold the same survey. */
export async function readProjectState({context, simulator}, projectId: string) {
  const {database, platform} = context;
  const records = (await listStoredRecords(database, projectId)).filter(
    record => record.deletedAt === null,
  );
  const photos = await listPhotos(
    database,
    projectId,
    records.map(record => record.id),
  );
  return {
    records: records.map(toPortableRecord),
    photos: sortById(photos).map(({projectId: _projectId, filePath, ...photo}) => ({
      ...photo,
      checksum: computeCrc32(
        simulator.disk.readFile(resolveStoredPath(platform.fileSystem, filePath)),
      ),
    })),
    deletions: sortById(await listDeletions(database, projectId)),
    revokedDeletions: sortById(await listRevokedDeletions(database, projectId)),
  };
}

export function listFiles({platform: {fileSystem}, simulator}) {
  return [fileSystem.documentDirectory, fileSystem.cacheDirectory]
    .flatMap(directory => simulator.disk.listFilesRecursively(directory))
    .sort();
}

export const listTemporaryFiles = device =>
  listFiles(device).filter(path => path.includes('/temporary/'));

/** Returns every row and every file path of the device. */
export async function readDeviceState(device) {
  const state = {files: listFiles(device)};
  for (const table of TABLES) {
    state[table] = await device.context.database.execute(`SELECT * FROM ${table} ORDER BY rowid`);
  }
  return state;
}
