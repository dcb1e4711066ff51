export const summary = {
  title: 'Summary',
  figures: {buildings: 'Buildings', drafts: 'Drafts', damaged: 'Damaged', days: 'Days'},
  charts: 'Charts',
  storeysNote: 'A range counts as its middle, rounded up.',
  showAll: 'Show all {{barCount, number}}',
  showFewer: 'Show fewer',
  groupCount_one: '{{count, number}} group to check',
  groupCount_other: '{{count, number}} groups to check',
  moreRecords: 'and {{recordCount, number}} more',
  onOneFootprint: 'On the same footprint',
  closeTogether: 'Very close together',
  searching: 'Looking for duplicates…',
  noDuplicates: 'No possible duplicates',
  noDuplicatesDescription:
    'Buildings appear here if they share a footprint, or are within {{distance}} of each other and not on different footprints.',
};
