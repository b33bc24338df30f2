import type { Car, CarProfile, FuelType } from '../cars/car';
import { findDefaultCarProfile } from '../cars/defaultCar';
import type { Settings } from '../settings/settings';
import type { FuelGrade } from './fuelStation';

export interface FuelSelection {
  grade: FuelGrade;
  /** The car that a fill of `grade` is logged for; null when no active car takes liquid fuel. */
  carId: string | null;
}

const FALLBACK_GRADE: FuelGrade = 'petrol95';

/** The first grade of each fuel type is its default. */
const GRADES_BY_FUEL_TYPE: Record<FuelType, FuelGrade[]> = {
  petrol: ['petrol95', 'petrol98'],
  hybrid: ['petrol95', 'petrol98'],
  diesel: ['diesel', 'dieselPremium'],
  lpg: ['lpg', 'petrol95', 'petrol98'],
  electric: [],
};

/** Returns the first car that takes `grade`, else the first that takes any liquid fuel. */
function findCarForGrade(cars: Car[], grade: FuelGrade): Car | undefined {
  return (
    cars.find((car) => GRADES_BY_FUEL_TYPE[car.fuelType].includes(grade)) ??
    cars.find((car) => car.fuelType !== 'electric')
  );
}

/** The grade follows the default car until `preferredFuel` is set. */
export function resolveFuelSelection(
  profiles: CarProfile[],
  { defaultCarId, preferredFuel }: Pick<Settings, 'defaultCarId' | 'preferredFuel'>,
): FuelSelection {
  const defaultCar = findDefaultCarProfile(profiles, defaultCarId)?.car;
  if (!defaultCar) return { grade: preferredFuel ?? FALLBACK_GRADE, carId: null };

  const grade = preferredFuel ?? GRADES_BY_FUEL_TYPE[defaultCar.fuelType][0] ?? FALLBACK_GRADE;
  const activeCars = profiles.map(({ car }) => car).filter((car) => !car.archived);
  return { grade, carId: findCarForGrade([defaultCar, ...activeCars], grade)?.id ?? null };
}
