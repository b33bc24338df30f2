import { addCalendarDays, isCalendarDate, type CalendarDate } from '../../calendarDate';
import { normalizeSearchText } from '../../searchText';
import type { DateOrder } from '../importOptions';

const MAX_DATE_TEXT_LENGTH = 64;
const MIN_YEAR = 1900;
/** A two-digit year from this value upwards is in the 1900s. */
const CENTURY_PIVOT = 70;
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_SUFFIX =
  /(?:T|,? +)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s?[ap]\.?\s?m\.?)? ?(?:Z|UTC|GMT|Uhr)? ?(?:[+-]\d\d:?(?:\d\d)?)?$/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const UNORDERED_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const COMPACT_UNORDERED_DATE = /^(\d\d)(\d\d)(\d\d)$/;
const SERIAL_DATE = /^[2-6]\d{4}(?:[.,]\d+)?$/;

/** Each may follow a weekday. */
const DAY_MONTH_NAME_DATE =
  /^(?:[a-z]+\.?,? )?(\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?:de |of )?([a-z]{3,})[-/., ]*(?:del? )?(\d{4}|\d\d)$/;
const MONTH_NAME_DAY_DATE =
  /^(?:[a-z]+\.?,? )?([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;

const YEAR_MONTH = /^(\d{4})[-/ ](\d{1,2}|[a-z]{3,})$/;
/** A two-digit year needs the hyphen of a spreadsheet's `Jan-26`, since `Jan 26` is a day. */
const MONTH_YEAR =
  /^(?:(\d{1,2})[-/](\d{4})|([a-z]{3,})[-/., ]+(?:de )?(\d{4})|([a-z]{3,})-(\d\d))$/;

/** The first three letters in English, Spanish and German. */
const MONTH_PREFIXES = [
  ['jan', 'ene'],
  ['feb'],
  ['mar', 'mrz'],
  ['apr', 'abr'],
  ['may', 'mai'],
  ['jun'],
  ['jul'],
  ['aug', 'ago'],
  ['sep', 'set'],
  ['oct', 'okt'],
  ['nov'],
  ['dec', 'dic', 'dez'],
];

/** Returns an empty string for text that is too long to be a date. */
function removeTime(text: string): string {
  return text.length > MAX_DATE_TEXT_LENGTH ? '' : text.replace(TIME_SUFFIX, '');
}

function buildDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT ? 2000 : 1900;
  const date = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  return year >= MIN_YEAR && isCalendarDate(date) ? date : null;
}

/** `month` is a number or a lower-case name. Returns `0` for an unknown name. */
function getMonthNumberText(month = ''): string {
  if (/^\d/.test(month)) return month;
  return String(MONTH_PREFIXES.findIndex((names) => names.includes(month.slice(0, 3))) + 1);
}

function parseNamedMonthDate(text: string): CalendarDate | null {
  const dayFirst = DAY_MONTH_NAME_DATE.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], getMonthNumberText(dayFirst[2]), dayFirst[1]);
  const monthFirst = MONTH_NAME_DAY_DATE.exec(text);
  return monthFirst && buildDate(monthFirst[3], getMonthNumberText(monthFirst[1]), monthFirst[2]);
}

/** Returns the three numbers of a date such as `01/02/2024`, whose order the cell does not state. */
export function splitUnorderedDate(text: string): string[] | null {
  const dateText = removeTime(text);
  return (UNORDERED_DATE.exec(dateText) ?? COMPACT_UNORDERED_DATE.exec(dateText))?.slice(1) ?? null;
}

/** Returns the day as written, ignoring any time and zone, or null when `text` is no valid date. */
export function parseDateCell(text: string, dateOrder: DateOrder): CalendarDate | null {
  const dateText = removeTime(text);
  const yearFirst = YEAR_FIRST_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  if (SERIAL_DATE.test(dateText)) return addCalendarDays(SPREADSHEET_EPOCH, parseInt(dateText, 10));

  const parts = splitUnorderedDate(dateText);
  if (!parts) return parseNamedMonthDate(normalizeSearchText(dateText));
  const [first, second, third] = parts;
  if (dateOrder === 'yearFirst') return buildDate(first, second, third);
  return dateOrder === 'dayFirst'
    ? buildDate(third, second, first)
    : buildDate(third, first, second);
}

/** Returns the first day of a month such as `Jan 2026`, `2026-01` or `01/2026`. */
export function parseMonthCell(text: string): CalendarDate | null {
  const monthText = normalizeSearchText(removeTime(text));
  const [month, year] =
    YEAR_MONTH.exec(monthText)?.slice(1).reverse() ??
    MONTH_YEAR.exec(monthText)?.slice(1).filter(Boolean) ??
    [];
  return month ? buildDate(year, getMonthNumberText(month), '1') : null;
}

/** Returns the date that separate cells hold, or their text when they hold none. */
export function joinDateParts({
  day = '1',
  month = '',
  year = '',
}: Partial<Record<'day' | 'month' | 'year', string>>): string {
  // A spreadsheet's number format can give `2,024` or `3.00`.
  const [yearText, monthText, dayText] = [year, month, day].map((text) =>
    normalizeSearchText(text).replace(/[.,]0{1,2}$|\W/g, ''),
  );
  const date = buildDate(yearText, getMonthNumberText(monthText), dayText);
  return date ?? (month || year ? `${day} ${month} ${year}` : '');
}

/** False for a bare number, which is a date only in a column known to hold dates. */
export function isDateText(text: string): boolean {
  if (/^\d*(?:[.,]\d+)?$/.test(text)) return false;
  return (parseDateCell(text, 'dayFirst') ?? parseDateCell(text, 'monthFirst')) !== null;
}
