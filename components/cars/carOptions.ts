import type { TFunction } from 'i18next';
import { FUEL_TYPES, type Car, type FuelType } from '@/domain/cars/car';
import { DISTANCE_UNITS, type DistanceUnit } from '@/domain/units';
import type { SelectOption } from '@/utils/selectOption';

export function listCarOptions(cars: Car[]): SelectOption<string>[] {
  return cars.map(({ id, name }) => ({ value: id, label: name }));
}

export function listDistanceUnitOptions(t: TFunction): SelectOption<DistanceUnit>[] {
  return DISTANCE_UNITS.map((value) => ({ value, label: t(`units.distance.${value}`) }));
}

export function listFuelTypeOptions(t: TFunction): SelectOption<FuelType>[] {
  return FUEL_TYPES.map((value) => ({ value, label: t(`cars.fuelType.${value}`) }));
}
