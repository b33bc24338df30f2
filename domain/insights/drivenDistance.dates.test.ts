import { calculateDrivenDistance, splitRangeByCoverage } from './drivenDistance';

const POINTS = [
  { date: '2026-03-01', odometer: 1_000 },
  { date: '2026-04-10', odometer: 1_400 },
];

describe('calculateDrivenDistance', () => {
  it.each([
    ['that contains both points', '2026-01-01', '2026-12-31', 400],
    ['that ends between the points', '2026-03-01', '2026-03-31', 300],
    ['that starts between the points', '2026-04-01', '2026-04-30', 100],
    ['of one day between the points', '2026-03-29', '2026-03-29', 10],
    ['before the first point', '2026-02-01', '2026-02-28', 0],
    ['after the last point', '2026-04-11', '2026-04-30', 0],
  ])('interpolates the distance of a range %s', (_description, startDate, endDate, distance) => {
    expect(calculateDrivenDistance(POINTS, { startDate, endDate })).toBe(distance);
  });

  it('counts the distance between two points of one day', () => {
    const points = [
      { date: '2026-03-01', odometer: 1_000 },
      { date: '2026-03-01', odometer: 1_500 },
    ];

    expect(
      calculateDrivenDistance(points, { startDate: '2026-03-01', endDate: '2026-03-01' }),
    ).toBe(500);
  });
});

describe('splitRangeByCoverage', () => {
  it('separates the days before the first point and after the last', () => {
    expect(
      splitRangeByCoverage(POINTS, { startDate: '2026-01-01', endDate: '2026-12-31' }),
    ).toEqual({
      coveredRange: { startDate: '2026-03-01', endDate: '2026-04-10' },
      uncoveredRanges: [
        { startDate: '2026-01-01', endDate: '2026-02-28' },
        { startDate: '2026-04-11', endDate: '2026-12-31' },
      ],
    });
  });

  it('covers the whole of a range between the points', () => {
    const range = { startDate: '2026-03-05', endDate: '2026-03-20' };

    expect(splitRangeByCoverage(POINTS, range)).toEqual({
      coveredRange: range,
      uncoveredRanges: [],
    });
  });

  it.each([
    ['before the first point', '2026-02-01', '2026-02-28'],
    ['after the last point', '2026-04-11', '2026-04-30'],
  ])('covers no day of a range %s', (_description, startDate, endDate) => {
    expect(splitRangeByCoverage(POINTS, { startDate, endDate })).toEqual({
      coveredRange: null,
      uncoveredRanges: [{ startDate, endDate }],
    });
  });
});
