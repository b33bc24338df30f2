import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import {
  countEntryChanges,
  mergeEntryChanges,
  type EntryChanges,
} from '@/domain/schedules/seriesPlan';
import type { ChangeScope } from '@/domain/schedules/seriesRevision';
import type { EntryChoice } from './useEntryChangesQuestion';

type ListScopeChoices = (
  planChanges: (scope: ChangeScope) => EntryChanges,
) => EntryChoice<ChangeScope>[];

function areChangesEqual(first: EntryChanges, second: EntryChanges): boolean {
  return JSON.stringify(mergeEntryChanges([first])) === JSON.stringify(mergeEntryChanges([second]));
}

/** The returned function lists the scopes with distinct results, and none if no entry changes. */
export function useScopeChoices(): ListScopeChoices {
  const { t } = useTranslation();
  const today = useToday();

  function getCorrectionLabel({ additions, updates, removals }: EntryChanges): string {
    const updateCount = updates.filter(({ previousEntry }) => previousEntry.date <= today).length;
    if (updateCount > 0) return t('series.correctAll', { count: updateCount });
    if (removals.length > 0 && additions.length === 0)
      return t('series.removeEntries', { count: removals.length });
    if (additions.length > 0 && removals.length === 0)
      return t('series.addEntries', { count: additions.length });
    return t('series.correctEntries');
  }

  return (planChanges) => {
    const all = planChanges('all');
    const future = planChanges('future');
    const backfill = planChanges('backfill');
    const hasGap = !areChangesEqual(all, backfill);
    const correctsPast = !areChangesEqual(all, future);
    if (!hasGap && !correctsPast && countEntryChanges(all) === 0) return [];

    const label = hasGap && !correctsPast ? t('series.continueToday') : getCorrectionLabel(all);
    const choices: EntryChoice<ChangeScope>[] = [{ value: 'all', label, changes: all }];
    if (correctsPast)
      choices.push({ value: 'future', label: t('series.fromNow'), changes: future });
    if (hasGap) {
      const count = backfill.additions.length - all.additions.length;
      const labelKey = correctsPast ? 'series.correctAndAddMissed' : 'series.addMissed';
      choices.push({ value: 'backfill', label: t(labelKey, { count }), changes: backfill });
    }
    return choices;
  };
}
