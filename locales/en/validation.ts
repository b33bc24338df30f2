export const validation = {
  amountRequired: 'Enter an amount',
  amountInvalid: 'Enter an amount above 0',
  amountDecimals: 'Use at most 2 decimals',
  groupedAmount: {
    title: '{{amount}}?',
    message: 'You typed {{text}}, which reads as thousands and not as decimals.',
    confirm: 'Save {{amount}}',
  },
  wholeNumber: 'Enter a whole number',
  aboveZero: 'Enter a number above 0',
  tooLarge: 'That number is too large',
  noteTooLong: 'Use at most 2,000 characters',
  dateRequired: 'Choose a date',
  dateTooEarly: 'The date cannot be before 1900',
  futureDate: 'The date cannot be in the future',
};
