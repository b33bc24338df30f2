import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Insights } from '@/database/views/insights';
import { CAR_FUELS } from '@/domain/entries/fillFuel';
import { joinDetails } from '@/utils/text';
import { NoticeBanner } from '../common/NoticeBanner';
import { ChargingCard } from './ChargingCard';
import { EconomyCard } from './EconomyCard';
import { MissingDataCard } from './MissingDataCard';
import { MissingEconomyCard } from './MissingEconomyCard';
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
  const {
    timeline,
    selectedCar,
    totalCosts,
    runningCosts,
    economyGroups,
    economyEstimates,
    chargingShares,
    isElectric,
  } = insights;
  const hasMixedCurrencies = totalCosts.length > 1;
  const missingRateInput = insights.hasDistance ? 'noCosts' : 'noReadings';
  const [mainFuel] = CAR_FUELS[isElectric ? 'electric' : (selectedCar?.fuelType ?? 'petrol')];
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
          isElectric={isElectric}
          timeline={timeline}
        />
      ))}
      {totalCosts.length === 0 && insights.hasWindowEntries ? (
        <MissingDataCard
          title={t('insights.totalCost.title')}
          icon="wallet"
          tint="gold"
          reason={t('insights.totalCost.noAmounts.reason')}
          hint={t('insights.totalCost.noAmounts.hint')}
        />
      ) : null}
      {runningCosts.map((runningCost) => (
        <RunningCostCard
          key={runningCost.currency}
          title={appendCurrency(t('insights.runningCost.title'), runningCost.currency)}
          runningCost={runningCost}
          timeline={timeline}
          isElectric={isElectric}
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
          key={`${group.fuelClass}:${group.economyUnit}`}
          group={group}
          timeline={timeline}
          showsCarNames={selectedCar === null}
        />
      ))}
      {economyEstimates.map((estimate) => (
        <MissingEconomyCard
          key={`${estimate.car.id}:${estimate.fuel}`}
          fuel={estimate.fuel}
          carName={selectedCar ? undefined : estimate.car.name}
          estimate={estimate}
        />
      ))}
      {economyGroups.length === 0 && economyEstimates.length === 0 ? (
        <MissingEconomyCard fuel={mainFuel} />
      ) : null}
      {chargingShares.length > 0 ? <ChargingCard shares={chargingShares} /> : null}
    </>
  );
});
