import { addCalendarDays, getYear, isCalendarDate, type CalendarDate } from '../../calendarDate';
import { normalizeSearchText } from '../../searchText';
import type { DateOrder } from '../importOptions';
import type { SourceRow } from '../sourceRow';
import { parseNumberCell } from './numberCell';

const MAX_DATE_TEXT_LENGTH = 64;
const MIN_YEAR = 1900;
/** A two-digit year from this value upwards is in the 1900s. */
const CENTURY_PIVOT = 70;
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_SUFFIX =
  /(?:T|,? +)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s?[ap]\.?\s?m\.?)? ?(?:Z|UTC|GMT|Uhr)? ?(?:[+-]\d\d:?(?:\d\d)?)?$/i;
const YEAR_FIRST_DATE = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
const UNORDERED_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?$|^(\d\d)(\d\d)(\d\d)$/;
const SERIAL_DATE = /^[2-6]\d{4}(?:[.,]\d+)?$/;
// These match the output of `toDateWords`. A date may follow a weekday.
const DAY_MONTH_YEAR = /^(?:[a-z]+ )?(\d{1,2}) ([a-z]{3,}) (\d{4}|\d\d)$/;
const MONTH_DAY_YEAR = /^(?:[a-z]+ )?([a-z]{3,}) (\d{1,2}) (\d{4}|\d\d)$/;
const MONTH_YEAR = /^(\d{1,2}|[a-z]{3,}) (\d{4})$/;
/** The first three letters in English, Spanish and German. */
const MONTH_PREFIXES =
  'jan ene,feb,mar mrz,apr abr,may mai,jun,jul,aug ago,sep set,oct okt,nov,dec dic dez'.split(',');

/** Returns an empty string for text that is too long to be a date. */
function removeTime(text: string): string {
  if (text.length > MAX_DATE_TEXT_LENGTH) return '';
  return text.includes(':') ? text.replace(TIME_SUFFIX, '') : text;
}

/** `5th of March, 2024` gives `5 march 2024`. */
function toDateWords(text: string): string {
  const words = normalizeSearchText(text).match(/\d+|[a-z]+/g) ?? [];
  return words.filter((word) => !/^(st|nd|rd|th|of|del?)$/.test(word)).join(' ');
}

function matchParts(pattern: RegExp, text: string): string[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean);
}

/** `month` is a number or a lower-case name. */
function buildDate(yearText = '', month = '', day = ''): CalendarDate | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT ? 2000 : 1900;
  const prefix = /^[a-z]{3}/.exec(month)?.[0];
  const number = prefix ? MONTH_PREFIXES.findIndex((names) => names.includes(prefix)) + 1 : month;
  const date = `${year}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year >= MIN_YEAR && isCalendarDate(date) ? date : null;
}

/** Returns the three numbers of a date such as `01/02/2024`, whose order the cell does not state. */
export function splitUnorderedDate(text: string): string[] | undefined {
  return matchParts(UNORDERED_DATE, removeTime(text));
}

/** Returns the day as written, ignoring any time and zone, or null when `text` is no valid date. */
export function parseDateCell(text: string, order: DateOrder): CalendarDate | null {
  const dateText = removeTime(text);
  // A fast path, because most apps export ISO dates.
  if (isCalendarDate(dateText)) return getYear(dateText) >= MIN_YEAR ? dateText : null;
  const yearFirstParts = matchParts(YEAR_FIRST_DATE, dateText);
  if (yearFirstParts) return buildDate(...yearFirstParts);
  if (SERIAL_DATE.test(dateText)) return addCalendarDays(SPREADSHEET_EPOCH, parseInt(dateText, 10));
  const [first, second, third] = matchParts(UNORDERED_DATE, dateText) ?? [];
  if (!first) {
    const dayFirstText = toDateWords(dateText).replace(MONTH_DAY_YEAR, '$2 $1 $3');
    return buildDate(...(matchParts(DAY_MONTH_YEAR, dayFirstText)?.reverse() ?? []));
  }
  if (order === 'yearFirst') return buildDate(first, second, third);
  return order === 'dayFirst' ? buildDate(third, second, first) : buildDate(third, first, second);
}

/** Returns the first day of a month such as `Jan 2026`, `2026-01` or a spreadsheet's `Jan-26`. */
export function parseMonthCell(text: string): CalendarDate | null {
  const words = toDateWords(removeTime(text).replace(/^(\D+-)(\d\d)$/, '$1 20$2'));
  const [month, year] = matchParts(MONTH_YEAR, words.replace(/^(\d{4}) (\w+)$/, '$2 $1')) ?? [];
  return buildDate(year, month, '1');
}

/** Returns the date that separate cells hold, or their text when they hold none. */
export function joinDateParts({ day = '1', month = '', year = '' }: SourceRow): string {
  const parts = [year, month, day].map((text) =>
    String(parseNumberCell(text) ?? toDateWords(text)).padStart(2, '0'),
  );
  return buildDate(...parts) ?? (month || year ? `${day} ${month} ${year}` : '');
}

/** False for a bare number, which is a date only in a column known to hold dates. */
export function isDateText(text: string): boolean {
  if (/^\d*(?:[.,]\d+)?$/.test(text)) return false;
  return (parseDateCell(text, 'dayFirst') ?? parseDateCell(text, 'monthFirst')) !== null;
}
