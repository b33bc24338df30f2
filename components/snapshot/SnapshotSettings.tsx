import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Snapshot } from '@/domain/snapshot/backupState';
import { useSaveBackupChoice } from '@/hooks/snapshot/useBackupChoice';
import { useForeignSnapshotPaths } from '@/hooks/snapshot/useForeignSnapshots';
import { useSnapshot } from '@/hooks/snapshot/useSnapshot';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { NoticeBanner } from '../common/NoticeBanner';
import { ListRow, type ListRowProps } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SwitchRow } from '../common/rows/SwitchRow';
import { Spinner } from '../common/Spinner';
import { ForeignSnapshotCard } from './ForeignSnapshotCard';
import { SnapshotNotices } from './SnapshotNotices';

export function SnapshotSettings(): ReactNode {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { formatCalendarDate, formatTime } = useFormatters();
  const saveChoice = useSaveBackupChoice();
  const confirmDeletion = useConfirmDeletion();
  const foreignPaths = useForeignSnapshotPaths();
  const { status, isRenewing, renewalError, startRenewal } = useSnapshot();
  if (!status) return null;

  /** Asks first, because a corrupted database or a full disk could not replace the snapshot. */
  async function disableSnapshot(): Promise<void> {
    if (status?.snapshot) {
      const isConfirmed = await confirmDeletion({
        title: t('snapshot.turnOff.title'),
        message: t(renewalError ? 'snapshot.turnOff.failureMessage' : 'snapshot.turnOff.message'),
        actionLabel: t('snapshot.turnOff.action'),
      });
      if (!isConfirmed) return;
    }
    await saveChoice('none');
  }

  function getStatusRow(snapshot: Snapshot | null, hasLaterChanges: boolean): ListRowProps {
    if (isRenewing) return { title: t('snapshot.making'), accessory: <Spinner /> };
    if (!snapshot)
      return {
        title: t('snapshot.notMade'),
        subtitle: t('snapshot.makeNow'),
        onPress: startRenewal,
      };
    const title = t('snapshot.madeAt', {
      date: formatCalendarDate(toCalendarDate(snapshot.createdAt)),
      time: formatTime(snapshot.createdAt),
    });
    return hasLaterChanges
      ? { title, subtitle: t('snapshot.laterChanges'), onPress: startRenewal }
      : { title, subtitle: t('snapshot.current') };
  }

  return (
    <>
      {foreignPaths.map((path) => (
        <ForeignSnapshotCard key={path} path={path} />
      ))}
      <RowGroup>
        <SwitchRow
          icon="cloud-upload"
          tint="blue"
          title={t('snapshot.choices.snapshot.label')}
          subtitle={t('snapshot.choices.snapshot.detail')}
          isOn={status.isEnabled}
          onChange={(isOn) => runAction(isOn ? () => saveChoice('snapshot') : disableSnapshot)}
        />
        {status.isEnabled ? (
          <ListRow
            icon="time"
            tint="blue"
            {...getStatusRow(status.snapshot, status.hasLaterChanges)}
          />
        ) : null}
      </RowGroup>
      {status.isEnabled ? (
        <SnapshotNotices
          status={status}
          renewalError={renewalError}
          hasForeignSnapshot={foreignPaths.length > 0}
        />
      ) : (
        <NoticeBanner message={t('settings.onlyCopy')} />
      )}
    </>
  );
}
