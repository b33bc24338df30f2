import type { TFunction } from 'i18next';
import type { CalendarDate } from '@/domain/calendarDate';
import {
  getDocumentStatus,
  type CarDocument,
  type DocumentKind,
} from '@/domain/documents/document';
import type { DateFormatters } from '../dateFormat';

const COUNTED_STATUSES = ['expired', 'expiring', 'valid', 'replaced', 'retired'] as const;

export function getDocumentTitle({ title, kind }: CarDocument, t: TFunction): string {
  return title ?? t(`documentKinds.${kind}`);
}

/** Distinguishes documents of one kind: "GAP cover (until 8 Jan 2029)". */
export function describeDocument(
  document: CarDocument,
  t: TFunction,
  { formatCalendarDate }: DateFormatters,
): string {
  const { expiresAt, addedAt } = document;
  return t(expiresAt ? 'documents.titleUntil' : 'documents.titleAdded', {
    title: getDocumentTitle(document, t),
    date: formatCalendarDate(expiresAt ?? addedAt, 'dayMonthYear'),
  });
}

/** Returns the subject of a sentence: "Clio insurance", "Road tax for Clio" or "Your driving licence". */
export function formatDocumentSubject(
  { kind, title }: { kind: DocumentKind; title?: string | null },
  carName: string | null,
  t: TFunction,
): string {
  if (carName === null)
    return title ?? t('documents.subject.ofDriver', { document: t(`home.events.${kind}`) });
  if (title) return t('documents.subject.titled', { title, car: carName });
  return t('documents.subject.ofCar', {
    document: t(`documents.subject.kinds.${kind}`),
    car: carName,
  });
}

/** Returns "2 stored, all valid" or "2 stored, 1 valid, 1 replaced". `documents` is not empty. */
export function describeDocumentCounts(
  documents: CarDocument[],
  today: CalendarDate,
  t: TFunction,
): string {
  const stored = t('documents.counts.stored', { count: documents.length });
  const statuses = documents
    .map((document) => getDocumentStatus(document, today))
    .map((status) => (status === 'noExpiry' ? 'valid' : status));
  if (statuses.every((status) => status === 'valid'))
    return `${stored}, ${t('documents.counts.allValid', { count: documents.length })}`;
  const counts = COUNTED_STATUSES.flatMap((countedStatus) => {
    const count = statuses.filter((status) => status === countedStatus).length;
    return count > 0 ? t(`documents.counts.${countedStatus}`, { count }) : [];
  });
  return [stored, ...counts].join(', ');
}
