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

  it.each([
    ['km', '7.1 litresPer100Km'],
    ['mi', '39.7 mpgUk'],
  ] as const)('share one chart that follows the Settings unit %s', (unit, expected) => {
    updateSettings(context.database, { unit });

    expect(listChartAverages()).toEqual([expected]);
  });

  it('converts the distances to average both in the unit chosen in Settings', () => {
    updateSettings(context.database, { unit: 'mi', fuelEconomyUnit: 'litresPer100Km' });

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

describe('two fuels', () => {
  const HYBRID_FILLS: Partial<Entry>[] = [
    { odometer: 10_000, fuel: 'electric' },
    { odometer: 10_200, fuel: 'petrol', quantity: 30 },
    { odometer: 11_000, fuel: 'electric', quantity: 30 },
  ];

  it('keeps a petrol fill out of the LPG series', () => {
    createCarWithFills([
      { odometer: 10_000, fuel: 'lpg' },
      { odometer: 10_500, fuel: 'lpg', quantity: 40 },
      { odometer: 10_520, fuel: 'petrol', quantity: 30 },
      { odometer: 11_000, fuel: 'lpg', quantity: 40 },
    ]);

    expect(loadInsights(context).economyGroups).toMatchObject([
      {
        fuelClass: 'lpg',
        series: [{ hasSharedDistance: true, points: [{ economy: 8 }, { economy: 8 }] }],
      },
    ]);
  });

  it('never averages litres of LPG with litres of petrol', () => {
    createCarWithFills([
      { odometer: 10_000, fuel: 'petrol' },
      { odometer: 10_000, fuel: 'lpg' },
      { odometer: 11_000, fuel: 'petrol', quantity: 10 },
      { odometer: 11_000, fuel: 'lpg', quantity: 80 },
    ]);

    expect(listChartAverages()).toEqual(['1.0 litresPer100Km', '8.0 litresPer100Km']);
  });

  it('excludes a hybrid that logged both from the average when an electric car remains', () => {
    createCarWithFills(HYBRID_FILLS);
    createCarWithFills([
      { odometer: 10_000, fuel: 'electric' },
      { odometer: 11_000, fuel: 'electric', quantity: 159 },
    ]);

    expect(listChartAverages()).toEqual(['15.9 kwhPer100Km']);
  });

  it('averages the hybrid when no other car remains', () => {
    createCarWithFills(HYBRID_FILLS);

    expect(listChartAverages()).toEqual(['3.0 kwhPer100Km']);
  });
});

it.each([0, null])('counts a charge with amountCents %s for economy', (amountCents) => {
  createCarWithFills([
    { odometer: 10_000, fuel: 'electric' },
    { odometer: 10_200, fuel: 'electric', quantity: 35, fullTank: false, amountCents },
    { odometer: 10_400, fuel: 'electric', quantity: 25 },
  ]);

  expect(listChartAverages()).toEqual(['15.0 kwhPer100Km']);
});

describe('estimate from part fills', () => {
  function createPartFills(fillCount: number, spacing = 500): Partial<Entry>[] {
    return Array.from({ length: fillCount }, (_, index) => ({
      odometer: 10_000 + index * spacing,
      quantity: 30,
      fullTank: false,
    }));
  }

  it('is 6.0 for twenty part fills of 30 L, 500 km apart', () => {
    createCarWithFills(createPartFills(20));

    expect(loadInsights(context)).toMatchObject({
      economyGroups: [],
      economyEstimates: [{ economy: 6, fillCount: 20, distance: 9_500 }],
    });
  });

  it.each([
    ['nine fills over 4,000 km', 9, 500, 'km', 0],
    ['eleven fills over 3,990 km', 11, 399, 'km', 0],
    ['eleven fills over 4,000 km', 11, 400, 'km', 1],
    ['ten fills over 2,700 mi', 10, 300, 'mi', 1],
  ] as const)('counts the estimates for %s', (_name, fillCount, spacing, unit, expected) => {
    createCarWithFills(createPartFills(fillCount, spacing), unit);

    expect(loadInsights(context).economyEstimates).toHaveLength(expected);
  });

  it.each([
    ['at a missed fill', { missedPreviousFill: true }, 12],
    ['after an unknown quantity', { quantity: null }, 11],
    ['after a missed fill without an odometer', { missedPreviousFill: true, odometer: null }, 11],
  ])('starts the latest run %s', (_name, change, expectedCount) => {
    const fills = createPartFills(24);
    fills[12] = { ...fills[12], ...change };
    createCarWithFills(fills);

    expect(loadInsights(context).economyEstimates).toMatchObject([{ fillCount: expectedCount }]);
  });

  it('is absent when full fills give an economy', () => {
    createCarWithFills(createPartFills(20).map((fill) => ({ ...fill, fullTank: true })));

    expect(loadInsights(context).economyEstimates).toEqual([]);
  });
});

describe('charging shares', () => {
  it('gives the share and the average price of each source', () => {
    createCarWithFills([
      { fuel: 'electric', chargingLocation: 'home', quantity: 50, amountCents: 600 },
      { fuel: 'electric', chargingLocation: 'home', quantity: 10, amountCents: null },
      { fuel: 'electric', chargingLocation: 'public', quantity: 30, amountCents: 1_500 },
      { fuel: 'electric', quantity: 10, amountCents: 0 },
    ]);

    expect(loadInsights(context).chargingShares).toMatchObject([
      { source: 'home', share: 0.6, averagePrices: [{ currency: 'EUR', price: 0.12 }] },
      { source: 'public', share: 0.3, averagePrices: [{ currency: 'EUR', price: 0.5 }] },
      { source: 'free', share: 0.1, averagePrices: [] },
    ]);
  });

  it('is empty when no charge states its location', () => {
    createCarWithFills([{ fuel: 'electric', quantity: 50 }]);

    expect(loadInsights(context).chargingShares).toEqual([]);
  });
});
