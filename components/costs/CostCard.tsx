import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Car } from '@/domain/cars/car';
import type { CurrencyCost } from '@/domain/costs/carCost';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { FooterFigure } from '../common/FooterFigure';
import { GradientCard } from '../common/GradientCard';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { getPartColor } from './partColors';

interface CostCardProps {
  car: Car;
  cost: CurrencyCost;
  /** Those in other currencies, each of which adds a line under the figure. */
  otherCosts: CurrencyCost[];
  monthCount: number;
}

/** The monthly figure or, until there is one, the total. */
export function CostCard({ car, cost, otherCosts, monthCount }: CostCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatEstimate, formatNumber, formatPrice, formatRoundedMoney } = useFormatters();
  const { currency, monthlyCents, centsPerDistance } = cost;
  const total = formatRoundedMoney(cost.totalCents, currency);
  const totalSuffix = t(car.archived ? 'costs.inTotalSuffix' : 'costs.soFarSuffix');
  const suffix = monthlyCents === null ? totalSuffix : t('costs.monthSuffix');
  const paidParts = cost.parts.filter(({ totalCents }) => totalCents > 0);
  return (
    <GradientCard>
      <GradientCardHeader overline={joinDetails(car.name, t('costs.allIn'))} />
      <MainFigure
        color="accent"
        value={monthlyCents === null ? total : formatRoundedMoney(monthlyCents, currency)}
        suffix={suffix}
      />
      {otherCosts.map((other) => (
        <AppText key={other.currency} variant="label" color="onGradientVariant">
          {`+ ${formatEstimate(other.monthlyCents ?? other.totalCents, other.currency)} ${suffix}`}
        </AppText>
      ))}
      <View className="mb-1 mt-2 flex-row gap-[3px]">
        {paidParts.map(({ kind, totalCents }) => (
          <View
            key={kind}
            className="h-3.5 w-1 rounded-[5px]"
            style={{ flexGrow: totalCents, backgroundColor: getPartColor(kind) }}
          />
        ))}
      </View>
      {monthlyCents === null ? (
        <GradientCardFooter>
          <AppText variant="caption" color="onGradientVariant" className="flex-1">
            {t('costs.tooEarly')}
          </AppText>
        </GradientCardFooter>
      ) : (
        <GradientCardFooter>
          <FooterFigure label={t(car.archived ? 'costs.inTotal' : 'costs.soFar')}>
            {total}
          </FooterFigure>
          {centsPerDistance === null ? null : (
            <FooterFigure label={t(`costs.perDistance.${car.unit}`)}>
              {formatPrice(centsPerDistance / 100, currency, 2)}
            </FooterFigure>
          )}
          <FooterFigure label={t('costs.months')}>{formatNumber(monthCount)}</FooterFigure>
        </GradientCardFooter>
      )}
    </GradientCard>
  );
}
