import { getActiveTerm } from '../allowance/allowanceStatus';
import { countDaysBetween, type CalendarDate } from '../calendarDate';
import type { CarProfile } from '../cars/car';

const TERM_WARNING_DAYS = 60;

/** Returns the end date of a started term that ends within 60 days or has ended, and otherwise null. */
export function findEndingTermDate(profile: CarProfile, today: CalendarDate): CalendarDate | null {
  const term = getActiveTerm(profile);
  if (!term?.endDate || today < term.startDate) return null;
  return countDaysBetween(today, term.endDate) <= TERM_WARNING_DAYS ? term.endDate : null;
}
