import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Car } from '@/domain/cars/car';
import { AppText } from '../common/AppText';
import { CarImageButton } from './CarImageButton';
import { describeCarModel } from './describeCarModel';
import { LicencePlate } from './LicencePlate';

const IMAGE_WIDTH = 116;

interface CarIdentityRowProps {
  car: Car;
}

/** The model, plate and picture above the gauge of Car Detail. */
export function CarIdentityRow({ car }: CarIdentityRowProps): ReactNode {
  return (
    <View className="-mt-1 mb-3 flex-row items-center gap-2 border-b border-gradientLine/60 pb-3">
      <View className="flex-1 items-start gap-1.5">
        <AppText variant="overline" color="onGradientVariant" numberOfLines={3}>
          {describeCarModel(car) || car.name}
        </AppText>
        {car.plate ? <LicencePlate plate={car.plate} size="small" /> : null}
      </View>
      <CarImageButton car={car} width={IMAGE_WIDTH} />
    </View>
  );
}
