import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getMonthKey, type CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import { getCustomJobName } from '@/domain/schedules/serviceJob';
import { normalizeSearchText } from '@/domain/searchText';
import type { Database } from './connection';
import { insertRows } from './insertRows';
import type { Parameter } from './preparedQuery';
import { entries } from './schema';

const {
  month: _month,
  noteSearchText: _noteSearchText,
  ...recordColumns
} = getTableColumns(entries);

/** The selection that yields an `Entry`. */
export const entryColumns = recordColumns;

/**
 * Excludes the entries after `today` that a series generated, which requires a wrong clock. They are
 * hidden until due and not deleted, because it may be the current date that is wrong.
 */
export function matchVisibleEntries(today: Parameter<CalendarDate>): SQL {
  // The user typed the first entry of every series other than a contract's.
  const startsSeries = sql`exists (
    select 1 from cost_series
    where id = ${entries.seriesId} and start_date = ${entries.date} and not is_contract_payment)`;
  return sql`(${entries.seriesId} is null or ${entries.date} <= ${today} or ${startsSeries})`;
}

export function toEntryRow(entry: Entry): typeof entries.$inferSelect {
  const typedText = [entry.note, ...entry.jobKeys.map(getCustomJobName)].filter(Boolean).join(' ');
  // Copying this many properties with a spread took a seventh of a bulk insert's time.
  return {
    id: entry.id,
    carId: entry.carId,
    type: entry.type,
    date: entry.date,
    amountCents: entry.amountCents,
    currency: entry.currency,
    odometer: entry.odometer,
    quantity: entry.quantity,
    quantityUnit: entry.quantityUnit,
    fuel: entry.fuel,
    chargingLocation: entry.chargingLocation,
    unitPrice: entry.unitPrice,
    fullTank: entry.fullTank,
    missedPreviousFill: entry.missedPreviousFill,
    note: entry.note,
    receiptPath: entry.receiptPath,
    seriesId: entry.seriesId,
    jobKeys: entry.jobKeys,
    month: getMonthKey(entry.date),
    noteSearchText: typedText ? normalizeSearchText(typedText) : null,
  };
}

export function selectEntry(database: Database, entryId: string): Entry | null {
  return database.select(entryColumns).from(entries).where(eq(entries.id, entryId)).get() ?? null;
}

export function upsertEntry(database: Database, entry: Entry): void {
  const row = toEntryRow(entry);
  database.insert(entries).values(row).onConflictDoUpdate({ target: entries.id, set: row }).run();
}

export function insertEntries(database: Database, newEntries: Entry[]): void {
  insertRows(database, entries, newEntries.map(toEntryRow));
}

export function deleteEntryRow(database: Database, entryId: string): void {
  database.delete(entries).where(eq(entries.id, entryId)).run();
}
