import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ServiceIntervalEditor } from '@/components/schedules/ServiceIntervalEditor';
import { useServiceIntervalSource } from '@/hooks/schedules/useServiceIntervalSource';
import type { StackScreenProps } from '../navigation/routes';

export function ServiceIntervalEditorScreen({
  route,
}: StackScreenProps<'ServiceIntervalEditor'>): ReactNode {
  const { t } = useTranslation();
  const { carId } = route.params;
  const query = useServiceIntervalSource(carId);
  if (!query.isSuccess)
    return <PendingScreen title={t('service.title')} query={query} skeleton="form" />;
  return <ServiceIntervalEditor source={query.data} />;
}
