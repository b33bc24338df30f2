import type { CalendarDate } from '../../calendarDate';
import { addCarPictures } from './addCarPictures';
import { addImportRecords } from './addImportRecords';
import { addOutcomes } from './addOutcomes';
import { markIgnoredReadings } from './markIgnoredReadings';
import { upgradeDocuments } from './upgradeDocuments';
import { addFillFuels } from './addFillFuels';
import { upgradeServices } from './upgradeServices';
import { upgradeSeries } from './upgradeSeries';
import { assertVersion1Structure, type UncheckedRow } from './version1Backup';

/** Converts `backup` in place, to the rows that the database migrations produce from the same data. */
export function upgradeVersion1Backup(backup: UncheckedRow, today: CalendarDate): UncheckedRow {
  assertVersion1Structure(backup);
  upgradeDocuments(backup, today);
  addFillFuels(backup);
  upgradeServices(backup);
  markIgnoredReadings(backup);
  upgradeSeries(backup);
  addImportRecords(backup);
  addOutcomes(backup);
  addCarPictures(backup);
  backup.formatVersion = 2;
  return backup;
}
