import { findMinorUnitRate } from './minorUnitRate';

it.each([
  [9, 'GBP', 0.09],
  [7.2, 'EUR', 0.072],
  [0.09, 'GBP', null],
  [9, 'JPY', null],
])('reads a rate of %s %s as %s', (rate, currency, expectedRate) => {
  expect(findMinorUnitRate(rate, currency)).toBe(expectedRate);
});
