import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useSaveQuestions, type SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import { getNextOccurrenceDate } from '@/domain/schedules/costSeries';
import { mergeEntryChanges, type SeriesPlan } from '@/domain/schedules/seriesPlan';
import {
  changeOwnership,
  planOwnershipChange,
  type OwnershipChange,
  type Resumption,
} from '@/operations/cars/changeOwnership';
import { joinDetails } from '@/utils/text';
import {
  useEntryChangesConfirmation,
  useEntryChangesQuestion,
  type EntryChoice,
} from '../schedules/useEntryChangesQuestion';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';

/** `actionLabel` names the change in its question. Resolves to false when the user cancels. */
type RequestOwnershipChange = (change: OwnershipChange, actionLabel: string) => Promise<boolean>;

/** Asks first when the change adds or removes entries, or can resume an archived car's costs. */
export function useOwnershipChange(carId: string): RequestOwnershipChange {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const { formatMoney } = useFormatters();
  const askQuestions = useSaveQuestions();
  const createQuestion = useEntryChangesQuestion();
  const createConfirmation = useEntryChangesConfirmation();
  const runChangeOwnership = useOperation(changeOwnership);

  function describeSeries({ series }: SeriesPlan): string {
    return joinDetails(
      t(`entryTypes.${series.type}`),
      t(`series.frequency.${series.frequency}`),
      formatMoney(series.amountCents, series.currency),
    );
  }

  function createResumptionQuestion(change: OwnershipChange): SaveQuestion<Resumption> | null {
    const planResumption = (resumption: Resumption): SeriesPlan[] =>
      planOwnershipChange(context, carId, { ...change, resumption });
    const resumablePlans = planResumption('backfill').filter(
      ({ series, additions }) => additions.length > 0 || getNextOccurrenceDate(series, today),
    );
    if (resumablePlans.length === 0) return null;

    const future = mergeEntryChanges(planResumption('future'));
    const backfill = mergeEntryChanges(resumablePlans);
    const count = backfill.additions.length - future.additions.length;
    const choices: EntryChoice<Resumption>[] = [
      { value: 'future', label: t('series.resumeToday'), changes: future },
      { value: 'backfill', label: t('series.addMissed', { count }), changes: backfill },
      { value: 'none', label: t('series.leaveStopped'), changes: {} },
    ];
    return createQuestion({
      icon: 'repeat',
      title: t('series.resumeTitle'),
      introduction: resumablePlans.map(describeSeries).join('\n'),
      choices: choices.filter(({ value }) => value !== 'backfill' || count > 0),
    });
  }

  return async (change, actionLabel) => {
    const isUnarchiving = change.archived === false;
    const changes = mergeEntryChanges(planOwnershipChange(context, carId, change));
    const answers = await askQuestions({
      resumption: isUnarchiving ? createResumptionQuestion(change) : null,
      entries: isUnarchiving ? null : createConfirmation(changes, actionLabel),
    });
    if (!answers) return false;
    await runChangeOwnership(carId, { ...change, resumption: answers.resumption });
    return true;
  };
}
