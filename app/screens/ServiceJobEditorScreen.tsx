import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ServiceJobEditor } from '@/components/schedules/ServiceJobEditor';
import { useServiceJobSource } from '@/hooks/schedules/useServiceJobForm';
import type { StackScreenProps } from '../navigation/routes';

export function ServiceJobEditorScreen({ route }: StackScreenProps<'ServiceJobEditor'>): ReactNode {
  const { t } = useTranslation();
  const { carId, jobId, presetKey } = route.params;
  const query = useServiceJobSource(carId, jobId);
  const title = t(jobId ? 'service.edit' : 'service.add');
  if (!query.isSuccess) return <PendingScreen title={title} query={query} skeleton="form" />;
  return <ServiceJobEditor title={title} source={query.data} presetKey={presetKey} />;
}
