import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BackupTaskName } from '@/hooks/useBackupTask';
import { useFormatters } from '@/hooks/useFormatters';
import { ActionButton } from '../common/ActionButton';
import { ProgressBar } from '../common/ProgressBar';
import { FigureCard } from '../common/FigureCard';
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
  const { formatNumber } = useFormatters();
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
      <FigureCard
        overline={title}
        figure={formatNumber(progress * 100)}
        figureSuffix="%"
        message={t(`backup.tasks.${taskName}.message`)}
      >
        <View className="py-1.5">
          <ProgressBar label={title} progress={progress} />
        </View>
      </FigureCard>
      {children}
    </BackupScreenFrame>
  );
}
