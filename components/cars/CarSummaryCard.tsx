import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LastFill } from '@/database/fills';
import type { Car } from '@/domain/cars/car';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { useFormatters } from '@/hooks/useFormatters';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { StatusChip } from '../common/StatusChip';
import { CarImage } from './CarImage';
import { LicencePlate } from './LicencePlate';

const IMAGE_WIDTH_RATIO = 0.34;

interface CarSummaryCardProps {
  car: Car;
  lastFill: LastFill | null;
}

/** Takes the gauge's position on Home for a car without a distance cap. */
export function CarSummaryCard({ car, lastFill }: CarSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatNumber } = useFormatters();
  const { contentWidth } = useLayoutMetrics();
  const { formatEconomy } = useFuelFormatters();
  const { describeReadingDate } = useAllowanceText();
  const lastFillKey = lastFill?.entry.fuel === 'electric' ? 'cars.lastChargeOn' : 'cars.lastFillOn';
  return (
    <GradientCard>
      <GradientCardHeader overline={joinDetails(car.name, t(`cars.ownership.${car.ownership}`))}>
        {car.plate ? <LicencePlate plate={car.plate} size="small" /> : null}
      </GradientCardHeader>
      <View className="mt-1.5 flex-row items-center gap-2">
        <View className="flex-1">
          <MainFigure value={formatNumber(car.odometer)} suffix={car.unit} />
        </View>
        <CarImage picture={car} width={contentWidth * IMAGE_WIDTH_RATIO} />
      </View>
      <GradientCardFooter>
        <AppText variant="caption" color="onGradientVariant">
          {lastFill
            ? t(lastFillKey, { date: formatCalendarDate(lastFill.entry.date) })
            : describeReadingDate(car.odometerUpdatedAt)}
        </AppText>
        {lastFill?.consumption ? (
          <StatusChip
            tone="ahead"
            label={formatEconomy(lastFill.consumption, car.unit, lastFill.quantityUnit)}
          />
        ) : null}
      </GradientCardFooter>
    </GradientCard>
  );
}
