import type { CalendarDate } from '../calendarDate';
import type { CarProfile } from './car';

/** Returns the day on which the driver got the car, if known. A lease precedes its buy-out. */
export function getAcquisitionDate({ car, term }: CarProfile): CalendarDate | null {
  const dates = [car.purchaseDate, term?.startDate ?? null].filter((date) => date !== null);
  return dates.sort()[0] ?? null;
}
