import type * as en from '../en/rates';

export const rates: typeof en.rates = {
  example: '{{distance}} de más cuestan {{cost}}',
  question: '¿{{minor}} o {{major}}?',
  pence_one: '{{amount}} penique',
  pence_other: '{{amount}} peniques',
  cents_one: '{{amount}} céntimo',
  cents_other: '{{amount}} céntimos',
  messages: {
    excessRate:
      '{{distance}} de más cuestan {{minorCost}} a {{minor}}, y {{majorCost}} a {{major}}.',
    refundRate:
      'Por {{distance}} sin usar te reembolsan {{minorCost}} a {{minor}}, y {{majorCost}} a {{major}}.',
  },
};
