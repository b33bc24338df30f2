import { ATTACHMENT_EXTENSIONS, type Attachment } from '@/domain/documents/attachment';
import { EXPORT_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { toFileStem } from '../filePaths';

/** Shares a copy that is named after `title`: "León Insurance" gives `leon-insurance.pdf`. */
export async function shareAttachment(
  { fileStore, externalApps }: AppContext,
  { path, mime }: Attachment,
  title: string,
): Promise<void> {
  const exportPath = `${EXPORT_DIRECTORY}/${toFileStem(title)}${ATTACHMENT_EXTENSIONS[mime]}`;
  await fileStore.deleteFile(exportPath);
  await fileStore.copyFile(path, exportPath);
  await externalApps.shareFile(exportPath, mime);
}
