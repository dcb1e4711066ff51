import fc from 'fast-check';
import {findFootprintAt} from '@/database/featureRepository';
import {writeRecords} from '@/database/recordRepository';
import {linkFootprint} from '@/domain/record/footprintLink';
import {createLayerFixture} from '../../../tests/support/layers/createLayerFixture';
import {
  buildFeature,
  buildGeoJson,
  buildSquare,
  SITE,
} from '../../../tests/support/layers/vectorFiles';
import {buildRecord} from '../records/buildRecord';
import {setRecordsDeleted} from '../records/setRecordsDeleted';
import {editLayer} from './editLayer';
import {removeLayer} from './removeLayer';
import {listStoredRecords} from '../../../tests/support/listStoredRecords';

const HOUSE = buildGeoJson([buildFeature(buildSquare(), {name: 'house'})]);
const BLOCK = buildGeoJson([buildFeature(buildSquare(SITE, 0.004), {name: 'block'})]);
const HOUSE_DATA = {footprintProperties: {name: 'house'}, exposure: {planAreaM2: 469.1}};
const NO_LINK = {footprintId: null, footprintProperties: null, exposure: {planAreaM2: null}};

function writeRecordsAt({context, project}, coordinates) {
  return writeRecords(
    context.database,
    coordinates.map((coordinate, index) =>
      buildRecord(project, index + 1, {
        ...coordinate,
        locationSource: 'crosshair',
        deviceAccuracyM: null,
      }),
    ),
  );
}

it('links a record to a new footprint without marking it as edited', async () => {
  const {importFile, saveRecord, readRecord} = await createLayerFixture();
  const record = await saveRecord();
  await importFile(HOUSE);
  expect(await readRecord(record)).toMatchObject({
    ...HOUSE_DATA,
    footprintId: 1,
    updatedAt: record.updatedAt,
  });
});

it('links a deleted record', async () => {
  const {context, project, importFile, saveRecord, readRecord} = await createLayerFixture();
  const record = await saveRecord();
  await setRecordsDeleted(context, {
    projectId: project.id,
    recordIds: [record.id],
    isDeleted: true,
  });
  await importFile(HOUSE);
  expect(await readRecord(record)).toMatchObject(HOUSE_DATA);
});

it("does not link another project's record", async () => {
  const fixture = await createLayerFixture();
  const record = await fixture.saveRecord();
  const otherFixture = await createLayerFixture(fixture);
  await otherFixture.saveRecord();
  await otherFixture.importFile(HOUSE);
  expect(await fixture.readRecord(record)).toMatchObject(NO_LINK);
});

it('never changes a typed plan area', async () => {
  const {context, importFile, saveRecord, readRecord} = await createLayerFixture();
  const record = await saveRecord({exposure: {planAreaM2: 80, isPlanAreaTyped: true}});
  await editLayer(context, (await importFile(HOUSE)).id, {role: 'zones'});
  expect((await readRecord(record)).exposure.planAreaM2).toBe(80);
});

it('keeps the properties and the area when the layer is removed, and when zones are imported', async () => {
  const {context, importFile, saveRecord, readRecord} = await createLayerFixture();
  const record = await saveRecord();
  await removeLayer(context, (await importFile(HOUSE)).id);
  await importFile(BLOCK, {chooseRole: async () => 'zones'});
  expect(await readRecord(record)).toMatchObject({...HOUSE_DATA, footprintId: null});
});

it('links to the next smallest footprint when the layer is removed', async () => {
  const {context, importFile, saveRecord, readRecord} = await createLayerFixture();
  const record = await saveRecord();
  await importFile(BLOCK);
  await removeLayer(context, (await importFile(HOUSE)).id);
  expect((await readRecord(record)).footprintProperties).toEqual({name: 'block'});
});

it('clears the derived data when the layer becomes zones, and restores it when it becomes footprints', async () => {
  const {context, importFile, saveRecord, readRecord} = await createLayerFixture();
  const record = await saveRecord();
  const layer = await importFile(HOUSE);
  await editLayer(context, layer.id, {role: 'zones'});
  expect(await readRecord(record)).toMatchObject(NO_LINK);
  await editLayer(context, layer.id, {role: 'footprints'});
  expect(await readRecord(record)).toMatchObject(HOUSE_DATA);
});

it('gives the link of findFootprintAt for overlapping, equal and adjoining footprints', async () => {
  // A grid of powers of two puts records exactly on edges, and gives footprints equal areas.
  const step = 2 ** -6;
  const gridValue = fc.integer({min: 0, max: 5}).map(index => index * step);
  const coordinate = fc.record({lat: gridValue, lon: gridValue});
  const square = fc
    .tuple(coordinate, fc.constantFrom(0.001, 2 * step, 4 * step))
    .map(([center, size]) => buildSquare(center, size).coordinates);
  const feature = fc
    .tuple(fc.array(square, {minLength: 1, maxLength: 2}), fc.nat())
    .map(([coordinates, parcel]) => buildFeature({type: 'MultiPolygon', coordinates}, {parcel}));
  const layers = fc.array(fc.array(feature, {minLength: 1}), {minLength: 1, maxLength: 3});

  await fc.assert(
    fc.asyncProperty(
      layers,
      fc.array(coordinate, {minLength: 10}),
      async (featuresByLayer, coordinates) => {
        const fixture = await createLayerFixture();
        const {context, project} = fixture;
        await writeRecordsAt(fixture, coordinates);
        for (const features of featuresByLayer) {
          await fixture.importFile(buildGeoJson(features));
        }
        for (const record of await listStoredRecords(context.database, project.id)) {
          expect(record).toEqual(
            linkFootprint(record, await findFootprintAt(context.database, project.id, record)),
          );
        }
      },
    ),
    {seed: 1, numRuns: 20},
  );
});

it('links more than a page of records with few native calls', async () => {
  const fixture = await createLayerFixture();
  const {context, simulator} = fixture;
  const coordinates = Array.from({length: 5100}, (_, index) => ({
    lat: Math.floor(index / 70) / 1000,
    lon: (index % 70) / 1000,
  }));
  await writeRecordsAt(fixture, coordinates);
  const initialCallCount = simulator.bridge.callCount;
  await fixture.importFile(
    buildGeoJson(coordinates.map(coordinate => buildFeature(buildSquare(coordinate)))),
  );
  expect(simulator.bridge.callCount - initialCallCount).toBeLessThan(150);
  expect(
    await context.database.execute('SELECT COUNT(DISTINCT footprint_id) AS linkCount FROM records'),
  ).toEqual([{linkCount: 5100}]);
});
