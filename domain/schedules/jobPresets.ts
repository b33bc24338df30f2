import { FUEL_TYPES, type Car, type FuelType } from '../cars/car';
import type { DistanceUnit } from '../units';
import { JOB_PRESET_KEYS, type JobKey, type JobPresetKey, type ServiceJob } from './serviceJob';

interface JobPreset {
  fuelTypes: readonly FuelType[];
  months?: number;
  /** Round figures per unit, as handbooks give them. */
  distance?: Record<DistanceUnit, number>;
}

const ENGINE_FUEL_TYPES = FUEL_TYPES.filter((fuelType) => fuelType !== 'electric');

const JOB_PRESETS: Record<JobPresetKey, JobPreset> = {
  general: { fuelTypes: FUEL_TYPES, months: 12, distance: { km: 20_000, mi: 12_000 } },
  oil: { fuelTypes: ENGINE_FUEL_TYPES, months: 12, distance: { km: 15_000, mi: 7_500 } },
  tyres: { fuelTypes: FUEL_TYPES, distance: { km: 10_000, mi: 6_000 } },
  brakeFluid: { fuelTypes: FUEL_TYPES, months: 24 },
  airFilter: { fuelTypes: ENGINE_FUEL_TYPES, months: 24, distance: { km: 30_000, mi: 20_000 } },
  cabinFilter: { fuelTypes: FUEL_TYPES, months: 12, distance: { km: 20_000, mi: 12_000 } },
  fuelFilter: { fuelTypes: ['diesel'], months: 48, distance: { km: 60_000, mi: 40_000 } },
  gasFilter: { fuelTypes: ['lpg'], months: 24, distance: { km: 30_000, mi: 20_000 } },
  coolant: { fuelTypes: FUEL_TYPES, months: 60 },
  timingBelt: { fuelTypes: ENGINE_FUEL_TYPES, months: 96, distance: { km: 120_000, mi: 75_000 } },
};

/** Returns the presets that suit the car's fuel and are not among `usedKeys`. */
export function listAvailablePresets(
  { fuelType }: Pick<Car, 'fuelType'>,
  usedKeys: JobKey[],
): JobPresetKey[] {
  return JOB_PRESET_KEYS.filter(
    (key) => JOB_PRESETS[key].fuelTypes.includes(fuelType) && !usedKeys.includes(key),
  );
}

export function getSuggestedInterval(
  presetKey: JobPresetKey,
  unit: DistanceUnit,
): Pick<ServiceJob, 'intervalMonths' | 'intervalDistance'> {
  const { months, distance } = JOB_PRESETS[presetKey];
  return { intervalMonths: months ?? null, intervalDistance: distance?.[unit] ?? null };
}
