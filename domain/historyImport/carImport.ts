import type { CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';
import { ENTRY_DEFAULTS, type Entry } from '../entries/entry';
import { inferFuel } from '../entries/fillFuel';
import type { ImportedEntry } from './parsedHistory';

/** What identified an imported entry before its first edit, so that a later import recognises it. */
export interface OriginalEntry extends Pick<Entry, 'date' | 'type' | 'amountCents' | 'currency'> {
  entryId: string;
}

/** What one import added to one car, so that it can be undone. */
export interface CarImport {
  /** Shared by the cars of one file. */
  importId: string;
  carId: string;
  fileName: string;
  date: CalendarDate;
  /** Each imported entry has the ID `<entryIdPrefix>:<index>`. May be empty if `entryCount` is 0. */
  entryIdPrefix: string;
  entryCount: number;
  readingCount: number;
  /** Set when the import gave the car its price. */
  purchasePriceCents: number | null;
  /** The car's fields that were not null when the import created it. Null for an existing car. */
  createdCarFields: string[] | null;
  readingIds: string[];
}

/** The user's answers for the files that share a header, by question key. */
export interface RememberedAnswers {
  headerKey: string;
  answers: Record<string, string>;
}

export function createImportedEntry(id: string, car: Car, entry: ImportedEntry): Entry {
  const { type, date, amountCents, currency, odometer, quantity, quantityUnit, note } = entry;
  return {
    id,
    carId: car.id,
    type,
    date,
    amountCents,
    currency,
    odometer,
    quantity,
    quantityUnit,
    note,
    fuel: entry.fuel ?? (quantityUnit && inferFuel(car.fuelType, quantityUnit)),
    fullTank: entry.fullTank,
    missedPreviousFill: entry.missedPreviousFill,
    chargingLocation: entry.chargingLocation ?? null,
    unitPrice: entry.unitPrice ?? null,
    jobKeys: entry.jobKeys ?? ENTRY_DEFAULTS.jobKeys,
    receiptPath: null,
    seriesId: null,
  };
}

export function listFilledFields(car: Car): string[] {
  return Object.entries(car).flatMap(([field, value]) => (value === null ? [] : field));
}
