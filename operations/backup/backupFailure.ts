import { BackupError, type BackupErrorCode } from '@/domain/backup/backupError';
import { getRootErrorMessage, isStorageFullError } from '@/utils/errors';

export interface BackupFailure {
  code: BackupErrorCode | 'storageFull' | 'unexpected';
  /** The entry name or JSON path at fault, or the message of an unexpected error. */
  detail: string | null;
  /** Set when `code` is `unexpected`. */
  cause?: unknown;
}

/** Classifies a rejection of `exportBackup`, `stageBackup` or `restoreBackup`. */
export function toBackupFailure(error: unknown): BackupFailure {
  if (error instanceof BackupError) return { code: error.code, detail: error.location };
  if (isStorageFullError(error)) return { code: 'storageFull', detail: null };
  return { code: 'unexpected', detail: getRootErrorMessage(error), cause: error };
}
