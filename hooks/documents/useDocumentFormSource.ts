import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import {
  selectDocumentFormSource,
  type DocumentFormSource,
  type DocumentFormTarget,
} from '@/database/views/documentFormSource';
import { useDatabaseSnapshot } from '../useDatabaseQuery';

export function useDocumentFormSource(
  target: DocumentFormTarget,
): UseQueryResult<DocumentFormSource> {
  const today = useToday();
  return useDatabaseSnapshot((database) => selectDocumentFormSource(database, target, today));
}
