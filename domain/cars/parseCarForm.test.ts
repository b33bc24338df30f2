import { LEASED_CAR_VALUES, OWNED_CAR_VALUES } from '@/tests/support/carFormValues';
import type { CarDraft } from './car';
import type { CarFormValues } from './carFormSchema';
import { parseCarForm, parseFirstPaymentDate } from './parseCarForm';

function parseLeaseForm(overrides: Partial<CarFormValues> = {}): CarDraft {
  return parseCarForm({ ...LEASED_CAR_VALUES, ...overrides });
}

describe('parseCarForm', () => {
  it('stores empty optional fields as null', () => {
    expect(parseCarForm(OWNED_CAR_VALUES)).toMatchObject({
      make: null,
      model: null,
      year: null,
      vin: null,
      plate: null,
    });
  });

  it('normalizes the VIN', () => {
    expect(parseLeaseForm({ vin: 'wvw zzz awz mu000001' }).vin).toBe('WVWZZZAWZMU000001');
  });

  it('stores the plate in capitals', () => {
    expect(parseLeaseForm({ plate: '1234 bcd' }).plate).toBe('1234 BCD');
  });

  it('keeps the current and the start odometer separate', () => {
    expect(parseLeaseForm()).toMatchObject({ odometer: 8_012, term: { startOdometer: 12 } });
  });

  it.each([
    ['10,000', 'year', 30_000],
    ['1.000', 'month', 36_000],
    ['45000', 'total', 45_000],
  ] as const)('stores cap %s with period "%s" as %i over 36 months', (cap, capPeriod, expected) => {
    expect(parseLeaseForm({ cap, capPeriod }).term?.capDistance).toBe(expected);
  });

  it('stores the whole cap of a term that ends the day before its anniversary', () => {
    expect(parseLeaseForm({ termEnd: '2029-01-07' }).term?.capDistance).toBe(30_000);
  });

  it('parses rates in currency units and the fee in cents', () => {
    const { term } = parseLeaseForm({ excessRate: '0,0825', monthlyPayment: '329,50' });

    expect(term).toMatchObject({ excessRate: 0.0825, monthlyFeeCents: 32_950 });
  });

  it('drops the cap and rates of a term without a limit', () => {
    const { term } = parseLeaseForm({ hasNoLimit: true, excessRate: '0.08' });

    expect(term).toMatchObject({ capDistance: null, excessRate: null });
  });

  it('stores a monthly allowance and no end date for a subscription that renews', () => {
    const { term } = parseLeaseForm({ ownership: 'subscription', renewsMonthly: true, cap: '800' });

    expect(term).toMatchObject({ endDate: null, capDistance: 800, capPeriod: 'month' });
  });

  it('drops the hidden contract fields of an owned car', () => {
    const draft = parseLeaseForm({ ownership: 'owned', monthlyPayment: '289' });

    expect(draft).toMatchObject({ term: null, finance: null });
  });

  it('stores the end date and payment of a financed car without a term', () => {
    const draft = parseLeaseForm({
      ownership: 'financed',
      financeEnd: '2028-06-01',
      monthlyPayment: '289',
    });

    expect(draft).toMatchObject({
      term: null,
      finance: { endDate: '2028-06-01', monthlyPayment: 28_900, currency: 'EUR' },
    });
  });

  it('ends the finance of a capped car with its term', () => {
    const { finance } = parseLeaseForm({ ownership: 'financed', hasFinanceCap: true });

    expect(finance?.endDate).toBe('2029-01-08');
  });
});

describe('parseFirstPaymentDate', () => {
  const values = { ...LEASED_CAR_VALUES, repeatsPayment: true, firstPaymentDate: '2026-02-01' };

  it('is the term start for a lease', () => {
    expect(parseFirstPaymentDate(values)).toBe('2026-01-08');
  });

  it('is the chosen date for finance without a term', () => {
    expect(parseFirstPaymentDate({ ...values, ownership: 'financed' })).toBe('2026-02-01');
  });

  it('is null when the payment does not repeat', () => {
    expect(parseFirstPaymentDate({ ...values, repeatsPayment: false })).toBeNull();
  });
});
