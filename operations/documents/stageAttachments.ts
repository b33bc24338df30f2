import {
  detectFileType,
  FILE_HEADER_BYTES,
  MAX_ATTACHMENT_BYTES,
  type Attachment,
  type AttachmentUsage,
  type RejectedFile,
} from '@/domain/documents/attachment';
import type { PickedFile } from '@/services/attachmentPicker';
import { StorageFullError } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { discardFiles } from '../fileCleanup';
import { generateStagingPath } from '../filePaths';

const MAX_SHORT_SIDES_PX: Partial<Record<AttachmentUsage, number>> = { receipt: 2_000, car: 1_200 };

interface StagingResult {
  attachments: Attachment[];
  rejectedFiles: RejectedFile[];
}

async function stageAttachment(
  context: AppContext,
  { name, path: sourcePath, isTooLarge }: PickedFile,
  usage: AttachmentUsage,
): Promise<Attachment | RejectedFile> {
  const { fileStore, imageEncoder } = context;
  const imagePath = generateStagingPath(context, '.jpg');
  const pdfPath = generateStagingPath(context, '.pdf');
  try {
    const sizeBytes = fileStore.getSize(sourcePath) ?? 0;
    if (isTooLarge || sizeBytes > MAX_ATTACHMENT_BYTES) return { name, reason: 'tooLarge' };
    const fileType = detectFileType(await fileStore.readBytes(sourcePath, 0, FILE_HEADER_BYTES));
    if (fileType === 'image') {
      await imageEncoder.encodeJpeg(sourcePath, imagePath, MAX_SHORT_SIDES_PX[usage]);
      return { path: imagePath, mime: 'image/jpeg' };
    }
    if (usage === 'car') return { name, reason: 'notPhoto' };
    if (fileType === null) return { name, reason: 'unsupportedType' };
    await fileStore.moveFile(sourcePath, pdfPath);
    return { path: pdfPath, mime: 'application/pdf', name };
  } catch (error) {
    await discardFiles(context, [imagePath, pdfPath]);
    return { name, reason: error instanceof StorageFullError ? 'storageFull' : 'unreadable' };
  } finally {
    await discardFiles(context, [sourcePath]);
  }
}

/**
 * Replaces each picked file with a validated one in the staging directory. Images are re-encoded,
 * which removes their GPS position. Files are processed one at a time to bound memory use.
 */
export async function stageAttachments(
  context: AppContext,
  pickedFiles: PickedFile[],
  usage: AttachmentUsage,
): Promise<StagingResult> {
  const attachments: Attachment[] = [];
  const rejectedFiles: RejectedFile[] = [];
  for (const pickedFile of pickedFiles) {
    const result = await stageAttachment(context, pickedFile, usage);
    if ('reason' in result) rejectedFiles.push(result);
    else attachments.push(result);
  }
  return { attachments, rejectedFiles };
}
