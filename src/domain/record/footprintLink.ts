import type {VectorFeature} from '@/types/layer';
import type {SurveyRecord} from '@/types/record';
import {getPlanAreaM2} from '../geometry/polygons';

type LinkedFields = Pick<SurveyRecord, 'footprintId' | 'footprintProperties' | 'exposure'>;

/** Links the record to `footprint`, or unlinks it. A typed plan area is never overwritten. */
export function linkFootprint<Linked extends LinkedFields>(
  record: Linked,
  footprint: VectorFeature | null,
): Linked {
  const {exposure} = record;
  return {
    ...record,
    footprintId: footprint?.id ?? null,
    footprintProperties: footprint?.properties ?? null,
    exposure: exposure.isPlanAreaTyped
      ? exposure
      : {...exposure, planAreaM2: footprint && getPlanAreaM2(footprint.geometry)},
  };
}
