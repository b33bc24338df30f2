import type { ReactNode } from 'react';
import { BackupProgressStep } from '@/components/backup/BackupProgressStep';
import { ImportFailureStep } from '@/components/backup/ImportFailureStep';
import { ImportResultStep } from '@/components/backup/ImportResultStep';
import { ImportReviewStep } from '@/components/backup/ImportReviewStep';
import { ImportStartStep } from '@/components/backup/ImportStartStep';
import { SkeletonRows } from '@/components/common/rows/SkeletonRows';
import { useBackupImport } from '@/hooks/backup/useBackupImport';
import type { StackScreenProps } from '../navigation/routes';

export function BackupImportScreen({
  navigation,
  route,
}: StackScreenProps<'BackupImport'>): ReactNode {
  const { state, progress, pickBackup, startRestore, cancelTask } = useBackupImport(route.params);
  switch (state.status) {
    case 'idle':
      return <ImportStartStep onPickBackup={pickBackup} />;
    case 'running':
      return (
        <BackupProgressStep taskName={state.taskName} progress={progress} onCancel={cancelTask}>
          <SkeletonRows rowCount={4} />
        </BackupProgressStep>
      );
    case 'staged':
      return (
        <ImportReviewStep
          backup={state.staged.backup}
          fileName={state.fileName}
          onRestore={() => startRestore(state.staged)}
        />
      );
    case 'restored':
      return <ImportResultStep summary={state.summary} />;
    case 'failed':
      return (
        <ImportFailureStep
          failure={state.failure}
          onPickBackup={pickBackup}
          onImportHistory={() => navigation.replace('HistoryImport')}
        />
      );
  }
}
