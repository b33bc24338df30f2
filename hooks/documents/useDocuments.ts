import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import {
  selectDocumentDetail,
  selectDocumentListData,
  type DocumentDetail,
  type DocumentListData,
} from '@/database/documents';
import {
  selectDocumentFormSource,
  type DocumentFormSource,
  type DocumentFormTarget,
} from '@/database/views/documentFormSource';
import { selectRoadsideData, type RoadsideData } from '@/database/views/roadside';
import { useDatabaseQuery, useDatabaseQueryOnce } from '../useDatabaseQuery';

export function useDocumentList(): UseQueryResult<DocumentListData> {
  return useDatabaseQuery(['documentList'], selectDocumentListData);
}

export function useDocumentDetail(documentId: string): UseQueryResult<DocumentDetail | null> {
  return useDatabaseQuery(['document', documentId], (database) =>
    selectDocumentDetail(database, documentId),
  );
}

export function useDocumentFormSource(
  target: DocumentFormTarget,
): UseQueryResult<DocumentFormSource> {
  const today = useToday();
  return useDatabaseQueryOnce((database) => selectDocumentFormSource(database, target, today));
}

export function useRoadsideData(): UseQueryResult<RoadsideData | null> {
  return useDatabaseQuery(['roadside'], selectRoadsideData);
}
