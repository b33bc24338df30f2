import { seedLargeHistory } from '@/dev/scenarios/large';
import { addCalendarDays } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import { calculateGroupAverage } from '@/domain/insights/economy';
import type { DistanceUnit } from '@/domain/units';
import { loadInsights } from '@/tests/support/loadInsights';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { updateSettings } from '../settings';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Stores a car with one fill a day from 1 March 2026. Fills are full unless overridden. */
function createCarWithFills(fills: Partial<Entry>[], unit: DistanceUnit = 'km'): void {
  const carId = createTestCar(context, { createdAt: '2026-02-01', unit });
  for (const [index, fill] of fills.entries()) {
    createTestEntry(context, carId, { date: addCalendarDays('2026-03-01', index), ...fill });
  }
}

function listChartAverages(): string[] {
  return loadInsights(context).economyGroups.map(
    (group) => `${calculateGroupAverage(group).toFixed(1)} ${group.economyUnit}`,
  );
}

describe('window', () => {
  beforeEach(() => {
    createCarWithFills([
      { odometer: 10_000 },
      { odometer: 10_500, quantity: 30 },
      { odometer: 11_000, quantity: 40 },
      { odometer: 11_000, quantity: 5 },
    ]);
  });

  it('includes an interval whose earlier fill precedes the window', () => {
    const range = { startDate: '2026-03-02', endDate: '2026-03-04' };

    expect(loadInsights(context, { range }).economyGroups[0]?.series[0]?.points).toMatchObject([
      { endDate: '2026-03-02', economy: 6 },
      { endDate: '2026-03-04', economy: 9 },
    ]);
  });

  it('has no chart with one full fill in the window', () => {
    const range = { startDate: '2026-03-02', endDate: '2026-03-02' };

    expect(loadInsights(context, { range }).economyGroups).toEqual([]);
  });

  it('counts two fills at one odometer value as one', () => {
    const range = { startDate: '2026-03-03', endDate: '2026-03-04' };

    expect(loadInsights(context, { range }).economyGroups).toEqual([]);
  });
});

describe('average', () => {
  it('is total quantity over total distance', () => {
    createCarWithFills([
      { odometer: 10_000 },
      { odometer: 10_100, quantity: 10 },
      { odometer: 11_000, quantity: 45 },
    ]);

    expect(listChartAverages()).toEqual(['5.5 litresPer100Km']);
  });

  it('excludes the interval with a missed fill', () => {
    createCarWithFills([
      { odometer: 10_000 },
      { odometer: 10_500, quantity: 30 },
      { odometer: 11_500, quantity: 30, missedPreviousFill: true },
      { odometer: 12_000, quantity: 35 },
    ]);

    expect(listChartAverages()).toEqual(['6.5 litresPer100Km']);
  });

  it('is absent when no full fill has a quantity', () => {
    createCarWithFills([{ odometer: 10_000 }, { odometer: 10_500 }]);

    expect(listChartAverages()).toEqual([]);
  });
});

describe('units', () => {
  it.each([
    ['GB', '35.6 mpgUk'],
    ['US', '29.6 mpgUs'],
  ])('shows 421 mi on 53.8 L in %s as %s', (countryCode, expected) => {
    updateSettings(context.database, { countryCode });
    createCarWithFills([{ odometer: 10_000 }, { odometer: 10_421, quantity: 53.8 }], 'mi');

    expect(listChartAverages()).toEqual([expected]);
  });

  it('charts the litres and the kWh of a plug-in hybrid separately', () => {
    createCarWithFills([
      { odometer: 10_000 },
      { odometer: 10_100, quantityUnit: 'kWh' },
      { odometer: 10_200, quantityUnit: 'kWh', quantity: 12 },
      { odometer: 11_000, quantity: 30 },
    ]);

    expect(listChartAverages()).toEqual(['3.0 litresPer100Km', '12.0 kwhPer100Km']);
  });
});

describe('one car in kilometres and one in miles', () => {
  beforeEach(() => {
    createCarWithFills([{ odometer: 10_000 }, { odometer: 10_500, quantity: 30 }], 'km');
    createCarWithFills([{ odometer: 10_000 }, { odometer: 10_421, quantity: 53.8 }], 'mi');
  });

  it('charts each in its own unit by default', () => {
    expect(listChartAverages()).toEqual(['6.0 litresPer100Km', '35.6 mpgUk']);
  });

  it('converts the distances to average both in the unit chosen in Settings', () => {
    updateSettings(context.database, { fuelEconomyUnit: 'litresPer100Km' });

    expect(listChartAverages()).toEqual(['7.1 litresPer100Km']);
  });
});

describe('series', () => {
  it('is separate for each car', () => {
    createCarWithFills([{ odometer: 10_000 }, { odometer: 10_500, quantity: 30 }]);
    createCarWithFills([{ odometer: 80_000 }, { odometer: 80_500, quantity: 40 }]);

    expect(loadInsights(context).economyGroups).toMatchObject([
      { series: [{ averageEconomy: 6 }, { averageEconomy: 8 }] },
    ]);
  });

  it('reduces 199 intervals to 49 points of four and one of three', () => {
    seedLargeHistory(context, 500);

    const points = loadInsights(context).economyGroups[0]?.series[0]?.points;

    expect(points?.map((point) => point.intervalCount)).toEqual([...Array<number>(49).fill(4), 3]);
  });
});
