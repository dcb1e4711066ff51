import {setProjectCamera} from '@/database/projectRepository';
import {DEFAULT_SETTINGS} from '@/domain/settings';
import {writeSettings} from '@/services/settings';
import {mapPage} from '../pages/mapPage';
import {renderApp} from '../renderApp';
import {TEST_LOCATION} from './buildForm';
import {readStoredState, seedRecords} from './editSessionFixtures';

/** Starts the app and opens the first of `records` in the editor, or a new record if there is none. */
export async function renderEditor({
  records = [],
  units = 'm',
  isTablet = false,
  seed = undefined,
} = {}) {
  const app = await renderApp({
    isTablet,
    async seed(context, simulator) {
      const {projectId} = await seedRecords({context, simulator}, records);
      const {lat, lon} = TEST_LOCATION;
      await setProjectCamera(context.database, projectId, {center: {lat, lon}, zoom: 19});
      await writeSettings(context.platform, {...DEFAULT_SETTINGS, language: 'en', units});
      await seed?.({context, simulator, projectId});
      return projectId;
    },
  });
  await mapPage.openProject('Ward 4');
  await (records.length > 0 ? mapPage.openRecord(1) : mapPage.addBuilding());
  const projectId = app.seedResult;
  return {
    ...app,
    projectId,
    readStoredState: () => readStoredState(app, projectId),
    readFirstRecord: async () => (await readStoredState(app, projectId)).records[0],
  };
}
