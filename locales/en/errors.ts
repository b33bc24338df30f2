export const errors = {
  actionFailed: 'That did not work, and nothing was changed',
  damagedData: 'Part of your data on this phone is damaged.',
  storageFull: 'This phone is out of storage. Free some space and try again.',
  readTitle: 'This could not be loaded',
  readMessage: 'Your data has not been changed.',
  databaseTitle: 'Your data could not be opened',
  databaseMessage:
    'Nothing has been erased. Check that the phone has free storage, then try again.',
  damagedTitle: 'Part of your data is damaged',
  damagedMessage:
    'Leeway cannot read all of it, so it cannot make a new copy. You can go back first to note your latest entries.',
  newerDatabaseTitle: 'Leeway needs an update',
  newerDatabaseMessage:
    'Your data was saved by a newer version. Update the app to open it. Nothing has been erased.',
  storageFullTitle: 'This phone is out of storage',
  storageFullMessage:
    'Your data is still here. Free some space without removing Leeway, then try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still on this phone.',
};
