export const common = {
  appName: 'Leeway',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  next: 'Next',
  keep: 'Keep it',
  retry: 'Try again',
  search: 'Search',
  closeSearch: 'Close search',
  noMatches: 'Nothing matches that search',
  loading: 'Loading',
  today: 'Today',
  choose: 'Choose',
  clearField: 'Clear {{label}}',
  allCars: 'All cars',
  car: 'Car',
  date: 'Date',
  note: 'Note',
  currency: 'Currency',
  openSettings: 'Open settings',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const tabs = {
  Home: 'Home',
  Garage: 'Garage',
  Story: 'Story',
  Documents: 'Documents',
  Insights: 'Insights',
};

export const errors = {
  actionFailed: 'That did not work, and nothing was changed',
  storageFull: 'This phone is out of storage. Free some space and try again.',
  readTitle: 'This could not be loaded',
  readMessage: 'Your data has not been changed.',
  databaseTitle: 'Your data could not be opened',
  databaseMessage:
    'Nothing has been erased. Check that the phone has free storage, then try again.',
  newerDatabaseTitle: 'Leeway needs an update',
  newerDatabaseMessage:
    'Your data was saved by a newer version. Update the app to open it. Nothing has been erased.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still on this phone.',
};

export const validation = {
  amountRequired: 'Enter an amount',
  amountInvalid: 'Enter an amount above 0',
  amountDecimals: 'Use at most 2 decimals',
  wholeNumber: 'Enter a whole number',
  aboveZero: 'Enter a number above 0',
  tooLarge: 'That number is too large',
  noteTooLong: 'Use at most 2,000 characters',
  dateRequired: 'Choose a date',
  futureDate: 'The date cannot be in the future',
};

export const units = {
  distance: { km: 'Kilometres', mi: 'Miles' },
  quantity: { L: 'Litres', gal: 'US gallons', kWh: 'kWh' },
  economy: {
    litresPer100Km: 'L/100\u00A0km',
    mpgUk: 'UK\u00A0mpg',
    mpgUs: 'US\u00A0mpg',
    kwhPer100Km: 'kWh/100\u00A0km',
    milesPerKwh: 'mi/kWh',
  },
};

export const entryTypes = {
  fill: 'Fill',
  service: 'Service',
  insurance: 'Insurance',
  tax: 'Tax',
  toll: 'Toll',
  parking: 'Parking',
  payment: 'Payment',
  other: 'Other',
};

export const documentKinds = {
  registration: 'Registration',
  insurance: 'Insurance',
  inspection: 'Inspection',
  other: 'Other',
};
