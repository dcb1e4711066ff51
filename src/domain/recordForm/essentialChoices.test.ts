import {buildAttributes} from '../../../tests/support/buildAttributes';
import {getOptions} from '../taxonomy/options';
import {TERMS_BY_FIELD} from '../taxonomy/terms';
import {listAllowedChoices, rankEssentialChoices} from './essentialChoices';

const listCodes = values => values.map(value => value.code);

function listDefaultSystems(materialCode) {
  const options = getOptions(buildAttributes({material_type: materialCode}), 'lateral_system_x');
  return listCodes(listAllowedChoices(rankEssentialChoices([]).lateral_system, options));
}

test('used values precede the defaults, most used first', () => {
  const records = ['W', 'EU', 'EU'].map(code => buildAttributes({material_type: code}));

  expect(listCodes(rankEssentialChoices(records).material_type.preferred)).toEqual([
    'EU',
    'W',
    'CR',
    'MCF',
    'MUR',
  ]);
});

test('the most used exact storey counts are offered in ascending order', () => {
  const values = [
    {code: 'HEX', num1: 12},
    {code: 'HEX', num1: 8},
    {code: 'HAPP', num1: 20},
  ];
  const {preferred} = rankEssentialChoices(
    values.map(value => ({storeys_above_ground: value})),
  ).storeys_above_ground;

  expect(preferred.map(value => value.num1)).toEqual([1, 2, 3, 8, 12]);
});

test('a disallowed system is replaced at its index', () => {
  expect(listDefaultSystems('CR')).toEqual(['LFINF', 'LFM', 'LWAL']);
  expect(listDefaultSystems('W')).toEqual(['LPB', 'LFM', 'LWAL']);
});

test.each(listCodes(TERMS_BY_FIELD.material_type))('%s is offered three systems', materialCode => {
  expect(new Set(listDefaultSystems(materialCode)).size).toBe(3);
});
