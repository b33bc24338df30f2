import type { CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import { findDefaultCarProfile } from '@/domain/cars/defaultCar';
import type { Entry } from '@/domain/entries/entry';
import type { QuantityUnit } from '@/domain/units';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectEntry } from '../entries';
import { selectLatestFillEntry } from '../fills';
import { selectServiceIntervals } from '../serviceIntervals';
import { selectSettings } from '../settings';

export interface EntryFormSource {
  /** Null for a new entry. */
  entry: Entry | null;
  initialProfile: CarProfile;
  /** The cars that can be chosen: the active ones and the initial one. */
  profiles: CarProfile[];
  lastQuantityUnit: QuantityUnit | undefined;
  carIdsWithServiceInterval: string[];
}

export function selectEntryFormSource(
  database: Database,
  target: { entryId?: string; carId?: string },
  today: CalendarDate,
): EntryFormSource {
  const entry = target.entryId ? selectEntry(database, target.entryId) : null;
  if (target.entryId && !entry) throw new Error(`No entry with entryId: ${target.entryId}`);

  const allProfiles = selectCarProfiles(database);
  const carId = entry?.carId ?? target.carId;
  const initialProfile =
    allProfiles.find(({ car }) => car.id === carId) ??
    findDefaultCarProfile(allProfiles, selectSettings(database).defaultCarId) ??
    allProfiles[0];
  if (!initialProfile) throw new Error('Cannot create an entry: the cars table has no row');

  return {
    entry,
    initialProfile,
    profiles: allProfiles.filter((profile) => !profile.car.archived || profile === initialProfile),
    lastQuantityUnit:
      selectLatestFillEntry(database, initialProfile.car.id, today)?.quantityUnit ?? undefined,
    carIdsWithServiceInterval: selectServiceIntervals(database).map((interval) => interval.carId),
  };
}
