import { getAllowanceStatus, type AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { getContractYearStart } from '@/domain/contracts/contractYear';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { getReadingDate, listPlanSampleDates } from '@/domain/contracts/pace';
import { selectBoundaryPoints } from '../boundaryPoints';
import { requireCarProfile } from '../cars';
import type { Database } from '../connection';

export interface AllowancePlan {
  status: AllowanceStatus;
  /** A sample from the start of the term to the latest reading, earliest first. */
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
  const sampleDates = [
    ...listPlanSampleDates(status),
    addCalendarDays(getContractYearStart(status), 1),
  ];
  const termPoints = selectBoundaryPoints(database, { carId, today }, sampleDates).filter(
    ({ date, odometer }) => date >= startDate && date <= readingDate && odometer >= startOdometer,
  );
  const points = [
    { date: startDate, odometer: startOdometer },
    ...termPoints,
    { date: readingDate, odometer: startOdometer + status.usedDistance },
  ];
  return { status, points };
}
