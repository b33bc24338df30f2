import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { upsertEntry } from '@/database/entries';
import { selectJobEntries } from '@/database/jobEntries';
import { selectServiceJobs, upsertServiceJob } from '@/database/serviceJobs';
import { runTransaction } from '@/database/transaction';
import type { Car } from '@/domain/cars/car';
import { getLatestPoint, isOdometerJump } from '@/domain/odometer/odometer';
import { assertSupportedDates } from '@/domain/recordDate';
import type { JobKey, ServiceJob } from '@/domain/schedules/serviceJob';
import { normalizeSearchText } from '@/domain/searchText';
import { getToday, type AppContext } from '../appContext';

const FIELD_PROBLEMS = {
  jobKey: 'is used by another job of the car',
  baselineDate: 'is in the future',
  baselineOdometer: "is above the car's odometer",
};

export class InvalidJobError extends Error {
  readonly field: keyof typeof FIELD_PROBLEMS;

  constructor(job: ServiceJob, field: keyof typeof FIELD_PROBLEMS) {
    super(`Service job ${field} ${FIELD_PROBLEMS[field]}: ${job[field]}`);
    this.field = field;
  }
}

/** A baseline dated after the latest reading may exceed it by a plausible distance. */
function isBaselineTooHigh({ baselineDate, baselineOdometer }: ServiceJob, car: Car): boolean {
  if (baselineDate === null || baselineOdometer === null) return false;
  if (baselineDate <= car.odometerUpdatedAt) return baselineOdometer > car.odometer;
  return isOdometerJump(getLatestPoint(car), { date: baselineDate, odometer: baselineOdometer });
}

function renameJobInEntries(database: Database, storedJob: ServiceJob, newKey: JobKey): void {
  for (const entry of selectJobEntries(database, storedJob)) {
    const jobKeys = entry.jobKeys.map((key) => (key === storedJob.jobKey ? newKey : key));
    upsertEntry(database, { ...entry, jobKeys: [...new Set(jobKeys)] });
  }
}

/** Adds a job, or replaces the one with `draft.id`, whose entries follow a new name. Throws `InvalidJobError`. */
export function saveServiceJob(
  context: AppContext,
  draft: Omit<ServiceJob, 'id'> & { id?: string },
): void {
  const { database } = context;
  const job = { ...draft, id: draft.id ?? context.generateId() };
  const { car } = requireCarProfile(database, job.carId);
  const storedJobs = selectServiceJobs(database, car.id);
  const isKeyUsed = storedJobs.some(
    ({ id, jobKey }) =>
      id !== job.id && normalizeSearchText(jobKey) === normalizeSearchText(job.jobKey),
  );
  if (isKeyUsed) throw new InvalidJobError(job, 'jobKey');
  if (job.baselineDate !== null && job.baselineDate > getToday(context))
    throw new InvalidJobError(job, 'baselineDate');
  if (isBaselineTooHigh(job, car)) throw new InvalidJobError(job, 'baselineOdometer');

  const storedJob = storedJobs.find(({ id }) => id === job.id);
  assertSupportedDates([job.baselineDate], [storedJob?.baselineDate]);
  runTransaction(database, () => {
    if (storedJob && storedJob.jobKey !== job.jobKey)
      renameJobInEntries(database, storedJob, job.jobKey);
    upsertServiceJob(database, job);
  });
}
