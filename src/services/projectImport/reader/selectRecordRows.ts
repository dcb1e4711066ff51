import {GEM_FIELD_COLUMNS} from '@/services/gemFormat/gemFieldColumns';
import type {ValueNotice} from '@/types/projectImport';
import type {BuildingRows} from './BuildingRowReader';
import {toText, type SourceRow} from './gemValues';
import type {RecordRows} from './recordRows';

/** The X and the Y column of each directional field. */
const AXIS_COLUMN_PAIRS = GEM_FIELD_COLUMNS.flatMap(({field, codeColumn: xColumn}) => {
  const yColumn = GEM_FIELD_COLUMNS.find(
    other => other.field.key === `${field.name}_y`,
  )?.codeColumn;
  return field.axis === 'x' && xColumn && yColumn ? [{xColumn, yColumn}] : [];
});

interface RowSelection {
  rows: RecordRows;
  notices: ValueNotice[];
}

function sortLatestFirst(rows: readonly SourceRow[]): SourceRow[] {
  return [...rows].sort((first, second) =>
    toText(second.DATE_CHNG).localeCompare(toText(first.DATE_CHNG)),
  );
}

/** Outside its advanced view, the desktop tool describes both directions in the X columns. */
function fillTransverseColumns(row: SourceRow): SourceRow {
  if (AXIS_COLUMN_PAIRS.some(({yColumn}) => yColumn in row)) {
    return row;
  }
  const copies = AXIS_COLUMN_PAIRS.filter(({xColumn}) => xColumn in row).map(
    ({xColumn, yColumn}) => [yColumn, row[xColumn]],
  );
  return {...row, ...Object.fromEntries(copies)};
}

/** Chooses one row of each table, and corrects for the conventions and defects of GEM's tools. */
export function selectRecordRows(building: BuildingRows, isAndroidFile: boolean): RowSelection {
  const [GED = {}, ...otherExposureRows] = sortLatestFirst(building.GED);
  const [CONSEQUENCES = {}, ...otherDamageRows] = sortLatestFirst(building.CONSEQUENCES);
  const rows = {GEM_OBJECT: building.GEM_OBJECT, GED, CONSEQUENCES};
  const notices: ValueNotice[] = [
    ...otherExposureRows.map(row => ({column: 'GED', value: toText(row.GED_UID)})),
    ...otherDamageRows.map(row => ({column: 'CONSEQUENCES', value: toText(row.CONSEQ_UID)})),
  ].map(notice => ({...notice, reason: 'unusedRow'}));

  // Only Lintel reuses the building's id, which identifies its rows even without the extra tables.
  if (building.LINTEL_RECORD.length > 0 || GED.GED_UID === rows.GEM_OBJECT.OBJ_UID) {
    return {rows, notices};
  }
  rows.GEM_OBJECT = fillTransverseColumns(rows.GEM_OBJECT);
  // GEM's Android app writes the number of injured people to MISSING too.
  const {MISSING, ...otherConsequences} = CONSEQUENCES;
  if (isAndroidFile && MISSING !== undefined && MISSING === CONSEQUENCES.INJURED) {
    rows.CONSEQUENCES = otherConsequences;
    notices.push({reason: 'copiedFromInjured', column: 'MISSING', value: MISSING});
  }
  return {rows, notices};
}
