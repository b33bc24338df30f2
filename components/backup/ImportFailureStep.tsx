import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupFailure } from '@/operations/backup/backupFailure';
import { isCorruptionError } from '@/utils/errors';
import { ActionButton } from '../common/ActionButton';
import { RecoveryButton } from '../recovery/RecoveryButton';
import { BackupFailureCard } from './BackupFailureCard';
import { BackupScreenFrame } from './BackupScreenFrame';
import { useLimitTexts } from '@/hooks/backup/useLimitTexts';

interface ImportFailureStepProps {
  failure: BackupFailure;
  onPickBackup: () => void;
  onImportHistory: () => void;
}

export function ImportFailureStep({
  failure: { code, detail, cause },
  onPickBackup,
  onImportHistory,
}: ImportFailureStepProps): ReactNode {
  const { t } = useTranslation();
  const limitTexts = useLimitTexts();
  const title = t(`backupImport.failures.${code}.title`);
  const message = isCorruptionError(cause)
    ? t('errors.damagedData')
    : t(`backupImport.failures.${code}.message`, limitTexts);
  const mayBeFromOtherApp = code === 'notZip' || code === 'foreignZip';
  const footer = (
    <>
      <ActionButton label={t('backupImport.pickAgain')} icon="folder-open" onPress={onPickBackup} />
      {mayBeFromOtherApp ? (
        <ActionButton
          label={t('settings.importHistory')}
          variant="muted"
          onPress={onImportHistory}
        />
      ) : null}
      <RecoveryButton error={cause} />
    </>
  );
  return (
    <BackupScreenFrame flow="import" announcement={title} footer={footer}>
      <BackupFailureCard title={title} message={message} detail={detail} />
    </BackupScreenFrame>
  );
}
