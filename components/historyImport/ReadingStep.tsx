import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { ProgressCard } from '../common/ProgressCard';
import { SkeletonRows } from '../common/rows/SkeletonRows';
import { StepFrame } from './StepFrame';

interface ReadingStepProps {
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ReadingStep({ fileName, progress, onCancel }: ReadingStepProps): ReactNode {
  const { t } = useTranslation();
  const title = t('historyImport.reading');
  return (
    <StepFrame
      announcement={title}
      footer={<ActionButton label={t('common.cancel')} variant="muted" onPress={onCancel} />}
    >
      <ProgressCard
        title={title}
        progress={progress}
        fileName={fileName}
        message={t('historyImport.readingMessage')}
      />
      <SkeletonRows rowCount={4} />
    </StepFrame>
  );
}
