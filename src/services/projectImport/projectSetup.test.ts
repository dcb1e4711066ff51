import {listFavourites} from '@/database/favouriteRepository';
import {listLayers} from '@/database/layerRepository';
import {setProjectBaseLayer} from '@/database/projectRepository';
import {createFavourite} from '@/services/favourites';
import {editLayer} from '@/services/layers/editLayer';
import {listDrawableRasters} from '@/services/layers/rasterFiles';
import {createTestContext} from '../../../tests/support/createTestContext';
import {
  addFootprints,
  createPackagedSurvey,
} from '../../../tests/support/import/createPackagedSurvey';
import {extractDatabase} from '../../../tests/support/import/editDatabase';
import {
  bindSurvey,
  createSurvey,
  importBytes,
  restoreSurvey,
} from '../../../tests/support/import/testSurvey';
import {COMPLETE_ATTRIBUTES, getHouseCenter} from '../../../tests/support/map/mapFixtures';

const getLayers = ({context, projectId}) => listLayers(context.database, projectId);
const getFavourites = ({context}) => listFavourites(context.database);
const omitLocalIdentity = ({id, originId, projectId, createdAt, sourcePath, ...layer}) => layer;

let lead;
let archive;

beforeAll(async () => {
  lead = await createPackagedSurvey();
  await lead.addRecord({coordinate: getHouseCenter(1)});
  archive = await lead.exportArchive({includesSetup: true});
});

test('a package restores its layers with their names, roles, colours and order', async () => {
  const team = await restoreSurvey(archive);

  expect((await getLayers(team)).map(omitLocalIdentity)).toEqual(
    (await getLayers(lead)).map(omitLocalIdentity),
  );
  expect(await team.getProject()).toMatchObject({footprintCount: 3, surveyedFootprintCount: 1});
});

test('a package restores its raster as the base map', async () => {
  const team = await restoreSurvey(archive);

  const [raster] = await listDrawableRasters(team.context, team.projectId);
  expect(await team.getProject()).toMatchObject({activeBaseLayerId: raster.id});
});

test('a package restores its favourites', async () => {
  expect(await getFavourites(await restoreSurvey(archive))).toEqual(await getFavourites(lead));
});

test.each(['aerial', null])('the base map %s is restored', async activeBaseLayerId => {
  const survey = await createSurvey();
  await setProjectBaseLayer(survey.context.database, survey.projectId, activeBaseLayerId);

  const restored = await restoreSurvey(await survey.exportArchive());

  expect(await restored.getProject()).toMatchObject({activeBaseLayerId});
});

test('renamed layers are not added again, on either device', async () => {
  const team = await restoreSurvey(archive);
  for (const layer of await getLayers(team)) {
    await editLayer(team.context, layer.id, {name: `${layer.name} renamed`});
  }

  const plans = [
    await team.mergeArchive(archive),
    await lead.mergeArchive(await team.exportArchive({includesSetup: true})),
  ];

  expect(plans).toMatchObject(Array(2).fill({newLayerCount: 0, newFavouriteCount: 0}));
  expect(await getLayers(team)).toHaveLength(3);
  expect(await getFavourites(team)).toHaveLength(1);
});

test('a layer or favourite that this device created separately is not duplicated', async () => {
  const team = await createSurvey();
  await addFootprints(team);
  await createFavourite(team.context, 'RC frame', COMPLETE_ATTRIBUTES);

  await team.mergeArchive(archive);

  expect((await getLayers(team)).map(layer => layer.name)).toEqual(['Houses', 'Zones', 'Imagery']);
  expect(await getFavourites(team)).toHaveLength(1);
});

test('without the setup, a restored project has its records and the default base map', async () => {
  const device = await createTestContext();

  const team = bindSurvey(
    device,
    (await importBytes(device, archive, {includesSetup: false})).projectId,
  );

  expect([await getLayers(team), await getFavourites(team)]).toEqual([[], []]);
  expect(await team.getProject()).toMatchObject({recordCount: 1, activeBaseLayerId: 'road'});
});

test('the database of a package, imported alone, reports its missing layers', async () => {
  const team = await restoreSurvey(extractDatabase(archive));

  expect(team.source.notices).toMatchObject(
    ['Houses', 'Zones', 'Imagery'].map(value => ({reason: 'layerMissing', value})),
  );
  expect(await team.listRecords()).toHaveLength(1);
});

test('a raster whose tiles are missing is left out of the package', async () => {
  const survey = await createPackagedSurvey();
  const [raster] = await listDrawableRasters(survey.context, survey.projectId);
  survey.simulator.disk.removePath(
    `${survey.platform.fileSystem.documentDirectory}/${raster.sourcePath}`,
  );

  const team = await restoreSurvey(await survey.exportArchive({includesSetup: true}));

  expect((await getLayers(team)).map(layer => layer.name)).toEqual(['Houses', 'Zones']);
});
