import { requireDocument, updateDocument } from '@/database/documents';
import { isDocumentActive } from '@/domain/documents/document';
import { canReplaceDocument } from '@/domain/documents/replacement';
import type { AppContext } from '../appContext';

/** The successor must be another active document, so replacements never form a cycle. */
export function replaceDocument(
  { database }: AppContext,
  documentId: string,
  successorId: string,
): void {
  const document = requireDocument(database, documentId);
  const successor = requireDocument(database, successorId);
  if (
    successorId === documentId ||
    !isDocumentActive(successor) ||
    !canReplaceDocument(successor, document)
  )
    throw new Error(`successorId ${successorId} cannot replace documentId ${documentId}`);
  updateDocument(database, documentId, { replacedById: successorId, isRetired: false });
}

export function retireDocument({ database }: AppContext, documentId: string): void {
  updateDocument(database, documentId, { replacedById: null, isRetired: true });
}

/** Undoes `replaceDocument` or `retireDocument`. */
export function reactivateDocument({ database }: AppContext, documentId: string): void {
  updateDocument(database, documentId, { replacedById: null, isRetired: false });
}
