import type { UseQueryResult } from '@tanstack/react-query';
import { selectRoadsideData, type RoadsideData } from '@/database/views/roadside';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useRoadsideData(): UseQueryResult<RoadsideData | null> {
  return useDatabaseQuery(['roadside'], selectRoadsideData);
}
