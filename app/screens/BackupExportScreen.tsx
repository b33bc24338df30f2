import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupProgressStep } from '@/components/backup/BackupProgressStep';
import { DataSummaryList } from '@/components/backup/DataSummaryList';
import { ExportFailureStep } from '@/components/backup/ExportFailureStep';
import { ExportResultStep } from '@/components/backup/ExportResultStep';
import { ExportStartStep } from '@/components/backup/ExportStartStep';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useBackupExport } from '@/hooks/backup/useBackupExport';
import { useDataSummary } from '@/hooks/backup/useDataSummary';

export function BackupExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, progress, includesReceipts, startExport, cancelTask } = useBackupExport();
  const query = useDataSummary();
  if (!query.isSuccess)
    return <PendingScreen title={t('settings.exportBackup')} query={query} skeleton="detail" />;

  const hasReceipts = includesReceipts && query.data.receiptCount > 0;
  switch (state.status) {
    case 'idle':
      return (
        <ExportStartStep
          summary={query.data}
          onExport={() => startExport({ includesReceipts: true })}
        />
      );
    case 'running':
      return (
        <BackupProgressStep taskName={state.taskName} progress={progress} onCancel={cancelTask}>
          <SectionTitle title={t('backupExport.contents')} />
          <DataSummaryList summary={query.data} />
        </BackupProgressStep>
      );
    case 'exported':
      return <ExportResultStep exportedBackup={state.exportedBackup} />;
    case 'failed':
      return (
        <ExportFailureStep
          failure={state.failure}
          hasReceipts={hasReceipts}
          onRetry={() => startExport({ includesReceipts: true })}
          onExportWithoutReceipts={() => startExport({ includesReceipts: false })}
        />
      );
  }
}
