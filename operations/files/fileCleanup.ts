import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { ATTACHMENT_DIRECTORY, EXPORT_DIRECTORY, STAGING_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from '../appContext';

/** Deletes unreferenced files. Never rejects, because the next launch deletes any that remain. */
export async function discardFiles({ fileStore }: AppContext, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deleteFile(path)));
}

export async function deleteTemporaryFiles(context: AppContext): Promise<void> {
  const paths = [STAGING_DIRECTORY, EXPORT_DIRECTORY].flatMap((directory) =>
    context.fileStore.listFiles(directory),
  );
  await discardFiles(context, paths);
}

export async function deleteUnreferencedAttachments(context: AppContext): Promise<void> {
  const referencedPaths = new Set(selectAttachmentPaths(context.database));
  const storedPaths = context.fileStore.listFiles(ATTACHMENT_DIRECTORY);
  await discardFiles(
    context,
    storedPaths.filter((path) => !referencedPaths.has(path)),
  );
}
