import type { CarDocument } from '@/domain/document';
import type { Database } from './connection';
import { documents } from './schema';

export function selectDocuments(database: Database): CarDocument[] {
  return database.select().from(documents).all();
}
