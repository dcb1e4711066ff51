import {listLayers} from '@/database/layerRepository';
import {getProject} from '@/database/projectRepository';
import {buildShapefile} from '../../../tests/support/layers/buildShapefile';
import {
  createLayerFixture,
  describeLayerStorage,
  EMPTY_STORAGE,
  importAndRead,
} from '../../../tests/support/layers/createLayerFixture';
import {importLayerFile} from '../../../tests/support/layers/importLayerFile';
import {
  buildMbtiles,
  buildSqliteFile,
  buildTileArchive,
  SITE_TILE,
} from '../../../tests/support/layers/rasterFiles';
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildPlacemark,
  buildSquare,
  buildZip,
} from '../../../tests/support/layers/vectorFiles';
import {importLayer} from './importLayer';

const FOOTPRINTS = buildGeoJson([buildFeature(buildSquare())]);

it('stores the counts, the geometry types and the bounds of a vector layer', async () => {
  const {context, project, importFile} = await createLayerFixture();
  const layer = await importFile(
    buildGeoJson([
      buildFeature({type: 'GeometryCollection', geometries: [buildSquare()]}),
      buildFeature({type: 'Point', coordinates: [-69, 19]}),
      buildFeature(null),
      null,
    ]),
  );
  expect(layer).toMatchObject({
    role: 'footprints',
    featureCount: 2,
    polygonCount: 1,
    skippedCount: 2,
    geometryTypes: ['GeometryCollection', 'Point'],
    bbox: [-69.8901, 18.4699, -69, 19],
  });
  expect(await listLayers(context.database, project.id)).toEqual([layer]);
});

it.each([
  ['Barrio Peña.GEOJSON', 'Barrio Peña'],
  ["../it's 100%; v1.2", "../it's 100%; v1.2"],
  [`${'a'.repeat(79)}🏠.kml`, 'a'.repeat(79)],
])('derives the layer name from the file name %s', async (fileName, expectedName) => {
  const {context, simulator, project} = await createLayerFixture();
  expect((await importLayerFile(context, simulator, project.id, fileName, FOOTPRINTS)).name).toBe(
    expectedName,
  );
});

it('gives a second vector layer another colour', async () => {
  const {importFile} = await createLayerFixture();
  expect((await importFile(FOOTPRINTS)).color).not.toBe((await importFile(FOOTPRINTS)).color);
});

it('makes a new raster the base map', async () => {
  const {context, project, importFile} = await createLayerFixture();
  const layer = await importFile(buildTileArchive([SITE_TILE]));
  expect((await getProject(context.database, project.id)).activeBaseLayerId).toBe(layer.id);
});

it('lists no layer until its role is chosen', async () => {
  const {context, project, importFile} = await createLayerFixture();
  let listedLayers;
  const layer = await importFile(FOOTPRINTS, {
    chooseRole: async () => {
      listedLayers = await listLayers(context.database, project.id);
      return 'zones';
    },
  });
  expect(listedLayers).toEqual([]);
  expect(layer.role).toBe('zones');
});

describe.each([
  ['GeoJSON', () => buildGeoJson(Array(2100).fill(buildFeature(buildSquare())))],
  ['KMZ', () => buildZip({'doc.kml': buildKml(buildPlacemark('School'))})],
  ['MBTiles', () => buildMbtiles([{z: 0, x: 0, y: 0}, SITE_TILE])],
  ['a tile archive', () => buildTileArchive([SITE_TILE])],
])('%s', (_, buildContent) => {
  it('reports progress that never decreases', async () => {
    const {importFile, saveRecord} = await createLayerFixture();
    await saveRecord();
    const percentages = [];
    await importFile(await buildContent(), {
      onProgress: fraction => percentages.push(Math.round(fraction * 100)),
    });
    expect(percentages).toEqual(percentages.toSorted((first, second) => first - second));
    expect(percentages.at(-1)).toBeGreaterThanOrEqual(90);
  });

  it('leaves nothing behind when cancelled at any progress report', async () => {
    const fixture = await createLayerFixture();
    await fixture.saveRecord();
    const content = await buildContent();
    for (let abortIndex = 0; ; abortIndex += 1) {
      const controller = new AbortController();
      let reportIndex = 0;
      const onProgress = () => reportIndex++ === abortIndex && controller.abort();
      const [result] = await Promise.allSettled([
        fixture.importFile(content, {signal: controller.signal, onProgress}),
      ]);
      if (!controller.signal.aborted && abortIndex > 0) {
        break;
      }
      expect(result.reason).toMatchObject({code: 'cancelled'});
      expect(await describeLayerStorage(fixture)).toEqual(EMPTY_STORAGE);
    }
  });
});

it.each([
  ['an empty file', '', 'layerFileEmpty'],
  ['a CSV file', 'lat,lon\n18,-69\n', 'layerFormatUnknown'],
  ['a GPX file', '<?xml version="1.0"?><gpx></gpx>', 'layerFormatUnknown'],
  ['a GeoTIFF', 'II*\0\x08\0\0\0', 'layerIsImage'],
  ['a .shp file alone', buildShapefile([]).shp, 'layerIsBareShapefile'],
  [
    'a project export',
    buildZip({'Ward 4.db3': 'x', 'buildings.geojson': FOOTPRINTS}),
    'layerIsProject',
  ],
  ['a zip of documents', buildZip({'report.pdf': 'x'}), 'layerArchiveUnknown'],
  ['a truncated zip', buildZip({'doc.kml': buildKml('')}).subarray(0, 60), 'layerFileDamaged'],
])('refuses %s', async (_, content, code) => {
  await expect(importAndRead(content)).rejects.toMatchObject({code});
});

it.each([
  ['gpkg_contents', 'layerIsGeoPackage'],
  ['GEM_OBJECT', 'layerIsProject'],
  ['contacts', 'layerFormatUnknown'],
])('refuses a database with the table %s', async (table, code) => {
  const content = await buildSqliteFile(database => database.run(`CREATE TABLE ${table} (id)`));
  await expect(importAndRead(content)).rejects.toMatchObject({code});
});

it('reports a document that its provider cannot deliver', async () => {
  const {context, project} = await createLayerFixture();
  const document = {
    name: 'cloud.kml',
    byteLength: null,
    copyTo: () => Promise.reject(new Error('offline')),
  };
  await expect(importLayer(context, project.id, document)).rejects.toMatchObject({
    code: 'fileUnavailable',
  });
});
