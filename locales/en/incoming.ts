export const incoming = {
  title: 'Document or receipt?',
  unnamedFile: 'Shared file',
  noCarTitle: 'Add your car first',
  noCarMessage: '{{name}} will open afterwards. Only a $t(terms:drivingLicence) needs no car.',
  addAsLicence: 'Add as my $t(terms:licence)',
  opening: 'Opening…',
  deferred: 'It will open when you finish here.',
  openAgain: 'Open it again',
  rejected: 'That file was not opened',
  needsDatabase: 'Open {{name}} again once Leeway can open your data.',
  tooLarge: '{{name}} is too large. The limit is 20 MB, or 500 MB for a backup.',
  unsupportedType: '{{name}} is not a photo, a PDF, a backup or a spreadsheet.',
};
