import {MAX_SURVEYOR_LABEL_LENGTH} from '@/constants/limits';
import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {getNextEditTime} from '@/domain/record/markEdited';
import {validateContent} from '@/domain/record/validation';
import type {PortableRecord} from '@/types/projectExport';
import type {IncomingRecord, ValueNotice} from '@/types/projectImport';
import {applyRecordRows} from './applyRecordRows';
import type {BuildingRows} from './BuildingRowReader';
import {getLatestYear, parseGemDate, toName, toText, toUuid, type SourceRow} from './gemValues';
import {listValueNotices} from './listValueNotices';
import type {SurveyHeader} from './readSurveyHeader';
import {createBaseVersion, haveEqualValues} from './recordRows';
import {areRetainedValuesValid} from './retainedValues';
import {coordinateSchema, portableRecordSchema} from './schemas';
import {selectRecordRows} from './selectRecordRows';

/** The `sequenceNumber` of a record that Lintel has not numbered. */
export const UNNUMBERED = 0;

interface ParsedRecord extends Omit<IncomingRecord, 'photos'> {
  notices: ValueNotice[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the record in a LINTEL_RECORD row, or null if it is not valid. */
export function parseExactRecord(
  row: SourceRow,
  {exportedAt}: SurveyHeader,
): PortableRecord | null {
  const record = portableRecordSchema.safeParse(parseJson(toText(row.CONTENT))).data;
  if (!record || record.id !== row.OBJ_UID || !areRetainedValuesValid(record.retainedGemValues)) {
    return null;
  }
  const latestYear = getLatestYear(Math.max(record.updatedAt, exportedAt ?? 0));
  return validateContent(record, latestYear).size === 0 ? record : null;
}

/** Returns a record without content, or null if the row has no id or no valid location. */
function parseIdentity(row: SourceRow, header: SurveyHeader): PortableRecord | null {
  const coordinate = coordinateSchema.safeParse({lat: row.Y, lon: row.X}).data;
  if (!coordinate || row.OBJ_UID === undefined) {
    return null;
  }
  const createdAt =
    parseGemDate(row.DATE_MADE) ?? parseGemDate(row.DATE_CHNG) ?? header.createdAt ?? 0;
  return {
    ...EMPTY_CONTENT,
    ...coordinate,
    id: toUuid(row.OBJ_UID, toText(row.PROJ_UID)),
    sequenceNumber: UNNUMBERED,
    surveyorLabel: toName(row.USER_MADE, MAX_SURVEYOR_LABEL_LENGTH) ?? header.surveyorLabel,
    locationSource: 'crosshair',
    deviceAccuracyM: null,
    footprintProperties: null,
    retainedGemValues: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/**
 * Returns the latest DATE_CHNG among the rows that were changed after `writtenDate`, or null if
 * there are none. Dates are compared as text, because the writer's time zone is unknown.
 */
function findLatestChange(building: BuildingRows, writtenDate: string): number | null {
  const changeTimes = [
    building.GEM_OBJECT,
    ...building.GED,
    ...building.CONSEQUENCES,
    ...building.MEDIA_DETAIL,
  ]
    .filter(row => row.DATE_CHNG !== row.DATE_MADE || toText(row.DATE_CHNG) > writtenDate)
    .map(row => parseGemDate(row.DATE_CHNG))
    .filter(time => time !== null);
  return changeTimes.length > 0
    ? changeTimes.reduce((latest, time) => Math.max(latest, time))
    : null;
}

/** Reconciles GEM's rows with the extra table. Returns null for a row that cannot be a record. */
export function parseRecord(building: BuildingRows, header: SurveyHeader): ParsedRecord | null {
  const {rows, notices} = selectRecordRows(building, header.isAndroidFile);
  const [extraRow] = building.LINTEL_RECORD;
  const exactRecord = extraRow ? parseExactRecord(extraRow, header) : null;
  if (extraRow && !exactRecord) {
    notices.push({
      reason: 'extraDataInvalid',
      column: 'LINTEL_RECORD',
      value: toText(extraRow.OBJ_UID),
    });
  }
  const writtenRecord = exactRecord ?? parseIdentity(rows.GEM_OBJECT, header);
  if (!writtenRecord) {
    return null;
  }

  const base = exactRecord && createBaseVersion(exactRecord);
  const writtenDate = base ? extraRow?.GEM_DATE : rows.GEM_OBJECT.DATE_MADE;
  const changedAt = findLatestChange(building, toText(writtenDate));
  const isEdited = changedAt !== null || (base !== null && !haveEqualValues(base.rows, rows));
  if (base && !isEdited) {
    return {record: base.record, origin: 'lintel', notices};
  }

  // An edit outranks the version that it changed, even if the desktop's clock or zone is behind.
  const updatedAt = isEdited
    ? getNextEditTime(writtenRecord.updatedAt, changedAt ?? 0)
    : writtenRecord.updatedAt;
  const record = applyRecordRows(
    {...writtenRecord, updatedAt},
    {rows, base, latestYear: getLatestYear(updatedAt)},
  );
  // A desktop merge replaces GEM's rows with those of a later export, but not the extra row.
  const isBaseCurrent = base !== null && rows.GEM_OBJECT.DATE_MADE === writtenDate;
  return {
    record,
    origin: isBaseCurrent ? 'desktopEdit' : 'gemColumns',
    notices: [...notices, ...listValueNotices({...rows, GEM_OBJECT: building.GEM_OBJECT}, record)],
  };
}
