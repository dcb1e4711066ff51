import {screen} from '@testing-library/react-native';
import {setProjectBaseLayer, setProjectCamera} from '@/database/projectRepository';
import {writeCachedTile} from '@/database/tileCacheRepository';
import {flushPendingWork} from '../support/advanceTime';
import {createLayerFixture} from '../support/layers/createLayerFixture';
import {buildTileArchive, SITE_TILE} from '../support/layers/rasterFiles';
import {SITE} from '../support/layers/vectorFiles';
import {testMap} from '../support/map/testMap';
import {layersPage} from '../support/pages/layersPage';
import {mapPage} from '../support/pages/mapPage';
import {settingsPage} from '../support/pages/settingsPage';
import {renderApp} from '../support/renderApp';

const RASTER = buildTileArchive([SITE_TILE]);

const queryBanner = () =>
  screen.queryByText('No offline base map: points still record, background is blank.');

async function openMap({baseLayerId, hasRaster = false, tileServer, ...options} = {}) {
  const app = await renderApp({
    ...options,
    async seed(context, simulator) {
      const {project, importFile} = await createLayerFixture({context, simulator});
      const raster = hasRaster ? await importFile(RASTER) : null;
      await setProjectBaseLayer(context.database, project.id, baseLayerId ?? raster?.id ?? 'road');
      await setProjectCamera(context.database, project.id, {center: SITE, zoom: 18});
      if (tileServer) {
        simulator.setTileServer(tileServer);
      }
    },
  });
  await mapPage.openProject('Ward 4');
  return app;
}

async function setOnline({simulator}, isOnline) {
  simulator.setOnline(isOnline);
  await flushPendingWork();
}

function hasOverlayFile({simulator}, tileKey) {
  const {directory, fileSuffix} = testMap.getTileOverlay();
  return simulator.disk.getPathKind(`${directory}/${tileKey}${fileSuffix}`) === 'file';
}

it.each([
  ['Aerial', 'aerial'],
  ['None', 'none'],
])('switches the base map to %s', async (label, expectedBaseMap) => {
  await openMap();
  await mapPage.openTool('Layers');
  await layersPage.chooseOption(label);
  await layersPage.goBack();
  expect(testMap.getBaseMap()).toBe(expectedBaseMap);
  expect(queryBanner()).toBeNull();
});

it('replaces the offline banner with a newly imported raster', async () => {
  const app = await openMap();
  await setOnline(app, false);
  expect(testMap.getBaseMap()).toBe('none');
  expect(queryBanner()).toBeOnTheScreen();

  await mapPage.openTool('Layers');
  await layersPage.importFile(app.simulator, 'Drone.zip', RASTER);
  expect(layersPage.getOption('Drone')).toBeChecked();
  await layersPage.goBack();
  expect(hasOverlayFile(app, '18/80179/117383')).toBe(true);
  expect(queryBanner()).toBeNull();
});

it('moves to a wide raster at a zoom level that has tiles', async () => {
  const {simulator} = await openMap();
  await testMap.zoomTo(5);
  await mapPage.openTool('Layers');
  await layersPage.importFile(
    simulator,
    'Drone.zip',
    buildTileArchive([SITE_TILE, {...SITE_TILE, x: SITE_TILE.x + 40}]),
  );
  await layersPage.goBack();
  expect(testMap.getCamera().zoom).toBeGreaterThanOrEqual(SITE_TILE.z);
});

it('shows an imported raster in place of an online base while offline', async () => {
  const app = await openMap({baseLayerId: 'aerial', hasRaster: true});
  await setOnline(app, false);
  expect([testMap.getBaseMap(), testMap.getTileOverlay().kind, queryBanner()]).toEqual([
    'none',
    'raster',
    null,
  ]);
  await setOnline(app, true);
  expect([testMap.getBaseMap(), testMap.getTileOverlay()]).toEqual(['aerial', null]);
});

it('reports a raster whose tiles are gone', async () => {
  const app = await openMap({hasRaster: true});
  app.simulator.disk.removePath(testMap.getTileOverlay().directory);
  await app.restartApp();
  await mapPage.openProject('Ward 4');
  expect(queryBanner()).toBeOnTheScreen();
  await mapPage.openTool('Layers');
  expect(
    await screen.findByText(/The tiles of this map are no longer on this device/),
  ).toBeVisible();
});

it('leaves zoom 20 of a raster to the map on Android', async () => {
  const {simulator} = await openMap({hasRaster: true, operatingSystem: 'android'});
  await testMap.zoomTo(20);
  expect(testMap.getTileOverlay()).toMatchObject({
    kind: 'raster',
    maxNativeZoom: 18,
    tileSize: 256,
  });
  expect(simulator.disk.listFilesRecursively('/app/cache')).toEqual([]);
});

it.each([
  ['a raster', {hasRaster: true}],
  ['the street map', {baseLayerId: 'street'}],
])('draws enlarged tiles for zoom 20 of %s on iOS', async (_, options) => {
  const app = await openMap({...options, operatingSystem: 'ios'});
  await testMap.zoomTo(20);
  await flushPendingWork();
  expect(hasOverlayFile(app, '20/320718/469533')).toBe(true);
  await testMap.zoomTo(18);
  expect(hasOverlayFile(app, '18/80179/117383')).toBe(true);
});

it('shows the street map with its attribution, and its cached tiles while offline', async () => {
  const app = await openMap({baseLayerId: 'street'});
  expect(queryBanner()).toBeNull();
  await setOnline(app, false);
  expect(hasOverlayFile(app, '18/80179/117383')).toBe(true);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

it('keeps the street overlay while another screen covers the map', async () => {
  await openMap({baseLayerId: 'street'});
  const overlay = testMap.getTileOverlay();
  await mapPage.openTool('Layers');
  expect(testMap.getTileOverlay()).toBe(overlay);
  await layersPage.goBack();
  expect(testMap.getTileOverlay()).toBe(overlay);
});

it('shows the offline banner while street tiles fail on a connected network', async () => {
  const {simulator} = await openMap({baseLayerId: 'street', tileServer: () => ({status: 503})});
  expect(queryBanner()).toBeOnTheScreen();
  simulator.setTileServer(() => ({status: 200}));
  await testMap.zoomTo(17);
  expect(queryBanner()).toBeNull();
});

it('clears the street map cache from Settings', async () => {
  const {simulator} = await openMap({baseLayerId: 'street'});
  await mapPage.openMenuItem('Settings');
  expect(screen.getByLabelText(/^In use: [1-9]/)).toBeOnTheScreen();
  await mapPage.pressButton('Clear cache');
  await mapPage.pressButton('Clear');
  expect(await screen.findByLabelText('In use: 0 B')).toBeOnTheScreen();
  expect(simulator.disk.listFilesRecursively('/app/cache')).toEqual([]);
});

it('evicts street tiles when the cache size is lowered', async () => {
  const {context} = await openMap({baseLayerId: 'street'});
  for (const tileKey of ['1/0/0', '1/0/1']) {
    await writeCachedTile(
      context.database,
      {tileKey, byteLength: 60_000_000, etag: null, expiresAt: 0},
      0,
    );
  }
  await mapPage.openMenuItem('Settings');
  await settingsPage.chooseOption('100 MB');
  expect(await screen.findByLabelText('In use: 60 MB')).toBeOnTheScreen();
});
