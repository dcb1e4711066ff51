import {DEFAULT_EXPORT_OPTIONS} from '@/domain/defaultExportOptions';
import {exportProject} from '@/services/projectExport/exportProject';
import {createProject} from '@/services/projects';
import {saveSampleRecord, type SampleRecord} from '../../../dev/sampleData/saveSampleRecord';
import {createTestContext} from '../createTestContext';
import {openExport} from './openExport';

const WARD_4 = {name: 'Ward 4', surveyorLabel: 'Team A'};

export async function seedProject(environment, samples: SampleRecord[], names = WARD_4) {
  const project = await createProject(environment.context, names);
  const records = [];
  for (const sample of samples) {
    records.push(await saveSampleRecord(environment, project.id, sample));
  }
  return {project, records};
}

/** Creates a device with one project that holds `samples`. */
export async function createExportFixture(
  samples: SampleRecord[],
  {names = WARD_4, operatingSystem = 'android'} = {},
) {
  const testContext = await createTestContext({operatingSystem});
  const {project, records} = await seedProject(testContext, samples, names);

  async function runExport(options = {}, operation = {}) {
    const {context, simulator} = testContext;
    const allOptions = {...DEFAULT_EXPORT_OPTIONS, ...options};
    const {archivePath} = await exportProject(context, project.id, allOptions, operation);
    return openExport(simulator.disk.readFile(archivePath));
  }

  return {...testContext, project, records, runExport};
}

export async function exportSamples(samples: SampleRecord[], options = {}) {
  return (await createExportFixture(samples)).runExport(options);
}
