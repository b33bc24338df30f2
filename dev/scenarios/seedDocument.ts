import { detectFileType, type Attachment } from '@/domain/documents/attachment';
import type { DocumentDraft } from '@/domain/documents/documentForm';
import type { AppContext } from '@/operations/appContext';
import { saveDocument } from '@/operations/documents/saveDocument';
import { STAGING_DIRECTORY } from '@/services/fileStore';

export interface DocumentSeed extends Partial<Omit<DocumentDraft, 'carId' | 'files'>> {
  /** The content of each JPEG or PDF file. */
  fileContents?: Uint8Array[];
}

export async function writeStagedFile(context: AppContext, bytes: Uint8Array): Promise<Attachment> {
  const isPdf = detectFileType(bytes) === 'pdf';
  const path = `${STAGING_DIRECTORY}/${context.generateId()}.${isPdf ? 'pdf' : 'jpg'}`;
  await context.fileStore.writeBytes(path, bytes);
  return { path, mime: isPdf ? 'application/pdf' : 'image/jpeg' };
}

/** Stores a document, by default an insurance. Resolves to its ID. */
export async function seedDocument(
  context: AppContext,
  carId: string | null,
  {
    kind = 'insurance',
    expiresAt = null,
    note = null,
    fileContents = [],
    ...details
  }: DocumentSeed,
): Promise<string> {
  const files = await Promise.all(fileContents.map((bytes) => writeStagedFile(context, bytes)));
  return saveDocument(context, { ...details, carId, kind, expiresAt, note, files });
}
