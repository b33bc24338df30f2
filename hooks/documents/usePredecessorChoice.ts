import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { selectDocuments } from '@/database/documents';
import type { DocumentFormSource } from '@/database/views/documentFormSource';
import type { DocumentDraft } from '@/domain/documents/documentForm';
import { canReplaceDocument, listSimilarDocuments } from '@/domain/documents/replacement';
import { describeDocument } from '@/utils/documents/documentText';
import { useFormatters } from '../useFormatters';

/** The dialog offers those that expire first. Any other can be retired in its viewer. */
const MAX_CANDIDATE_COUNT = 3;
const KEEP_ALL = 'keepAll';

/** Resolves to the draft with the document that it replaces, if any, or to null when cancelled. */
type ChoosePredecessor = (draft: DocumentDraft) => Promise<DocumentDraft | null>;

/** Asks only about a new document that is not already a replacement and has a similar one. */
export function usePredecessorChoice(source: DocumentFormSource): ChoosePredecessor {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const formatters = useFormatters();
  const showDialog = useDialog();

  return async (draft) => {
    if (source.storedDocument) return draft;
    const documents = selectDocuments(database);
    const predecessor = documents.find(({ id }) => id === source.predecessor?.id);
    if (predecessor && canReplaceDocument(draft, predecessor))
      return { ...draft, predecessorId: predecessor.id };

    const candidates = listSimilarDocuments(draft, documents).slice(0, MAX_CANDIDATE_COUNT);
    const count = candidates.length;
    if (count === 0) return draft;
    const answer = await showDialog({
      icon: 'documents',
      title: t('documentEditor.question.title', { count }),
      message: t('documentEditor.question.message'),
      actions: [
        { value: KEEP_ALL, label: t('documentEditor.question.keep', { count }) },
        ...candidates.map((candidate) => ({
          value: candidate.id,
          label: t('documentEditor.question.replace', {
            document: describeDocument(candidate, t, formatters),
          }),
        })),
      ],
      cancelLabel: t('common.keepEditing'),
    });
    if (answer === null) return null;
    return answer === KEEP_ALL ? draft : { ...draft, predecessorId: answer };
  };
}
