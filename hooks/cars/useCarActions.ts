import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { selectEntrySummary, type CarDetail } from '@/database/views/carDetail';
import { deleteCar } from '@/operations/cars/deleteCar';
import { markPaidOff, undoPaidOff } from '@/operations/cars/payOff';
import { setCarArchived } from '@/operations/cars/setCarArchived';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';

export type CarAction =
  'editCar' | 'markPaidOff' | 'undoPaidOff' | 'archiveCar' | 'unarchiveCar' | 'deleteCar';

export function useCarActions({
  profile: { car },
  documents,
}: CarDetail): Record<CarAction, () => void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAppContext();
  const confirmDeletion = useConfirmDeletion();
  const { runAction, showSuccess } = useFeedback();
  const runMarkPaidOff = useOperation(markPaidOff);
  const runUndoPaidOff = useOperation(undoPaidOff);
  const runSetArchived = useOperation(setCarArchived);
  const runDeleteCar = useOperation(deleteCar);

  function reportResult(result: Promise<void>, successKey: ParseKeys): void {
    runAction(() => result.then(() => showSuccess(t(successKey, { car: car.name }))));
  }

  function describeDeletion(): string {
    const { entryCount } = selectEntrySummary(database, car.id);
    if (entryCount === 0 && documents.length === 0) return t('carDetail.deleteStoryMessage');
    const entriesText = t('carDetail.entryCount', { count: entryCount });
    const documentsText = t('carDetail.documentCount', { count: documents.length });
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
    markPaidOff: () => reportResult(runMarkPaidOff(car.id), 'carDetail.paidOff'),
    undoPaidOff: () => reportResult(runUndoPaidOff(car.id), 'carDetail.financedAgain'),
    archiveCar: () => reportResult(runSetArchived(car.id, true), 'carDetail.archived'),
    unarchiveCar: () => reportResult(runSetArchived(car.id, false), 'carDetail.unarchived'),
    deleteCar: () => runAction(deleteAfterConfirmation),
  };
}
