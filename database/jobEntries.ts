import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { JobCompletion } from '@/domain/schedules/jobForecast';
import type { JobKey, ServiceJob } from '@/domain/schedules/serviceJob';
import type { Database } from './connection';
import { entryColumns } from './entries';
import { CAR_ID, prepareSql, TODAY, type Parameter } from './preparedQuery';
import { entries } from './schema';

type CarJobKey = Pick<ServiceJob, 'carId' | 'jobKey'>;

const LATEST_FIRST = sql`date desc, odometer desc`;

/** Matches entries with any of `jobKeys`. The literal comparison selects the partial index. */
export function matchJobKeys(jobKeys: Parameter<JobKey>[]): SQL {
  return sql`(job_keys <> '[]' and exists (select 1 from json_each(job_keys) where value in ${jobKeys}))`;
}

function matchJobEntries(carId: Parameter<string>, jobKey: Parameter<JobKey>): SQL | undefined {
  return and(eq(entries.carId, carId), matchJobKeys([jobKey]));
}

/** Returns the car's entries that include the job, latest first. */
export function selectJobEntries(database: Database, job: CarJobKey): Entry[] {
  return database
    .select(entryColumns)
    .from(entries)
    .where(matchJobEntries(job.carId, job.jobKey))
    .orderBy(LATEST_FIRST)
    .all();
}

const queryLatestService = prepareSql<JobCompletion>(sql`
  select date, odometer from entries
  where ${matchJobEntries(CAR_ID, sql.placeholder('jobKey'))}
    and date between ${sql.placeholder('startDate')} and ${TODAY}
  order by ${LATEST_FIRST} limit 1`);

/** Returns the car's latest entry that includes the job, from its baseline up to `today`. */
export function selectLoggedService(
  database: Database,
  job: CarJobKey & Partial<ServiceJob>,
  today: CalendarDate,
): JobCompletion | null {
  const startDate = job.baselineDate && job.baselineDate <= today ? job.baselineDate : '';
  const { carId, jobKey } = job;
  return queryLatestService(database, { carId, jobKey, startDate, today })[0] ?? null;
}
