import {DUPLICATE_DISTANCE_M} from '@/constants/limits';
import {findFootprintAt} from '@/database/featureRepository';
import {listFootprintRecords, listRecordsInBounds} from '@/database/mapRecordRepository';
import {getBoundsAround, getDistanceM} from '@/domain/geometry/distance';
import {arePossibleDuplicates} from '@/domain/record/duplicates';
import type {Coordinate} from '@/types/geometry';
import type {MapRecord} from '@/types/map';
import type {ServiceContext} from '../ServiceContext';

interface PossibleDuplicate {
  record: MapRecord;
  isOnSameFootprint: boolean;
}

/** Returns the nearest record that may describe the same building as a new one at `coordinate`. */
export async function findPossibleDuplicate(
  {database}: ServiceContext,
  projectId: string,
  coordinate: Coordinate,
): Promise<PossibleDuplicate | null> {
  const footprintId = (await findFootprintAt(database, projectId, coordinate))?.id ?? null;
  const bounds = getBoundsAround(coordinate, DUPLICATE_DISTANCE_M);
  const candidates = [
    ...(await listRecordsInBounds(database, projectId, bounds)),
    ...(footprintId === null ? [] : await listFootprintRecords(database, footprintId)),
  ];
  const [record] = candidates
    .filter(candidate => arePossibleDuplicates(candidate, {...coordinate, footprintId}))
    .sort((first, second) => getDistanceM(first, coordinate) - getDistanceM(second, coordinate));
  return record
    ? {record, isOnSameFootprint: footprintId !== null && record.footprintId === footprintId}
    : null;
}
