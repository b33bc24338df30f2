import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '@/context/AppContextProvider';
import { useDialog, useIsDialogOpen } from '@/context/DialogProvider';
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
import { preventLineBreaks } from '@/utils/text';
import { useBackupTask, type BackupTask } from '../backup/useBackupTask';
import { useSummaryText } from '../backup/useSummaryText';
import { useDeclineFile } from '../incoming/useDeclineFile';
import { useReceivedFiles } from '../incoming/useReceivedFiles';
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
  const isDialogOpen = useIsDialogOpen();
  const declineFile = useDeclineFile();
  const describeSummary = useSummaryText();
  const { formatCalendarDate } = useFormatters();
  const { state, progress, startTask } = useBackupTask<never>();
  const { data: snapshotPaths = [] } = useQuery({
    queryKey: ['snapshotPaths'],
    queryFn: () => services.fileStore.listFiles(SNAPSHOT_DIRECTORY),
  });

  function startReplacement(staged: StagedBackup | null): void {
    startTask('restoring', async (options) => {
      await replaceDatabase(services, staged, options);
      await relaunchApp();
      return { status: 'idle' };
    });
  }

  async function confirmRestore(staged: StagedBackup): Promise<void> {
    const { createdAt, records } = staged.backup;
    const date = preventLineBreaks(formatCalendarDate(toCalendarDate(createdAt), 'dayMonthYear'));
    const choice = await showDialog({
      icon: 'download',
      title: t('recovery.restoreTitle', { date }),
      message: t('recovery.restoreMessage', {
        contents: describeSummary(summarizeRecords(records)),
      }),
      actions: [{ value: 'restore', label: t('recovery.restoreConfirm') }],
    });
    if (choice === null) await discardStagedBackup(services, staged);
    else startReplacement(staged);
  }

  function startCheck(
    stageArchive: (options: ProgressOptions) => Promise<StagedBackup | null>,
  ): void {
    startTask('checking', async (options) => {
      const staged = await stageArchive(options);
      if (staged) void confirmRestore(staged);
      return { status: 'idle' };
    });
  }

  async function stagePickedFile(options: ProgressOptions): Promise<StagedBackup | null> {
    const [file] = await services.attachmentPicker.pickDataFile(MAX_BACKUP_BYTES);
    if (file?.isTooLarge) throw new BackupError('tooLarge');
    return file ? stageBackup(services, file.path, options) : null;
  }

  async function confirmEmptyStart(): Promise<void> {
    const choice = await showDialog({
      icon: 'archive',
      title: t('recovery.startAgainTitle'),
      message: t('recovery.startAgainMessage'),
      actions: [{ value: 'start', label: t('recovery.startAgainConfirm'), isDestructive: true }],
    });
    if (choice !== null) startReplacement(null);
  }

  useReceivedFiles((file) => {
    const isBusy = isDialogOpen || state.status === 'running';
    if (file.kind !== 'backup' || isBusy) declineFile(file);
    else startCheck((options) => stageBackup(services, file.path, options));
  });

  return {
    state,
    progress,
    snapshotPaths,
    restoreSnapshot: (path) => startCheck((options) => stageSnapshot(services, path, options)),
    restoreFile: () => startCheck(stagePickedFile),
    startAgain: () => void confirmEmptyStart(),
  };
}
