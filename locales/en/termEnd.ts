export const termEnd = {
  title: 'End of term',
  question: 'What happened to the car?',
  choices: 'Returned, extended or bought',
  outcomes: {
    returned: 'Returned',
    extended: 'Extended',
    bought: 'Bought',
  },
  hints: {
    returned: 'The car moves to the archive. Its story and costs stay.',
    extended: 'Enter the cap for the whole term, from its original start.',
    bought: 'The car becomes owned, with no distance cap and no more monthly payments.',
  },
  submit: {
    returned: 'Archive car',
    extended: 'Extend term',
    bought: 'Mark as owned',
  },
  done: {
    returned: '{{car}} archived',
    extended: 'Term for {{car}} extended',
    bought: '{{car}} is yours',
  },
  finalReading: 'Final reading',
  newEnd: 'New term end',
  newCap: 'New total cap',
  sameAllowance: 'Keep my monthly allowance: {{distance}} total',
  endNotLater: 'Choose a date after the previous end',
  settlement: 'Estimated settlement',
};
