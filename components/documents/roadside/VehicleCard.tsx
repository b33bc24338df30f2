import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Car } from '@/domain/cars/car';
import { joinDetails } from '@/utils/text';
import { describeCarModel } from '../../cars/describeCarModel';
import { LicencePlate } from '../../cars/LicencePlate';
import { AppText } from '../../common/AppText';
import { GradientCard } from '../../common/GradientCard';
import { AddDetailRow } from './AddDetailRow';

interface VehicleCardProps {
  car: Car;
}

export function VehicleCard({ car }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderAddRow = (initialField: 'plate' | 'vin'): ReactNode => (
    <AddDetailRow
      label={t(`roadside.add.${initialField}`)}
      onPress={() => navigation.navigate('CarEditor', { carId: car.id, initialField })}
    />
  );
  return (
    <GradientCard className="items-center gap-3">
      {car.plate ? <LicencePlate plate={car.plate} size="large" /> : renderAddRow('plate')}
      <View className="self-stretch">
        <AppText selectable variant="fieldValue" color="onGradient" className="text-center">
          {joinDetails(
            describeCarModel(car) || car.name,
            car.paint && t(`picture.paints.${car.paint}`),
          )}
        </AppText>
        {car.vin ? (
          <AppText
            selectable
            maxFontSizeMultiplier={1.5}
            color="onGradientVariant"
            className="text-center"
          >
            {t('roadside.vin', { vin: car.vin })}
          </AppText>
        ) : null}
      </View>
      {car.vin ? null : renderAddRow('vin')}
    </GradientCard>
  );
}
