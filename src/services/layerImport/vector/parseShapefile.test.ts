import {buildShapefile} from '../../../../tests/support/layers/buildShapefile';
import {importAndRead} from '../../../../tests/support/layers/createLayerFixture';
import {buildFeature, buildSquare, buildZip} from '../../../../tests/support/layers/vectorFiles';

/** Outer rings are clockwise in a Shapefile. */
const RING = buildSquare().coordinates[0].toReversed();
const UTM_RING = [
  [500_000, 2_000_000],
  [500_000, 2_000_010],
  [500_010, 2_000_010],
  [500_000, 2_000_000],
];
const RECORD = {ring: RING, name: 'Peña', built: '19870301'};
const {shp, dbf} = buildShapefile([RECORD]);
const utmShp = buildShapefile([{ring: UTM_RING}]).shp;

function buildUtmPrj(name, datum, spheroid) {
  return `PROJCS["${name}",GEOGCS["GCS",DATUM["${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],
    UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],
    PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-69.0],PARAMETER["Scale_Factor",0.9996],
    PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]`;
}

it.each([
  ['without a .cpg', {'a.shp': shp, 'a.dbf': dbf}],
  ['in UTF-8', {'a.shp': shp, 'a.dbf': buildShapefile([RECORD], 'utf8').dbf, 'a.cpg': 'UTF-8\r\n'}],
  ['in code page 88591', {'a.shp': shp, 'a.dbf': dbf, 'a.cpg': '88591'}],
  ['in code page ANSI 1252', {'a.shp': shp, 'a.dbf': dbf, 'a.cpg': 'ANSI 1252'}],
  [
    'in a directory, with macOS metadata',
    {'my data/A.SHP': shp, 'my data/a.dbf': dbf, '__MACOSX/my data/._A.SHP': 'x'},
  ],
  ['with backslashes in its paths', {'data\\a.shp': shp, 'data\\a.dbf': dbf}],
])('reads a Shapefile %s', async (_, files) => {
  expect((await importAndRead(buildZip(files))).features).toEqual([
    buildFeature({type: 'Polygon', coordinates: [RING]}, {name: 'Peña', built: '1987-03-01'}),
  ]);
});

it('converts coordinates with the .prj', async () => {
  const prj = buildUtmPrj(
    'WGS_1984_UTM_Zone_19N',
    'D_WGS_1984',
    '"WGS_1984",6378137.0,298.257223563',
  );
  const {features} = await importAndRead(buildZip({'a.shp': utmShp, 'a.prj': prj}));
  expect(features[0].geometry.coordinates[0][0]).toEqual([
    expect.closeTo(-69, 5),
    expect.closeTo(18.088709, 5),
  ]);
});

it('keeps shapes with their rows across batches, null shapes and deleted rows', async () => {
  const records = Array.from({length: 800}, (_, index) => ({
    ring: index === 3 ? null : RING.map(([lon, lat]) => [lon + index / 1000, lat]),
    name: String(index),
    isDeleted: index === 5,
  }));
  const files = buildShapefile(records);
  const {layer, features} = await importAndRead(buildZip({'a.shp': files.shp, 'a.dbf': files.dbf}));
  expect(layer.skippedCount).toBe(1);
  expect(features).toEqual(
    records
      .filter(record => record.ring && !record.isDeleted)
      .map(({ring, name}) =>
        buildFeature({type: 'Polygon', coordinates: [ring]}, {name, built: null}),
      ),
  );
});

it.each([
  ['a truncated .shp', {'a.shp': shp.subarray(0, -8)}, 'layerFileDamaged'],
  ['a truncated .dbf', {'a.shp': shp, 'a.dbf': dbf.subarray(0, -8)}, 'layerFileDamaged'],
  [
    'the .dbf of another layer',
    {'a.shp': shp, 'a.dbf': buildShapefile([RECORD, RECORD]).dbf},
    'layerFileDamaged',
  ],
  ['metres without a .prj', {'a.shp': utmShp}, 'layerCrsMissing'],
  ['an unreadable .prj', {'a.shp': shp, 'a.prj': 'local grid'}, 'layerCrsUnsupported'],
  [
    'a datum whose shift is unknown',
    {
      'a.shp': utmShp,
      'a.prj': buildUtmPrj(
        'PSAD_1956_UTM_Zone_19N',
        'D_Provisional_S_American_1956',
        '"International_1924",6378388.0,297.0',
      ),
    },
    'layerCrsUnsupported',
  ],
  ['an unknown code page', {'a.shp': shp, 'a.dbf': dbf, 'a.cpg': 'OEM'}, 'layerEncodingUnknown'],
  ['two Shapefiles', {'buildings.shp': shp, 'parcels.shp': shp}, 'layerArchiveAmbiguous'],
])('refuses %s', async (_, files, code) => {
  await expect(importAndRead(buildZip(files))).rejects.toMatchObject({code});
});
