import { MAX_BACKUP_BYTES } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import {
  detectFileType,
  FILE_HEADER_BYTES,
  MAX_ATTACHMENT_BYTES,
  type RejectedFile,
} from '@/domain/documents/attachment';
import type { AppServices } from '@/services/appServices';
import type { PickedFile } from '@/services/attachmentPicker';
import { StorageFullError, type FileStore } from '@/services/fileStore';
import type { IncomingFile } from '@/services/incomingFiles';
import { openArchive } from '../backup/openArchive';
import { discardFiles } from '../fileCleanup';

/** A staged file. The screen for its `kind` validates it further, and deletes it. */
export interface ReceivedFile extends PickedFile {
  kind: 'attachment' | 'backup' | 'history';
}

interface Rejection extends RejectedFile {
  reason: Exclude<RejectedFile['reason'], 'notPhoto'>;
}

// These are matched against the header as Latin-1 text.
const ZIP_SIGNATURE = 'PK\x03\x04';
const UTF16_OR_XLS_SIGNATURE = /^(\xFF\xFE|\xFE\xFF|\xD0\xCF\x11\xE0)/;
const BINARY_CHARACTER = /[\x01-\x08]/;

/** Only its name tells a damaged workbook from a damaged backup. */
async function isBackupArchive(fileStore: FileStore, { name, path }: PickedFile): Promise<boolean> {
  try {
    await openArchive(fileStore, path);
    return true;
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    return error.code !== 'foreignZip' && !/\.xlsx$/i.test(name);
  }
}

async function classifyFile(
  fileStore: FileStore,
  file: PickedFile,
): Promise<ReceivedFile | Rejection> {
  const { name, path } = file;
  if (file.isTooLarge) return { name, reason: 'tooLarge' };
  const header = await fileStore.readBytes(path, 0, FILE_HEADER_BYTES);
  const headerText = String.fromCharCode(...header);
  if (header.length === 0) return { name, reason: 'unreadable' };
  if (headerText.startsWith(ZIP_SIGNATURE))
    return { ...file, kind: (await isBackupArchive(fileStore, file)) ? 'backup' : 'history' };
  if (detectFileType(header) !== null) {
    const isTooLarge = (fileStore.getSize(path) ?? 0) > MAX_ATTACHMENT_BYTES;
    return isTooLarge ? { name, reason: 'tooLarge' } : { ...file, kind: 'attachment' };
  }
  const mayBeTable = UTF16_OR_XLS_SIGNATURE.test(headerText) || !BINARY_CHARACTER.test(headerText);
  return mayBeTable ? { ...file, kind: 'history' } : { name, reason: 'unsupportedType' };
}

/** Stages a file from another app and classifies it by content. A rejected file is deleted. */
export async function receiveFile(
  services: AppServices,
  name: string,
  stageFile: IncomingFile['stageFile'],
): Promise<ReceivedFile | Rejection> {
  let file: PickedFile | undefined;
  let result: ReceivedFile | Rejection;
  try {
    file = { ...(await stageFile(MAX_BACKUP_BYTES)), name };
    result = await classifyFile(services.fileStore, file);
  } catch (error) {
    result = { name, reason: error instanceof StorageFullError ? 'storageFull' : 'unreadable' };
  }
  if (file && 'reason' in result) await discardFiles(services, [file.path]);
  return result;
}
