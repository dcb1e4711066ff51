import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  general: 'General',
  language: 'Idioma',
  languageNames: {en: 'English', es: 'Español'},
  units: 'Unidades',
  unitNames: {m: 'Metros', ft: 'Pies'},
  unitsHint: 'Los registros y las exportaciones siempre usan metros.',
  gps: 'GPS',
  accuracyThreshold: 'Avisar si la precisión es peor que',
  accuracyHint: 'El aviso nunca le impide guardar.',
  streetMap: 'Mapa de calles',
  cacheSize: 'Tamaño de la caché',
  cacheHint:
    'Las zonas del mapa de calles que ya vio quedan disponibles sin conexión, hasta este tamaño.',
  cacheUsage: 'En uso',
  clearCache: 'Vaciar caché',
  clearCacheTitle: '¿Vaciar la caché del mapa de calles?',
  clearCacheMessage:
    'Las áreas que ya vio volverán a requerir conexión. Los mapas importados no cambian.',
  clear: 'Vaciar',
  about: 'Acerca de',
  version: 'Versión',
  credits: {
    taxonomy: {
      title: 'Taxonomía de edificios',
      text: 'Códigos y nombres adaptados de la Taxonomía de Edificios GEM v2.0, © GEM Foundation (github.com/gem/gem_taxonomy), con licencia CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Las tablas se reestructuraron y algunos nombres se corrigieron o tradujeron. Los datos adaptados tienen la misma licencia.',
    },
    streetMap: {
      title: 'Datos del mapa de calles',
      text: '© Colaboradores de OpenStreetMap, con la Licencia Abierta de Bases de Datos (openstreetmap.org/copyright).',
    },
    fonts: {
      title: 'Tipografías',
      text: 'Noto Sans y Noto Sans Mono, © The Noto Project Authors, con la licencia SIL Open Font 1.1.',
    },
    icons: {
      title: 'Íconos',
      text: 'Material Design Icons, de Pictogrammers, con la licencia Apache 2.0.',
    },
  },
};
