/** An unvalidated file that the picker has put in the file store's staging directory. */
export interface PickedFile {
  /** The original file name, for messages. */
  name: string;
  path: string;
  /** True when the reported size exceeded `maxBytes`. Nothing was then written to `path`. */
  isTooLarge?: boolean;
}

interface PickOptions {
  allowsMultiple: boolean;
}

/**
 * A pick resolves to an empty array when the user cancels. A file provider can report no size or a
 * wrong one, so a staged file can still exceed `maxBytes`.
 */
export interface AttachmentPicker {
  /** Rejects with `PermissionDeniedError` when camera access is denied. */
  capturePhoto: () => Promise<PickedFile[]>;
  /** Rejects with `PermissionDeniedError` when photo access is denied. */
  pickPhotos: (options: PickOptions) => Promise<PickedFile[]>;
  /** Picks images and PDFs from the system file browser. */
  pickDocuments: (maxBytes: number, options: PickOptions) => Promise<PickedFile[]>;
  /** Picks one file of any type, such as a backup or a CSV file. */
  pickDataFile: (maxBytes: number) => Promise<PickedFile[]>;
  /** Returns, once, a photo captured while Android had destroyed the activity or the process. */
  recoverPendingPhotos: () => Promise<PickedFile[]>;
  /** Deletes the files that interrupted picks left outside the file store. */
  deleteCachedFiles: () => void;
}

export class PermissionDeniedError extends Error {
  readonly permission: 'camera' | 'photos';

  constructor(permission: 'camera' | 'photos') {
    super(`Permission denied: ${permission}`);
    this.permission = permission;
  }
}
