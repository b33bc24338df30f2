import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarIdentityFields } from '@/components/cars/editor/CarIdentityFields';
import { ContractFields } from '@/components/cars/editor/ContractFields';
import { ActionButton } from '@/components/common/ActionButton';
import { FormScreen } from '@/components/common/FormScreen';
import { PendingScreen } from '@/components/common/PendingScreen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { requireCarProfile } from '@/database/cars';
import type { CarFormSource } from '@/hooks/carFormValues';
import { useCarForm } from '@/hooks/useCarForm';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { findContractSeries } from '@/operations/series/syncContractSeries';
import type { StackScreenProps } from '../navigation/routes';

interface CarEditorProps {
  title: string;
  source: CarFormSource;
}

function CarEditor({ title, source }: CarEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitCarForm } = useCarForm(source);
  return (
    <FormScreen
      header={<ScreenHeader title={title} backKind="close" />}
      footer={<ActionButton label={t('carEditor.save')} onPress={submitCarForm} />}
    >
      <SectionTitle title={t('carEditor.carSection')} />
      <CarIdentityFields form={form} />
      <SectionTitle title={t('carEditor.contractSection')} />
      <ContractFields form={form} />
    </FormScreen>
  );
}

export function CarEditorScreen({ route }: StackScreenProps<'CarEditor'>): ReactNode {
  const { t } = useTranslation();
  const { carId } = route.params;
  const title = t(carId ? 'carDetail.editCar' : 'cars.add');
  const query = useDatabaseSnapshot((database) => ({
    profile: carId ? requireCarProfile(database, carId) : null,
    contractSeries: carId ? findContractSeries(database, carId) : null,
  }));
  if (!query.isSuccess) return <PendingScreen title={title} query={query} skeleton="form" />;
  return <CarEditor title={title} source={query.data} />;
}
