import {formatISO9075} from 'date-fns/formatISO9075';
import {getTerm} from '@/domain/taxonomy/terms';
import type {SqlValue} from '@/platform/sqlite';
import type {PortableRecord} from '@/types/projectExport';
import type {Project} from '@/types/project';
import type {Damage, DamageLevel, Photo} from '@/types/record';
import type {Attributes, AttributeValue} from '@/types/taxonomy';
import {GEM_CURRENCIES} from './gemCurrencies';
import {GEM_FIELD_COLUMNS, type GemFieldColumns} from './gemFieldColumns';

/** Values by column name. An absent column is NULL. */
export type GemRow = Partial<Record<string, SqlValue>>;

export interface GemRecordRows {
  GEM_OBJECT: GemRow;
  GED: GemRow;
  CONSEQUENCES: GemRow;
}

/** For taxonomy codes that GEM's database lacks. The exact code stays in LINTEL_RECORD. */
const SUBSTITUTE_CODES: Record<string, string | null> = {
  RES6: 'RES99',
  PLFP: 'PLF99',
  PLFPO: 'PLF99',
  BP99: null,
};

/** GEM has only the five EMS-98 grades. */
export const DAMAGE_GRADES: Record<DamageLevel, string | null> = {
  none: null,
  slight: 'DG1',
  moderate: 'DG2',
  extensive: 'DG3',
  complete: 'DG5',
  unknown: null,
};

/** The first line of CONSEQUENCES.COMMENTS for the damage level `none`, which has no grade. */
export const NO_DAMAGE_NOTE = 'No damage observed.';

/**
 * The columns that `retainedGemValues` may hold. A retained value is exported only while the
 * record still maps to the value given here, so a later edit in the form takes precedence.
 */
export const RETAINED_COLUMNS: {
  table: keyof GemRecordRows;
  column: string;
  mappedValue: SqlValue;
}[] = [
  {table: 'GEM_OBJECT', column: 'SOURCE', mappedValue: 'FIELD'},
  {table: 'GEM_OBJECT', column: 'PLAN_SHAPE', mappedValue: null},
  {table: 'GEM_OBJECT', column: 'LLRS_QUAL', mappedValue: null},
  {table: 'GEM_OBJECT', column: 'YR_RETRO', mappedValue: null},
  {table: 'GEM_OBJECT', column: 'SAMPLE_GRP', mappedValue: null},
  {table: 'GEM_OBJECT', column: 'DIRECT_1', mappedValue: null},
  {table: 'GEM_OBJECT', column: 'DIRECT_2', mappedValue: null},
  {table: 'GED', column: 'COST_DATE', mappedValue: null},
  {table: 'GED', column: 'COMMENTS', mappedValue: null},
  {table: 'CONSEQUENCES', column: 'DAMAGE', mappedValue: 'DG5'},
];

/**
 * The desktop merge keeps the row with the later DATE_MADE and ignores DATE_CHNG, so both hold the
 * time of the last edit. The tool accepts only local time without a zone or a fraction.
 */
function buildAuditColumns(time: number, surveyorLabel: string): GemRow {
  const date = formatISO9075(time);
  return {DATE_MADE: date, USER_MADE: surveyorLabel, DATE_CHNG: date, USER_CHNG: surveyorLabel};
}

function toStoredNumbers(
  {num1, num2}: AttributeValue,
  {field, scale}: GemFieldColumns,
): SqlValue[] {
  if (num1 === undefined) {
    return [null, null];
  }
  const first = Math.round(num1 * scale);
  if (num2 !== undefined) {
    // Rounding must not make the bounds equal.
    return [first, Math.max(Math.round(num2 * scale), first + 1)];
  }
  // GEM's programs disagree on which column holds a single year.
  return [first, field.name === 'construction_year' ? first : null];
}

function buildAttributeColumns(attributes: Attributes): GemRow {
  const row: GemRow = {};
  for (const columns of GEM_FIELD_COLUMNS) {
    const value = attributes[columns.field.key];
    if (!value) {
      continue;
    }
    const [first, second] = toStoredNumbers(value, columns);
    if (columns.codeColumn) {
      row[columns.codeColumn] = getTerm(value.code).gemCode ?? SUBSTITUTE_CODES[value.code];
    }
    if (columns.num1Column) {
      row[columns.num1Column] = first;
    }
    if (columns.num2Column) {
      row[columns.num2Column] = second;
    }
  }
  // The desktop tool hides a lateral system whose direction has no material.
  row.MAT_TYPE_L ??= row.LLRS_L ? 'MAT99' : null;
  row.MAT_TYPE_T ??= row.LLRS_T ? 'MAT99' : null;
  return row;
}

function formatDamageComments({damageLevel, notes}: Damage): string | null {
  return [damageLevel === 'none' && NO_DAMAGE_NOTE, notes].filter(Boolean).join('\n') || null;
}

/**
 * Builds all three rows even if the record has no exposure or damage, so that a cleared value
 * replaces its older copy in a desktop merge. Reusing the record id keeps their keys stable.
 */
export function buildGemRecordRows(record: PortableRecord, gemProjectId: string): GemRecordRows {
  const {id, exposure, damage, retainedGemValues} = record;
  const auditColumns = buildAuditColumns(record.updatedAt, record.surveyorLabel);
  const rows: GemRecordRows = {
    GEM_OBJECT: {
      OBJ_UID: id,
      PROJ_UID: gemProjectId,
      X: record.lon,
      Y: record.lat,
      SOURCE: 'FIELD',
      COMMENTS: record.comment || null,
      ...buildAttributeColumns(record.attributes),
      ...auditColumns,
    },
    GED: {
      GED_UID: id,
      GEMOBJ_UID: id,
      DAY_OCC: exposure.dayOccupants,
      NIGHT_OCC: exposure.nightOccupants,
      TRANS_OCC: exposure.transitOccupants,
      NUM_DWELL: exposure.dwellingCount,
      PLAN_AREA: exposure.planAreaM2,
      REPLC_COST: exposure.replacementCost,
      CURRENCY:
        exposure.currency && GEM_CURRENCIES.has(exposure.currency) ? exposure.currency : null,
      ...auditColumns,
    },
    CONSEQUENCES: {
      CONSEQ_UID: id,
      GEMOBJ_UID: id,
      DAMAGE: damage.damageLevel && DAMAGE_GRADES[damage.damageLevel],
      FATALITIES: damage.fatalities,
      INJURED: damage.injured,
      MISSING: damage.missing,
      COMMENTS: formatDamageComments(damage),
      ...auditColumns,
    },
  };
  if (retainedGemValues) {
    for (const {table, column, mappedValue} of RETAINED_COLUMNS) {
      if ((rows[table][column] ?? null) === mappedValue) {
        rows[table][column] = retainedGemValues[column] ?? mappedValue;
      }
    }
  }
  return rows;
}

export function getMediaFileName(photo: Pick<Photo, 'id'>): string {
  return `${photo.id}.jpg`;
}

export function buildGemMediaRow(photo: Photo, record: PortableRecord): GemRow {
  return {
    MEDIA_UID: photo.id,
    GEMOBJ_UID: record.id,
    MEDIA_TYPE: 'PHOTO',
    COMMENTS: photo.caption || null,
    FILENAME: getMediaFileName(photo),
    ...buildAuditColumns(record.updatedAt, record.surveyorLabel),
  };
}

export function buildGemProjectRow(project: Project): GemRow {
  return {
    PROJ_UID: project.gemProjectId,
    PROJ_NAME: project.name,
    PROJ_DATE: formatISO9075(project.createdAt),
    HAZRD_TYPE: 'SEISM',
    // The desktop tool reads the summary without a NULL check.
    PROJ_SUMRY: project.name,
    EPSG_CODE: '4326',
    ...buildAuditColumns(project.updatedAt, project.surveyorLabel),
  };
}
