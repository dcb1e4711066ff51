import {importAndRead} from '../../../../tests/support/layers/createLayerFixture';
import {
  buildFeature,
  buildGeoJson,
  buildSquare,
  buildZip,
} from '../../../../tests/support/layers/vectorFiles';

const FEATURES = [
  buildFeature(buildSquare(), {name: 'Peña "}\n{" 🏠', height: 7.5}),
  buildFeature({type: 'Point', coordinates: [-69.8, 18.4]}),
];
const INDENTED = JSON.stringify({type: 'FeatureCollection', features: FEATURES}, null, 2);
const LINES = FEATURES.map(feature => JSON.stringify(feature));

function buildPointFile(coordinates, crsName?) {
  const crs = crsName && {type: 'name', properties: {name: crsName}};
  return buildGeoJson([buildFeature({type: 'Point', coordinates})], {crs});
}

it.each([
  ['a FeatureCollection', buildGeoJson(FEATURES)],
  ['a byte order mark and CRLF line ends', `\ufeff${INDENTED.replaceAll('\n', '\r\n')}\r\n`],
  ['one feature on each line', `${LINES.join('\n')}\n`],
  ['feature lines with CRLF and blank lines', `\r\n${LINES.join(' \r\n\r\n')}`],
  ['a GeoJSON text sequence', LINES.map(line => `\x1e${line}\n`).join('')],
  ['an array of features', JSON.stringify(FEATURES)],
  ['a zipped file', buildZip({'README.txt': 'Buildings', 'export/buildings.GeoJSON': INDENTED})],
])('reads %s', async (_, content) => {
  expect((await importAndRead(content)).features).toEqual(FEATURES);
});

it.each([
  ['Feature', buildFeature(buildSquare(), null)],
  ['geometry', buildSquare()],
])('reads a bare %s', async (_, value) => {
  expect((await importAndRead(JSON.stringify(value))).features).toEqual([
    buildFeature(buildSquare()),
  ]);
});

it('decodes characters that span the chunks of a large file', async () => {
  const features = [0, 1, 2].map(() => buildFeature(buildSquare(), {text: '屋'.repeat(300_000)}));
  expect((await importAndRead(buildGeoJson(features))).features).toEqual(features);
});

it('keeps the id of a feature unless a property has that name', async () => {
  const {features} = await importAndRead(
    buildGeoJson([
      {...buildFeature(buildSquare()), id: 'way/1'},
      {...buildFeature(buildSquare(), {id: 'parcel 7'}), id: 2},
    ]),
  );
  expect(features.map(feature => feature.properties)).toEqual([{id: 'way/1'}, {id: 'parcel 7'}]);
});

it.each([
  ['urn:ogc:def:crs:OGC:1.3:CRS84', [-69, 18], [-69, 18]],
  ['urn:ogc:def:crs:EPSG:6.6:4326', [-69, 18], [-69, 18]],
  ['urn:ogc:def:crs:EPSG::32619', [500_000, 2_000_000], [-69, 18.088709]],
  ['http://www.opengis.net/def/crs/EPSG/0/32718', [500_000, 8_000_000], [-75, -18.088709]],
  ['EPSG:900913', [1_113_194.908, 1_118_889.975], [10, 10]],
])('converts coordinates in %s', async (crsName, coordinates, expected) => {
  const {features} = await importAndRead(buildPointFile(coordinates, crsName));
  expect(features[0].geometry.coordinates).toEqual(expected.map(value => expect.closeTo(value, 5)));
});

it.each([
  ['a truncated file', INDENTED.slice(0, -20), 'layerFileDamaged', {format: 'GeoJSON'}],
  ['a truncated last line', LINES.join('\n').slice(0, -5), 'layerFileDamaged', {}],
  ['Latin-1', Buffer.from(INDENTED, 'latin1'), 'layerNotUtf8', {}],
  ['UTF-16', Buffer.from(`\ufeff${INDENTED}`, 'utf16le'), 'layerNotUtf8', {}],
  ['TopoJSON', '{"type": "Topology", "objects": {}}', 'layerFormatUnknown', {}],
  [
    'endlessly nested properties',
    LINES[1].replace('{}', `{"a":${'['.repeat(1e5)}${']'.repeat(1e5)}}`),
    'layerFileDamaged',
    {},
  ],
  ['NaN', INDENTED.replace('7.5', 'NaN'), 'layerHasNonFiniteNumber', {value: 'NaN'}],
  ['no features', buildGeoJson([]), 'layerHasNoFeatures', {}],
  ['only null geometries', buildGeoJson([buildFeature(null)]), 'layerHasNoGeometry', {}],
  [
    'metres without a CRS',
    buildPointFile([500_000, 2_000_000]),
    'layerCrsMissing',
    {position: '500000, 2000000'},
  ],
  [
    'a national grid',
    buildPointFile([1e6, 1e6], 'urn:ogc:def:crs:EPSG::3116'),
    'layerCrsUnsupported',
    {crs: 'EPSG:3116'},
  ],
  [
    'degrees under a UTM declaration',
    buildPointFile([-69, 18], 'EPSG:32619'),
    'layerCrsMismatch',
    {crs: 'EPSG:32619'},
  ],
])('refuses %s', async (_, content, code, parameters) => {
  await expect(importAndRead(content)).rejects.toMatchObject({code, parameters});
});
