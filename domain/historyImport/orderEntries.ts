import type { OdometerPoint } from '../odometer/odometer';
import type { QuantityUnit } from '../units';
import type { NormalizedRow } from './normalizeRow';
import { comparePoints } from './odometerOrder';
import type { ImportedEntry } from './parsedHistory';

function isNewestFirst(rows: NormalizedRow[]): boolean {
  const dates = rows.map(({ date }) => date).filter((date) => date !== null);
  const riseCount = dates.filter((date, index) => date > (dates[index - 1] ?? date)).length;
  const fallCount = dates.filter((date, index) => date < (dates[index - 1] ?? date)).length;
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
  for (const { entry, date, odometer, skippedFillUnit } of sortChronologically(rows)) {
    if (entry) {
      const followsSkippedFill = unitsWithSkippedFill.delete(entry.quantityUnit);
      entries.push(followsSkippedFill ? { ...entry, missedPreviousFill: true } : entry);
    } else if (skippedFillUnit && (date !== null || odometer !== null)) {
      unitsWithSkippedFill.add(skippedFillUnit);
    }
  }
  return entries;
}
