import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { ProgressCard } from '@/components/common/ProgressCard';
import { ListRow } from '@/components/common/rows/ListRow';
import { RowGroup } from '@/components/common/rows/RowGroup';
import { EmptyState } from '@/components/common/screens/EmptyState';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { SectionTitle } from '@/components/common/SectionTitle';
import { RestoreSnapshotRow } from '@/components/recovery/RestoreSnapshotRow';
import { useLimitTexts } from '@/hooks/backup/useLimitTexts';
import { useRecovery } from '@/hooks/recovery/useRecovery';
import type { BackupFailure } from '@/operations/backup/backupFailure';
import { getRootErrorMessage } from '@/utils/errors';

interface RecoveryScreenProps {
  error: unknown;
  /** Returns to the app. Set when the database opened, and a later read found it corrupted. */
  onDismiss?: () => void;
  onRelaunch: () => Promise<void>;
}

/** Replaces the whole app when its database cannot be read. It has no `AppContext`. */
export function RecoveryScreen({ error, onDismiss, onRelaunch }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const limitTexts = useLimitTexts();
  const { state, progress, snapshotPaths, restoreSnapshot, restoreFile, startAgain } =
    useRecovery(onRelaunch);
  const failureKind = onDismiss ? 'damaged' : 'database';

  function describeFailure({ code }: BackupFailure): string {
    const title = t(`backupImport.failures.${code}.title`);
    return `${title}. ${t(`backupImport.failures.${code}.message`, limitTexts)}`;
  }

  if (state.status === 'running') {
    const textKey = state.taskName === 'checking' ? 'backup.tasks.checking' : 'recovery.progress';
    return (
      <ScreenContainer header={null}>
        <View className="grow justify-center">
          <ProgressCard
            title={t(`${textKey}.title`)}
            progress={progress}
            message={t(`${textKey}.message`)}
          />
        </View>
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer header={null}>
      <View className="grow justify-center gap-3">
        {state.status === 'failed' ? (
          <NoticeBanner tone="warning" icon="warning" message={describeFailure(state.failure)} />
        ) : null}
        <EmptyState
          icon="warning"
          title={t(`errors.${failureKind}Title`)}
          message={t(`errors.${failureKind}Message`)}
        >
          <ActionButton
            label={t(onDismiss ? 'recovery.goBack' : 'common.retry')}
            icon={onDismiss ? 'arrow-back' : 'refresh'}
            onPress={onDismiss ?? (() => void onRelaunch())}
          />
        </EmptyState>
        <SectionTitle title={t(onDismiss ? 'recovery.repairSection' : 'recovery.section')} />
        <RowGroup>
          {snapshotPaths.map((path) => (
            <RestoreSnapshotRow key={path} path={path} onRestore={() => restoreSnapshot(path)} />
          ))}
          <ListRow
            icon="folder-open"
            tint="green"
            title={t('recovery.restoreFile')}
            subtitle={t('recovery.restoreFileDetail')}
            onPress={restoreFile}
          />
          <ListRow
            icon="archive"
            tint="orange"
            title={t('recovery.startAgain')}
            subtitle={t('recovery.startAgainDetail')}
            onPress={startAgain}
          />
        </RowGroup>
        <AppText variant="caption" color="onSurfaceVariant" className="text-center">
          {t('backup.failureDetail', { detail: getRootErrorMessage(error) })}
        </AppText>
      </View>
    </ScreenContainer>
  );
}
