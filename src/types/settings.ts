export type Language = 'en' | 'es';

export type Units = 'm' | 'ft';

export interface Settings {
  language: Language;
  units: Units;
  accuracyWarnM: number;
  tileCacheMB: number;
}
