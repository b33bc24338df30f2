import { getActiveTerm } from '../allowance/allowanceStatus';
import { compareDates, type CalendarDate } from '../calendarDate';
import type { Car, CarProfile } from '../cars/car';
import { isDocumentReplaced, type DocumentKind } from '../documents/document';
import { getActiveFinance } from '../contracts/finance';
import type { AttentionInput } from './attentionItem';

type EventSubject =
  { kind: DocumentKind; documentId: string } | { kind: 'termEnd' | 'financeEnd' | 'service' };

export type UpcomingEvent = EventSubject & { car: Car; date: CalendarDate };

function listCarEvents(
  profile: CarProfile,
  { documents, nextServices }: AttentionInput,
): UpcomingEvent[] {
  const { car } = profile;
  const events: UpcomingEvent[] = [];
  const carDocuments = documents.filter(({ carId }) => carId === car.id);
  for (const document of carDocuments) {
    if (document.expiresAt === null || isDocumentReplaced(document, carDocuments)) continue;
    events.push({ kind: document.kind, documentId: document.id, car, date: document.expiresAt });
  }
  const termEndDate = getActiveTerm(profile)?.endDate;
  if (termEndDate) events.push({ kind: 'termEnd', car, date: termEndDate });
  const financeEndDate = getActiveFinance(profile)?.endDate;
  if (financeEndDate) events.push({ kind: 'financeEnd', car, date: financeEndDate });
  const serviceDate = nextServices.find(({ carId }) => carId === car.id)?.dueDate;
  if (serviceDate) events.push({ kind: 'service', car, date: serviceDate });
  return events;
}

/** Lists the expiries, contract ends and services of active cars, from `today` on. */
export function listUpcomingEvents(input: AttentionInput, today: CalendarDate): UpcomingEvent[] {
  return input.profiles
    .filter(({ car }) => !car.archived)
    .flatMap((profile) => listCarEvents(profile, input))
    .filter(({ date }) => date >= today);
}

/** Returns the earliest upcoming event. */
export function findUpcomingEvent(
  input: AttentionInput,
  today: CalendarDate,
): UpcomingEvent | null {
  const events = listUpcomingEvents(input, today);
  return events.sort((first, second) => compareDates(first.date, second.date))[0] ?? null;
}
