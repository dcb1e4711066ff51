import {listOrphanFiles} from '@/database/orphanFileRepository';
import {listPhotos} from '@/database/photoRepository';
import {listUnsavedEdits} from '@/database/unsavedEditRepository';
import {getPhotoDirectory, resolveStoredPath} from '@/services/files/paths';
import {createProject} from '@/services/projects';
import {loadEditSession} from '@/services/unsavedEdits/loadEditSession';
import {createRecordEditStore} from '@/stores/recordEditStore';
import {saveSampleRecord, type SampleRecord} from '../../../dev/sampleData/saveSampleRecord';
import {TEMPORARY_IMAGE_DIRECTORY} from '../../../dev/standIns/core/MemoryDisk';
import {TEST_LOCATION} from './buildForm';
import {listStoredRecords} from '../listStoredRecords';

/** Creates the project "Ward 4" with the records in a row, about 20 m apart. */
export async function seedRecords({context, simulator}, samples: SampleRecord[] = []) {
  const {id: projectId} = await createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'});
  const records = [];
  for (const [index, sample] of samples.entries()) {
    const coordinate = {lat: TEST_LOCATION.lat + (index + 1) * 0.00018, lon: TEST_LOCATION.lon};
    records.push(await saveSampleRecord({context, simulator}, projectId, {coordinate, ...sample}));
  }
  return {projectId, records};
}

/** Opens a new record unless `recordId` is given. */
export async function openEditStore(context, projectId: string, recordId?: string) {
  const target = recordId ? {kind: 'saved', recordId} : {kind: 'new', location: TEST_LOCATION};
  return createRecordEditStore(context, await loadEditSession(context, projectId, target));
}

/** The stand-ins resolve in microtasks, so one macrotask outlasts every queued write. */
export function flushWrites() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Reads everything that the editor can store for a project. Paths are sorted. */
export async function readStoredState({context, simulator}, projectId: string) {
  const {database, platform} = context;
  const records = await listStoredRecords(database, projectId);
  const photos = await listPhotos(
    database,
    projectId,
    records.map(record => record.id),
  );
  const edits = await listUnsavedEdits(database);
  const referencedPaths = [...photos, ...edits.flatMap(edit => edit.form.photos)].map(photo =>
    resolveStoredPath(platform.fileSystem, photo.filePath),
  );
  const photoDirectory = resolveStoredPath(platform.fileSystem, getPhotoDirectory(projectId));
  return {
    records: records.sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    photos,
    edits,
    referencedPaths: [...new Set(referencedPaths)].sort(),
    photoPaths: simulator.disk.listFilesRecursively(photoDirectory).sort(),
    leftoverPaths: [
      ...simulator.disk.listFilesRecursively(TEMPORARY_IMAGE_DIRECTORY),
      ...(await listOrphanFiles(database)),
    ],
  };
}
