import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import type { Database } from '@/database/connection';

/** Every write invalidates the queries whose key starts with this value. */
export const DATABASE_QUERY_KEY = 'database';

/** Reads after every write. A screen that is not focused defers the read until it is. */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  selectResult: (database: Database) => Result,
): UseQueryResult<Result> {
  const { database } = useAppContext();
  const navigation = useNavigation();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: () => selectResult(database),
    placeholderData: keepPreviousData,
    enabled: () => navigation.isFocused(),
  });
}

/** Reads once per mount, so that an editor starts from current values and ignores later writes. */
export function useDatabaseQueryOnce<Result>(
  selectResult: (database: Database) => Result,
): UseQueryResult<Result> {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['once', useId()],
    queryFn: () => selectResult(database),
    gcTime: 0,
  });
}
