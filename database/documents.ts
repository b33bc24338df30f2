import { eq, sql, type SQL } from 'drizzle-orm';
import type { Car } from '@/domain/cars/car';
import type { CarDocument } from '@/domain/documents/document';
import type { DocumentWithFiles } from '@/domain/documents/documentList';
import { findPossibleSuccessor } from '@/domain/documents/replacement';
import { requireCarProfile, selectCars } from './cars';
import type { Database } from './connection';
import { insertRows } from './insertRows';
import { CAR_ID, prepareQuery } from './preparedQuery';
import { documentFiles, documents } from './schema';
import { runTransaction } from './transaction';

export interface DocumentListData {
  cars: Car[];
  documents: DocumentWithFiles[];
}

export interface DocumentDetail {
  document: DocumentWithFiles;
  /** Null for the driver's own document. */
  car: Car | null;
  possibleSuccessor: CarDocument | null;
}

export class MissingDocumentError extends Error {
  constructor(documentId: string) {
    super(`No document has documentId ${documentId}`);
  }
}

// Unlike series and jobs, documents can be hundreds, so a car's query must use the index.
const queryDocuments = prepareQuery((database) => database.select().from(documents));
const queryCarDocuments = prepareQuery((database) =>
  database.select().from(documents).where(eq(documents.carId, CAR_ID)),
);

/** Returns the documents of one car, or of all cars. */
export function selectDocuments(database: Database, carId?: string): CarDocument[] {
  return carId ? queryCarDocuments(database, { carId }) : queryDocuments(database);
}

function selectDocumentsWithFiles(database: Database, condition?: SQL): DocumentWithFiles[] {
  const rows = database
    .select({
      document: documents,
      file: { path: documentFiles.filePath, mime: documentFiles.mime, name: documentFiles.name },
    })
    .from(documents)
    .leftJoin(documentFiles, eq(documentFiles.documentId, documents.id))
    .where(condition)
    .orderBy(sql`${documents}.rowid`, documentFiles.sortIndex)
    .all();
  const documentsById = new Map<string, DocumentWithFiles>();
  for (const row of rows) {
    const document = documentsById.get(row.document.id) ?? { ...row.document, files: [] };
    if (row.file) document.files.push(row.file);
    documentsById.set(document.id, document);
  }
  return [...documentsById.values()];
}

export function selectDocumentListData(database: Database): DocumentListData {
  return {
    cars: selectCars(database),
    documents: selectDocumentsWithFiles(database),
  };
}

export function selectDocument(database: Database, documentId: string): DocumentWithFiles | null {
  return selectDocumentsWithFiles(database, eq(documents.id, documentId))[0] ?? null;
}

export function requireDocument(database: Database, documentId: string): DocumentWithFiles {
  const document = selectDocument(database, documentId);
  if (!document) throw new MissingDocumentError(documentId);
  return document;
}

/** Returns the documents that the one with `successorId` replaces. */
export function selectPredecessors(database: Database, successorId: string): CarDocument[] {
  return database.select().from(documents).where(eq(documents.replacedById, successorId)).all();
}

export function selectDocumentDetail(
  database: Database,
  documentId: string,
): DocumentDetail | null {
  const document = selectDocument(database, documentId);
  if (!document) return null;
  const car = document.carId ? requireCarProfile(database, document.carId).car : null;
  const possibleSuccessor = findPossibleSuccessor(document, selectDocuments(database, car?.id));
  return { document, car, possibleSuccessor };
}

/** Writes the document and replaces its file rows in one transaction. */
export function upsertDocument(database: Database, { files, ...row }: DocumentWithFiles): void {
  const fileRows = files.map(({ path, mime, name }, sortIndex) => ({
    documentId: row.id,
    sortIndex,
    filePath: path,
    mime,
    name,
  }));
  runTransaction(database, () => {
    database
      .insert(documents)
      .values(row)
      .onConflictDoUpdate({ target: documents.id, set: row })
      .run();
    database.delete(documentFiles).where(eq(documentFiles.documentId, row.id)).run();
    insertRows(database, documentFiles, fileRows);
  });
}

export function updateDocument(
  database: Database,
  documentId: string,
  changes: Partial<CarDocument>,
): void {
  database.update(documents).set(changes).where(eq(documents.id, documentId)).run();
}

/** Cascades to the file rows. The files are the caller's responsibility. */
export function deleteDocumentRow(database: Database, documentId: string): void {
  database.delete(documents).where(eq(documents.id, documentId)).run();
}
