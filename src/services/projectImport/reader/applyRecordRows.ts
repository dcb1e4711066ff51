import {toPortableRecord} from '@/domain/record/toPortableRecord';
import type {PortableRecord} from '@/types/projectExport';
import type {SurveyRecord} from '@/types/record';
import {parseAttributes} from './parseAttributes';
import {parseComment, parseDamage, parseExposure} from './parseDetails';
import {createBaseVersion, mapToRecordRows, type BaseVersion, type RecordRows} from './recordRows';
import {parseRetainedValues} from './retainedValues';
import {coordinateSchema} from './schemas';

interface RowApplication {
  rows: RecordRows;
  base: BaseVersion | null;
  latestYear: number;
}

/** Returns `record` with the location and the content of GEM's rows. The result is always valid. */
export function applyRecordRows(
  record: PortableRecord,
  {rows, base, latestYear}: RowApplication,
): PortableRecord {
  const {X, Y, COMMENTS} = rows.GEM_OBJECT;
  const {lat, lon} = coordinateSchema.safeParse({lat: Y, lon: X}).data ?? record;
  const parsed = {
    ...record,
    attributes: parseAttributes(rows, base, latestYear),
    exposure: parseExposure(rows, base),
    damage: parseDamage(rows, base),
    comment: parseComment(COMMENTS),
    retainedGemValues: null,
  };
  const located = lat === record.lat && lon === record.lon ? parsed : moveRecord(parsed, lat, lon);
  return {...located, retainedGemValues: parseRetainedValues(rows, mapToRecordRows(parsed))};
}

/** The footprint data of the old location no longer applies. */
function moveRecord(record: PortableRecord, lat: number, lon: number): PortableRecord {
  const {exposure} = record;
  return {
    ...record,
    lat,
    lon,
    locationSource: 'moved',
    footprintProperties: null,
    exposure: exposure.isPlanAreaTyped ? exposure : {...exposure, planAreaM2: null},
  };
}

/**
 * Completes a record that was read from GEM's columns alone. The local version supplies what they
 * cannot hold: the number, the creation time and each exact value that still maps to GEM's.
 */
export function rebaseOnLocalRecord(incoming: PortableRecord, local: SurveyRecord): PortableRecord {
  const base = createBaseVersion(toPortableRecord(local));
  const record = applyRecordRows(
    {...base.record, updatedAt: incoming.updatedAt},
    // Both versions are already valid.
    {rows: mapToRecordRows(incoming), base, latestYear: Infinity},
  );
  // Another device's derived area must not become a typed one.
  return incoming.exposure.isPlanAreaTyped
    ? record
    : {...record, exposure: {...record.exposure, isPlanAreaTyped: false}};
}
