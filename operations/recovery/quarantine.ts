import { selectAttachmentPaths } from '@/database/attachmentPaths';
import type { AppServices } from '@/services/appServices';
import { ATTACHMENT_DIRECTORY, QUARANTINE_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from '../appContext';

function getQuarantinePath(attachmentPath: string, namePrefix = ''): string {
  return attachmentPath.replace(
    `${ATTACHMENT_DIRECTORY}/`,
    `${QUARANTINE_DIRECTORY}/${namePrefix}`,
  );
}

/** Moves every attachment out of reach of the launch cleanup. Overwrites nothing. */
export async function quarantineAttachments({ fileStore, generateId }: AppServices): Promise<void> {
  for (const path of fileStore.listFiles(ATTACHMENT_DIRECTORY)) {
    const quarantinePath = getQuarantinePath(path);
    if (fileStore.getSize(quarantinePath) !== null)
      await fileStore.moveFile(quarantinePath, getQuarantinePath(path, `${generateId()}-`));
    await fileStore.moveFile(path, quarantinePath);
  }
}

/** True when the attachment at `path` is stored, or quarantined and therefore reclaimable. */
export function hasAttachment({ fileStore }: AppServices, path: string): boolean {
  return (fileStore.getSize(path) ?? fileStore.getSize(getQuarantinePath(path))) !== null;
}

/** Moves back each quarantined attachment that a row references and that is not stored. */
export async function reclaimAttachments({ database, fileStore }: AppContext): Promise<void> {
  const quarantinePaths = new Set(fileStore.listFiles(QUARANTINE_DIRECTORY));
  if (quarantinePaths.size === 0) return;
  for (const path of selectAttachmentPaths(database)) {
    const quarantinePath = getQuarantinePath(path);
    if (quarantinePaths.has(quarantinePath) && fileStore.getSize(path) === null)
      await fileStore.moveFile(quarantinePath, path);
  }
}

export async function deleteQuarantine({ fileStore }: AppServices): Promise<void> {
  for (const path of fileStore.listFiles(QUARANTINE_DIRECTORY)) await fileStore.deleteFile(path);
}
