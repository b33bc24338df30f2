import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { getOwnershipLabel } from '@/utils/cars/ownershipLabel';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { Icon } from '../common/Icon';
import { MainFigure } from '../common/MainFigure';
import { AllowanceGauge } from './AllowanceGauge';
import { BalanceChip } from './BalanceChip';

interface CompactGaugeCardProps {
  status: AllowanceStatus;
}

/** Home's gauge. The figure opens Car Detail, and the reading date opens Update odometer. */
export function CompactGaugeCard({ status }: CompactGaugeCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayoutMetrics();
  const { formatNumber } = useFormatters();
  const { describeCap, describeGauge, describeReadingDate } = useAllowanceText();
  const { car, term, usedDistance, remainingDistance } = status;
  const readingDateText = describeReadingDate(car.odometerUpdatedAt);
  const usedPercentText = `${formatNumber((usedDistance / term.capDistance) * 100)}%`;
  return (
    <GradientCard>
      <Pressable
        role="button"
        aria-label={describeGauge(status)}
        className="flex-row items-center gap-2 active:opacity-70"
        onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
      >
        <View className="flex-1">
          <AppText
            variant="overline"
            color="onGradientVariant"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {joinDetails(car.name, getOwnershipLabel(car, true, t))}
          </AppText>
          <MainFigure
            value={formatNumber(Math.abs(remainingDistance))}
            color={remainingDistance < 0 ? 'behindText' : 'onGradient'}
          />
          <AppText variant="caption" color="onGradientVariant">
            {describeCap(status)}
          </AppText>
        </View>
        <AllowanceGauge status={status} width={isCompact ? 104 : 118} strokeWidth={11}>
          <AppText variant="rowFigure" color="onGradient" allowFontScaling={false}>
            {usedPercentText}
          </AppText>
          <AppText
            variant="smallLabel"
            color="onGradientVariant"
            allowFontScaling={false}
            className="lowercase"
          >
            {t('allowance.used')}
          </AppText>
        </AllowanceGauge>
      </Pressable>
      <GradientCardFooter>
        <BalanceChip status={status} />
        <Pressable
          role="button"
          aria-label={`${t('odometer.update')}, ${readingDateText}`}
          className="-my-2 min-h-11 flex-row items-center gap-1.5 active:opacity-60"
          onPress={() => navigation.navigate('OdometerUpdate', { carId: car.id })}
        >
          <AppText variant="caption" color="onGradientVariant">
            {readingDateText}
          </AppText>
          <Icon name="create-outline" size={18} color="accent" />
        </Pressable>
      </GradientCardFooter>
    </GradientCard>
  );
}
