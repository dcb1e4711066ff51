import {readFileSync} from 'node:fs';
import path from 'node:path';
import {listFavourites} from '@/database/favouriteRepository';
import {listLayers} from '@/database/layerRepository';
import {restoreSurvey} from '../../../tests/support/import/testSurvey';

// Users keep exports as backups, so this file must never be regenerated. A new format adds another.
const FORMAT_1_PATH = path.join(__dirname, '../../../tests/fixtures/lintel-format-1.zip');

test('an export in format 1 is restored whole', async () => {
  const survey = await restoreSurvey(new Uint8Array(readFileSync(FORMAT_1_PATH)));

  const {database} = survey.context;
  expect(survey.source).toMatchObject({name: 'Ward 4', notices: []});
  expect(await survey.listRecords()).toMatchObject([
    {
      sequenceNumber: 1,
      surveyorLabel: 'Team A',
      taxonomyString: 'CR/LFINF/H:3/RES+RES6',
      exposure: {
        replacementCost: 450.5,
        currency: 'VES',
        nightOccupants: 6,
        isPlanAreaTyped: false,
      },
      damage: {damageLevel: 'none', notes: 'Sin grietas'},
      comment: 'Panadería',
      footprintProperties: {id: 101},
      createdAt: Date.parse('2027-01-04T12:00:00Z'),
      updatedAt: Date.parse('2027-01-04T12:00:01Z'),
      exportState: 'exported',
    },
    {sequenceNumber: 2, comment: 'Restored'},
  ]);
  expect(await survey.readState()).toMatchObject({
    photos: [{caption: 'Front'}],
    deletions: [{kind: 'record'}],
    revokedDeletions: [{kind: 'record'}],
  });
  expect(await listLayers(database, survey.projectId)).toMatchObject([
    {name: 'Houses', role: 'footprints', featureCount: 3},
    {name: 'Zones', role: 'zones', isVisible: false},
    {name: 'Imagery', tileCount: 1},
  ]);
  expect(await listFavourites(database)).toMatchObject([{name: 'RC frame'}]);
});
