import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStartPressGuard } from '@/context/PressGuardProvider';
import { useToday } from '@/context/TodayProvider';
import { upsertDismissal } from '@/database/dismissals';
import { selectGlance, type Glance } from '@/database/views/glance';
import {
  getAttentionItemKey,
  SNOOZE_DAYS,
  type AttentionItem,
  type Dismissal,
} from '@/domain/home/attentionItem';
import { addCalendarDays } from '@/domain/calendarDate';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';

export function useGlance(): UseQueryResult<Glance> {
  const today = useToday();
  return useDatabaseQuery(['glance', today], (database) => selectGlance(database, today));
}

/** The returned function starts the press guard, because the next item has the same button. */
export function useSnoozeItem(): (item: AttentionItem) => void {
  const { t } = useTranslation();
  const startPressGuard = useStartPressGuard();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const saveDismissal = useOperation(({ database }, dismissal: Dismissal) =>
    upsertDismissal(database, dismissal),
  );

  async function snoozeItem(item: AttentionItem): Promise<void> {
    startPressGuard();

    const until = addCalendarDays(today, SNOOZE_DAYS);
    await saveDismissal({ itemKey: getAttentionItemKey(item), carId: item.car?.id ?? null, until });
    showSuccess(t('home.snoozed', { date: formatCalendarDate(until) }));
  }

  return (item) => runAction(() => snoozeItem(item));
}
