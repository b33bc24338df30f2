import { useTranslation } from 'react-i18next';
import type { SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import type { Entry } from '@/domain/entries/entry';
import {
  countEntryChanges,
  mergeEntryChanges,
  type EntryChanges,
} from '@/domain/schedules/seriesPlan';
import { capitalizeFirstLetter } from '@/utils/text';
import { useFormatters } from '../useFormatters';

type Cost = Pick<Entry, 'amountCents' | 'currency'>;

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
}

type CreateQuestion = <Value extends string>(
  content: QuestionContent<Value>,
) => SaveQuestion<Value>;

/** The returned function words a question that gives each choice's counts and totals. */
export function useEntryChangesQuestion(): CreateQuestion {
  const { t } = useTranslation();
  const { formatMoney, formatCalendarDate } = useFormatters();
  const today = useToday();

  function formatTotals(costs: Cost[]): string {
    const totals = new Map<string, number>();
    for (const { amountCents, currency } of costs)
      totals.set(currency, (totals.get(currency) ?? 0) + (amountCents ?? 0));
    return [...totals].map(([currency, cents]) => formatMoney(cents, currency)).join(' + ');
  }

  function listFutureEntries({ updates, removals }: EntryChanges): Entry[] {
    const entries = [...removals, ...updates.map(({ previousEntry }) => previousEntry)];
    return entries.filter(({ date }) => date > today);
  }

  function describeCosts(key: 'added' | 'removed' | 'changed' | 'future', costs: Cost[]): string {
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

  function describeChanges(changes: EntryChanges): string {
    const visibleRemovals = changes.removals.filter(({ date }) => date <= today);
    const clauses = [
      describeCosts('removed', visibleRemovals),
      describeUpdates(changes.updates.filter(({ previousEntry }) => previousEntry.date <= today)),
      describeCosts('added', changes.additions),
      describeCosts('future', listFutureEntries(changes)),
    ];
    return clauses.filter(Boolean).join(', ');
  }

  return ({ introduction, choices, editedEntryCount, paidMonthCount, ...content }) => {
    const outcomes = choices.map(({ label, changes }) => {
      const description = describeChanges(mergeEntryChanges([changes]));
      if (description === '') return null;
      if (choices.length === 1) return `${capitalizeFirstLetter(description)}.`;
      return `${label}: ${description}.`;
    });
    const allChanges = mergeEntryChanges(choices.map(({ changes }) => changes));
    const paragraphs = [
      introduction,
      ...outcomes,
      paidMonthCount && t('series.paidMonthsNote', { count: paidMonthCount }),
      editedEntryCount && t('series.editedEntriesNote', { count: editedEntryCount }),
      listFutureEntries(allChanges).length > 0 &&
        t('series.clockNote', { date: formatCalendarDate(today, 'dayMonthYear') }),
    ];
    return { ...content, message: paragraphs.filter(Boolean).join('\n\n'), actions: choices };
  };
}

type CreateConfirmation = (changes: EntryChanges, label: string) => SaveQuestion<'confirm'> | null;

/** The returned function words a question with one action, or returns null if no entry changes. */
export function useEntryChangesConfirmation(): CreateConfirmation {
  const { t } = useTranslation();
  const createQuestion = useEntryChangesQuestion();
  return (changes, label) => {
    if (countEntryChanges(changes) === 0) return null;
    const title = t('series.scopeTitle');
    return createQuestion({
      icon: 'repeat',
      title,
      choices: [{ value: 'confirm', label, changes }],
    });
  };
}
