export const erase = {
  title: 'Erase all data',
  confirmTitle: 'Erase all data?',
  confirmMessage:
    'This removes {{contents}} from this phone, with every photo, reminder and setting. It cannot be undone.',
  confirmSettingsMessage:
    'There are no cars on this phone. This resets your settings and removes any leftover files.',
  ownSnapshot: 'The copy for this phone’s backup is deleted too.',
  quarantine: 'The data set aside is deleted too.',
  foreignSnapshot: 'The copy that you have not restored stays until you discard it.',
  confirm: 'Erase everything',
  exportFirst: 'Export a backup first',
  erasing: 'Erasing',
  erased: 'All data erased',
  incomplete: 'Your records were erased, but some traces remain. Reopen Leeway and erase again.',
};
