import type { UseQueryResult } from '@tanstack/react-query';
import { selectDocumentListData, type DocumentListData } from '@/database/documents';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useDocumentList(): UseQueryResult<DocumentListData> {
  return useDatabaseQuery(['documentList'], selectDocumentListData);
}
