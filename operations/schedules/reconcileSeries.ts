import { replaceFinance, requireCarProfile, updateTerm } from '@/database/cars';
import type { Database } from '@/database/connection';
import {
  requireSeries,
  selectPaidMonths,
  selectSeriesEntries,
  upsertSeries,
} from '@/database/costSeries';
import { deleteEntryRow, insertEntries, upsertEntry } from '@/database/entries';
import { listMonthKeys, type MonthKey } from '@/domain/calendarDate';
import { ENTRY_DEFAULTS, type Entry } from '@/domain/entries/entry';
import type { CostSeries } from '@/domain/schedules/costSeries';
import { reconcileEntries, type SeriesPlan } from '@/domain/schedules/seriesPlan';
import { getToday, type AppContext } from '../appContext';

interface PlanOptions {
  /** The entries to reconcile. Defaults to all those of the series. */
  entries?: Entry[];
  /** Those of `entries` that lose their own values and follow the series again. */
  adoptedEntries?: Entry[];
  /** Months that are paid by another series. */
  paidMonths?: MonthKey[];
}

/** Plans the replacement of `storedSeries` with `series`, and writes nothing. */
export function planSeriesChange(
  context: AppContext,
  storedSeries: CostSeries,
  series: CostSeries,
  {
    entries = selectSeriesEntries(context.database, series.id),
    adoptedEntries = [],
    paidMonths = [],
  }: PlanOptions = {},
): SeriesPlan {
  const today = getToday(context);
  const manuallyPaidMonths = series.isContractPayment
    ? selectPaidMonths(context.database, series.carId, listMonthKeys(series.startDate, today))
    : [];
  return reconcileEntries({
    storedSeries,
    series,
    entries,
    adoptedEntries,
    paidMonths: [...paidMonths, ...manuallyPaidMonths],
    today,
  });
}

/** Call it inside a transaction. A plan never removes or moves an odometer value or a receipt. */
export function applySeriesPlan({ database, generateId }: AppContext, plan: SeriesPlan): void {
  const seriesId = plan.series.id;
  upsertSeries(database, plan.series);
  for (const { id } of plan.removals) deleteEntryRow(database, id);
  for (const { entry } of plan.updates) upsertEntry(database, entry);
  insertEntries(
    database,
    plan.additions.map((values) => ({ ...ENTRY_DEFAULTS, ...values, id: generateId(), seriesId })),
  );
}

/** Writes a price that changes outside the Car Editor to the contract. Call it before the write. */
export function copyPriceToContract(database: Database, series: CostSeries): void {
  const { id, carId, isContractPayment, amountCents, currency } = series;
  if (!isContractPayment) return;
  const storedSeries = requireSeries(database, id);
  if (amountCents === storedSeries.amountCents && currency === storedSeries.currency) return;
  const { finance } = requireCarProfile(database, carId);
  updateTerm(database, carId, { currency, monthlyFeeCents: finance ? null : amountCents });
  if (finance)
    replaceFinance(database, carId, { ...finance, currency, monthlyPayment: amountCents });
}
