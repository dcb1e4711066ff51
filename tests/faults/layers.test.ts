import {getProject} from '@/database/projectRepository';
import {editLayer} from '@/services/layers/editLayer';
import {removeLayer} from '@/services/layers/removeLayer';
import {loadStreetTiles, trimTileCache} from '@/services/tileCache/streetTileCache';
import {FAULT_KINDS} from '../../dev/standIns/core/NativeBridge';
import {injectFaultAtEveryCall} from '../support/injectFaultAtEveryCall';
import {createLayerFixture, describeLayerStorage} from '../support/layers/createLayerFixture';
import {buildMbtiles, buildTileArchive, PNG_TILE, SITE_TILE} from '../support/layers/rasterFiles';
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildPlacemark,
  buildSquare,
  buildZip,
  SITE,
} from '../support/layers/vectorFiles';

const TILES = [SITE_TILE, {z: 0, x: 0, y: 0}];
/** The skipped features put the two footprints in separate batches. */
const FOOTPRINTS = buildGeoJson([
  buildFeature(buildSquare(SITE, 0.001), {name: 'block'}),
  ...Array(2000).fill(null),
  buildFeature(buildSquare(), {name: 'house'}),
]);

/** Omits ids, so that the states of separate devices are comparable. */
async function describeState({context, simulator}, projectId) {
  const {files, ...counts} = await describeLayerStorage({context, simulator});
  return {
    ...counts,
    fileSizes: files.map(path => simulator.disk.readFile(path).length),
    hasDefaultBaseMap: (await getProject(context.database, projectId)).activeBaseLayerId === 'road',
    layers: await context.database.execute('SELECT kind, role, is_published FROM layers'),
    links: await context.database.execute(
      'SELECT footprint_id, footprint_properties, plan_area_m2 FROM records',
    ),
  };
}

describe.each(FAULT_KINDS)('%s at each storage call', kind => {
  it.each([
    ['GeoJSON import', null, ({importFile}) => importFile(FOOTPRINTS)],
    [
      'KMZ import',
      null,
      ({importFile}) => importFile(buildZip({'doc.kml': buildKml(buildPlacemark('School'))})),
    ],
    ['MBTiles import', null, async ({importFile}) => importFile(await buildMbtiles(TILES))],
    ['tile archive import', null, ({importFile}) => importFile(buildTileArchive(TILES))],
    ['vector removal', FOOTPRINTS, ({context, layer}) => removeLayer(context, layer.id)],
    [
      'raster removal',
      buildTileArchive(TILES),
      ({context, layer}) => removeLayer(context, layer.id),
    ],
    [
      'a role change',
      FOOTPRINTS,
      ({context, layer}) => editLayer(context, layer.id, {role: 'zones'}),
    ],
  ])(
    'during %s leaves the old state after a failure and the new one otherwise',
    async (_, existingLayerFile, act) => {
      async function arrangeProject(testContext?) {
        const fixture = await createLayerFixture(testContext);
        await fixture.saveRecord();
        return {
          ...fixture,
          layer: existingLayerFile && (await fixture.importFile(existingLayerFile)),
        };
      }
      const reference = await arrangeProject();
      const oldState = await describeState(reference, reference.project.id);
      await act(reference);
      const newState = await describeState(reference, reference.project.id);
      expect(newState).not.toEqual(oldState);

      await injectFaultAtEveryCall(kind, {
        arrange: arrangeProject,
        act: (_testContext, fixture) => act(fixture),
        async assert(testContext, {project}, error) {
          expect(await describeState(testContext, project.id)).toEqual(error ? oldState : newState);
        },
      });
    },
  );

  it('during a street tile download leaves only whole tiles that can be evicted', () =>
    injectFaultAtEveryCall(kind, {
      arrange: async () => null,
      act: ({context}) =>
        loadStreetTiles(context, TILES, {maxByteLength: PNG_TILE.length, isOnline: true}),
      async assert({context, simulator: {disk}}) {
        for (const path of disk.listFilesRecursively('/app/cache')) {
          expect(disk.readFile(path)).toEqual(PNG_TILE);
        }
        await trimTileCache(context, 0);
        expect(disk.listFilesRecursively('/app/cache')).toEqual([]);
      },
    }));
});
