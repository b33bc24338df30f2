import { addCalendarMonths, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { OdometerPoint } from '../odometer/odometer';

/** At least one of `intervalMonths` and `intervalDistance` is set. */
export interface ServiceInterval {
  carId: string;
  intervalMonths: number | null;
  intervalDistance: number | null;
  /** The interval counts from this date until a later scheduled service is logged. */
  baselineDate: CalendarDate;
  baselineOdometer: number;
}

/** The service is due at whichever of the two limits comes first. */
export interface NextService {
  carId: string;
  dueDate: CalendarDate | null;
  dueOdometer: number | null;
}

const SERVICE_WARNING_DAYS = 14;
const SERVICE_WARNING_DISTANCE = 500;

/** Returns the logged scheduled service, unless the interval's own baseline is later. */
export function getLastService(
  interval: ServiceInterval,
  loggedService: OdometerPoint | null,
): OdometerPoint {
  if (loggedService && loggedService.date >= interval.baselineDate) return loggedService;
  return { date: interval.baselineDate, odometer: interval.baselineOdometer };
}

export function calculateNextService(
  interval: ServiceInterval,
  loggedService: OdometerPoint | null,
): NextService {
  const { carId, intervalMonths, intervalDistance } = interval;
  const { date, odometer } = getLastService(interval, loggedService);
  return {
    carId,
    dueDate: intervalMonths === null ? null : addCalendarMonths(date, intervalMonths),
    dueOdometer: intervalDistance === null ? null : odometer + intervalDistance,
  };
}

/** `current` is today's date and the car's odometer. */
export function getServiceStatus(
  { dueDate, dueOdometer }: NextService,
  current: OdometerPoint,
): 'upcoming' | 'due' | 'overdue' {
  const remainingDays = dueDate === null ? Infinity : countDaysBetween(current.date, dueDate);
  const remainingDistance = dueOdometer === null ? Infinity : dueOdometer - current.odometer;
  if (remainingDays < 0 || remainingDistance < 0) return 'overdue';
  const isDue =
    remainingDays <= SERVICE_WARNING_DAYS || remainingDistance <= SERVICE_WARNING_DISTANCE;
  return isDue ? 'due' : 'upcoming';
}
