import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CarDetail } from '@/database/views/carDetail';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../common/AppText';
import { GRADIENT_CARD_INSET, GradientCard } from '../common/GradientCard';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { CarFigures } from './CarFigures';
import { CarImageButton } from './CarImageButton';
import { describeCarModel } from './describeCarModel';
import { LicencePlate } from './LicencePlate';

const MAX_DRAWING_WIDTH = 264;
const MAX_PHOTO_WIDTH = 380;

interface CarOdometerCardProps {
  detail: CarDetail;
}

/** The top card of Car Detail for a car without a gauge. */
export function CarOdometerCard({ detail }: CarOdometerCardProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, isCompact } = useLayoutMetrics();
  const { formatNumber } = useFormatters();
  const { describeReadingDate } = useAllowanceText();
  const { car } = detail.profile;
  const imageWidth = Math.min(
    car.photoPath ? MAX_PHOTO_WIDTH : MAX_DRAWING_WIDTH,
    contentWidth - GRADIENT_CARD_INSET,
  );
  return (
    <GradientCard>
      <GradientCardHeader overline={describeCarModel(car) || t(`cars.fuelType.${car.fuelType}`)}>
        {car.plate ? <LicencePlate plate={car.plate} size="small" /> : null}
      </GradientCardHeader>
      <View className={car.photoPath ? 'mb-2 mt-3' : 'mt-1'}>
        <CarImageButton car={car} width={imageWidth} />
      </View>
      <View className={isCompact ? '' : 'flex-row items-end gap-2'}>
        <View className={isCompact ? '' : 'flex-1'}>
          <MainFigure value={formatNumber(car.odometer)} suffix={car.unit} />
        </View>
        <AppText
          variant="caption"
          color="onGradientVariant"
          className={isCompact ? '' : 'max-w-[94px] pb-1.5 text-right'}
        >
          {describeReadingDate(car.odometerUpdatedAt)}
        </AppText>
      </View>
      <CarFigures detail={detail} />
    </GradientCard>
  );
}
