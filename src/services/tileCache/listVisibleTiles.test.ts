import {getTileKey} from '@/domain/geometry/tiles';
import {listVisibleTiles} from './listVisibleTiles';

it.each([
  ['one level on Android', 2.5, [1, 1, 2, 2], true, ['2/2/1']],
  ['both adjacent levels on iOS', 2.5, [1, 1, 2, 2], false, ['2/2/1', '3/4/3']],
  ['no level above the maximum', 9.5, [1, 1, 2, 2], false, ['3/4/3']],
  ['both sides of the antimeridian', 2, [179, 1, 181, 2], true, ['2/3/1', '2/0/1']],
  [
    'each tile once if the world repeats',
    1,
    [-700, -90, 700, 90],
    true,
    ['1/1/0', '1/1/1', '1/0/0', '1/0/1'],
  ],
])('lists %s', (_, zoom, bounds, hasNativeOverzoom, expectedKeys) => {
  expect(
    listVisibleTiles({camera: {zoom}, bounds}, {hasNativeOverzoom}, 3).map(getTileKey),
  ).toEqual(expectedKeys);
});
