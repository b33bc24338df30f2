import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIXED_COLORS } from '@/constants/tokens';
import { useToday } from '@/context/TodayProvider';
import { calculateAllowance } from '@/domain/allowance/allowance';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { GRADIENT_CARD_INSET, GradientCard } from '../common/GradientCard';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { LegendItem } from '../common/LegendItem';
import { MainFigure } from '../common/MainFigure';
import { AllowanceFigures } from './AllowanceFigures';
import { AllowanceGauge } from './AllowanceGauge';
import { BalanceChip } from './BalanceChip';
import { getGaugeRatios } from './gaugeGeometry';

const MAX_GAUGE_WIDTH = 268;

interface LargeGaugeCardProps {
  status: AllowanceStatus;
  header: ReactNode;
}

export function LargeGaugeCard({ status, header }: LargeGaugeCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { contentWidth } = useLayoutMetrics();
  const { formatDistance, formatNumber } = useFormatters();
  const { describeCap, describeCountdown, describeGauge, describeReadingDate } = useAllowanceText();
  const { car, term, remainingDistance, earnedDistance } = status;
  const { balanceColor } = getGaugeRatios(status);
  const earnedSinceReading =
    calculateAllowance(term, { date: today, odometer: car.odometer }).earnedDistance -
    earnedDistance;
  return (
    <GradientCard>
      {header}
      <GradientCardHeader overline={describeCountdown(status)}>
        <BalanceChip status={status} />
      </GradientCardHeader>
      <View accessible role="img" aria-label={describeGauge(status)} className="mt-2 items-center">
        <AllowanceGauge
          hasMonthTicks
          status={status}
          width={Math.min(MAX_GAUGE_WIDTH, contentWidth - GRADIENT_CARD_INSET)}
          strokeWidth={16}
        >
          <View className="self-stretch px-4">
            <MainFigure
              isCentered
              value={formatNumber(Math.abs(remainingDistance))}
              color={remainingDistance < 0 ? 'behindText' : 'onGradient'}
            />
            <AppText
              variant="caption"
              color="onGradientVariant"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {describeCap(status)}
            </AppText>
          </View>
        </AllowanceGauge>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-3">
        <LegendItem
          label={t('allowance.used')}
          dotColor={FIXED_COLORS.accent}
          labelColor="onGradientVariant"
        />
        <LegendItem
          label={t(`allowance.legend.${remainingDistance < 0 ? 'over' : balanceColor}`)}
          dotColor={FIXED_COLORS[balanceColor]}
          labelColor="onGradientVariant"
        />
      </View>
      <AppText variant="caption" color="onGradientVariant" className="mt-1 text-center">
        {joinDetails(
          describeReadingDate(car.odometerUpdatedAt),
          earnedSinceReading > 0 &&
            t('allowance.earnedSince', { distance: formatDistance(earnedSinceReading, car.unit) }),
        )}
      </AppText>
      {status.rolloverDistance < 0 && remainingDistance >= 0 && status.phase !== 'notStarted' ? (
        <AppText variant="caption" color="onGradientVariant" className="text-center">
          {t('allowance.behindMeaning')}
        </AppText>
      ) : null}
      <AllowanceFigures status={status} />
    </GradientCard>
  );
}
