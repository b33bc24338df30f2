import type { Car } from '../cars/car';
import type { Entry, FillFuel } from '../entries/entry';
import type { QuantityUnit } from '../units';

export type HistoryFill = Pick<
  Entry,
  'date' | 'odometer' | 'quantity' | 'fullTank' | 'missedPreviousFill' | 'amountCents' | 'currency'
>;

/** The fills of one car and one fuel. */
export interface FillHistory {
  car: Car;
  fuel: FillFuel;
  quantityUnit: QuantityUnit;
  /** Oldest first. They start before the date range, where its first intervals start. */
  fills: HistoryFill[];
}
