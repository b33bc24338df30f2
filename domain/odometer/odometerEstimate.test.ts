import { calculateUsualPace, estimateOdometer, roundEstimatedDistance } from './odometerEstimate';

const POINTS = [
  { date: '2026-10-01', odometer: 115_200 },
  { date: '2027-01-09', odometer: 118_400 },
];

describe('calculateUsualPace', () => {
  it('divides the distance by the days between the readings', () => {
    expect(calculateUsualPace(POINTS)).toBe(32);
  });

  it('ignores driving before the year up to the latest reading', () => {
    const points = [
      { date: '2020-01-01', odometer: 0 },
      { date: '2025-12-22', odometer: 200_000 },
      { date: '2026-01-11', odometer: 200_200 },
      { date: '2027-01-01', odometer: 203_750 },
    ];
    expect(calculateUsualPace(points)).toBe(10);
  });

  it.each([
    ['2027-01-30', 900, null],
    ['2027-01-31', 900, 30],
    ['2027-06-01', 0, null],
  ])('from 0 on 2027-01-01, with a reading on %s of %d, is %p', (date, odometer, expectedPace) => {
    const points = [
      { date: '2027-01-01', odometer: 0 },
      { date, odometer },
    ];
    expect(calculateUsualPace(points)).toBe(expectedPace);
  });
});

describe('estimateOdometer', () => {
  it.each([
    ['after the latest reading', '2027-02-19', 119_712],
    ['between two readings', '2026-10-11', 115_520],
    ['before the earliest reading', '2026-09-21', 114_880],
  ])('estimates a date %s', (_position, date, expectedOdometer) => {
    expect(estimateOdometer(POINTS, 32, date)).toBe(expectedOdometer);
  });

  it('returns the latest reading without a pace', () => {
    expect(estimateOdometer(POINTS, null, '2028-01-01')).toBe(118_400);
  });
});

it.each([
  [4, 10],
  [488, 500],
  [86_712, 86_700],
])('rounds an estimate of %d to %d', (distance, expectedDistance) => {
  expect(roundEstimatedDistance(distance)).toBe(expectedDistance);
});
