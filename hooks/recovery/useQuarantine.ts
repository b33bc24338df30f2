import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { deleteQuarantine } from '@/operations/recovery/quarantine';
import { shareQuarantine } from '@/operations/recovery/shareQuarantine';
import { QUARANTINE_DIRECTORY } from '@/services/fileStore';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { usePendingTask } from '../usePendingTask';

interface QuarantineControls {
  fileCount: number;
  isSharing: boolean;
  /** Offers to share or delete the files. */
  showActions: () => void;
}

export function useQuarantine(): QuarantineControls {
  const { t } = useTranslation();
  const context = useAppContext();
  const showDialog = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const deleteFiles = useOperation(deleteQuarantine);
  const { isPending: isSharing, runTask } = usePendingTask();
  const { data: fileCount = 0 } = useDatabaseQuery(
    ['quarantineFileCount'],
    () => context.fileStore.listFiles(QUARANTINE_DIRECTORY).length,
  );

  async function chooseAction(): Promise<void> {
    const choice = await showDialog({
      icon: 'archive',
      title: t('recovery.quarantine.title'),
      message: t('recovery.quarantine.message'),
      actions: [
        { value: 'share', label: t('recovery.quarantine.share') },
        { value: 'delete', label: t('recovery.quarantine.delete'), isDestructive: true },
      ],
      cancelLabel: t('recovery.quarantine.keep'),
    });
    if (choice === 'share') await runTask(() => shareQuarantine(context));
    if (choice === 'delete') {
      await deleteFiles();
      showSuccess(t('recovery.quarantine.deleted'));
    }
  }

  return { fileCount, isSharing, showActions: () => runAction(chooseAction) };
}
