import { isDateText } from '../cells/dateCell';
import {
  detectDecimalSeparator,
  findAmbiguousSeparator,
  isBlankCell,
  parseNumberCell,
} from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { classifyHeader, type HeaderKind } from './headerKind';

const SAMPLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 60;

export interface ColumnProfile {
  index: number;
  header: string;
  headerKind: HeaderKind;
  /** What at least half of the sampled values are. */
  valueKind: 'date' | 'number' | 'text' | 'empty';
  /** The sampled cells that are not blank. */
  texts: string[];
  /** One per sampled row; 0 where the cell holds no number. */
  numbers: number[];
}

function classifyValues(texts: string[]): ColumnProfile['valueKind'] {
  if (texts.length === 0) return 'empty';
  if (texts.filter(isDateText).length >= texts.length / 2) return 'date';
  const numberCount = texts.filter((text) => parseNumberCell(text) !== null).length;
  return numberCount >= texts.length / 2 ? 'number' : 'text';
}

/** Describes each column that has a header or a value, from the first rows. */
export function profileColumns(headers: string[], dataRows: CsvRow[]): ColumnProfile[] {
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const fileSeparator = detectDecimalSeparator(sampleRows.flatMap(({ cells }) => cells));
  const profiles = headers.slice(0, MAX_COLUMN_COUNT).map((header, index): ColumnProfile => {
    const cells = sampleRows.map((row) => row.cells[index] ?? '');
    const texts = cells.filter((cell) => !isBlankCell(cell));
    return {
      index,
      header,
      headerKind: classifyHeader(header),
      valueKind: classifyValues(texts),
      texts,
      numbers: cells.map(
        (cell) => parseNumberCell(cell, fileSeparator ?? findAmbiguousSeparator(cell)) ?? 0,
      ),
    };
  });
  return profiles.filter(({ header, texts }) => header !== '' || texts.length > 0);
}

/** Returns the columns of the given kinds, in the order of `kinds`. */
export function filterByHeader(columns: ColumnProfile[], ...kinds: HeaderKind[]): ColumnProfile[] {
  return kinds.flatMap((kind) => columns.filter(({ headerKind }) => headerKind === kind));
}
