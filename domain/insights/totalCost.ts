import { getMonthKey } from '../calendarDate';
import type { EntryType } from '../entries/entry';
import { sumBy } from '../sumBy';
import type { DateRange } from './dateWindow';
import type { HistoryFill } from './fillHistory';

/** The sum of entries that share a type, a currency and a month. */
export interface CostSubtotal {
  /** `YYYY-MM`. */
  month: string;
  type: EntryType;
  currency: string;
  amountCents: number;
}

export interface CostBreakdown {
  totalCents: number;
  centsByType: Partial<Record<EntryType, number>>;
}

export interface TotalCost extends CostBreakdown {
  currency: string;
  periods: (DateRange & CostBreakdown)[];
}

export function sumCents(costs: CostSubtotal[]): number {
  return sumBy(costs, ({ amountCents }) => amountCents);
}

/** Sums each run of fills in one month and currency. `fills` are oldest first. */
export function sumFillCosts(fills: HistoryFill[], range: DateRange): CostSubtotal[] {
  const subtotals: CostSubtotal[] = [];
  let subtotal: CostSubtotal | undefined;
  for (const { date, currency, amountCents } of fills) {
    if (date > range.endDate) break;
    if (date < range.startDate) continue;
    if (subtotal?.currency !== currency || !date.startsWith(subtotal.month)) {
      subtotal = { month: getMonthKey(date), type: 'fill', currency, amountCents: 0 };
      subtotals.push(subtotal);
    }
    subtotal.amountCents += amountCents ?? 0;
  }
  return subtotals;
}

export function groupCostsByMonth(costs: CostSubtotal[]): Record<string, CostSubtotal[]> {
  const costsByMonth: Record<string, CostSubtotal[]> = {};
  for (const cost of costs) (costsByMonth[cost.month] ??= []).push(cost);
  return costsByMonth;
}

function calculateBreakdown(costs: CostSubtotal[]): CostBreakdown {
  const centsByType: CostBreakdown['centsByType'] = {};
  for (const { type, amountCents } of costs) {
    centsByType[type] = (centsByType[type] ?? 0) + amountCents;
  }
  return { totalCents: sumCents(costs), centsByType };
}

/** Returns the currencies of `costs`: `defaultCurrency` first, then in alphabetical order. */
export function listCostCurrencies(costs: CostSubtotal[], defaultCurrency: string): string[] {
  const currencies = [...new Set(costs.map((cost) => cost.currency))].sort();
  return [
    ...currencies.filter((currency) => currency === defaultCurrency),
    ...currencies.filter((currency) => currency !== defaultCurrency),
  ];
}

export function calculateTotalCost(
  costs: CostSubtotal[],
  currency: string,
  periods: DateRange[],
): TotalCost {
  const currencyCosts = costs.filter((cost) => cost.currency === currency);
  const costsByMonth = groupCostsByMonth(currencyCosts);
  return {
    currency,
    ...calculateBreakdown(currencyCosts),
    periods: periods.map((period) => ({
      ...period,
      ...calculateBreakdown(costsByMonth[getMonthKey(period.startDate)] ?? []),
    })),
  };
}
