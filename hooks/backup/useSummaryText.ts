import { useTranslation } from 'react-i18next';
import type { DataSummary } from '@/domain/backup/dataSummary';
import { useFormatters } from '../useFormatters';

/** The returned function gives, for example, "2 cars, 1,250 entries and 1 document". */
export function useSummaryText(): (summary: DataSummary) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const describeCount = (noun: 'cars' | 'entries' | 'documents', count: number): string =>
    t(`backup.counts.${noun}`, { count, number: formatNumber(count) });
  return ({ carCount, entryCount, documentCount }) =>
    t('backup.counts.all', {
      cars: describeCount('cars', carCount),
      entries: describeCount('entries', entryCount),
      documents: describeCount('documents', documentCount),
    });
}
