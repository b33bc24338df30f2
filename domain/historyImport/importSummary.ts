import type { CalendarDate } from '../calendarDate';
import type { DistanceUnit } from '../units';
import type { ImportPlan } from './importPlan';
import type { ImportedEntry } from './parsedHistory';

const FIRST_ENTRY_COUNT = 5;

export interface PreviewEntry extends ImportedEntry {
  unit: DistanceUnit;
}

export interface ImportSummary {
  entryCount: number;
  fillCount: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  totals: { currency: string; amountCents: number }[];
  /** In the order of the file. */
  firstEntries: PreviewEntry[];
}

/** Returns null when the plan adds nothing. */
export function summarizePlan({ newCars, existingCars }: ImportPlan): ImportSummary | null {
  const cars = [
    ...newCars,
    ...existingCars.map(({ car, entries }) => ({ unit: car.unit, entries })),
  ];
  const rows = cars.flatMap(({ unit, entries }) => entries.map((entry) => ({ entry, unit })));
  if (rows.length === 0) return null;

  const centsByCurrency = new Map<string, number>();
  for (const { entry } of rows) {
    centsByCurrency.set(
      entry.currency,
      (centsByCurrency.get(entry.currency) ?? 0) + (entry.amountCents ?? 0),
    );
  }
  const dates = rows.map(({ entry }) => entry.date);
  return {
    entryCount: rows.length,
    fillCount: rows.filter(({ entry }) => entry.type === 'fill').length,
    firstDate: dates.reduce((first, date) => (date < first ? date : first)),
    lastDate: dates.reduce((last, date) => (date > last ? date : last)),
    totals: Array.from(centsByCurrency, ([currency, amountCents]) => ({ currency, amountCents })),
    firstEntries: rows
      .sort((first, second) => first.entry.line - second.entry.line)
      .slice(0, FIRST_ENTRY_COUNT)
      .map(({ entry, unit }) => ({ ...entry, unit })),
  };
}
