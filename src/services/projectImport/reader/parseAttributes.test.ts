import {
  createEmptyGemDatabase,
  fillGemDatabase,
  listNotices,
} from '../../../../tests/support/import/gemDatabases';
import {restoreSurvey} from '../../../../tests/support/import/testSurvey';

let emptyDatabase;

beforeAll(async () => {
  emptyDatabase = await createEmptyGemDatabase();
});

test.each([
  [{STORY_AG_1: 4}, 'H:4', []],
  [{STORY_AG_1: 5, STORY_AG_2: 3}, 'HBET:3,5', []],
  [{STORY_AG_Q: 'HEX', STORY_AG_1: 2.5}, 'H:3', ['adjusted STORY_AG_1 2.5']],
  [{STORY_AG_Q: 'HEX', STORY_AG_1: 2, STORY_AG_2: 6}, 'H:2', ['dropped STORY_AG_2 6']],
  [{STORY_AG_Q: 'HBET', STORY_AG_1: 2, STORY_AG_2: 2}, 'H:2', ['adjusted STORY_AG_Q HBET']],
  [{STORY_AG_Q: 'HBET', STORY_AG_2: 2}, 'HAPP:2', ['adjusted STORY_AG_Q HBET']],
  [
    {STORY_AG_Q: 'HEX', STORY_AG_1: 'two'},
    '',
    ['dropped STORY_AG_Q HEX', 'dropped STORY_AG_1 two'],
  ],
  [{STORY_AG_Q: 'H99', STORY_AG_1: 2}, '', ['dropped STORY_AG_1 2']],
  [
    {
      STORY_AG_1: 1,
      STORY_BG_Q: 'HEX',
      STORY_BG_1: 0,
      HT_GR_GF_Q: 'HAPP',
      HT_GR_GF_1: 75,
      SLOPE: 10,
    },
    'H:1+HBEX:0+HFAPP:0.75+HD:10',
    [],
  ],
  [{SLOPE: 10}, '', ['dropped SLOPE 10']],
  [{YR_BUILT_1: 85}, '', ['dropped YR_BUILT_1 85']],
  [{MAT_TYPE_L: 'CR', MAT_TYPE_T: 'W'}, 'DX/CR/DY/W', []],
  [{MAT_TYPE_L: 'W', MAT_TYPE_T: 'W', MAT_TECH_L: 'ADO'}, 'W', ['dropped MAT_TECH_L ADO']],
  [{MAT_TYPE_L: 'GLASS'}, '', ['dropped MAT_TYPE_L GLASS']],
  [{LLRS_L: 'LFM', LLRS_DCT_L: 'D99'}, 'LFM', []],
  [{OCCUPCY_DT: ' res1 '}, 'RES+RES1', []],
  [{STR_HZIR_P: 'TOR'}, 'IRIR+IRPP:TOR+IRPS:IRN', []],
  [{STR_HZIR_P: 'IRN'}, '', ['dropped STR_HZIR_P IRN']],
  [
    {SOURCE: 'OFFICE', LLRS_QUAL: 'OF', YR_RETRO: 2001},
    '',
    ['retained SOURCE OFFICE', 'retained LLRS_QUAL OF', 'retained YR_RETRO 2001'],
  ],
  [
    {SAMPLE_GRP: 'GRP9', DIRECT_1: 1e12},
    '',
    ['dropped SAMPLE_GRP GRP9', 'dropped DIRECT_1 1000000000000'],
  ],
])('the columns %j give "%s" and the notices %j', async (columns, taxonomyString, notices) => {
  const survey = await restoreSurvey(await fillGemDatabase(emptyDatabase, {GEM_OBJECT: [columns]}));

  expect(await survey.listRecords()).toMatchObject([{taxonomyString}]);
  expect(listNotices(survey)).toEqual(notices);
});
