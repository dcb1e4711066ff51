import {exportSamples} from '../../../tests/support/export/createExportFixture';

function buildSample(exposure = {}) {
  return {
    attributes: {storeys_above_ground: {code: 'HBET', num1: 2, num2: 5}},
    exposure: {
      replacementCost: 400,
      currency: 'USD',
      planAreaM2: 100,
      isPlanAreaTyped: true,
      nightOccupants: 6,
      ...exposure,
    },
  };
}

const exportModel = samples => exportSamples(samples, {includesOpenQuake: true});

test('structural cost is unit cost × plan area × the midpoint of the storeys', async () => {
  const exported = await exportModel([buildSample()]);

  expect(exported.readCsv('exposure.csv')[0].structural).toBe('140000');
});

test('the XML declares the columns of the CSV', async () => {
  const xml = (await exportModel([buildSample()])).readText('exposure.xml');

  expect(xml).toContain('<costType name="structural" type="aggregated" unit="USD"/>');
  expect(xml).toContain('<occupancyPeriods>night</occupancyPeriods>');
});

test.each([
  ['structural', {replacementCost: null}],
  ['structural', {currency: null}],
  ['structural', {currency: 'DOP'}],
  ['night', {nightOccupants: null}],
])('the column %s is left out if one record has %j', async (columnName, exposure) => {
  const exported = await exportModel([buildSample(), buildSample(exposure)]);

  expect(exported.readCsv('exposure.csv')[0]).not.toHaveProperty(columnName);
  expect(exported.readText('exposure.xml')).not.toContain(columnName);
});

test('the mapping template lists each taxonomy string once', async () => {
  const exported = await exportModel([buildSample(), buildSample()]);

  const [{taxonomy}] = exported.readCsv('exposure.csv');

  expect(exported.readCsv('taxonomy_mapping.csv')).toEqual([{taxonomy, risk_id: ''}]);
});
