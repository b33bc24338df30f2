import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColumnMapping } from '@/domain/historyImport/importOptions';
import {
  assignColumnRole,
  findMissingField,
  getColumnRole,
} from '@/domain/historyImport/mapping/columnMapping';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { ActionButton } from '../common/ActionButton';
import { FigureCard } from '../common/FigureCard';
import { NoticeBanner } from '../common/NoticeBanner';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { ColumnRow } from './ColumnRow';
import { StepFrame } from './StepFrame';

interface MappingStepProps {
  draft: ImportDraft;
  isReading: boolean;
  onConfirm: (columns: ColumnMapping) => void;
}

export function MappingStep({ draft, isReading, onConfirm }: MappingStepProps): ReactNode {
  const { t } = useTranslation();
  const { assumedOptions, columnSamples } = draft.history;
  const [columns, setColumns] = useState(assumedOptions.columns ?? {});
  const missingField = findMissingField(columns);
  const mappedSamples = columnSamples.filter(({ index }) => getColumnRole(columns, index));
  const title = t('historyImport.mappingTitle');
  const footer = missingField ? (
    <NoticeBanner
      tone="warning"
      icon="alert-circle"
      message={t(`historyImport.missingField.${missingField}`)}
    />
  ) : (
    <ActionButton
      label={t('historyImport.continue')}
      trailingIcon="arrow-forward"
      isBusy={isReading}
      onPress={() => onConfirm(columns)}
    />
  );
  return (
    <StepFrame announcement={title} footer={footer}>
      <FigureCard
        overline={title}
        figure={String(mappedSamples.length)}
        figureSuffix={t('historyImport.matchedOf', { total: columnSamples.length })}
        fileName={draft.fileName}
        message={t('historyImport.mappingMessage')}
      />
      <SectionTitle title={t('historyImport.columns')} />
      <RowGroup>
        {columnSamples.map((sample) => (
          <ColumnRow
            key={sample.index}
            sample={sample}
            role={getColumnRole(columns, sample.index)}
            onChange={(role) => setColumns(assignColumnRole(columns, sample.index, role))}
          />
        ))}
      </RowGroup>
    </StepFrame>
  );
}
