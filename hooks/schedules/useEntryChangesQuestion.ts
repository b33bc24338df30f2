import { useTranslation } from 'react-i18next';
import type { SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import type { Entry } from '@/domain/entries/entry';
import {
  countEntryChanges,
  mergeEntryChanges,
  type EntryChanges,
} from '@/domain/schedules/seriesPlan';
import { preventLineBreaks } from '@/utils/text';
import { useFormatters } from '../useFormatters';

type Cost = Pick<Entry, 'amountCents' | 'currency'>;
type ChangeKind = 'added' | 'removed' | 'changed' | 'removedFuture' | 'changedFuture';

/** An action of a question, with what choosing it does to entries. */
export interface EntryChoice<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
  changes: Partial<EntryChanges>;
}

interface QuestionContent<Value extends string> extends Pick<
  SaveQuestion<Value>,
  'icon' | 'title' | 'cancelLabel'
> {
  introduction?: string;
  choices: EntryChoice<Value>[];
  editedEntryCount?: number;
  paidMonthCount?: number;
  /** Defaults to whether a choice affects an entry dated after today. */
  hasClockNote?: boolean;
}

type CreateQuestion = <Value extends string>(
  content: QuestionContent<Value>,
) => SaveQuestion<Value>;

/** The returned function creates a question that gives each choice's counts and totals. */
export function useEntryChangesQuestion(): CreateQuestion {
  const { t } = useTranslation();
  const { formatMoney, formatCalendarDate } = useFormatters();
  const today = useToday();
  const isFuture = ({ date }: Entry): boolean => date > today;

  function formatTotals(costs: Cost[]): string {
    const totals = new Map<string, number>();
    for (const { amountCents, currency } of costs)
      totals.set(currency, (totals.get(currency) ?? 0) + (amountCents ?? 0));
    return [...totals].map(([currency, cents]) => formatMoney(cents, currency)).join(' + ');
  }

  function describeCosts(key: ChangeKind, costs: Cost[]): string {
    if (costs.length === 0) return '';
    return t(`series.changes.${key}`, { count: costs.length, total: formatTotals(costs) });
  }

  function describeUpdates(updates: EntryChanges['updates']): string {
    const entries = updates.map(({ entry }) => entry);
    const total = formatTotals(entries);
    const previousTotal = formatTotals(updates.map(({ previousEntry }) => previousEntry));
    if (total === previousTotal) return describeCosts('changed', entries);
    return t('series.changes.repriced', { count: entries.length, previousTotal, total });
  }

  function describeChanges({ additions, updates, removals }: EntryChanges): string {
    const sentences = [
      describeCosts(
        'removed',
        removals.filter((entry) => !isFuture(entry)),
      ),
      describeUpdates(updates.filter(({ previousEntry }) => !isFuture(previousEntry))),
      describeCosts('added', additions),
      describeCosts('removedFuture', removals.filter(isFuture)),
      describeCosts(
        'changedFuture',
        updates.map(({ previousEntry }) => previousEntry).filter(isFuture),
      ),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  return ({
    introduction,
    choices,
    editedEntryCount,
    paidMonthCount,
    hasClockNote,
    ...content
  }) => {
    const details = choices.map(({ changes }) => describeChanges(mergeEntryChanges([changes])));
    const isConfirmation = choices.length === 1;
    const { updates, removals } = mergeEntryChanges(choices.map(({ changes }) => changes));
    const affectsFuture =
      removals.some(isFuture) || updates.some(({ previousEntry }) => isFuture(previousEntry));
    const sentences = [
      introduction,
      isConfirmation && details[0],
      paidMonthCount && t('series.paidMonthsNote', { count: paidMonthCount }),
      editedEntryCount && t('series.editedEntriesNote', { count: editedEntryCount }),
      (hasClockNote ?? affectsFuture) &&
        t('series.clockNote', {
          date: preventLineBreaks(formatCalendarDate(today, 'dayMonthYear')),
        }),
    ];
    const actions = isConfirmation
      ? choices
      : choices.map((choice, index) => ({ ...choice, detail: details[index] }));
    return { ...content, message: sentences.filter(Boolean).join(' '), actions };
  };
}

type CreateConfirmation = (
  changes: EntryChanges,
  label: string,
  introduction?: string,
) => SaveQuestion<'confirm'> | null;

/** The returned function creates a question with one action, or null if no entry changes. */
export function useEntryChangesConfirmation(): CreateConfirmation {
  const { t } = useTranslation();
  const createQuestion = useEntryChangesQuestion();
  return (changes, label, introduction) => {
    if (countEntryChanges(changes) === 0) return null;
    return createQuestion({
      icon: 'repeat',
      title: t('series.scopeTitle'),
      introduction,
      choices: [{ value: 'confirm', label, changes }],
    });
  };
}
