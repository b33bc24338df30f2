import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import { selectEntryFormSource, type EntryFormSource } from '@/database/views/entryFormSource';
import { useDatabaseQueryOnce } from '../useDatabaseQuery';

export function useEntryFormSource(target: {
  entryId?: string;
  carId?: string;
}): UseQueryResult<EntryFormSource> {
  const today = useToday();
  return useDatabaseQueryOnce((database) => selectEntryFormSource(database, target, today));
}
