import { getActiveTerm, getAllowanceStatus } from '../allowance/allowanceStatus';
import { compareDates, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { Car, CarProfile } from '../cars/car';
import { getDocumentStatus, type CarDocument } from '../documents/document';
import { getActiveFinance } from '../contracts/finance';
import { getOverrunDistance, isOverrunAccepted } from '../contracts/overrun';
import { getServiceStatus, type NextService } from '../schedules/serviceInterval';
import {
  getAttentionItemKey,
  isSnoozeActive,
  type AttentionInput,
  type AttentionItem,
} from './attentionItem';

const TERM_WARNING_DAYS = 60;
const STALE_ODOMETER_DAYS = 45;

const RANKS: Record<AttentionItem['rule'], number> = {
  documentExpired: 1,
  documentExpiring: 2,
  overrun: 3,
  termEnding: 4,
  termEnded: 4,
  staleOdometer: 5,
  financeEnded: 6,
  serviceDue: 7,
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
  if (countDaysBetween(car.odometerUpdatedAt, today) >= STALE_ODOMETER_DAYS) {
    items.push({ rule: 'staleOdometer', car, date: car.odometerUpdatedAt });
  }
  return items;
}

function listTermItems(profile: CarProfile, today: CalendarDate): AttentionItem[] {
  const term = getActiveTerm(profile);
  if (!term?.endDate || today < term.startDate) return [];
  const remainingDays = countDaysBetween(today, term.endDate);
  if (remainingDays > TERM_WARNING_DAYS) return [];
  return [
    { rule: remainingDays < 0 ? 'termEnded' : 'termEnding', car: profile.car, date: term.endDate },
  ];
}

function listFinanceItems(profile: CarProfile, today: CalendarDate): AttentionItem[] {
  const endDate = getActiveFinance(profile)?.endDate;
  if (!endDate || endDate >= today) return [];
  return [{ rule: 'financeEnded', car: profile.car, date: endDate }];
}

function listServiceItems(
  { car }: CarProfile,
  nextServices: NextService[],
  today: CalendarDate,
): AttentionItem[] {
  const nextService = nextServices.find(({ carId }) => carId === car.id);
  if (!nextService) return [];
  const status = getServiceStatus(nextService, { date: today, odometer: car.odometer });
  if (status === 'upcoming') return [];
  return [{ rule: 'serviceDue', car, nextService, date: nextService.dueDate ?? today }];
}

function getOverrunRatio(item: AttentionItem): number {
  return item.rule === 'overrun'
    ? getOverrunDistance(item.status) / item.status.term.capDistance
    : 0;
}

function compareItems(first: AttentionItem, second: AttentionItem): number {
  return (
    RANKS[first.rule] - RANKS[second.rule] ||
    getOverrunRatio(second) - getOverrunRatio(first) ||
    compareDates(first.date, second.date)
  );
}

/** Returns the highest-ranked item that is not snoozed, or null when there is none. */
export function selectAttentionItem(
  { profiles, documents, nextServices, dismissals }: AttentionInput,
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
      ...listServiceItems(profile, nextServices, today),
    ]);
  const items = [...listDocumentItems(null, documents, today), ...carItems].filter(
    (item) => !snoozedKeys.has(getAttentionItemKey(item)),
  );
  return items.sort(compareItems)[0] ?? null;
}
