import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Car } from '@/domain/cars/car';
import type { SelectOption } from '@/utils/selectOption';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OptionPicker } from '../common/overlays/OptionPicker';

interface CarFilterButtonProps {
  cars: Car[];
  selectedCar: Car | null;
  onChange: (carId: string | null) => void;
}

export function CarFilterButton({ cars, selectedCar, onChange }: CarFilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const valueText = selectedCar?.name ?? t('common.allCars');
  const options: SelectOption<string | null>[] = [
    { value: null, label: t('common.allCars') },
    ...cars.map((car) => ({
      value: car.id,
      label: car.name,
      description: car.archived ? t('insights.archivedCar') : undefined,
    })),
  ];
  return (
    <OptionPicker
      title={t('common.car')}
      options={options}
      value={selectedCar?.id ?? null}
      onSelect={onChange}
    >
      {(openSheet) => (
        <Pressable
          role="button"
          aria-label={`${t('common.car')}, ${valueText}`}
          className="min-h-11 max-w-[38%] flex-row items-center gap-1 rounded-button border border-border bg-surface px-3.5 active:opacity-70"
          onPress={openSheet}
        >
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
            {valueText}
          </AppText>
          <Icon name="chevron-down" size={14} color="onSurface" />
        </Pressable>
      )}
    </OptionPicker>
  );
}
