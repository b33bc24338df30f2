import { and, count, eq, min } from 'drizzle-orm';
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
import { entries } from '../schema';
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

export function selectEntrySummary(
  database: Database,
  carId: string,
  today: CalendarDate,
  maxEntryCount = Number.MAX_SAFE_INTEGER,
): EntrySummary {
  const countedEntries = database
    .select({ date: entries.date })
    .from(entries)
    .where(and(eq(entries.carId, carId), matchVisibleEntries(today)))
    .orderBy(entries.date)
    .limit(maxEntryCount)
    .as('counted_entries');
  const summary = database
    .select({ entryCount: count(), firstDate: min(countedEntries.date) })
    .from(countedEntries)
    .get();
  return summary ?? { entryCount: 0, firstDate: null };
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
    entrySummary: selectEntrySummary(database, carId, today, MAX_SUMMARY_ENTRY_COUNT),
    nextJob: selectServiceSchedule(database, profile.car, today).forecasts[0] ?? null,
  };
}
