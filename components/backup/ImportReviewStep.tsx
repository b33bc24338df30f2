import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogProvider';
import type { Backup } from '@/domain/backup/backup';
import { hasRecords, summarizeRecords } from '@/domain/backup/dataSummary';
import { toCalendarDate } from '@/domain/calendarDate';
import { useDataSummary } from '@/hooks/backup/useDataSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { PendingScreen } from '../common/screens/PendingScreen';
import { FigureCard } from '../common/FigureCard';
import { BackupScreenFrame } from './BackupScreenFrame';
import { DataComparison } from './DataComparison';
import { OmissionNotices } from './OmissionNotices';
import { useSummaryText } from '@/hooks/backup/useSummaryText';

interface ImportReviewStepProps {
  backup: Backup;
  /** Absent for a snapshot. */
  fileName?: string;
  onRestore: () => void;
}

export function ImportReviewStep({
  backup,
  fileName,
  onRestore,
}: ImportReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const describeSummary = useSummaryText();
  const { formatCalendarDate, formatTime } = useFormatters();
  const query = useDataSummary();
  if (!query.isSuccess)
    return <PendingScreen title={t('settings.importBackup')} query={query} skeleton="detail" />;

  const storedSummary = query.data;
  const backupSummary = summarizeRecords(backup.records);
  const date = formatCalendarDate(toCalendarDate(backup.createdAt), 'dayMonthYear');
  const hasStoredData = hasRecords(storedSummary);
  const hasNewerEntries =
    (storedSummary.latestEntryDate ?? '') > (backupSummary.latestEntryDate ?? '');

  async function confirmReplacement(): Promise<void> {
    const choice = await showDialog({
      icon: 'swap-horizontal',
      title: t('backupImport.confirmTitle'),
      message: t('backupImport.confirmMessage', { date, contents: describeSummary(storedSummary) }),
      actions: [{ value: 'replace', label: t('backupImport.confirm'), isDestructive: true }],
      cancelLabel: t('backup.keepData'),
    });
    if (choice === 'replace') onRestore();
  }

  const footer = (
    <ActionButton
      label={t('backupImport.restore')}
      icon="download"
      onPress={hasStoredData ? () => void confirmReplacement() : onRestore}
    />
  );
  return (
    <BackupScreenFrame
      flow="import"
      announcement={t('backupImport.checkedMessage')}
      footer={footer}
    >
      <FigureCard
        overline={t('backupImport.backupFrom')}
        successLabel={t('backupImport.checked')}
        figure={date}
        figureSuffix={formatTime(backup.createdAt)}
        fileName={fileName}
        message={t('backupImport.checkedMessage')}
      />
      <DataComparison storedSummary={storedSummary} backupSummary={backupSummary} />
      {hasStoredData ? (
        <NoticeBanner
          tone="warning"
          icon="warning"
          message={t(
            hasNewerEntries ? 'backupImport.newerEntriesWarning' : 'backupImport.replaceWarning',
          )}
        />
      ) : null}
      <OmissionNotices
        includesReceipts={backup.includesReceipts}
        missingFileCount={backup.missingPaths.length}
        isSnapshot={fileName === undefined}
      />
    </BackupScreenFrame>
  );
}
