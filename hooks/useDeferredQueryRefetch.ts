import { useQueryClient } from '@tanstack/react-query';
import { DATABASE_QUERY_KEY } from './useDatabaseQuery';

/** Returns a function that runs the reads the focused screen deferred. Call it after navigating. */
export function useDeferredQueryRefetch(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries(
      {
        queryKey: [DATABASE_QUERY_KEY],
        type: 'active',
        predicate: ({ state }) => state.isInvalidated || state.status !== 'success',
      },
      { cancelRefetch: false },
    );
}
