import { requireDocument, selectPredecessors, upsertDocument } from '@/database/documents';
import { runTransaction } from '@/database/transaction';
import { DOCUMENT_DEFAULTS } from '@/domain/documents/document';
import type { DocumentDraft } from '@/domain/documents/documentForm';
import { canReplaceDocument } from '@/domain/documents/replacement';
import { assertSupportedDates } from '@/domain/recordDate';
import { getToday, type AppContext } from '../appContext';
import { reactivateDocument, replaceDocument } from './changeDocumentState';
import { commitAttachments } from './commitAttachments';

/**
 * Updates the document with `storedId`, or adds one when it is omitted. Resolves to its ID.
 * Rejects with `MissingDocumentError` when the document with `storedId` has been deleted.
 */
export async function saveDocument(
  context: AppContext,
  { predecessorId, ...draft }: DocumentDraft,
  storedId?: string,
): Promise<string> {
  const { database } = context;
  const id = storedId ?? context.generateId();
  const storedDocument = storedId ? requireDocument(database, storedId) : null;
  const previousFiles = storedDocument?.files ?? [];
  assertSupportedDates([draft.expiresAt], [storedDocument?.expiresAt]);

  function writeRows(getStoredPath: (path: string) => string): void {
    // Read again, because the document can be deleted while its new files are copied.
    const baseFields = storedId
      ? requireDocument(database, storedId)
      : { ...DOCUMENT_DEFAULTS, id, addedAt: getToday(context) };
    const files = draft.files.map((file) => ({ ...file, path: getStoredPath(file.path) }));
    upsertDocument(database, { ...baseFields, ...draft, files });
    // A document that moves to another car or kind no longer replaces its predecessors.
    for (const predecessor of selectPredecessors(database, id)) {
      if (!canReplaceDocument(draft, predecessor)) reactivateDocument(context, predecessor.id);
    }
    if (predecessorId) replaceDocument(context, predecessorId, id);
  }

  const paths = draft.files.map(({ path }) => path);
  const previousPaths = previousFiles.map(({ path }) => path);
  await commitAttachments(context, { paths, previousPaths }, (getStoredPath) =>
    runTransaction(database, () => writeRows(getStoredPath)),
  );
  return id;
}
