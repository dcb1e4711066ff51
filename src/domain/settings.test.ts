import {DEFAULT_SETTINGS, parseSettings} from './settings';

test.each([
  [['es', 'en'], 'es'],
  [['pt', 'es'], 'es'],
  [['fr'], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(parseSettings({}, languageCodes).language).toBe(expectedLanguage);
});

test('an invalid value is replaced by its default and the valid ones are kept', () => {
  const stored = {language: 'es', units: 'yd', accuracyWarnM: -1, tileCacheMB: 100};

  expect(parseSettings(stored, ['en'])).toEqual({
    language: 'es',
    units: 'm',
    accuracyWarnM: 30,
    tileCacheMB: 100,
  });
});

test('a stored value that is not an object gives the defaults', () => {
  expect(parseSettings(null, ['en'])).toEqual(DEFAULT_SETTINGS);
});
