import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import { getNextOccurrenceDate, type CostSeries } from '@/domain/schedules/costSeries';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/rows/ListRow';

interface CostSeriesRowProps {
  series: CostSeries;
  onPress?: () => void;
}

export function CostSeriesRow({ series, onPress }: CostSeriesRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatMoney } = useFormatters();
  const nextDate = getNextOccurrenceDate(series, useToday());
  const inactiveText = t(series.stoppedAt === null ? 'series.ended' : 'series.stopped');
  const stateText = nextDate
    ? t('series.nextOn', { date: formatCalendarDate(nextDate) })
    : inactiveText;
  return (
    <ListRow
      {...ENTRY_TYPE_ICONS[series.type]}
      title={t(`entryTypes.${series.type}`)}
      subtitle={joinDetails(t(`series.frequency.${series.frequency}`), stateText, series.note)}
      subtitleLineCount={2}
      trailing={
        <AppText variant="smallFigure">{formatMoney(series.amountCents, series.currency)}</AppText>
      }
      onPress={onPress}
    />
  );
}
