import { BackupError, type BackupErrorCode } from '@/domain/backup/backupError';
import { StorageFullError } from '@/services/fileStore';
import { getRootErrorMessage } from '@/utils/errorMessage';

export interface BackupFailure {
  code: BackupErrorCode | 'storageFull' | 'unexpected';
  /** The entry name or JSON path at fault, or the message of an unexpected error. */
  detail: string | null;
}

// On a full disk SQLite may roll back by itself, and Drizzle's failing ROLLBACK then hides the cause.
const SQLITE_FULL_PATTERN = /database or disk is full|cannot rollback - no transaction is active/;

/** Classifies a rejection of `exportBackup`, `stageBackup` or `restoreBackup`. */
export function toBackupFailure(error: unknown): BackupFailure {
  if (error instanceof BackupError) return { code: error.code, detail: error.location };
  const message = getRootErrorMessage(error);
  if (error instanceof StorageFullError || SQLITE_FULL_PATTERN.test(message))
    return { code: 'storageFull', detail: null };
  return { code: 'unexpected', detail: message };
}
