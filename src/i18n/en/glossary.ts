export const glossary = {
  title: 'Glossary',
  search: 'Search name, code or definition',
  termCount_one: '{{count, number}} term',
  termCount_other: '{{count, number}} terms',
  noResults: 'No terms match your search.',
  noResultsHint: 'Try fewer words, another name or a code such as MCF.',
  showAll: 'Show all terms',
  noSelection: 'Choose a term',
  noSelectionHint: 'Open a group or search to see what a term means and how to recognise it.',
  code: 'Code',
  definition: 'Definition',
  recognition: 'How to recognise it',
  synonyms: 'Other names and variants',
  related: 'Related terms',
  backTo: 'Back to {{title}}',
  authorship:
    'The definitions and drawings are not those of GEM’s glossary. An AI model made them for Lintel, and no engineer has reviewed them.',
};
