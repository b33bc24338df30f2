import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { upsertDismissal } from '@/database/dismissals';
import { selectGlance, type Glance } from '@/database/glance';
import {
  getAttentionItemKey,
  SNOOZE_DAYS,
  type AttentionItem,
  type Dismissal,
} from '@/domain/attention/attentionItem';
import { addCalendarDays } from '@/domain/calendarDate';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFeedback } from './useFeedback';
import { useFormatters } from './useFormatters';
import { useOperation } from './useOperation';

export function useGlance(): UseQueryResult<Glance> {
  const today = useToday();
  return useDatabaseQuery(['glance', today], (database) => selectGlance(database, today));
}

export function useSnoozeItem(): (item: AttentionItem) => void {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const saveDismissal = useOperation(({ database }, dismissal: Dismissal) =>
    upsertDismissal(database, dismissal),
  );
  return (item) =>
    runAction(async () => {
      const until = addCalendarDays(today, SNOOZE_DAYS);
      await saveDismissal({ itemKey: getAttentionItemKey(item), carId: item.car.id, until });
      showSuccess(t('home.snoozed', { date: formatCalendarDate(until) }));
    });
}
