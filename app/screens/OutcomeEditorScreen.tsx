import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillSelector } from '@/components/common/PillSelector';
import { EditorScreen } from '@/components/common/screens/EditorScreen';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { OutcomeFields } from '@/components/outcomes/OutcomeFields';
import type { OutcomeKind } from '@/domain/outcomes/outcome';
import { listOutcomeKinds } from '@/domain/outcomes/outcomeRules';
import { useAttachmentPicker } from '@/hooks/documents/useAttachmentPicker';
import { useFormField } from '@/hooks/forms/useFormField';
import { useOutcomeForm } from '@/hooks/outcomes/useOutcomeForm';
import {
  useOutcomeFormSource,
  type OutcomeFormSource,
} from '@/hooks/outcomes/useOutcomeFormSource';
import type { StackScreenProps } from '../navigation/routes';

interface OutcomeEditorProps {
  source: OutcomeFormSource;
  initialKind: OutcomeKind;
}

function OutcomeEditor({ source, initialKind }: OutcomeEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitOutcomeForm } = useOutcomeForm(source, initialKind);
  const kind = useFormField(form, 'kind');
  const photos = useFormField(form, 'photos');
  const picker = useAttachmentPicker({
    usage: 'document',
    onAttach: (file) => photos.onChange([...form.getValues('photos'), file]),
  });
  const kinds = listOutcomeKinds(source);
  return (
    <EditorScreen
      form={form}
      title={source.profile.car.name}
      submitLabel={t(source.storedOutcome ? 'termEnd.saveChanges' : `termEnd.submit.${kind.value}`)}
      isBusy={picker.isPicking}
      onSubmit={submitOutcomeForm}
    >
      <SectionTitle title={t(kinds.length > 1 ? 'termEnd.question' : 'termEnd.saleSection')} />
      {kinds.length > 1 ? (
        <PillSelector
          label={t('termEnd.question')}
          options={kinds.map((value) => ({ value, label: t(`termEnd.outcomes.${value}`) }))}
          {...kind}
        />
      ) : null}
      <OutcomeFields form={form} base={source} onAddPhotos={picker.chooseSource} />
    </EditorScreen>
  );
}

export function OutcomeEditorScreen({ route }: StackScreenProps<'OutcomeEditor'>): ReactNode {
  const { t } = useTranslation();
  const { carId, outcomeId, initialKind = 'returned' } = route.params;
  const query = useOutcomeFormSource(carId, outcomeId);
  if (!query.isSuccess)
    return <PendingScreen title={t('common.car')} query={query} skeleton="form" />;
  return <OutcomeEditor source={query.data} initialKind={initialKind} />;
}
