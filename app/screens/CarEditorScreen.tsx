import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarIdentityFields } from '@/components/cars/editor/CarIdentityFields';
import { ContractFields } from '@/components/cars/editor/ContractFields';
import type { IdentifierField } from '@/components/cars/editor/IdentifierFields';
import { EditorScreen } from '@/components/common/screens/EditorScreen';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { CarFormSource } from '@/hooks/cars/carFormValues';
import { useCarForm } from '@/hooks/cars/useCarForm';
import { useCarFormSource } from '@/hooks/cars/useCarFormSource';
import type { StackScreenProps } from '../navigation/routes';

interface CarEditorProps {
  title: string;
  source: CarFormSource;
  initialField?: IdentifierField;
}

function CarEditor({ title, source, initialField }: CarEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitCarForm } = useCarForm(source);
  return (
    <EditorScreen
      form={form}
      title={title}
      submitLabel={t('carEditor.save')}
      onSubmit={submitCarForm}
    >
      <SectionTitle title={t('carEditor.carSection')} />
      <CarIdentityFields form={form} initialField={initialField} />
      <SectionTitle title={t('carEditor.contractSection')} />
      <ContractFields form={form} isArchived={source.profile?.car.archived ?? false} />
    </EditorScreen>
  );
}

export function CarEditorScreen({ route }: StackScreenProps<'CarEditor'>): ReactNode {
  const { t } = useTranslation();
  const { carId, initialField } = route.params;
  const title = t(carId ? 'carDetail.editCar' : 'cars.add');
  const query = useCarFormSource(carId);
  if (!query.isSuccess) return <PendingScreen title={title} query={query} skeleton="form" />;
  return (
    <CarEditor
      title={title}
      source={query.data}
      initialField={initialField === 'purchase' ? undefined : initialField}
    />
  );
}
