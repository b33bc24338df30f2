import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/settings/useSettings';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { PastImportsRow } from '../historyImport/PastImportsRow';
import { QuarantineRow } from '../recovery/QuarantineRow';
import { CsvExportRow } from './CsvExportRow';
import { EraseDataRow } from './EraseDataRow';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastExportAt } = useSettings();
  const { formatCalendarDate } = useFormatters();
  const lastExportText =
    lastExportAt === null
      ? t('settings.neverExported')
      : t('settings.lastExport', { date: formatCalendarDate(toCalendarDate(lastExportAt)) });
  return (
    <RowGroup>
      <ListRow
        icon="share"
        tint="green"
        title={t('settings.exportBackup')}
        subtitle={lastExportText}
        onPress={() => navigation.navigate('BackupExport')}
      />
      <ListRow
        icon="download"
        tint="green"
        title={t('settings.importBackup')}
        onPress={() => navigation.navigate('BackupImport')}
      />
      <ListRow
        icon="swap-horizontal"
        tint="green"
        title={t('settings.importHistory')}
        subtitle={t('settings.importHistoryDetail')}
        onPress={() => navigation.navigate('HistoryImport')}
      />
      <PastImportsRow />
      <CsvExportRow />
      <QuarantineRow />
      <EraseDataRow />
    </RowGroup>
  );
}
