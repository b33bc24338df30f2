import type { UncheckedRow, Version1Backup } from './version1Backup';

function isEarlierAndHigher(row: UncheckedRow, reading: UncheckedRow): boolean {
  return (
    row.carId === reading.carId &&
    String(row.date) < String(reading.date) &&
    Number(row.odometer) > Number(reading.odometer)
  );
}

/** Version 1 ignored a car's initial reading while an earlier row was higher, and stored no flag. */
export function markIgnoredReadings({ records }: Version1Backup): void {
  const rows = [...records.entries, ...records.odometerReadings];
  for (const reading of records.odometerReadings) {
    reading.isIgnored =
      reading.isInitial === true && rows.some((row) => isEarlierAndHigher(row, reading));
  }
}
