import {getProject, setProjectBaseLayer} from '@/database/projectRepository';
import {
  createLayerFixture,
  describeLayerStorage,
  EMPTY_STORAGE,
} from '../../../tests/support/layers/createLayerFixture';
import {buildTileArchive, SITE_TILE} from '../../../tests/support/layers/rasterFiles';
import {buildSquare} from '../../../tests/support/layers/vectorFiles';
import {removeLayer} from './removeLayer';

const RASTER = buildTileArchive([SITE_TILE]);

const getBaseLayerId = async ({context, project}) =>
  (await getProject(context.database, project.id)).activeBaseLayerId;

it.each([
  ['features', JSON.stringify(buildSquare())],
  ['tiles', RASTER],
])('removes the %s of the layer', async (_, content) => {
  const fixture = await createLayerFixture();
  await removeLayer(fixture.context, (await fixture.importFile(content)).id);
  expect(await describeLayerStorage(fixture)).toEqual(EMPTY_STORAGE);
});

it('falls back to the newest remaining raster, and then to the road map', async () => {
  const fixture = await createLayerFixture();
  const firstLayer = await fixture.importFile(RASTER);
  await removeLayer(fixture.context, (await fixture.importFile(RASTER)).id);
  expect(await getBaseLayerId(fixture)).toBe(firstLayer.id);
  await removeLayer(fixture.context, firstLayer.id);
  expect(await getBaseLayerId(fixture)).toBe('road');
});

it('keeps the base map when an inactive raster is removed', async () => {
  const fixture = await createLayerFixture();
  const layer = await fixture.importFile(RASTER);
  await setProjectBaseLayer(fixture.context.database, fixture.project.id, 'aerial');
  await removeLayer(fixture.context, layer.id);
  expect(await getBaseLayerId(fixture)).toBe('aerial');
});
