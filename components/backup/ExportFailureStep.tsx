import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupFailure } from '@/operations/backup/backupFailure';
import { isCorruptionError } from '@/utils/errors';
import { ActionButton } from '../common/ActionButton';
import { RecoveryButton } from '../recovery/RecoveryButton';
import { BackupFailureCard } from './BackupFailureCard';
import { BackupScreenFrame } from './BackupScreenFrame';
import { useLimitTexts } from '@/hooks/backup/useLimitTexts';

const EXPORT_FAILURE_CODES = [
  'tooLarge',
  'tooManyRecords',
  'storageFull',
  'invalidRecord',
] as const;

interface ExportFailureStepProps {
  failure: BackupFailure;
  /** True when the failed export included at least one receipt. */
  hasReceipts: boolean;
  onRetry: () => void;
  onExportWithoutReceipts: () => void;
}

export function ExportFailureStep({
  failure,
  hasReceipts,
  onRetry,
  onExportWithoutReceipts,
}: ExportFailureStepProps): ReactNode {
  const { t } = useTranslation();
  const limitTexts = useLimitTexts();
  const code =
    EXPORT_FAILURE_CODES.find((exportCode) => exportCode === failure.code) ?? 'unexpected';
  const canOmitReceipts = hasReceipts && (code === 'tooLarge' || code === 'storageFull');
  const title = t(`backupExport.failures.${code}.title`);
  const message = isCorruptionError(failure.cause)
    ? t('errors.damagedData')
    : t(`backupExport.failures.${code}.message`, limitTexts);
  const footer = (
    <>
      {canOmitReceipts ? (
        <ActionButton label={t('backupExport.withoutReceipts')} onPress={onExportWithoutReceipts} />
      ) : null}
      <ActionButton
        label={t('common.retry')}
        icon="refresh"
        variant={canOmitReceipts ? 'muted' : 'primary'}
        onPress={onRetry}
      />
      <RecoveryButton error={failure.cause} />
    </>
  );
  return (
    <BackupScreenFrame flow="export" announcement={title} footer={footer}>
      <BackupFailureCard title={title} message={message} detail={failure.detail} />
    </BackupScreenFrame>
  );
}
