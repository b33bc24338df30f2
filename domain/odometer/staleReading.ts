import { addCalendarDays, type CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';

const STALE_READING_DAYS = 45;

/** Returns the first day on which the car's latest reading is too old to advise from. */
export function getStaleDate({ odometerUpdatedAt }: Car): CalendarDate {
  return addCalendarDays(odometerUpdatedAt, STALE_READING_DAYS);
}

export function isReadingStale(car: Car, today: CalendarDate): boolean {
  return today >= getStaleDate(car);
}
