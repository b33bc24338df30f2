import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { BackupScreenFrame } from './BackupScreenFrame';

interface ImportStartStepProps {
  onPickBackup: () => void;
}

export function ImportStartStep({ onPickBackup }: ImportStartStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BackupScreenFrame
      flow="import"
      footer={
        <ActionButton label={t('backupImport.pick')} icon="folder-open" onPress={onPickBackup} />
      }
    >
      <EmptyState
        icon="download"
        title={t('backupImport.title')}
        message={t('backupImport.introduction')}
      />
      <RowGroup>
        <ListRow
          icon="shield-checkmark"
          tint="green"
          title={t('backupImport.checkedFirst')}
          subtitle={t('backupImport.checkedFirstDetail')}
        />
        <ListRow
          icon="swap-horizontal"
          tint="blue"
          title={t('backupImport.youDecide')}
          subtitle={t('backupImport.youDecideDetail')}
        />
      </RowGroup>
    </BackupScreenFrame>
  );
}
