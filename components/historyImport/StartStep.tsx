import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { StepFrame } from './StepFrame';

const SOURCES = [
  { name: 'apps', icon: 'apps', tint: 'gold' },
  { name: 'spreadsheet', icon: 'grid', tint: 'green' },
  { name: 'leeway', icon: 'speedometer', tint: 'blue' },
] as const;

interface StartStepProps {
  isPicking: boolean;
  onPickFile: () => void;
}

export function StartStep({ isPicking, onPickFile }: StartStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepFrame
      footer={
        <ActionButton
          label={t('historyImport.pickFile')}
          icon="folder-open"
          isBusy={isPicking}
          onPress={onPickFile}
        />
      }
    >
      <EmptyState
        icon="swap-horizontal"
        title={t('historyImport.startTitle')}
        message={t('historyImport.startMessage')}
      />
      <SectionTitle title={t('historyImport.sourcesSection')} />
      <RowGroup>
        {SOURCES.map(({ name, icon, tint }) => (
          <ListRow
            key={name}
            icon={icon}
            tint={tint}
            title={t(`historyImport.sources.${name}.title`)}
            subtitle={t(`historyImport.sources.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </StepFrame>
  );
}
