import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import type { Entry } from '@/domain/entries/entry';
import type { ServiceJob } from '@/domain/schedules/serviceJob';
import type { DistanceUnit } from '@/domain/units';
import { useAmountFormatter } from '@/hooks/entries/useAmountFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';

const MAX_DETAIL_LINE_COUNT = 2;

interface JobHistoryProps {
  job: ServiceJob;
  /** Latest first. */
  pastEntries: Entry[];
  unit: DistanceUnit;
}

/** Lists the job's entries and its baseline, latest first. */
export function JobHistory({ job, pastEntries, unit }: JobHistoryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();
  const { formatCalendarDate, formatDistance } = useFormatters();
  const { baselineDate, baselineOdometer } = job;
  const isBeforeBaseline = ({ date }: Entry): boolean => date < (baselineDate ?? '');

  function describeDetails(odometer: number | null, text: string | null): string {
    return joinDetails(odometer !== null && formatDistance(odometer, unit), text);
  }

  function renderEntry(entry: Entry): ReactNode {
    return (
      <ListRow
        key={entry.id}
        {...ENTRY_TYPE_ICONS.service}
        title={formatCalendarDate(entry.date, 'dayMonthYear')}
        subtitle={describeDetails(entry.odometer, entry.note)}
        subtitleLineCount={MAX_DETAIL_LINE_COUNT}
        trailing={<AppText variant="smallFigure">{formatAmount(entry)}</AppText>}
        onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      />
    );
  }

  return (
    <RowGroup>
      {pastEntries.filter((entry) => !isBeforeBaseline(entry)).map(renderEntry)}
      {baselineDate ? (
        <ListRow
          icon="flag"
          title={formatCalendarDate(baselineDate, 'dayMonthYear')}
          subtitle={describeDetails(baselineOdometer, t('service.givenByDriver'))}
        />
      ) : null}
      {pastEntries.filter(isBeforeBaseline).map(renderEntry)}
      {!baselineDate && pastEntries.length === 0 ? (
        <ListRow
          icon="time"
          title={t('service.noHistory')}
          subtitle={t('service.noHistoryDetail')}
        />
      ) : null}
    </RowGroup>
  );
}
