import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  documentFormSchema,
  parseDocumentForm,
  type DocumentDraft,
  type DocumentFormValues,
} from '@/domain/documents/documentForm';
import { deleteDocument } from '@/operations/documents/deleteDocument';
import { saveDocument } from '@/operations/documents/saveDocument';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';

/** A stored document is edited from its viewer, so deleting it closes both screens. */
const CLOSE_EDITOR_AND_VIEWER = StackActions.pop(2);

export type DocumentForm = UseFormReturn<DocumentFormValues>;

interface DocumentFormControls {
  form: DocumentForm;
  submitDocumentForm: () => void;
  /** Null for a document that is not stored yet. */
  requestDeletion: (() => void) | null;
}

export function useDocumentForm(
  { carId, kind, expiresAt, note, files }: DocumentDraft,
  documentId: string | undefined,
): DocumentFormControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const { runAction, showSuccess } = useFeedback();
  const runSaveDocument = useOperation(saveDocument);
  const runDeleteDocument = useOperation(deleteDocument);
  const { form, submitForm, closeEditor } = useEditorForm(documentFormSchema, {
    carId: carId ?? '',
    kind,
    files,
    expiresAt: expiresAt ?? '',
    note: note ?? '',
  });

  async function saveValues(values: DocumentFormValues): Promise<void> {
    await runSaveDocument(parseDocumentForm(values), documentId);
    showSuccess(t('documentEditor.saved'));
    closeEditor();
  }

  async function deleteAfterConfirmation(storedDocumentId: string): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('documentEditor.deleteTitle'),
      message: t('documentEditor.deleteMessage'),
      actionLabel: t('documentEditor.delete'),
    });
    if (!isConfirmed) return;
    await runDeleteDocument(storedDocumentId);
    showSuccess(t('documentEditor.deleted'));
    closeEditor(() => navigation.dispatch(CLOSE_EDITOR_AND_VIEWER));
  }

  return {
    form,
    submitDocumentForm: () => submitForm(saveValues),
    requestDeletion: documentId ? () => runAction(() => deleteAfterConfirmation(documentId)) : null,
  };
}
