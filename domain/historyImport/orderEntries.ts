import type { OdometerPoint } from '../odometer/odometer';
import type { QuantityUnit } from '../units';
import { countDateSteps } from './dateOrder';
import type { NormalizedRow } from './normalizeRow';
import { comparePoints } from './odometerOrder';
import type { ImportedEntry } from './parsedHistory';

function isNewestFirst(rows: NormalizedRow[]): boolean {
  const dates = rows.flatMap(({ date }) => date ?? []);
  const { riseCount, fallCount } = countDateSteps(dates);
  return fallCount > riseCount;
}

/** A row without a date or an odometer keeps its position after the row that precedes it in time. */
function sortChronologically(rows: NormalizedRow[]): NormalizedRow[] {
  const oldestFirstRows = isNewestFirst(rows) ? [...rows].reverse() : rows;
  const positions: (OdometerPoint & { row: NormalizedRow })[] = [];
  for (const row of oldestFirstRows) {
    const previousPosition = positions.at(-1);
    const date = row.date ?? previousPosition?.date;
    if (date)
      positions.push({ row, date, odometer: row.odometer ?? previousPosition?.odometer ?? 0 });
  }
  return positions.sort(comparePoints).map(({ row }) => row);
}

/**
 * Returns the entries of one car's `rows`, oldest first. The fill after a skipped one is marked
 * `missedPreviousFill`, because its interval would otherwise lack the skipped quantity. A row
 * with neither a date nor an odometer is a heading or a subtotal, not a fill.
 */
export function orderEntries(rows: NormalizedRow[]): ImportedEntry[] {
  const entries: ImportedEntry[] = [];
  const unitsWithSkippedFill = new Set<QuantityUnit | null>();
  for (const { entry, date, odometer, quantityUnit } of sortChronologically(rows)) {
    if (entry) {
      const followsSkippedFill = unitsWithSkippedFill.delete(quantityUnit);
      entries.push(followsSkippedFill ? { ...entry, missedPreviousFill: true } : entry);
    } else if (quantityUnit && (date !== null || odometer !== null)) {
      unitsWithSkippedFill.add(quantityUnit);
    }
  }
  return entries;
}
