import { getYear } from '../calendarDate';
import { ENTRY_TYPES } from '../entries/entry';
import type { TotalCost } from './totalCost';

type PeriodCost = TotalCost['periods'][number];

function mergePeriods(earlierPeriod: PeriodCost, laterPeriod: PeriodCost): PeriodCost {
  const centsByType = { ...earlierPeriod.centsByType };
  for (const type of ENTRY_TYPES) {
    const amountCents = laterPeriod.centsByType[type];
    if (amountCents) centsByType[type] = (centsByType[type] ?? 0) + amountCents;
  }
  return {
    startDate: earlierPeriod.startDate,
    endDate: laterPeriod.endDate,
    totalCents: earlierPeriod.totalCents + laterPeriod.totalCents,
    centsByType,
  };
}

/** Sums `months`, oldest first, into calendar years. The first and the last can be partial. */
export function sumCostsByYear(months: PeriodCost[]): PeriodCost[] {
  const costsByYear = new Map<number, PeriodCost>();
  for (const month of months) {
    const year = getYear(month.startDate);
    const yearCost = costsByYear.get(year);
    costsByYear.set(year, yearCost ? mergePeriods(yearCost, month) : month);
  }
  return [...costsByYear.values()];
}
