import { addCalendarMonths, toCalendarDate, type CalendarDate } from '../calendarDate';

export const BACKUP_CHOICES = ['snapshot', 'export', 'none'] as const;
export type BackupChoice = (typeof BACKUP_CHOICES)[number];

/** The number of entries and readings from which Home asks for a `BackupChoice`. */
export const MIN_RECORD_COUNT_FOR_PROMPT = 5;
const EXPORT_REMINDER_MONTHS = 6;

export const FILE_KINDS = ['document', 'receipt', 'carPhoto'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** The backup archive that this database keeps in the directory that the system backs up. */
export interface Snapshot {
  path: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** The revision that the archive holds; null when another database wrote it. */
  revision: number | null;
  /** The stored files that the archive lacks. */
  omittedCounts: Record<FileKind, number>;
}

/** Belongs to one database: no backup holds it, and no restore replaces it. */
export interface BackupState {
  /** Null until the driver chooses. */
  choice: BackupChoice | null;
  /** The instant of the choice or of the last export, whichever happened later. */
  reminderStartAt: number | null;
  /** Increases with every change to the records or settings. */
  revision: number;
  exportedRevision: number | null;
  snapshot: Snapshot | null;
  /** An archive of this database that is not recorded as `snapshot` yet, or not any longer. */
  disposablePath: string | null;
}

/** A snapshot with a future date is renewed too, so that a wrong clock cannot suspend renewal. */
export function isSnapshotOutdated(
  snapshot: Snapshot,
  revision: number,
  today: CalendarDate,
): boolean {
  return snapshot.revision !== revision && toCalendarDate(snapshot.createdAt) !== today;
}

/** A start more than one period after `today` was set by a wrong clock, and is due as well. */
export function isExportReminderDue(state: BackupState, today: CalendarDate): boolean {
  const { choice, reminderStartAt, revision, exportedRevision } = state;
  if (choice !== 'export' || reminderStartAt === null || revision === exportedRevision)
    return false;
  const startDate = toCalendarDate(reminderStartAt);
  return (
    addCalendarMonths(startDate, EXPORT_REMINDER_MONTHS) <= today ||
    addCalendarMonths(today, EXPORT_REMINDER_MONTHS) < startDate
  );
}
