import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import type { EntrySeed } from '@/dev/scenarios/entrySeeds';
import { seedEntries } from '@/dev/scenarios/seedEntries';
import { addCalendarMonths, type CalendarDate } from '@/domain/calendarDate';
import type { CarDraft } from '@/domain/cars/car';
import { hasPrepaidPremium, type CarCost, type CurrencyCost } from '@/domain/costs/carCost';
import type { EntryType } from '@/domain/entries/entry';
import { getToday } from '@/operations/appContext';
import { changeOwnership, PAY_OFF } from '@/operations/cars/changeOwnership';
import { saveCar } from '@/operations/cars/saveCar';
import { saveCarAmount } from '@/operations/cars/saveCarAmount';
import { deleteEntry } from '@/operations/entries/deleteEntry';
import { saveEntry } from '@/operations/entries/saveEntry';
import { saveOutcome } from '@/operations/outcomes/saveOutcome';
import { buildTestEntry } from '@/tests/support/records';
import { getEntryOn, launchOnDate } from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { selectCarDetail } from './carDetail';

const TODAY = '2027-01-08';
const OWNED = {
  odometer: 84_200,
  purchasePriceCents: 1_590_000,
  purchaseCurrency: 'EUR',
  purchaseDate: '2023-01-08',
  purchaseOdometer: 24_300,
};
const LEASED = {
  ownership: 'leased',
  depositCents: 360_000,
  term: createTermDraft('2026-01-08', { monthlyFeeCents: 30_000 }),
} as const;
const ENDED_LEASE = { ...LEASED, term: createTermDraft('2024-01-08', { monthlyFeeCents: 30_000 }) };
/** 24 of 48 payments are due, and the whole contract is €16,800. */
const FINANCED = {
  ...OWNED,
  ownership: 'financed',
  purchaseDate: '2025-01-08',
  depositCents: 240_000,
  finalPaymentCents: 480_000,
  finance: { endDate: '2029-01-08', monthlyPayment: 20_000, currency: 'EUR' },
} as const;
const SALE = {
  kind: 'sold',
  date: TODAY,
  odometer: 84_200,
  priceCents: 1_050_000,
  currency: 'EUR',
} as const;

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
});

function addCar(overrides: Partial<CarDraft>, firstPaymentDate?: CalendarDate): void {
  carId = saveCar(context, { draft: createCarDraft(overrides), firstPaymentDate });
}

function addEntries(
  type: EntryType,
  amountCents: number,
  dates: CalendarDate[],
  fields: Partial<EntrySeed> = {},
): void {
  seedEntries(
    context,
    carId,
    dates.map((date) => ({ type, amountCents, date, ...fields })),
  );
}

function addFills(amountCents: number, dates: CalendarDate[], currency = 'EUR'): void {
  addEntries('fill', amountCents, dates, { quantityUnit: 'L', currency });
}

function listMonthlyDates(firstDate: CalendarDate, count: number): CalendarDate[] {
  return Array.from({ length: count }, (_, index) => addCalendarMonths(firstDate, index));
}

function selectCost(): CarCost {
  return selectCarDetail(context.database, carId, getToday(context))!.cost;
}

function selectMainCost(): CurrencyCost | undefined {
  return selectCost().currencyCosts[0];
}

function selectPartTotals(): Record<string, number> {
  return Object.fromEntries(
    selectMainCost()!.parts.map(({ kind, totalCents }) => [kind, totalCents]),
  );
}

describe('an owned car', () => {
  beforeEach(() => addCar(OWNED));

  it('adds its lost value to 48 months of entries', () => {
    saveCarAmount(context, carId, 'estimatedValue', 1_050_000);
    addFills(10_000, listMonthlyDates('2023-02-08', 48));
    addEntries('insurance', 46_000, ['2023-01-08', '2024-01-08', '2025-01-08', '2026-01-08']);
    addEntries('service', 294_000, ['2025-06-01']);

    expect(selectMainCost()).toMatchObject({ totalCents: 1_498_000, monthlyCents: 31_208 });
    expect(selectMainCost()?.centsPerDistance).toBeCloseTo(25.01);
  });

  it('divides 12 months of entries by 12, and reports their start', () => {
    saveCarAmount(context, carId, 'estimatedValue', 1_050_000);
    addFills(20_000, listMonthlyDates('2026-01-08', 12));

    expect(selectCost()).toMatchObject({
      currencyCosts: [{ monthlyCents: 31_250 }],
      lateEntriesDate: '2026-01-08',
    });
  });

  it('leaves out the price without a value', () => {
    addFills(20_000, listMonthlyDates('2026-01-08', 12));

    expect(selectMainCost()).toMatchObject({ totalCents: 240_000, monthlyCents: 20_000 });
  });

  it('has no monthly figure with under three months of entries', () => {
    addFills(5_000, ['2026-10-10', TODAY]);

    expect(selectMainCost()).toMatchObject({ totalCents: 10_000, monthlyCents: null });
  });

  it('keeps the figure of its sale date', async () => {
    addFills(20_000, listMonthlyDates('2026-01-08', 12));
    await saveOutcome(context, carId, SALE);
    launchOnDate(context, '2030-01-08');

    expect(selectMainCost()?.monthlyCents).toBe(31_250);
  });

  it('divides its lost value by the months up to the estimate', () => {
    saveCarAmount(context, carId, 'estimatedValue', 1_050_000);
    launchOnDate(context, '2029-01-08');

    expect(selectMainCost()?.parts).toMatchObject([{ kind: 'lostValue', monthlyCents: 11_250 }]);
  });

  it('divides the lost value of its first days by 12 months', () => {
    addCar({ ...OWNED, purchaseDate: TODAY });
    saveCarAmount(context, carId, 'estimatedValue', 1_470_000);
    launchOnDate(context, '2029-01-08');

    expect(selectMainCost()?.parts).toMatchObject([{ kind: 'lostValue', monthlyCents: 10_000 }]);
  });

  it('loses its whole price with a sale price of 0', async () => {
    await saveOutcome(context, carId, { ...SALE, priceCents: 0 });

    expect(selectPartTotals()).toEqual({ lostValue: 1_590_000 });
  });

  it('does not subtract a sale price in another currency', async () => {
    await saveOutcome(context, carId, { ...SALE, currency: 'GBP' });

    expect(selectCost()).toMatchObject({ currencyCosts: [], isValueCounted: false });
  });

  it('does not count loan payments as well as its price', () => {
    saveCarAmount(context, carId, 'estimatedValue', 1_050_000);
    addEntries('payment', 40_000, listMonthlyDates('2023-02-08', 12));

    expect(selectPartTotals()).toEqual({ lostValue: 540_000 });
  });
});

describe('the entries of a borrowed car', () => {
  beforeEach(() => addCar({ ownership: 'borrowed' }));

  it.each([
    ['one premium', 60_000, ['2026-09-08']],
    ['premiums with a gap of years', 60_000, ['2022-09-08', '2026-09-08']],
    ['monthly instalments', 5_000, listMonthlyDates('2026-08-08', 6)],
    ['half-yearly instalments', 30_000, ['2025-12-01', '2026-06-01', '2026-12-01']],
  ])('give €50 a month for insurance paid as %s', (_name, amountCents, dates) => {
    addEntries('insurance', amountCents, dates);

    expect(selectMainCost()?.monthlyCents).toBe(5_000);
  });

  it.each([
    ['2026-09-08', true],
    ['2026-01-08', false],
  ])('with a yearly premium from %s, have a prepaid one: %s', (date, expected) => {
    addEntries('insurance', 60_000, [date]);

    expect(hasPrepaidPremium(selectCost())).toBe(expected);
  });

  it.each([
    ['insurance', 'monthly', 5_000],
    ['tax', 'yearly', 60_000],
    ['parking', 'monthly', 5_000],
    ['parking', 'yearly', 60_000],
  ] as const)('give €50 a month for %s that repeats %s', async (type, frequency, amountCents) => {
    const entry = buildTestEntry(context, carId, { type, amountCents, date: '2026-09-08' });
    await saveEntry(context, entry, { frequency, endDate: null });

    expect(selectMainCost()?.monthlyCents).toBe(5_000);
  });

  it('divide fuel by the months since a late first fill', () => {
    addEntries('service', 48_000, ['2023-01-08']);
    addFills(10_000, listMonthlyDates('2026-07-08', 6));

    expect(selectMainCost()?.monthlyCents).toBe(11_000);
  });

  it('divide fuel by the months in which fills were logged', () => {
    addFills(10_000, listMonthlyDates('2024-02-08', 12));

    expect(selectMainCost()?.monthlyCents).toBe(10_000);
  });

  it('name the last fill once logging has stopped', () => {
    addFills(10_000, listMonthlyDates('2024-02-08', 12));

    expect(selectCost().finalFillDate).toBe('2025-01-08');
  });

  it('count fuel until today for a car that is filled twice a year', () => {
    addFills(6_000, ['2025-07-08', '2026-01-08', '2026-07-08']);

    expect(selectCost()).toMatchObject({
      finalFillDate: null,
      currencyCosts: [{ monthlyCents: 1_000 }],
    });
  });

  it('keep currencies apart, the most used first', () => {
    addFills(10_000, listMonthlyDates('2026-01-08', 12));
    addFills(600_000, ['2026-08-01'], 'CZK');

    expect(selectCost().currencyCosts).toMatchObject([
      { currency: 'EUR', totalCents: 120_000, monthlyCents: 10_000 },
      { currency: 'CZK', totalCents: 600_000, monthlyCents: 50_000 },
    ]);
  });

  it('do not count before their date', () => {
    addFills(10_000, [TODAY, '2031-01-08']);

    expect(selectMainCost()?.totalCents).toBe(10_000);
  });
});

describe.each([
  ['logged', '2026-01-08'],
  ['unlogged', undefined],
])('a lease with %s payments', (_name, firstPaymentDate) => {
  it('costs €400 a month on any day', () => {
    launchOnDate(context, '2025-12-20');
    addCar(LEASED, firstPaymentDate);
    const dates = [
      '2025-12-20',
      '2026-01-08',
      '2026-01-09',
      '2027-02-07',
      '2029-01-08',
      '2029-06-01',
    ];
    const monthlyAmounts = dates.map((date) => {
      launchOnDate(context, date);
      return selectMainCost()?.monthlyCents;
    });

    expect(new Set(monthlyAmounts)).toEqual(new Set([40_000]));
  });

  it('has cost its deposit and 13 payments after a year', () => {
    addCar(LEASED, firstPaymentDate);

    expect(selectPartTotals()).toEqual({ payment: 390_000, deposit: 360_000 });
  });

  it('spreads its deposit and settlement over the months before an early return', async () => {
    addCar(LEASED, firstPaymentDate);
    const settlement = { amountCents: 120_000, note: 'Settlement' };
    await saveOutcome(context, carId, { kind: 'returned', date: TODAY, odometer: 0, settlement });

    expect(selectMainCost()).toMatchObject({ totalCents: 840_000, monthlyCents: 70_000 });
  });
});

describe('a lease', () => {
  it.each([
    ['some payments', 30_000, ['2026-03-10', '2026-04-10']],
    ['a late payment', 30_000, ['2026-04-01', '2026-04-28']],
    ['a quarter', 90_000, ['2026-04-08']],
    ['the deposit', 360_000, ['2025-12-20']],
    ['the deposit with the first fee', 390_000, ['2026-01-08']],
  ])('counts %s logged by hand once', (_name, amountCents, dates) => {
    addCar(LEASED);
    addEntries('payment', amountCents, dates);

    expect(selectMainCost()).toMatchObject({ totalCents: 750_000, monthlyCents: 40_000 });
  });

  it('does not count a payment that was deleted by hand', async () => {
    addCar(LEASED, '2026-01-08');
    await deleteEntry(context, getEntryOn(context, '2026-05-08'));

    expect(selectPartTotals().payment).toBe(360_000);
  });

  it('does not count its final payment unless it is bought', () => {
    addCar({ ...LEASED, finalPaymentCents: 1_200_000 });

    expect(selectMainCost()?.monthlyCents).toBe(40_000);
  });

  it('adds its buy-out and subtracts its value', async () => {
    addCar(ENDED_LEASE);
    await saveOutcome(context, carId, { kind: 'bought', date: TODAY, priceCents: 1_200_000 });
    saveCarAmount(context, carId, 'estimatedValue', 1_300_000);

    expect(selectPartTotals()).toEqual({
      buyOut: 1_200_000,
      payment: 1_080_000,
      deposit: 360_000,
      estimatedValue: -1_300_000,
    });
  });

  it('counts its buy-out in the total only while it has no value', async () => {
    addCar(ENDED_LEASE);
    await saveOutcome(context, carId, { kind: 'bought', date: TODAY, priceCents: 1_200_000 });

    expect(selectMainCost()).toMatchObject({ totalCents: 2_640_000, monthlyCents: 40_000 });
  });

  it('subtracts the refund of its return', async () => {
    addCar(ENDED_LEASE);
    await saveOutcome(context, carId, {
      kind: 'returned',
      date: TODAY,
      odometer: 0,
      refundCents: 36_000,
    });

    expect(selectMainCost()).toMatchObject({ totalCents: 1_404_000, monthlyCents: 39_000 });
  });

  it('spreads its deposit over an extended term', async () => {
    addCar(ENDED_LEASE);
    await saveOutcome(context, carId, {
      kind: 'extended',
      date: TODAY,
      endDate: '2028-01-08',
      capDistance: 40_000,
    });

    expect(selectMainCost()?.monthlyCents).toBe(37_500);
  });
});

it('counts each started month of a monthly subscription', () => {
  addCar({
    ownership: 'subscription',
    term: createTermDraft('2026-11-20', { endDate: null, monthlyFeeCents: 49_900 }),
  });

  expect(selectMainCost()).toMatchObject({ totalCents: 99_800, monthlyCents: 49_900 });
});

describe('a financed car', () => {
  const term = createTermDraft('2025-01-08', { endDate: '2029-01-08' });

  it.each([
    ['without a cap or logged payments', FINANCED, undefined],
    ['with logged payments', FINANCED, '2025-02-08'],
    ['that started logging late', FINANCED, '2026-10-08'],
    ['with a cap', { ...FINANCED, term }, undefined],
  ])('%s counts its contract and not its price', (_name, draft, firstPaymentDate) => {
    addCar(draft, firstPaymentDate);

    expect(selectMainCost()).toMatchObject({ totalCents: 720_000, monthlyCents: 35_000 });
  });

  it('counts the payments that an early pay-off settled', () => {
    addCar(FINANCED, '2025-02-08');
    changeOwnership(context, carId, PAY_OFF);

    expect(selectMainCost()).toMatchObject({ totalCents: 1_680_000, monthlyCents: 35_000 });
  });

  it('subtracts earlier overpayments from an estimated pay-off', () => {
    addCar(FINANCED, '2025-02-08');
    addEntries('payment', 300_000, ['2026-03-20']);
    changeOwnership(context, carId, PAY_OFF);

    expect(selectPartTotals()).toEqual({ payOff: 660_000, payment: 780_000, deposit: 240_000 });
  });

  it('has no estimated pay-off once the amount is logged', () => {
    addCar(FINANCED);
    changeOwnership(context, carId, PAY_OFF);
    addEntries('payment', 900_000, [TODAY]);

    expect(selectCost().estimatedPayOff).toBeNull();
  });

  it('takes a logged amount as the early pay-off', () => {
    addCar(FINANCED, '2025-02-08');
    changeOwnership(context, carId, PAY_OFF);
    addEntries('payment', 900_000, [TODAY]);

    expect(selectPartTotals()).toEqual({ payOff: 900_000, payment: 480_000, deposit: 240_000 });
  });

  it('takes the price of an early purchase in place of the payments that were left', async () => {
    addCar({ ...FINANCED, term });
    await saveOutcome(context, carId, { kind: 'bought', date: TODAY, priceCents: 900_000 });

    expect(selectPartTotals()).toEqual({ buyOut: 900_000, payment: 480_000, deposit: 240_000 });
  });

  it('spreads its contract over the years that it is kept', () => {
    addCar(FINANCED);
    launchOnDate(context, '2033-01-08');
    changeOwnership(context, carId, PAY_OFF);

    expect(selectMainCost()).toMatchObject({ totalCents: 1_680_000, monthlyCents: 17_500 });
  });

  it('settles its finance from the sale price', async () => {
    addCar(FINANCED);
    await saveOutcome(context, carId, SALE);

    expect(selectMainCost()).toMatchObject({ totalCents: 630_000, monthlyCents: 26_250 });
  });

  it('owes no final payment when it is returned', async () => {
    addCar({ ...FINANCED, term });
    launchOnDate(context, '2029-01-08');
    await saveOutcome(context, carId, { kind: 'returned', date: '2029-01-08', odometer: 90_000 });

    expect(selectPartTotals()).toEqual({ payment: 960_000, deposit: 240_000 });
  });
});
