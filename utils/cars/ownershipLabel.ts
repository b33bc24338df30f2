import type { TFunction } from 'i18next';
import type { Car } from '@/domain/cars/car';

/** The UK has its own name, PCP, for finance with a distance cap. */
export function getOwnershipLabel(
  { ownership }: Pick<Car, 'ownership'>,
  isCapped: boolean,
  t: TFunction,
): string {
  return t(
    ownership === 'financed' && isCapped ? 'cars.cappedFinance' : `cars.ownership.${ownership}`,
  );
}
