import type { CalendarDate } from '../calendarDate';
import { parseDateCell, splitUnorderedDate } from './cells/dateCell';
import type { DateOrder } from './importOptions';

interface DetectedDateOrder {
  dateOrder: DateOrder;
  isAmbiguous: boolean;
}

export function countDateSteps(dates: CalendarDate[]): { riseCount: number; fallCount: number } {
  return {
    riseCount: dates.filter((date, index) => date > (dates[index - 1] ?? date)).length,
    fallCount: dates.filter((date, index) => date < (dates[index - 1] ?? date)).length,
  };
}

/** Counts the steps against the prevailing direction, whether oldest or newest comes first. */
function countReversals(dates: CalendarDate[]): number {
  const { riseCount, fallCount } = countDateSteps(dates);
  return Math.min(riseCount, fallCount);
}

/** Every locale that writes `05.03.2024` puts the day first. */
function isDottedDayFirstDate(text: string): boolean {
  return /^\d+\./.test(text) && parseDateCell(text, 'dayFirst') !== null;
}

/** In `24-03-10` the year may come first, but only if that number varies less than the last. */
function canStartWithYear(texts: string[]): boolean {
  const dateParts = texts.map((text) => splitUnorderedDate(text) ?? []);
  const countDistinctValues = (index: number): number =>
    new Set(dateParts.map((parts) => parts[index])).size;
  return countDistinctValues(0) < countDistinctValues(2);
}

/**
 * Decides the order over a whole column: the one that reads the most dates, then the one that
 * keeps the rows chronological, then `defaultOrder`.
 */
export function detectDateOrder(dateTexts: string[], defaultOrder: DateOrder): DetectedDateOrder {
  const texts = [...new Set(dateTexts)].filter((text) => splitUnorderedDate(text) !== null);
  if (texts.every(isDottedDayFirstDate)) return { dateOrder: 'dayFirst', isAmbiguous: false };
  const orders = new Set<DateOrder>([defaultOrder, 'dayFirst', 'monthFirst']);
  if (canStartWithYear(texts)) orders.add('yearFirst');

  const candidates = Array.from(orders, (dateOrder) => {
    const dates = texts.map((text) => parseDateCell(text, dateOrder));
    const validDates = dates.filter((date) => date !== null);
    return {
      dateOrder,
      dates,
      validCount: validDates.length,
      reversalCount: countReversals(validDates),
    };
  });
  const [bestCandidate, ...alternatives] = candidates.sort(
    (first, second) =>
      second.validCount - first.validCount || first.reversalCount - second.reversalCount,
  );
  if (!bestCandidate) return { dateOrder: defaultOrder, isAmbiguous: false };

  const isAmbiguous = alternatives.some(({ dates, validCount }) => {
    const readsOtherRows = dates.some(
      (date, index) => date !== null && bestCandidate.dates[index] === null,
    );
    const readsOtherDates = dates.some((date, index) => date !== bestCandidate.dates[index]);
    return readsOtherRows || (validCount === bestCandidate.validCount && readsOtherDates);
  });
  return { dateOrder: bestCandidate.dateOrder, isAmbiguous };
}
