import type { CalendarDate } from '../calendarDate';
import { comparePoints } from '../odometer/odometer';
import type { ImportedEntry } from './parsedHistory';

export interface SkippedFill extends Pick<ImportedEntry, 'odometer' | 'quantityUnit'> {
  date: CalendarDate | null;
}

/**
 * Returns the entries of `rows`, oldest first. The fill after a skipped one is marked
 * `missedPreviousFill`, because its interval would otherwise lack the skipped quantity.
 */
export function orderEntries(rows: (ImportedEntry | SkippedFill)[]): ImportedEntry[] {
  const dates = rows.map(({ date }) => date).filter((date) => date !== null);
  const riseCount = dates.filter((date, index) => date > (dates[index - 1] ?? date)).length;
  const fallCount = dates.filter((date, index) => date < (dates[index - 1] ?? date)).length;
  // A row without a date or an odometer keeps its position after the row that precedes it in time.
  let point = { date: '', odometer: 0 };
  const positions = (fallCount > riseCount ? [...rows].reverse() : rows).map((row) => {
    point = { date: row.date ?? point.date, odometer: row.odometer ?? point.odometer };
    return { row, point };
  });
  positions.sort((first, second) => comparePoints(first.point, second.point));

  const entries: ImportedEntry[] = [];
  const skippedUnits = new Set<SkippedFill['quantityUnit']>();
  for (const { row } of positions) {
    const followsSkippedFill = skippedUnits.delete(row.quantityUnit);
    if (!('type' in row)) skippedUnits.add(row.quantityUnit);
    else entries.push(followsSkippedFill ? { ...row, missedPreviousFill: true } : row);
  }
  return entries;
}
