import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EntryFingerprint } from '@/domain/historyImport/carImport';
import { DISTANCE_UNITS } from '@/domain/units';
import { cars } from './cars';

export const carImports = sqliteTable(
  'car_imports',
  {
    importId: text().notNull(),
    carId: text()
      .notNull()
      .references(() => cars.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    date: text().notNull(),
    unit: text({ enum: DISTANCE_UNITS }).notNull(),
    entryCount: integer().notNull(),
    readingCount: integer().notNull(),
    purchasePriceCents: integer(),
    createdCarFields: text({ mode: 'json' }).$type<string[]>(),
    readingIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    entryFingerprints: text({ mode: 'json' }).$type<EntryFingerprint[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.carId] })],
);

export const importAnswers = sqliteTable('import_answers', {
  headerKey: text().primaryKey(),
  answers: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
});
