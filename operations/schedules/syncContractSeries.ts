import { requireCarProfile } from '@/database/cars';
import {
  deleteSeriesRow,
  selectContractSeries,
  selectSeriesEntries,
  selectSeriesList,
} from '@/database/costSeries';
import { getMonthKey, type CalendarDate, type MonthKey } from '@/domain/calendarDate';
import {
  createContractSeries,
  reviseContractSeries,
  type PaymentRequest,
} from '@/domain/contracts/contractSeries';
import { getNextOccurrenceDate, type CostSeries } from '@/domain/schedules/costSeries';
import type { SeriesPlan } from '@/domain/schedules/seriesPlan';
import { skipMonths, stopAfter, type ChangeScope } from '@/domain/schedules/seriesRevision';
import { getToday, type AppContext } from '../appContext';
import { applySeriesPlan, planSeriesChange } from './reconcileSeries';

/**
 * `keepEarlier` keeps the payments before a new first payment, as those of a previous contract.
 * `keepBoth` logs the contract beside a payment series that the user made, instead of replacing it.
 * Both otherwise act as `backfill`.
 */
export type PaymentAnswer = ChangeScope | 'keepEarlier' | 'keepBoth';

export interface ContractSeriesPlan extends SeriesPlan {
  /** The user's own payment series that the contract takes over. Their past entries stay. */
  replacedSeriesList: CostSeries[];
}

function listEntryMonths({ database }: AppContext, series: CostSeries): MonthKey[] {
  return selectSeriesEntries(database, series.id).map(({ date }) => getMonthKey(date));
}

/** Plans the start of logging, which skips the months that another series has paid. */
function planLoggingStart(
  context: AppContext,
  storedSeries: CostSeries,
  series: CostSeries,
  keepsBoth: boolean,
): ContractSeriesPlan {
  const today = getToday(context);
  const isRunning = (other: CostSeries): boolean => getNextOccurrenceDate(other, today) !== null;
  const predecessors = selectSeriesList(context.database, series.carId)
    .filter((other) => other.type === 'payment' && !other.isContractPayment)
    .filter((other) => !(keepsBoth && isRunning(other)));
  const ownMonths = listEntryMonths(context, series);
  const paidMonths = predecessors
    .flatMap((other) => listEntryMonths(context, other))
    .filter((month) => !ownMonths.includes(month));
  const replacedSeriesList = predecessors.filter(isRunning);
  const futureEntries = replacedSeriesList.flatMap(
    (other) => planSeriesChange(context, other, stopAfter(other, today)).removals,
  );
  const vacatedMonths = futureEntries.map(({ date }) => getMonthKey(date));
  const keptMonths = paidMonths.filter((month) => !vacatedMonths.includes(month));
  const plan = planSeriesChange(context, storedSeries, series, { paidMonths: keptMonths });
  return {
    ...plan,
    series: skipMonths(plan.series, keptMonths),
    removals: [...plan.removals, ...futureEntries],
    replacedSeriesList,
  };
}

/** Returns what `syncContractSeries` would write for `request`, or null when it has no series. */
export function planContractSeries(
  context: AppContext,
  request: PaymentRequest,
  answer: PaymentAnswer,
): ContractSeriesPlan | null {
  const storedSeries = selectContractSeries(context.database, request.profile.car.id);
  if (!storedSeries) {
    const series = createContractSeries(context.generateId(), request);
    return series && planLoggingStart(context, series, series, answer === 'keepBoth');
  }

  const firstMonth = getMonthKey(request.firstPaymentDate ?? storedSeries.startDate);
  const keptMonths =
    answer === 'keepEarlier'
      ? listEntryMonths(context, storedSeries).filter((month) => month < firstMonth)
      : [];
  const baseSeries = skipMonths(storedSeries, keptMonths);
  const scope = answer === 'keepEarlier' || answer === 'keepBoth' ? 'backfill' : answer;
  const series = reviseContractSeries(baseSeries, request, scope, getToday(context));
  const startsLogging = storedSeries.stoppedAt !== null && series.stoppedAt === null;
  if (startsLogging) return planLoggingStart(context, baseSeries, series, answer === 'keepBoth');
  return { ...planSeriesChange(context, baseSeries, series), replacedSeriesList: [] };
}

/**
 * Makes the car's one payment series and its entries match the stored contract, and stops it when
 * `firstPaymentDate` is null. Call it inside a transaction.
 */
export function syncContractSeries(
  context: AppContext,
  carId: string,
  firstPaymentDate: CalendarDate | null,
  answer: PaymentAnswer = 'future',
): void {
  const profile = requireCarProfile(context.database, carId);
  const plan = planContractSeries(context, { profile, firstPaymentDate }, answer);
  if (!plan) return;
  applySeriesPlan(context, plan);
  for (const { id } of plan.replacedSeriesList) deleteSeriesRow(context.database, id);
}
