import type { AllowanceStatus } from '../allowance/allowanceStatus';
import { countDaysBetween, type CalendarDate } from '../calendarDate';
import type { Car, CarProfile } from '../cars/car';
import type { Money } from '../costs/costPart';
import type { CarDocument } from '../documents/document';
import type { JobForecast, ServiceSchedule } from '../schedules/jobForecast';

export const SNOOZE_DAYS = 7;

interface DocumentItemDetail {
  rule: 'documentExpired' | 'documentExpiring';
  document: CarDocument;
  /** Null for the driver's own document. */
  car: Car | null;
}

type CarItemDetail =
  | { rule: 'overrun'; status: AllowanceStatus }
  | { rule: 'termEnding' | 'termEnded' | 'financeEnded'; finalPayment?: Money }
  | { rule: 'staleOdometer' | 'serviceReading' }
  | { rule: 'serviceDue'; forecast: JobForecast };

export type AttentionItem = (DocumentItemDetail | (CarItemDetail & { car: Car })) & {
  /** The expiry, end or due date; for an item that asks for a reading, the date of the last one. */
  date: CalendarDate;
};

/** Hides an item on the days before `until`. */
export interface Dismissal {
  itemKey: string;
  /** Null for an item about the driver's own document. */
  carId: string | null;
  until: CalendarDate;
}

export interface AttentionInput {
  profiles: CarProfile[];
  documents: CarDocument[];
  serviceSchedules: ServiceSchedule[];
  dismissals: Dismissal[];
}

/** The key holds the rule, the record and its due value, so a snooze never hides a later item. */
export function getAttentionItemKey(item: AttentionItem): string {
  if (item.rule === 'serviceDue') {
    const { job, status, dueDate, dueOdometer } = item.forecast;
    const rule = status === 'overdue' ? 'serviceOverdue' : item.rule;
    return [rule, job.id, dueDate, dueOdometer].join(':');
  }
  const isOverCap = item.rule === 'overrun' && item.status.remainingDistance < 0;
  const recordId = 'document' in item ? item.document.id : item.car.id;
  return [isOverCap ? 'overCap' : item.rule, recordId, item.date].join(':');
}

/** A snooze that was set after `today`, by a wrong clock, hides nothing. */
export function isSnoozeActive({ until }: Dismissal, today: CalendarDate): boolean {
  const remainingDays = countDaysBetween(today, until);
  return remainingDays > 0 && remainingDays <= SNOOZE_DAYS;
}
