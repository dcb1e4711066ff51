import fc from 'fast-check';
import {findSmallestPolygonAt, listGeometryParts} from '@/domain/geometry/polygons';
import {removeLayer} from '@/services/layers/removeLayer';
import {buildShapefile} from '../support/layers/buildShapefile';
import {
  createLayerFixture,
  describeLayerStorage,
  EMPTY_STORAGE,
} from '../support/layers/createLayerFixture';
import {buildMbtiles, buildTileArchive, SITE_TILE} from '../support/layers/rasterFiles';
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildPlacemark,
  buildSquare,
  buildZip,
  SITE,
} from '../support/layers/vectorFiles';

const RING = buildSquare().coordinates[0];
const FEATURES = [
  buildFeature(buildSquare(), {name: 'Peña'}),
  buildFeature({
    type: 'GeometryCollection',
    geometries: [{type: 'MultiLineString', coordinates: [RING]}],
  }),
];
const UTM_GEOJSON = buildGeoJson([buildFeature(buildSquare({lon: 500_000, lat: 2_000_000}, 20))], {
  crs: {properties: {name: 'EPSG:32619'}},
});
const KML = buildKml(`${buildPlacemark('Peña')}<Placemark><Polygon><outerBoundaryIs><LinearRing>
  <coordinates>${RING.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`);
const {shp, dbf} = buildShapefile([{ring: RING, name: 'Peña', built: '19870301'}, {ring: null}]);
const TILES = [SITE_TILE, {z: 0, x: 0, y: 0}];

const mutationArbitrary = fc.record({
  kind: fc.constantFrom('replace', 'replace', 'replace', 'insert', 'delete', 'truncate'),
  selector: fc.noBias(fc.nat()),
  byte: fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('019e-.,[]{}"<>/& '))),
});

/** Selects among the bytes that are not 0, because most of a small database is padding. */
function applyMutation(bytes, {kind, selector, byte}) {
  const positions = bytes.flatMap((value, index) => (value === 0 ? [] : [index]));
  const position = positions[selector % positions.length] ?? 0;
  const spliceArguments = {
    replace: [1, byte],
    insert: [0, byte],
    delete: [1],
    truncate: [Infinity],
  };
  return bytes.toSpliced(position, ...spliceArguments[kind]);
}

async function assertValidLayer({readFeatures, readTiles}, layer) {
  expect(layer.bbox.every(Number.isFinite)).toBe(true);
  if (layer.kind === 'raster') {
    expect(Object.keys(readTiles(layer))).toEqual(
      Array(layer.tileCount).fill(expect.stringMatching(/^\d+\/\d+\/\d+\.png$/)),
    );
    return;
  }
  const features = await readFeatures(layer);
  expect(features).toHaveLength(layer.featureCount);
  expect(() => findSmallestPolygonAt(features, SITE)).not.toThrow();
  for (const part of features.flatMap(feature => listGeometryParts(feature.geometry))) {
    expect(
      part.coordinates.flat(2).every(value => Number.isFinite(value) && Math.abs(value) <= 180),
    ).toBe(true);
  }
}

it.each([
  ['GeoJSON', () => buildGeoJson(FEATURES), null],
  ['projected GeoJSON', () => UTM_GEOJSON, null],
  [
    'newline-delimited GeoJSON',
    () => FEATURES.map(feature => JSON.stringify(feature)).join('\n'),
    null,
  ],
  ['KML', () => KML, null],
  ['KMZ', () => buildZip({'doc.kml': KML}), null],
  ['.shp', () => shp, bytes => buildZip({'a.shp': bytes, 'a.dbf': dbf})],
  ['.dbf', () => dbf, bytes => buildZip({'a.shp': shp, 'a.dbf': bytes})],
  ['MBTiles', () => buildMbtiles(TILES, {metadata: {bounds: '-70,18,-69,19'}}), null],
  [
    'tile archive',
    () => buildTileArchive(TILES, {otherFiles: {'metadata.json': '{"scheme": "xyz"}'}}),
    null,
  ],
])(
  'a mutated %s file gives a typed refusal or a valid layer',
  async (_, buildContent, wrapInArchive) => {
    const fixture = await createLayerFixture();
    const original = [...Buffer.from(await buildContent())];
    await fc.assert(
      fc.asyncProperty(
        fc.array(mutationArbitrary, {minLength: 1, maxLength: 2}),
        async mutations => {
          const bytes = Uint8Array.from(mutations.reduce(applyMutation, original));
          const [result] = await Promise.allSettled([
            fixture.importFile(wrapInArchive?.(bytes) ?? bytes),
          ]);
          if (result.status === 'rejected') {
            expect(result.reason).toMatchObject({
              name: 'AppError',
              code: expect.stringMatching(/^layer/),
            });
          } else {
            await assertValidLayer(fixture, result.value);
            await removeLayer(fixture.context, result.value.id);
          }
          expect(await describeLayerStorage(fixture)).toEqual(EMPTY_STORAGE);
          expect(fixture.simulator.listOpenDatabases()).toHaveLength(1);
        },
      ),
      {seed: 1, numRuns: 100, endOnFailure: true},
    );
  },
);
