import { eq, getTableColumns } from 'drizzle-orm';
import type { Settings } from '@/domain/settings/settings';
import type { Database } from './connection';
import { prepareQuery } from './preparedQuery';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;
const { id: _id, ...settingsColumns } = getTableColumns(settings);

const querySettings = prepareQuery((database) =>
  database.select(settingsColumns).from(settings).where(eq(settings.id, SETTINGS_ROW_ID)),
);

export function insertSettingsIfMissing(database: Database, defaults: Settings): void {
  database
    .insert(settings)
    .values({ ...defaults, id: SETTINGS_ROW_ID })
    .onConflictDoNothing()
    .run();
}

/** False only for a database that no launch has finished opening. */
export function hasSettings(database: Database): boolean {
  return database.select({ id: settings.id }).from(settings).get() !== undefined;
}

export function selectSettings(database: Database): Settings {
  const [row] = querySettings(database);
  if (!row) throw new Error('The settings table has no row');
  return row;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database.update(settings).set(changes).run();
}
