import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ENTRY_TYPES } from '@/domain/entries/entry';
import { cars } from './cars';
import { entries } from './history';

export const carImports = sqliteTable(
  'car_imports',
  {
    importId: text().notNull(),
    carId: text()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    date: text().notNull(),
    entryIdPrefix: text().notNull().default(''),
    entryCount: integer().notNull(),
    readingCount: integer().notNull(),
    purchasePriceCents: integer(),
    createdCarFields: text({ mode: 'json' }).$type<string[]>(),
    readingIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.carId] })],
);

/** The trigger `original_entries_after_update` inserts a row at an imported entry's first edit. */
export const originalEntries = sqliteTable('original_entries', {
  entryId: text()
    .primaryKey()
    .references(() => entries.id, { onDelete: 'cascade' }),
  date: text().notNull(),
  type: text({ enum: ENTRY_TYPES }).notNull(),
  amountCents: integer(),
  currency: text().notNull(),
});

export const importAnswers = sqliteTable('import_answers', {
  headerKey: text().primaryKey(),
  answers: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
});
