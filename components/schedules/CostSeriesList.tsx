import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import { getNextOccurrenceDate, type CostSeries } from '@/domain/costSeries';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';

interface CostSeriesListProps {
  seriesList: CostSeries[];
}

export function CostSeriesList({ seriesList }: CostSeriesListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatMoney } = useFormatters();
  if (seriesList.length === 0) return null;

  function describeSchedule(series: CostSeries): string {
    const nextDate = getNextOccurrenceDate(series);
    const state = nextDate
      ? t('series.nextOn', { date: formatCalendarDate(nextDate) })
      : t('series.stopped');
    return joinDetails(t(`series.frequency.${series.frequency}`), state, series.note);
  }

  return (
    <>
      <SectionTitle title={t('series.section')} />
      <RowGroup>
        {seriesList.map((series) => (
          <ListRow
            key={series.id}
            {...ENTRY_TYPE_ICONS[series.type]}
            title={t(`entryTypes.${series.type}`)}
            subtitle={describeSchedule(series)}
            subtitleLineCount={2}
            trailing={
              <AppText variant="smallFigure">
                {formatMoney(series.amountCents, series.currency)}
              </AppText>
            }
            onPress={() => navigation.navigate('CostSeriesEditor', { seriesId: series.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
