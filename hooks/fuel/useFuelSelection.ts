import { useToday } from '@/context/TodayProvider';
import { selectMedianFillLitres } from '@/database/views/fuelUsage';
import { GRADE_FUELS, resolveFuelSelection, type FuelSelection } from '@/domain/fuel/fuelSelection';
import type { FuelGrade } from '@/domain/fuel/fuelStation';
import { useCarProfiles } from '../cars/useCars';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useSettings } from '../settings/useSettings';

/** Returns null while the cars are being read. */
export function useFuelSelection(browsedGrade: FuelGrade | null = null): FuelSelection | null {
  const settings = useSettings();
  const { data: profiles = [], isPending } = useCarProfiles();
  return isPending ? null : resolveFuelSelection(profiles, settings, browsedGrade);
}

/** Returns null when the car has no quantity of the fuel, and undefined until it has been read. */
export function useMedianFillLitres({ carId, grade }: FuelSelection): number | null | undefined {
  const today = useToday();
  const fuel = GRADE_FUELS[grade];
  return useDatabaseQuery(['medianFillLitres', carId, fuel, today], (database) =>
    carId === null ? null : selectMedianFillLitres(database, carId, fuel, today),
  ).data;
}
