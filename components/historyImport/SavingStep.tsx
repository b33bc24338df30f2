import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { FigureCard } from '../common/FigureCard';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { Spinner } from '../common/Spinner';
import { StepFrame } from './StepFrame';

interface SavingStepProps {
  fileName: string;
  entryCount: number;
}

export function SavingStep({ fileName, entryCount }: SavingStepProps): ReactNode {
  const { t } = useTranslation();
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
          accessory={<Spinner label={title} color="primary" />}
        />
      </RowGroup>
    </StepFrame>
  );
}
