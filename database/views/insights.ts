import { and, eq, gte, min } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import type { FillFuel } from '@/domain/entries/entry';
import { areAllElectric, CAR_FUELS } from '@/domain/entries/fillFuel';
import { calculateChargingShares, type ChargingShare } from '@/domain/insights/chargingShares';
import { getWindowRange, type DateWindow } from '@/domain/insights/dateWindow';
import { calculateEconomyFigures, type EconomyGroup } from '@/domain/insights/economy';
import type { EconomyEstimate } from '@/domain/insights/economyEstimate';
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
import { getCommonDistanceUnit } from '@/domain/settings/displayUnits';
import { MIN_DATE } from '@/domain/limits';
import { selectCars } from '../cars';
import type { Database } from '../connection';
import { selectLoggedFuels } from '../fills';
import { selectChargeSubtotals, selectFillHistory } from './insightsFills';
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
  /** True when every selected car is electric. */
  isElectric: boolean;
  timeline: Timeline;
  /** True when the selected cars have an entry on any date up to today. */
  hasEntries: boolean;
  /** True when they have one in the window, with or without an amount. */
  hasWindowEntries: boolean;
  /** True when readings give one of the selected cars a distance in the window. */
  hasDistance: boolean;
  totalCosts: TotalCost[];
  runningCosts: RunningCost[];
  economyGroups: EconomyGroup[];
  economyEstimates: EconomyEstimate[];
  chargingShares: ChargingShare[];
}

/** Skips a mistyped year that version 1 stored, which would give all time 24,000 months. */
function selectFirstDate(
  database: Database,
  table: typeof entries | typeof odometerReadings,
  car: Car | null,
): CalendarDate | null {
  const row = database
    .select({ date: min(table.date) })
    .from(table)
    .where(and(gte(table.date, MIN_DATE), car ? eq(table.carId, car.id) : undefined))
    .get();
  return row?.date ?? null;
}

/** Returns the fuels that the car has logged, its main one first. */
function selectFuels(database: Database, car: Car): FillFuel[] {
  const [mainFuel] = CAR_FUELS[car.fuelType];
  return selectLoggedFuels(database, car.id).sort(
    (first, second) => Number(second === mainFuel) - Number(first === mainFuel),
  );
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

  const fillHistories = includedCars.flatMap((car) =>
    selectFuels(database, car).map((fuel) =>
      selectFillHistory(database, car, fuel, timeline, settings.currency, today),
    ),
  );
  const usages = includedCars.map((car) => {
    const carHistories = fillHistories.filter((history) => history.car === car);
    return selectCarUsage(database, car, carHistories, timeline, today);
  });
  const costs = usages.flatMap((usage) => [...usage.coveredCosts, ...usage.uncoveredCosts]);
  const paidCosts = costs.filter(({ amountCents }) => amountCents > 0);
  const currencies = listCostCurrencies(paidCosts, settings.currency);
  const chargeSubtotals = fillHistories
    .filter(({ fuel }) => fuel === 'electric')
    .flatMap(({ car }) => selectChargeSubtotals(database, car.id, timeline));
  const drivenUnits = usages
    .filter((usage) => hasDrivenDistance(usage, timeline))
    .map(({ unit }) => unit);
  const distanceUnit = selectedCar?.unit ?? getCommonDistanceUnit(settings, drivenUnits);
  return {
    cars,
    selectedCar,
    isElectric: areAllElectric(includedCars),
    timeline,
    hasEntries: firstEntryDate !== null && firstEntryDate <= today,
    hasWindowEntries: costs.length > 0,
    hasDistance: drivenUnits.length > 0,
    totalCosts: currencies.map((currency) =>
      calculateTotalCost(paidCosts, currency, timeline.periods),
    ),
    runningCosts: currencies
      .map((currency) => calculateRunningCost(usages, currency, distanceUnit, timeline))
      .filter((runningCost) => runningCost !== null),
    ...calculateEconomyFigures(fillHistories, timeline, settings, distanceUnit),
    chargingShares: calculateChargingShares(chargeSubtotals),
  };
}
