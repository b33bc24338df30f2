import type { Overlay } from './overlay';

/** Canada's overlay, and the base of the United States'. */
export const NORTH_AMERICA: Overlay = {
  terms: {
    licence: 'license',
    drivingLicence: 'driver’s license',
    roadTax: 'vehicle tax',
    breakdownCover: 'roadside assistance',
    deposit: 'down payment',
    keeper: 'driver',
  },
  translation: {
    attention: { financeEndedMessage: 'Its loan ended on {{date}}.' },
    carEditor: {
      financeEnd: 'Loan end date',
      firstPaymentAfterEnd: 'The first payment cannot be after the loan ends',
      deposit: 'Down payment',
      droppedValues: { depositCents: 'Down payment' },
    },
    cars: { fuelType: { petrol: 'Gas' } },
    costs: { parts: { deposit: 'Down payment' } },
    documentKinds: {
      licence: 'Driver’s license',
      roadTax: 'Vehicle tax',
      breakdown: 'Roadside assistance',
    },
    fuel: { grades: { petrol95: 'Gasoline 95', petrol98: 'Gasoline 98' } },
    historyImport: {
      ownershipHint: 'A new car starts as owned. Open and edit it to add a lease or loan.',
    },
    insights: { economy: { title: { petrol: 'Gas mileage' } } },
    picture: { bodyStyles: { saloon: 'Sedan', estate: 'Wagon' } },
    report: {
      rowSubtitle: 'A PDF for a buyer or mechanic',
      handBackSubtitle: 'A PDF record of the return',
      handBackRecord: 'Return record',
      returnDate: 'Returned',
      condition: 'Condition at return',
    },
    roadside: { documents: { licence: 'License' } },
    service: {
      presets: { tyres: 'tire rotation' },
      noHistoryDetail: 'Check this job when you log a service',
    },
    story: { milestones: { returned: 'Returned' } },
    termEnd: { photoTitle: 'Condition at return' },
  },
};

export const UNITED_STATES: Overlay = {
  terms: { litre: 'liter', litres: 'liters' },
  translation: {
    entries: { quantity: { L: 'Liters' } },
    historyImport: { answers: { L: 'Liters' } },
    picture: { paints: { grey: 'Gray' } },
    units: { distance: { km: 'Kilometers' }, quantity: { L: 'Liters' } },
  },
};
