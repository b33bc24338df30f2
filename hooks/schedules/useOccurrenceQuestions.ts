import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import type { SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import { requireSeries, selectContractSeries } from '@/database/costSeries';
import type { Entry } from '@/domain/entries/entry';
import { getNextOccurrenceDate, type Repetition } from '@/domain/schedules/costSeries';
import {
  canPropagateEdit,
  OCCURRENCE_SCOPES,
  toOccurrence,
  type EntryValues,
  type OccurrenceScope,
} from '@/domain/schedules/occurrenceEdit';
import { listDeletedEntries } from '@/operations/entries/deleteEntry';
import { findLoggedPayment } from '@/operations/schedules/loggedPayment';
import { planNewSeries, planOccurrenceEdit } from '@/operations/schedules/planEntrySeries';
import { useFormatters } from '../useFormatters';
import { useEntryChangesQuestion } from './useEntryChangesQuestion';

type ScopeQuestion = SaveQuestion<OccurrenceScope>;

interface OccurrenceQuestions {
  /** Returns null when the save concerns no other entry. `storedEntry` is null for a new one. */
  createSaveQuestion: (
    storedEntry: Entry | null,
    entry: EntryValues,
    repetition: Repetition | null,
  ) => ScopeQuestion | null;
  createDeletionQuestion: (entry: Entry) => ScopeQuestion;
}

/** The entry editor's questions about the series that an entry starts or belongs to. */
export function useOccurrenceQuestions(): OccurrenceQuestions {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const { formatCalendarDate, formatMoney } = useFormatters();
  const createQuestion = useEntryChangesQuestion();

  function duplicatesContract({ type, carId }: EntryValues): boolean {
    const series = type === 'payment' ? selectContractSeries(context.database, carId) : null;
    return series !== null && getNextOccurrenceDate(series, today) !== null;
  }

  function createStartQuestion(
    entry: EntryValues,
    repetition: Repetition,
    isNewEntry: boolean,
  ): ScopeQuestion | null {
    const dueOccurrences = planNewSeries(context, entry, repetition).additions;
    const isDuplicate = duplicatesContract(entry);
    if (dueOccurrences.length === 0 && !isDuplicate) return null;
    const firstOccurrence = isNewEntry ? toOccurrence(entry) : null;
    const additions = firstOccurrence ? [firstOccurrence, ...dueOccurrences] : dueOccurrences;
    const count = additions.length;
    const label = isDuplicate ? t('carEditor.keepBoth') : t('series.addEntries', { count });
    return createQuestion({
      icon: 'repeat',
      title: t(`series.startTitles.${repetition.frequency}`),
      introduction: t(isDuplicate ? 'series.contractIsLogged' : 'series.startsInPast'),
      choices: [{ value: 'all', label, changes: { additions } }],
      cancelLabel: t('common.keepEditing'),
    });
  }

  function createPaidMonthQuestion(entry: EntryValues): ScopeQuestion | null {
    const payment = findLoggedPayment(context, entry);
    if (!payment?.amountCents) return null;
    return {
      icon: 'repeat',
      title: t('series.paidMonthTitle'),
      message: t('series.paidMonthMessage', {
        amount: formatMoney(payment.amountCents, payment.currency),
        date: formatCalendarDate(payment.date),
      }),
      actions: [{ value: 'one', label: t('carEditor.keepBoth') }],
      cancelLabel: t('common.keepEditing'),
    };
  }

  function createEditQuestion(previousEntry: Entry, entry: EntryValues): ScopeQuestion {
    const plans = OCCURRENCE_SCOPES.map((value) => ({
      value,
      plan: planOccurrenceEdit(context, previousEntry, entry, value),
    }));
    const ownUpdate = {
      previousEntry,
      entry: { ...previousEntry, ...entry, id: previousEntry.id },
    };
    return createQuestion({
      icon: 'repeat',
      title: t('series.editTitle'),
      introduction: t('series.editMessage'),
      choices: plans.map(({ value, plan }) => ({
        value,
        label: t(`series.scopes.${value}`),
        changes: value === 'one' || !plan ? {} : { ...plan, updates: [ownUpdate, ...plan.updates] },
      })),
      editedEntryCount: plans.at(-1)?.plan?.editedEntryCount,
    });
  }

  return {
    createSaveQuestion(storedEntry, entry, repetition) {
      if (!storedEntry && !repetition) return createPaidMonthQuestion(entry);
      if (!storedEntry?.seriesId)
        return repetition && createStartQuestion(entry, repetition, storedEntry === null);
      const series = requireSeries(context.database, storedEntry.seriesId);
      return canPropagateEdit(series, storedEntry, entry)
        ? createEditQuestion(storedEntry, entry)
        : null;
    },

    createDeletionQuestion(entry) {
      const content = { icon: 'trash', cancelLabel: t('common.keep') } as const;
      if (entry.seriesId === null) {
        return {
          ...content,
          title: t('entries.deleteTitle'),
          message: t('entries.deleteMessage'),
          actions: [{ value: 'one', label: t('entries.delete'), isDestructive: true }],
        };
      }
      return createQuestion({
        ...content,
        title: t('series.deleteEntryTitle'),
        introduction: t('series.deleteEntryMessage'),
        choices: OCCURRENCE_SCOPES.map((value) => ({
          value,
          label: t(`series.scopes.${value}`),
          isDestructive: true,
          changes: value === 'one' ? {} : { removals: listDeletedEntries(context, entry, value) },
        })),
      });
    },
  };
}
