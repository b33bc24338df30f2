import { useTranslation } from 'react-i18next';
import type { DataSummary } from '@/domain/backup/dataSummary';
import { useCountFormatter } from '../useCountFormatter';

/** The returned function gives, for example, "2 cars, 1,250 entries and 1 document". */
export function useSummaryText(): (summary: DataSummary) => string {
  const { t } = useTranslation();
  const formatCount = useCountFormatter();
  return ({ carCount, entryCount, documentCount }) =>
    t('counts.all', {
      cars: formatCount('cars', carCount),
      entries: formatCount('entries', entryCount),
      documents: formatCount('documents', documentCount),
    });
}
