import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import { summarizeRecords } from '@/domain/backup/dataSummary';
import { toCalendarDate } from '@/domain/calendarDate';
import {
  discardStagedBackup,
  stageBackup,
  type StagedBackup,
} from '@/operations/backup/stageBackup';
import type { ProgressOptions } from '@/operations/progress';
import { replaceDatabase } from '@/operations/recovery/replaceDatabase';
import { stageSnapshot } from '@/operations/snapshot/readSnapshot';
import { SNAPSHOT_DIRECTORY } from '@/services/fileStore';
import { useBackupTask, type BackupTask } from '../backup/useBackupTask';
import { useSummaryText } from '../backup/useSummaryText';
import { useFormatters } from '../useFormatters';

interface Recovery extends Pick<BackupTask<never>, 'state' | 'progress'> {
  snapshotPaths: string[];
  restoreSnapshot: (path: string) => void;
  restoreFile: () => void;
  startAgain: () => void;
}

/** Each action validates its archive and asks for confirmation before it moves the database. */
export function useRecovery(relaunchApp: () => Promise<void>): Recovery {
  const { t } = useTranslation();
  const services = useAppServices();
  const showDialog = useDialog();
  const describeSummary = useSummaryText();
  const { formatCalendarDate } = useFormatters();
  const { state, progress, startTask } = useBackupTask<never>();
  const { data: snapshotPaths = [] } = useQuery({
    queryKey: ['snapshotPaths'],
    queryFn: () => services.fileStore.listFiles(SNAPSHOT_DIRECTORY),
  });

  function startRecovery(runRecovery: (options: ProgressOptions) => Promise<void>): void {
    startTask('restoring', (options) => runRecovery(options).then(() => ({ status: 'idle' })));
  }

  async function confirmRestore(staged: StagedBackup, options: ProgressOptions): Promise<void> {
    const { createdAt, records } = staged.backup;
    const date = formatCalendarDate(toCalendarDate(createdAt), 'dayMonthYear');
    const choice = await showDialog({
      icon: 'download',
      title: t('recovery.restoreTitle', { date }),
      message: t('recovery.restoreMessage', {
        contents: describeSummary(summarizeRecords(records)),
      }),
      actions: [{ value: 'restore', label: t('recovery.restoreConfirm') }],
    });
    if (choice === null) return discardStagedBackup(services, staged);
    await replaceDatabase(services, staged, options);
    await relaunchApp();
  }

  async function pickAndRestore(options: ProgressOptions): Promise<void> {
    const [file] = await services.attachmentPicker.pickDataFile(MAX_BACKUP_BYTES);
    if (file?.isTooLarge) throw new BackupError('tooLarge');
    if (file) await confirmRestore(await stageBackup(services, file.path, options), options);
  }

  async function confirmEmptyStart(): Promise<void> {
    const choice = await showDialog({
      icon: 'archive',
      title: t('recovery.startAgainTitle'),
      message: t('recovery.startAgainMessage'),
      actions: [{ value: 'start', label: t('recovery.startAgainConfirm'), isDestructive: true }],
    });
    if (choice !== null) startRecovery(() => replaceDatabase(services, null).then(relaunchApp));
  }

  return {
    state,
    progress,
    snapshotPaths,
    restoreSnapshot: (path) =>
      startRecovery(async (options) =>
        confirmRestore(await stageSnapshot(services, path, options), options),
      ),
    restoreFile: () => startRecovery(pickAndRestore),
    startAgain: () => void confirmEmptyStart(),
  };
}
