import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarIdentityFields } from '@/components/cars/editor/CarIdentityFields';
import { ContractFields } from '@/components/cars/editor/ContractFields';
import type { IdentifierField } from '@/components/cars/editor/IdentifierFields';
import { PurchaseFields } from '@/components/cars/editor/PurchaseFields';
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
  initialField?: IdentifierField | 'purchase';
}

function CarEditor({ title, source, initialField }: CarEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitCarForm } = useCarForm(source);
  // The price of a bought lease is its buy-out.
  const isBoughtLease =
    !source.profile?.finance && source.outcomes.some(({ kind }) => kind === 'bought');
  return (
    <EditorScreen
      form={form}
      title={title}
      submitLabel={t('carEditor.save')}
      onSubmit={submitCarForm}
    >
      <SectionTitle title={t('carEditor.carSection')} />
      <CarIdentityFields
        form={form}
        initialField={initialField === 'purchase' ? undefined : initialField}
      />
      <SectionTitle title={t('carEditor.contractSection')} />
      <ContractFields form={form} isArchived={source.profile?.car.archived ?? false} />
      {isBoughtLease ? null : (
        <PurchaseFields form={form} isInitialField={initialField === 'purchase'} />
      )}
    </EditorScreen>
  );
}

export function CarEditorScreen({ route }: StackScreenProps<'CarEditor'>): ReactNode {
  const { t } = useTranslation();
  const { carId, initialField } = route.params;
  const title = t(carId ? 'carDetail.editCar' : 'cars.add');
  const query = useCarFormSource(carId);
  if (!query.isSuccess) return <PendingScreen title={title} query={query} skeleton="form" />;
  return <CarEditor title={title} source={query.data} initialField={initialField} />;
}
