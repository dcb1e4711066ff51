import {unzipSync, zipSync} from 'fflate';
import {generateJpeg} from '../../../dev/standIns/images/generateJpeg';
import {generatePng} from '../../../dev/standIns/images/generatePng';
import {
  editArchivedDatabase,
  editDatabase,
  extractDatabase,
  findDatabasePath,
  insertRow,
  selectRows,
} from './editDatabase';
import {createSurvey} from './testSurvey';

const MERGED_TABLE_KEYS = {
  GEM_PROJECT: 'PROJ_UID',
  GEM_OBJECT: 'OBJ_UID',
  MEDIA_DETAIL: 'MEDIA_UID',
  GED: 'GED_UID',
  CONSEQUENCES: 'CONSEQ_UID',
};

export const buildUid = (number: number) =>
  `00000000-0000-4000-a000-${String(number).padStart(12, '0')}`;

export const PROJECT_UID = buildUid(900);
const AUDIT = {
  DATE_MADE: '2016-05-04 10:00:00',
  USER_MADE: 'Ana',
  DATE_CHNG: '2016-05-04 10:00:00',
  USER_CHNG: 'Ana',
};

/** Returns GEM's schema without rows, made from an export by dropping the extra tables. */
export async function createEmptyGemDatabase() {
  const archive = await (await createSurvey()).exportArchive();
  return editDatabase(extractDatabase(archive), database => {
    for (const {name} of selectRows(
      database,
      "SELECT name FROM sqlite_master WHERE name LIKE 'LINTEL%'",
    )) {
      database.run(`DROP TABLE ${name}`);
    }
    database.run('DELETE FROM SETTINGS; DELETE FROM GEM_PROJECT');
  });
}

/** Inserts rows by table name. Row N of a table gets id N and belongs to building 1 by default. */
export function fillGemDatabase(emptyDatabase: Uint8Array, {isAndroid = false, ...rowsByTable}) {
  const tables = {GEM_PROJECT: [{PROJ_UID: PROJECT_UID, PROJ_NAME: 'Quito 2016'}], ...rowsByTable};
  const childDefaults = {GEMOBJ_UID: buildUid(1), ...AUDIT};
  const buildDefaults = (number: number) => ({
    GEM_PROJECT: {PROJ_DATE: '2016-05-01 00:00:00', ...AUDIT},
    GEM_OBJECT: {
      OBJ_UID: buildUid(number),
      PROJ_UID: PROJECT_UID,
      X: -78.5,
      Y: -0.2 * number,
      ...AUDIT,
    },
    GED: {GED_UID: buildUid(100 + number), ...childDefaults},
    CONSEQUENCES: {CONSEQ_UID: buildUid(200 + number), ...childDefaults},
    MEDIA_DETAIL: {MEDIA_UID: buildUid(300 + number), ...childDefaults},
  });
  return editDatabase(emptyDatabase, database => {
    database.run(
      isAndroid
        ? 'CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)'
        : 'DROP TABLE IF EXISTS android_metadata',
    );
    for (const [table, rows] of Object.entries(tables)) {
      rows.forEach((row, index) =>
        insertRow(database, table, {...buildDefaults(index + 1)[table], ...row}),
      );
    }
  });
}

/** Two buildings and one photo, with the conventions and defects of GEM's Android app. */
export async function buildAndroidArchive(emptyDatabase: Uint8Array) {
  const database = await fillGemDatabase(emptyDatabase, {
    isAndroid: true,
    SETTINGS: [
      {KEY: 'CURRENT_USER', VALUE: 'Ana'},
      {KEY: 'Frame_FAV', VALUE: buildUid(1)},
    ],
    GEM_OBJECT: [
      {
        X: '-78.5',
        Y: '-0.2',
        MAT_TYPE_L: 'CR',
        MAT_TYPE_T: 'CR',
        LLRS_L: 'LFINF',
        LLRS_T: 'LFINF',
        STORY_AG_Q: 'HEX',
        STORY_AG_1: '3',
        YR_BUILT_Q: 'YAPP',
        YR_BUILT_2: '1985',
        DIRECT_1: '12.5',
      },
      {
        PROJ_UID: '0',
        YR_BUILT_Q: 'YBET',
        YR_BUILT_1: '1990',
        YR_BUILT_2: '1970',
        PLAN_SHAPE: 'PLFA',
        OCCUPCY: '',
      },
    ],
    GED: [{DAY_OCC: '4'}, {GEMOBJ_UID: buildUid(2)}],
    CONSEQUENCES: [{DAMAGE: 'DG4', INJURED: '2', MISSING: '2'}, {GEMOBJ_UID: buildUid(2)}],
    MEDIA_DETAIL: [{FILENAME: `${buildUid(301)}.jpg`, COMMENTS: 'no comment entered'}],
  });
  return zipSync({
    'idctdo/db_snapshots/IDCTDO_db_snapshot_20160504_1800.db3': database,
    [`idctdo/gemmedia/${buildUid(301)}.jpg`]: generateJpeg({width: 4000, height: 3000}),
    '__MACOSX/idctdo/db_snapshots/._IDCTDO_db_snapshot_20160504_1800.db3': new Uint8Array(8),
  });
}

/** One building, a photo and a sketch, as GEM's desktop tool writes them. */
export async function buildDesktopArchive(emptyDatabase: Uint8Array) {
  const database = await fillGemDatabase(emptyDatabase, {
    SETTINGS: [{KEY: 'FAV_Adobe house', VALUE: buildUid(1)}],
    GEM_PROJECT: [{PROJ_UID: PROJECT_UID, PROJ_NAME: 'Quito 2016', EPSG_CODE: null}],
    GEM_OBJECT: [
      {
        SOURCE: null,
        MAT_TYPE_L: 'MUR',
        MAT_TECH_L: 'ADO',
        LLRS_L: 'LWAL',
        STORY_AG_Q: 'HBET',
        STORY_AG_1: 1,
        STORY_AG_2: 2,
        YR_BUILT_Q: 'YPRE',
        YR_BUILT_1: 1940,
        DATE_CHNG: '2016-06-01 09:30:00.1234567',
      },
    ],
    MEDIA_DETAIL: [
      {FILENAME: `${buildUid(301)}.JPG`, COMMENTS: 'Front'},
      {MEDIA_TYPE: 'SKETCH', FILENAME: null},
    ],
  });
  return zipSync({
    'quito.db3': database,
    [`quito_gemmedia\\${buildUid(301)}.jpg`]: generateJpeg({width: 640, height: 480}),
    [`quito_gemmedia\\${buildUid(302)}.png`]: generatePng({width: 800, height: 600}),
  });
}

/** Merges as GEM's desktop tool does: by DATE_MADE, keeping only the extra tables of the base. */
export async function mergeOnDesktop(baseArchive: Uint8Array, otherArchive: Uint8Array) {
  const merged = await editArchivedDatabase(baseArchive, target =>
    editDatabase(extractDatabase(otherArchive), input => {
      for (const [table, key] of Object.entries(MERGED_TABLE_KEYS)) {
        for (const row of selectRows(input, `SELECT * FROM ${table}`)) {
          target.run(`DELETE FROM ${table} WHERE ${key} = ? AND DATE_MADE < ?`, [
            row[key],
            row.DATE_MADE,
          ]);
          if (target.exec(`SELECT 1 FROM ${table} WHERE ${key} = ?`, [row[key]]).length === 0) {
            insertRow(target, table, row);
          }
        }
      }
    }),
  );
  const entries = unzipSync(merged);
  const mediaDirectory = findDatabasePath(entries).replace('.db3', '_gemmedia');
  for (const [path, bytes] of Object.entries(unzipSync(otherArchive))) {
    if (path.endsWith('.jpg')) {
      entries[path.replace(/^[^/]+/, mediaDirectory)] ??= bytes;
    }
  }
  return zipSync(entries);
}

export const listNotices = ({source}) =>
  source.notices.map(({reason, column, value}) => `${reason} ${column} ${value}`);
