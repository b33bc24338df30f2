import type { PickedFile } from './attachmentPicker';

/** A file that another app has opened in, or shared to, this one. */
export interface IncomingFile {
  /** Null when the sender's URI holds no file name. */
  name: string | null;
  /**
   * True when an earlier launch received the same URI. Android replays the launch intent when it
   * restores a task, which looks the same as the user opening the file again.
   */
  isRepeated: boolean;
  /** Puts the file in the staging directory, and leaves the user's original as it is. Call once. */
  stageFile: (maxBytes: number) => Promise<Omit<PickedFile, 'name'>>;
}

export interface IncomingFileSource {
  /** Also reports the files that arrived before the call. Returns the unsubscribe function. */
  subscribeToFiles: (listener: (file: IncomingFile) => void) => () => void;
}
