export const rates = {
  example: '{{distance}} extra cost {{cost}}',
  question: '{{minor}} or {{major}}?',
  pence_one: '{{amount}}p',
  pence_other: '{{amount}}p',
  cents_one: '{{amount}} cent',
  cents_other: '{{amount}} cents',
  messages: {
    excessRate:
      '{{distance}} extra cost {{minorCost}} at {{minor}}, and {{majorCost}} at {{major}}.',
    refundRate:
      '{{distance}} unused give back {{minorCost}} at {{minor}}, and {{majorCost}} at {{major}}.',
  },
  suffix: {
    km: 'a km',
    mi: 'a mile',
  },
};
