import type { UseQueryResult } from '@tanstack/react-query';
import { selectDataSummary } from '@/database/backup';
import type { DataSummary } from '@/domain/backup/dataSummary';
import { useDatabaseSnapshot } from '../useDatabaseQuery';

export function useDataSummary(): UseQueryResult<DataSummary> {
  return useDatabaseSnapshot(selectDataSummary);
}
