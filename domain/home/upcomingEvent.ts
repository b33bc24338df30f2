import { getActiveTerm } from '../allowance/allowanceStatus';
import { compareDates, type CalendarDate } from '../calendarDate';
import type { Car, CarProfile } from '../cars/car';
import { isDocumentActive, type CarDocument, type DocumentKind } from '../documents/document';
import { getActiveFinance } from '../contracts/finance';
import type { AttentionInput } from './attentionItem';

type EventSubject =
  | { kind: DocumentKind; documentId: string; title: string | null; car: Car | null }
  | { kind: 'termEnd' | 'financeEnd' | 'service'; car: Car };

export type UpcomingEvent = EventSubject & { date: CalendarDate };

/** A null `car` lists the expiries of the driver's own documents. */
function listExpiries(car: Car | null, documents: CarDocument[]): UpcomingEvent[] {
  return documents
    .filter((document) => document.carId === (car?.id ?? null) && isDocumentActive(document))
    .flatMap(({ id, kind, title, expiresAt }) =>
      expiresAt === null ? [] : { kind, documentId: id, title, car, date: expiresAt },
    );
}

function listCarEvents(
  profile: CarProfile,
  { documents, nextServices }: AttentionInput,
): UpcomingEvent[] {
  const { car } = profile;
  const events = listExpiries(car, documents);
  const termEndDate = getActiveTerm(profile)?.endDate;
  if (termEndDate) events.push({ kind: 'termEnd', car, date: termEndDate });
  const financeEndDate = getActiveFinance(profile)?.endDate;
  if (financeEndDate) events.push({ kind: 'financeEnd', car, date: financeEndDate });
  const serviceDate = nextServices.find(({ carId }) => carId === car.id)?.dueDate;
  if (serviceDate) events.push({ kind: 'service', car, date: serviceDate });
  return events;
}

/** Lists the events of the driver's documents and of active cars, from `today` on. */
export function listUpcomingEvents(input: AttentionInput, today: CalendarDate): UpcomingEvent[] {
  const carEvents = input.profiles
    .filter(({ car }) => !car.archived)
    .flatMap((profile) => listCarEvents(profile, input));
  return [...listExpiries(null, input.documents), ...carEvents].filter(({ date }) => date >= today);
}

/** Returns the earliest upcoming event. */
export function findUpcomingEvent(
  input: AttentionInput,
  today: CalendarDate,
): UpcomingEvent | null {
  const events = listUpcomingEvents(input, today);
  return events.sort((first, second) => compareDates(first.date, second.date))[0] ?? null;
}
