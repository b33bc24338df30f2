import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { hasRecords, type DataSummary } from '@/domain/backup/dataSummary';
import { toCalendarDate } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/settings/useSettings';
import { NoCarState } from '../cars/NoCarState';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { SectionTitle } from '../common/SectionTitle';
import { FigureCard } from '../common/FigureCard';
import { BackupScreenFrame } from './BackupScreenFrame';
import { DataSummaryList } from './DataSummaryList';

interface ExportStartStepProps {
  summary: DataSummary;
  onExport: () => void;
}

export function ExportStartStep({ summary, onExport }: ExportStartStepProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { lastExportAt } = useSettings();
  const { formatCalendarDate } = useFormatters();

  function describeLastExport(): string {
    if (lastExportAt === null) return t('backupExport.never');
    const date = toCalendarDate(lastExportAt);
    return date === today ? t('common.today') : formatCalendarDate(date);
  }

  if (!hasRecords(summary)) {
    return (
      <BackupScreenFrame flow="export">
        <NoCarState
          icon="share"
          title={t('backupExport.emptyTitle')}
          message={t('backupExport.emptyMessage')}
        />
      </BackupScreenFrame>
    );
  }
  return (
    <BackupScreenFrame
      flow="export"
      footer={<ActionButton label={t('backupExport.start')} icon="share" onPress={onExport} />}
    >
      <FigureCard
        overline={t('backupExport.lastExport')}
        figure={describeLastExport()}
        message={t('backupExport.introduction')}
      />
      <SectionTitle title={t('backupExport.contents')} />
      <DataSummaryList summary={summary} />
      <NoticeBanner icon="lock-open" message={t('backupExport.notEncrypted')} />
    </BackupScreenFrame>
  );
}
