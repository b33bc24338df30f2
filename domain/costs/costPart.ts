import type { CalendarDate } from '../calendarDate';
import { countTermMonths } from '../contracts/termCalendar';
import type { EntryType } from '../entries/entry';

export type CostPartKind =
  | EntryType
  | 'lostValue'
  | 'deposit'
  | 'payOff'
  | 'finalPayment'
  | 'buyOut'
  | 'settlement'
  | 'refund'
  | 'estimatedValue'
  | 'salePrice';

export interface Money {
  amountCents: number;
  currency: string;
}

/** Both amounts are negative for a refund, and for what the car is worth or was sold for. */
export interface CostPart {
  kind: CostPartKind;
  currency: string;
  /** So far. It is 0 for a part that is not due yet. */
  totalCents: number;
  /** Not rounded. */
  monthlyCents: number;
}

/** The sum of a car's entries of one type, currency and series that have an amount. */
export interface EntryTotal extends Money {
  type: EntryType;
  seriesId: string | null;
  entryCount: number;
}

/** Fractional, and at least 1, so that the cost of a few days is never extrapolated. */
export function countCoveredMonths(startDate: CalendarDate, endDate: CalendarDate): number {
  return Math.max(1, countTermMonths({ startDate, endDate }));
}

export function createPart(
  kind: CostPartKind,
  { amountCents, currency }: Money,
  monthCount: number,
): CostPart {
  return { kind, currency, totalCents: amountCents, monthlyCents: amountCents / monthCount };
}
