import {AppError} from '@/domain/errors/AppError';
import {translation as english} from './en/translation';
import {translation as spanish} from './es/translation';
import {getErrorMessage} from './getErrorMessage';
import {i18n} from './i18n';

function flattenTexts(value: unknown, path: string[] = []): [string, string][] {
  return typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

function getPlaceholdersByKey(translation: unknown) {
  return Object.fromEntries(
    flattenTexts(translation).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(spanish)).toEqual(getPlaceholdersByKey(english));
});

test('no text is blank', () => {
  expect(flattenTexts({english, spanish}).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('each plural has both forms', () => {
  const keys = flattenTexts(english).map(([key]) => key);
  const listStems = (suffix: string) =>
    new Set(keys.filter(key => key.endsWith(suffix)).map(key => key.slice(0, -suffix.length)));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

test('plurals resolve without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  jest.isolateModules(() => {
    const t = require('./i18n').i18n.getFixedT('es');

    expect([0, 1, 25_000].map(count => t('common.buildingCount', {count}))).toEqual([
      '0 edificios',
      '1 edificio',
      '25.000 edificios',
    ]);
  });
  pluralRules.mockRestore();
});

test('an AppError is translated by its code', () => {
  expect(getErrorMessage(new AppError('storageFull', 'ENOSPC'), i18n.getFixedT('en'))).toBe(
    'Not enough storage space',
  );
});

test('any other error gets a general message', () => {
  expect(getErrorMessage(new Error('SQLITE_IOERR'), i18n.getFixedT('es'))).toBe(
    spanish.common.unexpectedError,
  );
});
