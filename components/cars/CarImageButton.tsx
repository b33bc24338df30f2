import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Car } from '@/domain/cars/car';
import { CarImage } from './CarImage';

interface CarImageButtonProps {
  car: Car;
  width: number;
}

export function CarImageButton({ car, width }: CarImageButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('picture.change')}
      className="self-center active:opacity-80"
      onPress={() => navigation.navigate('CarEditor', { carId: car.id, initialField: 'picture' })}
    >
      <CarImage picture={car} width={width} />
    </Pressable>
  );
}
