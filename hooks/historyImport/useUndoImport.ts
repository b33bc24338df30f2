import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { selectPastImports, type PastImport } from '@/database/carImports';
import type { Car } from '@/domain/cars/car';
import { planUndo, undoImport, type UndoPlan } from '@/operations/historyImport/undoImport';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { usePendingTask } from '../usePendingTask';
import { useCountText } from './useCountText';

export function usePastImports(): UseQueryResult<PastImport[]> {
  return useDatabaseQuery(['pastImports'], selectPastImports);
}

interface UndoImport {
  isUndoing: boolean;
  /** Lists the records to remove in a dialog, and removes them after confirmation. */
  requestUndo: (importId: string, onUndone?: () => void) => void;
}

export function useUndoImport(): UndoImport {
  const { t } = useTranslation();
  const context = useAppContext();
  const describeCount = useCountText();
  const confirmDeletion = useConfirmDeletion();
  const { runAction, showSuccess } = useFeedback();
  const runUndoImport = useOperation(undoImport);
  const { isPending: isUndoing, runTask } = usePendingTask();

  function describeCars(
    key: 'removedCars' | 'keptCars' | 'lostPrices',
    cars: Car[],
  ): string | false {
    return (
      cars.length > 0 && t(`historyImport.undo.${key}`, { count: cars.length, car: cars[0]?.name })
    );
  }

  function describePlan({
    entries,
    editedEntryCount,
    readingCount,
    removedCars,
    keptCars,
  }: UndoPlan): string {
    const [first, second] = [
      entries.length > 0 && describeCount('entries', entries.length),
      readingCount > 0 && describeCount('readings', readingCount),
    ].filter(Boolean);
    const edits =
      editedEntryCount > 0
        ? describeCount('editedEntries', editedEntryCount)
        : t('historyImport.undo.noEdits');
    return [
      first && t(`historyImport.undo.${second ? 'removesBoth' : 'removes'}`, { first, second }),
      entries.length > 0 && edits,
      describeCars('removedCars', removedCars),
      describeCars(
        'keptCars',
        keptCars.flatMap(({ car, wasCreated }) => (wasCreated ? car : [])),
      ),
      describeCars(
        'lostPrices',
        keptCars.flatMap(({ car, losesPrice }) => (losesPrice ? car : [])),
      ),
    ]
      .filter(Boolean)
      .join(' ');
  }

  async function confirmAndUndo(importId: string, onUndone?: () => void): Promise<void> {
    const plan = await runTask(() => planUndo(context, importId));
    const isConfirmed = await confirmDeletion({
      title: t('historyImport.undo.title'),
      message: describePlan(plan) || t('historyImport.undo.nothingLeft'),
      actionLabel: t('historyImport.undo.action'),
    });
    if (!isConfirmed) return;
    await runTask(() => runUndoImport(importId));
    showSuccess(t('historyImport.undo.done'));
    onUndone?.();
  }

  return {
    isUndoing,
    requestUndo: (importId, onUndone) => runAction(() => confirmAndUndo(importId, onUndone)),
  };
}
