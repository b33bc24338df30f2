import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { ATTACHMENT_EXTENSIONS } from '@/domain/documents/attachment';
import type { AppServices } from '@/services/appServices';
import { ATTACHMENT_DIRECTORY, EXPORT_DIRECTORY, STAGING_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from './appContext';

/** Deletes unreferenced files. Never rejects, because the next launch deletes any that remain. */
export async function discardFiles({ fileStore }: AppServices, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deleteFile(path)));
}

async function deleteSharedCopies(context: AppContext): Promise<void> {
  const extensions = Object.values(ATTACHMENT_EXTENSIONS);
  const copyPaths = context.fileStore
    .listFiles(EXPORT_DIRECTORY)
    .filter((path) => extensions.some((extension) => path.endsWith(extension)));
  await discardFiles(context, copyPaths);
}

async function deleteUnreferencedFiles(context: AppContext, paths: string[]): Promise<void> {
  const referencedPaths = new Set(selectAttachmentPaths(context.database));
  const unreferencedPaths = paths.filter((path) => !referencedPaths.has(path));
  await discardFiles(context, unreferencedPaths);
}

/**
 * Deletes attachments whose rows are deleted, and every copy that `shareAttachment` made, because
 * a copy does not record its source. It waits for a running export or restore, and keeps a file
 * that the restore referenced again. Never rejects.
 */
export async function discardAttachments(context: AppContext, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  const deletion = context.fileMutex.runExclusively(() => deleteUnreferencedFiles(context, paths));
  await Promise.allSettled([deletion, deleteSharedCopies(context)]);
}

export async function deleteTemporaryFiles(context: AppContext): Promise<void> {
  const paths = [STAGING_DIRECTORY, EXPORT_DIRECTORY].flatMap((directory) =>
    context.fileStore.listFiles(directory),
  );
  await discardFiles(context, paths);
}

export async function deleteUnreferencedAttachments(context: AppContext): Promise<void> {
  await deleteUnreferencedFiles(context, context.fileStore.listFiles(ATTACHMENT_DIRECTORY));
}
