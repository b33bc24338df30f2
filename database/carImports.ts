import { and, between, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Entry } from '@/domain/entries/entry';
import type { CarImport, OriginalEntry } from '@/domain/historyImport/carImport';
import type { Database } from './connection';
import { entryColumns } from './entries';
import { inJsonArray } from './inJsonArray';
import * as schema from './schema';

const { carImports, dismissals, entries, milestones, odometerReadings, originalEntries } = schema;

export type PastImport = Pick<
  CarImport,
  'importId' | 'fileName' | 'date' | 'entryCount' | 'readingCount'
>;

export interface ImportedIds {
  entryIds: string[];
  readingIds: string[];
}

export function insertCarImport(database: Database, carImport: CarImport): void {
  database.insert(carImports).values(carImport).run();
}

export function selectCarImports(database: Database, importId: string): CarImport[] {
  return database.select().from(carImports).where(eq(carImports.importId, importId)).all();
}

/** Newest first. */
export function selectPastImports(database: Database): PastImport[] {
  const { importId, fileName, date } = carImports;
  const entryCount = sql<number>`sum(${carImports.entryCount})`;
  const readingCount = sql<number>`sum(${carImports.readingCount})`;
  return database
    .select({ importId, fileName, date, entryCount, readingCount })
    .from(carImports)
    .groupBy(importId)
    .orderBy(desc(sql`max(rowid)`))
    .all();
}

/** Returns the import's entries that still exist, also those that were moved to another car. */
export function selectImportedEntries(database: Database, { entryIdPrefix }: CarImport): Entry[] {
  // `;` is the character after `:`.
  const hasPrefix = between(entries.id, `${entryIdPrefix}:`, `${entryIdPrefix};`);
  return database.select(entryColumns).from(entries).where(hasPrefix).all();
}

/** Returns the original of each imported entry that was edited, by the entry's ID. */
export function selectOriginalEntries(database: Database): Map<string, OriginalEntry> {
  const rows = database.select().from(originalEntries).all();
  return new Map(rows.map((row) => [row.entryId, row]));
}

export function countImportedReadings(database: Database, { readingIds }: ImportedIds): number {
  const { id } = odometerReadings;
  return database.select({ id }).from(odometerReadings).where(inJsonArray(id, readingIds)).all()
    .length;
}

/** True when any table has a row of the car that is neither imported nor created with every car. */
export function hasOtherCarRecords(
  database: Database,
  carId: string,
  { entryIds, readingIds }: ImportedIds,
): boolean {
  const conditionsByTable = new Map<SQLiteTable, SQL | undefined>([
    [entries, not(inJsonArray(entries.id, entryIds))],
    [
      odometerReadings,
      and(not(odometerReadings.isInitial), not(inJsonArray(odometerReadings.id, readingIds))),
    ],
    [milestones, sql`false`],
    [dismissals, sql`false`],
    [carImports, sql`false`],
  ]);
  return Object.values(schema).some((table) => {
    if (!('carId' in table)) return false;
    const condition = and(eq(table.carId, carId), conditionsByTable.get(table));
    return database.all(sql`select 1 from ${table} where ${condition} limit 1`).length > 0;
  });
}

/** Deletes the imported entries and readings, and the record of the import. */
export function deleteImportedRows(
  database: Database,
  importId: string,
  { entryIds, readingIds }: ImportedIds,
): void {
  database.delete(entries).where(inJsonArray(entries.id, entryIds)).run();
  database.delete(odometerReadings).where(inJsonArray(odometerReadings.id, readingIds)).run();
  database.delete(carImports).where(eq(carImports.importId, importId)).run();
}
