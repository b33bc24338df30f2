import { useQuery } from '@tanstack/react-query';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import { renewSnapshot } from '@/operations/snapshot/renewSnapshot';
import { readSnapshotStatus, type SnapshotStatus } from '@/operations/snapshot/snapshotStatus';
import { DATABASE_QUERY_KEY } from '../useDatabaseQuery';
import { useOperation } from '../useOperation';

interface SnapshotControls {
  status: SnapshotStatus | undefined;
  isRenewing: boolean;
  /** The failure of the latest renewal, whichever screen started it. */
  renewalError: Error | null;
  /** Does nothing while a renewal runs. */
  startRenewal: () => void;
}

export function useSnapshot(): SnapshotControls {
  const context = useAppContext();
  const { data: status } = useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'snapshotStatus', useToday()],
    queryFn: () => readSnapshotStatus(context),
  });
  // The wrapper defers loading the operation until it runs.
  const runRenewal = useOperation((appContext) => renewSnapshot(appContext));
  const renewal = useQuery({
    queryKey: ['snapshotRenewal'],
    queryFn: () => runRenewal().then(() => null),
    enabled: false,
    // A query without data clears its error while it refetches.
    initialData: null,
  });
  return {
    status,
    isRenewing: renewal.isFetching,
    renewalError: renewal.error,
    startRenewal: () => void renewal.refetch({ cancelRefetch: false }),
  };
}
