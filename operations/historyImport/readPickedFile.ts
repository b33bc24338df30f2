import { HistoryFileError, MAX_HISTORY_FILE_BYTES } from '@/domain/historyImport/historyFileError';
import type { PickedFile } from '@/services/attachmentPicker';
import type { AppContext } from '../appContext';
import { discardFiles } from '../fileCleanup';

/** Returns the content and deletes the staged copy. An oversized file is rejected unread. */
export async function readPickedFile(
  context: AppContext,
  { path, isTooLarge }: PickedFile,
): Promise<Uint8Array> {
  try {
    const byteCount = context.fileStore.getSize(path) ?? 0;
    if (isTooLarge || byteCount > MAX_HISTORY_FILE_BYTES) throw new HistoryFileError('tooLarge');
    return await context.fileStore.readBytes(path);
  } finally {
    await discardFiles(context, [path]);
  }
}
