import {listProjects} from '@/database/projectRepository';
import {validateContent} from '@/domain/record/validation';
import {isCodeAllowed} from '@/domain/taxonomy/options';
import {buildProject} from '@/services/projects';
import {createTestContext} from '../../tests/support/createTestContext';
import {createSampleProject} from './createSampleProject';
import {generateFootprints} from './generateFootprints';
import {generateRecords} from './generateRecords';

const project = buildProject({name: 'Ward 4', surveyorLabel: 'Team A'});
const records = generateRecords(project, generateFootprints(200));

test('the seed determines the footprints', () => {
  expect(generateFootprints(20, 7)).toEqual(generateFootprints(20, 7));
  expect(generateFootprints(20, 7)).not.toEqual(generateFootprints(20, 8));
});

test('generated records pass validation', () => {
  expect(records.flatMap(record => [...validateContent(record)])).toEqual([]);
});

test('each generated code is allowed under its parent', () => {
  const disallowedValues = records.flatMap(({attributes}) =>
    Object.entries(attributes).filter(([key, {code}]) => !isCodeAllowed(attributes, key, code)),
  );
  expect(disallowedValues).toEqual([]);
});

test('each record of the sample project is linked to its own footprint', async () => {
  const {context} = await createTestContext();
  await createSampleProject(context, {footprintCount: 100, recordCount: 60});
  expect(await listProjects(context.database)).toMatchObject([
    {footprintCount: 100, recordCount: 60, surveyedFootprintCount: 60},
  ]);
});
