import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CostSeries } from '@/domain/schedules/costSeries';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { CostSeriesRow } from './CostSeriesRow';

interface CostSeriesListProps {
  seriesList: CostSeries[];
}

export function CostSeriesList({ seriesList }: CostSeriesListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (seriesList.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('series.section')} />
      <RowGroup>
        {seriesList.map((series) => (
          <CostSeriesRow
            key={series.id}
            series={series}
            onPress={() => navigation.navigate('CostSeriesEditor', { seriesId: series.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
