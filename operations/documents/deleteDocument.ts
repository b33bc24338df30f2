import { deleteDocumentRow, selectDocument } from '@/database/documents';
import type { AppContext } from '../appContext';
import { discardAttachments } from '../fileCleanup';

export async function deleteDocument(context: AppContext, documentId: string): Promise<void> {
  const paths = selectDocument(context.database, documentId)?.files.map(({ path }) => path) ?? [];
  deleteDocumentRow(context.database, documentId);
  await discardAttachments(context, paths);
}
