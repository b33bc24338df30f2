export const snapshot = {
  prompts: {
    firstChoice: {
      title: 'Your data is only on this phone',
      detail: 'Choose how to keep a copy',
    },
    exportReminder: {
      title: 'No export in six months',
      detail: 'Your latest changes are only on this phone',
    },
  },
  question: 'If you change or lose this phone',
  choices: {
    snapshot: {
      label: 'Keep a copy in this phone’s backup',
      detail: 'It goes to your own iCloud or Google account.',
      confirmation: 'Leeway will keep a copy',
    },
    export: {
      label: 'I’ll export files myself',
      detail: 'Leeway reminds you after six months of unexported changes.',
      confirmation: 'Export from Settings at any time',
    },
    none: {
      label: 'No copy',
      detail: 'Leeway will not ask again.',
      confirmation: 'You can change this in Settings',
    },
  },
  exportNow: 'Export a backup now',
  section: 'A new or lost phone',
  madeAt: 'Copy made {{date}}, {{time}}',
  notMade: 'No copy made yet',
  making: 'Making the copy',
  current: 'Nothing has changed since.',
  laterChanges: 'It is renewed once a day. Tap to add your latest changes now.',
  makeNow: 'Tap to make it now.',
  failedTitle: 'Your copy could not be made',
  failed: 'The copy could not be made. {{cause}}',
  omitted: 'Left out to fit in {{maxSize}}: {{files}}. Export a backup to keep every file.',
  files: {
    document_one: '1 document file',
    document_other: '{{count}} document files',
    receipt_one: '1 receipt',
    receipt_other: '{{count}} receipts',
    carPhoto_one: '1 car photo',
    carPhoto_other: '{{count}} car photos',
  },
  overLimit:
    'This is over {{maxSize}}, so Android leaves it out of its backup. Export a backup too.',
  systemNotice:
    'Leeway cannot tell whether your phone’s backup runs. Check that it is on in the phone’s settings. Android also needs a screen lock, and version 9 or later.',
  sharedSpace: 'The other copy above takes part of that space. Restore or discard it to make room.',
  turnOff: {
    title: 'Delete your copy?',
    message:
      'If you then lose this phone or its data is damaged, you can only restore a backup that you exported.',
    failureMessage: 'Leeway cannot make a new copy right now, even if you turn this on again.',
    action: 'Turn off and delete',
  },
  found: {
    title: 'Copy from {{date}}',
    restore: 'Restore this copy',
    reading: 'Reading a copy of your data',
    newerTitle: 'A copy from a newer Leeway',
    newerDetail: 'Update the app to restore it.',
    unreadableTitle: 'A copy that cannot be read',
    unreadableDetail: 'It is kept until you discard it.',
    discard: 'Discard this copy',
    discardMessage: 'It may be the only copy of that data, and discarding it cannot be undone.',
    keep: 'Keep it',
    discarded: 'Copy discarded',
  },
  missingFiles_one:
    '1 photo or PDF is not in this copy. Its record is restored without it. If you still have your old phone, export a backup there instead.',
  missingFiles_other:
    '{{count}} photos or PDFs are not in this copy. Their records are restored without them. If you still have your old phone, export a backup there instead.',
};
