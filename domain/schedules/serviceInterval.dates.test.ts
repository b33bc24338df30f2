import { calculateNextService, getServiceStatus } from './serviceInterval';

const interval = {
  carId: 'car',
  intervalMonths: 6,
  intervalDistance: 5_000,
  baselineDate: '2026-02-06',
  baselineOdometer: 6_540,
};
const nextService = { carId: 'car', dueDate: '2026-08-06', dueOdometer: 11_540 };

describe('calculateNextService', () => {
  it('adds the months and the distance to the last service', () => {
    expect(calculateNextService(interval, null)).toEqual(nextService);
  });

  it('has no due date for an interval in distance only', () => {
    expect(calculateNextService({ ...interval, intervalMonths: null }, null).dueDate).toBeNull();
  });

  it('restarts from a later logged service', () => {
    expect(calculateNextService(interval, { date: '2026-08-01', odometer: 11_000 })).toEqual({
      carId: 'car',
      dueDate: '2027-02-01',
      dueOdometer: 16_000,
    });
  });

  it('ignores a service logged before the baseline', () => {
    expect(calculateNextService(interval, { date: '2025-08-01', odometer: 1_000 })).toEqual(
      nextService,
    );
  });
});

it.each([
  ['2026-07-22', 11_039, 'upcoming'],
  ['2026-07-23', 7_000, 'due'],
  ['2026-03-01', 11_040, 'due'],
  ['2026-08-07', 7_000, 'overdue'],
  ['2026-03-01', 11_541, 'overdue'],
])('getServiceStatus on %s at %i is "%s"', (date, odometer, expected) => {
  expect(getServiceStatus(nextService, { date, odometer })).toBe(expected);
});
