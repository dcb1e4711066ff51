import {readFileSync} from 'node:fs';
import {centroid} from '@turf/centroid';
import {unzipSync} from 'fflate';
import initSqlJs from 'sql.js';
import {generateFootprints} from '../../dev/sampleData/generateFootprints';
import {openPreview} from './openPreview';

const FOOTPRINTS = generateFootprints(16);
const ESSENTIAL_CHOICES = ['Concrete, reinforced', 'Infilled frame', '3', 'Residential'];

function pressButton({app}, name: string) {
  return app.getByRole('button', {name, exact: true}).click();
}

async function createProject(preview, name: string) {
  await pressButton(preview, 'New project');
  await preview.app.getByRole('textbox', {name: 'Project name'}).fill(name);
  await preview.app.getByRole('textbox', {name: 'Surveyor'}).fill('Team A');
  await pressButton(preview, 'Create project');
}

async function importFootprints(preview) {
  await pressButton(preview, 'Layers');
  const [fileChooser] = await Promise.all([
    preview.page.waitForEvent('filechooser'),
    pressButton(preview, 'Import'),
  ]);
  await fileChooser.setFiles({
    name: 'footprints.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(JSON.stringify({type: 'FeatureCollection', features: FOOTPRINTS})),
  });
  await pressButton(preview, 'Footprints');
  await preview.app.getByRole('switch').waitFor();
  await pressButton(preview, 'Back');
}

/** Moves the position dot onto the footprint. A tap on the dot selects what lies under it. */
async function surveyFootprint(preview, footprint) {
  const {app, panel} = preview;
  const [lon, lat] = centroid(footprint).geometry.coordinates;
  await panel.getByLabel('Latitude').fill(String(lat));
  await panel.getByLabel('Longitude').fill(String(lon));
  await pressButton(preview, 'Your position');
  await pressButton(preview, 'Survey this footprint');
  for (const name of ESSENTIAL_CHOICES) {
    await app.getByRole('radio', {name, exact: true}).click();
  }
  await pressButton(preview, 'Save');
}

async function downloadExport(preview, projectName: string) {
  await pressButton(preview, `Options for ${projectName}`);
  await pressButton(preview, 'Export');
  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    pressButton(preview, 'Share'),
  ]);
  return readFileSync(await download.path());
}

async function queryExport(zipBytes: Uint8Array, sql: string) {
  const [databaseBytes] = Object.values(
    unzipSync(zipBytes, {filter: entry => entry.name.endsWith('.db3')}),
  );
  const {Database} = await initSqlJs();
  return new Database(databaseBytes).exec(sql)[0].values;
}

test('three surveyed footprints survive a reload and are in the downloaded export', async () => {
  const preview = await openPreview();
  await createProject(preview, 'Ward 4');
  await importFootprints(preview);
  const footprints = [FOOTPRINTS[0], FOOTPRINTS[2], FOOTPRINTS[4]];
  for (const [index, footprint] of footprints.entries()) {
    await surveyFootprint(preview, footprint);
    await preview.app.getByRole('button', {name: `Building ${index + 1}, complete`}).waitFor();
  }

  await preview.page.reload();
  const zipBytes = await downloadExport(preview, 'Ward 4');

  expect(await queryExport(zipBytes, 'SELECT X, Y, MAT_TYPE_L FROM GEM_OBJECT ORDER BY X')).toEqual(
    footprints.map(footprint => {
      const [lon, lat] = centroid(footprint).geometry.coordinates;
      return [expect.closeTo(lon, 6), expect.closeTo(lat, 6), 'CR'];
    }),
  );
  expect(preview.errors).toEqual([]);
});
