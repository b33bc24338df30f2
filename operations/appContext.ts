import { initializeDatabase, type Database } from '@/database/connection';
import { insertSettingsIfMissing } from '@/database/settings';
import { convertVersion1Documents } from '@/database/version1Documents';
import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { createDefaultSettings, type DeviceLocale } from '@/domain/settings/settings';
import type { AppServices } from '@/services/appServices';

/** The services and the open database: the first parameter of every operation. */
export interface AppContext extends AppServices {
  database: Database;
  /** The phone's current locale. Components use `useLanguageTag`, which tracks changes. */
  readonly locale: DeviceLocale;
}

export async function createAppContext<Services extends AppServices>(
  services: Services,
): Promise<Services & AppContext> {
  const database = await initializeDatabase(await services.openDatabase());
  insertSettingsIfMissing(database, createDefaultSettings(services.getLocale()));
  convertVersion1Documents(database, getToday(services));
  return {
    ...services,
    database,
    get locale() {
      return services.getLocale();
    },
  };
}

export function getToday({ clock }: Pick<AppServices, 'clock'>): CalendarDate {
  return toCalendarDate(clock.getTime());
}
