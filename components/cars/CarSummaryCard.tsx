import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LastFill } from '@/database/fills';
import type { Car } from '@/domain/cars/car';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { useFormatters } from '@/hooks/useFormatters';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { Icon } from '../common/Icon';
import { MainFigure } from '../common/MainFigure';
import { StatusChip } from '../common/StatusChip';

interface CarSummaryCardProps {
  overline: string;
  car: Car;
  lastFill: LastFill | null;
  hasChevron?: boolean;
}

/** Takes the gauge's position for a car without a distance cap. */
export function CarSummaryCard({
  overline,
  car,
  lastFill,
  hasChevron = false,
}: CarSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatNumber } = useFormatters();
  const { formatEconomy } = useFuelFormatters();
  const { describeReadingDate } = useAllowanceText();
  const lastFillKey = lastFill?.entry.fuel === 'electric' ? 'cars.lastChargeOn' : 'cars.lastFillOn';
  return (
    <GradientCard>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="overline" color="onGradientVariant">
            {overline}
          </AppText>
          <MainFigure value={formatNumber(car.odometer)} suffix={car.unit} />
        </View>
        {hasChevron ? <Icon name="chevron-forward" color="onGradientVariant" /> : null}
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
