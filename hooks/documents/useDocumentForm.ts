import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MissingDocumentError } from '@/database/documents';
import type { DocumentFormSource } from '@/database/views/documentFormSource';
import {
  createDocumentFormValues,
  documentFormSchema,
  parseDocumentForm,
  type DocumentFormValues,
} from '@/domain/documents/documentForm';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { saveDocument } from '@/operations/documents/saveDocument';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { usePredecessorChoice } from './usePredecessorChoice';

export type DocumentForm = UseFormReturn<DocumentFormValues>;

interface DocumentFormControls {
  form: DocumentForm;
  submitDocumentForm: () => void;
  /** Null for a document that is not stored yet. */
  requestDeletion: (() => void) | null;
}

export function useDocumentForm(source: DocumentFormSource): DocumentFormControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const choosePredecessor = usePredecessorChoice(source);
  const { runAction, showError, showSuccess } = useFeedback();
  const runSaveDocument = useOperation(saveDocument);
  const runDeleteDocument = useOperation(deleteDocument);
  const { form, submitForm, closeEditor } = useEditorForm(
    documentFormSchema,
    createDocumentFormValues(source.draft),
  );
  const storedId = source.storedDocument?.id;

  async function saveValues(values: DocumentFormValues): Promise<void> {
    const draft = await choosePredecessor(parseDocumentForm(values));
    if (!draft) return;
    try {
      const documentId = await runSaveDocument(draft, storedId);
      showSuccess(t('documentEditor.saved'));
      const showDocument = (): void =>
        navigation.dispatch(StackActions.popTo('DocumentViewer', { documentId }));
      closeEditor(draft.predecessorId ? showDocument : undefined);
    } catch (error) {
      if (!(error instanceof MissingDocumentError)) throw error;
      showError(t('viewer.deletedTitle'), t('documentEditor.deletedMeanwhile'));
    }
  }

  async function deleteAfterConfirmation(documentId: string): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('documentEditor.deleteTitle'),
      message: t('documentEditor.deleteMessage'),
      actionLabel: t('documentEditor.delete'),
    });
    if (!isConfirmed) return;
    await runDeleteDocument(documentId);
    showSuccess(t('documentEditor.deleted'));
    const isAboveViewer = navigation.getState()?.routes.at(-2)?.name === 'DocumentViewer';
    closeEditor(() => navigation.dispatch(StackActions.pop(isAboveViewer ? 2 : 1)));
  }

  return {
    form,
    submitDocumentForm: () => submitForm(saveValues),
    requestDeletion: storedId ? () => runAction(() => deleteAfterConfirmation(storedId)) : null,
  };
}
