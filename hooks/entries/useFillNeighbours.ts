import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import { selectFillNeighbours, type DraftPosition } from '@/database/views/fillNeighbours';
import type { FillNeighbours } from '@/domain/entries/fillAnomaly';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useFillNeighbours(draft: DraftPosition): UseQueryResult<FillNeighbours> {
  const today = useToday();
  return useDatabaseQuery(['fillNeighbours', draft, today], (database) =>
    selectFillNeighbours(database, draft, today),
  );
}
