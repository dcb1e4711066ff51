export const recovery = {
  databaseUnreadable: {
    title: 'Your projects could not be opened',
    message:
      'Nothing has been deleted or replaced. If trying again does not help, share the data file with someone who can repair it.',
  },
  databaseTooNew: {
    title: 'Lintel needs an update',
    message:
      'Your projects were saved by a newer version of Lintel. Nothing has been deleted or replaced. Update the app to open them.',
  },
  storageFull: {
    title: 'Not enough storage space',
    message:
      'Lintel needs some free space to open your projects. Nothing has been deleted. Free some space on this device, then try again.',
  },
  uninstallWarning:
    'Do not uninstall Lintel or clear its data: that removes your projects and photos.',
  shareDatabase: 'Share data file',
  renderErrorTitle: 'Something went wrong',
  renderErrorMessage:
    'This screen stopped working. Your saved buildings are safe, and you can resume unsaved edits after the restart.',
  restart: 'Restart Lintel',
  technicalDetails: 'Technical details',
};
