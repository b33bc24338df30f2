import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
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

const DOUBLE_PRESS_INTERVAL_MS = 600;

export function useGlance(): UseQueryResult<Glance> {
  const today = useToday();
  return useDatabaseQuery(['glance', today], (database) => selectGlance(database, today));
}

/** Ignores the second half of a double press, which would snooze the next item before it is read. */
export function useSnoozeItem(): (item: AttentionItem) => void {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const saveDismissal = useOperation(({ database }, dismissal: Dismissal) =>
    upsertDismissal(database, dismissal),
  );
  const lastPressTimeRef = useRef(0);

  async function snoozeItem(item: AttentionItem): Promise<void> {
    const pressTime = clock.getTime();
    if (Math.abs(pressTime - lastPressTimeRef.current) < DOUBLE_PRESS_INTERVAL_MS) return;
    lastPressTimeRef.current = pressTime;

    const until = addCalendarDays(today, SNOOZE_DAYS);
    await saveDismissal({ itemKey: getAttentionItemKey(item), carId: item.car?.id ?? null, until });
    showSuccess(t('home.snoozed', { date: formatCalendarDate(until) }));
  }

  return (item) => runAction(() => snoozeItem(item));
}
