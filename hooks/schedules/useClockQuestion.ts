import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import { mergeEntryChanges } from '@/domain/schedules/seriesPlan';
import { planRedating, redateFutureChanges } from '@/operations/schedules/redateFutureChanges';
import { preventLineBreaks } from '@/utils/text';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';
import { useEntryChangesQuestion } from './useEntryChangesQuestion';

/** At launch and when the date changes, offers to move changes dated in the future to today. */
export function useClockQuestion(): void {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const showDialog = useDialog();
  const createQuestion = useEntryChangesQuestion();
  const { formatCalendarDate } = useFormatters();
  const { runAction } = useFeedback();
  const runRedateFutureChanges = useOperation(redateFutureChanges);

  async function redateAfterConfirmation(): Promise<void> {
    const { cars, seriesPlans } = planRedating(context);
    if (cars.length === 0) return;
    const changes = mergeEntryChanges(seriesPlans);
    const answer = await showDialog(
      createQuestion({
        icon: 'calendar',
        title: t('series.clockTitle', {
          date: preventLineBreaks(formatCalendarDate(today, 'dayMonthYear')),
        }),
        introduction: t('series.clockMessage', { cars: cars.map(({ name }) => name).join(', ') }),
        choices: [
          {
            value: 'redate',
            label: t('series.applyToday'),
            isDestructive: changes.removals.length > 0,
            changes,
          },
        ],
        cancelLabel: t('series.clockIsWrong'),
        hasClockNote: false,
      }),
    );
    if (answer) await runRedateFutureChanges();
  }

  const startCheck = useEffectEvent(() => runAction(redateAfterConfirmation));
  useEffect(() => startCheck(), [today]);
}
