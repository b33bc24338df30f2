import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import { getLatestPoint } from '@/domain/odometer/odometer';
import { getPaceWindowStart } from '@/domain/odometer/odometerEstimate';
import {
  calculateServiceSchedule,
  getLastCompletion,
  type ServiceSchedule,
} from '@/domain/schedules/jobForecast';
import { selectBoundaryPoints } from '../boundaryPoints';
import type { Database } from '../connection';
import { selectLoggedService } from '../jobEntries';
import { selectServiceJobs } from '../serviceJobs';

/** Reads at most one entry per job, and the odometer points around a few dates. */
export function selectServiceSchedule(
  database: Database,
  car: Car,
  today: CalendarDate,
): ServiceSchedule {
  const carId = car.id;
  const jobHistories = selectServiceJobs(database, carId).map((job) => ({
    job,
    lastCompletion: getLastCompletion(job, selectLoggedService(database, job, today), today),
  }));
  if (jobHistories.length === 0) return { carId, estimatedOdometer: null, forecasts: [] };

  const latestPoint = getLatestPoint(car);
  const datesWithoutOdometer = jobHistories.flatMap(({ lastCompletion }) =>
    lastCompletion?.odometer === null ? lastCompletion.date : [],
  );
  // A boundary is the start of a day, and these odometer values are those at the end of one.
  const boundaryDates = [getPaceWindowStart(latestPoint), ...datesWithoutOdometer].map((date) =>
    addCalendarDays(date, 1),
  );
  const earlierPoints = selectBoundaryPoints(database, { carId, today }, boundaryDates);
  return calculateServiceSchedule({ carId, jobHistories, earlierPoints, latestPoint }, today);
}
