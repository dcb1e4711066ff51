import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {createForm} from '@/domain/recordForm/formVersions';
import type {RecordLocation} from '@/types/record';
import {buildAttributes} from '../buildAttributes';

export const TEST_LOCATION: RecordLocation = {
  lat: 18.4735,
  lon: -69.8857,
  locationSource: 'crosshair',
  deviceAccuracyM: 5,
};

/** Takes the fields of `buildAttributes`. */
export function buildForm(fields = {}, photos = []) {
  return createForm(
    {...EMPTY_CONTENT, ...TEST_LOCATION, attributes: buildAttributes(fields)},
    photos,
  );
}
