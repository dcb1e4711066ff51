import type {summary as english} from '../en/summary';

export const summary: typeof english = {
  title: 'Resumen',
  figures: {buildings: 'Edificios', drafts: 'Borradores', damaged: 'Con daño', days: 'Días'},
  charts: 'Gráficos',
  storeysNote: 'Un rango cuenta como su punto medio, redondeado hacia arriba.',
  showAll: 'Ver los {{barCount, number}}',
  showFewer: 'Ver menos',
  groupCount_one: '{{count, number}} grupo por revisar',
  groupCount_other: '{{count, number}} grupos por revisar',
  moreRecords: 'y {{recordCount, number}} más',
  onOneFootprint: 'En la misma huella',
  closeTogether: 'Muy cerca entre sí',
  searching: 'Buscando duplicados…',
  noDuplicates: 'No hay posibles duplicados',
  noDuplicatesDescription:
    'Aquí aparecen los edificios que comparten una huella, o que están a {{distance}} o menos entre sí y no en huellas distintas.',
};
