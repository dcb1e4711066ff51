import {screen} from '@testing-library/react-native';
import {LAYER_COLORS} from '@/theme/layerColors';
import {advanceTime} from '../support/advanceTime';
import {
  createLayerFixture,
  describeLayerStorage,
  EMPTY_STORAGE,
} from '../support/layers/createLayerFixture';
import {importLayerFile} from '../support/layers/importLayerFile';
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildPlacemark,
  buildSquare,
  SITE,
} from '../support/layers/vectorFiles';
import {testMap} from '../support/map/testMap';
import {layersPage} from '../support/pages/layersPage';
import {mapPage} from '../support/pages/mapPage';
import {renderApp} from '../support/renderApp';
import {user} from '../support/user';

const FOOTPRINTS = buildGeoJson([buildFeature(buildSquare())]);
const NEAR_SITE = {lat: expect.closeTo(SITE.lat, 4), lon: expect.closeTo(SITE.lon, 4)};

/** With `hasSurvey`, the project has the layer "Buildings" and a record on its only footprint. */
async function openLayers({hasSurvey = false, ...options} = {}) {
  const app = await renderApp({
    ...options,
    async seed(context, simulator) {
      const {project, saveRecord} = await createLayerFixture({context, simulator});
      if (hasSurvey) {
        await importLayerFile(context, simulator, project.id, 'Buildings.geojson', FOOTPRINTS);
        await saveRecord();
      }
    },
  });
  await mapPage.openProject('Ward 4');
  await mapPage.openTool('Layers');
  return app;
}

it('acceptance check 10: a malformed GeoJSON file gives an error and leaves the layer list unchanged', async () => {
  const {simulator} = await openLayers({hasSurvey: true});
  await layersPage.importFile(simulator, 'broken.geojson', FOOTPRINTS.slice(0, -10));
  expect(
    screen.getByText(/“broken.geojson” was not imported. This file is not valid GeoJSON/),
  ).toBeVisible();
  expect(layersPage.listLayerNames()).toEqual(['Buildings']);
});

it('explains a refusal in Spanish', async () => {
  const {simulator} = await openLayers({language: 'es'});
  await layersPage.importFile(simulator, 'vacío.geojson', buildGeoJson([]));
  expect(
    screen.getByText(/No se importó «vacío.geojson». Este archivo no tiene elementos/),
  ).toBeVisible();
});

it('moves the map to newly imported footprints', async () => {
  const {simulator} = await openLayers();
  await layersPage.importFile(simulator, 'Buildings.GEOJSON', FOOTPRINTS, 'footprints');
  expect(layersPage.listLayerNames()).toEqual(['Buildings']);
  await layersPage.goBack();
  expect(testMap.getCamera().center).toEqual(NEAR_SITE);
  expect(mapPage.getFootprintState(SITE)).toBe('unsurveyed');
});

it('moves the map beside the list on a tablet', async () => {
  const {simulator} = await openLayers({isTablet: true});
  await layersPage.importFile(simulator, 'Schools.kml', buildKml(buildPlacemark('School')));
  expect(layersPage.listLayerNames()).toEqual(['Schools']);
  expect(testMap.getCamera().center).toEqual(NEAR_SITE);
});

it('imports polygons as zones and shows how many features were skipped', async () => {
  const {simulator} = await openLayers();
  await layersPage.importFile(
    simulator,
    'Sample.json',
    buildGeoJson([buildFeature(buildSquare()), buildFeature(null)]),
    'zones',
  );
  expect(layersPage.getOption('Zones')).toBeChecked();
  expect(screen.getByText('1 feature without usable geometry was skipped.')).toBeVisible();
});

it('cancels an import without an error', async () => {
  const app = await openLayers();
  const {fileSystem} = app.platform;
  const {readBase64} = fileSystem;
  fileSystem.readBase64 = (...args) =>
    new Promise(resolve => setTimeout(() => resolve(readBase64(...args)), 1000));
  app.simulator.setNextDocument('Buildings.geojson', FOOTPRINTS);
  await layersPage.pressButton('Import');
  await layersPage.pressButton('Cancel');
  await advanceTime(3000);
  expect(screen.queryByText(/Importing|was not imported/)).toBeNull();
  expect(await describeLayerStorage(app)).toEqual(EMPTY_STORAGE);
});

it('hides a layer', async () => {
  await openLayers({hasSurvey: true});
  await layersPage.toggleVisibility();
  await layersPage.chooseMenuItem('Buildings', 'Zoom to layer');
  expect(testMap.getShapes()).toEqual([]);
});

it('changes the colour of a layer', async () => {
  const {simulator} = await openLayers();
  await layersPage.importFile(simulator, 'Buildings.geojson', FOOTPRINTS, 'footprints');
  await layersPage.chooseMenuItem('Buildings', 'Change colour');
  await layersPage.chooseOption('Yellow');
  await layersPage.goBack();
  expect(testMap.getShapes()).toMatchObject([{strokeColor: LAYER_COLORS.yellow}]);
});

it('renames a layer', async () => {
  await openLayers({hasSurvey: true});
  await layersPage.chooseMenuItem('Buildings', 'Rename');
  await user.replaceText(screen.getByLabelText('Layer name'), ' Cadastre 2026 ');
  await layersPage.pressButton('Save');
  expect(layersPage.listLayerNames()).toEqual(['Cadastre 2026']);
});

it('returns to the map at a layer', async () => {
  await openLayers({hasSurvey: true});
  await layersPage.goBack();
  await testMap.panTo({lat: 10, lon: 10});
  await mapPage.openTool('Layers');
  await layersPage.chooseMenuItem('Buildings', 'Zoom to layer');
  expect(mapPage.isVisible()).toBe(true);
  expect(testMap.getCamera().center).toEqual(NEAR_SITE);
});

it('stops counting a layer towards progress once it is used as zones', async () => {
  await openLayers({hasSurvey: true});
  await layersPage.chooseOption('Zones');
  await layersPage.pressButton('Use as zones');
  await layersPage.goBack();
  expect(mapPage.getFigure('Surveyed')).not.toContain('%');
});

it('removes a layer and keeps its surveyed building', async () => {
  await openLayers({hasSurvey: true});
  await layersPage.removeLayer('Buildings');
  expect(screen.getByText('No footprints or other features yet.')).toBeVisible();
  await layersPage.goBack();
  expect(mapPage.getFigure('Buildings')).toBe('1');
});

it('shows a change that cannot be saved', async () => {
  const {simulator} = await openLayers();
  simulator.setStorageFull(true);
  await layersPage.chooseOption('Aerial');
  expect(await screen.findByText('Not enough storage space')).toBeOnTheScreen();
});
