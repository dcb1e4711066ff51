import {createTestContext} from '../../../tests/support/createTestContext';
import {getHouseCenter, offsetCoordinate, ORIGIN} from '../../../tests/support/map/mapFixtures';
import {seedMapProject} from '../../../tests/support/map/seedMapProject';
import {findPossibleDuplicate} from './findPossibleDuplicate';

const offsetOrigin = (eastM, northM = 0) => offsetCoordinate(ORIGIN, {eastM, northM});
const offsetHouse = (index, eastM) => offsetCoordinate(getHouseCenter(index), {eastM});

async function findDuplicateAmong(buildings, coordinate) {
  const {context, simulator} = await createTestContext();
  const project = await seedMapProject(context, simulator, {houseCount: 2, buildings});
  return findPossibleDuplicate(context, project.id, coordinate);
}

test('returns the nearest record within 3 m', async () => {
  expect(await findDuplicateAmong([offsetOrigin(2.9), offsetOrigin(-2)], ORIGIN)).toMatchObject({
    record: {sequenceNumber: 2},
    isOnSameFootprint: false,
  });
});

test('ignores a record in a corner of the searched box, beyond 3 m', async () => {
  expect(await findDuplicateAmong([offsetOrigin(2.2, 2.2)], ORIGIN)).toBeNull();
});

test('ignores a nearby record on a different footprint', async () => {
  expect(await findDuplicateAmong([offsetHouse(0, 1.8)], offsetHouse(1, -1.8))).toBeNull();
});

test('returns a record on the same footprint beyond 3 m', async () => {
  expect(await findDuplicateAmong([offsetHouse(0, 1.8)], offsetHouse(0, -1.8))).toMatchObject({
    isOnSameFootprint: true,
  });
});

test('returns a nearby record that lies just outside the footprint', async () => {
  expect(await findDuplicateAmong([offsetHouse(0, -2.5)], offsetHouse(0, 0))).toMatchObject({
    isOnSameFootprint: false,
  });
});
