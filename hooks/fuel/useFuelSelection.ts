import { selectMedianFillLitres } from '@/database/fuelUsage';
import { resolveFuelSelection, type FuelSelection } from '@/domain/fuel/fuelSelection';
import { useCarProfiles } from '../cars/useCars';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useSettings } from '../settings/useSettings';

/** Returns null while the cars are being read. */
export function useFuelSelection(): FuelSelection | null {
  const settings = useSettings();
  const { data: profiles = [], isPending } = useCarProfiles();
  return isPending ? null : resolveFuelSelection(profiles, settings);
}

/** Returns null when the car has no fill with a quantity, and undefined until it has been read. */
export function useMedianFillLitres(carId: string | null): number | null | undefined {
  return useDatabaseQuery(['medianFillLitres', carId], (database) =>
    carId === null ? null : selectMedianFillLitres(database, carId),
  ).data;
}
