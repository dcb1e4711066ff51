import {buildAttributes} from '../../../tests/support/buildAttributes';
import {copyDirectionXToY, getStoreyCount, overwriteAttributes, setAttribute} from './attributes';

const INFILLED_FRAME_X = buildAttributes({
  material_type_x: 'CR',
  material_technology_x: 'CIP',
  lateral_system_x: 'LFINF',
  ductility_x: 'DUC',
});

describe('setAttribute', () => {
  test('clears a child when its parent changes, even if the child is still allowed', () => {
    const attributes = setAttribute(INFILLED_FRAME_X, 'material_type_x', {code: 'CU'});

    expect(attributes.material_technology_x).toBeUndefined();
  });

  test('keeps the children when the same code is chosen again', () => {
    expect(setAttribute(INFILLED_FRAME_X, 'material_type_x', {code: 'CR'})).toEqual(
      INFILLED_FRAME_X,
    );
  });

  test('keeps a lateral system that the new material allows', () => {
    expect(setAttribute(INFILLED_FRAME_X, 'material_type_x', {code: 'S'})).toEqual(
      buildAttributes({material_type_x: 'S', lateral_system_x: 'LFINF', ductility_x: 'DUC'}),
    );
  });

  test('clears a lateral system that the new material disallows, with its ductility', () => {
    expect(setAttribute(INFILLED_FRAME_X, 'material_type_x', {code: 'MUR'})).toEqual({
      material_type_x: {code: 'MUR'},
    });
  });

  test('keeps the basement when the qualifier of the storey count changes', () => {
    const basement = {code: 'HBEX', num1: 1};
    const before = {storeys_above_ground: {code: 'HEX', num1: 3}, storeys_below_ground: basement};

    const after = setAttribute(before, 'storeys_above_ground', {code: 'HAPP', num1: 3});

    expect(after.storeys_below_ground).toEqual(basement);
  });
});

describe('overwriteAttributes', () => {
  test('keeps the fields that the overrides do not hold', () => {
    const overrides = buildAttributes({material_type_x: 'CR', occupancy_type: 'RES'});

    expect(overwriteAttributes(INFILLED_FRAME_X, overrides)).toEqual({
      ...INFILLED_FRAME_X,
      ...overrides,
    });
  });

  test('clears a material that disallows the overriding lateral system', () => {
    const overrides = buildAttributes({lateral_system: 'LFBR'});

    expect(overwriteAttributes(buildAttributes({material_type: 'EU'}), overrides)).toEqual(
      overrides,
    );
  });
});

test('copyDirectionXToY replaces every value of the Y axis', () => {
  const attributes = buildAttributes({
    material_type_x: 'W',
    material_type_y: 'S',
    steel_connection_y: 'WEL',
  });

  expect(copyDirectionXToY(attributes)).toEqual(buildAttributes({material_type: 'W'}));
});

test('getStoreyCount returns the midpoint of a range', () => {
  expect(getStoreyCount({storeys_above_ground: {code: 'HBET', num1: 2, num2: 5}})).toBe(3.5);
});
