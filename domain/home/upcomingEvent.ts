import { getActiveTerm } from '../allowance/allowanceStatus';
import { compareDates, type CalendarDate } from '../calendarDate';
import type { Car, CarProfile } from '../cars/car';
import { isDocumentActive, type CarDocument, type DocumentKind } from '../documents/document';
import { getActiveFinance } from '../contracts/finance';
import { isJobDue, listCarForecasts, type JobForecast } from '../schedules/jobForecast';
import type { JobKey } from '../schedules/serviceJob';
import type { AttentionInput } from './attentionItem';

type EventSubject =
  | { kind: DocumentKind; documentId: string; title: string | null; car: Car | null }
  | { kind: 'termEnd' | 'financeEnd'; car: Car }
  | { kind: 'service'; car: Car; jobKeys: JobKey[]; isEstimated: boolean };

export type UpcomingEvent = EventSubject & { date: CalendarDate };

/** A job by distance alone, on a car without a pace. */
export interface UndatedService {
  kind: 'undatedService';
  car: Car;
  forecast: JobForecast;
  date: null;
}

/** A null `car` lists the expiries of the driver's own documents. */
function listExpiries(car: Car | null, documents: CarDocument[]): UpcomingEvent[] {
  return documents
    .filter((document) => document.carId === (car?.id ?? null) && isDocumentActive(document))
    .flatMap(({ id, kind, title, expiresAt }) =>
      expiresAt === null ? [] : { kind, documentId: id, title, car, date: expiresAt },
    );
}

/** Jobs with the same date share an event, and so a reminder. */
function listServiceEvents(
  car: Car,
  forecasts: JobForecast[],
  dateField: 'dueDate' | 'estimatedDate',
): UpcomingEvent[] {
  const dates = new Set(forecasts.flatMap((forecast) => forecast[dateField] ?? []));
  return [...dates].map((date) => ({
    kind: 'service',
    car,
    date,
    jobKeys: forecasts
      .filter((forecast) => forecast[dateField] === date)
      .map(({ job }) => job.jobKey),
    isEstimated: dateField === 'estimatedDate',
  }));
}

function listCarEvents(
  profile: CarProfile,
  { documents, serviceSchedules }: AttentionInput,
): UpcomingEvent[] {
  const { car } = profile;
  const events = listExpiries(car, documents);
  const termEndDate = getActiveTerm(profile)?.endDate;
  if (termEndDate) events.push({ kind: 'termEnd', car, date: termEndDate });
  const financeEndDate = getActiveFinance(profile)?.endDate;
  if (financeEndDate) events.push({ kind: 'financeEnd', car, date: financeEndDate });
  const forecasts = listCarForecasts(serviceSchedules, car.id);
  return [
    ...events,
    ...listServiceEvents(car, forecasts, 'dueDate'),
    ...listServiceEvents(car, forecasts, 'estimatedDate'),
  ];
}

/** Lists the events of the driver's documents and of active cars, from `today` on. */
export function listUpcomingEvents(input: AttentionInput, today: CalendarDate): UpcomingEvent[] {
  const carEvents = input.profiles
    .filter(({ car }) => !car.archived)
    .flatMap((profile) => listCarEvents(profile, input));
  return [...listExpiries(null, input.documents), ...carEvents].filter(({ date }) => date >= today);
}

function findUndatedService({ profiles, serviceSchedules }: AttentionInput): UndatedService | null {
  for (const { car } of profiles) {
    const forecast = listCarForecasts(serviceSchedules, car.id).find((item) => !isJobDue(item));
    if (forecast && !car.archived) return { kind: 'undatedService', car, forecast, date: null };
  }
  return null;
}

/** Returns the earliest upcoming event or, when there is none, a job without a date. */
export function findUpcomingEvent(
  input: AttentionInput,
  today: CalendarDate,
): UpcomingEvent | UndatedService | null {
  const events = listUpcomingEvents(input, today);
  events.sort((first, second) => compareDates(first.date, second.date));
  return events[0] ?? findUndatedService(input);
}
