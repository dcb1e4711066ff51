import {DUPLICATE_DISTANCE_M} from '@/constants/limits';
import type {SurveyRecord} from '@/types/record';
import {getDistanceM} from '../geometry/distance';

type LocatedRecord = Pick<SurveyRecord, 'lat' | 'lon' | 'footprintId'>;

/** Footprints decide where both records have one, since terraced houses can be very narrow. */
export function arePossibleDuplicates(first: LocatedRecord, second: LocatedRecord): boolean {
  if (first.footprintId !== null && second.footprintId !== null) {
    return first.footprintId === second.footprintId;
  }
  return getDistanceM(first, second) <= DUPLICATE_DISTANCE_M;
}
