import type { UseQueryResult } from '@tanstack/react-query';
import { selectFillNeighbours, type DraftPosition } from '@/database/views/fillNeighbours';
import type { FillNeighbours } from '@/domain/entries/fillAnomaly';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useFillNeighbours(draft: DraftPosition): UseQueryResult<FillNeighbours> {
  return useDatabaseQuery(['fillNeighbours', draft], (database) =>
    selectFillNeighbours(database, draft),
  );
}
