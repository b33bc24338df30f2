import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { selectDataSummary } from '@/database/backup';
import { selectBackupState } from '@/database/backupState';
import { hasRecords } from '@/domain/backup/dataSummary';
import { getRootErrorMessage } from '@/utils/errors';
import { useFeedback } from '../useFeedback';
import { usePendingTask } from '../usePendingTask';
import { useResetScreens } from '../useResetScreens';
import { eraseAllData } from '@/operations/backup/eraseAllData';
import { listForeignSnapshots } from '@/operations/snapshot/snapshotOwnership';
import { QUARANTINE_DIRECTORY } from '@/services/fileStore';
import { useSummaryText } from '../backup/useSummaryText';

interface EraseControls {
  isErasing: boolean;
  /** Asks for confirmation first, and offers an export. */
  requestErasure: () => void;
}

export function useEraseData(): EraseControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const showDialog = useDialog();
  const describeSummary = useSummaryText();
  const resetScreens = useResetScreens();
  const { runAction, showError, showSuccess } = useFeedback();
  const { isPending: isErasing, runTask } = usePendingTask();

  async function eraseData(): Promise<void> {
    const { cleanupErrors } = await runTask(() => eraseAllData(context));
    resetScreens({ keepsCurrentScreen: false });
    if (cleanupErrors.length === 0) showSuccess(t('erase.erased'));
    else showError(t('erase.incomplete'), getRootErrorMessage(cleanupErrors[0]));
  }

  async function confirmErasure(): Promise<void> {
    const summary = selectDataSummary(context.database);
    const hasStoredData = hasRecords(summary);
    const eraseAction = { value: 'erase', label: t('erase.confirm'), isDestructive: true };
    const exportAction = { value: 'export', label: t('erase.exportFirst') };
    const sentences = [
      hasStoredData
        ? t('erase.confirmMessage', { contents: describeSummary(summary) })
        : t('erase.confirmSettingsMessage'),
    ];
    if (selectBackupState(context.database).snapshot) sentences.push(t('erase.ownSnapshot'));
    if (context.fileStore.listFiles(QUARANTINE_DIRECTORY).length > 0)
      sentences.push(t('erase.quarantine'));
    if (listForeignSnapshots(context).length > 0) sentences.push(t('erase.foreignSnapshot'));
    const choice = await showDialog({
      icon: 'trash',
      title: t('erase.confirmTitle'),
      message: sentences.join(' '),
      actions: hasStoredData ? [eraseAction, exportAction] : [eraseAction],
      cancelLabel: t('backup.keepData'),
    });
    if (choice === 'export') navigation.navigate('BackupExport');
    if (choice === 'erase') await eraseData();
  }

  return { isErasing, requestErasure: () => runAction(confirmErasure) };
}
