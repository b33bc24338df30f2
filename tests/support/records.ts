import { entryColumns, selectEntry } from '@/database/entries';
import { entries } from '@/database/schema';
import { addCarOnDate } from '@/dev/scenarios/drafts';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CarDraft } from '@/domain/cars/car';
import { ENTRY_DEFAULTS, type Entry } from '@/domain/entries/entry';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import { getToday, type AppContext } from '@/operations/appContext';
import { writeEntry } from '@/operations/entries/saveEntry';

/** Stores an owned petrol car named Clio at 0 km, added today. Returns its ID. */
export function createTestCar(
  context: AppContext,
  {
    createdAt = getToday(context),
    ...overrides
  }: Partial<CarDraft> & { createdAt?: CalendarDate } = {},
): string {
  return addCarOnDate(context, createdAt, overrides);
}

/** Returns an entry that is not stored; by default a full fill of €50 dated today. */
export function buildTestEntry(
  context: AppContext,
  carId: string,
  overrides: Partial<Entry> = {},
): Entry {
  const type = overrides.type ?? 'fill';
  return {
    ...ENTRY_DEFAULTS,
    id: context.generateId(),
    carId,
    type,
    date: getToday(context),
    amountCents: 5_000,
    currency: 'EUR',
    quantityUnit: type === 'fill' ? getQuantityUnit(overrides.fuel ?? 'petrol') : null,
    fullTank: type === 'fill',
    ...overrides,
  };
}

/** Stores the entry of `buildTestEntry`, and confirms its odometer if that is implausible. */
export function createTestEntry(
  context: AppContext,
  carId: string,
  overrides: Partial<Entry> = {},
): Entry {
  const entry = buildTestEntry(context, carId, overrides);
  writeEntry(context, entry, 'confirm');
  return selectEntry(context.database, entry.id) ?? entry;
}

export function listStoredEntries({ database }: AppContext): Entry[] {
  return database.select(entryColumns).from(entries).orderBy(entries.date).all();
}
