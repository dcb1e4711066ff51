import {mapPage} from '../pages/mapPage';
import {renderApp} from '../renderApp';
import {seedRecords} from './seedRecords';

/** Starts the app and opens the records list of a project that holds `samples`. */
export async function renderRecords(samples, options = {}) {
  const app = await renderApp({...options, seed: context => seedRecords(context, samples)});
  await mapPage.openProject('Ward 4');
  await mapPage.openTool('Records');
  return {...app, ...app.seedResult};
}
