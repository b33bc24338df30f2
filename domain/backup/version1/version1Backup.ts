import { BackupError } from '../backupError';
import { isObject } from '../fieldValidators';

const LIST_NAMES = [
  'cars',
  'terms',
  'finances',
  'costSeries',
  'serviceIntervals',
  'entries',
  'odometerReadings',
  'milestones',
  'documents',
  'documentFiles',
  'dismissals',
] as const;

/** Field values are validated after the upgrade, by the rules of the current version. */
export type UncheckedRow = Record<string, unknown>;

export interface Version1Backup extends UncheckedRow {
  settings: UncheckedRow;
  /** An upgrade step may add lists. */
  records: Record<(typeof LIST_NAMES)[number], UncheckedRow[]> & Record<string, UncheckedRow[]>;
}

/** Checks only that `settings` and every record are objects. Throws `BackupError`. */
export function assertVersion1Structure(backup: UncheckedRow): asserts backup is Version1Backup {
  const { settings, records } = backup;
  if (!isObject(settings)) throw new BackupError('invalidRecord', 'settings');
  if (!isObject(records)) throw new BackupError('invalidRecord', 'records');
  for (const listName of LIST_NAMES) {
    const list = records[listName];
    if (!Array.isArray(list)) throw new BackupError('invalidRecord', listName);
    const invalidIndex = list.findIndex((row) => !isObject(row));
    if (invalidIndex !== -1) throw new BackupError('invalidRecord', `${listName}[${invalidIndex}]`);
  }
}
