import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupTaskName } from '@/hooks/backup/useBackupTask';
import { ActionButton } from '../common/ActionButton';
import { ProgressCard } from '../common/ProgressCard';
import { BackupScreenFrame } from './BackupScreenFrame';

interface BackupProgressStepProps extends PropsWithChildren {
  taskName: BackupTaskName;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function BackupProgressStep({
  taskName,
  progress,
  onCancel,
  children,
}: BackupProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`backup.tasks.${taskName}.title`);
  const cancelButton = (
    <ActionButton label={t('common.cancel')} variant="muted" onPress={onCancel} />
  );
  return (
    <BackupScreenFrame
      flow={taskName === 'exporting' ? 'export' : 'import'}
      announcement={title}
      footer={taskName === 'restoring' ? null : cancelButton}
    >
      <ProgressCard
        title={title}
        progress={progress}
        message={t(`backup.tasks.${taskName}.message`)}
      />
      {children}
    </BackupScreenFrame>
  );
}
