import { isDateText, parseDateCell } from '../cells/dateCell';
import { findDistanceUnit, findFuelUnit, toKeywordText } from '../cells/keywords';
import { parseNumberCell } from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { DATE_ORDERS } from '../importOptions';
import type { FormatReader, SourceRow } from '../sourceRow';
import { readRecord, splitSections, type Table } from './table';

const SECTION_TITLES = [
  ['vehicles', /^(veh?ic|fahrzeug)/],
  ['fills', /^(refuel|reabastec|abastec|repost|betank|tank)/],
  ['expenses', /^(expense|gasto|despesa|ausgabe)/],
  ['services', /^(servi|wartung)/],
  ['income', /^(income|ingreso|receita|einnahme)/],
] as const;
const NOTE_HEADER = /^(notes?|notas?|observa\w+|notizen)$/;
/** Older exports end before these indexes. Newer ones have a fill's note second-last. */
const NOTE_INDEXES = { fills: 21, expenses: 9, services: 8 };

const VEHICLE_COLUMNS = { name: 0, make: 3, model: 4, year: 6 };
const SHARED_COLUMNS = { carName: 0, odometer: 1, date: 2 };
const COST_COLUMNS = { ...SHARED_COLUMNS, amount: 3, category: 4 };
const FUEL_COLUMNS = [
  { fuelName: 3, unitPrice: 4, amount: 5, quantity: 6, fullTank: 7 },
  { fuelName: 8, unitPrice: 9, amount: 10, quantity: 11, fullTank: 12 },
  { fuelName: 13, unitPrice: 14, amount: 15, quantity: 16, fullTank: 17 },
] as const;

interface Section extends Table {
  kind?: (typeof SECTION_TITLES)[number][0];
  isFromWeb: boolean;
}

/** Gives a phone export the leading vehicle column of a web export, so that the indexes agree. */
function readSections(csvRows: CsvRow[]): Section[] {
  return splitSections(csvRows).map(({ title, headers, rows }) => {
    const kind = SECTION_TITLES.find(([, pattern]) => pattern.test(toKeywordText(title)))?.[0];
    if (!title.startsWith('##')) return { title, kind, isFromWeb: true, headers, rows };
    const paddedRows = rows.map(({ line, cells }) => ({ line, cells: ['', ...cells] }));
    return { title, kind, isFromWeb: false, headers: ['', ...headers], rows: paddedRows };
  });
}

function readFills({ headers, rows, isFromWeb }: Section, note: number): SourceRow[] {
  const [firstFuel, secondFuel] = FUEL_COLUMNS;
  const unit = findFuelUnit(headers[firstFuel.unitPrice]);
  // A web export may say `gal` over litres, so that unit counts only beside miles.
  const isInMiles = findDistanceUnit(headers[SHARED_COLUMNS.odometer]) === 'mi';
  const fuelUnit = isFromWeb && unit === 'gal' && !isInMiles ? undefined : unit;
  const singleFuelRow = rows.find(({ cells }) => !cells[secondFuel.fuelName]);
  const translatedNo = singleFuelRow?.cells[secondFuel.fullTank]?.toLowerCase();
  return rows.flatMap((row) =>
    FUEL_COLUMNS.flatMap((columns, index): SourceRow | [] => {
      const fill = readRecord(row, { ...SHARED_COLUMNS, ...columns, note });
      if (index > 0 && !parseNumberCell(fill.amount) && !parseNumberCell(fill.quantity)) return [];
      const word = fill.fullTank?.toLowerCase();
      const isFullTank = translatedNo && word ? word !== translatedNo : undefined;
      return { type: 'fill', isFullTank, fuelUnit, ...fill };
    }),
  );
}

function readSectionRows(section: Section): SourceRow[] {
  const { kind, headers, rows } = section;
  if (!kind || kind === 'vehicles' || kind === 'income') {
    const skipReason = kind === 'income' ? kind : 'unknownSection';
    return rows.flatMap(({ line, cells }) => (cells.some(isDateText) ? { line, skipReason } : []));
  }
  const lastIndex = headers.findLastIndex(Boolean);
  const defaultIndex = Math.max(NOTE_INDEXES[kind], kind === 'fills' ? lastIndex - 1 : 0);
  const namedIndex = headers.findIndex((header) => NOTE_HEADER.test(header));
  const note = namedIndex >= 0 ? namedIndex : Math.min(defaultIndex, lastIndex);
  if (kind === 'fills') return readFills(section, note);
  const defaultType = kind === 'services' ? 'service' : undefined;
  return rows.map((row) => ({ defaultType, ...readRecord(row, { ...COST_COLUMNS, note }) }));
}

function readRows(csvRows: CsvRow[]): SourceRow[] {
  const sections = readSections(csvRows);
  const carRows = sections.find(({ kind }) => kind === 'vehicles')?.rows ?? [];
  const vehicles = new Map(carRows.map((row) => [row.cells[0], readRecord(row, VEHICLE_COLUMNS)]));
  return sections.flatMap((section) => {
    const distanceUnit = findDistanceUnit(section.headers[SHARED_COLUMNS.odometer]);
    const rows = readSectionRows(section);
    return rows.map((row) => ({ distanceUnit, vehicle: vehicles.get(row.carName), ...row }));
  });
}

/** A spreadsheet may have a title such as `# Service` too, but rarely Drivvo's column order. */
function isEntrySection({ kind, rows: [firstRow] }: Section): boolean {
  if (!firstRow || !kind || !(kind in NOTE_INDEXES)) return false;
  const { odometer = '', date = '' } = readRecord(firstRow, SHARED_COLUMNS);
  return DATE_ORDERS.some((order) => parseDateCell(date, order)) && !isDateText(odometer);
}

/** Headers and categories are in the user's language, so columns are read by position. */
export const drivvoReader: FormatReader = {
  format: 'drivvo',
  matchesFormat: (rows) => readSections(rows).some(isEntrySection),
  unescapeText: (text) =>
    text.replace(/%u(?!00)[\dA-F]{4}/g, (code) => String.fromCharCode(parseInt(code.slice(2), 16))),
  readRows,
};
