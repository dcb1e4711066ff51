import {markRecordsExported} from '@/database/exportRepository';
import {listPhotos} from '@/database/photoRepository';
import {listProjects} from '@/database/projectRepository';
import {findRecord} from '@/database/recordRepository';
import {DEFAULT_EXPORT_OPTIONS} from '@/domain/defaultExportOptions';
import {exportProject} from '@/services/projectExport/exportProject';
import {applyImport} from '@/services/projectImport/applyImport';
import {closeImportSource, openImportSource} from '@/services/projectImport/importSource';
import {planImport} from '@/services/projectImport/planImport';
import {saveRecord} from '@/services/records/saveRecord';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import {importPhoto} from '@/services/photos/importPhoto';
import {saveSampleRecord, type SampleRecord} from '../../../dev/sampleData/saveSampleRecord';
import {createPickedDocument} from '../../../dev/standIns/documentPicker';
import {createTestContext} from '../createTestContext';
import {seedProject} from '../export/createExportFixture';
import {listBuildings} from '../map/mapFixtures';
import {readProjectState} from './readProjectState';

export const RESTORED_NAMES = {name: 'Restored', surveyorLabel: 'Lead'};

export function openBytes({context, simulator}, bytes: Uint8Array, operation = {}) {
  return openImportSource(
    context,
    createPickedDocument(simulator, {name: 'survey.zip', bytes}),
    operation,
  );
}

/**
 * Imports `bytes` into `projectId`, or as a new project. `differences` and `deletions` each set the
 * choice for all items of that kind.
 */
export async function importBytes(
  device,
  bytes: Uint8Array,
  {
    projectId = null,
    names = RESTORED_NAMES,
    includesSetup = true,
    operation = {},
    ...choiceByKind
  } = {},
) {
  const {context} = device;
  const source = await openBytes(device, bytes, operation);
  try {
    const plan = await planImport(context, source, projectId, operation);
    const choices = new Map(
      Object.entries(choiceByKind).flatMap(([kind, choice]) =>
        plan[kind].map(({key}) => [key, choice]),
      ),
    );
    const target = projectId ? {projectId} : {names};
    return {
      source,
      plan,
      projectId: await applyImport(context, source, {target, choices, includesSetup}, operation),
    };
  } finally {
    await closeImportSource(context, source);
  }
}

/** Returns the actions that a user can take on one project of a simulated device. */
export function bindSurvey(device, projectId: string) {
  const {context, simulator} = device;
  const getPhotos = (recordId: string) => listPhotos(context.database, projectId, [recordId]);

  async function editRecord(recordId: string, {photos, coordinate, ...changes} = {}) {
    const {lat, lon, locationSource, deviceAccuracyM, attributes, exposure, damage, comment} =
      await findRecord(context.database, projectId, recordId);
    await saveRecord(context, {
      projectId,
      recordId,
      location: {lat, lon, locationSource, deviceAccuracyM, ...coordinate},
      content: {attributes, exposure, damage, comment, ...changes},
      photos: photos ?? (await getPhotos(recordId)),
    });
  }

  async function exportArchive(options = {}) {
    const {archivePath} = await exportProject(context, projectId, {
      ...DEFAULT_EXPORT_OPTIONS,
      ...options,
    });
    const bytes = simulator.disk.readFile(archivePath);
    simulator.disk.removePath(archivePath);
    return bytes;
  }

  return {
    ...device,
    projectId,
    editRecord,
    exportArchive,
    getPhotos,
    getProject: async () => (await listProjects(context.database)).find(({id}) => id === projectId),
    listRecords: () => listBuildings(context, projectId),
    readState: () => readProjectState(device, projectId),
    addRecord: (sample?: SampleRecord) => saveSampleRecord(device, projectId, sample),
    deleteRecord: (recordId: string) =>
      setRecordsDeleted(context, {projectId, recordIds: [recordId], isDeleted: true}),
    undoDeletion: (recordId: string) =>
      setRecordsDeleted(context, {projectId, recordIds: [recordId], isDeleted: false}),
    markExported: (options = {}) =>
      markRecordsExported(context.database, projectId, {...DEFAULT_EXPORT_OPTIONS, ...options}),
    addPhoto: (recordId: string, caption = '') =>
      importPhoto(context, {
        projectId,
        recordId,
        sourcePath: simulator.writeTemporaryPhoto(),
        commitPhoto: async photo =>
          editRecord(recordId, {photos: [...(await getPhotos(recordId)), {...photo, caption}]}),
      }),
    mergeArchive: async (bytes: Uint8Array, options = {}) =>
      (await importBytes(device, bytes, {...options, projectId})).plan,
  };
}

/** Creates a project named "Ward 4" on a new device. */
export async function createSurvey(samples: SampleRecord[] = [], deviceOptions = {}) {
  const device = await createTestContext(deviceOptions);
  const {project, records} = await seedProject(device, samples);
  return {...bindSurvey(device, project.id), recordIds: records.map(record => record.id)};
}

/** Imports `bytes` as a project on a new device. */
export async function restoreSurvey(bytes: Uint8Array, surveyorLabel = 'Lead', deviceOptions = {}) {
  const device = await createTestContext(deviceOptions);
  const {projectId, source, plan} = await importBytes(device, bytes, {
    names: {...RESTORED_NAMES, surveyorLabel},
  });
  return {...bindSurvey(device, projectId), source, plan};
}

/** Returns two devices that hold the same survey. */
export async function createTeamAndLead(samples: SampleRecord[] = [{}]) {
  const team = await createSurvey(samples);
  const firstArchive = await team.exportArchive();
  return {team, lead: await restoreSurvey(firstArchive), firstArchive, recordId: team.recordIds[0]};
}
