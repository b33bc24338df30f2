import type { CarFormValues } from '@/domain/cars/carFormSchema';

/** The Car Editor with only its required fields filled in. */
export const OWNED_CAR_VALUES: CarFormValues = {
  name: 'Clio',
  make: '',
  model: '',
  year: '',
  vin: '',
  plate: '',
  bodyStyle: null,
  paint: null,
  photoPath: null,
  fuelType: 'petrol',
  unit: 'km',
  odometer: '8,012',
  ownership: 'owned',
  hasNoLimit: false,
  renewsMonthly: false,
  hasFinanceCap: false,
  repeatsPayment: false,
  termStart: '',
  termEnd: '',
  cap: '',
  capPeriod: 'year',
  startOdometer: '',
  excessRate: '',
  refundRate: '',
  toleranceDistance: '',
  financeEnd: '',
  monthlyPayment: '',
  firstPaymentDate: '',
  currency: 'EUR',
};

/** 10,000 km a year for 36 months. */
export const LEASED_CAR_VALUES: CarFormValues = {
  ...OWNED_CAR_VALUES,
  ownership: 'leased',
  termStart: '2026-01-08',
  termEnd: '2029-01-08',
  cap: '10,000',
  startOdometer: '12',
};
