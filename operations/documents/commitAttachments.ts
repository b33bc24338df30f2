import { STAGING_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { discardAttachments, discardFiles } from '../fileCleanup';
import { generateAttachmentPath } from '../filePaths';

interface AttachmentChange {
  /** The record's files after the write: staged paths, stored paths or both. */
  paths: string[];
  /** The record's stored files before the write. */
  previousPaths: string[];
}

/**
 * Stores the staged files, calls `writeRows`, then deletes the files that the record no longer
 * references. `writeRows` must be one transaction, and must pass each path through `getStoredPath`.
 * Staged files are copied, not moved, so a rejected call can be repeated. An interruption at any
 * step leaves only unreferenced files, which the next launch deletes.
 */
export async function commitAttachments<Result>(
  context: AppContext,
  { paths, previousPaths }: AttachmentChange,
  writeRows: (getStoredPath: (path: string) => string) => Result,
): Promise<Result> {
  const stagedPaths = paths.filter((path) => path.startsWith(`${STAGING_DIRECTORY}/`));
  const storedPaths = new Map(
    stagedPaths.map((path) => [path, generateAttachmentPath(context, path)]),
  );
  let result: Result;
  try {
    for (const [stagedPath, storedPath] of storedPaths) {
      await context.fileStore.copyFile(stagedPath, storedPath);
    }
    result = writeRows((path) => storedPaths.get(path) ?? path);
  } catch (error) {
    await discardFiles(context, [...storedPaths.values()]);
    throw error;
  }
  const obsoletePaths = previousPaths.filter((path) => !paths.includes(path));
  await discardFiles(context, stagedPaths);
  await discardAttachments(context, obsoletePaths);
  return result;
}
