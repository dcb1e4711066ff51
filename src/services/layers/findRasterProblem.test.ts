import {createLayerFixture} from '../../../tests/support/layers/createLayerFixture';
import {buildTileArchive, SITE_TILE} from '../../../tests/support/layers/rasterFiles';
import {SITE} from '../../../tests/support/layers/vectorFiles';
import {resolveStoredPath} from '../files/paths';
import {findRasterProblem} from './findRasterProblem';

it.each([
  [null, 'on the raster', SITE],
  ['mirrored', 'on its mirror image', {...SITE, lat: -SITE.lat}],
  ['outsideProject', 'elsewhere', {lat: 0, lon: 0}],
])('returns %s if the only record lies %s', async (expectedProblem, _, coordinate) => {
  const {context, importFile, saveRecord} = await createLayerFixture();
  const layer = await importFile(buildTileArchive([SITE_TILE]));
  await saveRecord({coordinate});
  expect(await findRasterProblem(context, layer)).toBe(expectedProblem);
});

it('returns tilesMissing once the directory is gone', async () => {
  const {context, platform, simulator, importFile} = await createLayerFixture();
  const layer = await importFile(buildTileArchive([SITE_TILE]));
  expect(await findRasterProblem(context, layer)).toBeNull();
  simulator.disk.removePath(resolveStoredPath(platform.fileSystem, layer.sourcePath));
  expect(await findRasterProblem(context, layer)).toBe('tilesMissing');
});
