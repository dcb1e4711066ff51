import type {ExportSummary} from '@/types/projectExport';
import type {RecordContent} from '@/types/record';
import type {ExposureModelInput} from '@/types/recordFilter';
import {getStoreyCount} from './taxonomy/attributes';
import {roundToDecimals} from './units';

/** An optional numeric column of OpenQuake's exposure model. */
export interface ExposureColumn {
  name: 'structural' | 'day' | 'night' | 'transit';
  inputs: ExposureModelInput[];
  getValue(record: RecordContent): number | null;
}

function getStructuralCost({attributes, exposure}: RecordContent): number | null {
  const {replacementCost, planAreaM2} = exposure;
  const storeyCount = getStoreyCount(attributes);
  if (replacementCost === null || planAreaM2 === null || storeyCount === null) {
    return null;
  }
  return roundToDecimals(replacementCost * planAreaM2 * storeyCount, 2);
}

export const EXPOSURE_COLUMNS: ExposureColumn[] = [
  {
    name: 'structural',
    inputs: ['replacementCost', 'currency', 'planAreaM2', 'storeyCount'],
    getValue: getStructuralCost,
  },
  {name: 'day', inputs: ['dayOccupants'], getValue: record => record.exposure.dayOccupants},
  {name: 'night', inputs: ['nightOccupants'], getValue: record => record.exposure.nightOccupants},
  {
    name: 'transit',
    inputs: ['transitOccupants'],
    getValue: record => record.exposure.transitOccupants,
  },
];

/** Records that keep a column out of the model. */
export interface ExposureGap {
  subset: {kind: 'missing'; value: ExposureModelInput} | {kind: 'currency'; value: string};
  recordCount: number;
}

/**
 * A column is written only if it has no gaps. OpenQuake rejects a blank cell, a 0 would understate
 * the loss, and it converts no currencies.
 */
export function listExposureGaps(
  {inputs}: ExposureColumn,
  {missingCounts, currencies}: ExportSummary,
): ExposureGap[] {
  const gaps: ExposureGap[] = inputs
    .filter(input => missingCounts[input] > 0)
    .map(input => ({subset: {kind: 'missing', value: input}, recordCount: missingCounts[input]}));
  if (inputs.includes('currency') && currencies.length > 1) {
    for (const {currency, recordCount} of currencies) {
      gaps.push({subset: {kind: 'currency', value: currency}, recordCount});
    }
  }
  return gaps;
}
