import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { FigureCard } from '../common/FigureCard';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { StepFrame } from './StepFrame';

interface SavingStepProps {
  fileName: string;
  entryCount: number;
}

export function SavingStep({ fileName, entryCount }: SavingStepProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const title = t('historyImport.saving');
  return (
    <StepFrame announcement={title} footer={null}>
      <FigureCard
        overline={title}
        figure={formatNumber(entryCount)}
        figureSuffix={t('historyImport.entryUnit', { count: entryCount })}
        fileName={fileName}
        message={t('historyImport.savingMessage')}
      />
      <RowGroup>
        <ListRow
          icon="download"
          tint="gold"
          title={t('historyImport.savingRow')}
          subtitle={t('historyImport.savingRowDetail')}
          accessory={<ActivityIndicator aria-label={title} color={colors.primary} />}
        />
      </RowGroup>
    </StepFrame>
  );
}
