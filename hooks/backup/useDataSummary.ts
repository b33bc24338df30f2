import type { UseQueryResult } from '@tanstack/react-query';
import { selectDataSummary } from '@/database/backup';
import type { DataSummary } from '@/domain/backup/dataSummary';
import { useDatabaseQueryOnce } from '../useDatabaseQuery';

export function useDataSummary(): UseQueryResult<DataSummary> {
  return useDatabaseQueryOnce(selectDataSummary);
}
