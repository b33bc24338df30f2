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

/** Returns the cap in the period it was entered in, or as a total when that would not be exact. */
export function getPeriodicCap({
  startDate,
  endDate,
  capDistance,
  capPeriod,
}: TermDraft): PeriodicCap | null {
  if (capDistance === null) return null;
  if (endDate === null) return { distance: capDistance, period: 'month' };
  const dates = { startDate, endDate };
  const periodicCap = {
    distance: Math.round(capDistance / countPeriods(capPeriod, dates)),
    period: capPeriod,
  };
  return calculateTotalCap(periodicCap, dates) === capDistance
    ? periodicCap
    : { distance: capDistance, period: 'total' };
}

/** Returns the total cap that keeps the term's monthly allowance up to `endDate`. */
export function calculateExtendedCap(term: CappedTerm, endDate: CalendarDate): number {
  const monthlyAllowance = term.capDistance / countTermMonths(term);
  return calculateTotalCap({ distance: monthlyAllowance, period: 'month' }, { ...term, endDate });
}
