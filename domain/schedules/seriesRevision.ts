import {
  addCalendarDays,
  addCalendarMonths,
  getDateInMonth,
  getEarliestDate,
  getMonthKey,
  type CalendarDate,
  type MonthKey,
} from '../calendarDate';
import { getRuleInMonth, isRunningOn, type CostSeries, type SeriesRule } from './costSeries';

/**
 * How far back a change reaches. `future` leaves logged entries as they are and `all` corrects
 * them. Both continue an ended or stopped series from today; `backfill` also logs what it missed.
 */
export type ChangeScope = 'all' | 'future' | 'backfill';

const RULE_FIELDS = [
  'type',
  'amountCents',
  'currency',
  'note',
  'frequency',
  'dayOfMonth',
  'monthOfYear',
] as const satisfies (keyof SeriesRule)[];

/** Returns the rule fields that `values` has and that differ from `previousValues`. */
export function getRuleChanges(
  previousValues: Partial<Record<keyof SeriesRule, unknown>>,
  values: Partial<SeriesRule>,
): Partial<SeriesRule> {
  const changedFields = RULE_FIELDS.filter(
    (field) => field in values && values[field] !== previousValues[field],
  );
  return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}

function mergeEqualRules(series: CostSeries): CostSeries {
  const earlierRules = series.earlierRules.filter((rule, index, rules) => {
    const nextRule = rules[index + 1] ?? series;
    return RULE_FIELDS.some((field) => rule[field] !== nextRule[field]);
  });
  return { ...series, earlierRules };
}

/** Adds a rule boundary at `month`, which changes no occurrence. */
function splitRules(series: CostSeries, month: MonthKey): CostSeries['earlierRules'] {
  const { earlierRules } = series;
  if (earlierRules.some(({ beforeMonth }) => beforeMonth === month)) return earlierRules;
  return [
    ...earlierRules.filter(({ beforeMonth }) => beforeMonth < month),
    { ...getRuleInMonth(series, month), beforeMonth: month },
    ...earlierRules.filter(({ beforeMonth }) => beforeMonth > month),
  ];
}

/** Applies `changes` from `firstMonth` on, or to every month when it is null. */
export function changeRule(
  series: CostSeries,
  changes: Partial<SeriesRule>,
  firstMonth: MonthKey | null,
): CostSeries {
  const keepsEarlierMonths = firstMonth !== null && firstMonth > getMonthKey(series.startDate);
  const earlierRules = keepsEarlierMonths
    ? splitRules(series, firstMonth).map((rule) =>
        rule.beforeMonth > firstMonth ? { ...rule, ...changes } : rule,
      )
    : series.earlierRules.map((rule) => ({ ...rule, ...changes }));
  return mergeEqualRules({ ...series, ...changes, earlierRules });
}

/** Returns the current month, or the next one when the series' day in it has already come. */
export function getFirstOpenMonth(series: CostSeries, today: CalendarDate): MonthKey {
  const month = getMonthKey(today);
  const dueDate = getDateInMonth(month, getRuleInMonth(series, month).dayOfMonth);
  const isClosed = dueDate <= today && isRunningOn(series, dueDate);
  return isClosed ? getMonthKey(addCalendarMonths(today, 1)) : month;
}

/** Applies those of `values` that differ from the current rule. */
export function changeRuleInScope(
  series: CostSeries,
  values: Partial<SeriesRule>,
  scope: ChangeScope,
  today: CalendarDate,
): CostSeries {
  const firstMonth = scope === 'future' ? getFirstOpenMonth(series, today) : null;
  return changeRule(series, getRuleChanges(series, values), firstMonth);
}

/** Moves the start by `monthCount` months, onto the day of the first rule. */
export function shiftStart(series: CostSeries, monthCount: number): CostSeries {
  const month = getMonthKey(addCalendarMonths(series.startDate, monthCount));
  return { ...series, startDate: getDateInMonth(month, getRuleInMonth(series, month).dayOfMonth) };
}

/** Removes the occurrences strictly between `afterDate` and `beforeDate`. */
export function pauseBetween(
  series: CostSeries,
  afterDate: CalendarDate | null,
  beforeDate: CalendarDate,
): CostSeries {
  if (afterDate === null || afterDate >= addCalendarDays(beforeDate, -1)) return series;
  return { ...series, pauses: [...series.pauses, { afterDate, beforeDate }] };
}

/** Removes the occurrences after `date`. An earlier stop stays. */
export function stopAfter(series: CostSeries, date: CalendarDate): CostSeries {
  const stoppedAt = getEarliestDate([series.stoppedAt ?? date, date]);
  return { ...series, stoppedAt, isSuspended: false };
}

/** A pause that reaches past `today` was recorded while the clock was ahead. */
export function endPausesBy(series: CostSeries, today: CalendarDate): CostSeries {
  const pauses = series.pauses
    .filter(({ afterDate }) => afterDate < today)
    .map((pause) => ({ ...pause, beforeDate: getEarliestDate([pause.beforeDate, today]) }));
  return { ...series, pauses };
}

export function resumeSeries(
  series: CostSeries,
  scope: ChangeScope,
  today: CalendarDate,
): CostSeries {
  const resumedSeries = { ...endPausesBy(series, today), stoppedAt: null, isSuspended: false };
  if (scope === 'backfill') return resumedSeries;
  return pauseBetween(resumedSeries, series.stoppedAt, today);
}

export function skipMonths(series: CostSeries, months: MonthKey[]): CostSeries {
  return { ...series, skippedMonths: [...new Set([...series.skippedMonths, ...months])].sort() };
}

export function unskipMonths(series: CostSeries, months: MonthKey[]): CostSeries {
  const skippedMonths = series.skippedMonths.filter((month) => !months.includes(month));
  return { ...series, skippedMonths };
}
