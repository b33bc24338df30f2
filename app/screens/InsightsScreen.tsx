import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCarState } from '@/components/cars/NoCarState';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { TabHeader } from '@/components/common/screens/TabHeader';
import { CarFilterButton } from '@/components/insights/CarFilterButton';
import { CustomRangeFields } from '@/components/insights/CustomRangeFields';
import { InsightCharts } from '@/components/insights/InsightCharts';
import { NoCostsState } from '@/components/insights/NoCostsState';
import { useDateRangeFormatter } from '@/hooks/insights/useDateRangeFormatter';
import { WindowSelector } from '@/components/insights/WindowSelector';
import { useToday } from '@/context/TodayProvider';
import { getRecentMonthsRange, type WindowKind } from '@/domain/insights/dateWindow';
import { useInsights } from '@/hooks/insights/useInsights';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatDateRange = useDateRangeFormatter();
  const [carId, setCarId] = useState<string | null>(null);
  const [kind, setKind] = useState<WindowKind>('twelveMonths');
  const [customRange, setCustomRange] = useState(() => getRecentMonthsRange(today, 6));
  const dateWindow = kind === 'custom' ? { kind, range: customRange } : { kind };
  const query = useInsights({ carId, dateWindow });
  const insights = query.isSuccess ? query.data : null;

  const header = (
    <TabHeader
      overline={insights?.cars.length ? formatDateRange(insights.timeline) : t('insights.overline')}
      title={t('tabs.Insights')}
      actions={
        insights && insights.cars.length > 1 ? (
          <CarFilterButton
            cars={insights.cars}
            selectedCar={insights.selectedCar}
            onChange={setCarId}
          />
        ) : null
      }
    />
  );

  if (insights?.cars.length === 0) {
    return (
      <ScreenContainer header={header}>
        <NoCarState
          icon="stats-chart"
          title={t('insights.empty.title')}
          message={t('insights.empty.noCarMessage')}
        />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer header={header}>
      <WindowSelector value={kind} onChange={setKind} />
      {kind === 'custom' ? (
        <CustomRangeFields range={customRange} onChange={setCustomRange} />
      ) : null}
      {insights && !insights.hasWindowEntries ? (
        <NoCostsState insights={insights} onShowAllTime={() => setKind('allTime')} />
      ) : null}
      {insights ? (
        <InsightCharts insights={insights} />
      ) : (
        <QueryFallback query={query} skeleton="cards" />
      )}
    </ScreenContainer>
  );
}
