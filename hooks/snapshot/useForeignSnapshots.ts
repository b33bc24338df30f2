import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import {
  discardForeignSnapshot,
  listForeignSnapshots,
} from '@/operations/snapshot/snapshotOwnership';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { useSnapshotDescription, type SnapshotDescription } from './useSnapshotDescription';

export function useForeignSnapshotPaths(): string[] {
  const context = useAppContext();
  return useDatabaseQuery(['foreignSnapshots'], () => listForeignSnapshots(context)).data ?? [];
}

interface ForeignSnapshot {
  description: SnapshotDescription;
  openReview: () => void;
  /** Offers to restore or discard the snapshot. */
  showActions: () => void;
}

export function useForeignSnapshot(path: string): ForeignSnapshot {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const discardSnapshot = useOperation(discardForeignSnapshot);
  const description = useSnapshotDescription(path);
  const discardAction = {
    value: 'discard',
    label: t('snapshot.found.discard'),
    isDestructive: true,
  };
  const restoreAction = { value: 'restore', label: t('snapshot.found.restore') };

  function openReview(): void {
    navigation.navigate('BackupImport', { snapshotPath: path });
  }

  async function chooseAction(): Promise<void> {
    const { state, title, detail } = description;
    const isRestorable = state === 'restorable';
    const choice = await showDialog({
      icon: 'cloud-download',
      title,
      message: `${isRestorable ? `${detail}.` : detail} ${t('snapshot.found.discardMessage')}`,
      actions: isRestorable ? [restoreAction, discardAction] : [discardAction],
      cancelLabel: t('snapshot.found.keep'),
    });
    if (choice === 'restore') openReview();
    if (choice !== 'discard') return;
    await discardSnapshot(path);
    showSuccess(t('snapshot.found.discarded'));
  }

  return { description, openReview, showActions: () => runAction(chooseAction) };
}
