import type { EntryType } from '../../entries/entry';
import { findCurrencyLabel } from '../cells/currencyCell';
import { isDateText, parseMonthCell } from '../cells/dateCell';
import { findFuelUnit } from '../cells/keywords';
import {
  detectDecimalSeparator,
  findAmbiguousSeparator,
  isBlankCell,
  parseNumberCell,
} from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { classifyHeader, findHeaderEntryType, type HeaderKind } from './headerKind';
import type { LocatedTable } from './locateTable';

const SAMPLE_SIZE = 100;
const MAX_COLUMN_COUNT = 60;

export interface ColumnProfile {
  index: number;
  header: string;
  headerKind: HeaderKind;
  /** The type of cost that the header names. */
  entryType: EntryType | undefined;
  /** What at least half of `distinctTexts` are. */
  valueKind: 'date' | 'month' | 'number' | 'text';
  /** The first different cells that are not blank, from all rows. At least one. */
  distinctTexts: string[];
  /** The number of cells, up to the last of `distinctTexts` or the end, that are not blank. */
  valueCount: number;
  /** One for each of the first rows; 0 where the cell holds no number. Never negative. */
  numbers: number[];
}

function collectValues(
  rows: CsvRow[],
  index: number,
): Pick<ColumnProfile, 'distinctTexts' | 'valueCount'> {
  const texts = new Set<string>();
  let valueCount = 0;
  for (const { cells } of rows) {
    const text = cells[index];
    if (!text || isBlankCell(text)) continue;
    valueCount += 1;
    if (texts.add(text).size === SAMPLE_SIZE) break;
  }
  return { distinctTexts: [...texts], valueCount };
}

export function matchesMostTexts(texts: string[], isMatch: (text: string) => unknown): boolean {
  return texts.filter((text) => isMatch(text)).length >= texts.length / 2;
}

function classifyValues(texts: string[]): ColumnProfile['valueKind'] {
  if (matchesMostTexts(texts, isDateText)) return 'date';
  if (matchesMostTexts(texts, (text) => parseNumberCell(text) !== null)) return 'number';
  return matchesMostTexts(texts, parseMonthCell) ? 'month' : 'text';
}

/** A currency or unit beside the numbers, as in `£45` or `40 L`, settles a vague header. */
function refineHeaderKind(kind: HeaderKind, numberTexts: string[]): HeaderKind {
  if (kind !== 'unknown' && kind !== 'fuel' && kind !== 'value') return kind;
  if (matchesMostTexts(numberTexts, findCurrencyLabel))
    return kind === 'unknown' ? 'price' : 'amount';
  return matchesMostTexts(numberTexts, findFuelUnit) ? 'quantity' : kind;
}

/** Describes each column that has a value. */
export function profileColumns({ headerRow, dataRows }: LocatedTable): ColumnProfile[] {
  const sampleRows = dataRows.slice(0, SAMPLE_SIZE);
  const fileSeparator = detectDecimalSeparator(sampleRows.flatMap(({ cells }) => cells));
  const parseNumber = (text = ''): number =>
    Math.abs(parseNumberCell(text, fileSeparator ?? findAmbiguousSeparator(text)) ?? 0);
  return headerRow.cells.slice(0, MAX_COLUMN_COUNT).flatMap((header, index) => {
    const { distinctTexts, valueCount } = collectValues(dataRows, index);
    if (valueCount === 0) return [];
    const headerKind = classifyHeader(header);
    const valueKind = classifyValues(distinctTexts);
    return {
      index,
      header,
      headerKind: valueKind === 'number' ? refineHeaderKind(headerKind, distinctTexts) : headerKind,
      // `Fuel price` is per unit more often than not.
      entryType: headerKind === 'price' ? undefined : findHeaderEntryType(header),
      valueKind,
      distinctTexts,
      valueCount,
      numbers: sampleRows.map(({ cells }) => parseNumber(cells[index])),
    };
  });
}

/** Returns the columns of the given kinds, in the order of `kinds`. */
export function filterByHeader(columns: ColumnProfile[], ...kinds: HeaderKind[]): ColumnProfile[] {
  return kinds.flatMap((kind) => columns.filter(({ headerKind }) => headerKind === kind));
}
