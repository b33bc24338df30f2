import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import { summarizeRecords, type DataSummary } from '@/domain/backup/dataSummary';
import { restoreBackup } from '@/operations/backup/restoreBackup';
import {
  discardStagedBackup,
  stageBackup,
  type StagedBackup,
} from '@/operations/backup/stageBackup';
import type { ProgressOptions } from '@/operations/progress';
import { readDeadlines } from '@/operations/reminders/reconcileReminders';
import { requestInitialPermission } from '@/operations/reminders/reminderPermission';
import { stageSnapshot } from '@/operations/snapshot/readSnapshot';
import type { PickedFile } from '@/services/attachmentPicker';
import { useBackupTask, type BackupTask } from './useBackupTask';
import { useFeedback } from '../useFeedback';
import { useResetScreens } from '../useResetScreens';

type ImportResult =
  | { status: 'staged'; fileName?: string; staged: StagedBackup }
  | { status: 'restored'; summary: DataSummary };

interface BackupImport extends Omit<BackupTask<ImportResult>, 'startTask'> {
  /** Opens the file picker, then validates and stages the picked file. */
  pickBackup: () => void;
  startRestore: (staged: StagedBackup) => void;
}

/** An archive to check on mount, instead of one from the picker. */
export interface BackupSource {
  snapshotPath?: string;
  file?: PickedFile;
}

export function useBackupImport({
  snapshotPath,
  file: initialFile,
}: BackupSource = {}): BackupImport {
  const { t } = useTranslation();
  const context = useAppContext();
  const { showError } = useFeedback();
  const resetScreens = useResetScreens();
  const { startTask, ...task } = useBackupTask<ImportResult>();
  const stagedRef = useRef<StagedBackup | null>(null);

  const isRestoring = task.state.status === 'running' && task.state.taskName === 'restoring';
  usePreventRemove(isRestoring, context.haptics.playError);
  useEffect(
    () => () => {
      if (stagedRef.current) void discardStagedBackup(context, stagedRef.current);
    },
    [context],
  );

  const openSnapshot = useEffectEvent((path: string) =>
    startTask('checking', async (options) => {
      stagedRef.current = await stageSnapshot(context, path, options);
      return { status: 'staged', staged: stagedRef.current };
    }),
  );
  useEffect(() => {
    if (snapshotPath) openSnapshot(snapshotPath);
  }, [snapshotPath]);

  async function checkFile(file: PickedFile, options: ProgressOptions): Promise<ImportResult> {
    if (file.isTooLarge) throw new BackupError('tooLarge');
    stagedRef.current = await stageBackup(context, file.path, options);
    return { status: 'staged', fileName: file.name, staged: stagedRef.current };
  }

  const openFile = useEffectEvent((file: PickedFile) =>
    startTask('checking', (options) => checkFile(file, options)),
  );
  useEffect(() => {
    if (initialFile) openFile(initialFile);
  }, [initialFile]);

  /** A new phone has restored deadlines, but has never been asked for the permission. */
  async function requestReminderPermission(): Promise<void> {
    try {
      if (readDeadlines(context).length > 0) await requestInitialPermission(context);
    } catch {
      showError(t('reminders.failedTitle'), t('reminders.failedMessage'));
    }
  }

  return {
    ...task,
    pickBackup: () =>
      startTask('checking', async (options) => {
        const [file] = await context.attachmentPicker.pickDataFile(MAX_BACKUP_BYTES);
        return file ? checkFile(file, options) : { status: 'idle' };
      }),
    startRestore: (staged) =>
      startTask('restoring', async (options) => {
        stagedRef.current = null;
        await restoreBackup(context, staged, options);
        await requestReminderPermission();
        resetScreens({ keepsCurrentScreen: true });
        context.haptics.playSuccess();
        return { status: 'restored', summary: summarizeRecords(staged.backup.records) };
      }),
  };
}
