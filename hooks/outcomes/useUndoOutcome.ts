import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import type { OutcomeDetail } from '@/database/views/outcomeDetails';
import type { Car } from '@/domain/cars/car';
import { previewOutcome } from '@/operations/outcomes/previewOutcome';
import { undoOutcome } from '@/operations/outcomes/undoOutcome';
import { joinDetails } from '@/utils/text';
import { useEntryChangesQuestion } from '../schedules/useEntryChangesQuestion';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { useOutcomeText } from './useOutcomeText';

/** The returned function asks first, naming all that the undo deletes or logs. */
export function useUndoOutcome(car: Car): (outcome: OutcomeDetail) => void {
  const { t } = useTranslation();
  const context = useAppContext();
  const showDialog = useDialog();
  const createQuestion = useEntryChangesQuestion();
  const { listRecordTexts } = useOutcomeText(car.unit);
  const { runAction, showSuccess } = useFeedback();
  const runUndoOutcome = useOperation(undoOutcome);

  async function undoAfterConfirmation(outcome: OutcomeDetail): Promise<void> {
    const label = t(`termEnd.undo.${outcome.kind}`);
    const { entryChanges } = previewOutcome(context, car.id, null, outcome);
    // The actions name the photos, which can be kept.
    const records = joinDetails(...listRecordTexts({ ...outcome, photos: [] }));
    const question = createQuestion<'undo' | 'keepPhotos'>({
      icon: 'arrow-undo',
      title: t('termEnd.undoTitle', { action: label }),
      introduction: records
        ? t('termEnd.undoDeletes', { records })
        : t(`termEnd.undoEffects.${outcome.kind}`),
      choices: [{ value: 'undo', label, changes: entryChanges }],
    });
    const photoActions: typeof question.actions = [
      { value: 'keepPhotos', label: t('termEnd.undoKeepPhotos') },
      { value: 'undo', label: t('termEnd.undoDeletePhotos'), isDestructive: true },
    ];
    const answer = await showDialog({
      ...question,
      actions: outcome.photos.length > 0 ? photoActions : question.actions,
    });
    if (answer === null) return;
    await runUndoOutcome(outcome, { keepsPhotos: answer === 'keepPhotos' });
    showSuccess(t('termEnd.undone', { car: car.name }));
  }

  return (outcome) => runAction(() => undoAfterConfirmation(outcome));
}
