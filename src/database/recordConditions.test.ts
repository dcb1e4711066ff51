import {MAX_LISTED_DUPLICATE_COUNT} from '@/constants/limits';
import {createRecordsFixture} from '../../tests/support/records/createRecordsFixture';
import {CONCRETE_FIELDS} from '../../tests/support/records/seedRecords';

const SAMPLES = [
  {
    id: 'first',
    fields: CONCRETE_FIELDS,
    comment: '¿Está AGRIETADO? (balcón)',
    exposure: {currency: 'USD', nightOccupants: 0},
    damage: {damageLevel: 'slight', notes: 'Spalling'},
  },
  {
    id: 'second',
    fields: {material_type: 'S', storeys_above_ground: {code: 'HEX', num1: 30}},
    comment: `50% of O'Neil's "annex" is set back`,
    damage: {damageLevel: 'none'},
    createdAt: Date.parse('2024-03-01T23:59:59.999'),
  },
  {
    fields: {
      material_type: 'SRC',
      lateral_system_x: 'LFM',
      storeys_above_ground: {code: 'HBET', num1: 4, num2: 5},
    },
    surveyorLabel: 'Team B',
    comment: 'lot_7 [a*b] \\ <i> =1 🏚 Дом',
    damage: {damageLevel: 'complete'},
    createdAt: Date.parse('2024-03-02T00:00'),
  },
  {
    fields: {material_type: 'MAT99'},
    damage: {damageLevel: 'unknown'},
    createdAt: Date.parse('2024-03-03T09:00'),
    updatedAt: Date.parse('2024-03-05T09:00'),
  },
];

describe.each(['android', 'ios'])('on %s', operatingSystem => {
  let fixture;
  beforeAll(async () => {
    fixture = await createRecordsFixture(SAMPLES, operatingSystem);
  });

  test.each([
    ['  ', [1, 2, 3, 4]],
    ['2', [2]],
    ['#2', [2]],
    ['002', [2]],
    ['Edificio 2', [2]],
    ['3', [3, 1]],
    ['Building 3 · Team B', [3]],
    ['team b', [3]],
    ['S', [2]],
    ['cr', [1]],
    ['lfi', [1]],
    ['CR/LFINF/H:3/RES', [1]],
    ['h:3', [1]],
    ['HBET:4,5', [3]],
    ['mat99', [4]],
    ['concrete', [1, 3]],
    ['reinforced concrete', [1]],
    ['concrete, residential', [1]],
    ['residential, concrete', [1]],
    ['HORMIGON', [1, 3]],
    ['muros de relleno', [1]],
    ['unknown', [4]],
    ['setback', []],
    ['esta agrietado', [1]],
    ['BALCO\u0301N', [1]],
    ['spall', [1]],
    ['concrete annex', []],
    ['%', [2]],
    ['50%', [2]],
    ['_', [3]],
    ['l_t', []],
    ["o'neil", [2]],
    ['o’neil', [2]],
    ['“annex”', [2]],
    ["' OR 1=1 --", []],
    ['*', [3]],
    ['?', [1]],
    ['[a*b]', [3]],
    ['a*x', []],
    ['\\ <i> =1 🏚 дом', [3]],
  ])('the search %j gives %j', async (searchText, expectedNumbers) => {
    expect(await fixture.listNumbers({searchText, order: 'oldest'})).toEqual(expectedNumbers);
  });

  test.each([
    [{isDraft: true}, [2, 3, 4]],
    [{isDamaged: true}, [1, 3]],
    [{isDraft: true, isDamaged: true}, [3]],
    [{isDraft: false, isDamaged: false}, [1, 2, 3, 4]],
    [{subset: {kind: 'material', value: 'S'}}, [2]],
    [{subset: {kind: 'occupancy', value: null}}, [2, 3, 4]],
    [{subset: {kind: 'surveyor', value: 'Team B'}}, [3]],
    [{subset: {kind: 'currency', value: 'USD'}}, [1]],
    [{subset: {kind: 'storeys', value: {min: 5, max: 7}}}, [3]],
    [{subset: {kind: 'storeys', value: {min: 13, max: null}}}, [2]],
    [{subset: {kind: 'storeys', value: null}}, [4]],
    [{subset: {kind: 'damage', value: 'none'}}, [2]],
    [{subset: {kind: 'day', value: '2024-03-01'}}, [1, 2]],
    [{subset: {kind: 'missing', value: 'nightOccupants'}}, [2, 3, 4]],
    [{subset: {kind: 'duplicates', recordIds: ['first', 'second']}}, [1, 2]],
    [{editedOn: {firstDay: '2024-03-05', lastDay: null}}, [4]],
    [{editedOn: {firstDay: null, lastDay: '2024-03-04'}}, [1, 2, 3]],
  ])('the filter %j gives %j', async (filter, expectedNumbers) => {
    expect(await fixture.listNumbers({filter, order: 'oldest'})).toEqual(expectedNumbers);
  });

  test('a pasted number beyond the pattern length limit finds nothing', async () => {
    expect(await fixture.listNumbers({searchText: '9'.repeat(60_000)})).toEqual([]);
  });

  test('a filter also applies to the record of a searched number', async () => {
    expect(await fixture.listNumbers({searchText: '2', filter: {isDamaged: true}})).toEqual([]);
  });

  test('the longest search in the largest duplicate group stays within the SQL limits', async () => {
    const recordIds = Array(2 * MAX_LISTED_DUPLICATE_COUNT).fill('first');
    const filter = {isDamaged: true, subset: {kind: 'duplicates', recordIds}};

    expect(await fixture.listNumbers({filter, searchText: `con${' c'.repeat(2000)}`})).toEqual([1]);
  });
});
