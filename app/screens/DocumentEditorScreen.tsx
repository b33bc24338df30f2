import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/common/screens/EditorScreen';
import { IconButton } from '@/components/common/IconButton';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { DocumentFields } from '@/components/documents/editor/DocumentFields';
import { FileGrid } from '@/components/documents/editor/FileGrid';
import { FileSourceButtons } from '@/components/documents/editor/FileSourceButtons';
import { OptionalDocumentFields } from '@/components/documents/editor/OptionalDocumentFields';
import { ReplacementNotice } from '@/components/documents/editor/ReplacementNotice';
import type { DocumentFormSource } from '@/database/views/documentFormSource';
import { useAttachmentPicker } from '@/hooks/documents/useAttachmentPicker';
import { useDocumentForm } from '@/hooks/documents/useDocumentForm';
import { useDocumentFormSource } from '@/hooks/documents/useDocuments';
import { useFormField } from '@/hooks/forms/useFormField';
import type { StackParamList, StackScreenProps } from '../navigation/routes';

interface DocumentEditorProps {
  title: string;
  params: StackParamList['DocumentEditor'];
  source: DocumentFormSource;
}

function DocumentEditor({ title, params, source }: DocumentEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitDocumentForm, requestDeletion } = useDocumentForm(source);
  const filesField = useFormField(form, 'files');
  const picker = useAttachmentPicker({
    usage: 'document',
    initialFiles: params.initialFiles,
    onAttach: (file) => filesField.onChange([...form.getValues('files'), file]),
  });

  const deleteButton = requestDeletion ? (
    <IconButton icon="trash-outline" label={t('documentEditor.delete')} onPress={requestDeletion} />
  ) : null;
  return (
    <EditorScreen
      form={form}
      title={title}
      actions={deleteButton}
      submitLabel={t('documentEditor.save')}
      isBusy={picker.isPicking}
      onSubmit={submitDocumentForm}
    >
      {source.predecessor ? (
        <ReplacementNotice form={form} predecessor={source.predecessor} />
      ) : null}
      <FileGrid form={form} onAdd={picker.chooseSource} />
      <FileSourceButtons onPick={picker.pickFromSource} />
      <DocumentFields form={form} source={source} />
      <OptionalDocumentFields form={form} initialField={params.initialField} />
    </EditorScreen>
  );
}

export function DocumentEditorScreen({ route }: StackScreenProps<'DocumentEditor'>): ReactNode {
  const { t } = useTranslation();
  const { documentId, predecessorId } = route.params;
  const addTitleKey = predecessorId ? 'viewer.addReplacement' : 'documents.add';
  const title = t(documentId ? 'documentEditor.editTitle' : addTitleKey);
  const query = useDocumentFormSource(route.params);
  if (!query.isSuccess) return <PendingScreen title={title} query={query} skeleton="form" />;
  return <DocumentEditor title={title} params={route.params} source={query.data} />;
}
