import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import { countCarEntries, type CarDetail } from '@/database/views/carDetail';
import { findDisposal } from '@/domain/outcomes/outcome';
import { PAY_OFF, type OwnershipChange } from '@/operations/cars/changeOwnership';
import { deleteCar } from '@/operations/cars/deleteCar';
import { useUndoOutcome } from '../outcomes/useUndoOutcome';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useCountFormatter } from '../useCountFormatter';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { useOwnershipChange } from './useOwnershipChange';

export type CarAction =
  | 'editCar'
  | 'endTerm'
  | 'sellCar'
  | 'markPaidOff'
  | 'undoPaidOff'
  | 'archiveCar'
  | 'unarchiveCar'
  | 'deleteCar';

export function useCarActions({
  profile: { car },
  documents,
  outcomes,
}: CarDetail): Record<CarAction, () => void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAppContext();
  const today = useToday();
  const formatCount = useCountFormatter();
  const confirmDeletion = useConfirmDeletion();
  const { runAction, showSuccess } = useFeedback();
  const requestOwnershipChange = useOwnershipChange(car.id);
  const requestUndo = useUndoOutcome(car);
  const runDeleteCar = useOperation(deleteCar);

  function runOwnershipChange(
    change: OwnershipChange,
    labelKey: ParseKeys,
    successKey: ParseKeys,
  ): void {
    runAction(async () => {
      if (await requestOwnershipChange(change, t(labelKey)))
        showSuccess(t(successKey, { car: car.name }));
    });
  }

  /** For a returned or sold car, undoes that outcome. */
  function unarchiveCar(): void {
    const disposal = findDisposal(outcomes);
    if (disposal) requestUndo(disposal);
    else runOwnershipChange({ archived: false }, 'carDetail.unarchiveCar', 'carDetail.unarchived');
  }

  function describeDeletion(): string {
    const entryCount = countCarEntries(database, car.id, today);
    if (entryCount === 0 && documents.length === 0) return t('carDetail.deleteStoryMessage');
    const entriesText = formatCount('entries', entryCount);
    const documentsText = formatCount('documents', documents.length);
    if (entryCount > 0 && documents.length > 0)
      return t('carDetail.deleteMessage', { entries: entriesText, documents: documentsText });
    return t('carDetail.deleteRecordsMessage', {
      count: entryCount + documents.length,
      records: entryCount > 0 ? entriesText : documentsText,
    });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const advice = t(car.archived ? 'carDetail.deleteIsFinal' : 'carDetail.archiveInstead');
    const isConfirmed = await confirmDeletion({
      title: t('carDetail.deleteTitle', { car: car.name }),
      message: `${describeDeletion()} ${advice}`,
      actionLabel: t('carDetail.deleteCar'),
    });
    if (!isConfirmed) return;
    await runDeleteCar(car.id);
    navigation.goBack();
    showSuccess(t('carDetail.deleted', { car: car.name }));
  }

  return {
    editCar: () => navigation.navigate('CarEditor', { carId: car.id }),
    endTerm: () => navigation.navigate('OutcomeEditor', { carId: car.id }),
    sellCar: () => navigation.navigate('OutcomeEditor', { carId: car.id, initialKind: 'sold' }),
    markPaidOff: () => runOwnershipChange(PAY_OFF, 'carDetail.markPaidOff', 'carDetail.paidOff'),
    undoPaidOff: () =>
      runOwnershipChange(
        { ownership: 'financed' },
        'carDetail.undoPaidOff',
        'carDetail.financedAgain',
      ),
    archiveCar: () =>
      runOwnershipChange({ archived: true }, 'carDetail.archiveCar', 'carDetail.archived'),
    unarchiveCar,
    deleteCar: () => runAction(deleteAfterConfirmation),
  };
}
