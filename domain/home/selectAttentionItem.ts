import { getAllowanceStatus } from '../allowance/allowanceStatus';
import { compareDates, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { Car, CarProfile } from '../cars/car';
import { getDocumentStatus, type CarDocument } from '../documents/document';
import { findEndingTermDate } from '../contracts/endingTerm';
import type { Money } from '../costs/costPart';
import { getActiveFinance } from '../contracts/finance';
import { getOverrunDistance, isOverrunAccepted } from '../contracts/overrun';
import { isReadingStale } from '../odometer/staleReading';
import { compareForecasts, isJobDue, type ServiceSchedule } from '../schedules/jobForecast';
import {
  getAttentionItemKey,
  isSnoozeActive,
  type AttentionInput,
  type AttentionItem,
} from './attentionItem';

const SERVICE_READING_DAYS = 90;

const RANKS: Record<AttentionItem['rule'], number> = {
  documentExpired: 1,
  documentExpiring: 2,
  overrun: 3,
  termEnding: 4,
  termEnded: 4,
  staleOdometer: 5,
  financeEnded: 6,
  serviceDue: 7,
  serviceReading: 8,
};

/** A null `car` lists the items of the driver's own documents. */
function listDocumentItems(
  car: Car | null,
  documents: CarDocument[],
  today: CalendarDate,
): AttentionItem[] {
  const ownerDocuments = documents.filter(({ carId }) => carId === (car?.id ?? null));
  return ownerDocuments.flatMap((document) => {
    const status = getDocumentStatus(document, today);
    if (document.expiresAt === null || (status !== 'expired' && status !== 'expiring')) return [];
    const rule = status === 'expired' ? 'documentExpired' : 'documentExpiring';
    return [{ rule, car, document, date: document.expiresAt }];
  });
}

function listAllowanceItems(profile: CarProfile, today: CalendarDate): AttentionItem[] {
  const status = getAllowanceStatus(profile, today);
  if (status?.phase !== 'active') return [];
  const { car } = profile;
  const items: AttentionItem[] = [];
  if (getOverrunDistance(status) > 0 && !isOverrunAccepted(status, today)) {
    items.push({ rule: 'overrun', car, status, date: status.term.endDate });
  }
  if (isReadingStale(car, today)) {
    items.push({ rule: 'staleOdometer', car, date: car.odometerUpdatedAt });
  }
  return items;
}

function getFinalPayment({ car, term, finance }: CarProfile): Money | undefined {
  const currency = (finance ?? term)?.currency;
  if (!car.finalPaymentCents || !currency) return undefined;
  return { amountCents: car.finalPaymentCents, currency };
}

function listTermItems(profile: CarProfile, today: CalendarDate): AttentionItem[] {
  const date = findEndingTermDate(profile, today);
  if (!date) return [];
  const rule = date < today ? 'termEnded' : 'termEnding';
  return [{ rule, car: profile.car, date, finalPayment: getFinalPayment(profile) }];
}

function listFinanceItems(profile: CarProfile, today: CalendarDate): AttentionItem[] {
  const endDate = getActiveFinance(profile)?.endDate;
  if (!endDate || endDate >= today) return [];
  return [
    {
      rule: 'financeEnded',
      car: profile.car,
      date: endDate,
      finalPayment: getFinalPayment(profile),
    },
  ];
}

/** Without a pace, only a reading shows that a job by distance is due. A running cap asks sooner. */
function needsServiceReading(
  profile: CarProfile,
  { estimatedOdometer, forecasts }: ServiceSchedule,
  today: CalendarDate,
): boolean {
  return (
    estimatedOdometer === null &&
    forecasts.some(({ dueOdometer }) => dueOdometer !== null) &&
    countDaysBetween(profile.car.odometerUpdatedAt, today) >= SERVICE_READING_DAYS &&
    getAllowanceStatus(profile, today)?.phase !== 'active'
  );
}

function listServiceItems(
  profile: CarProfile,
  schedules: ServiceSchedule[],
  today: CalendarDate,
): AttentionItem[] {
  const { car } = profile;
  const schedule = schedules.find(({ carId }) => carId === car.id);
  if (!schedule) return [];
  const items = schedule.forecasts.filter(isJobDue).map((forecast): AttentionItem => ({
    rule: 'serviceDue',
    car,
    forecast,
    date: forecast.dueDate ?? today,
  }));
  if (needsServiceReading(profile, schedule, today)) {
    items.push({ rule: 'serviceReading', car, date: car.odometerUpdatedAt });
  }
  return items;
}

function getOverrunRatio(item: AttentionItem): number {
  return item.rule === 'overrun'
    ? getOverrunDistance(item.status) / item.status.term.capDistance
    : 0;
}

function compareItems(first: AttentionItem, second: AttentionItem): number {
  if (first.rule === 'serviceDue' && second.rule === 'serviceDue')
    return compareForecasts(first.forecast, second.forecast);
  return (
    RANKS[first.rule] - RANKS[second.rule] ||
    getOverrunRatio(second) - getOverrunRatio(first) ||
    compareDates(first.date, second.date)
  );
}

/** Returns the highest-ranked item that is not snoozed, or null when there is none. */
export function selectAttentionItem(
  { profiles, documents, serviceSchedules, dismissals }: AttentionInput,
  today: CalendarDate,
): AttentionItem | null {
  const snoozedKeys = new Set(
    dismissals
      .filter((dismissal) => isSnoozeActive(dismissal, today))
      .map(({ itemKey }) => itemKey),
  );
  const carItems = profiles
    .filter(({ car }) => !car.archived)
    .flatMap((profile) => [
      ...listDocumentItems(profile.car, documents, today),
      ...listAllowanceItems(profile, today),
      ...listTermItems(profile, today),
      ...listFinanceItems(profile, today),
      ...listServiceItems(profile, serviceSchedules, today),
    ]);
  const items = [...listDocumentItems(null, documents, today), ...carItems].filter(
    (item) => !snoozedKeys.has(getAttentionItemKey(item)),
  );
  return items.sort(compareItems)[0] ?? null;
}
