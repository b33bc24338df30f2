import { getActiveTerm } from '../allowanceStatus';
import type { CalendarDate } from '../calendarDate';
import type { Car, CarProfile } from '../car';
import { isDocumentReplaced, type DocumentKind } from '../document';
import type { AttentionInput } from './attentionItem';

export interface UpcomingEvent {
  kind: DocumentKind | 'termEnd' | 'financeEnd' | 'service';
  car: Car;
  date: CalendarDate;
}

type EventCandidate = [UpcomingEvent['kind'], CalendarDate | null | undefined];

function listEventCandidates(
  profile: CarProfile,
  { documents, nextServices }: AttentionInput,
): EventCandidate[] {
  const { car, finance } = profile;
  const carDocuments = documents.filter(({ carId }) => carId === car.id);
  return [
    ...carDocuments
      .filter((document) => !isDocumentReplaced(document, carDocuments))
      .map(({ kind, expiresAt }): EventCandidate => [kind, expiresAt]),
    ['termEnd', getActiveTerm(profile)?.endDate],
    ['financeEnd', car.ownership === 'financed' ? finance?.endDate : null],
    ['service', nextServices.find(({ carId }) => carId === car.id)?.dueDate],
  ];
}

/** Returns the earliest expiry, contract end or service of an active car, from `today` on. */
export function findUpcomingEvent(
  input: AttentionInput,
  today: CalendarDate,
): UpcomingEvent | null {
  let earliestEvent: UpcomingEvent | null = null;
  for (const profile of input.profiles.filter(({ car }) => !car.archived)) {
    for (const [kind, date] of listEventCandidates(profile, input)) {
      if (!date || date < today) continue;
      if (!earliestEvent || date < earliestEvent.date)
        earliestEvent = { kind, date, car: profile.car };
    }
  }
  return earliestEvent;
}
