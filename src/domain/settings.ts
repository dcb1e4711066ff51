import type {Language, Settings, Units} from '@/types/settings';
import {isJsonObject} from './isJsonObject';

export const LANGUAGES: readonly Language[] = ['en', 'es'];
export const UNITS: readonly Units[] = ['m', 'ft'];

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  units: 'm',
  accuracyWarnM: 30,
  tileCacheMB: 500,
};

function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some(language => language === code);
}

function isPositiveNumber(value: unknown): value is number {
  return typeof value === 'number' && Number.isFinite(value) && value > 0;
}

/** Replaces each missing or invalid value with its default. The default language is the device's. */
export function parseSettings(stored: unknown, deviceLanguageCodes: readonly string[]): Settings {
  // Plain checks keep zod's 90 modules out of start-up.
  const {language, units, accuracyWarnM, tileCacheMB} = isJsonObject(stored) ? stored : {};
  return {
    language: [language, ...deviceLanguageCodes].find(isLanguage) ?? DEFAULT_SETTINGS.language,
    units: UNITS.find(value => value === units) ?? DEFAULT_SETTINGS.units,
    accuracyWarnM: isPositiveNumber(accuracyWarnM) ? accuracyWarnM : DEFAULT_SETTINGS.accuracyWarnM,
    tileCacheMB:
      isPositiveNumber(tileCacheMB) && Number.isInteger(tileCacheMB)
        ? tileCacheMB
        : DEFAULT_SETTINGS.tileCacheMB,
  };
}
