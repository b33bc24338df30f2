import { addCalendarDays } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { DateRange } from '@/domain/insights/dateWindow';
import { saveReading } from '@/operations/odometer/saveReading';
import { loadInsights } from '@/tests/support/loadInsights';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';

const THREE_FILLS = [{ odometer: 10_000 }, { odometer: 10_500 }, { odometer: 11_000 }];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Stores a car at 10,000 km with a fill of €50 every ten days from 1 March 2026. */
function createCarWithFills(fills: Partial<Entry>[]): string {
  const carId = createTestCar(context, { createdAt: '2026-03-01', odometer: 10_000 });
  for (const [index, fill] of fills.entries()) {
    createTestEntry(context, carId, { date: addCalendarDays('2026-03-01', index * 10), ...fill });
  }
  return carId;
}

function listRates(range?: DateRange): string[] {
  return loadInsights(context, { range }).runningCosts.map(
    ({ rate, currency }) => `${rate.toFixed(2)} ${currency}`,
  );
}

describe('the first fill', () => {
  it.each([2, 3])('is not counted among %i fills', (fillCount) => {
    createCarWithFills(THREE_FILLS.slice(0, fillCount));

    expect(listRates()).toEqual(['10.00 EUR']);
  });

  it('includes a top-up at the same odometer', () => {
    createCarWithFills([{ odometer: 10_000 }, ...THREE_FILLS]);

    expect(listRates()).toEqual(['10.00 EUR']);
  });

  it('is not counted for a second fuel either', () => {
    createCarWithFills([
      { odometer: 10_000, fuel: 'lpg' },
      { odometer: 10_500, fuel: 'lpg' },
      { odometer: 10_520, fuel: 'petrol' },
      { odometer: 11_000, fuel: 'lpg' },
    ]);

    expect(listRates()).toEqual(['10.00 EUR']);
  });

  it('counts over the distance between readings when it is the only fill', () => {
    const carId = createCarWithFills([{ odometer: 10_000 }]);
    saveReading(context, { carId, date: '2026-04-01', odometer: 11_000 });

    expect(listRates()).toEqual(['5.00 EUR']);
  });
});

it('adds a toll of €30 to the fuel rate', () => {
  const carId = createCarWithFills(THREE_FILLS);
  createTestEntry(context, carId, { date: '2026-03-15', type: 'toll', amountCents: 3_000 });

  expect(loadInsights(context).runningCosts).toMatchObject([
    { rate: 13, fuelRate: 10, otherRate: 3 },
  ]);
});

it('ignores the distance driven after the last fill', () => {
  const carId = createCarWithFills(THREE_FILLS);
  saveReading(context, { carId, date: '2026-12-01', odometer: 40_000 });

  expect(listRates()).toEqual(['10.00 EUR']);
});

it('spreads a second fuel from the first to the last fill of the car', () => {
  createCarWithFills([
    { odometer: 10_000 },
    { odometer: 10_400, fuel: 'electric' },
    { odometer: 10_500, fuel: 'electric', amountCents: 1_000 },
    { odometer: 11_000 },
  ]);

  expect(listRates()).toEqual(['6.00 EUR']);
});

it.each([
  ['a missed fill', { missedPreviousFill: true }, ['10.00 EUR']],
  ['an unknown amount', { amountCents: null }, ['10.00 EUR']],
  ['another currency', { currency: 'GBP' }, ['10.00 EUR', '2.50 GBP']],
])('excludes the interval that ends in %s', (_name, change, expected) => {
  createCarWithFills([
    { odometer: 10_000 },
    { odometer: 10_500 },
    { odometer: 12_500, ...change },
    { odometer: 13_000 },
  ]);

  expect(listRates()).toEqual(expected);
});

it('counts the distance of a free fill', () => {
  createCarWithFills([...THREE_FILLS, { odometer: 12_000, amountCents: 0 }]);

  expect(listRates()).toEqual(['5.00 EUR']);
});

describe('fills without an odometer', () => {
  it('are interpolated between readings', () => {
    const carId = createCarWithFills([{}, {}, {}]);
    saveReading(context, { carId, date: '2026-03-31', odometer: 11_500 });

    expect(listRates()).toEqual(['10.00 EUR']);
  });

  it('are not counted after the last reading', () => {
    createCarWithFills([...THREE_FILLS, {}, {}]);

    expect(listRates()).toEqual(['10.00 EUR']);
  });
});

it('measures the first fill in a window from the part fill before it', () => {
  createCarWithFills([
    { odometer: 10_000, fullTank: false },
    { odometer: 10_500, fullTank: false },
    { odometer: 10_900, fullTank: false },
  ]);

  expect(listRates({ startDate: '2026-03-20', endDate: '2026-03-31' })).toEqual(['12.50 EUR']);
});

it('weights several cars by their distance', () => {
  createCarWithFills([{ odometer: 10_000 }, { odometer: 10_250 }]);
  createCarWithFills([{ odometer: 10_000 }, { odometer: 11_000 }]);

  expect(listRates()).toEqual(['8.00 EUR']);
});

describe('periods', () => {
  it('omit the months in which nothing was logged', () => {
    const carId = createCarWithFills(THREE_FILLS);
    saveReading(context, { carId, date: '2026-12-01', odometer: 40_000 });

    expect(loadInsights(context).runningCosts[0]?.periods).toHaveLength(1);
  });

  it('use the fuel rate of the window in a month with a cost and no fill', () => {
    const carId = createCarWithFills(THREE_FILLS);
    saveReading(context, { carId, date: '2026-03-31', odometer: 11_000 });
    createTestEntry(context, carId, { date: '2026-04-30', type: 'toll', odometer: 12_000 });

    expect(loadInsights(context).runningCosts[0]?.periods).toMatchObject([
      { rate: 10 },
      { rate: 15 },
    ]);
  });
});
