import type { TFunction } from 'i18next';
import type { Car } from '@/domain/car';
import { joinDetails } from '@/utils/text';

/** Returns "SEAT León · 2026", or the fuel type when make, model and year are all unset. */
export function describeCarModel({ make, model, year, fuelType }: Car, t: TFunction): string {
  return (
    joinDetails([make, model].filter(Boolean).join(' '), year) || t(`cars.fuelType.${fuelType}`)
  );
}
