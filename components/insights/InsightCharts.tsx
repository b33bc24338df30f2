import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Insights } from '@/database/views/insights';
import { joinDetails } from '@/utils/text';
import { NoticeBanner } from '../common/NoticeBanner';
import { EconomyCard } from './EconomyCard';
import { MissingDataCard } from './MissingDataCard';
import { RunningCostCard } from './RunningCostCard';
import { TotalCostCard } from './TotalCostCard';

interface InsightChartsProps {
  insights: Insights;
}

/** Memoized, because the screen also renders before each new result. */
export const InsightCharts = memo(function InsightCharts({
  insights,
}: InsightChartsProps): ReactNode {
  const { t } = useTranslation();
  const { timeline, selectedCar, totalCosts, runningCosts, economyGroups } = insights;
  const hasMixedCurrencies = totalCosts.length > 1;
  const missingRateInput = insights.hasDistance ? 'noCosts' : 'noReadings';
  const quantityUnit = selectedCar?.fuelType === 'electric' ? 'kWh' : 'L';
  const appendCurrency = (title: string, currency: string): string =>
    joinDetails(title, hasMixedCurrencies && currency);
  return (
    <>
      {hasMixedCurrencies ? <NoticeBanner message={t('insights.noConversion')} /> : null}
      {totalCosts.map((totalCost) => (
        <TotalCostCard
          key={totalCost.currency}
          title={appendCurrency(t('insights.totalCost.title'), totalCost.currency)}
          totalCost={totalCost}
          timeline={timeline}
        />
      ))}
      {runningCosts.map((runningCost) => (
        <RunningCostCard
          key={runningCost.currency}
          title={appendCurrency(t('insights.runningCost.title'), runningCost.currency)}
          runningCost={runningCost}
          timeline={timeline}
        />
      ))}
      {runningCosts.length === 0 ? (
        <MissingDataCard
          title={t('insights.runningCost.title')}
          icon="speedometer"
          tint="blue"
          reason={t(`insights.runningCost.${missingRateInput}.reason`)}
          hint={t(`insights.runningCost.${missingRateInput}.hint`)}
        />
      ) : null}
      {economyGroups.map((group) => (
        <EconomyCard
          key={group.economyUnit}
          group={group}
          timeline={timeline}
          showsCarNames={selectedCar === null}
        />
      ))}
      {economyGroups.length === 0 ? (
        <MissingDataCard
          title={t(`insights.economy.title.${quantityUnit}`)}
          icon={quantityUnit === 'kWh' ? 'flash' : 'fuel-pump'}
          tint="green"
          reason={t('insights.economy.needTwoFills')}
          hint={t(`insights.economy.hint.${quantityUnit}`)}
        />
      ) : null}
    </>
  );
});
