import {readFileSync} from 'node:fs';
import {listLayers} from '@/database/layerRepository';
import {listProjects} from '@/database/projectRepository';
import {runImportLayer} from '../../dev/cli/commands/importLayer';
import {createTestContext} from '../support/createTestContext';
import {describeLayerStorage, EMPTY_STORAGE} from '../support/layers/createLayerFixture';
import {getConformancePath} from './getConformancePath';

const BBOX_TOLERANCE_DEGREES = 0.00001;

/** Every other sample must import. */
const REFUSAL_CODES = {
  'geojson/latin1.geojson': 'layerNotUtf8',
  'geojson/truncated.geojson': 'layerFileDamaged',
  'geojson/utm19n-without-crs.geojson': 'layerCrsMissing',
  'geopackage/guatemala-city.gpkg': 'layerIsGeoPackage',
  'kml/network-link-only.kml': 'layerHasOnlyLinks',
  'mbtiles/vector-pbf.mbtiles': 'layerHasVectorTiles',
};

const {samples} = JSON.parse(readFileSync(getConformancePath('samples', 'manifest.json'), 'utf8'));
const refusedSamples = samples.filter(({file}) => file in REFUSAL_CODES);
const importedSamples = samples.filter(({file}) => !(file in REFUSAL_CODES));

const importSample = (file, testContext) =>
  runImportLayer([getConformancePath('samples', file)], testContext);

function assertBbox(actual, expected) {
  expected.forEach((value, index) =>
    expect(Math.abs(actual[index] - value)).toBeLessThan(BBOX_TOLERANCE_DEGREES),
  );
}

/** OGR reads a KML MultiGeometry whose members have one type as a Multi geometry. */
function getOgrType({type, geometries = []}) {
  const memberTypes = new Set(geometries.map(member => member.type));
  return memberTypes.size === 1 ? `Multi${geometries[0].type}` : type;
}

it.each(importedSamples.filter(({expected}) => !expected.tile_count))(
  'imports the features of $file',
  async ({file, expected}) => {
    const {featureCount, skippedCount, bbox, features} = await importSample(
      file,
      await createTestContext(),
    );
    const countsByType = {};
    for (const type of features.map(feature => getOgrType(feature.geometry))) {
      countsByType[type] = (countsByType[type] ?? 0) + 1;
    }
    expect(featureCount + skippedCount).toBe(expected.feature_count);
    expect(skippedCount).toBe(expected.null_geometry_count);
    expect(countsByType).toEqual(expected.geometry_types);
    assertBbox(bbox, expected.bbox);
    expect(features.map(feature => feature.properties)).toContainEqual(
      expect.objectContaining(expected.known_property ?? {}),
    );
  },
);

it.each(importedSamples.filter(({expected}) => expected.tile_count))(
  'imports the tiles of $file',
  async ({file, expected}) => {
    const testContext = await createTestContext();
    const result = await importSample(file, testContext);
    const {z, x, y, sha256} = expected.known_xyz_tile;
    expect(result).toMatchObject({
      tileCount: expected.tile_count,
      minZoom: expected.min_zoom,
      maxZoom: expected.max_zoom,
    });
    expect(Object.keys(result.tiles)).toHaveLength(expected.tile_count);
    expect(result.tiles[`${z}/${x}/${y}`]).toBe(sha256);
    assertBbox(result.bbox, expected.bbox);

    const [project] = await listProjects(testContext.context.database);
    const [layer] = await listLayers(testContext.context.database, project.id);
    expect(layer.fileSuffix).toBe(`.${expected.tile_format.replace('jpeg', 'jpg')}`);
  },
);

it.each(refusedSamples)('refuses $file', async ({file, expected}) => {
  const testContext = await createTestContext();
  expect(expected.outcome).not.toBe('import');
  await expect(importSample(file, testContext)).rejects.toMatchObject({code: REFUSAL_CODES[file]});
  expect(await describeLayerStorage(testContext)).toEqual(EMPTY_STORAGE);
});
