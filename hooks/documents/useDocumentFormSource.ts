import type { UseQueryResult } from '@tanstack/react-query';
import { selectCarProfiles } from '@/database/cars';
import { selectDocument, selectDocuments } from '@/database/documents';
import type { CarProfile } from '@/domain/cars/car';
import type { CarDocument } from '@/domain/documents/document';
import type { DocumentWithFiles } from '@/domain/documents/documentList';
import { useDatabaseSnapshot } from '../useDatabaseQuery';

interface DocumentFormSource {
  storedDocument: DocumentWithFiles | null;
  otherDocuments: CarDocument[];
  profiles: CarProfile[];
}

export function useDocumentFormSource(
  documentId: string | undefined,
): UseQueryResult<DocumentFormSource> {
  return useDatabaseSnapshot((database) => ({
    storedDocument: documentId ? selectDocument(database, documentId) : null,
    otherDocuments: selectDocuments(database).filter(({ id }) => id !== documentId),
    profiles: selectCarProfiles(database),
  }));
}
