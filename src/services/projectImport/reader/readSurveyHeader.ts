import {
  MAX_FAVOURITE_NAME_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_SURVEYOR_LABEL_LENGTH,
} from '@/constants/limits';
import {AppError} from '@/domain/errors/AppError';
import {groupByKey} from '@/domain/collections/groupByKey';
import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {validateContent} from '@/domain/record/validation';
import {LINTEL_FORMAT_VERSION} from '@/services/gemFormat/lintelTables';
import type {LongOperation} from '@/types/progress';
import type {SourceSurvey, ValueNotice} from '@/types/projectImport';
import {getLatestYear, parseGemDate, toName, toText, toUuid, type SourceRow} from './gemValues';
import {manifestSchema, type Manifest} from './schemas';
import type {SourceDatabase} from './SourceDatabase';

/** For a database that does not name its project or its user. */
const DEFAULT_NAME = 'GEM';
/** The desktop tool writes the prefix, and the Android app the suffix. */
const FAVOURITE_KEY_AFFIX = /^FAV_|_FAV$/;
const UNMAPPED_PROJECT_COLUMNS = [
  'HAZRD_TYPE',
  'PROJ_LOCLE',
  'HAZRD_NAME',
  'PROJ_SUMRY',
  'COMMENT',
  'EPSG_CODE',
];
/** The hazard type and the coordinate system that GEM's tools write without asking. */
const DEFAULT_PROJECT_VALUES = ['', '!', 'SEISM', '4326'];

export interface SurveyHeader extends Pick<
  SourceSurvey,
  'name' | 'surveyorLabel' | 'gemProjectIds' | 'createdAt' | 'exportedAt' | 'notices'
> {
  manifest: Manifest | null;
  isAndroidFile: boolean;
  /** By OBJ_UID. A favourite of GEM's tools is a reference to a surveyed building. */
  favouriteReferences: ReadonlyMap<string, {name: string}[]>;
}

function parseManifest({FORMAT_VERSION: version, CONTENT: content}: SourceRow): Manifest {
  if (version !== LINTEL_FORMAT_VERSION) {
    throw new AppError(
      Number(version) > LINTEL_FORMAT_VERSION ? 'projectFormatTooNew' : 'projectFileDamaged',
      `FORMAT_VERSION is ${version}, expected ${LINTEL_FORMAT_VERSION}`,
    );
  }
  const manifest = manifestSchema.parse(JSON.parse(toText(content)));
  for (const {id, attributes, createdAt} of manifest.favourites) {
    const errors = validateContent(
      {...EMPTY_CONTENT, attributes},
      getLatestYear(Math.max(createdAt, manifest.exportedAt)),
    );
    if (errors.size > 0) {
      throw new AppError(
        'projectFileDamaged',
        `favourite ${id} is invalid: ${JSON.stringify([...errors])}`,
      );
    }
  }
  return manifest;
}

function listProjectNotices(row: SourceRow, projectName: string): ValueNotice[] {
  const notices = UNMAPPED_PROJECT_COLUMNS.map((column): ValueNotice => ({
    reason: 'dropped',
    column,
    value: toText(row[column]),
  }))
    // Lintel writes the name as the summary.
    .filter(
      ({value}) => value !== row.PROJ_NAME && !DEFAULT_PROJECT_VALUES.includes(toText(value)),
    );
  const name = toName(row.PROJ_NAME, MAX_PROJECT_NAME_LENGTH);
  if (name !== null && name !== toName(projectName, MAX_PROJECT_NAME_LENGTH)) {
    notices.push({reason: 'projectCombined', column: 'PROJ_NAME', value: name});
  }
  return notices;
}

function indexFavouriteReferences(
  settings: readonly SourceRow[],
): SurveyHeader['favouriteReferences'] {
  const references = settings.flatMap(({KEY, VALUE}) => {
    const key = toText(KEY);
    const name = toName(key.replace(FAVOURITE_KEY_AFFIX, ''), MAX_FAVOURITE_NAME_LENGTH);
    return FAVOURITE_KEY_AFFIX.test(key) && name ? [{name, objectId: toText(VALUE)}] : [];
  });
  return groupByKey(references, reference => reference.objectId);
}

/** Reads what describes the survey as a whole. `fileName` names a survey that has no project row. */
export async function readSurveyHeader(
  database: SourceDatabase,
  fileName: string,
  operation: LongOperation,
): Promise<SurveyHeader> {
  const [manifestRow] = await database.listRows('LINTEL_EXPORT', operation);
  const manifest = manifestRow ? parseManifest(manifestRow) : null;
  const settings = await database.listRows('SETTINGS', operation);
  const projectRows = await database.listRows('GEM_PROJECT', operation);
  const [projectRow = {}] = projectRows;
  const currentUser = settings.find(row => row.KEY === 'CURRENT_USER')?.VALUE;
  const projectIds = projectRows.map(row => toUuid(toText(row.PROJ_UID), toText(row.PROJ_NAME)));
  const name =
    manifest?.project.name ??
    toName(projectRow.PROJ_NAME, MAX_PROJECT_NAME_LENGTH) ??
    toName(fileName.replace(/(.)\.\w+$/, '$1'), MAX_PROJECT_NAME_LENGTH) ??
    DEFAULT_NAME;
  return {
    name,
    surveyorLabel:
      manifest?.project.surveyorLabel ??
      toName(currentUser, MAX_SURVEYOR_LABEL_LENGTH) ??
      DEFAULT_NAME,
    gemProjectIds: [
      ...new Set(manifest ? [manifest.project.gemProjectId, ...projectIds] : projectIds),
    ],
    createdAt: manifest?.project.createdAt ?? parseGemDate(projectRow.PROJ_DATE),
    exportedAt: manifest?.exportedAt ?? null,
    notices: projectRows.flatMap(row => listProjectNotices(row, name)),
    manifest,
    isAndroidFile: database.hasTable('android_metadata'),
    favouriteReferences: indexFavouriteReferences(settings),
  };
}
