import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ServiceIntervalEditor } from '@/components/schedules/ServiceIntervalEditor';
import { requireCarProfile } from '@/database/cars';
import { selectLoggedService, selectServiceInterval } from '@/database/serviceIntervals';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import type { StackScreenProps } from '../navigation/routes';

export function ServiceIntervalEditorScreen({
  route,
}: StackScreenProps<'ServiceIntervalEditor'>): ReactNode {
  const { t } = useTranslation();
  const { carId } = route.params;
  const query = useDatabaseSnapshot((database) => ({
    car: requireCarProfile(database, carId).car,
    interval: selectServiceInterval(database, carId),
    loggedService: selectLoggedService(database, carId),
  }));
  if (!query.isSuccess)
    return <PendingScreen title={t('service.title')} query={query} skeleton="form" />;
  return <ServiceIntervalEditor source={query.data} />;
}
