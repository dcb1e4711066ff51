import {createTestContext} from '../../../tests/support/createTestContext';
import {PNG_TILE} from '../../../tests/support/layers/rasterFiles';
import {clearTileCache, loadStreetTiles, trimTileCache} from './streetTileCache';

const DAY_MS = 24 * 60 * 60 * 1000;
const DIRECTORY = '/app/cache/street-tiles';

async function createCacheFixture(options?) {
  const {context, simulator} = await createTestContext(options);
  let now = Date.UTC(2030, 0, 1);
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  return {
    context,
    simulator,
    advanceClock: durationMs => (now += durationMs),
    listFiles: () =>
      simulator.disk
        .listFilesRecursively('/app/cache')
        .map(path => path.replace(`${DIRECTORY}/`, '')),
    viewColumns(columns, loadOptions = {}) {
      now += 1;
      const tiles = columns.map(x => ({z: 5, x, y: 7}));
      return loadStreetTiles(context, tiles, {
        maxByteLength: Infinity,
        isOnline: true,
        ...loadOptions,
      });
    },
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', '5/1/7'],
  ['ios', '5/1/7.png'],
])('stores a tile where the map reads it on %s', async (operatingSystem, expectedPath) => {
  const {viewColumns, listFiles} = await createCacheFixture({operatingSystem});
  expect(await viewColumns([1])).toMatchObject({hasMissingTiles: false});
  expect(listFiles()).toEqual([expectedPath]);
});

it('requests a tile once, with only a User-Agent that names the app', async () => {
  const {simulator, viewColumns} = await createCacheFixture();
  const [firstStatus, secondStatus] = await Promise.all([viewColumns([1]), viewColumns([1])]);
  expect(simulator.tileRequests.map(({url, headers}) => [url, headers])).toEqual([
    [
      'https://tile.openstreetmap.org/5/1/7.png',
      {'User-Agent': expect.stringMatching(/^Lintel\/\d/)},
    ],
  ]);
  expect(secondStatus.revision).toBe(firstStatus.revision);
});

it.each([
  ['Cache-Control', {'cache-control': 'public, max-age=86400'}, 1],
  ['Expires', {expires: 'Fri, 04 Jan 2030 00:00:00 GMT'}, 3],
  ['the default of 7 days', {}, 7],
])('revalidates a tile with its ETag after the time from %s', async (_, headers, dayCount) => {
  const {simulator, viewColumns, advanceClock} = await createCacheFixture();
  simulator.setTileServer(request =>
    request.headers['If-None-Match']
      ? {status: 304}
      : {status: 200, headers: {...headers, etag: '"v1"'}},
  );
  await viewColumns([1]);
  advanceClock(dayCount * DAY_MS - 1000);
  await viewColumns([1]);
  expect(simulator.tileRequests).toHaveLength(1);

  advanceClock(1000);
  await viewColumns([1]);
  await viewColumns([1]);
  expect(simulator.tileRequests.map(request => request.headers['If-None-Match'])).toEqual([
    undefined,
    '"v1"',
  ]);
});

it('keeps an expired tile while the server fails', async () => {
  const {simulator, viewColumns, advanceClock, listFiles} = await createCacheFixture();
  await viewColumns([1]);
  advanceClock(8 * DAY_MS);
  simulator.setTileServer(() => ({status: 503}));
  expect(await viewColumns([1])).toMatchObject({hasMissingTiles: false});
  expect(listFiles()).toEqual(['5/1/7']);
});

it.each([
  ['refuses', () => ({status: 429})],
  ['returns a web page', () => ({status: 200, body: Buffer.from('<html>Sign in</html>')})],
  ['is unreachable', () => Promise.reject(new Error('timeout'))],
])('stops after two requests if the server %s', async (_, server) => {
  const {simulator, viewColumns, listFiles} = await createCacheFixture();
  simulator.setTileServer(server);
  expect(await viewColumns([1, 2, 3, 4])).toMatchObject({hasMissingTiles: true});
  expect(simulator.tileRequests).toHaveLength(2);
  expect(listFiles()).toEqual([]);
});

it('downloads two tiles at a time, and drops the queue on abort', async () => {
  const {simulator, viewColumns, listFiles} = await createCacheFixture();
  const controller = new AbortController();
  simulator.setTileServer(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    controller.abort();
    return {status: 200};
  });
  await viewColumns([1, 2, 3, 4], {signal: controller.signal});
  expect(listFiles()).toEqual(['5/1/7', '5/2/7']);
});

it('sends no request while offline', async () => {
  const {simulator, viewColumns} = await createCacheFixture();
  expect(await viewColumns([1], {isOnline: false})).toMatchObject({hasMissingTiles: true});
  expect(simulator.tileRequests).toEqual([]);
});

it('evicts the least recently viewed tile', async () => {
  const {viewColumns, listFiles} = await createCacheFixture();
  for (const column of [1, 2, 1, 3]) {
    await viewColumns([column], {maxByteLength: 2 * PNG_TILE.length});
  }
  expect(listFiles()).toEqual(['5/1/7', '5/3/7']);
});

it('evicts tiles when the limit is lowered', async () => {
  const {context, viewColumns, listFiles} = await createCacheFixture();
  await viewColumns([1, 2, 3]);
  await viewColumns([2]);
  expect(await trimTileCache(context, PNG_TILE.length + 1)).toBe(PNG_TILE.length);
  expect(listFiles()).toEqual(['5/2/7']);
});

it('downloads a tile again after the system has removed its file', async () => {
  const {simulator, viewColumns, listFiles} = await createCacheFixture();
  await viewColumns([1]);
  simulator.disk.removePath(`${DIRECTORY}/5/1/7`);
  await viewColumns([1]);
  expect(listFiles()).toEqual(['5/1/7']);
});

it('reports an empty cache after the system has removed its directory', async () => {
  const {context, simulator, viewColumns} = await createCacheFixture();
  await viewColumns([1]);
  simulator.disk.removePath(DIRECTORY);
  expect(await trimTileCache(context, Infinity)).toBe(0);
});

it('clears the files and the size', async () => {
  const {context, viewColumns, listFiles} = await createCacheFixture();
  await viewColumns([1, 2]);
  await clearTileCache(context);
  expect(listFiles()).toEqual([]);
  expect(await trimTileCache(context, Infinity)).toBe(0);
});
