import { findDistanceUnit } from '../cells/keywords';
import { parseNumberCell } from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { hasStandardQuoting } from '../resavedText';
import type { FormatReader, SourceRow } from '../sourceRow';
import { createTableReader, findTable, readRecord, type Table } from './table';

const REQUIRED_HEADERS = ['datum|date', 'km stand|odometer', 'wahrung|currency'];
// These match the headers joined by commas, since the columns are read by position.
const FILL_LAYOUT = /^([^,]*,){5}(wahrung|currency),(tankart|(\w+ )?type),([^,]*,){3}(kraft|fuel)/;
const COST_LAYOUT = /^([^,]*,){2}(kostenart|cost type),[^,]*,(wahrung|currency)/;

const COST_COLUMNS = { date: 0, odometer: 1, category: 2, amount: 3, currency: 4, note: 5 };
const FILL_COLUMNS = { date: 0, odometer: 1, quantity: 3, amount: 4, currency: 5, note: 11 };
const CODE_COLUMNS = { fill: 6, fuel: 10 };
const FILL_CODES = { invalid: 0, partial: 2, first: 3 };
const FUEL_CODES = { electricity: [19, 24], adBlue: 21 };

function readFill(row: CsvRow, volumeUnit?: 'L'): SourceRow {
  const fill = readRecord(row, FILL_COLUMNS);
  const fillCode = parseNumberCell(row.cells[CODE_COLUMNS.fill]);
  const fuelCode = parseNumberCell(row.cells[CODE_COLUMNS.fuel]) ?? 0;
  if (fuelCode === FUEL_CODES.adBlue) return { type: 'other', category: 'AdBlue', ...fill };
  const fuelUnit = FUEL_CODES.electricity.includes(fuelCode) ? 'kWh' : volumeUnit;
  const isFullTank = fillCode !== FILL_CODES.partial;
  // Neither kind of fill ends a measurable interval.
  const startsInterval = fillCode === FILL_CODES.invalid || fillCode === FILL_CODES.first;
  return { type: 'fill', fuelUnit, isFullTank, missedPreviousFill: `${startsInterval}`, ...fill };
}

function readRows({ headers, rows }: Table): SourceRow[] {
  const distanceUnit = findDistanceUnit(headers[FILL_COLUMNS.odometer]);
  if (COST_LAYOUT.test(headers.join()))
    return rows.map((row) => ({ distanceUnit, ...readRecord(row, COST_COLUMNS) }));
  // The file states no volume unit, but an account in kilometres uses litres.
  const volumeUnit = distanceUnit === 'km' ? 'L' : undefined;
  return rows.map((row) => ({ distanceUnit, ...readFill(row, volumeUnit) }));
}

export const spritmonitorReader: FormatReader = {
  ...createTableReader('spritmonitor', REQUIRED_HEADERS, readRows),
  matchesFormat(rows) {
    const layout = findTable(rows, REQUIRED_HEADERS)?.headers.join() ?? '';
    return FILL_LAYOUT.test(layout) || COST_LAYOUT.test(layout);
  },
  // Spritmonitor escapes with a backslash. In a file that a spreadsheet saved again, it is text.
  unescapeText(text, delimiter) {
    if (text.includes('\\"') && hasStandardQuoting(text, delimiter)) return text;
    return text.replace(/\\["\\]/g, (escape) => (escape === '\\"' ? '""' : '\\'));
  },
};
