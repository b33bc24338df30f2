import { isDateText, parseDateCell } from '../cells/dateCell';
import { findDistanceUnit, findFuelUnit, toKeywordText } from '../cells/keywords';
import { parseNumberCell } from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { DATE_ORDERS } from '../importOptions';
import type { SkipReason } from '../parsedHistory';
import type { FormatReader, SourceFuelUnit, SourceHistory, SourceRow } from '../sourceRow';
import { readRecord, splitSections, type Section } from './table';

const VEHICLE_TITLE = /^(veh?ic|fahrzeug)/;
const FILL_TITLE = /^(refuel|reabastec|abastec|repost|betank|tank)/;
const EXPENSE_TITLE = /^(expense|gasto|despesa|ausgabe)/;
const SERVICE_TITLE = /^(servi|wartung)/;
const ENTRY_TITLES = [FILL_TITLE, EXPENSE_TITLE, SERVICE_TITLE];
const INCOME_TITLE = /^(income|ingreso|receita|einnahme)/;
const NOTE_HEADER = /^(notes?|notas?|observa\w+|notizen)$/;

const VEHICLE_COLUMNS = { name: 0, make: 3, model: 4, year: 6 };
const SHARED_COLUMNS = { carName: 0, odometer: 1, date: 2 };
const COST_COLUMNS = { ...SHARED_COLUMNS, amount: 3, category: 4 };
const FIRST_FUEL_COLUMNS = { fuelName: 3, unitPrice: 4, amount: 5, quantity: 6, fullTank: 7 };
const SECOND_FUEL_COLUMNS = { fuelName: 8, unitPrice: 9, amount: 10, quantity: 11, fullTank: 12 };
const THIRD_FUEL_COLUMNS = { fuelName: 13, unitPrice: 14, amount: 15, quantity: 16, fullTank: 17 };

/** In older exports, which end before these indexes, the note is the last column. */
const EXPENSE_NOTE_INDEX = 9;
const SERVICE_NOTE_INDEX = 8;
/** In newer exports the note of a fill is the second-last column. */
const MIN_FILL_NOTE_INDEX = 21;

function hasTitle({ title }: Section, pattern: RegExp): boolean {
  return pattern.test(toKeywordText(title));
}

function isWebSection({ title }: Section): boolean {
  return !title.startsWith('##');
}

/** Gives a phone export the leading vehicle column of a web export, so that the indexes agree. */
function addVehicleColumn(section: Section): Section {
  if (isWebSection(section)) return section;
  return {
    ...section,
    headers: ['vehicle', ...section.headers],
    rows: section.rows.map((row) => ({ ...row, cells: ['', ...row.cells] })),
  };
}

function findNoteIndex({ headers }: Section, defaultIndex: number): number {
  const namedIndex = headers.findIndex((header) => NOTE_HEADER.test(header));
  return namedIndex >= 0 ? namedIndex : Math.min(defaultIndex, headers.findLastIndex(Boolean));
}

/** A web export may say `gal` over litres, so that unit counts only beside miles. */
function findHeaderFuelUnit(section: Section): SourceFuelUnit | undefined {
  const fuelUnit = findFuelUnit(section.headers[FIRST_FUEL_COLUMNS.unitPrice]);
  const distanceUnit = findDistanceUnit(section.headers[SHARED_COLUMNS.odometer]);
  return isWebSection(section) && fuelUnit === 'gal' && distanceUnit !== 'mi'
    ? undefined
    : fuelUnit;
}

function readFills(section: Section): SourceRow[] {
  const note = findNoteIndex(
    section,
    Math.max(MIN_FILL_NOTE_INDEX, section.headers.findLastIndex(Boolean) - 1),
  );
  const headerFuelUnit = findHeaderFuelUnit(section);
  const singleFuelRow = section.rows.find(({ cells }) => !cells[SECOND_FUEL_COLUMNS.fuelName]);
  const translatedNo = singleFuelRow?.cells[SECOND_FUEL_COLUMNS.fullTank]?.toLowerCase();

  function readFill(row: CsvRow, fuelColumns: typeof FIRST_FUEL_COLUMNS): SourceRow {
    const fill = readRecord(row, { ...SHARED_COLUMNS, ...fuelColumns, note });
    const isFullTank =
      translatedNo && fill.fullTank ? fill.fullTank.toLowerCase() !== translatedNo : undefined;
    return { ...fill, type: 'fill', isFullTank, fuelUnit: headerFuelUnit };
  }

  return section.rows.flatMap((row) => {
    const additionalFuels = [SECOND_FUEL_COLUMNS, THIRD_FUEL_COLUMNS].filter(
      ({ amount, quantity }) =>
        parseNumberCell(row.cells[amount]) || parseNumberCell(row.cells[quantity]),
    );
    return [FIRST_FUEL_COLUMNS, ...additionalFuels].map((columns) => readFill(row, columns));
  });
}

function readCosts(section: Section, defaultNoteIndex: number): SourceRow[] {
  const columns = { ...COST_COLUMNS, note: findNoteIndex(section, defaultNoteIndex) };
  return section.rows.map((row) => readRecord(row, columns));
}

function skipDatedRows({ rows }: Section, skipReason: SkipReason): SourceRow[] {
  return rows
    .filter(({ cells }) => cells.some(isDateText))
    .map(({ line }) => ({ line, skipReason }));
}

function readSectionRows(section: Section): SourceRow[] {
  if (hasTitle(section, FILL_TITLE)) return readFills(section);
  if (hasTitle(section, SERVICE_TITLE)) {
    return readCosts(section, SERVICE_NOTE_INDEX).map((cost) => ({
      ...cost,
      defaultType: 'service',
    }));
  }
  if (hasTitle(section, EXPENSE_TITLE)) return readCosts(section, EXPENSE_NOTE_INDEX);
  return skipDatedRows(section, hasTitle(section, INCOME_TITLE) ? 'income' : 'unknownSection');
}

function readHistory(csvRows: CsvRow[]): SourceHistory {
  const sections = splitSections(csvRows).map(addVehicleColumn);
  const vehicleSection = sections.find((section) => hasTitle(section, VEHICLE_TITLE));
  return {
    vehicles: vehicleSection?.rows.map((row) => readRecord(row, VEHICLE_COLUMNS)),
    rows: sections.flatMap((section) => {
      const distanceUnit = findDistanceUnit(section.headers[SHARED_COLUMNS.odometer]);
      return readSectionRows(section).map((row) => ({ ...row, distanceUnit }));
    }),
  };
}

/** A spreadsheet may have a title such as `# Service` too, but rarely Drivvo's column order. */
function isEntrySection(section: Section): boolean {
  const hasEntryTitle = ENTRY_TITLES.some((title) => hasTitle(section, title));
  const [firstRow] = section.rows.map((row) => readRecord(row, SHARED_COLUMNS));
  const { odometer = '', date = '' } = firstRow ?? {};
  const hasDate = DATE_ORDERS.some((dateOrder) => parseDateCell(date, dateOrder));
  return hasEntryTitle && hasDate && !isDateText(odometer);
}

/** Headers and categories are in the user's language, so columns are read by position. */
export const drivvoReader: FormatReader = {
  format: 'drivvo',
  matchesFormat: (rows) => splitSections(rows).map(addVehicleColumn).some(isEntrySection),
  unescapeText: (text) =>
    text.replace(/%u(?!00)([\dA-F]{4})/g, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    ),
  readHistory,
};
