import { EMPTY_PURCHASE } from '../../cars/car';
import type { Version1Backup } from './version1Backup';

/** Version 1 kept no record of an import, and no purchase of a car. */
export function addImportRecords({ records }: Version1Backup): void {
  records.carImports = [];
  records.originalEntries = [];
  records.importAnswers = [];
  for (const car of records.cars) Object.assign(car, EMPTY_PURCHASE);
}
