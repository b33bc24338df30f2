import type { CalendarDate } from '@/domain/calendarDate';
import {
  calculateServiceSchedule,
  getLastCompletion,
  type ServiceSchedule,
} from '@/domain/schedules/jobForecast';
import type { ServiceJob } from '@/domain/schedules/serviceJob';
import type { AppContext } from '@/operations/appContext';
import { saveServiceJob } from '@/operations/schedules/saveServiceJob';

const JOB_DEFAULTS = {
  jobKey: 'oil',
  intervalMonths: null,
  intervalDistance: null,
  baselineDate: null,
  baselineOdometer: null,
} satisfies Partial<ServiceJob>;

/** Stores an oil change. `overrides` must include an interval. */
export function createTestJob(
  context: AppContext,
  carId: string,
  overrides: Partial<ServiceJob>,
): ServiceJob {
  const job = { ...JOB_DEFAULTS, id: context.generateId(), carId, ...overrides };
  saveServiceJob(context, job);
  return job;
}

/** The schedule of the car with ID `car`, which has one reading: 0 on `today`. */
export function createTestSchedule(
  jobOverrides: Partial<ServiceJob>[],
  today: CalendarDate = '2027-01-08',
): ServiceSchedule {
  const jobHistories = jobOverrides.map((overrides, index) => {
    const job = { ...JOB_DEFAULTS, id: `job${index}`, carId: 'car', ...overrides };
    return { job, lastCompletion: getLastCompletion(job, null, today) };
  });
  const latestPoint = { date: today, odometer: 0 };
  return calculateServiceSchedule(
    { carId: 'car', jobHistories, earlierPoints: [], latestPoint },
    today,
  );
}
