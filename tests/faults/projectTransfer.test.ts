import {listFavourites} from '@/database/favouriteRepository';
import {listLayers} from '@/database/layerRepository';
import {listProjects} from '@/database/projectRepository';
import {FAULT_KINDS} from '../../dev/standIns/core/NativeBridge';
import {createTestContext} from '../support/createTestContext';
import {createPackagedSurvey} from '../support/import/createPackagedSurvey';
import {readDeviceState, readProjectState} from '../support/import/readProjectState';
import {bindSurvey, importBytes, restoreSurvey} from '../support/import/testSurvey';
import {injectFaultAtEveryCall} from '../support/injectFaultAtEveryCall';
import {getHouseCenter} from '../support/map/mapFixtures';

let firstArchive;
let packageArchive;

beforeAll(async () => {
  const team = await createPackagedSurvey();
  const edited = await team.addRecord({coordinate: getHouseCenter(0), photoCaptions: ['Blurred']});
  const deleted = await team.addRecord();
  firstArchive = await team.exportArchive();
  await team.editRecord(edited.id, {comment: 'Edited', photos: []});
  await team.deleteRecord(deleted.id);
  await team.addRecord({photoCaptions: ['Front']});
  packageArchive = await team.exportArchive({includesSetup: true});
});

/** Describes the device without its generated ids, and counts every row and file. */
async function summarizeDevice(device) {
  const {database} = device.context;
  const projects = [];
  for (const {id, surveyedFootprintCount} of await listProjects(database)) {
    const layerNames = (await listLayers(database, id)).map(layer => layer.name);
    projects.push({...(await readProjectState(device, id)), layerNames, surveyedFootprintCount});
  }
  return {
    projects,
    favourites: await listFavourites(database),
    counts: Object.entries(await readDeviceState(device)).map(
      ([name, {length}]) => `${length} ${name}`,
    ),
  };
}

describe.each(FAULT_KINDS)('%s at each storage call', faultKind => {
  test.each([
    ['restore', async () => null],
    ['merge', async device => (await importBytes(device, firstArchive)).projectId],
  ])('a %s leaves wholly the old state or wholly the new one', async (_name, arrange) => {
    const act = (device, projectId) => importBytes(device, packageArchive, {projectId});
    const referenceDevice = await createTestContext();
    const referenceProjectId = await arrange(referenceDevice);
    const oldSummary = await summarizeDevice(referenceDevice);
    await act(referenceDevice, referenceProjectId);
    const newSummary = await summarizeDevice(referenceDevice);

    await injectFaultAtEveryCall(faultKind, {
      reusesDevice: true,
      arrange,
      act,
      async assert(device, _projectId, error) {
        expect(await summarizeDevice(device)).toEqual(error ? oldSummary : newSummary);
      },
    });
  });

  test('an export changes nothing and leaves no file, and an archive that it returns is whole', () =>
    injectFaultAtEveryCall(faultKind, {
      reusesDevice: true,
      async arrange(device) {
        const {projectId} = await importBytes(device, packageArchive);
        return {projectId, expectedState: await readDeviceState(device), archive: null};
      },
      async act(device, fixture) {
        fixture.archive = await bindSurvey(device, fixture.projectId).exportArchive({
          includesSetup: true,
          includesOpenQuake: true,
        });
      },
      async assert(device, {projectId, expectedState, archive}) {
        expect(await readDeviceState(device)).toEqual(expectedState);
        if (archive) {
          expect(await (await restoreSurvey(archive)).readState()).toEqual(
            await readProjectState(device, projectId),
          );
        }
      },
    }));
});
