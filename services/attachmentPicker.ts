/** An unvalidated file that the picker has moved into the file store's staging directory. */
export interface PickedFile {
  /** The original file name, for messages. */
  name: string;
  path: string;
}

interface PickOptions {
  allowsMultiple: boolean;
}

/** Every method resolves to an empty array when the user cancels. */
export interface AttachmentPicker {
  /** Rejects with `PermissionDeniedError` when camera access is denied. */
  capturePhoto: () => Promise<PickedFile[]>;
  /** Rejects with `PermissionDeniedError` when photo access is denied. */
  pickPhotos: (options: PickOptions) => Promise<PickedFile[]>;
  /** Picks any number of images and PDFs from the system file browser. */
  pickDocuments: () => Promise<PickedFile[]>;
  /** Picks one file of any type, such as a backup or a CSV file. */
  pickDataFile: () => Promise<PickedFile[]>;
  /** Returns, once, a photo captured while Android had destroyed the app's activity. */
  recoverPendingPhotos: () => Promise<PickedFile[]>;
}

export class PermissionDeniedError extends Error {
  readonly permission: 'camera' | 'photos';

  constructor(permission: 'camera' | 'photos') {
    super(`Permission denied: ${permission}`);
    this.permission = permission;
  }
}
