import { getMonthOfYear, type CalendarDate } from '../calendarDate';
import {
  canSeriesRun,
  getContractPayment,
  getPaymentSchedule,
  type ContractProfile,
} from '../contracts/contractPayment';
import { getNextOccurrenceDate, type CostSeries } from './costSeries';
import type { SeriesChanges } from './seriesForm';
import {
  changeRuleInScope,
  pauseBetween,
  resumeSeries,
  shiftStart,
  stopAfter,
  type ChangeScope,
} from './seriesRevision';

/** What the series editor submits. A contract payment takes no frequency or end date from it. */
export interface SeriesEdit extends SeriesChanges {
  command?: 'stop' | 'restart';
}

interface EditOptions {
  profile: ContractProfile;
  scope: ChangeScope;
  today: CalendarDate;
}

/** A contract payment cannot outlast its contract, while any other series drops a past end date. */
export function canRestartSeries(
  series: CostSeries,
  profile: ContractProfile,
  today: CalendarDate,
): boolean {
  if (!canSeriesRun(series, profile)) return false;
  if (!series.isContractPayment) return true;
  return getNextOccurrenceDate(resumeSeries(series, 'future', today), today) !== null;
}

function changeEndDate(
  series: CostSeries,
  endDate: CalendarDate | null,
  { scope, today }: EditOptions,
): CostSeries {
  const isExtended = series.endDate !== null && (endDate === null || endDate > series.endDate);
  const skipsGap = isExtended && scope !== 'backfill';
  return { ...(skipsGap ? pauseBetween(series, series.endDate, today) : series), endDate };
}

function applyContractChanges(
  storedSeries: CostSeries,
  changes: SeriesChanges,
  { profile, scope, today }: EditOptions,
): CostSeries {
  const monthlyRule = { ...changes, frequency: 'monthly', monthOfYear: null } as const;
  const series = changeRuleInScope(storedSeries, monthlyRule, scope, today);
  const payment = getContractPayment(profile);
  if (!payment) return series;
  return { ...series, endDate: getPaymentSchedule(profile, payment, series.startDate).endDate };
}

function applyChanges(
  storedSeries: CostSeries,
  { endDate = storedSeries.endDate, ...rule }: SeriesChanges,
  options: EditOptions,
): CostSeries {
  const series = changeRuleInScope(storedSeries, rule, options.scope, options.today);
  // Correcting the month of a yearly cost moves its first entry within its year.
  const startMonth = getMonthOfYear(series.startDate);
  const movesStart = options.scope !== 'future' && storedSeries.monthOfYear === startMonth;
  const monthShift = movesStart ? (series.monthOfYear ?? startMonth) - startMonth : 0;
  return changeEndDate(shiftStart(series, monthShift), endDate, options);
}

export function reviseSeries(
  storedSeries: CostSeries,
  { command, ...changes }: SeriesEdit,
  options: EditOptions,
): CostSeries {
  const { scope, today } = options;
  const series = storedSeries.isContractPayment
    ? applyContractChanges(storedSeries, changes, options)
    : applyChanges(storedSeries, changes, options);
  if (command === undefined) return series;
  if (command === 'stop') return stopAfter(series, today);

  const resumedSeries = resumeSeries(series, scope, today);
  const hasEnded = getNextOccurrenceDate(resumedSeries, today) === null;
  const dropsEndDate = hasEnded && !series.isContractPayment;
  return dropsEndDate ? changeEndDate(resumedSeries, null, options) : resumedSeries;
}
