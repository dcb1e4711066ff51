import {describeProperties} from './featureProperties';

test('finds the name in any letter case and leaves the id among the rows', () => {
  expect(describeProperties({ID: 7, NOMBRE: 'Liceo'})).toEqual({
    name: 'Liceo',
    id: '7',
    rows: [{key: 'ID', text: '7'}],
  });
});

test('omits empty values and keeps zero, false and nested values', () => {
  const {name, rows} = describeProperties({
    name: ' ',
    note: null,
    floors: 0,
    listed: false,
    tags: {use: 'shop'},
  });

  expect(name).toBeUndefined();
  expect(rows.map(row => row.text)).toEqual(['0', 'false', '{"use":"shop"}']);
});
