import type { CalendarDate } from '../calendarDate';
import { parseDateCell, parseMonthCell, splitUnorderedDate } from './cells/dateCell';
import type { ParseSettings } from './fileContext';
import type { DateOrder } from './importOptions';

export type DateParser = (text: string) => CalendarDate | null;

function listCandidateOrders(texts: string[], defaultOrder: DateOrder): DateOrder[] {
  // Every locale that writes `05.03.2024` puts the day first.
  const isDotted = texts.every((text) => /^\d+\./.test(text) && parseDateCell(text, 'dayFirst'));
  if (isDotted) return ['dayFirst'];
  const orders = [...new Set<DateOrder>([defaultOrder, 'dayFirst', 'monthFirst'])];
  const isCompact = texts.every((text) => /^\d{6}$/.test(text));
  const dates = texts.map(splitUnorderedDate);
  const countValues = (index: number): number => new Set(dates.map((parts) => parts?.[index])).size;
  // In `24-03-10` the year may come first, if that number varies less than the last.
  if (countValues(0) < countValues(2)) return isCompact ? ['yearFirst'] : ['yearFirst', ...orders];
  return isCompact ? [...orders, 'yearFirst'] : orders;
}

/** Uses the order that parses the most dates, and asks when another parses as many or other ones. */
export function createDateParser(dateTexts: string[], settings: ParseSettings): DateParser {
  const texts = [...new Set(dateTexts)];
  const orders = listCandidateOrders(texts.filter(splitUnorderedDate), settings.defaults.dateOrder);
  const candidates = orders
    .map((order) => texts.map((text) => parseDateCell(text, order)))
    .map((dates) => ({ dates, count: dates.filter(Boolean).length }));
  const best = candidates.reduce((first, second) => (second.count > first.count ? second : first));
  const samples = texts.filter((_text, index) => {
    const differingCandidates = candidates.filter(
      ({ dates }) => dates[index] !== best.dates[index],
    );
    return differingCandidates.some(({ count }) => count === best.count || !best.dates[index]);
  });
  const order = samples[0] && settings.questionnaire.askQuestion('dateOrder', { samples }).answer;
  const dates = order ? texts.map((text) => parseDateCell(text, order)) : best.dates;
  const datesByText = new Map(texts.map((text, index) => [text, dates[index]]));
  // Among days, a month is the label of a subtotal.
  const monthCount = texts.filter((text) => !datesByText.get(text) && parseMonthCell(text)).length;
  return (text) => datesByText.get(text) ?? (monthCount > best.count ? parseMonthCell(text) : null);
}
