import {writeRecords} from '@/database/recordRepository';
import {toPortableRecord} from '@/domain/record/toPortableRecord';
import {buildAttributes} from '../../../tests/support/buildAttributes';
import {
  createExportFixture,
  exportSamples,
} from '../../../tests/support/export/createExportFixture';
import {setRecordsDeleted} from '../records/setRecordsDeleted';

const THREE_STOREYS = {storeys_above_ground: {code: 'HEX', num1: 3}};

test.each([
  [
    'the axes as _L and _T',
    {material_type_x: 'CR', material_type_y: 'S'},
    {MAT_TYPE_L: 'CR', MAT_TYPE_T: 'S'},
  ],
  ['an unset field as NULL', {}, {MAT_TYPE_L: null, STORY_AG_Q: null, COMMENTS: null}],
  [
    'MAT99 for a lateral system without a material',
    {lateral_system_x: 'LWAL'},
    {MAT_TYPE_L: 'MAT99', MAT_TYPE_T: null},
  ],
  ['unknown ductility as D99', {lateral_system: 'LWAL', ductility: 'DU99'}, {LLRS_DCT_L: 'D99'}],
  [
    'informal housing as RES99',
    {occupancy_type: 'RES', occupancy_detail: 'RES6'},
    {OCCUPCY_DT: 'RES99'},
  ],
  [
    'a single year in both columns',
    {construction_year: {code: 'YPRE', num1: 1939}},
    {YR_BUILT_1: 1939, YR_BUILT_2: 1939},
  ],
  [
    'the slope as a bare number',
    {...THREE_STOREYS, ground_slope: {code: 'HD', num1: 12}},
    {SLOPE: 12},
  ],
  [
    'the ground floor height in centimetres',
    {...THREE_STOREYS, ground_floor_height: {code: 'HFBET', num1: 0.57, num2: 1.2}},
    {HT_GR_GF_Q: 'HBET', HT_GR_GF_1: 57, HT_GR_GF_2: 120},
  ],
])('GEM_OBJECT stores %s', async (_description, fields, expectedColumns) => {
  const exported = await exportSamples([{attributes: buildAttributes(fields)}]);

  expect(exported.selectRows('SELECT * FROM GEM_OBJECT')).toMatchObject([expectedColumns]);
});

test('X is the longitude and Y the latitude', async () => {
  const exported = await exportSamples([{coordinate: {lat: 18.5, lon: -69.9}}]);

  expect(exported.selectRows('SELECT X, Y FROM GEM_OBJECT')).toEqual([{X: -69.9, Y: 18.5}]);
});

test('DATE_MADE is the local time of the last edit, so a correction wins a desktop merge', async () => {
  const {context, records, runExport} = await createExportFixture([{}]);
  const updatedAt = new Date(2026, 2, 9, 14, 5, 7, 250).getTime();
  await writeRecords(context.database, [{...records[0], updatedAt}]);

  expect((await runExport()).selectRows('SELECT DATE_MADE FROM GEM_OBJECT')).toEqual([
    {DATE_MADE: '2026-03-09 14:05:07'},
  ]);
});

test('a currency that GEM does not know is NULL in GED', async () => {
  const exported = await exportSamples([{exposure: {currency: 'VES'}}]);

  expect(exported.selectRows('SELECT CURRENCY FROM GED')).toEqual([{CURRENCY: null}]);
});

test('the damage level none becomes a note', async () => {
  const exported = await exportSamples([{damage: {damageLevel: 'none', notes: 'Repainted'}}]);

  expect(exported.selectRows('SELECT DAMAGE, COMMENTS FROM CONSEQUENCES')).toEqual([
    {DAMAGE: null, COMMENTS: 'No damage observed.\nRepainted'},
  ]);
});

test.each([
  ['complete', 'DG4'],
  ['slight', 'DG1'],
])(
  'a retained DG4 with the damage level %s is exported as %s',
  async (damageLevel, expectedGrade) => {
    const {context, records, runExport} = await createExportFixture([{damage: {damageLevel}}]);
    await writeRecords(context.database, [{...records[0], retainedGemValues: {DAMAGE: 'DG4'}}]);

    expect((await runExport()).selectRows('SELECT DAMAGE FROM CONSEQUENCES')).toEqual([
      {DAMAGE: expectedGrade},
    ]);
  },
);

test.each(['android', 'ios'])(
  'LINTEL_RECORD holds the whole record on %s',
  async operatingSystem => {
    const sample = {attributes: buildAttributes({plan_shape: 'PLFP'}), exposure: {currency: 'VES'}};
    const {records, runExport} = await createExportFixture([sample], {operatingSystem});

    const [{CONTENT}] = (await runExport()).selectRows('SELECT CONTENT FROM LINTEL_RECORD');

    expect(JSON.parse(CONTENT)).toEqual(toPortableRecord(records[0]));
  },
);

test('a deleted record is listed by its id only', async () => {
  const {context, project, records, runExport} = await createExportFixture([
    {comment: 'Confidential', photoCaptions: ['Confidential']},
  ]);
  await setRecordsDeleted(context, {
    projectId: project.id,
    recordIds: [records[0].id],
    isDeleted: true,
  });

  const exported = await runExport();

  expect(exported.selectRows('SELECT KIND, UID FROM LINTEL_DELETION')).toEqual([
    {KIND: 'record', UID: records[0].id},
  ]);
  expect(exported.readText('.db3')).not.toContain('Confidential');
  expect(exported.photoPaths).toEqual([]);
});

test('BUILDING_DECODE gives English labels', async () => {
  const exported = await exportSamples([{attributes: buildAttributes({material_type: 'MCF'})}]);

  expect(exported.selectRows('SELECT MAT_TYPE_L FROM BUILDING_DECODE')).toEqual([
    {MAT_TYPE_L: 'Masonry, confined'},
  ]);
});

test('a trigger signs a later edit with the current user', async () => {
  const exported = await exportSamples([{}]);

  exported.selectRows(`UPDATE SETTINGS SET VALUE = 'Office' WHERE KEY = 'CURRENT_USER'`);
  exported.selectRows(`UPDATE GEM_OBJECT SET OCCUPCY = 'COM'`);

  expect(exported.selectRows('SELECT USER_MADE, USER_CHNG FROM GEM_OBJECT')).toEqual([
    {USER_MADE: 'Team A', USER_CHNG: 'Office'},
  ]);
});
