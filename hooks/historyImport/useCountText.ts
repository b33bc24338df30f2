import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '../useFormatters';

type CountKey =
  | 'importEntries'
  | 'importReadings'
  | 'rows'
  | 'readings'
  | 'noAmount'
  | 'openQuestions'
  | 'editedEntries'
  | 'entries'
  | 'fills'
  | 'costs'
  | 'duplicates'
  | 'skippedRows'
  | 'rowWarnings'
  | 'showAll';

/** Returns a function that formats a count, with its digits grouped for the phone's locale. */
export function useCountText(): (key: CountKey, count: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (key, count) => t(`historyImport.counts.${key}`, { count, number: formatNumber(count) });
}

/** Returns a function that gives text such as "12 entries · 3 readings". */
export function useRecordCountText(): (counts: {
  entryCount: number;
  readingCount: number;
}) => string {
  const describeCount = useCountText();
  return ({ entryCount, readingCount }) =>
    joinDetails(
      entryCount > 0 && describeCount('entries', entryCount),
      readingCount > 0 && describeCount('readings', readingCount),
    );
}
