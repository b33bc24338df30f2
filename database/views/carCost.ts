import { and, asc, desc, eq, gte, isNotNull, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import {
  getEarliestDate,
  getLatestDate,
  type CalendarDate,
  type MonthKey,
} from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import { calculateCarCost, type CarCost } from '@/domain/costs/carCost';
import { listScheduleMonths, type MonthPayments } from '@/domain/costs/contractParts';
import { createContractSchedule } from '@/domain/costs/contractSchedule';
import type { OneOffDates } from '@/domain/costs/entryParts';
import { FILL_FUELS, type EntryType } from '@/domain/entries/entry';
import { MIN_DATE } from '@/domain/limits';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { findDisposal } from '@/domain/outcomes/outcome';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { Database } from '../connection';
import { selectEntryTotals } from '../entryTotals';
import { inJsonArray } from '../inJsonArray';
import { selectEarliestPoint } from '../odometerPoints';
import { entries } from '../schema';
import type { OutcomeDetail } from './outcomeDetails';

interface CarRecords {
  profile: CarProfile;
  outcomes: OutcomeDetail[];
  seriesList: CostSeries[];
}

interface CostScope {
  carId: string;
  today: CalendarDate;
}

/** Returns the first or last `limit` dates of the entries that have an amount. */
function selectEntryDates(
  database: Database,
  { carId, today }: CostScope,
  order: typeof asc,
  limit: number,
  condition?: SQL,
): CalendarDate[] {
  return database
    .select({ date: entries.date })
    .from(entries)
    .where(
      and(
        eq(entries.carId, carId),
        gte(entries.date, MIN_DATE),
        lte(entries.date, today),
        isNotNull(entries.amountCents),
        condition,
      ),
    )
    .orderBy(order(entries.date))
    .limit(limit)
    .all()
    .map(({ date }) => date);
}

function selectOneOffDates(database: Database, scope: CostScope, type: EntryType): OneOffDates {
  // Fills are indexed by fuel, and other entries by type.
  const conditions =
    type === 'fill'
      ? FILL_FUELS.map((fuel) => eq(entries.fuel, fuel))
      : [and(eq(entries.type, type), isNull(entries.fuel))];
  const selectSortedDates = (order: typeof asc, limit: number): CalendarDate[] =>
    conditions
      .map((condition) => and(condition, isNull(entries.seriesId)))
      .flatMap((condition) => selectEntryDates(database, scope, order, limit, condition))
      .sort();
  return {
    firstDate: selectSortedDates(asc, 1)[0] ?? null,
    latestDates: selectSortedDates(desc, 3).slice(-3).reverse(),
  };
}

function selectMonthPayments(
  database: Database,
  { carId, today }: CostScope,
  months: MonthKey[],
): MonthPayments[] {
  return database.all(sql`
    select month, currency, sum(amount_cents) as amountCents, count(*) as entryCount from entries
    where car_id = ${carId} and ${inJsonArray(entries.month, months)}
      and fuel is null and type = 'payment' and +date <= ${today} and amount_cents is not null
    group by month, currency`);
}

/** The day of archiving is not stored, so an archived car counts up to its last record. */
function selectLastDate(
  database: Database,
  scope: CostScope,
  { profile: { car }, outcomes, seriesList }: CarRecords,
): CalendarDate {
  if (!car.archived) return scope.today;
  const recordDates = [
    car.odometerUpdatedAt,
    ...selectEntryDates(database, scope, desc, 1),
    ...seriesList.flatMap(({ stoppedAt }) => stoppedAt ?? []),
  ];
  const lastDate = findDisposal(outcomes)?.date ?? getLatestDate(recordDates);
  return getEarliestDate([lastDate, scope.today]);
}

function selectStartPoint(
  database: Database,
  scope: CostScope,
  { car, term }: CarProfile,
): OdometerPoint | null {
  if (term?.capDistance) return { date: term.startDate, odometer: term.startOdometer };
  if (car.purchaseDate && car.purchaseOdometer !== null)
    return { date: car.purchaseDate, odometer: car.purchaseOdometer };
  return selectEarliestPoint(database, scope) ?? null;
}

/** Reads the contract's payments and a fixed number of other entries, however many the car has. */
export function selectCarCost(
  database: Database,
  records: CarRecords,
  today: CalendarDate,
): CarCost {
  const scope = { carId: records.profile.car.id, today };
  const lastDate = selectLastDate(database, scope, records);
  const schedule = createContractSchedule({ ...records, lastDate });
  const settlement = findDisposal(records.outcomes)?.settlementEntry ?? null;
  const isRunningCost = and(
    schedule ? ne(entries.type, 'payment') : undefined,
    settlement ? ne(entries.id, settlement.id) : undefined,
  );
  return calculateCarCost({
    ...records,
    lastDate,
    schedule,
    settlement: settlement && { ...settlement, amountCents: settlement.amountCents ?? 0 },
    totals: selectEntryTotals(database, scope.carId, today, settlement?.id),
    monthPayments: schedule
      ? selectMonthPayments(database, scope, listScheduleMonths(schedule))
      : [],
    firstEntryDate: selectEntryDates(database, scope, asc, 1, isRunningCost)[0] ?? null,
    oneOffDates: {
      fill: selectOneOffDates(database, scope, 'fill'),
      insurance: selectOneOffDates(database, scope, 'insurance'),
      tax: selectOneOffDates(database, scope, 'tax'),
    },
    startPoint: selectStartPoint(database, scope, records.profile),
  });
}
