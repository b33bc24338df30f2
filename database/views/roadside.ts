import type { Car } from '@/domain/cars/car';
import { findDefaultCarProfile } from '@/domain/cars/defaultCar';
import type { CarDocument } from '@/domain/documents/document';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectDocuments } from '../documents';
import { selectSettings } from '../settings';

export interface RoadsideData {
  activeCars: Car[];
  defaultCar: Car;
  documents: CarDocument[];
}

/** Returns null without an active car. */
export function selectRoadsideData(database: Database): RoadsideData | null {
  const profiles = selectCarProfiles(database);
  const defaultProfile = findDefaultCarProfile(profiles, selectSettings(database).defaultCarId);
  if (!defaultProfile) return null;
  return {
    activeCars: profiles.map(({ car }) => car).filter((car) => !car.archived),
    defaultCar: defaultProfile.car,
    documents: selectDocuments(database),
  };
}
