import type { CarProfile } from '../cars/car';
import { findDefaultCarProfile } from '../cars/defaultCar';
import type { FillFuel } from '../entries/entry';
import { CAR_FUELS } from '../entries/fillFuel';
import type { Settings } from '../settings/settings';
import { FUEL_GRADES, type FuelGrade } from './fuelStation';

export interface FuelSelection {
  grade: FuelGrade;
  /** The car that a fill of `grade` is logged for; null when no active car takes liquid fuel. */
  carId: string | null;
  /** The fuel that Home follows. Only its grades are saved as `preferredFuel`. */
  homeFuel: FillFuel | null;
}

const FALLBACK_GRADE: FuelGrade = 'petrol95';

export const GRADE_FUELS: Record<FuelGrade, FillFuel> = {
  petrol95: 'petrol',
  petrol98: 'petrol',
  diesel: 'diesel',
  dieselPremium: 'diesel',
  lpg: 'lpg',
};

/** Returns the first of `preferredGrades` that is a grade of `fuel`, else the fuel's usual grade. */
export function findGrade(
  fuel: FillFuel | null,
  preferredGrades: (FuelGrade | null)[],
): FuelGrade | null {
  const grades = [...preferredGrades, ...FUEL_GRADES];
  return grades.find((grade) => grade !== null && GRADE_FUELS[grade] === fuel) ?? null;
}

/**
 * Without `browsedGrade`, the grade follows the default car, or the first active car that takes
 * liquid fuel when the default one is electric.
 */
export function resolveFuelSelection(
  profiles: CarProfile[],
  { defaultCarId, preferredFuel }: Pick<Settings, 'defaultCarId' | 'preferredFuel'>,
  browsedGrade: FuelGrade | null = null,
): FuelSelection {
  const defaultProfile = findDefaultCarProfile(profiles, defaultCarId);
  const cars = (defaultProfile ? [defaultProfile, ...profiles] : [])
    .map(({ car }) => car)
    .filter((car) => !car.archived && car.fuelType !== 'electric');
  const [homeCar] = cars;
  const homeFuel = homeCar ? CAR_FUELS[homeCar.fuelType][0] : null;
  const grade = browsedGrade ?? findGrade(homeFuel, [preferredFuel]) ?? FALLBACK_GRADE;
  const gradeCar = cars.find(({ fuelType }) => CAR_FUELS[fuelType].includes(GRADE_FUELS[grade]));
  return { grade, carId: (gradeCar ?? homeCar)?.id ?? null, homeFuel };
}
