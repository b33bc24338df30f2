import { sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import type { CarCost } from '@/domain/costs/carCost';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { CarDocument } from '@/domain/documents/document';
import type { JobForecast } from '@/domain/schedules/jobForecast';
import { MAX_SUMMARY_ENTRY_COUNT } from '@/domain/limits';
import { selectCarProfile } from '../cars';
import type { Database } from '../connection';
import { selectSeriesList } from '../costSeries';
import { selectDocuments } from '../documents';
import { matchVisibleEntries } from '../entries';
import { selectLastFill, type LastFill } from '../fills';
import { CAR_ID, prepareSql, TODAY } from '../preparedQuery';
import { selectCarCost } from './carCost';
import { selectOutcomeDetails, type OutcomeDetail } from './outcomeDetails';
import { selectServiceSchedule } from './serviceSchedule';

interface EntrySummary {
  entryCount: number;
  firstDate: CalendarDate | null;
}

export interface CarDetail {
  profile: CarProfile;
  lastFill: LastFill | null;
  documents: CarDocument[];
  entrySummary: EntrySummary;
  nextJob: JobForecast | null;
  seriesList: CostSeries[];
  outcomes: OutcomeDetail[];
  cost: CarCost;
}

const VISIBLE_ENTRIES = sql`entries where car_id = ${CAR_ID} and ${matchVisibleEntries(TODAY)}`;

const queryEntrySummary = prepareSql<EntrySummary>(sql`
  select count(*) as entryCount, min(date) as firstDate
  from (
    select date from ${VISIBLE_ENTRIES} order by date limit ${sql.raw(`${MAX_SUMMARY_ENTRY_COUNT}`)}
  )`);

const queryEntryCount = prepareSql<{ entryCount: number }>(
  sql`select count(*) as entryCount from ${VISIBLE_ENTRIES}`,
);

export function countCarEntries(database: Database, carId: string, today: CalendarDate): number {
  return queryEntryCount(database, { carId, today })[0]?.entryCount ?? 0;
}

export function selectCarDetail(
  database: Database,
  carId: string,
  today: CalendarDate,
): CarDetail | null {
  const profile = selectCarProfile(database, carId);
  if (!profile) return null;
  const records = {
    profile,
    outcomes: selectOutcomeDetails(database, carId),
    seriesList: selectSeriesList(database, carId),
  };
  return {
    ...records,
    cost: selectCarCost(database, records, today),
    lastFill: selectLastFill(database, carId, today),
    documents: selectDocuments(database, carId),
    entrySummary: queryEntrySummary(database, { carId, today })[0] ?? {
      entryCount: 0,
      firstDate: null,
    },
    nextJob: selectServiceSchedule(database, profile.car, today).forecasts[0] ?? null,
  };
}
