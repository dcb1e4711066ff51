import {buildAttributes} from '../../../tests/support/buildAttributes';
import {getRecordStatus} from './recordStatus';

const ALL_UNKNOWN = buildAttributes({
  material_type: 'MAT99',
  lateral_system: 'L99',
  storeys_above_ground: 'H99',
});

test('a chosen unknown counts as a value', () => {
  expect(getRecordStatus(ALL_UNKNOWN)).toBe('complete');
});

test('each direction needs a lateral system', () => {
  expect(getRecordStatus({...ALL_UNKNOWN, lateral_system_y: undefined})).toBe('draft');
});

test('a qualifier without its number is not a height', () => {
  expect(getRecordStatus({...ALL_UNKNOWN, storeys_above_ground: {code: 'HEX'}})).toBe('draft');
});
