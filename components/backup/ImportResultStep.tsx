import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DataSummary } from '@/domain/backup/dataSummary';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';
import { BackupScreenFrame } from './BackupScreenFrame';
import { DataSummaryList } from './DataSummaryList';

interface ImportResultStepProps {
  summary: DataSummary;
}

export function ImportResultStep({ summary }: ImportResultStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('backupImport.restoredTitle');
  const footer = (
    <ActionButton
      label={t('backupImport.goHome')}
      trailingIcon="arrow-forward"
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <BackupScreenFrame flow="import" announcement={title} footer={footer}>
      <EmptyState
        icon="checkmark-circle"
        title={title}
        message={t('backupImport.restoredMessage')}
      />
      <DataSummaryList summary={summary} />
    </BackupScreenFrame>
  );
}
