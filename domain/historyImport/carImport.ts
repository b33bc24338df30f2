import type { CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';
import type { Entry } from '../entries/entry';
import { inferFuel } from '../entries/fillFuel';
import type { DistanceUnit } from '../units';
import { calculateChecksum } from './checksum';
import type { ImportedEntry } from './parsedHistory';

/** An entry as it was imported. The checksum leaves out the odometer, which a unit conversion changes. */
export type EntryFingerprint = [id: string, checksum: string, odometer: number | null];

/** What one import added to one car, so that it can be undone. */
export interface CarImport {
  /** Shared by the cars of one file. */
  importId: string;
  carId: string;
  fileName: string;
  date: CalendarDate;
  /** The unit of the odometers in `entryFingerprints`. */
  unit: DistanceUnit;
  /** Stored apart from the lists, so that Settings does not read those. */
  entryCount: number;
  readingCount: number;
  /** Set when the import gave the car its price. */
  purchasePriceCents: number | null;
  /** The car's fields that were not null when the import created it. Null for an existing car. */
  createdCarFields: string[] | null;
  readingIds: string[];
  entryFingerprints: EntryFingerprint[];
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
    jobKeys: entry.jobKeys ?? [],
    receiptPath: null,
    seriesId: null,
  };
}

/** Stored fingerprints depend on these fields and their order. */
export function createEntryFingerprint(entry: Entry): EntryFingerprint {
  const { carId, type, date, amountCents, currency, note, jobKeys, seriesId, receiptPath } = entry;
  const { quantity, fuel, fullTank, missedPreviousFill, chargingLocation } = entry;
  const fill = `${quantity},${fuel},${fullTank},${missedPreviousFill},${chargingLocation}`;
  const links = `${carId},${jobKeys.join()},${seriesId},${receiptPath}`;
  const text = `${type},${date},${amountCents},${currency},${fill},${links},${note}`;
  return [entry.id, calculateChecksum(text), entry.odometer];
}

/** Returns the checksum that an import of `entry` into `car` stores. */
export function calculateImportChecksum(car: Car, entry: ImportedEntry): string {
  const [, checksum] = createEntryFingerprint(createImportedEntry('', car, entry));
  return checksum;
}

export function listFilledFields(car: Car): string[] {
  return Object.entries(car).flatMap(([field, value]) => (value === null ? [] : field));
}
