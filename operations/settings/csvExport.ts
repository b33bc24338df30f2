import { requireCarProfile, selectCars } from '@/database/cars';
import { selectEntriesForExport } from '@/database/views/csvExport';
import { formatEntriesCsv } from '@/domain/settings/csvExport';
import { getLanguage } from '@/locales/i18n';
import { EXPORT_DIRECTORY } from '@/services/fileStore';
import { getToday, type AppContext } from '../appContext';
import { toFileStem } from '../filePaths';
import { getDecimalSeparator } from '../historyImport/importDefaults';

function createFileName(context: AppContext, carId: string | null): string {
  const carName = carId === null ? '' : requireCarProfile(context.database, carId).car.name;
  const title = `Leeway ${carName} ${getToday(context)}`;
  return `${toFileStem(title)}.csv`;
}

/**
 * Opens the share sheet with the entries of one car, or of all cars when `carId` is null.
 * Returns the number of entries; with none, nothing is shared.
 */
export async function exportEntriesCsv(context: AppContext, carId: string | null): Promise<number> {
  const { database, fileStore, locale } = context;
  const entries = selectEntriesForExport(database, carId, getToday(context));
  if (entries.length === 0) return 0;
  const cars = selectCars(database);
  const text = formatEntriesCsv(entries, cars, {
    language: getLanguage(locale.languageTag),
    decimalSeparator: getDecimalSeparator(locale.languageTag),
  });
  const path = `${EXPORT_DIRECTORY}/${createFileName(context, carId)}`;
  await fileStore.deleteFile(path);
  await fileStore.writeBytes(path, new TextEncoder().encode(text));
  await context.externalApps.shareFile(path, 'text/csv');
  return entries.length;
}
