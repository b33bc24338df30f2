import { MAX_BACKUP_RECORD_COUNT } from '../backup/backup';

export const MAX_HISTORY_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_HISTORY_ROW_COUNT = 100_000;
export const MAX_HISTORY_CAR_COUNT = 50;
/** Stored entries after an import. A quarter of a backup is reserved for the other records. */
export const MAX_TOTAL_ENTRY_COUNT = 0.75 * MAX_BACKUP_RECORD_COUNT;

type HistoryFileErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyCars'
  | 'tooManyEntries'
  | 'workbook'
  | 'damagedArchive'
  | 'archiveContent'
  | 'unclosedQuote'
  | 'noRows'
  | 'noTable';

/** A fault of the whole file. A fault of one row is a `RowIssue`. */
export class HistoryFileError extends Error {
  readonly code: HistoryFileErrorCode;
  readonly line: number | undefined;

  constructor(code: HistoryFileErrorCode, { line, cause }: ErrorOptions & { line?: number } = {}) {
    super(`Unreadable history file: ${code}${line ? ` at line ${line}` : ''}`, { cause });
    this.code = code;
    this.line = line;
  }
}
