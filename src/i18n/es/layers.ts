import type {layers as english} from '../en/layers';

export const layers: typeof english = {
  title: 'Capas',
  baseMap: 'Mapa base',
  bases: {
    road: {name: 'Carreteras', description: 'Google Maps. Requiere conexión.'},
    aerial: {name: 'Aéreo', description: 'Google Maps. Requiere conexión.'},
    street: {name: 'Calles', description: 'OpenStreetMap. Guarda lo ya visto.'},
    none: {name: 'Ninguno', description: 'Un fondo en blanco.'},
  },
  streetAttribution: '© colaboradores de OpenStreetMap',
  offlineHint:
    'Para ver un mapa base sin conexión, importe un MBTiles o una carpeta de teselas en zip.',
  offline: 'Funciona sin conexión',
  tileCount_one: '{{count, number}} tesela',
  tileCount_other: '{{count, number}} teselas',
  zoomLevels: 'zoom {{levels}}',
  skippedTiles_one: 'Se omitió {{count, number}} tesela que no se pudo leer.',
  skippedTiles_other: 'Se omitieron {{count, number}} teselas que no se pudieron leer.',
  problems: {
    tilesMissing:
      'Las teselas de este mapa ya no están en este dispositivo. Quítelo y vuelva a importar el archivo.',
    mirrored:
      'Este mapa quedó del lado equivocado del ecuador, porque su archivo no indica cómo se numeran sus filas. Quítelo y vuelva a importarlo: entonces se ubicará según sus otros datos.',
    outsideProject: 'Este mapa no cubre ningún edificio ni elemento de este proyecto.',
  },
  vectorLayers: 'Capas vectoriales',
  noVectorLayers: 'Aún no hay huellas ni otros elementos.',
  vectorFormats: 'Importe un GeoJSON, KML, KMZ o un Shapefile en zip.',
  featureCount_one: '{{count, number}} elemento',
  featureCount_other: '{{count, number}} elementos',
  skippedFeatures_one: 'Se omitió {{count, number}} elemento sin geometría utilizable.',
  skippedFeatures_other: 'Se omitieron {{count, number}} elementos sin geometría utilizable.',
  geometryKinds: {
    points: 'Puntos',
    lines: 'Líneas',
    polygons: 'Polígonos',
    collections: 'Colecciones',
  },
  role: 'Usar los polígonos como',
  roles: {footprints: 'Huellas', zones: 'Zonas'},
  roleQuestion: '¿Huellas o zonas?',
  roleMessage_one:
    'Este archivo tiene {{count, number}} polígono. Una huella es el contorno de un edificio: aporta el área a su registro y cuenta para el avance. Una zona, como un área de muestreo, solo se dibuja.',
  roleMessage_other:
    'Este archivo tiene {{count, number}} polígonos. Una huella es el contorno de un edificio: aporta el área a su registro y cuenta para el avance. Una zona, como un área de muestreo, solo se dibuja.',
  zonesTitle: '¿Usar «{{name}}» como zonas?',
  zonesMessage:
    'Los edificios pierden el área en planta y las propiedades que tomaron de esta capa. Las áreas escritas a mano se conservan.',
  useAsZones: 'Usar como zonas',
  showOnMap: 'Mostrar en el mapa',
  options: 'Opciones de {{name}}',
  zoomTo: 'Acercar a la capa',
  changeColor: 'Cambiar color',
  colors: {
    blue: 'Azul',
    magenta: 'Magenta',
    cyan: 'Cian',
    yellow: 'Amarillo',
    pink: 'Rosa',
    charcoal: 'Gris oscuro',
  },
  renameTitle: 'Cambiar el nombre de la capa',
  name: 'Nombre de la capa',
  remove: 'Quitar',
  removeTitle: '¿Quitar «{{name}}»?',
  removeMessage:
    'La capa se quita de este proyecto. Los edificios inspeccionados conservan todos sus datos.',
  removed: 'Se quitó «{{name}}»',
  importing: 'Importando la capa…',
  imported: 'Se importó «{{name}}»',
  importFailed: 'No se importó «{{fileName}}». {{reason}}',
  updating: 'Actualizando las capas…',
};
