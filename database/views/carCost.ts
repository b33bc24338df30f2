import { sql, type SQL } from 'drizzle-orm';
import { getEarliestDate, getLatestDate, type CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import { calculateCarCost, type CarCost } from '@/domain/costs/carCost';
import { listScheduleMonths, type MonthPayments } from '@/domain/costs/contractParts';
import { createContractSchedule } from '@/domain/costs/contractSchedule';
import type { OneOffDates } from '@/domain/costs/entryParts';
import { FILL_FUELS } from '@/domain/entries/entry';
import { MIN_DATE } from '@/domain/limits';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { findDisposal } from '@/domain/outcomes/outcome';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { Database } from '../connection';
import { selectEntryTotals } from '../entryTotals';
import { selectEarliestPoint } from '../odometerPoints';
import { CAR_ID, prepareSql, TODAY } from '../preparedQuery';
import type { OutcomeDetail } from './outcomeDetails';

interface CarRecords {
  profile: CarProfile;
  outcomes: OutcomeDetail[];
  seriesList: CostSeries[];
}

type CostScope = {
  carId: string;
  today: CalendarDate;
};

interface DateRow {
  date: CalendarDate;
}

const PRICED_ENTRY_DATES = sql`
  select date from entries
  where car_id = ${CAR_ID} and date between ${MIN_DATE} and ${TODAY} and amount_cents is not null`;

const queryFirstDate = prepareSql<DateRow>(sql`
  ${PRICED_ENTRY_DATES}
    and type is not ${sql.placeholder('excludedType')} and id is not ${sql.placeholder('excludedId')}
  order by date limit 1`);

const queryLatestDate = prepareSql<DateRow>(sql`${PRICED_ENTRY_DATES} order by date desc limit 1`);

interface OneOffRow extends DateRow {
  position: 'first' | 'latest';
}

/** Selects the first date and the three latest of the entries without a series. */
function buildOneOffQuery(condition: SQL): SQL {
  const dates = sql`${PRICED_ENTRY_DATES} and series_id is null and ${condition}`;
  return sql`
    select 'first' as position, date from (${dates} order by date limit 1)
    union all select 'latest', date from (${dates} order by date desc limit 3)`;
}

// Fills are indexed by fuel, and other entries by type.
const queryOneOffFills = prepareSql<OneOffRow>(
  buildOneOffQuery(sql`fuel = ${sql.placeholder('fuel')}`),
);
const queryOneOffCosts = prepareSql<OneOffRow>(
  buildOneOffQuery(sql`fuel is null and type = ${sql.placeholder('type')}`),
);

const queryMonthPayments = prepareSql<MonthPayments>(sql`
  select month, currency, sum(amount_cents) as amountCents, count(*) as entryCount from entries
  where car_id = ${CAR_ID} and month in (select value from json_each(${sql.placeholder('monthsJson')}))
    and fuel is null and type = 'payment' and +date <= ${TODAY} and amount_cents is not null
  group by month, currency`);

function toOneOffDates(rows: OneOffRow[]): OneOffDates {
  const listDates = (position: OneOffRow['position']): CalendarDate[] =>
    rows.flatMap((row) => (row.position === position ? row.date : [])).sort();
  return {
    firstDate: listDates('first')[0] ?? null,
    latestDates: listDates('latest').slice(-3).reverse(),
  };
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
    ...queryLatestDate(database, scope).map(({ date }) => date),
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
  const [firstRunningCost] = queryFirstDate(database, {
    ...scope,
    excludedType: schedule ? 'payment' : null,
    excludedId: settlement?.id ?? null,
  });
  const months = schedule ? listScheduleMonths(schedule) : [];
  return calculateCarCost({
    ...records,
    lastDate,
    schedule,
    settlement: settlement && { ...settlement, amountCents: settlement.amountCents ?? 0 },
    totals: selectEntryTotals(database, scope.carId, today, settlement?.id),
    monthPayments: queryMonthPayments(database, { ...scope, monthsJson: JSON.stringify(months) }),
    firstEntryDate: firstRunningCost?.date ?? null,
    oneOffDates: {
      fill: toOneOffDates(
        FILL_FUELS.flatMap((fuel) => queryOneOffFills(database, { ...scope, fuel })),
      ),
      insurance: toOneOffDates(queryOneOffCosts(database, { ...scope, type: 'insurance' })),
      tax: toOneOffDates(queryOneOffCosts(database, { ...scope, type: 'tax' })),
    },
    startPoint: selectStartPoint(database, scope, records.profile),
  });
}
