import {
  deleteDocumentRow,
  selectDocument,
  selectPredecessors,
  updateDocument,
} from '@/database/documents';
import { runTransaction } from '@/database/transaction';
import type { AppContext } from '../appContext';
import { discardAttachments } from '../fileCleanup';

/** The documents that it replaced pass to its own successor, or become active when it has none. */
export async function deleteDocument(context: AppContext, documentId: string): Promise<void> {
  const { database } = context;
  const document = selectDocument(database, documentId);
  if (!document) return;
  runTransaction(database, () => {
    for (const { id } of selectPredecessors(database, documentId))
      updateDocument(database, id, { replacedById: document.replacedById });
    deleteDocumentRow(database, documentId);
  });
  const paths = document.files.map(({ path }) => path);
  await discardAttachments(context, paths);
}
