import {writeRecords} from '@/database/recordRepository';
import {createProject} from '@/services/projects';
import {buildRecord} from '@/services/records/buildRecord';
import {buildAttributes} from '../buildAttributes';
import {offsetCoordinate, ORIGIN} from '../map/mapFixtures';

export const SEED_TIME = Date.parse('2024-03-01T12:00');

/** CR/LFINF/H:3/RES */
export const CONCRETE_FIELDS = {
  material_type: 'CR',
  lateral_system: 'LFINF',
  storeys_above_ground: {code: 'HEX', num1: 3},
  occupancy_type: 'RES',
};

/**
 * Creates "Ward 4" with one record for each sample, numbered from 1, a second and 10 m apart.
 * A sample overrides properties of its record. Its `fields` are passed to `buildAttributes`.
 */
export async function seedRecords(context, samples) {
  const project = await createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'});
  const records = samples.map(({fields = {}, exposure, damage, ...overrides}, index) => {
    const record = buildRecord(project, index + 1, {
      ...offsetCoordinate(ORIGIN, {eastM: index * 10}),
      locationSource: 'crosshair',
      deviceAccuracyM: null,
    });
    return {
      ...record,
      attributes: buildAttributes(fields),
      exposure: {...record.exposure, ...exposure},
      damage: {...record.damage, ...damage},
      createdAt: SEED_TIME + index * 1000,
      updatedAt: SEED_TIME + index * 1000,
      ...overrides,
    };
  });
  await context.database.runTransaction(transaction => writeRecords(transaction, records));
  return {project, records};
}
