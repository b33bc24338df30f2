import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '@/context/AppContextProvider';
import { toCalendarDate } from '@/domain/calendarDate';
import { toBackupFailure } from '@/operations/backup/backupFailure';
import { yieldToUi } from '@/operations/progress';
import { readSnapshotSummary } from '@/operations/snapshot/readSnapshot';
import { preventLineBreaks } from '@/utils/text';
import { useSummaryText } from '../backup/useSummaryText';
import { useFormatters } from '../useFormatters';

export type SnapshotDescription = { title: string; detail?: string } & (
  { state: 'reading' | 'unreadable' } | { state: 'restorable'; date: string }
);

/** Describes the archive at `path` by its date and counts, or by the reason why it cannot be read. */
export function useSnapshotDescription(path: string): SnapshotDescription {
  const { t } = useTranslation();
  const services = useAppServices();
  const describeSummary = useSummaryText();
  const { formatCalendarDate } = useFormatters();
  const query = useQuery({
    queryKey: ['snapshotSummary', path],
    queryFn: () => yieldToUi().then(() => readSnapshotSummary(services, path)),
  });

  if (query.isPending) return { state: 'reading', title: t('snapshot.found.reading') };
  if (query.isError) {
    const cause = toBackupFailure(query.error).code === 'newerFormat' ? 'newer' : 'unreadable';
    return {
      state: 'unreadable',
      title: t(`snapshot.found.${cause}Title`),
      detail: t(`snapshot.found.${cause}Detail`),
    };
  }
  const date = preventLineBreaks(
    formatCalendarDate(toCalendarDate(query.data.createdAt), 'dayMonthYear'),
  );
  const title = t('snapshot.found.title', { date });
  return { state: 'restorable', date, title, detail: describeSummary(query.data) };
}
