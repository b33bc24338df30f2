import { addCalendarMonths, getMonthKey, type CalendarDate, type MonthKey } from '../calendarDate';
import { sumBy } from '../sumBy';
import type { ContractSchedule, LumpSum } from './contractSchedule';
import {
  countCoveredMonths,
  createPart,
  type CostPart,
  type EntryTotal,
  type Money,
} from './costPart';

/** A month can hold a late payment beside its own, or those of a quarter. */
const MULTIPLE_PAYMENT_COUNTS = [2, 3];

/** The sum of a car's payment entries in one month and currency. */
export interface MonthPayments extends Money {
  month: MonthKey;
  entryCount: number;
}

/** A contract's schedule merged with the payment entries, so that each amount appears once. */
interface ContractSpending {
  lumpSums: LumpSum[];
  /** Amounts that add up to the monthly payments. A logged lump sum is among them as a negative. */
  payments: Money[];
  paidMonthCount: number;
  unloggedPaymentCount: number;
  /** An early pay-off whose amount was not logged. It is among `lumpSums`. */
  estimatedPayOff: LumpSum | null;
}

/** Lists the months in which a lump sum may have been logged, likeliest first. */
function listCandidateMonths({ date }: LumpSum): MonthKey[] {
  return [0, -1, 1].map((monthOffset) => getMonthKey(addCalendarMonths(date, monthOffset)));
}

/** Lists the months whose payment entries `mergePayments` needs. */
export function listScheduleMonths({ payments, lumpSums }: ContractSchedule): MonthKey[] {
  return [
    ...payments.map(({ date }) => getMonthKey(date)),
    ...lumpSums.flatMap(listCandidateMonths),
  ];
}

/** Returns the month whose entries include `lumpSum`, and the amount that they give it. */
function findLoggedLumpSum(
  schedule: ContractSchedule,
  lumpSum: LumpSum,
  loggedMonths: MonthPayments[],
): { loggedMonth: MonthPayments; amountCents: number } | null {
  const monthlyCents = schedule.monthlyCents ?? 0;
  const candidates = listCandidateMonths(lumpSum).flatMap((month) =>
    loggedMonths.filter(
      (logged) => logged.month === month && logged.currency === schedule.currency,
    ),
  );
  for (const loggedMonth of candidates) {
    const { amountCents, entryCount } = loggedMonth;
    // The amount of an early pay-off is an estimate, which any unusually large entry replaces.
    const largestCents = amountCents - (entryCount - 1) * monthlyCents;
    if (lumpSum.kind === 'payOff' && largestCents >= 2 * monthlyCents)
      return { loggedMonth, amountCents: largestCents };
    if (amountCents >= lumpSum.amountCents && amountCents !== monthlyCents)
      return { loggedMonth, amountCents: lumpSum.amountCents };
  }
  return null;
}

/** Returns how much more than the scheduled payments `payments` add up to. */
function calculateOverpaidCents(schedule: ContractSchedule, payments: Money[]): number {
  const sumAmounts = (amounts: Money[]): number =>
    sumBy(amounts, ({ amountCents, currency }) =>
      currency === schedule.currency ? amountCents : 0,
    );
  return Math.max(0, sumAmounts(payments) - sumAmounts(schedule.payments));
}

export function mergePayments(
  schedule: ContractSchedule,
  paymentTotals: EntryTotal[],
  monthPayments: MonthPayments[],
): ContractSpending {
  const loggedMonths = new Set(monthPayments.map((logged) => ({ ...logged })));
  const payments: Money[] = [...paymentTotals];
  const lumpSums: LumpSum[] = [];
  let unloggedPayOff: LumpSum | null = null;
  for (const lumpSum of schedule.lumpSums) {
    const match = findLoggedLumpSum(schedule, lumpSum, [...loggedMonths]);
    if (!match && lumpSum.kind === 'payOff') unloggedPayOff = lumpSum;
    else lumpSums.push({ ...lumpSum, amountCents: (match ?? lumpSum).amountCents });
    if (!match) continue;
    payments.push({ amountCents: -match.amountCents, currency: schedule.currency });
    match.loggedMonth.amountCents -= match.amountCents;
    if (match.loggedMonth.amountCents === 0) loggedMonths.delete(match.loggedMonth);
  }

  const loggedByMonth = new Map([...loggedMonths].map((logged) => [logged.month, logged]));
  const surplusCount = sumBy(schedule.payments, ({ date, amountCents }) => {
    const multiple = (loggedByMonth.get(getMonthKey(date))?.amountCents ?? 0) / amountCents;
    return MULTIPLE_PAYMENT_COUNTS.includes(multiple) ? multiple - 1 : 0;
  });
  const emptyMonths = schedule.payments.filter(({ date }) => !loggedByMonth.has(getMonthKey(date)));
  const unloggedPayments = emptyMonths
    .filter(({ isOverridden }) => !isOverridden)
    .slice(surplusCount);

  const overpaidCents = calculateOverpaidCents(schedule, [...loggedMonths, ...unloggedPayments]);
  const estimatedPayOff =
    unloggedPayOff && unloggedPayOff.amountCents > overpaidCents
      ? { ...unloggedPayOff, amountCents: unloggedPayOff.amountCents - overpaidCents }
      : null;

  const scheduledMonths = schedule.payments.map(({ date }) => getMonthKey(date));
  const countEntries = (totals: { entryCount: number }[]): number =>
    sumBy(totals, ({ entryCount }) => entryCount);
  // An entry outside the schedule, such as one of a previous contract, covers a month of its own.
  const outsideCount = countEntries(paymentTotals) - countEntries(monthPayments);
  const prepaidCount = Math.max(0, surplusCount - emptyMonths.length);
  return {
    lumpSums: lumpSums.concat(estimatedPayOff ?? []),
    estimatedPayOff,
    payments: [...payments, ...unloggedPayments],
    paidMonthCount:
      new Set([...scheduledMonths, ...loggedByMonth.keys()]).size + outsideCount + prepaidCount,
    unloggedPaymentCount: unloggedPayments.length,
  };
}

/**
 * Returns the months that a deposit covers: the term, or as much of it as a returned car was kept.
 * What bought a car covers the time that it has been kept, and without its value at least the term.
 */
export function countSpreadMonths(
  { startDate, endDate, isPurchased }: ContractSchedule,
  lastDate: CalendarDate,
  isCostFinal: boolean,
): number {
  const keptMonthCount = countCoveredMonths(startDate, lastDate);
  const termMonthCount = endDate ? countCoveredMonths(startDate, endDate) : keptMonthCount;
  if (isPurchased) return isCostFinal ? keptMonthCount : Math.max(keptMonthCount, termMonthCount);
  return isCostFinal ? Math.min(keptMonthCount, termMonthCount) : termMonthCount;
}

export function listContractParts(
  schedule: ContractSchedule,
  { lumpSums, payments, paidMonthCount }: ContractSpending,
  spreadMonthCount: number,
): CostPart[] {
  const { currency, monthlyCents, isPurchased, upcomingLumpSum } = schedule;
  const spreadLumpSum = ({ kind, amountCents }: LumpSum): CostPart =>
    createPart(kind, { amountCents, currency }, spreadMonthCount);
  const paymentMonthCount = isPurchased ? spreadMonthCount : Math.max(1, paidMonthCount);
  const parts = [
    ...lumpSums.map(spreadLumpSum),
    ...payments.map((payment) => createPart('payment', payment, paymentMonthCount)),
  ];
  if (upcomingLumpSum) parts.push({ ...spreadLumpSum(upcomingLumpSum), totalCents: 0 });
  if (monthlyCents && paidMonthCount === 0 && !isPurchased)
    parts.push({ kind: 'payment', currency, totalCents: 0, monthlyCents });
  return parts;
}
