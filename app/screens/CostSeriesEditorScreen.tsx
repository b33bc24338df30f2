import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { CostSeriesEditor } from '@/components/schedules/CostSeriesEditor';
import { requireCarProfile } from '@/database/cars';
import { requireSeries } from '@/database/costSeries';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import type { StackScreenProps } from '../navigation/routes';

export function CostSeriesEditorScreen({ route }: StackScreenProps<'CostSeriesEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseSnapshot((database) => {
    const series = requireSeries(database, route.params.seriesId);
    return { series, profile: requireCarProfile(database, series.carId) };
  });
  if (!query.isSuccess)
    return <PendingScreen title={t('series.title')} query={query} skeleton="form" />;
  return <CostSeriesEditor {...query.data} />;
}
