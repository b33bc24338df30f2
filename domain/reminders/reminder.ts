import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { getAllowanceStatus } from '../allowance/allowanceStatus';
import type { CarProfile } from '../cars/car';
import type { AttentionInput } from '../home/attentionItem';
import { listUpcomingEvents, type UpcomingEvent } from '../home/upcomingEvent';
import { toLocalDate, type CalendarDate } from '../calendarDate';
import type { DocumentKind } from '../documents/document';
import { getStaleDate } from '../odometer/staleReading';
import type { JobKey } from '../schedules/serviceJob';

const REMINDER_HOUR = 9;
/** The scheduler holds at most 50. Later reminders are scheduled as earlier ones pass. */
const MAX_REMINDER_COUNT = 40;

const LEAD_DAYS = {
  document: [30, 7, 1],
  term: [60, 7],
  service: [14, 0],
  estimatedService: [0],
  reading: [0],
};

/** A document's expiry, a term's end, a service's date or the day that a reading turns stale. */
export interface Deadline {
  subject: keyof typeof LEAD_DAYS;
  /** The document's ID for a document; otherwise the car's. */
  recordId: string;
  date: CalendarDate;
  /** Null for the driver's own document. */
  carName: string | null;
  documentKind?: DocumentKind;
  jobKeys?: JobKey[];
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
    case 'service': {
      const subject = event.isEstimated ? 'estimatedService' : 'service';
      return { subject, recordId: event.car.id, date, carName, jobKeys: event.jobKeys };
    }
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

/** Returns null unless the car's reading turns stale while it has a running cap. */
function findReadingDeadline(profile: CarProfile, today: CalendarDate): Deadline | null {
  const { car } = profile;
  const date = getStaleDate(car);
  if (car.archived || date < today || getAllowanceStatus(profile, date)?.phase !== 'active')
    return null;
  return { subject: 'reading', recordId: car.id, date, carName: car.name };
}

/** Returns the deadlines of the driver and of active cars from `today` on. */
export function listDeadlines(input: AttentionInput, today: CalendarDate): Deadline[] {
  return [
    ...listUpcomingEvents(input, today).map(toDeadline),
    ...input.profiles.map((profile) => findReadingDeadline(profile, today)),
  ].filter((deadline) => deadline !== null);
}

function getDeadlineKey({ subject, recordId, date }: Deadline): string {
  const movesWithReadings = subject === 'reading' || subject === 'estimatedService';
  return [subject, recordId, movesWithReadings ? '' : date].join(':');
}

/** True when a deadline was added or its date was changed, other than by a new reading. */
export function hasNewDeadline(previousDeadlines: Deadline[], deadlines: Deadline[]): boolean {
  const previousKeys = new Set(previousDeadlines.map(getDeadlineKey));
  return deadlines.some((deadline) => !previousKeys.has(getDeadlineKey(deadline)));
}

function createReminder(deadline: Deadline, leadDays: number): Reminder {
  const triggerDay = subDays(toLocalDate(deadline.date), leadDays);
  // A car can have several service dates.
  const idSuffix = deadline.jobKeys ? [deadline.date] : [];
  return {
    id: [deadline.subject, deadline.recordId, leadDays, ...idSuffix].join(':'),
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
export function parseReminderId(reminderId: string): { subject: string; recordId: string } {
  const [subject = '', recordId = ''] = reminderId.split(':');
  return { subject, recordId };
}
