import { hasDistanceCap } from '../allowance/allowanceStatus';
import type { CarProfile } from './car';

/** Returns the chosen car, else the first capped car, else the first car; never an archived one. */
export function findDefaultCarProfile(
  profiles: CarProfile[],
  defaultCarId: string | null,
): CarProfile | undefined {
  const activeProfiles = profiles.filter(({ car }) => !car.archived);
  return (
    activeProfiles.find(({ car }) => car.id === defaultCarId) ??
    activeProfiles.find(hasDistanceCap) ??
    activeProfiles[0]
  );
}
