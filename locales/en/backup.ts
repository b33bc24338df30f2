export const backup = {
  tasks: {
    exporting: {
      title: 'Packing your backup',
      message: 'Keep Leeway open. You choose where the file goes as soon as it is ready.',
    },
    checking: {
      title: 'Checking the backup',
      message: 'Every record and file is checked. Nothing on this phone changes yet.',
    },
    restoring: {
      title: 'Restoring',
      message: 'Keep Leeway open. Your current data stays until the whole backup is in.',
    },
  },
  summary: {
    carCount: 'Cars',
    entryCount: 'Fills and costs',
    documentCount: 'Documents',
    receiptCount: 'Receipts',
    latestEntryDate: 'Latest entry',
  },
  counts: {
    all: '{{cars}}, {{entries}} and {{documents}}',
    cars_one: '{{number}}\u00A0car',
    cars_other: '{{number}}\u00A0cars',
    entries_one: '{{number}}\u00A0entry',
    entries_other: '{{number}}\u00A0entries',
    documents_one: '{{number}}\u00A0document',
    documents_other: '{{number}}\u00A0documents',
  },
  receiptsOmitted: 'This backup was made without receipt photos.',
  missingFiles_one:
    '1 photo or PDF was already missing from the phone, so it is not in this backup.',
  missingFiles_other:
    '{{count}} photos or PDFs were already missing from the phone, so they are not in this backup.',
  failureDetail: 'Details: {{detail}}',
  keepData: 'Keep my data',
};

export const backupExport = {
  lastExport: 'Last export',
  never: 'Never',
  introduction:
    'Nothing else backs your data up. One file holds all of it, with your contracts and settings.',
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
  withoutReceipts: 'Export without receipt photos',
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

export const erase = {
  title: 'Erase all data',
  confirmTitle: 'Erase all data?',
  confirmMessage:
    'This removes {{contents}} from this phone, with every photo, reminder and setting. It cannot be undone.',
  confirmSettingsMessage:
    'There are no cars on this phone. This resets your settings and removes any leftover files.',
  confirm: 'Erase everything',
  exportFirst: 'Export a backup first',
  erasing: 'Erasing',
  erased: 'All data erased',
  incomplete: 'Your records were erased, but some traces remain. Reopen Leeway and erase again.',
};

export const privacy = {
  overline: 'Your data stays',
  headline: 'On this phone',
  introduction:
    'Leeway has no account, no server, no ads and no tracking. We never see your cars, costs or documents.',
  sections: {
    outgoing: 'What leaves the phone',
    permissions: 'Only if you allow it',
    control: 'In your hands',
  },
  topics: {
    province: {
      title: 'Your province, in Spain',
      detail:
        'It goes to the Spanish government’s fuel price service, which also sees your IP address, as any website does.',
    },
    directions: {
      title: 'A station you ask directions to',
      detail: 'Its location goes to your maps app.',
    },
    sharing: {
      title: 'Files you share',
      detail:
        'Backups, spreadsheets and documents go only where you send them. They have no password.',
    },
    location: {
      title: 'Location',
      detail: 'Used on this phone to find nearby stations. It is never saved or sent.',
    },
    photos: {
      title: 'Camera and photos',
      detail: 'Leeway keeps only the ones you choose, without the place where they were taken.',
    },
    reminders: {
      title: 'Reminders',
      detail: 'Scheduled on this phone. They never show a note, an amount or a VIN.',
    },
    backups: {
      title: 'No cloud backup',
      detail: 'Your data is left out of iCloud and Google backups. Export it to keep a copy.',
    },
    erasing: {
      title: 'Erase at any time',
      detail:
        '“Erase all data” in Settings removes everything, except files you have already shared.',
    },
  },
  reviewPermissions: 'Review permissions',
};
