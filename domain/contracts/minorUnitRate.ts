import { RATE_DECIMAL_COUNT } from './termRatesForm';

/** The currencies in which a whole unit per km or mile is far above any usual contract rate. */
const HIGH_VALUE_CURRENCIES = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'SGD', 'USD'];

/** Returns `rate` read as pence or cents when it was probably typed in them, and otherwise null. */
export function findMinorUnitRate(rate: number, currency: string): number | null {
  if (rate < 1 || !HIGH_VALUE_CURRENCIES.includes(currency)) return null;
  return Number((rate / 100).toFixed(RATE_DECIMAL_COUNT));
}
