import type { CalendarDate } from '../calendarDate';
import { compareExpiries, isPolicyKind, type CarDocument, type DocumentKind } from './document';
import { parsePhoneNumber, type PhoneNumber } from './phoneNumber';

export type Policy = CarDocument & { kind: 'insurance' | 'breakdown' };

interface RoadsideDocuments {
  /** Insurance, then breakdown cover. The screen opens on the first. */
  policies: Policy[];
  registration: CarDocument | null;
  licence: CarDocument | null;
}

export interface Assistance {
  policy: Policy;
  phoneNumber: PhoneNumber;
}

export function hasExpired({ expiresAt }: CarDocument, today: CalendarDate): boolean {
  return expiresAt !== null && expiresAt < today;
}

/** A renewed policy still covers the days up to its expiry, which its successor may not. */
function isListed(document: CarDocument, today: CalendarDate): boolean {
  if (document.replacedById === null) return !document.isRetired;
  return isPolicyKind(document.kind) && document.expiresAt !== null && !hasExpired(document, today);
}

/**
 * Chooses among the documents of the car and of the driver. Within a kind, unexpired documents come
 * first by earliest expiry, then expired ones by latest.
 */
export function findRoadsideDocuments(
  carId: string,
  documents: CarDocument[],
  today: CalendarDate,
): RoadsideDocuments {
  const candidates = documents
    .filter((document) => document.carId === carId || document.carId === null)
    .filter((document) => isListed(document, today))
    .sort(compareExpiries);
  const orderedDocuments = [
    ...candidates.filter((document) => !hasExpired(document, today)),
    ...candidates.filter((document) => hasExpired(document, today)).reverse(),
  ];
  const listKind = (kind: DocumentKind): CarDocument[] =>
    orderedDocuments.filter((document) => document.kind === kind);
  const isPolicy = (document: CarDocument): document is Policy => isPolicyKind(document.kind);
  return {
    policies: [...listKind('insurance'), ...listKind('breakdown')].filter(isPolicy),
    registration: listKind('registration')[0] ?? null,
    licence: listKind('licence')[0] ?? null,
  };
}

/** Returns the number of `selectedPolicy`, or else the first among the unexpired `policies`. */
export function findAssistance(
  selectedPolicy: Policy,
  policies: Policy[],
  today: CalendarDate,
): Assistance | null {
  const unexpiredPolicies = policies.filter((policy) => !hasExpired(policy, today));
  for (const policy of [selectedPolicy, ...unexpiredPolicies]) {
    const phoneNumber = parsePhoneNumber(policy.assistancePhone ?? '');
    if (phoneNumber) return { policy, phoneNumber };
  }
  return null;
}
