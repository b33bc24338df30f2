import { getAllowanceStatus, type AllowanceStatus } from '@/domain/allowanceStatus';
import type { CalendarDate } from '@/domain/calendarDate';
import type { OdometerPoint } from '@/domain/odometer';
import { getReadingDate } from '@/domain/pace';
import { requireCarProfile } from './cars';
import type { Database } from './connection';
import { selectPointsBetween, selectPointScope } from './odometerPoints';

export interface AllowancePlan {
  status: AllowanceStatus;
  /** From the start of the term to the latest reading, earliest first. */
  points: OdometerPoint[];
}

export function selectAllowancePlan(
  database: Database,
  carId: string,
  today: CalendarDate,
): AllowancePlan {
  const status = getAllowanceStatus(requireCarProfile(database, carId), today);
  if (!status) throw new Error(`No distance cap for carId: ${carId}`);
  const { startDate, startOdometer } = status.term;
  const readingDate = getReadingDate(status);
  const scope = selectPointScope(database, carId);
  const storedPoints = selectPointsBetween(database, scope, startDate, readingDate);
  const points = [
    { date: startDate, odometer: startOdometer },
    ...storedPoints.filter(({ odometer }) => odometer >= startOdometer),
    { date: readingDate, odometer: startOdometer + status.usedDistance },
  ];
  return { status, points };
}
