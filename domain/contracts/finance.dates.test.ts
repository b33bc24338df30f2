import { countRemainingPayments } from './finance';

it.each([
  ['2029-01-08', '2027-01-08', 24],
  ['2029-01-08', '2027-01-07', 25],
  ['2027-01-08', '2027-01-08', 0],
  ['2026-06-08', '2027-01-08', 0],
  ['2027-04-30', '2027-03-30', 1],
  ['2027-02-28', '2027-01-29', 1],
  ['2027-03-31', '2027-02-27', 2],
  ['2027-03-31', '2027-02-28', 1],
  ['2028-02-29', '2027-02-28', 12],
])('with endDate %s, on %s counts %i remaining payments', (endDate, today, expectedCount) => {
  expect(countRemainingPayments(endDate, today)).toBe(expectedCount);
});
