import type { CalendarDate } from '../calendarDate';
import { parseDateCell, parseMonthCell, splitUnorderedDate } from './cells/dateCell';
import type { DateOrder } from './importOptions';
import { SAMPLE_COUNT, type Questionnaire } from './questions';

export type DateParser = (text: string) => CalendarDate | null;

/** In `24-03-10` the year may come first, but only if that number varies less than the last. */
function canStartWithYear(texts: string[]): boolean {
  const dateParts = texts.map((text) => splitUnorderedDate(text) ?? []);
  const countDistinctValues = (index: number): number =>
    new Set(dateParts.map((parts) => parts[index])).size;
  return countDistinctValues(0) < countDistinctValues(2);
}

function listCandidateOrders(texts: string[], defaultOrder: DateOrder): DateOrder[] {
  // Every locale that writes `05.03.2024` puts the day first.
  if (texts.every((text) => /^\d+\./.test(text) && parseDateCell(text, 'dayFirst')))
    return ['dayFirst'];
  const yearLastOrders = [...new Set<DateOrder>([defaultOrder, 'dayFirst', 'monthFirst'])];
  const isCompact = texts.every((text) => /^\d{6}$/.test(text));
  if (canStartWithYear(texts)) return isCompact ? ['yearFirst'] : ['yearFirst', ...yearLastOrders];
  return isCompact ? [...yearLastOrders, 'yearFirst'] : yearLastOrders;
}

/** The order that reads the most dates wins, unless another reads as many, or reads other rows. */
function decideDateOrder(
  texts: string[],
  defaultOrder: DateOrder,
  questionnaire: Questionnaire,
): DateOrder {
  const candidates = listCandidateOrders(texts, defaultOrder).map((order) => {
    const dates = texts.map((text) => parseDateCell(text, order));
    return { order, dates, validCount: dates.filter(Boolean).length };
  });
  const [best, ...alternatives] = candidates.sort(
    (first, second) => second.validCount - first.validCount,
  );
  if (!best) return defaultOrder;
  const ambiguousTexts = texts.filter((_text, index) =>
    alternatives.some(({ dates, validCount }) =>
      validCount === best.validCount
        ? dates[index] !== best.dates[index]
        : dates[index] && !best.dates[index],
    ),
  );
  if (ambiguousTexts.length === 0) return best.order;
  const draft = { samples: ambiguousTexts.slice(0, SAMPLE_COUNT), proposal: null };
  return questionnaire.askQuestion('dateOrder', '', () => draft).answer ?? best.order;
}

/** Decides how to read a date column over all of its `dateTexts`. */
export function createDateParser(
  dateTexts: string[],
  defaultOrder: DateOrder,
  questionnaire: Questionnaire,
): DateParser {
  const texts = [...new Set(dateTexts)];
  const order = decideDateOrder(texts.filter(splitUnorderedDate), defaultOrder, questionnaire);
  const datesByText = new Map(texts.map((text) => [text, parseDateCell(text, order)]));
  const undatedTexts = texts.filter((text) => !datesByText.get(text));
  // Among days, a month is the label of a subtotal.
  const isMonthly = undatedTexts.filter(parseMonthCell).length > texts.length - undatedTexts.length;
  return (text) => datesByText.get(text) ?? (isMonthly ? parseMonthCell(text) : null);
}
