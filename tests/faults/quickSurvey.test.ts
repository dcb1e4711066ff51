import {listFavourites, setFavouriteUsedAt} from '@/database/favouriteRepository';
import {createFavourite} from '@/services/favourites';
import {saveQuickSurvey} from '@/services/records/saveQuickSurvey';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import {FAULT_KINDS} from '../../dev/standIns/core/NativeBridge';
import {injectFaultAtEveryCall} from '../support/injectFaultAtEveryCall';
import {COMPLETE_ATTRIBUTES, getHouseCenter, listBuildings} from '../support/map/mapFixtures';
import {seedMapProject} from '../support/map/seedMapProject';

const HOUSES = [0, 1, 2].map(getHouseCenter);

describe.each(FAULT_KINDS)('%s at each storage call', faultKind => {
  test('a quick survey saves all of its records and its favourite use, or nothing', async () => {
    const outcomes = new Set();
    await injectFaultAtEveryCall(faultKind, {
      async arrange({context, simulator}) {
        const project = await seedMapProject(context, simulator, {houseCount: 3});
        const favourite = await createFavourite(context, 'RC frame', COMPLETE_ATTRIBUTES);
        await setFavouriteUsedAt(context.database, favourite.id, 0);
        return {
          projectId: project.id,
          source: {kind: 'favourite', favourite},
          locations: HOUSES.map(center => ({
            ...center,
            locationSource: 'footprint',
            deviceAccuracyM: null,
          })),
        };
      },
      act: ({context}, survey) => saveQuickSurvey(context, survey),
      async assert({context}, {projectId}, error) {
        const isSaved = error === undefined;
        const [favourite] = await listFavourites(context.database);
        expect(await listBuildings(context, projectId)).toHaveLength(isSaved ? 3 : 0);
        expect(favourite.usedAt > 0).toBe(isSaved);
        outcomes.add(isSaved);
      },
    });
    expect(outcomes).toEqual(new Set([false, true]));
  });

  test('its Undo removes all of the records or none', () =>
    injectFaultAtEveryCall(faultKind, {
      async arrange({context, simulator}) {
        const {id: projectId} = await seedMapProject(context, simulator, {buildings: HOUSES});
        const records = await listBuildings(context, projectId);
        return {projectId, recordIds: records.map(record => record.id), isDeleted: true};
      },
      act: ({context}, deletion) => setRecordsDeleted(context, deletion),
      async assert({context}, {projectId}, error) {
        expect(await listBuildings(context, projectId)).toHaveLength(error ? 3 : 0);
      },
    }));
});
