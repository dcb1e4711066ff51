import {listOrphanFiles} from '@/database/orphanFileRepository';
import {listUnsavedEdits} from '@/database/unsavedEditRepository';
import {getLayerDirectory, resolveStoredPath} from '@/services/files/paths';
import {TEMPORARY_IMAGE_DIRECTORY} from '../../dev/standIns/core/MemoryDisk';
import {listTemporaryFiles} from './import/readProjectState';

/** Asserts what must hold after every launch, whatever happened before it. */
export async function assertStorageIsConsistent(device) {
  const {
    database,
    platform: {fileSystem},
  } = device.context;
  const {disk} = device.simulator;
  expect(await database.execute('PRAGMA integrity_check')).toEqual([{integrity_check: 'ok'}]);
  expect(await database.execute('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    await database.execute(
      `SELECT name FROM projects WHERE is_published = 0
       UNION ALL SELECT name FROM layers WHERE is_published = 0`,
    ),
  ).toEqual([]);
  expect([
    ...listTemporaryFiles(device),
    ...disk.listFilesRecursively(TEMPORARY_IMAGE_DIRECTORY),
    ...(await listOrphanFiles(database)),
  ]).toEqual([]);

  // Each photo has its file, and each stored file belongs to a photo or a layer.
  const photos = [
    ...(await database.execute('SELECT file_path AS filePath FROM photos')),
    ...(await listUnsavedEdits(database)).flatMap(edit => edit.form.photos),
  ];
  const layers = await database.execute('SELECT project_id AS projectId, id FROM layers');
  const storedPaths = disk
    .listFilesRecursively(fileSystem.documentDirectory)
    .filter(
      path => !layers.some(({projectId, id}) => path.includes(getLayerDirectory(projectId, id))),
    );
  expect(new Set(storedPaths)).toEqual(
    new Set(photos.map(photo => resolveStoredPath(fileSystem, photo.filePath))),
  );
}
