import type { TFunction } from 'i18next';
import { StorageFullError } from '@/services/fileStore';

const SQLITE_FULL_MESSAGE = 'database or disk is full';
/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. */
const SQLITE_CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

/** Returns the message of the innermost cause, which names the fault and not the wrapping query. */
export function getRootErrorMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? getRootErrorMessage(error.cause) : error.message;
}

/** True when a file write or a SQL statement failed for lack of space. */
export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof StorageFullError || getRootErrorMessage(error).includes(SQLITE_FULL_MESSAGE)
  );
}

export function isCorruptionError(error: unknown): error is Error {
  return error instanceof Error && SQLITE_CORRUPTION_PATTERN.test(getRootErrorMessage(error));
}

export function describeErrorCause(error: unknown, t: TFunction): string {
  if (isCorruptionError(error)) return t('errors.damagedData');
  return isStorageFullError(error) ? t('errors.storageFull') : getRootErrorMessage(error);
}
