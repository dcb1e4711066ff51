import type {glossary as english} from '../en/glossary';

export const glossary: typeof english = {
  title: 'Glosario',
  search: 'Buscar nombre, código o definición',
  termCount_one: '{{count, number}} término',
  termCount_other: '{{count, number}} términos',
  noResults: 'Ningún término coincide con su búsqueda.',
  noResultsHint: 'Pruebe con menos palabras, otro nombre o un código como MCF.',
  showAll: 'Mostrar todos los términos',
  noSelection: 'Elija un término',
  noSelectionHint: 'Abra un grupo o busque un término para ver qué significa y cómo reconocerlo.',
  code: 'Código',
  definition: 'Definición',
  recognition: 'Cómo reconocerlo',
  synonyms: 'Otros nombres y variantes',
  related: 'Términos relacionados',
  backTo: 'Volver a {{title}}',
  authorship:
    'Las definiciones y los dibujos no son los del glosario de GEM. Los creó un modelo de IA para Lintel y ningún ingeniero los ha revisado.',
};
