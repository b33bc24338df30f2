export const rates = {
  example: '{{distance}} over would cost {{cost}}',
  question: '{{minor}} or {{major}}?',
  pence_one: '{{amount}}p',
  pence_other: '{{amount}}p',
  cents_one: '{{amount}} cent',
  cents_other: '{{amount}} cents',
  messages: {
    excessRate:
      '{{distance}} over would cost {{minorCost}} at {{minor}}, and {{majorCost}} at {{major}}.',
    refundRate:
      '{{distance}} unused would give back {{minorCost}} at {{minor}}, and {{majorCost}} at {{major}}.',
  },
};
