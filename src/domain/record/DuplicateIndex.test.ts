import fc from 'fast-check';
import {offsetCoordinate, ORIGIN} from '../../../tests/support/map/mapFixtures';
import {DuplicateIndex} from './DuplicateIndex';
import {arePossibleDuplicates} from './duplicates';

const toIdSets = groups =>
  new Set(
    groups.map(group =>
      group
        .map(({id}) => id)
        .sort()
        .join(),
    ),
  );

function listGroups(records) {
  const index = new DuplicateIndex();
  records.forEach(record => index.addRecord(record));
  return [...index.extractGroups()];
}

function listGroupsFromAllPairs(records) {
  return records.reduce((groups, record) => {
    const isLinked = group => group.some(other => arePossibleDuplicates(record, other));
    return [
      ...groups.filter(group => !isLinked(group)),
      [record, ...groups.filter(isLinked).flat()],
    ];
  }, []);
}

test('the groups equal those from comparing all pairs', () => {
  const offsetM = fc.integer({min: 0, max: 25}).map(step => step * 0.7);
  const samples = fc.array(
    fc.record({
      eastM: offsetM,
      northM: offsetM,
      footprintId: fc.constantFrom(null, null, null, 1, 2, 3),
    }),
    {maxLength: 30, size: 'max'},
  );
  const origins = fc.record({
    lat: fc.integer({min: -89, max: 89}),
    lon: fc.integer({min: -180, max: 179}),
  });

  fc.assert(
    fc.property(origins, samples, (origin, offsets) => {
      const records = offsets.map((sample, id) => ({
        ...sample,
        ...offsetCoordinate(origin, sample),
        id,
      }));

      expect(toIdSets(listGroups(records))).toEqual(toIdSets(listGroupsFromAllPairs(records)));
    }),
    {seed: 1, numRuns: 300},
  );
});

test.each([
  ['across the antimeridian', {lat: -16.8, lon: 179.99999}, {lat: -16.8, lon: -179.99999}],
  ['at a pole', {lat: -90, lon: 0}, {lat: -90, lon: 120}],
])('two close records %s are one group', (_name, ...coordinates) => {
  expect(
    listGroups(coordinates.map(coordinate => ({...coordinate, footprintId: null}))),
  ).toHaveLength(1);
});

test.each([
  ['on one point', () => 0],
  ['on two points 4 m apart', index => (index % 2) * 4],
  ['within one metre', index => index / 2000],
  ['along a street', index => index * 5],
])('2,000 records %s need a linear number of comparisons', (_name, getEastM) => {
  let readCount = 0;
  const records = Array.from({length: 2000}, (_, index) =>
    Object.defineProperty(offsetCoordinate(ORIGIN, {eastM: getEastM(index)}), 'footprintId', {
      get() {
        readCount += 1;
        return null;
      },
    }),
  );

  expect(listGroups(records).flat()).toHaveLength(2000);
  expect(readCount).toBeLessThan(10 * records.length);
});
