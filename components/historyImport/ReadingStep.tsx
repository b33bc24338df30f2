import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReadProgress } from '@/hooks/useHistoryImport';
import { ActionButton } from '../common/ActionButton';
import { FigureCard } from '../common/FigureCard';
import { ProgressBar } from '../common/ProgressBar';
import { SkeletonRows } from '../common/SkeletonRows';
import { StepFrame } from './StepFrame';

interface ReadingStepProps extends ReadProgress {
  onCancel: () => void;
}

export function ReadingStep({ fileName, progress, onCancel }: ReadingStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const title = t('historyImport.reading');
  return (
    <StepFrame
      announcement={title}
      footer={<ActionButton label={t('common.cancel')} variant="muted" onPress={onCancel} />}
    >
      <FigureCard
        overline={title}
        figure={formatNumber(progress * 100)}
        figureSuffix="%"
        fileName={fileName}
        message={t('historyImport.readingMessage')}
      >
        <View className="pb-1.5 pt-3">
          <ProgressBar label={title} progress={progress} />
        </View>
      </FigureCard>
      <SkeletonRows rowCount={4} />
    </StepFrame>
  );
}
