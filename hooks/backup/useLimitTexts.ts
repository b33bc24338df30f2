import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_RECORD_COUNT,
} from '@/domain/backup/backup';
import { useFormatters } from '../useFormatters';
import { appendUnit } from '@/utils/numberFormat';

/** Returns the backup limits as interpolation values for failure messages. */
export function useLimitTexts(): Record<'maxSize' | 'maxRecordCount', string> {
  const { formatNumber } = useFormatters();
  return {
    maxSize: appendUnit(formatNumber(MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE), 'MB'),
    maxRecordCount: formatNumber(MAX_BACKUP_RECORD_COUNT),
  };
}
