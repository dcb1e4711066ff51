import type {map as english} from '../en/map';

export const map: typeof english = {
  mapLabel: 'Mapa',
  missingKey: 'Esta versión no tiene mapa',
  missingKeyDescription:
    'Se compiló sin una clave de Google Maps. Agregue una clave como indica el README y vuelva a compilar la aplicación.',
  contentFailed: 'No se pudieron dibujar los edificios y las capas.',
  noOfflineBase:
    'No hay mapa base sin conexión: los puntos se registran, el fondo queda en blanco.',
  zoomInHint: 'Acerque el mapa para ver todo',
  recordMarker: {complete: '{{title}}, completo', draft: '{{title}}, borrador'},
  featureMarker: 'Punto de {{layerName}}',
  buildingsHere: '{{recordCount, number}} edificios aquí',
  addBuilding: 'Agregar edificio aquí',
  sameAsLast: 'Igual al último',
  figures: {buildings: 'Edificios', today: 'Hoy', drafts: 'Borradores', surveyed: 'Avance'},
  tools: {layers: 'Capas', records: 'Registros', favourites: 'Favoritos', glossary: 'Glosario'},
  menu: {summary: 'Resumen', settings: 'Ajustes'},
  gps: {
    available: 'GPS ±{{accuracy}}',
    searching: 'Buscando GPS',
    missing: 'Sin GPS',
    position: 'Su posición',
    recentre: 'Centrar en mi posición',
    waiting: 'Esperando el GPS. El mapa se moverá al encontrar su posición.',
    denied: 'Sin permiso de ubicación. Mueva el mapa a mano.',
    unavailable:
      'La ubicación está desactivada en este dispositivo. Actívela o mueva el mapa a mano.',
    inaccurate:
      'La precisión del GPS es baja (±{{accuracy}}). Verifique que la mira esté sobre el edificio.',
  },
  card: {
    kinds: {footprint: 'Huella', zone: 'Zona', line: 'Línea', point: 'Punto'},
    titleWithId: '{{kind}} {{id}}',
    notSurveyed: 'Sin inspeccionar',
    showAllProperties: 'Ver los {{propertyCount, number}} datos',
    lastBuilding: 'Último edificio',
    noAttributes: 'Sin atributos',
    survey: 'Inspeccionar esta huella',
    applyFavourite: 'Guardar como {{name}}',
    selectMore: 'Elegir más',
    selectionHint: 'Toque huellas para agregar o quitar',
    selectedCount_one: '{{count, number}} huella seleccionada',
    selectedCount_other: '{{count, number}} huellas seleccionadas',
    alreadySurveyed: 'Este edificio ya está inspeccionado.',
  },
  saved: {
    complete: '{{title}} guardado',
    draft: '{{title}} guardado como borrador',
    multiple: '{{recordCount, number}} edificios guardados',
    withSkipped_one: '{{summary}}. {{count, number}} huella ya estaba inspeccionada.',
    withSkipped_other: '{{summary}}. {{count, number}} huellas ya estaban inspeccionadas.',
  },
  duplicate: {
    title: '¿Es un edificio distinto?',
    nearby: '{{title}} está a solo {{distance}} de este punto.',
    sameFootprint: '{{title}} ya está en esta huella.',
    add: 'Agregar otro edificio',
    open: 'Abrir {{title}}',
  },
  zoomedOut: {
    title: 'Acerque el mapa para ubicar el edificio',
    message: 'Desde tan lejos, la mira abarca más de un edificio.',
    zoomIn: 'Acercar',
    addAnyway: 'Agregar de todos modos',
  },
};
