import {
  MAX_FEATURE_MARKER_COUNT,
  MAX_FEATURE_PART_COUNT,
  MAX_RECORD_MARKER_COUNT,
} from '@/constants/map';
import {writeRecords} from '@/database/recordRepository';
import {getVisibleBounds} from '@/domain/geometry/webMercator';
import {isInBounds} from '@/domain/map/bounds';
import {resolveMapPress} from '@/domain/map/hitTest';
import {createTestContext} from '../../../tests/support/createTestContext';
import {
  buildFeature,
  buildHouses,
  buildSquare,
  buildSquareRing,
  getHouseCenter,
  listBuildings,
  matchCoordinate,
  offsetCoordinate,
  ORIGIN,
  toPosition,
} from '../../../tests/support/map/mapFixtures';
import {seedMapProject} from '../../../tests/support/map/seedMapProject';
import {buildRecord} from '../records/buildRecord';
import {setRecordsDeleted} from '../records/setRecordsDeleted';
import {loadMapContent} from './loadMapContent';

const MAP_SIZE = {width: 400, height: 700};
const DISTANT_COORDINATE = offsetCoordinate(ORIGIN, {eastM: 2000});
const ZONE_LAYER = {role: 'zones', features: [buildFeature(buildSquare(ORIGIN, 5000))]};

const countRecords = clusters => clusters.reduce((sum, cluster) => sum + cluster.recordCount, 0);

async function createFixture(scenario = {}) {
  const {context, simulator} = await createTestContext();
  const project = await seedMapProject(context, simulator, scenario);

  function loadContent(zoom = 19, center = ORIGIN) {
    const camera = {center, zoom};
    return loadMapContent(context, project.id, {
      camera,
      bounds: getVisibleBounds(camera, MAP_SIZE),
    });
  }

  /** Writes `sideCount` by `sideCount` records around ORIGIN. */
  function writeRecordGrid(sideCount, spacingM) {
    const records = Array.from({length: sideCount ** 2}, (_, index) => {
      const eastM = ((index % sideCount) - sideCount / 2) * spacingM;
      const northM = (Math.floor(index / sideCount) - sideCount / 2) * spacingM;
      const coordinate = offsetCoordinate(ORIGIN, {eastM, northM});
      return buildRecord(project, index + 1, {
        ...coordinate,
        locationSource: 'crosshair',
        deviceAccuracyM: null,
      });
    });
    return writeRecords(context.database, records);
  }

  return {context, simulator, project, loadContent, writeRecordGrid};
}

describe('features', () => {
  test('omits hidden layers and features outside the viewport', async () => {
    const features = [ORIGIN, DISTANT_COORDINATE].map(center =>
      buildFeature(buildSquare(center, 8)),
    );
    const {loadContent} = await createFixture({layers: [{features}, {features, isVisible: false}]});

    expect(await loadContent()).toMatchObject({
      parts: [{layer: {isVisible: true}}],
      isTruncated: false,
    });
  });

  test('splits collections and Multi forms into their visible parts, and keeps holes', async () => {
    const positions = [ORIGIN, DISTANT_COORDINATE].map(toPosition);
    const courtyardRings = [buildSquareRing(ORIGIN, 20), buildSquareRing(ORIGIN, 5)];
    const geometries = [
      {
        type: 'MultiPolygon',
        coordinates: [[buildSquareRing(DISTANT_COORDINATE, 20)], courtyardRings],
      },
      {type: 'MultiLineString', coordinates: [positions]},
      {type: 'MultiPoint', coordinates: positions},
    ];
    const {loadContent} = await createFixture({
      layers: [{features: [buildFeature({type: 'GeometryCollection', geometries})]}],
    });

    const {parts} = await loadContent();

    expect(parts.map(part => `${part.partIndex} ${part.geometry.type}`)).toEqual([
      '1 Polygon',
      '2 LineString',
      '3 Point',
    ]);
    expect(parts[0].geometry.coordinates).toHaveLength(2);
  });

  test('puts zones under footprints', async () => {
    const {loadContent} = await createFixture({houseCount: 1, layers: [ZONE_LAYER]});

    expect((await loadContent()).parts.map(part => part.layer.role)).toEqual([
      'zones',
      'footprints',
    ]);
  });

  test('past the cap, keeps a small layer and the features nearest the centre', async () => {
    const {loadContent} = await createFixture({houseCount: 700, layers: [ZONE_LAYER]});

    const content = await loadContent(11, getHouseCenter(699));

    const getRoleAt = index => resolveMapPress(content, getHouseCenter(index), 19).part.layer.role;
    expect(content.isTruncated).toBe(true);
    expect(content.parts).toHaveLength(MAX_FEATURE_PART_COUNT);
    expect([100, 101, 699].map(getRoleAt)).toEqual(['zones', 'footprints', 'footprints']);
  });

  test('is not truncated exactly at the cap', async () => {
    const {loadContent} = await createFixture({houseCount: MAX_FEATURE_PART_COUNT});

    expect((await loadContent(11)).isTruncated).toBe(false);
  });

  test.each([
    ['MultiPolygon', house => house.geometry.coordinates, MAX_FEATURE_PART_COUNT],
    ['MultiPoint', house => house.geometry.coordinates[0][0], MAX_FEATURE_MARKER_COUNT],
  ])('caps the parts of one %s', async (type, getCoordinates, expectedCount) => {
    const geometry = {type, coordinates: buildHouses(700).map(getCoordinates)};
    const {loadContent} = await createFixture({layers: [{features: [buildFeature(geometry)]}]});

    const {parts, isTruncated} = await loadContent(11);

    expect([parts.length, isTruncated]).toEqual([expectedCount, true]);
  });

  test('caps the amount of geometry that it reads from a layer', async () => {
    const coordinates = Array.from({length: 20_000}, (_, index) =>
      toPosition(offsetCoordinate(ORIGIN, {eastM: index / 7, northM: index / 9})),
    );
    const features = Array(6).fill(buildFeature({type: 'LineString', coordinates}));
    const {loadContent} = await createFixture({layers: [{features}]});

    const {parts, isTruncated} = await loadContent();

    expect(parts.length).toBeGreaterThan(0);
    expect(parts.length).toBeLessThan(features.length);
    expect(isTruncated).toBe(true);
  });

  test('a footprint with a draft and a complete record is a draft', async () => {
    const house = getHouseCenter(0);
    const {loadContent} = await createFixture({houseCount: 1, drafts: [house], buildings: [house]});

    expect((await loadContent()).parts).toMatchObject([{status: 'draft'}]);
  });
});

describe('records', () => {
  test('omits deleted records, other projects and records outside the viewport', async () => {
    const {context, simulator, project, loadContent} = await createFixture({
      houseCount: 1,
      buildings: [getHouseCenter(0), ORIGIN, DISTANT_COORDINATE],
    });
    const [deleted] = await listBuildings(context, project.id);
    await setRecordsDeleted(context, {
      projectId: project.id,
      recordIds: [deleted.id],
      isDeleted: true,
    });
    await seedMapProject(context, simulator, {buildings: [ORIGIN]});

    expect(await loadContent()).toMatchObject({
      parts: [{status: null}],
      clusters: [{recordCount: 1, coordinate: ORIGIN, firstRecord: {sequenceNumber: 2}}],
    });
  });

  test.each([2, 8, 12.7, 14])('counts every record once at zoom %d', async zoom => {
    const {loadContent, writeRecordGrid} = await createFixture();
    await writeRecordGrid(20, 100);

    expect(countRecords((await loadContent(zoom)).clusters)).toBe(400);
  });

  test('a pan changes no cluster that stays in view', async () => {
    const {loadContent, writeRecordGrid} = await createFixture();
    await writeRecordGrid(30, 100);
    const center = offsetCoordinate(ORIGIN, {eastM: 333, northM: 777});
    const nextBounds = getVisibleBounds({center, zoom: 15}, MAP_SIZE);

    const expectedClusters = (await loadContent(15)).clusters.filter(cluster =>
      isInBounds(cluster.coordinate, nextBounds),
    );

    expect(expectedClusters.length).toBeGreaterThan(20);
    expect((await loadContent(15, center)).clusters).toEqual(
      expect.arrayContaining(expectedClusters),
    );
  });

  test('records around a cell corner form one cluster', async () => {
    const corner = {lat: 0, lon: 0};
    const [draft, ...buildings] = [-30, 10, 20].map(distanceM =>
      offsetCoordinate(corner, {eastM: distanceM, northM: distanceM}),
    );
    const {loadContent} = await createFixture({drafts: [draft], buildings});

    expect((await loadContent(12, corner)).clusters).toMatchObject([
      {recordCount: 3, draftCount: 1, coordinate: matchCoordinate(corner)},
    ]);
  });

  test('clusters at street zoom when the points exceed the cap', async () => {
    const {loadContent, writeRecordGrid} = await createFixture();
    await writeRecordGrid(20, 4);

    const {clusters} = await loadContent();

    expect(clusters.length).toBeLessThan(MAX_RECORD_MARKER_COUNT);
    expect(countRecords(clusters)).toBe(400);
  });

  test.each([10, 19])('finds records on both sides of the antimeridian at zoom %d', async zoom => {
    const buildings = [179.9999, -179.9999].map(lon => ({lat: -16.8, lon}));
    const {loadContent} = await createFixture({buildings});

    expect(countRecords((await loadContent(zoom, buildings[0])).clusters)).toBe(2);
  });
});

test.each([12, 19])('every query at zoom %d searches an index', async zoom => {
  const {context, project} = await createFixture({houseCount: 3, buildings: [ORIGIN]});
  const planSteps = [];
  const explainingExecutor = {
    async execute(sql, parameters) {
      const rows = await context.database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...rows.map(row => row.detail));
      return context.database.execute(sql, parameters);
    },
  };
  const database = {runTransaction: action => action(explainingExecutor)};
  const camera = {center: ORIGIN, zoom};

  await loadMapContent({database}, project.id, {
    camera,
    bounds: getVisibleBounds(camera, MAP_SIZE),
  });

  const plan = planSteps.join('\n');
  expect(plan).not.toMatch(/SCAN (records|features)/);
  expect(plan).toMatch(/COVERING INDEX records_by_position \(.*lat>\? AND lat<\?\)/);
  expect(plan).toMatch(/COVERING INDEX features_by_position \(.*south>\? AND south<\?\)/);
});
