import { selectDocument, upsertDocument } from '@/database/documents';
import type { DocumentDraft } from '@/domain/documents/documentForm';
import { getToday, type AppContext } from '../appContext';
import { commitAttachments } from './commitAttachments';

/** Replaces the document with `documentId`, or adds one when it is omitted. Resolves to its ID. */
export async function saveDocument(
  context: AppContext,
  draft: DocumentDraft,
  documentId: string = context.generateId(),
): Promise<string> {
  const previousDocument = selectDocument(context.database, documentId);
  const paths = draft.files.map(({ path }) => path);
  const previousPaths = previousDocument?.files.map(({ path }) => path) ?? [];
  await commitAttachments(context, { paths, previousPaths }, (getStoredPath) =>
    upsertDocument(context.database, {
      title: null,
      provider: null,
      policyNumber: null,
      assistancePhone: null,
      replacedById: null,
      isRetired: false,
      ...draft,
      id: documentId,
      addedAt: previousDocument?.addedAt ?? getToday(context),
      files: draft.files.map(({ path, mime }) => ({ path: getStoredPath(path), mime })),
    }),
  );
  return documentId;
}
