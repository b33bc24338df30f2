import type { CappedTerm } from '../allowance/allowance';
import type { CalendarDate } from '../calendarDate';
import type { CapPeriod, TermDraft } from '../cars/car';
import { countTermMonths, type TermDates } from './termCalendar';

interface PeriodicCap {
  distance: number;
  period: CapPeriod;
}

function countPeriods(period: CapPeriod, term: TermDates): number {
  if (period === 'total') return 1;
  return period === 'month' ? countTermMonths(term) : countTermMonths(term) / 12;
}

export function calculateTotalCap({ distance, period }: PeriodicCap, term: TermDates): number {
  return Math.max(1, Math.round(distance * countPeriods(period, term)));
}

/** Returns null for a total cap without `term`, whose length is then unknown. */
export function calculateMonthlyCap(
  { distance, period }: PeriodicCap,
  term: TermDates | null,
): number | null {
  const monthCount = { month: 1, year: 12, total: term && countTermMonths(term) }[period];
  return monthCount && Math.max(1, Math.round(distance / monthCount));
}

/** Returns the cap in the period it was entered in. After a change of unit, it is rounded. */
export function getPeriodicCap({
  startDate,
  endDate,
  capDistance,
  capPeriod,
}: TermDraft): PeriodicCap | null {
  if (capDistance === null) return null;
  if (endDate === null) return { distance: capDistance, period: 'month' };
  const periodCount = countPeriods(capPeriod, { startDate, endDate });
  return { distance: Math.max(1, Math.round(capDistance / periodCount)), period: capPeriod };
}

/** Returns the term's cap period, or `total` when its cap is no whole distance per period. */
export function getExactCapPeriod(term: TermDraft & TermDates): CapPeriod {
  const cap = getPeriodicCap(term);
  return cap && calculateTotalCap(cap, term) !== term.capDistance ? 'total' : term.capPeriod;
}

/** Returns the total cap that keeps the term's monthly allowance up to `endDate`. */
export function calculateExtendedCap(term: CappedTerm, endDate: CalendarDate): number {
  const monthlyAllowance = term.capDistance / countTermMonths(term);
  return calculateTotalCap({ distance: monthlyAllowance, period: 'month' }, { ...term, endDate });
}
