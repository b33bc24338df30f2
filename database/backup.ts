import { count, isNotNull, max, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { BackupRecords } from '@/domain/backup/backup';
import type { DataSummary } from '@/domain/backup/dataSummary';
import type { Database } from './connection';
import { entryColumns } from './entries';
import { insertRows } from './insertRows';
import * as schema from './schema';

const INSERTION_ORDER = sql`rowid`;

export function selectBackupRecords(database: Database): BackupRecords {
  const selectRows = <Table extends SQLiteTable>(table: Table): Table['$inferSelect'][] =>
    database.select().from<SQLiteTable>(table).orderBy(INSERTION_ORDER).all();
  return {
    cars: selectRows(schema.cars),
    terms: selectRows(schema.terms),
    finances: selectRows(schema.finances),
    carOutcomes: selectRows(schema.carOutcomes),
    costSeries: selectRows(schema.costSeries),
    serviceJobs: selectRows(schema.serviceJobs),
    entries: database.select(entryColumns).from(schema.entries).orderBy(INSERTION_ORDER).all(),
    odometerReadings: selectRows(schema.odometerReadings),
    milestones: selectRows(schema.milestones),
    documents: selectRows(schema.documents),
    documentFiles: selectRows(schema.documentFiles),
    dismissals: selectRows(schema.dismissals),
    carImports: selectRows(schema.carImports),
    originalEntries: selectRows(schema.originalEntries),
    importAnswers: selectRows(schema.importAnswers),
  };
}

/** Inserts every list except `entries`, referenced tables first. Call it inside a transaction. */
export function insertBackupRecords(database: Database, records: BackupRecords): void {
  insertRows(database, schema.cars, records.cars);
  insertRows(database, schema.terms, records.terms);
  insertRows(database, schema.finances, records.finances);
  insertRows(database, schema.carOutcomes, records.carOutcomes);
  insertRows(database, schema.costSeries, records.costSeries);
  insertRows(database, schema.serviceJobs, records.serviceJobs);
  insertRows(database, schema.odometerReadings, records.odometerReadings);
  insertRows(database, schema.milestones, records.milestones);
  // A document can precede its successor, and an original precedes its entry. The pragma lasts
  // until the transaction ends.
  database.run(sql`pragma defer_foreign_keys = on`);
  insertRows(database, schema.documents, records.documents);
  insertRows(database, schema.documentFiles, records.documentFiles);
  insertRows(database, schema.dismissals, records.dismissals);
  insertRows(database, schema.carImports, records.carImports);
  insertRows(database, schema.originalEntries, records.originalEntries);
  insertRows(database, schema.importAnswers, records.importAnswers);
}

/** Empties every table. The caller inserts a settings row in the same transaction. */
export function deleteAllRows(database: Database): void {
  for (const table of Object.values(schema)) database.delete(table).run();
}

/** Removes deleted content from the database file and its write-ahead log. Call it outside a transaction. */
export function purgeDeletedContent(database: Database): void {
  try {
    database.run(sql`vacuum`);
  } finally {
    database.all(sql`pragma wal_checkpoint(truncate)`);
  }
}

export function selectDataSummary(database: Database): DataSummary {
  const { cars, documents, entries } = schema;
  const countRows = (table: SQLiteTable, condition?: SQL): number =>
    database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
  const latestEntry = database
    .select({ date: max(entries.date) })
    .from(entries)
    .get();
  return {
    carCount: countRows(cars),
    entryCount: countRows(entries),
    documentCount: countRows(documents),
    receiptCount: countRows(entries, isNotNull(entries.receiptPath)),
    latestEntryDate: latestEntry?.date ?? null,
  };
}
