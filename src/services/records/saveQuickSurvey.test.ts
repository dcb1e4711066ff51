import {writeRecords} from '@/database/recordRepository';
import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {buildAttributes} from '../../../tests/support/buildAttributes';
import {createTestContext} from '../../../tests/support/createTestContext';
import {
  buildFeature,
  buildSquare,
  COMPLETE_ATTRIBUTES,
  getHouseCenter,
  listBuildings,
  ORIGIN,
  saveBuilding,
} from '../../../tests/support/map/mapFixtures';
import {seedMapProject} from '../../../tests/support/map/seedMapProject';
import {saveQuickSurvey} from './saveQuickSurvey';
import {setRecordsDeleted} from './setRecordsDeleted';

const HOUSES = [0, 1, 2].map(getHouseCenter);
const TIMBER_CONTENT = {attributes: buildAttributes({material_type: 'W'})};

async function createFixture(scenario = {}) {
  const {context, simulator} = await createTestContext();
  const {id: projectId} = await seedMapProject(context, simulator, scenario);
  const repeatLastRecord = (coordinates, locationSource = 'footprint') =>
    saveQuickSurvey(context, {
      projectId,
      source: {kind: 'lastRecord'},
      locations: coordinates.map(coordinate => ({
        ...coordinate,
        locationSource,
        deviceAccuracyM: 4,
      })),
    });
  return {context, projectId, repeatLastRecord};
}

test('copies the taxonomy attributes and no exposure, damage or comment', async () => {
  const {context, projectId, repeatLastRecord} = await createFixture();
  await saveBuilding(context, projectId, ORIGIN, {
    exposure: {...EMPTY_CONTENT.exposure, nightOccupants: 6, planAreaM2: 90, isPlanAreaTyped: true},
    damage: {...EMPTY_CONTENT.damage, damageLevel: 'extensive', injured: 2},
    comment: 'Cracked column',
  });

  await repeatLastRecord([HOUSES[0]], 'crosshair');

  expect((await listBuildings(context, projectId))[1]).toMatchObject({
    ...EMPTY_CONTENT,
    attributes: COMPLETE_ATTRIBUTES,
  });
});

test('ignores a newer record that is deleted or imported', async () => {
  const {context, projectId, repeatLastRecord} = await createFixture({buildings: [ORIGIN]});
  const deleted = await saveBuilding(context, projectId, HOUSES[1], TIMBER_CONTENT);
  const imported = await saveBuilding(context, projectId, HOUSES[2], TIMBER_CONTENT);
  await setRecordsDeleted(context, {projectId, recordIds: [deleted.id], isDeleted: true});
  await writeRecords(context.database, [{...imported, isLocal: false}]);

  const [record] = await repeatLastRecord([HOUSES[0]]);

  expect(record.attributes).toEqual(COMPLETE_ATTRIBUTES);
});

test('skips surveyed and repeated footprints, and numbers the rest consecutively', async () => {
  const {repeatLastRecord} = await createFixture({houseCount: 3, buildings: [HOUSES[1]]});

  const records = await repeatLastRecord([...HOUSES, HOUSES[0]]);

  expect(records).toMatchObject([
    {
      sequenceNumber: 2,
      footprintProperties: {id: 100},
      exposure: {planAreaM2: expect.closeTo(16, 0)},
    },
    {sequenceNumber: 3, footprintProperties: {id: 102}},
  ]);
});

test('saves a crosshair location on a surveyed footprint', async () => {
  const {repeatLastRecord} = await createFixture({houseCount: 1, buildings: [HOUSES[0]]});

  expect(await repeatLastRecord([HOUSES[0]], 'crosshair')).toHaveLength(1);
});

test('takes no link and no area from a zone', async () => {
  const layers = [{role: 'zones', features: [buildFeature(buildSquare(ORIGIN, 500))]}];
  const {repeatLastRecord} = await createFixture({layers, buildings: [ORIGIN]});

  const [record] = await repeatLastRecord([HOUSES[0]], 'crosshair');

  expect(record).toMatchObject({footprintId: null, exposure: {planAreaM2: null}});
});

test('rejects if the project has no record to repeat', async () => {
  const {repeatLastRecord} = await createFixture();

  await expect(repeatLastRecord([ORIGIN])).rejects.toMatchObject({code: 'recordNotFound'});
});
