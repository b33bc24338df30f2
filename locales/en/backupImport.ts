export const backupImport = {
  title: 'Bring your data back',
  introduction: 'Choose a ZIP file exported from Leeway. Its name starts with “Leeway-backup”.',
  checkedFirst: 'Checked first',
  checkedFirstDetail: 'A damaged or incomplete file never touches your data.',
  youDecide: 'Then you decide',
  youDecideDetail: 'You see what it holds before it replaces what is on this phone.',
  pick: 'Choose backup file',
  pickAgain: 'Choose a file',
  backupFrom: 'Backup from',
  checked: 'Checked',
  checkedMessage: 'The file is intact. Nothing has changed yet.',
  storedColumn: 'This phone',
  backupColumn: 'Backup',
  comparisonRow: '{{label}}: {{stored}} on this phone, {{backup}} in the backup',
  noEntry: 'None',
  replaceWarning: 'Restoring replaces all your data on this phone. The two are not merged.',
  newerEntriesWarning:
    'This phone has newer entries than the backup. Restoring replaces all your data, so they will be lost.',
  restore: 'Restore this backup',
  confirmTitle: 'Replace all your data?',
  confirmMessage:
    'The backup from {{date}} will replace {{contents}} on this phone. This cannot be undone.',
  confirm: 'Replace my data',
  restoredTitle: 'Backup restored',
  restoredMessage: 'Your cars, history and settings are back.',
  goHome: 'Go to Home',
  failures: {
    notZip: {
      title: 'That is not a ZIP file',
      message:
        'A Leeway backup is a single ZIP file. Choose the ZIP itself, not one of the files inside it.',
    },
    foreignZip: {
      title: 'That is not a Leeway backup',
      message:
        'This ZIP may come from another app. If your backup is a ZIP inside it, unpack it first.',
    },
    encryptedZip: {
      title: 'This ZIP has a password',
      message: 'Choose the original backup, or zip it again without a password.',
    },
    unsupportedZip: {
      title: 'Leeway cannot open this kind of ZIP',
      message:
        'It uses ZIP64 or an unusual compression. Choose the original backup, or zip it again with standard settings.',
    },
    multipleBackups: {
      title: 'This ZIP holds several backups',
      message: 'Unpack it, zip only the backup you want and choose that file.',
    },
    corrupted: {
      title: 'This backup is damaged',
      message:
        'The file is cut short or was altered on its way here. Download or copy it again, or choose another backup.',
    },
    invalidJson: {
      title: 'The records cannot be read',
      message:
        'The records file was edited and is no longer valid UTF-8 JSON. Choose the original backup.',
    },
    newerFormat: {
      title: 'Leeway needs an update',
      message: 'This backup was made by a newer version. Update the app, then import it again.',
    },
    missingFile: {
      title: 'A file is missing from this backup',
      message: 'A document or receipt was taken out of the ZIP. Choose the original backup.',
    },
    invalidRecord: {
      title: 'This backup has an invalid record',
      message:
        'A value is missing, repeated or not allowed. Choose the original backup, or export a new one.',
    },
    unsafeName: {
      title: 'This ZIP is not safe to open',
      message:
        'A file name in it points outside the backup, which Leeway never does. Choose the original backup.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'A backup can be up to {{maxSize}}, packed or unpacked. Check that you chose the right file.',
    },
    tooManyRecords: {
      title: 'This backup has too many records',
      message: 'Leeway can restore up to {{maxRecordCount}} records. Choose another backup.',
    },
    storageFull: {
      title: 'Not enough storage',
      message:
        'This phone has no room for the backup. Free some space, then choose the file again.',
    },
    unexpected: {
      title: 'The import did not finish',
      message: 'Choose the file again. If it keeps happening, close Leeway and open it again.',
    },
  },
};
