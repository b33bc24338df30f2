export const backupExport = {
  lastExport: 'Last export',
  never: 'Never',
  introduction:
    'One file holds all your data, with every photo and PDF, your contracts and settings.',
  emptyTitle: 'Nothing to back up yet',
  emptyMessage: 'Once you add a car, you can save all its history and documents in one file.',
  contents: 'What goes in',
  notEncrypted: 'The file has no password, so keep it somewhere private.',
  start: 'Create backup',
  yourBackup: 'Your backup',
  ready: 'Ready',
  readyMessage: 'Check that the file arrived where you sent it. If not, share it again.',
  shareAgain: 'Share again',
  tipsTitle: 'What next',
  tips: {
    keepElsewhere: {
      title: 'Keep it off this phone',
      detail: 'On a computer or in your own cloud storage, it survives a lost phone.',
    },
    newPhone: {
      title: 'On a new phone',
      detail: 'Install Leeway, choose “Restore a backup” and pick this file.',
    },
  },
  withoutReceipts: 'Export without receipts',
  failures: {
    tooLarge: {
      title: 'Too large for one backup',
      message:
        'It would be over {{maxSize}}, more than Leeway can restore. Photos and PDFs take the space: deleting old documents makes it smaller.',
    },
    tooManyRecords: {
      title: 'Too many records for one backup',
      message:
        'Leeway can restore up to {{maxRecordCount}} records. Export an old car’s history as a spreadsheet, delete that car and try again.',
    },
    storageFull: {
      title: 'Not enough storage',
      message: 'This phone has no room for the backup file. Free some space and try again.',
    },
    invalidRecord: {
      title: 'A record cannot be backed up',
      message: 'It holds a value that Leeway could not restore, so no file was made.',
    },
    unexpected: {
      title: 'The export did not finish',
      message: 'Try again. If it keeps happening, close Leeway and open it again.',
    },
  },
};
