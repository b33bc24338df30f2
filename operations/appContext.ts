import { initializeDatabase, type Database } from '@/database/connection';
import { hasSettings, insertSettingsIfMissing } from '@/database/settings';
import { convertVersion1Documents } from '@/database/version1Documents';
import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { createDefaultSettings, type DeviceLocale } from '@/domain/settings/settings';
import type { AppServices } from '@/services/appServices';
import { createMutex, type Mutex } from './mutex';
import { quarantineAttachments } from './recovery/quarantine';

/** The services and the open database: the first parameter of every operation. */
export interface AppContext extends AppServices {
  database: Database;
  /** Held to delete attachments, and by operations that need all of them to stay in place. */
  fileMutex: Mutex;
  /** The phone's current locale. Components use `useLanguageTag`, which tracks changes. */
  readonly locale: DeviceLocale;
}

export async function createAppContext<Services extends AppServices>(
  services: Services,
): Promise<Services & AppContext> {
  const database = await initializeDatabase(await services.openDatabase());
  // A new database references no attachment, so the launch cleanup would delete all that exist.
  if (!hasSettings(database)) await quarantineAttachments(services);
  insertSettingsIfMissing(database, createDefaultSettings(services.getLocale()));
  convertVersion1Documents(database, getToday(services));
  return {
    ...services,
    database,
    fileMutex: createMutex(),
    get locale() {
      return services.getLocale();
    },
  };
}

export function getToday({ clock }: Pick<AppServices, 'clock'>): CalendarDate {
  return toCalendarDate(clock.getTime());
}
