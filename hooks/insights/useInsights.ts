import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/context/TodayProvider';
import { selectInsights, type Insights, type InsightsFilter } from '@/database/views/insights';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useInsights(filter: InsightsFilter): UseQueryResult<Insights> {
  const today = useToday();
  return useDatabaseQuery(['insights', filter, today], (database) =>
    selectInsights(database, filter, today),
  );
}
