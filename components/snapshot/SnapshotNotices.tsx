import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE } from '@/domain/backup/backup';
import { FILE_KINDS } from '@/domain/snapshot/backupState';
import { MAX_SNAPSHOT_BYTES } from '@/domain/snapshot/snapshotFiles';
import type { SnapshotStatus } from '@/operations/snapshot/snapshotStatus';
import { describeErrorCause } from '@/utils/errors';
import { appendUnit } from '@/utils/numberFormat';
import { NoticeBanner } from '../common/NoticeBanner';
import { RecoveryButton } from '../recovery/RecoveryButton';

interface SnapshotNoticesProps {
  status: SnapshotStatus;
  renewalError: Error | null;
  hasForeignSnapshot: boolean;
}

/** Never says "backed up": no app can tell whether the system's backup ran. */
export function SnapshotNotices({
  status,
  renewalError,
  hasForeignSnapshot,
}: SnapshotNoticesProps): ReactNode {
  const { t } = useTranslation();
  const maxSize = appendUnit(String(MAX_SNAPSHOT_BYTES / BYTES_PER_MEGABYTE), 'MB');
  const omittedFiles = FILE_KINDS.flatMap((kind) => {
    const count = status.snapshot?.omittedCounts[kind] ?? 0;
    return count > 0 ? t(`snapshot.files.${kind}`, { count }) : [];
  });

  const warnings: string[] = [];
  if (renewalError)
    warnings.push(t('snapshot.failed', { cause: describeErrorCause(renewalError, t) }));
  if (status.isOverLimit) warnings.push(t('snapshot.overLimit', { maxSize }));
  if (omittedFiles.length > 0)
    warnings.push(t('snapshot.omitted', { maxSize, files: omittedFiles.join(', ') }));
  if (hasForeignSnapshot && (status.isOverLimit || omittedFiles.length > 0))
    warnings.push(t('snapshot.sharedSpace'));

  return (
    <>
      {warnings.map((message) => (
        <NoticeBanner key={message} tone="warning" icon="warning" message={message} />
      ))}
      <RecoveryButton error={renewalError} />
      <NoticeBanner message={t('snapshot.systemNotice')} />
    </>
  );
}
