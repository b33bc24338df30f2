import {
  calculateEconomy,
  calculateEconomyIntervals,
  sumConsumption,
  type Consumption,
  type EconomyFill,
  type EconomyInterval,
} from './fuelEconomy';

const FILLS_WITH_MISSED_FILL = [
  { odometer: 10_000 },
  { odometer: 10_500, quantity: 30 },
  { odometer: 11_500, quantity: 30, missedPreviousFill: true },
  { odometer: 12_000, quantity: 35 },
];

/** By default the fills are full, of 40 L, and on consecutive days from 1 March 2026. */
function calculateIntervals(...fills: Partial<EconomyFill>[]): EconomyInterval[] {
  return calculateEconomyIntervals(
    fills.map((fill, index) => ({
      date: `2026-03-0${index + 1}`,
      quantity: 40,
      fullTank: true,
      ...fill,
    })),
  );
}

function toLitresPer100Km(consumption: Consumption): number {
  return Number(calculateEconomy(consumption, 'km', 'litresPer100Km').toFixed(2));
}

describe('calculateEconomyIntervals', () => {
  it('returns no interval for a single full fill', () => {
    expect(calculateIntervals({ odometer: 10_000 })).toEqual([]);
  });

  it('takes the date and quantity from the later of two full fills', () => {
    expect(calculateIntervals({ odometer: 10_000 }, { odometer: 10_500, quantity: 30 })).toEqual([
      { date: '2026-03-02', distance: 500, quantity: 30 },
    ]);
  });

  it('adds partial fills to the next full fill', () => {
    const intervals = calculateIntervals(
      { odometer: 10_000 },
      { odometer: 10_400, quantity: 19.67, fullTank: false },
      { odometer: 10_700, quantity: 12.71, fullTank: false },
      { odometer: 11_371, quantity: 53.8 },
    );

    expect(intervals.map(toLitresPer100Km)).toEqual([6.29]);
  });

  it('ignores partial fills outside the full ones', () => {
    const intervals = calculateIntervals(
      { odometer: 9_700, fullTank: false },
      { odometer: 10_000 },
      { odometer: 10_500, quantity: 30 },
      { odometer: 10_900, fullTank: false },
    );

    expect(intervals.map(toLitresPer100Km)).toEqual([6]);
  });

  it('gives no value to the interval with a missed fill', () => {
    const intervals = calculateIntervals(...FILLS_WITH_MISSED_FILL);

    expect(intervals.map(toLitresPer100Km)).toEqual([6, 7]);
  });

  it('starts the next interval at a full fill without a quantity', () => {
    const intervals = calculateIntervals(
      { odometer: 10_000 },
      { odometer: 10_500, quantity: null },
      { odometer: 11_000, quantity: 35 },
    );

    expect(intervals.map(toLitresPer100Km)).toEqual([7]);
  });

  it('gives no value to an interval that has a partial fill without a quantity', () => {
    const intervals = calculateIntervals(
      { odometer: 10_000 },
      { odometer: 10_500, quantity: null, fullTank: false },
      { odometer: 11_000 },
    );

    expect(intervals).toEqual([]);
  });

  it('counts a fill without an odometer as partial', () => {
    const intervals = calculateIntervals(
      { odometer: 10_000 },
      { odometer: null, quantity: 20 },
      { odometer: 11_000, quantity: 40 },
    );

    expect(intervals.map(toLitresPer100Km)).toEqual([6]);
  });

  it('keeps a fill without an odometer after an earlier fill of the same day', () => {
    const intervals = calculateIntervals(
      { date: '2026-03-01', odometer: 10_000 },
      { date: '2026-03-01', odometer: null, quantity: 20 },
      { date: '2026-03-02', odometer: 11_000, quantity: 40 },
    );

    expect(intervals.map(toLitresPer100Km)).toEqual([6]);
  });

  it('counts fills at one odometer value as one', () => {
    const intervals = calculateIntervals(
      { odometer: 10_000 },
      { odometer: 10_500, quantity: 30 },
      { odometer: 10_500, quantity: 2 },
    );

    expect(intervals.map(toLitresPer100Km)).toEqual([6.4]);
  });

  it('orders the fills of one day by odometer', () => {
    const intervals = calculateIntervals(
      { date: '2026-03-01', odometer: 10_000 },
      { date: '2026-03-02', odometer: 10_900, quantity: 24 },
      { date: '2026-03-02', odometer: 10_500, quantity: 30 },
    );

    expect(intervals.map(toLitresPer100Km)).toEqual([6, 6]);
  });
});

describe('sumConsumption', () => {
  it('averages as total quantity over total distance', () => {
    const total = sumConsumption([
      { distance: 100, quantity: 10 },
      { distance: 900, quantity: 45 },
    ]);

    expect(toLitresPer100Km(total)).toBe(5.5);
  });

  it('excludes the distance of a missed fill from the average', () => {
    const intervals = calculateIntervals(...FILLS_WITH_MISSED_FILL);

    expect(toLitresPer100Km(sumConsumption(intervals))).toBe(6.5);
  });
});

describe('calculateEconomy', () => {
  it.each([
    [421, 'mi', 53.8, 35.6, 'mpgUk'],
    [421, 'mi', 53.8, 29.6, 'mpgUs'],
    [421, 'mi', 53.8, 7.9, 'litresPer100Km'],
    [500, 'km', 30, 47.1, 'mpgUk'],
    [300, 'km', 45, 15, 'kwhPer100Km'],
    [200, 'mi', 50, 4, 'milesPerKwh'],
  ] as const)(
    '%d %s on a quantity of %d is %d %s',
    (distance, unit, quantity, expected, economyUnit) => {
      expect(calculateEconomy({ distance, quantity }, unit, economyUnit)).toBeCloseTo(expected, 1);
    },
  );
});
