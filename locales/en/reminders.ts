export const reminders = {
  title: 'Reminders',
  detail: 'Before documents, terms and services are due',
  denied: 'Notifications are off in your phone’s settings',
  blockedTitle: 'Saved. No reminder will come',
  blockedLink: 'Turn on notifications in settings',
  failedTitle: 'Saved, but its reminders could not be set',
  failedMessage: 'Leeway will try again the next time you open it.',
  document: {
    title_one: '{{document}} expires tomorrow',
    title_other: '{{document}} expires in {{count}} days',
    body: 'It is valid until {{date}}.',
  },
  term: {
    title_other: 'The term for {{car}} ends in {{count}} days',
    body: 'Its last day is {{date}}.',
  },
  service: {
    title_zero: '{{car}}: {{jobs}} due today',
    title_other: '{{car}}: {{jobs}} due in {{count}} days',
    body: 'The service date is {{date}}.',
  },
  estimatedService: {
    title: '{{car}}: {{jobs}} probably due',
    body: 'That is an estimate from your usual pace. Update the odometer to be sure.',
  },
  reading: {
    title: '{{car}} needs a new reading',
    body: 'Update the odometer to see how much distance is left.',
  },
};
