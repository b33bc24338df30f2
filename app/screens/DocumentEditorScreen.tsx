import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/common/screens/EditorScreen';
import { IconButton } from '@/components/common/IconButton';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { DocumentFields } from '@/components/documents/editor/DocumentFields';
import { FileGrid } from '@/components/documents/editor/FileGrid';
import { FileSourceButtons } from '@/components/documents/editor/FileSourceButtons';
import type { CarProfile } from '@/domain/cars/car';
import { findDefaultCarProfile } from '@/domain/cars/defaultCar';
import type { CarDocument } from '@/domain/documents/document';
import type { DocumentWithFiles } from '@/domain/documents/documentList';
import { useAttachmentPicker } from '@/hooks/documents/useAttachmentPicker';
import { useDocumentFormSource } from '@/hooks/documents/useDocumentFormSource';
import { useDocumentForm } from '@/hooks/documents/useDocumentForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { useSettings } from '@/hooks/settings/useSettings';
import type { StackParamList, StackScreenProps } from '../navigation/routes';

interface DocumentEditorProps {
  title: string;
  params: StackParamList['DocumentEditor'];
  storedDocument: DocumentWithFiles | null;
  otherDocuments: CarDocument[];
  profiles: CarProfile[];
}

function DocumentEditor({
  title,
  params,
  storedDocument,
  otherDocuments,
  profiles,
}: DocumentEditorProps): ReactNode {
  const { t } = useTranslation();
  const defaultProfile = findDefaultCarProfile(profiles, useSettings().defaultCarId) ?? profiles[0];
  const draft = storedDocument ?? {
    carId: params.carId ?? defaultProfile?.car.id ?? '',
    kind: params.kind ?? 'insurance',
    expiresAt: null,
    note: null,
    files: [],
  };
  const cars = profiles
    .map(({ car }) => car)
    .filter((car) => !car.archived || car.id === draft.carId);
  const { form, submitDocumentForm, requestDeletion } = useDocumentForm(draft, storedDocument?.id);
  const filesField = useFormField(form, 'files');
  const picker = useAttachmentPicker({
    usage: 'document',
    recoveredPhotos: params.recoveredPhotos,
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
      <FileGrid form={form} onAdd={picker.chooseSource} />
      <FileSourceButtons onPick={picker.pickFromSource} />
      <DocumentFields form={form} cars={cars} otherDocuments={otherDocuments} />
    </EditorScreen>
  );
}

export function DocumentEditorScreen({ route }: StackScreenProps<'DocumentEditor'>): ReactNode {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const title = t(documentId ? 'documentEditor.editTitle' : 'documents.add');
  const query = useDocumentFormSource(documentId);
  if (!query.isSuccess) return <PendingScreen title={title} query={query} skeleton="form" />;
  return <DocumentEditor title={title} params={route.params} {...query.data} />;
}
