import { loadInsights } from '@/tests/support/loadInsights';
import { buildTestEntry, createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteCarRow, updateCar } from '../cars';
import { upsertEntry } from '../entries';
import { updateSettings } from '../settings';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { createdAt: '2026-11-01' });
});

describe('periods', () => {
  it('sums each month by type, including payments and months without entries', () => {
    createTestEntry(context, carId, { date: '2026-11-01', amountCents: 4_000 });
    createTestEntry(context, carId, { date: '2026-11-30', amountCents: 1_999 });
    createTestEntry(context, carId, { date: '2026-11-30', type: 'toll', amountCents: 1_240 });
    createTestEntry(context, carId, { date: '2027-01-01', type: 'payment', amountCents: 28_900 });

    const periods = loadInsights(context).totalCosts[0]?.periods;

    expect(periods?.map((period) => period.centsByType)).toEqual([
      { fill: 5_999, toll: 1_240 },
      {},
      { payment: 28_900 },
    ]);
  });

  it('counts only entries from the first to the last day of the window', () => {
    for (const date of ['2026-11-09', '2026-11-10', '2026-12-20', '2026-12-21']) {
      createTestEntry(context, carId, { date, amountCents: 100 });
    }
    const range = { startDate: '2026-11-10', endDate: '2026-12-20' };

    expect(loadInsights(context, { range }).totalCosts).toMatchObject([{ totalCents: 200 }]);
  });

  it('does not start all time at a stored entry of year 26', () => {
    const values = { date: '0026-11-01', type: 'toll', quantityUnit: null } as const;
    upsertEntry(context.database, buildTestEntry(context, carId, values));

    expect(loadInsights(context).timeline.startDate).toBe('2026-11-01');
  });

  it('includes history from before the car was added in all time', () => {
    createTestEntry(context, carId, { date: '2017-05-20', amountCents: 100 });

    expect(loadInsights(context).totalCosts[0]?.periods[0]).toMatchObject({
      startDate: '2017-05-01',
      endDate: '2017-05-31',
      totalCents: 100,
    });
  });
});

describe('currencies', () => {
  beforeEach(() => {
    createTestEntry(context, carId, { amountCents: 6_000, currency: 'GBP' });
    createTestEntry(context, carId, { amountCents: 7_000, currency: 'EUR' });
  });

  it('gives £60 and €70 in one month two totals', () => {
    expect(loadInsights(context).totalCosts).toMatchObject([
      { currency: 'EUR', totalCents: 7_000 },
      { currency: 'GBP', totalCents: 6_000 },
    ]);
  });

  it('relabels nothing when the default currency changes', () => {
    updateSettings(context.database, { currency: 'USD' });

    expect(loadInsights(context).totalCosts.map(({ currency }) => currency)).toEqual([
      'EUR',
      'GBP',
    ]);
  });

  it('lists the default currency first', () => {
    updateSettings(context.database, { currency: 'GBP' });

    expect(loadInsights(context).totalCosts[0]?.currency).toBe('GBP');
  });
});

describe('car filter', () => {
  beforeEach(() => {
    createTestEntry(context, carId, { amountCents: 100 });
    createTestEntry(context, createTestCar(context), { amountCents: 20 });
    createTestEntry(context, createTestCar(context), { amountCents: 3 });
  });

  it('counts only the selected car', () => {
    expect(loadInsights(context, { carId }).totalCosts).toMatchObject([{ totalCents: 100 }]);
  });

  it('counts an archived car', () => {
    updateCar(context.database, carId, { archived: true });

    expect(loadInsights(context).totalCosts).toMatchObject([{ totalCents: 123 }]);
  });

  it('falls back to all cars when the selected car is deleted', () => {
    deleteCarRow(context.database, carId);

    expect(loadInsights(context, { carId })).toMatchObject({
      selectedCar: null,
      totalCosts: [{ totalCents: 23 }],
    });
  });
});
