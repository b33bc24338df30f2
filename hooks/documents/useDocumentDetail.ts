import type { UseQueryResult } from '@tanstack/react-query';
import { selectDocumentDetail, type DocumentDetail } from '@/database/documents';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useDocumentDetail(documentId: string): UseQueryResult<DocumentDetail | null> {
  return useDatabaseQuery(['document', documentId], (database) =>
    selectDocumentDetail(database, documentId),
  );
}
