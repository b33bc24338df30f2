import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import type { AppContext } from '@/operations/appContext';
import { DATABASE_QUERY_KEY } from './useDatabaseQuery';

/** Binds `operation` to the app context, and invalidates database queries after it succeeds. */
export function useOperation<Args extends unknown[], Result>(
  operation: (context: AppContext, ...args: Args) => Result | Promise<Result>,
): (...args: Args) => Promise<Result> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useCallback(
    async (...args) => {
      const result = await operation(context, ...args);
      void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
      return result;
    },
    [context, operation, queryClient],
  );
}
