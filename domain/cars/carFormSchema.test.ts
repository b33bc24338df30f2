import { ValidationError } from 'yup';
import { LEASED_CAR_VALUES, OWNED_CAR_VALUES } from '@/tests/support/carFormValues';
import { carFormSchema, createCarEditorSchema, type CarFormValues } from './carFormSchema';

/** Returns each error as its field name and translation key. */
function listErrors(values: CarFormValues): [string | undefined, string][] {
  try {
    createCarEditorSchema('2027-01-08', 'km').validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path, message }) => [path, message]);
  }
}

describe('any car', () => {
  it.each(['owned', 'borrowed', 'financed'] as const)(
    'needs only a name and an odometer when %s',
    (ownership) => {
      expect(listErrors({ ...OWNED_CAR_VALUES, ownership })).toEqual([]);
    },
  );

  it.each([
    ['name', '  ', 'carEditor.nameRequired'],
    ['name', 'a'.repeat(41), 'carEditor.nameTooLong'],
    ['year', '21', 'carEditor.yearInvalid'],
    ['year', '2099', 'carEditor.yearInFuture'],
    ['vin', 'WVWZZZ', 'carEditor.vinInvalid'],
    ['odometer', '', 'odometer.required'],
    ['odometer', '-1', 'validation.wholeNumber'],
  ])('rejects %s "%s" with %s', (field, text, errorKey) => {
    expect(listErrors({ ...OWNED_CAR_VALUES, [field]: text })).toEqual([[field, errorKey]]);
  });

  it('ignores invalid text in hidden fields', () => {
    const hiddenValues = { cap: 'abc', startOdometer: '99999', monthlyPayment: '-1' };

    expect(listErrors({ ...OWNED_CAR_VALUES, ...hiddenValues })).toEqual([]);
  });

  it('trims the name', () => {
    expect(carFormSchema.validateSync({ ...OWNED_CAR_VALUES, name: ' Clio ' }).name).toBe('Clio');
  });
});

describe('a car with a term', () => {
  it.each([
    ['termStart', '', 'validation.dateRequired'],
    ['termEnd', '', 'validation.dateRequired'],
    ['termEnd', '2026-01-08', 'carEditor.endNotAfterStart'],
    ['termEnd', '2025-12-31', 'carEditor.endNotAfterStart'],
    ['cap', '', 'carEditor.capRequired'],
    ['cap', '0', 'validation.aboveZero'],
    ['startOdometer', '', 'odometer.required'],
    ['odometer', '11', 'carEditor.odometerBelowStart'],
    ['excessRate', '0.12345', 'plan.rateInvalid'],
    ['monthlyPayment', '0', 'validation.amountInvalid'],
  ])('rejects %s "%s" with %s', (field, text, errorKey) => {
    expect(listErrors({ ...LEASED_CAR_VALUES, [field]: text })).toEqual([[field, errorKey]]);
  });

  it.each<[string, Partial<CarFormValues>]>([
    ['an odometer equal to the start odometer', { odometer: '12' }],
    ['a term of one day', { termEnd: '2026-01-09' }],
    ['no cap when there is no limit', { hasNoLimit: true, cap: '', startOdometer: '' }],
    ['no end date when it renews', { ownership: 'subscription', renewsMonthly: true, termEnd: '' }],
  ])('accepts %s', (_description, overrides) => {
    expect(listErrors({ ...LEASED_CAR_VALUES, ...overrides })).toEqual([]);
  });

  it('requires the cap of a financed car that has one', () => {
    const overrides = { ownership: 'financed', hasFinanceCap: true, cap: '' } as const;

    expect(listErrors({ ...LEASED_CAR_VALUES, ...overrides })).toEqual([
      ['cap', 'carEditor.capRequired'],
    ]);
  });
});

describe('a repeating payment', () => {
  const values: CarFormValues = {
    ...OWNED_CAR_VALUES,
    ownership: 'financed',
    repeatsPayment: true,
    monthlyPayment: '289',
    firstPaymentDate: '2026-02-01',
  };

  it.each([
    ['monthlyPayment', 'validation.amountRequired'],
    ['firstPaymentDate', 'validation.dateRequired'],
  ])('requires %s', (field, errorKey) => {
    expect(listErrors({ ...values, [field]: '' })).toEqual([[field, errorKey]]);
  });
});

it('accepts next year as the model year', () => {
  expect(listErrors({ ...OWNED_CAR_VALUES, year: '2028' })).toEqual([]);
});

it('rejects a first payment after the finance end', () => {
  const values: CarFormValues = {
    ...OWNED_CAR_VALUES,
    ownership: 'financed',
    monthlyPayment: '289',
    repeatsPayment: true,
    financeEnd: '2027-09-01',
    firstPaymentDate: '2027-09-02',
  };

  expect(listErrors(values)).toEqual([['firstPaymentDate', 'carEditor.firstPaymentAfterEnd']]);
});

it('accepts 18,700 mi beside a start of 25,000 that is still in kilometres', () => {
  const values = { ...LEASED_CAR_VALUES, odometer: '18700', startOdometer: '25000' };

  expect(listErrors({ ...values, unit: 'mi' })).toEqual([]);
});
