import type { AppContext } from '@/operations/appContext';
import { ATTACHMENT_DIRECTORY } from '@/services/fileStore';

/** Resolves to the path, which the caller must reference from a row. */
export async function writeStoredPhoto(context: AppContext, bytes: Uint8Array): Promise<string> {
  const path = `${ATTACHMENT_DIRECTORY}/${context.generateId()}.jpg`;
  await context.fileStore.writeBytes(path, bytes);
  return path;
}
