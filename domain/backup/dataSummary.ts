import { getLatestDate, type CalendarDate } from '../calendarDate';
import type { BackupRecords } from './backup';

/** The figures by which a user compares a backup with the stored data. */
export interface DataSummary {
  carCount: number;
  entryCount: number;
  documentCount: number;
  receiptCount: number;
  latestEntryDate: CalendarDate | null;
}

export function summarizeRecords({ cars, entries, documents }: BackupRecords): DataSummary {
  const entryDates = entries.map(({ date }) => date);
  return {
    carCount: cars.length,
    entryCount: entries.length,
    documentCount: documents.length,
    receiptCount: entries.filter(({ receiptPath }) => receiptPath !== null).length,
    latestEntryDate: entryDates.length > 0 ? getLatestDate(entryDates) : null,
  };
}

/** Every record belongs to a car, except the driver's own documents. */
export function hasRecords({ carCount, documentCount }: DataSummary): boolean {
  return carCount > 0 || documentCount > 0;
}
