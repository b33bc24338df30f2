import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import type { AttentionInput } from '../home/attentionItem';
import { listUpcomingEvents, type UpcomingEvent } from '../home/upcomingEvent';
import { toLocalDate, type CalendarDate } from '../calendarDate';
import type { DocumentKind } from '../documents/document';

const REMINDER_HOUR = 9;
/** The scheduler holds at most 50. Later reminders are scheduled as earlier ones pass. */
const MAX_REMINDER_COUNT = 40;

const LEAD_DAYS = { document: [30, 7, 1], term: [60, 7], service: [14, 0] };

/** A document's expiry, a term's end or a service's due date. */
export interface Deadline {
  subject: keyof typeof LEAD_DAYS;
  /** The document's ID for a document; otherwise the car's. */
  recordId: string;
  date: CalendarDate;
  /** Null for the driver's own document. */
  carName: string | null;
  documentKind?: DocumentKind;
}

interface Reminder {
  id: string;
  deadline: Deadline;
  leadDays: number;
  /** Epoch milliseconds. */
  triggerAt: number;
}

/** Returns null for a finance end, which has no reminder. */
function toDeadline(event: UpcomingEvent): Deadline | null {
  const carName = event.car?.name ?? null;
  const { date } = event;
  switch (event.kind) {
    case 'financeEnd':
      return null;
    case 'termEnd':
      return { subject: 'term', recordId: event.car.id, date, carName };
    case 'service':
      return { subject: 'service', recordId: event.car.id, date, carName };
    default:
      return {
        subject: 'document',
        recordId: event.documentId,
        date,
        carName,
        documentKind: event.kind,
      };
  }
}

/** Returns the deadlines of the driver and of active cars from `today` on. */
export function listDeadlines(input: AttentionInput, today: CalendarDate): Deadline[] {
  return listUpcomingEvents(input, today)
    .map(toDeadline)
    .filter((deadline) => deadline !== null);
}

function getDeadlineKey({ subject, recordId, date }: Deadline): string {
  return [subject, recordId, date].join(':');
}

/** True when a deadline was added or its date was changed. */
export function hasNewDeadline(previousDeadlines: Deadline[], deadlines: Deadline[]): boolean {
  const previousKeys = new Set(previousDeadlines.map(getDeadlineKey));
  return deadlines.some((deadline) => !previousKeys.has(getDeadlineKey(deadline)));
}

function createReminder(deadline: Deadline, leadDays: number): Reminder {
  const triggerDay = subDays(toLocalDate(deadline.date), leadDays);
  return {
    id: [deadline.subject, deadline.recordId, leadDays].join(':'),
    deadline,
    leadDays,
    triggerAt: setHours(triggerDay, REMINDER_HOUR).getTime(),
  };
}

/** Returns the nearest reminders after `now` (epoch milliseconds), each at 09:00 local time. */
export function planReminders(deadlines: Deadline[], now: number): Reminder[] {
  return deadlines
    .flatMap((deadline) =>
      LEAD_DAYS[deadline.subject].map((leadDays) => createReminder(deadline, leadDays)),
    )
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Returns the record that a press on the reminder opens. */
export function parseReminderId(reminderId: string): { documentId: string } | { carId: string } {
  const [subject, recordId = ''] = reminderId.split(':');
  return subject === 'document' ? { documentId: recordId } : { carId: recordId };
}
