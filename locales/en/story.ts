export const story = {
  overline: 'Month by month',
  addEntry: 'Add fill or cost',
  searchLabel: 'Search notes and types',
  clearSearch: 'Clear search',
  reading: 'Odometer',
  hasReceipt: 'Receipt attached',
  exclusions: {
    futureDate: 'Future date, not counted',
    ignoredReading: 'Not used',
  },
  milestones: {
    distance: 'Passed {{distance}}',
    termHalf: 'Term halfway',
    termEnd: 'End of the term',
    paidOff: 'Paid off',
    added: 'Added to the garage',
    leased: {
      termHalf: 'Lease term halfway',
      termEnd: 'End of the lease term',
    },
    subscription: {
      termHalf: 'Subscription term halfway',
      termEnd: 'End of the subscription term',
    },
  },
  noCarTitle: 'Your story starts with a car',
  noCarMessage: 'Its fills, costs and milestones gather here, month by month.',
  noEntriesTitle: 'No fills or costs yet',
  noEntriesMessage: 'Logging is optional. Milestones appear here on their own.',
  addFirstEntry: 'Log the first one',
  noMatchesMessage: 'Try a word from a note, or a type such as Service or Parking.',
};
