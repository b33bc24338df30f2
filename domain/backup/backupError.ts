export type BackupErrorCode =
  | 'notZip'
  | 'foreignZip'
  | 'encryptedZip'
  | 'unsupportedZip'
  | 'multipleBackups'
  | 'corrupted'
  | 'invalidJson'
  | 'newerFormat'
  | 'missingFile'
  | 'invalidRecord'
  | 'unsafeName'
  | 'tooLarge'
  | 'tooManyRecords';

/** A reason to refuse an export or an import. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The entry name or JSON path at fault, when there is one. */
  readonly location: string | null;

  constructor(code: BackupErrorCode, location: string | null = null, options?: ErrorOptions) {
    super(`Backup refused with code: ${code}${location ? ` (at ${location})` : ''}`, options);
    this.code = code;
    this.location = location;
  }
}
