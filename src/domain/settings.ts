import {z} from 'zod';
import type {Language, Settings, Units} from '@/types/settings';

export const LANGUAGES: readonly Language[] = ['en', 'es'];
export const UNITS: readonly Units[] = ['m', 'ft'];

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  units: 'm',
  accuracyWarnM: 30,
  tileCacheMB: 500,
};

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Replaces each missing or invalid value with its default. The default language is the device's. */
export function parseSettings(stored: unknown, deviceLanguageCodes: readonly string[]): Settings {
  const defaults = {
    ...DEFAULT_SETTINGS,
    language: deviceLanguageCodes.find(isLanguage) ?? DEFAULT_SETTINGS.language,
  };
  return z
    .object({
      language: z.enum(LANGUAGES).catch(defaults.language),
      units: z.enum(UNITS).catch(defaults.units),
      accuracyWarnM: z.number().positive().catch(defaults.accuracyWarnM),
      tileCacheMB: z.int().positive().catch(defaults.tileCacheMB),
    })
    .catch(defaults)
    .parse(stored);
}
