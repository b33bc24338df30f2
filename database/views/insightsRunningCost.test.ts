import type { DistanceUnit } from '@/domain/units';
import { saveReading } from '@/operations/odometer/saveReading';
import { loadInsights } from '@/tests/support/loadInsights';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Stores readings of 0 on 21 March 2026 and of 1,000 on 10 April 2026: 50 a day. */
function createDrivenCar(unit: DistanceUnit = 'km'): string {
  const carId = createTestCar(context, { createdAt: '2026-03-21', unit });
  saveReading(context, { carId, date: '2026-04-10', odometer: 1_000 });
  return carId;
}

describe('costs', () => {
  it('gives €16 per 100 km for €100 over 1,000 km, then €100 over 250 km', () => {
    const carId = createTestCar(context, { createdAt: '2026-02-28' });
    createTestEntry(context, carId, {
      date: '2026-03-31',
      odometer: 1_000,
      type: 'toll',
      amountCents: 10_000,
    });
    createTestEntry(context, carId, {
      date: '2026-04-30',
      odometer: 1_250,
      type: 'toll',
      amountCents: 10_000,
    });

    expect(loadInsights(context).runningCosts).toMatchObject([{ rate: 16, unit: 'km' }]);
  });

  it('excludes payments', () => {
    const carId = createDrivenCar();
    createTestEntry(context, carId, { date: '2026-04-01', type: 'tax', amountCents: 5_000 });
    createTestEntry(context, carId, { date: '2026-04-01', type: 'payment', amountCents: 28_900 });

    expect(loadInsights(context).runningCosts).toMatchObject([{ costCents: 5_000 }]);
  });

  it('has no rate when the only cost is a payment', () => {
    createTestEntry(context, createDrivenCar(), { date: '2026-04-01', type: 'payment' });

    expect(loadInsights(context)).toMatchObject({ hasDistance: true, runningCosts: [] });
  });

  it('counts only costs from the day of the first reading to the day of the last', () => {
    const carId = createDrivenCar();
    for (const date of ['2026-03-20', '2026-03-21', '2026-04-10', '2026-04-11']) {
      createTestEntry(context, carId, { date, type: 'toll', amountCents: 100 });
    }

    expect(loadInsights(context).runningCosts).toMatchObject([{ costCents: 200 }]);
  });

  it('gives each currency its own rate', () => {
    const carId = createDrivenCar();
    createTestEntry(context, carId, {
      date: '2026-04-01',
      type: 'toll',
      amountCents: 6_000,
      currency: 'GBP',
    });
    createTestEntry(context, carId, {
      date: '2026-04-02',
      type: 'toll',
      amountCents: 7_000,
      currency: 'EUR',
    });

    expect(loadInsights(context).runningCosts).toMatchObject([
      { currency: 'EUR', rate: 7 },
      { currency: 'GBP', rate: 6 },
    ]);
  });
});

describe('distance', () => {
  it('is unknown with fewer than two readings', () => {
    createTestEntry(context, createTestCar(context));

    expect(loadInsights(context)).toMatchObject({ hasDistance: false, runningCosts: [] });
  });

  it('is interpolated in a window that contains no reading', () => {
    createTestEntry(context, createDrivenCar(), { date: '2026-04-02' });
    const range = { startDate: '2026-04-01', endDate: '2026-04-04' };

    expect(loadInsights(context, { range }).runningCosts).toMatchObject([{ distance: 200 }]);
  });

  it('is interpolated from the nearest readings when the window starts and ends mid-month', () => {
    const carId = createTestCar(context, { createdAt: '2026-03-10' });
    saveReading(context, { carId, date: '2026-03-20', odometer: 100 });
    saveReading(context, { carId, date: '2026-03-30', odometer: 2_000 });
    createTestEntry(context, carId, { date: '2026-05-01', odometer: 3_000 });
    saveReading(context, { carId, date: '2026-05-10', odometer: 3_100 });
    saveReading(context, { carId, date: '2026-05-20', odometer: 3_200 });
    saveReading(context, { carId, date: '2026-05-30', odometer: 6_000 });
    const range = { startDate: '2026-03-16', endDate: '2026-05-15' };

    expect(loadInsights(context, { range }).runningCosts).toMatchObject([{ distance: 3_100 }]);
  });

  it('ignores the initial reading while an earlier entry is higher', () => {
    const carId = createTestCar(context, { odometer: 0 });
    createTestEntry(context, carId, { date: '2026-03-01', odometer: 50_000 });
    createTestEntry(context, carId, { date: '2026-04-01', odometer: 51_000 });

    expect(loadInsights(context).runningCosts).toMatchObject([{ distance: 1_000 }]);
  });

  it('extends to the initial reading when earlier entries are lower', () => {
    const carId = createTestCar(context, { odometer: 52_000 });
    createTestEntry(context, carId, { date: '2026-03-01', odometer: 50_000 });

    expect(loadInsights(context).runningCosts).toMatchObject([{ distance: 2_000 }]);
  });
});

describe('periods', () => {
  it('has a rate for each month that readings cover', () => {
    const carId = createDrivenCar();
    createTestEntry(context, carId, { date: '2026-03-25', type: 'toll', amountCents: 5_000 });
    createTestEntry(context, carId, { date: '2026-04-05', type: 'toll', amountCents: 2_000 });

    expect(loadInsights(context).runningCosts[0]?.periods).toMatchObject([
      { periodIndex: 0, distance: 500, rate: 10 },
      { periodIndex: 1, distance: 500, rate: 4 },
    ]);
  });

  it('combines a month under half the mean distance with the previous month', () => {
    const carId = createTestCar(context, { createdAt: '2026-03-22' });
    createTestEntry(context, carId, { date: '2026-03-25', type: 'toll', amountCents: 4_500 });
    createTestEntry(context, carId, {
      date: '2026-04-01',
      odometer: 1_000,
      type: 'toll',
      amountCents: 5_500,
    });

    expect(loadInsights(context).runningCosts[0]?.periods).toMatchObject([
      { periodIndex: 0, startDate: '2026-03-01', endDate: '2026-03-31', rate: 5 },
      { periodIndex: 1, startDate: '2026-03-01', endDate: '2026-04-30', rate: 10 },
    ]);
  });

  it('combines a short month with the previous calendar month after months without a cost', () => {
    const carId = createTestCar(context, { createdAt: '2026-01-01' });
    createTestEntry(context, carId, { date: '2026-01-01', odometer: 0, amountCents: 15_000 });
    createTestEntry(context, carId, { date: '2026-01-31', odometer: 1_500, amountCents: 15_000 });
    saveReading(context, { carId, date: '2026-08-31', odometer: 9_000 });
    saveReading(context, { carId, date: '2026-09-30', odometer: 9_950 });
    createTestEntry(context, carId, {
      date: '2026-10-01',
      odometer: 10_000,
      type: 'toll',
      amountCents: 5_000,
    });

    expect(loadInsights(context).runningCosts[0]?.periods.at(-1)).toMatchObject({
      startDate: '2026-09-01',
      endDate: '2026-10-31',
      rate: 15,
    });
  });
});

describe('cars', () => {
  it('gives the only car a rate per mile when it uses miles and Settings uses kilometres', () => {
    createTestEntry(context, createDrivenCar('mi'), { date: '2026-04-01', amountCents: 16_000 });

    expect(loadInsights(context).runningCosts).toMatchObject([{ rate: 0.16, unit: 'mi' }]);
  });

  it('keeps the unit that all driven cars share, whatever the Settings unit', () => {
    createTestEntry(context, createDrivenCar('mi'), { date: '2026-04-01' });
    createTestEntry(context, createDrivenCar('mi'), { date: '2026-04-01' });

    expect(loadInsights(context).runningCosts).toMatchObject([{ distance: 2_000, unit: 'mi' }]);
  });

  it('converts cars with different units to the Settings unit', () => {
    createTestEntry(context, createDrivenCar('mi'), { date: '2026-04-01' });
    createTestEntry(context, createDrivenCar('km'), { date: '2026-04-01' });

    expect(loadInsights(context).runningCosts).toMatchObject([{ distance: 2_609.344, unit: 'km' }]);
  });

  it('excludes the distance of a car without logged costs', () => {
    createTestEntry(context, createDrivenCar(), { date: '2026-04-01' });
    createDrivenCar();

    expect(loadInsights(context).runningCosts).toMatchObject([{ distance: 1_000 }]);
  });

  it('excludes the costs of a car without a distance', () => {
    createTestEntry(context, createDrivenCar(), { date: '2026-04-01', amountCents: 5_000 });
    createTestEntry(context, createTestCar(context), { amountCents: 90_000 });

    expect(loadInsights(context).runningCosts).toMatchObject([{ costCents: 5_000 }]);
  });
});
