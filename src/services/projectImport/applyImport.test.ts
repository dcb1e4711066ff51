import {writeRecords} from '@/database/recordRepository';
import {deleteProject} from '@/services/projects';
import {createSampleProject} from '../../../dev/sampleData/createSampleProject';
import {createTestContext} from '../../../tests/support/createTestContext';
import {createPackagedSurvey} from '../../../tests/support/import/createPackagedSurvey';
import {listTemporaryFiles, readDeviceState} from '../../../tests/support/import/readProjectState';
import {
  bindSurvey,
  createSurvey,
  importBytes,
  openBytes,
  RESTORED_NAMES,
  restoreSurvey,
} from '../../../tests/support/import/testSurvey';
import {applyImport} from './applyImport';
import {planImport} from './planImport';

test('a restored project has a new id, the given names and the GEM id of its source', async () => {
  const team = await createSurvey([{}]);
  const original = await team.getProject();

  const project = await (await restoreSurvey(await team.exportArchive())).getProject();

  expect(project.id).not.toBe(original.id);
  expect(project).toMatchObject({
    ...RESTORED_NAMES,
    gemProjectId: original.gemProjectId,
    createdAt: original.createdAt,
    camera: null,
  });
});

test('restored records keep their surveyor, are not local and count as exported', async () => {
  const lead = await restoreSurvey(await (await createSurvey([{}])).exportArchive());

  expect(await lead.listRecords()).toMatchObject([{surveyorLabel: 'Team A', isLocal: false}]);
  expect(await lead.getProject()).toMatchObject({recordCount: 1, unexportedCount: 0});
});

test('a backup restored beside its original survives the deletion of the original', async () => {
  const team = await createSurvey([{photoCaptions: ['Front']}]);
  const expectedState = await team.readState();

  const {projectId} = await importBytes(team, await team.exportArchive());
  await deleteProject(team.context, team.projectId);

  expect(await bindSurvey(team, projectId).readState()).toEqual(expectedState);
});

test('a year that was valid on a device whose clock is ahead is restored', async () => {
  const team = await createSurvey([{}]);
  const [record] = await team.listRecords();
  const attributes = {construction_year: {code: 'YEX', num1: 2150}};
  await writeRecords(team.context.database, [
    {...record, attributes, updatedAt: Date.UTC(2150, 5)},
  ]);

  const lead = await restoreSurvey(await team.exportArchive());

  expect(await lead.listRecords()).toMatchObject([{attributes}]);
  expect(lead.source.notices).toEqual([]);
});

test('opening and planning an import write nothing but temporary files', async () => {
  const team = await createSurvey([{photoCaptions: ['Front']}]);
  const lead = await createSurvey([{}]);
  const {files: _files, ...expectedRows} = await readDeviceState(lead);

  await planImport(lead.context, await openBytes(lead, await team.exportArchive()), lead.projectId);

  expect(await readDeviceState(lead)).toEqual({...expectedRows, files: listTemporaryFiles(lead)});
});

test('cancelling at any progress report changes nothing, and the import can be repeated', async () => {
  const team = await createPackagedSurvey();
  await team.addRecord({photoCaptions: ['Front']});
  const device = await createTestContext();
  const source = await openBytes(device, await team.exportArchive({includesSetup: true}));
  const options = {target: {names: RESTORED_NAMES}, choices: new Map(), includesSetup: true};
  const {files: _files, ...expectedRows} = await readDeviceState(device);

  let projectId;
  let cancelledCount = 0;
  while (!projectId) {
    const controller = new AbortController();
    let reportCount = 0;
    const onProgress = () => (reportCount += 1) > cancelledCount && controller.abort();
    try {
      projectId = await applyImport(device.context, source, options, {
        signal: controller.signal,
        onProgress,
      });
    } catch (error) {
      expect(error.code).toBe('cancelled');
      expect(await readDeviceState(device)).toEqual({
        ...expectedRows,
        files: listTemporaryFiles(device),
      });
      cancelledCount += 1;
    }
  }

  expect(cancelledCount).toBeGreaterThan(5);
  expect(await bindSurvey(device, projectId).readState()).toEqual(await team.readState());
});

test('an import of several pages is complete and makes no native call for each record', async () => {
  const recordCount = 1100;
  const teamDevice = await createTestContext();
  const project = await createSampleProject(teamDevice.context, {recordCount, footprintCount: 0});
  const team = bindSurvey(teamDevice, project.id);

  const lead = await restoreSurvey(await team.exportArchive());

  expect(lead.simulator.bridge.callCount).toBeLessThan(recordCount / 5);
  expect(await lead.readState()).toEqual(await team.readState());
});
