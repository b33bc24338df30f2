import { getTableName, sql } from 'drizzle-orm';
import { selectBackupRecords } from '@/database/backup';
import * as schema from '@/database/schema';
import type { TestContext } from './testContext';

export interface StoredState {
  /** Every row by table name, in rowid order. Milestones are rebuilt, so they are in ID order. */
  tables: Record<string, unknown[]>;
  /** Base64 content by path. */
  files: Record<string, string>;
}

export function readStoredState({ database, fileStore }: TestContext): StoredState {
  const tables: StoredState['tables'] = {};
  for (const table of Object.values(schema)) {
    const order = table === schema.milestones ? sql`id` : sql`rowid`;
    tables[getTableName(table)] = database.all(sql`select * from ${table} order by ${order}`);
  }
  const files: StoredState['files'] = {};
  for (const [path, bytes] of fileStore.files) files[path] = Buffer.from(bytes).toString('base64');
  return { tables, files };
}

/** The IDs that differ when the same record is created again. */
const GENERATED_ID_FIELDS = ['id', 'finalReadingId', 'settlementEntryId'];

/** Returns every record as JSON without its generated IDs, in sorted order. */
export function readRecordValues({ database }: TestContext): string[] {
  return Object.values<unknown[]>({ ...selectBackupRecords(database) })
    .flat()
    .map((record) =>
      JSON.stringify(record, (field, value: unknown) =>
        GENERATED_ID_FIELDS.includes(field) ? undefined : value,
      ),
    )
    .sort();
}

/** Returns every value that a CSV export holds as JSON per entry, in sorted order. */
export function readCsvValues({ database }: TestContext): string[] {
  const { cars, entries } = selectBackupRecords(database);
  return entries
    .map(({ id, carId, seriesId, receiptPath, ...values }) => {
      const car = cars.find((candidate) => candidate.id === carId);
      return JSON.stringify([car?.name, car?.unit, car?.fuelType, values]);
    })
    .sort();
}
