export const settings = {
  title: 'Settings',
  general: 'General',
  language: 'Language',
  languageNames: {en: 'English', es: 'Español'},
  units: 'Units',
  unitNames: {m: 'Metres', ft: 'Feet'},
  unitsHint: 'Records and exports always keep metres.',
  gps: 'GPS',
  accuracyThreshold: 'Warn when accuracy is worse than',
  accuracyHint: 'The warning never stops you from saving.',
  streetMap: 'Street map',
  cacheSize: 'Cache size',
  cacheHint:
    'Areas of the street map that you have viewed stay available offline, up to this size.',
  cacheUsage: 'In use',
  clearCache: 'Clear cache',
  clearCacheTitle: 'Clear the street map cache?',
  clearCacheMessage:
    'Areas that you have viewed will need a network again. Imported maps are not affected.',
  clear: 'Clear',
  about: 'About',
  version: 'Version',
  credits: {
    taxonomy: {
      title: 'Building taxonomy',
      text: 'Codes and labels adapted from the GEM Building Taxonomy v2.0, © GEM Foundation (github.com/gem/gem_taxonomy), licensed under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). The tables were restructured and some labels corrected or translated. The adapted data is under the same licence.',
    },
    streetMap: {
      title: 'Street map data',
      text: '© OpenStreetMap contributors, under the Open Database Licence (openstreetmap.org/copyright).',
    },
    fonts: {
      title: 'Typefaces',
      text: 'Noto Sans and Noto Sans Mono, © The Noto Project Authors, under the SIL Open Font Licence 1.1.',
    },
    icons: {
      title: 'Icons',
      text: 'Material Design Icons by Pictogrammers, under the Apache Licence 2.0.',
    },
  },
};
