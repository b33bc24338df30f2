import fc from 'fast-check';
import { calculateAllowance, type Allowance, type CappedTerm } from './allowance';
import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../calendarDate';

const TERM: CappedTerm = {
  startDate: '2026-01-08',
  endDate: '2029-01-08',
  capDistance: 30_000,
  startOdometer: 0,
};

describe('calculateAllowance', () => {
  it.each([
    ['2026-01-08', '2029-01-08', 30_000, '2027-01-08', 8_000, 22_000, 2_000, 24_000],
    ['2026-01-08', '2029-01-08', 30_000, '2027-01-08', 14_000, 16_000, -4_000, 42_000],
    ['2026-01-08', '2029-01-08', 30_000, '2027-01-08', 10_000, 20_000, 0, 30_000],
    ['2026-01-08', '2029-01-08', 30_000, '2026-01-08', 12, 29_988, -12, null],
    ['2026-01-08', '2029-01-08', 30_000, '2026-01-18', 1_000, 29_000, -731, 109_500],
    ['2025-01-15', '2028-01-14', 30_000, '2026-01-15', 8_000, 22_000, 2_000, 24_000],
    ['2025-01-31', '2028-01-31', 30_000, '2025-02-28', 500, 29_500, 333, 19_554],
    ['2026-03-05', '2026-03-25', 1_000, '2026-03-15', 400, 600, 100, 800],
    ['2023-01-08', '2026-01-08', 30_000, '2026-07-08', 31_000, -1_000, -1_000, 31_000],
  ])(
    '%s to %s, cap %i, read on %s at %i: remaining %i, rollover %i, projected %p',
    (startDate, endDate, capDistance, date, odometer, remaining, rollover, projected) => {
      const term = { startDate, endDate, capDistance, startOdometer: 0 };

      expect(calculateAllowance(term, { date, odometer })).toMatchObject({
        remainingDistance: remaining,
        rolloverDistance: rollover,
        projectedDistance: projected,
      });
    },
  );

  it('measures used distance from startOdometer', () => {
    const term = { ...TERM, startOdometer: 45_000 };

    expect(calculateAllowance(term, { date: '2027-01-08', odometer: 53_000 }).usedDistance).toBe(
      8_000,
    );
  });

  it('earns nothing before the start date', () => {
    expect(calculateAllowance(TERM, { date: '2025-12-01', odometer: 0 }).earnedDistance).toBe(0);
  });

  it('earns no more than the cap after the end date', () => {
    expect(calculateAllowance(TERM, { date: '2030-01-01', odometer: 0 }).earnedDistance).toBe(
      30_000,
    );
  });
});

describe('calculateAllowance for any start date', () => {
  const SEED = 20_270_108;
  const startDateArbitrary = fc.nat(3_000).map((offset) => addCalendarDays('2023-01-01', offset));
  const leapYearExamples = ['2023-02-28', '2023-03-01', '2024-02-28', '2024-02-29', '2025-03-01'];
  const parameters = { seed: SEED, examples: leapYearExamples.map((date): [string] => [date]) };

  function calculateAfterOneYear(startDate: CalendarDate, odometer: number): Allowance {
    const term = { ...TERM, startDate, endDate: addCalendarMonths(startDate, 36) };
    return calculateAllowance(term, { date: addCalendarMonths(startDate, 12), odometer });
  }

  it('leaves 22,000 and is 2,000 ahead with 8,000 used after 12 of 36 months', () => {
    const property = fc.property(startDateArbitrary, (startDate) => {
      expect(calculateAfterOneYear(startDate, 8_000)).toMatchObject({
        remainingDistance: 22_000,
        rolloverDistance: 2_000,
      });
    });

    fc.assert(property, parameters);
  });

  it('projects 42,000 with 14,000 used after 12 of 36 months', () => {
    const property = fc.property(startDateArbitrary, (startDate) => {
      expect(calculateAfterOneYear(startDate, 14_000).projectedDistance).toBe(42_000);
    });

    fc.assert(property, parameters);
  });

  it('returns whole numbers, never NaN or Infinity', () => {
    const inputArbitrary = fc.record({
      startDate: fc.oneof(startDateArbitrary, fc.constantFrom(...leapYearExamples)),
      termDays: fc.oneof(fc.constantFrom(1, 2), fc.integer({ min: 1, max: 4_000 })),
      elapsedDays: fc.oneof(fc.constantFrom(0, 1), fc.integer({ min: -400, max: 5_000 })),
      capDistance: fc.integer({ min: 1, max: 9_999_999 }),
      startOdometer: fc.nat(9_999_999),
      odometer: fc.nat(9_999_999),
    });
    const property = fc.property(inputArbitrary, ({ termDays, elapsedDays, odometer, ...term }) => {
      const endDate = addCalendarDays(term.startDate, termDays);
      const date = addCalendarDays(term.startDate, elapsedDays);

      const allowance = calculateAllowance({ ...term, endDate }, { date, odometer });

      const distances = Object.values(allowance).filter((distance) => distance !== null);
      expect(distances.every(Number.isInteger)).toBe(true);
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
