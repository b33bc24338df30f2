import type { Car } from '../cars/car';
import type { Entry } from '../entries/entry';
import { convertDistance, type DistanceUnit } from '../units';
import type { CarImport, EntryFingerprint } from './carImport';
import { calculateChecksum } from './checksum';

/** Stored fingerprints depend on this list and its order. */
const CHECKSUM_FIELDS = [
  'carId',
  'type',
  'date',
  'amountCents',
  'currency',
  'quantity',
  'fuel',
  'fullTank',
  'missedPreviousFill',
  'chargingLocation',
  'jobKeys',
  'seriesId',
  'receiptPath',
  'note',
] as const;

export function createEntryFingerprint(entry: Entry): EntryFingerprint {
  const checksum = calculateChecksum(CHECKSUM_FIELDS.map((field) => entry[field]).join());
  return [entry.id, checksum, entry.odometer];
}

/** Counts the imported entries that still exist and have changed. `carUnit` is the car's unit today. */
export function countEditedEntries(
  { entryFingerprints, unit }: CarImport,
  entriesById: Map<string, Entry>,
  carUnit: DistanceUnit,
): number {
  return entryFingerprints.filter(([id, importedChecksum, importedOdometer]) => {
    const entry = entriesById.get(id);
    if (!entry) return false;
    const [, checksum, odometer] = createEntryFingerprint(entry);
    const expectedOdometer =
      importedOdometer && Math.round(convertDistance(importedOdometer, unit, carUnit));
    return checksum !== importedChecksum || odometer !== expectedOdometer;
  }).length;
}

export function listFilledFields(car: Car): string[] {
  return Object.entries(car).flatMap(([field, value]) => (value === null ? [] : field));
}
