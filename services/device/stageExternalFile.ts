import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import type { PickedFile } from '../attachmentPicker';
import { STAGING_DIRECTORY } from '../fileStore';
import type { DeviceFileStore } from './deviceFileStore';

interface ExternalFile {
  uri: string;
  /** In bytes, as the file's provider reports it. */
  size: number | undefined;
  /** False when `uri` is the user's original, which must be neither moved nor deleted. */
  isOwnCopy: boolean;
}

export function createStagingPath(): string {
  return `${STAGING_DIRECTORY}/${randomUUID()}`;
}

/** Stages a file of at most `maxBytes`. An own copy is always removed from `uri`. */
export async function stageExternalFile(
  fileStore: DeviceFileStore,
  { uri, size, isOwnCopy }: ExternalFile,
  maxBytes: number,
): Promise<Omit<PickedFile, 'name'>> {
  const path = createStagingPath();
  try {
    if ((size ?? 0) > maxBytes) return { path, isTooLarge: true };
    if (isOwnCopy) await fileStore.importFile(uri, path);
    else await fileStore.importCopy(uri, path);
    return { path };
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  } finally {
    const source = new File(uri);
    if (isOwnCopy && source.exists) source.delete();
  }
}
