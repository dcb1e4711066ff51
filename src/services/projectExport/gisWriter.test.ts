import {writeRecords} from '@/database/recordRepository';
import {buildAttributes} from '../../../tests/support/buildAttributes';
import {
  createExportFixture,
  exportSamples,
} from '../../../tests/support/export/createExportFixture';

test('the CSV has a column for each field and both taxonomy strings', async () => {
  const attributes = buildAttributes({
    material_type: 'CR',
    storeys_above_ground: {code: 'HBET', num1: 3, num2: 5},
  });

  const [row] = (await exportSamples([{attributes}])).readCsv();

  expect(row).toMatchObject({
    taxonomy: 'CR/HBET:3,5',
    taxonomy_full: expect.stringContaining('DX+D99/CR+CT99/L99/'),
    material_type_x: 'CR',
    storeys_above_ground_value: '3',
    storeys_above_ground_upper: '5',
    roof_shape: '',
  });
});

test('the CSV starts with the byte order mark that Excel needs for accents', async () => {
  const exported = await exportSamples([{}]);

  expect(exported.readText(`${exported.packageName}.csv`)).toMatch(/^\ufeffid,/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+\n1'])(
  'the comment %j is not a formula in the CSV',
  async comment => {
    expect((await exportSamples([{comment}])).readCsv()[0].comment).toBe(`'${comment}`);
  },
);

test('a negative longitude stays a number in the CSV', async () => {
  const exported = await exportSamples([{coordinate: {lat: 18.5, lon: -69.9}}]);

  expect(exported.readCsv()[0].lon).toBe('-69.9');
});

test('the footprint properties of any record become columns', async () => {
  const {context, records, runExport} = await createExportFixture([{}, {}]);
  await writeRecords(context.database, [
    {...records[1], footprintProperties: {parcel: 'B-7', tags: ['a']}},
  ]);

  expect((await runExport()).readCsv()).toMatchObject([
    {number: '1', footprint_parcel: ''},
    {number: '2', footprint_parcel: 'B-7', footprint_tags: '["a"]'},
  ]);
});

test('the photo column holds paths within the zip', async () => {
  const exported = await exportSamples([{photoCaptions: ['Front', 'Side']}]);

  expect(exported.readCsv()[0].photos.split('|').sort()).toEqual(exported.photoPaths.sort());
});

test('the GeoJSON has the columns of the CSV', async () => {
  const exported = await exportSamples([{}]);

  const [feature] = JSON.parse(exported.readText('.geojson')).features;

  expect(Object.keys(feature.properties)).toEqual(Object.keys(exported.readCsv()[0]));
});
