import {
  addCalendarDays,
  addCalendarMonths,
  getMonthKey,
  type CalendarDate,
} from '../calendarDate';
import type { CarProfile } from '../cars/car';
import { createContractSeries } from '../contracts/contractSeries';
import { getFirstFinancePaymentDate } from '../contracts/finance';
import { findBuyOut, findDisposal, type CarOutcome } from '../outcomes/outcome';
import { listOccurrences, type CostSeries } from '../schedules/costSeries';
import { sumBy } from '../sumBy';
import type { Money } from './costPart';

/** A logged first payment that is later than this after the purchase is not the contract's first. */
const MAX_DEFERRAL_MONTHS = 3;

interface ScheduledPayment extends Money {
  date: CalendarDate;
  /** True when the user edited or deleted the month's entry, so that only entries count. */
  isOverridden: boolean;
}

/** An amount in the contract's currency that is paid once. */
export interface LumpSum {
  kind: 'deposit' | 'payOff' | 'finalPayment' | 'buyOut';
  date: CalendarDate;
  amountCents: number;
}

/** What a contract has charged so far, whether or not it was logged. */
export interface ContractSchedule {
  currency: string;
  startDate: CalendarDate;
  /** True for finance without any date to start from, which counts from the car's first record. */
  isStartAssumed: boolean;
  endDate: CalendarDate | null;
  monthlyCents: number | null;
  /** True once the car was bought, paid off or sold, which ends the contract without a return. */
  isPurchased: boolean;
  /** True when the car is purchased and the whole price of that is known. */
  isPurchaseComplete: boolean;
  payments: ScheduledPayment[];
  lumpSums: LumpSum[];
  /** The final payment of running finance. */
  upcomingLumpSum: LumpSum | null;
}

export interface ScheduleInput {
  profile: CarProfile;
  outcomes: CarOutcome[];
  seriesList: CostSeries[];
  /** The last day that counts: today, or the disposal date. */
  lastDate: CalendarDate;
}

interface ContractStart extends Pick<ContractSchedule, 'startDate' | 'isStartAssumed'> {
  firstPaymentDate: CalendarDate;
}

function getContractStart({ car, term, finance }: CarProfile, series?: CostSeries): ContractStart {
  if (term && !finance)
    return { startDate: term.startDate, firstPaymentDate: term.startDate, isStartAssumed: false };

  const knownDate = term?.startDate ?? car.purchaseDate;
  if (
    series &&
    (!knownDate || series.startDate <= addCalendarMonths(knownDate, MAX_DEFERRAL_MONTHS))
  ) {
    const startDate = knownDate ?? addCalendarMonths(series.startDate, -1);
    return { startDate, firstPaymentDate: series.startDate, isStartAssumed: false };
  }
  const startDate = knownDate ?? car.createdAt;
  const firstPaymentDate = finance?.endDate
    ? getFirstFinancePaymentDate({ startDate, endDate: finance.endDate })
    : addCalendarMonths(startDate, 1);
  return { startDate, firstPaymentDate, isStartAssumed: knownDate === null };
}

/** `series` supplies the earlier prices and the payment day, but not when logging was on. */
function listPayments(
  { car, term, finance }: CarProfile,
  series: CostSeries | undefined,
  firstPaymentDate: CalendarDate,
  lastDate: CalendarDate,
): ScheduledPayment[] {
  const ownership = finance ? 'financed' : 'leased';
  const profile = { car: { ...car, ownership, archived: false }, term, finance } as const;
  const contractSeries = createContractSeries(car.id, { profile, firstPaymentDate });
  if (!contractSeries) return [];
  const { dayOfMonth, earlierRules, skippedMonths } = series ?? contractSeries;
  return listOccurrences({ ...contractSeries, dayOfMonth, earlierRules }, lastDate).map(
    (payment) => ({ ...payment, isOverridden: skippedMonths.includes(getMonthKey(payment.date)) }),
  );
}

/** Returns null for a car that has and had no lease, subscription or finance. */
export function createContractSchedule(input: ScheduleInput): ContractSchedule | null {
  const { profile, outcomes, seriesList, lastDate } = input;
  const { car, term, finance } = profile;
  const contract = finance ?? term;
  if (!contract) return null;

  const { currency, endDate } = contract;
  const series = seriesList.find(({ isContractPayment }) => isContractPayment);
  const { firstPaymentDate, ...start } = getContractStart(profile, series);
  const monthlyCents = finance?.monthlyPayment ?? term?.monthlyFeeCents ?? null;
  const purchase = findBuyOut(outcomes);
  const disposal = findDisposal(outcomes);
  const isPurchased = car.ownership === 'owned' || disposal?.kind === 'sold';
  const closingDate = purchase?.date ?? car.paidOffAt ?? disposal?.date ?? null;

  // A fee is paid in advance, so none falls on the closing date.
  const stopDate = closingDate && (finance ? closingDate : addCalendarDays(closingDate, -1));
  const lastPaymentDate = stopDate && stopDate < lastDate ? stopDate : lastDate;
  // The payment day can be later in the month than the end date.
  const lastScheduledDate = endDate ? addCalendarMonths(endDate, 1) : lastPaymentDate;
  const allPayments = listPayments(profile, series, firstPaymentDate, lastScheduledDate);
  const laterPayments = allPayments.filter(({ date }) => date > lastPaymentDate);

  function getClosingSum(): LumpSum | null {
    const finalCents = car.finalPaymentCents ?? 0;
    if (!finance) {
      if (!purchase) return null;
      return {
        kind: 'buyOut',
        date: purchase.date,
        amountCents: purchase.priceCents ?? finalCents,
      };
    }
    if (disposal?.kind === 'returned') return null;
    if (closingDate && laterPayments.length > 0) {
      if (purchase?.priceCents)
        return { kind: 'buyOut', date: closingDate, amountCents: purchase.priceCents };
      const owedCents = finalCents + sumBy(laterPayments, ({ amountCents }) => amountCents);
      return { kind: 'payOff', date: closingDate, amountCents: owedCents };
    }
    const date = purchase?.date ?? endDate ?? closingDate;
    if (!date) return null;
    return { kind: 'finalPayment', date, amountCents: purchase?.priceCents ?? finalCents };
  }

  const closingSum = getClosingSum();
  const lumpSums: LumpSum[] = [];
  if (car.depositCents)
    lumpSums.push({ kind: 'deposit', date: start.startDate, amountCents: car.depositCents });
  const isClosingSumDue = closingSum !== null && (isPurchased || closingSum.date <= lastDate);
  if (isClosingSumDue && closingSum.amountCents > 0) lumpSums.push(closingSum);
  const areAllAmountsKnown = finance
    ? monthlyCents !== null && !start.isStartAssumed && (endDate ?? car.paidOffAt) !== null
    : Boolean(closingSum?.amountCents);
  return {
    ...start,
    currency,
    endDate,
    monthlyCents,
    isPurchased,
    isPurchaseComplete: isPurchased && areAllAmountsKnown,
    payments: allPayments.filter(({ date }) => date <= lastPaymentDate),
    lumpSums,
    upcomingLumpSum: closingSum?.amountCents && !isClosingSumDue ? closingSum : null,
  };
}
