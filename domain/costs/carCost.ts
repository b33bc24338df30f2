import { addCalendarMonths, type CalendarDate } from '../calendarDate';
import { countElapsedMonths } from '../contracts/termCalendar';
import type { OdometerPoint } from '../odometer/odometer';
import { findDisposal } from '../outcomes/outcome';
import { sumBy } from '../sumBy';
import { findCarValue, getValuationDate, type CarValue } from './carValue';
import {
  countSpreadMonths,
  listContractParts,
  mergePayments,
  type MonthPayments,
} from './contractParts';
import type { ContractSchedule, LumpSum, ScheduleInput } from './contractSchedule';
import {
  countCoveredMonths,
  createPart,
  type CostPart,
  type EntryTotal,
  type Money,
} from './costPart';
import {
  getFuelEndDate,
  getFuelStartDate,
  listEntryParts,
  MIN_HISTORY_MONTHS,
  type EntryHistory,
} from './entryParts';

interface CostInput extends ScheduleInput, Pick<EntryHistory, 'oneOffDates'> {
  schedule: ContractSchedule | null;
  /** Without `settlement`. */
  totals: EntryTotal[];
  monthPayments: MonthPayments[];
  /** The entry that a return logged. */
  settlement: Money | null;
  /** That of the first entry that is neither the settlement nor a payment of the contract. */
  firstEntryDate: CalendarDate | null;
  /** The odometer when the driver got the car, or else its earliest one. */
  startPoint: OdometerPoint | null;
}

export interface CurrencyCost {
  currency: string;
  totalCents: number;
  /** Null with under three months of entries and no contract. */
  monthlyCents: number | null;
  /** Not rounded, per km or mile of the car. Null without `monthlyCents` or a month of readings. */
  centsPerDistance: number | null;
  /** One per kind, largest first. */
  parts: CostPart[];
}

/** What getting the car cost: its contract, or its loss of value. */
interface Acquisition {
  parts: CostPart[];
  /** False while the price and value, if known, are left out of the figures. */
  isValueCounted: boolean;
  /** The contract's payments that count without an entry. */
  unloggedPaymentCount: number;
  /** The payment entries that are left out, because they repay a price that counts. */
  excludedPaymentCount: number;
  /** True while a lease's buy-out is in the total only, as no value offsets it. */
  isBuyOutExcluded: boolean;
  estimatedPayOff: LumpSum | null;
}

export interface CarCost extends Omit<Acquisition, 'parts'> {
  /** The main currency is first. Empty when no cost is known. */
  currencyCosts: CurrencyCost[];
  /** The day of the earliest cost that counts. */
  startDate: CalendarDate;
  /** Fractional, from `startDate` to today or to the disposal date. */
  monthCount: number;
  /** Set when the entries, or the fills among them, start later than the other costs. */
  lateEntriesDate: CalendarDate | null;
  lateFuelDate: CalendarDate | null;
  /** The date of the latest fill, set when the driver has stopped logging fills. */
  finalFillDate: CalendarDate | null;
  schedule: ContractSchedule | null;
  value: CarValue | null;
}

const NO_ACQUISITION: Acquisition = {
  parts: [],
  isValueCounted: false,
  unloggedPaymentCount: 0,
  excludedPaymentCount: 0,
  isBuyOutExcluded: false,
  estimatedPayOff: null,
};

function isPayment({ type }: EntryTotal): boolean {
  return type === 'payment';
}

/** A contract whose amounts are all known takes precedence over the price, as it includes interest. */
function calculateLostValue(input: CostInput, value: CarValue | null): Acquisition | null {
  const { purchasePriceCents, purchaseCurrency, purchaseDate } = input.profile.car;
  if (input.schedule?.isPurchaseComplete) return null;
  if (purchasePriceCents === null || !purchaseDate || value?.currency !== purchaseCurrency)
    return null;
  const loss = { amountCents: purchasePriceCents - value.amountCents, currency: value.currency };
  const valuationDate = getValuationDate(value, purchaseDate, input.lastDate);
  return {
    ...NO_ACQUISITION,
    parts: [createPart('lostValue', loss, countCoveredMonths(purchaseDate, valuationDate))],
    isValueCounted: true,
    excludedPaymentCount: sumBy(input.totals.filter(isPayment), ({ entryCount }) => entryCount),
  };
}

function calculateContractCost(input: CostInput, value: CarValue | null): Acquisition | null {
  const { schedule, settlement } = input;
  if (!schedule) return null;
  const isValueCounted = schedule.isPurchaseComplete && value?.currency === schedule.currency;
  const isBuyOutExcluded = schedule.isPurchaseComplete && !input.profile.finance && !isValueCounted;
  const disposal = findDisposal(input.outcomes);
  const isReturned = disposal?.kind === 'returned';
  const lastDate = isValueCounted
    ? getValuationDate(value, schedule.startDate, input.lastDate)
    : input.lastDate;
  const monthCount = countSpreadMonths(schedule, lastDate, isValueCounted || isReturned);
  const spending = mergePayments(schedule, input.totals.filter(isPayment), input.monthPayments);
  const parts = listContractParts(schedule, spending, monthCount).map((part) =>
    part.kind === 'buyOut' && isBuyOutExcluded ? { ...part, monthlyCents: 0 } : part,
  );
  if (settlement) parts.push(createPart('settlement', settlement, monthCount));
  if (isReturned && disposal.priceCents)
    parts.push(
      createPart('refund', { ...disposal, amountCents: -disposal.priceCents }, monthCount),
    );
  if (isValueCounted)
    parts.push(createPart(value.kind, { ...value, amountCents: -value.amountCents }, monthCount));
  const { unloggedPaymentCount, estimatedPayOff } = spending;
  return {
    parts,
    isValueCounted,
    isBuyOutExcluded,
    estimatedPayOff,
    unloggedPaymentCount,
    excludedPaymentCount: 0,
  };
}

function calculateMonthlyDistance({ profile: { car }, startPoint }: CostInput): number | null {
  if (!startPoint || car.odometer <= startPoint.odometer) return null;
  const monthCount = countElapsedMonths(startPoint.date, car.odometerUpdatedAt);
  return monthCount < 1 ? null : (car.odometer - startPoint.odometer) / monthCount;
}

function sumParts(parts: CostPart[]): Pick<CostPart, 'totalCents' | 'monthlyCents'> {
  return {
    totalCents: sumBy(parts, ({ totalCents }) => totalCents),
    monthlyCents: sumBy(parts, ({ monthlyCents }) => monthlyCents),
  };
}

/** Returns the non-zero sum of each kind in `currency`, largest first. */
function mergeParts(parts: CostPart[], currency: string): CostPart[] {
  const currencyParts = parts.filter((part) => part.currency === currency);
  return [...new Set(currencyParts.map(({ kind }) => kind))]
    .map((kind) => ({
      kind,
      currency,
      ...sumParts(currencyParts.filter((part) => part.kind === kind)),
    }))
    .filter(({ totalCents, monthlyCents }) => totalCents !== 0 || Math.round(monthlyCents) !== 0)
    .sort((first, second) => second.totalCents - first.totalCents);
}

/** Amounts in different currencies cannot be compared, so the most used currency is first. */
function listCurrencies(acquisitionParts: CostPart[], totals: EntryTotal[]): string[] {
  const sortedTotals = [...totals].sort((first, second) => second.entryCount - first.entryCount);
  return [...new Set([...acquisitionParts, ...sortedTotals].map(({ currency }) => currency))];
}

/** Entries that begin within a month of getting the car are known from that day. */
function getEntriesStartDate({
  profile,
  schedule,
  firstEntryDate,
  lastDate,
}: CostInput): CalendarDate {
  const firstDate = firstEntryDate ?? lastDate;
  const acquisitionDate = schedule?.startDate ?? profile.car.purchaseDate;
  if (!acquisitionDate || firstDate < acquisitionDate) return firstDate;
  return firstDate <= addCalendarMonths(acquisitionDate, 1) ? acquisitionDate : firstDate;
}

export function calculateCarCost(input: CostInput): CarCost {
  const { profile, schedule, lastDate } = input;
  const value = findCarValue(profile, input.outcomes);
  const acquisition = calculateLostValue(input, value) ?? calculateContractCost(input, value);
  const { parts: acquisitionParts, ...acquisitionFacts } = acquisition ?? NO_ACQUISITION;
  const totals = input.totals.filter((total) => !(acquisition && isPayment(total)));
  const history = { ...input, totals, startDate: getEntriesStartDate(input) };
  const allParts = [...acquisitionParts, ...listEntryParts(history)];

  const hasAcquisitionCost = acquisitionParts.length > 0;
  const hasMonthlyFigure =
    (schedule !== null && hasAcquisitionCost) ||
    countCoveredMonths(history.startDate, lastDate) >= MIN_HISTORY_MONTHS;
  const monthlyDistance = hasMonthlyFigure ? calculateMonthlyDistance(input) : null;
  const currencyCosts = listCurrencies(acquisitionParts, totals).map((currency) => {
    const parts = mergeParts(allParts, currency);
    const { totalCents, monthlyCents } = sumParts(parts);
    return {
      currency,
      parts,
      totalCents,
      monthlyCents: hasMonthlyFigure ? Math.round(monthlyCents) : null,
      centsPerDistance: monthlyDistance && monthlyCents / monthlyDistance,
    };
  });

  const acquisitionDate = hasAcquisitionCost
    ? (schedule?.startDate ?? profile.car.purchaseDate)
    : null;
  const areEntriesLate = acquisitionDate !== null && acquisitionDate < history.startDate;
  const startDate = areEntriesLate ? acquisitionDate : history.startDate;
  const fuelStartDate = getFuelStartDate(history);
  const [latestFillDate = null] = input.oneOffDates.fill.latestDates;
  return {
    ...acquisitionFacts,
    currencyCosts: currencyCosts.filter(({ parts }) => parts.length > 0),
    startDate,
    monthCount: Math.max(0, countElapsedMonths(startDate, lastDate)),
    lateEntriesDate: areEntriesLate ? input.firstEntryDate : null,
    lateFuelDate: fuelStartDate > history.startDate ? fuelStartDate : null,
    finalFillDate: getFuelEndDate(history) < lastDate ? latestFillDate : null,
    schedule,
    value,
  };
}

/** True when the insurance or tax paid covers over a month more than `monthCount`. */
export function hasPrepaidPremium({ currencyCosts, monthCount }: CarCost): boolean {
  return currencyCosts
    .filter(({ monthlyCents }) => monthlyCents !== null)
    .flatMap(({ parts }) => parts.filter(({ kind }) => kind === 'insurance' || kind === 'tax'))
    .some(({ totalCents, monthlyCents }) => totalCents > monthlyCents * (monthCount + 1));
}
