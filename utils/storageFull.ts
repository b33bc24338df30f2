import { StorageFullError } from '@/services/fileStore';
import { getRootErrorMessage } from './errorMessage';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** True when a file write or a SQL statement failed for lack of space. */
export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof StorageFullError || getRootErrorMessage(error).includes(SQLITE_FULL_MESSAGE)
  );
}
