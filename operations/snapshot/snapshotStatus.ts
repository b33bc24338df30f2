import { selectBackupState } from '@/database/backupState';
import { isSnapshotOutdated, type Snapshot } from '@/domain/snapshot/backupState';
import { MAX_SNAPSHOT_BYTES } from '@/domain/snapshot/snapshotFiles';
import { SNAPSHOT_DIRECTORY, sumFileSizes } from '@/services/fileStore';
import { getToday, type AppContext } from '../appContext';

export interface SnapshotStatus {
  isEnabled: boolean;
  /** Null when no snapshot was written, or its file is missing or, after a power loss, empty. */
  snapshot: Snapshot | null;
  /** The revision of the database. */
  revision: number;
  hasLaterChanges: boolean;
  isRenewalDue: boolean;
  /** True when the records alone, or with a foreign snapshot, exceed `MAX_SNAPSHOT_BYTES`. */
  isOverLimit: boolean;
}

export function readSnapshotStatus(context: AppContext): SnapshotStatus {
  const { database, fileStore } = context;
  const { choice, revision, snapshot: recordedSnapshot } = selectBackupState(database);
  const isEnabled = choice === 'snapshot';
  const hasFile = recordedSnapshot !== null && Boolean(fileStore.getSize(recordedSnapshot.path));
  const snapshot = hasFile ? recordedSnapshot : null;
  const isOutdated = snapshot === null || isSnapshotOutdated(snapshot, revision, getToday(context));
  return {
    isEnabled,
    snapshot,
    revision,
    hasLaterChanges: snapshot?.revision !== revision,
    isRenewalDue: isEnabled && isOutdated,
    isOverLimit:
      hasFile &&
      sumFileSizes(fileStore, fileStore.listFiles(SNAPSHOT_DIRECTORY)) > MAX_SNAPSHOT_BYTES,
  };
}
