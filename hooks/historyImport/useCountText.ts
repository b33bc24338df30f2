import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

type CountKey =
  | 'importEntries'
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
