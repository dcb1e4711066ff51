import {mapPage} from '../pages/mapPage';
import {renderApp} from '../renderApp';
import {user} from '../user';
import {listBuildings, ORIGIN} from './mapFixtures';
import {seedMapProject, type MapScenario} from './seedMapProject';
import {STREET_ZOOM} from '@/constants/map';
import {setProjectCamera} from '@/database/projectRepository';

/** Starts the app and opens a seeded project at ORIGIN, at street zoom. */
export async function openMap(scenario: MapScenario = {}, options = {}) {
  const app = await renderApp({
    ...options,
    async seed(context, simulator) {
      const project = await seedMapProject(context, simulator, scenario);
      await setProjectCamera(context.database, project.id, {center: ORIGIN, zoom: STREET_ZOOM});
      return project;
    },
  });
  const project = app.seedResult;
  await mapPage.openProject(project.name);
  user.resetTapCount();
  return {...app, project, listRecords: () => listBuildings(app.context, project.id)};
}
