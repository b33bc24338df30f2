import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FillFuel } from '@/domain/entries/entry';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import { FUEL_CLASSES } from '@/domain/insights/economy';
import type { EconomyEstimate } from '@/domain/insights/economyEstimate';
import { useFormatters } from '@/hooks/useFormatters';
import { appendUnit } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { MissingDataCard } from './MissingDataCard';

interface MissingEconomyCardProps {
  fuel: FillFuel;
  carName?: string;
  estimate?: EconomyEstimate;
}

/** "Need two full fills", above the estimate from part fills when there is one. */
export function MissingEconomyCard({
  fuel,
  carName,
  estimate,
}: MissingEconomyCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatters();
  const quantityUnit = getQuantityUnit(fuel);
  return (
    <MissingDataCard
      title={joinDetails(t(`insights.economy.title.${FUEL_CLASSES[fuel]}`), carName)}
      icon={fuel === 'electric' ? 'flash' : 'fuel-pump'}
      tint="green"
      reason={t('insights.economy.needTwoFills')}
      hint={t(`insights.economy.hint.${quantityUnit}`)}
    >
      {estimate ? (
        <View accessible className="mt-3 border-t border-border pt-3">
          <AppText variant="rowFigure">
            {t('insights.economy.estimate', {
              economy: appendUnit(
                formatNumber(estimate.economy, 1),
                t(`units.economy.${estimate.economyUnit}`),
              ),
            })}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`insights.economy.estimateBasis.${quantityUnit}`, {
              countText: formatNumber(estimate.fillCount),
              distance: formatDistance(estimate.distance, estimate.car.unit),
            })}
            {estimate.hasSharedDistance ? ` ${t('insights.economy.twoFuels')}` : null}
          </AppText>
        </View>
      ) : null}
    </MissingDataCard>
  );
}
