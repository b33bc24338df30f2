import { useState } from 'react';
import { exportBackup, type ExportedBackup } from '@/operations/backup/exportBackup';
import { useBackupTask, type BackupTask } from './useBackupTask';
import { useOperation } from '../useOperation';

interface ExportResult {
  status: 'exported';
  exportedBackup: ExportedBackup;
}

interface BackupExport extends Omit<BackupTask<ExportResult>, 'startTask'> {
  /** The option of the latest export. */
  includesReceipts: boolean;
  startExport: (options: { includesReceipts: boolean }) => void;
}

export function useBackupExport(): BackupExport {
  const runExport = useOperation(exportBackup);
  const { startTask, ...task } = useBackupTask<ExportResult>();
  const [includesReceipts, setIncludesReceipts] = useState(true);
  return {
    ...task,
    includesReceipts,
    startExport: (exportOptions) =>
      startTask('exporting', async (progressOptions) => {
        setIncludesReceipts(exportOptions.includesReceipts);
        const exportedBackup = await runExport({ ...progressOptions, ...exportOptions });
        return { status: 'exported', exportedBackup };
      }),
  };
}
