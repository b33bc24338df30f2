import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { CostSeriesEditor } from '@/components/schedules/CostSeriesEditor';
import { useCostSeriesSource } from '@/hooks/schedules/useCostSeriesSource';
import type { StackScreenProps } from '../navigation/routes';

export function CostSeriesEditorScreen({ route }: StackScreenProps<'CostSeriesEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useCostSeriesSource(route.params.seriesId);
  if (!query.isSuccess)
    return <PendingScreen title={t('series.title')} query={query} skeleton="form" />;
  return <CostSeriesEditor {...query.data} />;
}
