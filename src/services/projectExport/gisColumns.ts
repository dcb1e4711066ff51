import {FIELDS, type Field} from '@/domain/taxonomy/fields';
import {getMediaFileName} from '../gemFormat/gemRows';
import {getMediaDirectoryName} from '../gemFormat/packagePaths';
import type {ExportedRecord, ExportJob} from './ExportJob';
import type {CellValue} from './formatCsvRows';

export type GisColumn = [name: string, getValue: (exported: ExportedRecord) => CellValue];

const IDENTITY_COLUMNS: GisColumn[] = [
  ['id', ({record}) => record.id],
  ['number', ({record}) => record.sequenceNumber],
  ['surveyor', ({record}) => record.surveyorLabel],
  ['lon', ({record}) => record.lon],
  ['lat', ({record}) => record.lat],
  ['location_source', ({record}) => record.locationSource],
  ['device_accuracy_m', ({record}) => record.deviceAccuracyM],
  ['status', ({record}) => record.status],
  ['created_at', ({record}) => new Date(record.createdAt).toISOString()],
  ['updated_at', ({record}) => new Date(record.updatedAt).toISOString()],
  ['taxonomy', ({record}) => record.taxonomyString],
  ['taxonomy_full', ({fullTaxonomyString}) => fullTaxonomyString],
];

const DETAIL_COLUMNS: GisColumn[] = [
  ['replacement_cost_per_m2', ({record}) => record.exposure.replacementCost],
  ['currency', ({record}) => record.exposure.currency],
  ['day_occupants', ({record}) => record.exposure.dayOccupants],
  ['night_occupants', ({record}) => record.exposure.nightOccupants],
  ['transit_occupants', ({record}) => record.exposure.transitOccupants],
  ['dwellings', ({record}) => record.exposure.dwellingCount],
  ['plan_area_m2', ({record}) => record.exposure.planAreaM2],
  ['damage_level', ({record}) => record.damage.damageLevel],
  ['fatalities', ({record}) => record.damage.fatalities],
  ['injured', ({record}) => record.damage.injured],
  ['missing', ({record}) => record.damage.missing],
  ['damage_notes', ({record}) => record.damage.notes || null],
  ['comment', ({record}) => record.comment || null],
];

/** A numeric field has its qualifier code, its value or lower bound, and its upper bound. */
function listFieldColumns({key, numeric}: Field): GisColumn[] {
  const columns: GisColumn[] = [[key, ({record}) => record.attributes[key]?.code]];
  if (numeric) {
    columns.push([`${key}_value`, ({record}) => record.attributes[key]?.num1]);
  }
  if (numeric && Object.values(numeric.qualifiers).includes('between')) {
    columns.push([`${key}_upper`, ({record}) => record.attributes[key]?.num2]);
  }
  return columns;
}

function getFootprintValue(
  {record: {footprintProperties}}: ExportedRecord,
  name: string,
): CellValue {
  if (!footprintProperties || !Object.hasOwn(footprintProperties, name)) {
    return null;
  }
  const value = footprintProperties[name];
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as CellValue);
}

/** Returns the columns that the GeoJSON and the CSV share. */
export function listGisColumns(
  {options, packageName}: ExportJob,
  footprintPropertyNames: string[],
): GisColumn[] {
  const mediaDirectory = getMediaDirectoryName(packageName);
  const formatPhotoPaths = ({photos}: ExportedRecord): CellValue =>
    options.includesPhotos && photos.length > 0
      ? photos.map(photo => `${mediaDirectory}/${getMediaFileName(photo)}`).join('|')
      : null;

  return [
    ...IDENTITY_COLUMNS,
    ...FIELDS.flatMap(listFieldColumns),
    ...DETAIL_COLUMNS,
    ['photos', formatPhotoPaths],
    ...footprintPropertyNames.map((name): GisColumn => [
      `footprint_${name}`,
      exported => getFootprintValue(exported, name),
    ]),
  ];
}
