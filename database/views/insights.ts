import { eq, min } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import { FILL_FUELS } from '@/domain/entries/entry';
import { getWindowRange, type DateWindow } from '@/domain/insights/dateWindow';
import { calculateEconomyGroups, type EconomyGroup } from '@/domain/insights/economy';
import {
  calculateRunningCost,
  hasDrivenDistance,
  type RunningCost,
} from '@/domain/insights/runningCost';
import { createTimeline, type Timeline } from '@/domain/insights/timeline';
import {
  calculateTotalCost,
  listCostCurrencies,
  type TotalCost,
} from '@/domain/insights/totalCost';
import { selectCars } from '../cars';
import type { Database } from '../connection';
import { selectFillHistory } from './insightsFills';
import { selectCarUsage } from './insightsUsage';
import { entries, odometerReadings } from '../schema';
import { selectSettings } from '../settings';

export interface InsightsFilter {
  /** Null, or the ID of a deleted car, selects every car. */
  carId: string | null;
  dateWindow: DateWindow;
}

export interface Insights {
  /** Every car, archived ones included. */
  cars: Car[];
  selectedCar: Car | null;
  timeline: Timeline;
  /** True when the selected cars have an entry on any date. */
  hasEntries: boolean;
  /** True when readings give one of the selected cars a distance in the window. */
  hasDistance: boolean;
  totalCosts: TotalCost[];
  runningCosts: RunningCost[];
  economyGroups: EconomyGroup[];
}

function selectFirstDate(
  database: Database,
  table: typeof entries | typeof odometerReadings,
  car: Car | null,
): CalendarDate | null {
  const row = database
    .select({ date: min(table.date) })
    .from(table)
    .where(car ? eq(table.carId, car.id) : undefined)
    .get();
  return row?.date ?? null;
}

export function selectInsights(
  database: Database,
  { carId, dateWindow }: InsightsFilter,
  today: CalendarDate,
): Insights {
  const settings = selectSettings(database);
  const cars = selectCars(database);
  const selectedCar = (cars.length === 1 ? cars[0] : cars.find(({ id }) => id === carId)) ?? null;
  const includedCars = selectedCar ? [selectedCar] : cars;

  const firstEntryDate = selectFirstDate(database, entries, selectedCar);
  const firstReadingDate = selectFirstDate(database, odometerReadings, selectedCar);
  const recordDates = [firstEntryDate, firstReadingDate].filter((date) => date !== null);
  const timeline = createTimeline(getWindowRange(dateWindow, today, recordDates));

  const usages = includedCars.map((car) => selectCarUsage(database, car, timeline));
  const costs = usages.flatMap((usage) => [...usage.coveredCosts, ...usage.uncoveredCosts]);
  const currencies = listCostCurrencies(costs, settings.currency);
  const distanceUnit = selectedCar?.unit ?? settings.unit;
  const fillHistories = FILL_FUELS.flatMap((fuel) =>
    includedCars.map((car) => selectFillHistory(database, car, fuel, timeline)),
  );
  return {
    cars,
    selectedCar,
    timeline,
    hasEntries: firstEntryDate !== null,
    hasDistance: usages.some((usage) => hasDrivenDistance(usage, timeline)),
    totalCosts: currencies.map((currency) => calculateTotalCost(costs, currency, timeline.periods)),
    runningCosts: currencies
      .map((currency) => calculateRunningCost(usages, currency, distanceUnit, timeline))
      .filter((runningCost) => runningCost !== null),
    economyGroups: calculateEconomyGroups(fillHistories, timeline, settings),
  };
}
