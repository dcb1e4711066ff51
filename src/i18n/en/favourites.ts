export const favourites = {
  title: 'Favourites',
  count_one: '{{count, number}} favourite, shared by all projects',
  count_other: '{{count, number}} favourites, shared by all projects',
  emptyDescription:
    'Open a building, describe it, then tap “Favourite” and “Save as favourite”. You can then apply those values to similar buildings.',
  openMap: 'Back to the map',
  options: 'Options for {{name}}',
  renameTitle: 'Rename favourite',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'It will be removed from all projects. Buildings keep their values.',
  deleted: 'Favourite “{{name}}” deleted',
};
