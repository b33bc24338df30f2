import type { CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import { findDefaultCarProfile } from '@/domain/cars/defaultCar';
import type { Entry } from '@/domain/entries/entry';
import type { RecentFill } from '@/domain/entries/recentFills';
import type { RememberedPrice } from '@/domain/entries/fillPricing';
import type { ServiceSchedule } from '@/domain/schedules/jobForecast';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectEntry } from '../entries';
import { selectSettings } from '../settings';
import { selectChargingPrices, selectRecentFills } from './recentFills';
import { selectServiceSchedule } from './serviceSchedule';

export interface EntryFormSource {
  /** Null for a new entry. */
  entry: Entry | null;
  initialProfile: CarProfile;
  /** The cars that can be chosen: the active ones and the initial one. */
  profiles: CarProfile[];
  /** Each car's are newest first. */
  recentFills: RecentFill[];
  /** The entry's own price, then the last one at each charging location. */
  rememberedPrices: RememberedPrice[];
  serviceSchedules: ServiceSchedule[];
}

export function selectEntryFormSource(
  database: Database,
  target: { entryId?: string; carId?: string },
  today: CalendarDate,
): EntryFormSource {
  const entry = target.entryId ? selectEntry(database, target.entryId) : null;
  if (target.entryId && !entry) throw new Error(`No entry with entryId: ${target.entryId}`);

  const settings = selectSettings(database);
  const allProfiles = selectCarProfiles(database);
  const carId = entry?.carId ?? target.carId;
  const initialProfile =
    allProfiles.find(({ car }) => car.id === carId) ??
    findDefaultCarProfile(allProfiles, settings.defaultCarId) ??
    allProfiles[0];
  if (!initialProfile) throw new Error('Cannot create an entry: the cars table has no row');

  const profiles = allProfiles.filter(
    (profile) => !profile.car.archived || profile === initialProfile,
  );
  const recentFills = profiles.flatMap(({ car }) => selectRecentFills(database, car.id, today));
  const currencies = new Set([settings.currency, ...recentFills.map(({ currency }) => currency)]);
  return {
    entry,
    initialProfile,
    profiles,
    recentFills,
    rememberedPrices: [
      ...(entry?.unitPrice ? [{ ...entry, unitPrice: entry.unitPrice }] : []),
      ...[...currencies].flatMap((currency) => selectChargingPrices(database, currency, today)),
    ],
    serviceSchedules: profiles.map(({ car }) => selectServiceSchedule(database, car, today)),
  };
}
