import {createFormatters} from './createFormatters';

const english = createFormatters('en', 'm');
const spanish = createFormatters('es', 'm');

test('numbers use the separators of the language', () => {
  expect(english.formatNumber(12345.67, 1)).toBe('12,345.7');
  expect(spanish.formatNumber(12345.67, 1)).toBe('12.345,7');
});

test.each([
  [0, '0 B'],
  [1500, '1.5 kB'],
  [500_000_000, '500 MB'],
  [2_000_000_000, '2 GB'],
])('%d bytes are shown as %s', (byteCount, expectedText) => {
  expect(english.formatBytes(byteCount)).toBe(expectedText);
});

test.each([
  [0, '0%'],
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
  [0.004, '<1%'],
])('the fraction %d is shown as %s', (fraction, expectedText) => {
  expect(english.formatPercent(fraction)).toBe(expectedText);
});

test('lengths and areas are converted to the chosen units', () => {
  const imperial = createFormatters('en', 'ft');

  expect([english.formatLength(30), imperial.formatLength(30)]).toEqual(['30 m', '98 ft']);
  expect([english.formatArea(214), imperial.formatArea(214)]).toEqual(['214 m²', '2,303 ft²']);
});

test.each([
  ['2027-03-10T11:59:30', 'just now', 'hace un momento'],
  ['2027-03-10T11:58:00', '2 min ago', 'hace 2 min'],
  ['2027-03-10T08:30:00', '3 h ago', 'hace 3 h'],
  ['2027-03-09T23:00:00', 'yesterday', 'ayer'],
  ['2027-01-12T10:00:00', '12 Jan', '12 ene'],
  ['2026-12-12T10:00:00', '12 Dec 2026', '12 dic 2026'],
  ['2027-03-12T10:00:00', '12 Mar', '12 mar'],
])(
  '%s relative to noon on 10 March 2027 is "%s"',
  (localTime, expectedEnglish, expectedSpanish) => {
    const now = new Date('2027-03-10T12:00:00');

    expect(english.formatRelativeTime(new Date(localTime), now)).toBe(expectedEnglish);
    expect(spanish.formatRelativeTime(new Date(localTime), now)).toBe(expectedSpanish);
  },
);
