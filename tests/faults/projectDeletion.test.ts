import {deleteProject} from '@/services/projects';
import {startServices} from '@/services/startServices';
import {FAULT_KINDS} from '../../dev/standIns/core/NativeBridge';
import {createPackagedSurvey} from '../support/import/createPackagedSurvey';
import {readDeviceState} from '../support/import/readProjectState';
import {importBytes} from '../support/import/testSurvey';
import {injectFaultAtEveryCall} from '../support/injectFaultAtEveryCall';

let archive;

beforeAll(async () => {
  const team = await createPackagedSurvey();
  await team.addRecord({photoCaptions: ['Front']});
  archive = await team.exportArchive({includesSetup: true});
});

/** Restores one backup twice, so that both projects hold the same record and photo ids. */
async function arrangeTwoProjects(device) {
  await importBytes(device, archive);
  const stateWithOne = await readDeviceState(device);
  const {projectId} = await importBytes(device, archive);
  return {projectId, stateWithOne, stateWithBoth: await readDeviceState(device)};
}

describe.each(FAULT_KINDS)('%s at each storage call', faultKind => {
  test('a project deletion removes all of its rows and files or none, and no others', () =>
    injectFaultAtEveryCall(faultKind, {
      arrange: arrangeTwoProjects,
      act: ({context}, {projectId}) => deleteProject(context, projectId),
      async assert(device, {stateWithOne, stateWithBoth}, error) {
        expect(await readDeviceState(device)).toEqual(error ? stateWithBoth : stateWithOne);
      },
    }));

  test('a launch changes no row and no file', () =>
    injectFaultAtEveryCall(faultKind, {
      async arrange(device) {
        const fixture = await arrangeTwoProjects(device);
        device.simulator.restartApp();
        return fixture;
      },
      act: ({platform}) => startServices(platform),
      async assert(device, {stateWithBoth}) {
        expect(await readDeviceState(device)).toEqual(stateWithBoth);
      },
    }));
});
