import type { CalendarDate } from '../calendarDate';
import type { CarProfile, Term } from '../cars/car';
import { toReceiptAttachment, type Attachment } from '../documents/attachment';
import type { Entry } from '../entries/entry';
import type { OdometerPoint } from '../odometer/odometer';
import type { JobForecast } from '../schedules/jobForecast';

/** Together these bound the HTML, which is one string in memory. */
export const MAX_REPORT_PHOTO_COUNT = 30;
export const MAX_REPORT_PHOTO_BYTES = 8_000_000;

export const NOTE_SCOPES = ['none', 'withoutJobs', 'all'] as const;

export interface ReportOptions {
  includesPrices: boolean;
  includesReceipts: boolean;
  /** The services whose note is printed. */
  noteScope: (typeof NOTE_SCOPES)[number];
}

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  includesPrices: false,
  includesReceipts: false,
  noteScope: 'withoutJobs',
};

export interface HandBack {
  date: CalendarDate;
  /** Its `capDistance` is the total up to the return, also for a monthly subscription. */
  term: Term;
  finalPoint: OdometerPoint;
  conditionFiles: Attachment[];
}

/** The content of a service history, or of a hand-back record when `handBack` is set. */
export interface CarReport {
  profile: CarProfile;
  today: CalendarDate;
  /** Latest first. */
  services: Entry[];
  /** A sample that includes the earliest and the latest point, earliest first. */
  points: OdometerPoint[];
  forecasts: JobForecast[];
  inspectionDate: CalendarDate | null;
  handBack: HandBack | null;
}

export function getPrintedNote(
  { note, jobKeys }: Entry,
  { noteScope }: ReportOptions,
): string | null {
  const isPrinted = noteScope === 'all' || (noteScope === 'withoutJobs' && jobKeys.length === 0);
  return isPrinted ? note : null;
}

/** Lists the appendix's photos by priority: the car's condition, then the latest receipts. */
export function listPhotoPaths(
  { handBack, services }: CarReport,
  options: ReportOptions,
): string[] {
  const receipts = services.flatMap(({ receiptPath }) =>
    options.includesReceipts && receiptPath ? toReceiptAttachment(receiptPath) : [],
  );
  return [...(handBack?.conditionFiles ?? []), ...receipts]
    .filter(({ mime }) => mime === 'image/jpeg')
    .map(({ path }) => path);
}
