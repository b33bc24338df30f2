import type { EntryType, FillFuel } from '../../entries/entry';
import { DISTANCE_UNITS } from '../../units';
import { findDistanceUnit, findFuelUnit, parseFlagCell } from '../cells/keywords';
import type { CsvRow } from '../csvRows';
import type { SkipReason } from '../parsedHistory';
import type { FormatReader, SourceFuelUnit, SourceHistory, SourceRow } from '../sourceRow';
import {
  findHeader,
  findTable,
  hasHeaders,
  readRecordsByHeader,
  splitSections,
  type Section,
  type Table,
  type TableRecord,
} from './table';

const VEHICLE_HEADERS = {
  name: /^name$/,
  make: /^make$/,
  model: /^model$/,
  year: /^year$/,
  vin: /^vin$/,
  distanceUnitCode: /^distunit$/,
  fuelUnitCode: /^fuelunit$/,
  secondFuelUnitCode: /^fuelunittank2$/,
  fuelCode: /^tank1type$/,
  secondFuelCode: /^tank2type$/,
};
const LOG_HEADERS = {
  date: /^dat[ae]$/,
  odometer: /^odo\b/,
  quantity: /^fuel\b/,
  fullTank: /^full$/,
  amount: /^price\b/,
  unitPrice: /^volumeprice$/,
  note: /^notes\b/,
  missedPreviousFill: /^missed$/,
  tankNumber: /^tanknumber$/,
};
const CATEGORY_HEADERS = { categoryId: /^costtypeid$/, name: /^name$/ };
const COST_HEADERS = {
  description: /^costtitle$/,
  date: /^date$/,
  odometer: /^odo$/,
  categoryId: /^costtypeid$/,
  note: /^notes$/,
  amount: /^cost$/,
  isTemplate: /^istemplate$/,
  isIncome: /^isincome$/,
};
const REQUIRED_HEADERS = [
  /^data$/,
  LOG_HEADERS.odometer,
  LOG_HEADERS.quantity,
  LOG_HEADERS.fullTank,
];

/** By the hundreds of a tank's type. Ethanol (3) goes in a petrol tank, and the app lacks CNG (5). */
const FUELS_BY_CODE: Record<number, FillFuel> = {
  1: 'petrol',
  2: 'diesel',
  3: 'petrol',
  4: 'lpg',
  6: 'electric',
};

/** Indexed by Fuelio's `FuelUnit` code. */
const FUEL_UNITS_BY_CODE: SourceFuelUnit[] = ['L', 'usGal', 'ukGal', 'kWh', 'unsupported'];

/** Built-in category names are translated, so only their IDs identify them. */
const ENTRY_TYPES_BY_CATEGORY_ID: Record<number, EntryType> = {
  1: 'service',
  2: 'service',
  4: 'tax',
  5: 'parking',
  6: 'other',
  7: 'toll',
  8: 'other',
  9: 'other',
  31: 'insurance',
};

type Vehicle = Partial<TableRecord<keyof typeof VEHICLE_HEADERS>>;

function findSection(sections: Section[], name: string): Table | undefined {
  return sections.find(({ title }) => title.replace(/^## ?/, '').toLowerCase() === name);
}

function readSection<Field extends string>(
  sections: Section[],
  name: string,
  patterns: Record<Field, RegExp>,
): TableRecord<Field>[] {
  const section = findSection(sections, name);
  return section ? readRecordsByHeader(section, patterns) : [];
}

function getUnitByCode<Unit>(units: readonly Unit[], code = ''): Unit | undefined {
  return units[parseInt(code, 10)];
}

function getFuelByCode(code = ''): FillFuel | undefined {
  return FUELS_BY_CODE[Math.floor(parseInt(code, 10) / 100)];
}

function readFills(log: Table, vehicle: Vehicle): SourceRow[] {
  const firstTank = {
    fuel: getFuelByCode(vehicle.fuelCode),
    fuelUnit:
      getUnitByCode(FUEL_UNITS_BY_CODE, vehicle.fuelUnitCode) ??
      findFuelUnit(findHeader(log, LOG_HEADERS.quantity)),
  };
  const secondTank = {
    fuel: getFuelByCode(vehicle.secondFuelCode),
    fuelUnit: getUnitByCode(FUEL_UNITS_BY_CODE, vehicle.secondFuelUnitCode),
  };
  return readRecordsByHeader(log, LOG_HEADERS).map((fill) => {
    const tank = parseInt(fill.tankNumber ?? '', 10) === 2 ? secondTank : firstTank;
    // `Full` is 0 or 2 for a partial fill.
    const isFullTank = parseFlagCell(fill.fullTank) === true;
    return Object.assign(fill, tank, { type: 'fill' as const, isFullTank });
  });
}

function findCostSkipReason(cost: TableRecord<keyof typeof COST_HEADERS>): SkipReason | undefined {
  if (parseFlagCell(cost.isTemplate)) return 'template';
  return parseFlagCell(cost.isIncome) ? 'income' : undefined;
}

function readCosts(sections: Section[]): SourceRow[] {
  const categories = readSection(sections, 'costcategories', CATEGORY_HEADERS);
  const categoryNames = new Map(categories.map(({ categoryId, name }) => [categoryId, name]));
  return readSection(sections, 'costs', COST_HEADERS).map((cost) => ({
    ...cost,
    category: categoryNames.get(cost.categoryId),
    defaultType: ENTRY_TYPES_BY_CATEGORY_ID[Number(cost.categoryId)],
    skipReason: findCostSkipReason(cost),
  }));
}

function readHistory(csvRows: CsvRow[]): SourceHistory {
  const sections = splitSections(csvRows);
  const vehicle: Vehicle = readSection(sections, 'vehicle', VEHICLE_HEADERS)[0] ?? {};
  const log = findSection(sections, 'log') ?? findTable(csvRows, REQUIRED_HEADERS);
  const distanceUnit =
    findDistanceUnit(findHeader(log, LOG_HEADERS.odometer)) ??
    getUnitByCode(DISTANCE_UNITS, vehicle.distanceUnitCode);
  const rows = [...readFills(log, vehicle), ...readCosts(sections)];
  return {
    vehicles: [vehicle],
    rows: rows.map((row) => Object.assign(row, { carName: vehicle.name, distanceUnit })),
  };
}

export const fuelioReader: FormatReader = {
  format: 'fuelio',
  matchesFormat: (rows) =>
    hasHeaders(rows, REQUIRED_HEADERS) || hasHeaders(rows, [VEHICLE_HEADERS.distanceUnitCode]),
  readHistory,
};
