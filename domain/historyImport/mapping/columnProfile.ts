import type { EntryType } from '../../entries/entry';
import { findCurrencyLabel } from '../cells/currencyCell';
import { isDateText, parseMonthCell } from '../cells/dateCell';
import { findFuelUnit } from '../cells/keywords';
import { detectDecimalSeparator, isBlankCell, parseNumberCell } from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { classifyHeader, findHeaderEntryType, type HeaderKind } from './headerKind';

const SAMPLE_SIZE = 100;
const MAX_COLUMN_COUNT = 60;

export interface Column {
  index: number;
  header: string;
  headerKind: HeaderKind;
  /** The type of cost that the header names. */
  entryType: EntryType | undefined;
  /** What at least half of `texts` are. */
  valueKind: 'date' | 'month' | 'number' | 'text';
  /** The first distinct values, from all rows, and the number of cells read to find them. */
  texts: string[];
  valueCount: number;
  /** One for each of the first rows; 0 where the cell holds no number. Never negative. */
  numbers: number[];
}

export function matchesMost(texts: string[], isMatch: (text: string) => unknown): boolean {
  return texts.filter((text) => isMatch(text)).length >= texts.length / 2;
}

function classifyValues(texts: string[]): Column['valueKind'] {
  if (matchesMost(texts, isDateText)) return 'date';
  if (matchesMost(texts, (text) => parseNumberCell(text) !== null)) return 'number';
  return matchesMost(texts, parseMonthCell) ? 'month' : 'text';
}

/** A currency or unit beside the numbers, as in `£45` or `40 L`, settles a vague header. */
function refineHeaderKind(kind: HeaderKind, numberTexts: string[]): HeaderKind {
  if (kind !== 'unknown' && kind !== 'fuel' && kind !== 'value') return kind;
  if (matchesMost(numberTexts, findCurrencyLabel)) return kind === 'unknown' ? 'price' : 'amount';
  return matchesMost(numberTexts, findFuelUnit) ? 'quantity' : kind;
}

/** Describes each column that has a value. */
export function profileColumns(headers: string[], rows: CsvRow[]): Column[] {
  const sampleRows = rows.slice(0, SAMPLE_SIZE).map(({ cells }) => cells);
  const separator = detectDecimalSeparator(sampleRows.flat()) ?? '.';
  return headers.slice(0, MAX_COLUMN_COUNT).flatMap((header, index) => {
    const texts: string[] = [];
    let valueCount = 0;
    for (const { cells } of rows) {
      const text = cells[index];
      if (!text || isBlankCell(text)) continue;
      valueCount += 1;
      if (!texts.includes(text)) texts.push(text);
      if (texts.length === SAMPLE_SIZE) break;
    }
    if (valueCount === 0) return [];
    const kind = classifyHeader(header);
    const valueKind = classifyValues(texts);
    const headerKind = valueKind === 'number' ? refineHeaderKind(kind, texts) : kind;
    // `Fuel price` is per unit more often than not.
    const entryType = kind === 'price' ? undefined : findHeaderEntryType(header);
    const numbers = sampleRows.map((row) => Math.abs(parseNumberCell(row[index], separator) ?? 0));
    return { index, header, headerKind, entryType, valueKind, texts, valueCount, numbers };
  });
}

/** Returns the columns of the given kinds, in the order of `kinds`. */
export function filterByHeader(columns: Column[], ...kinds: HeaderKind[]): Column[] {
  return kinds.flatMap((kind) => columns.filter(({ headerKind }) => headerKind === kind));
}
