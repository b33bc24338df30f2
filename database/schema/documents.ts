import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import { ATTACHMENT_MIME_TYPES, DOCUMENT_KINDS } from '@/domain/documents/document';
import { cars } from './cars';

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    carId: text().references(() => cars.id, { onDelete: 'cascade' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    expiresAt: text(),
    note: text(),
    addedAt: text().notNull(),
    title: text(),
    provider: text(),
    policyNumber: text(),
    assistancePhone: text(),
    replacedById: text().references((): AnySQLiteColumn => documents.id, { onDelete: 'set null' }),
    isRetired: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('documents_by_car').on(table.carId, table.kind, table.expiresAt)],
);

export const documentFiles = sqliteTable(
  'document_files',
  {
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    filePath: text().notNull(),
    mime: text({ enum: ATTACHMENT_MIME_TYPES }).notNull(),
    name: text(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.sortIndex] })],
);
