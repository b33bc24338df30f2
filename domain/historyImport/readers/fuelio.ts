import type { EntryType, FillFuel } from '../../entries/entry';
import { DISTANCE_UNITS } from '../../units';
import { findDistanceUnit, findFuelUnit, parseFlagCell } from '../cells/keywords';
import type { CsvRow } from '../csvRows';
import type { FormatReader, SourceFuelUnit, SourceRow } from '../sourceRow';
import { findHeader, findTable, readRecords, splitSections, type Table } from './table';

const VEHICLE_HEADERS = { name: 'name', make: 'make', model: 'model', year: 'year', vin: 'vin' };
const UNIT_HEADERS = { distanceUnit: 'distunit', unit1: 'fuelunit', unit2: 'fuelunittank2' };
const TANK_HEADERS = { ...UNIT_HEADERS, fuel1: 'tank1type', fuel2: 'tank2type' };
const SHARED_HEADERS = { date: 'dat[ae]', odometer: 'odo( .*)?', note: 'notes( .*)?' };
const LOG_HEADERS = {
  ...SHARED_HEADERS,
  quantity: 'fuel( .*)?',
  fullMarker: 'full',
  amount: 'price( .*)?',
  unitPrice: 'volumeprice',
  missedPreviousFill: 'missed',
  tankNumber: 'tanknumber',
};
const COST_HEADERS = { ...SHARED_HEADERS, description: 'costtitle', amount: 'cost' };
const MARKER_HEADERS = { categoryId: 'costtypeid', template: 'istemplate', income: 'isincome' };
const REQUIRED_HEADERS = ['data', LOG_HEADERS.odometer, LOG_HEADERS.quantity, 'full'];

/** Indexed by the `FuelUnit` code. */
const FUEL_UNITS: SourceFuelUnit[] = ['L', 'usGal', 'ukGal', 'kWh', 'unsupported'];
/** Indexed by the hundreds of a tank's type. 300 is ethanol, and 500 is CNG, which the app lacks. */
const FUELS: (FillFuel | null)[] = [null, 'petrol', 'diesel', 'petrol', 'lpg', null, 'electric'];
/** Built-in category names are translated, so only their IDs identify them. */
const CATEGORY_IDS: [EntryType, number[]][] = [
  ['service', [1, 2]],
  ['tax', [4]],
  ['parking', [5]],
  ['toll', [7]],
  ['insurance', [31]],
  ['other', [6, 8, 9]],
];

function parseCode(text = ''): number {
  return parseInt(text, 10);
}

function readCosts(costTable: Table, categoryTable: Table): SourceRow[] {
  const categories = readRecords(categoryTable, { id: 'costtypeid', name: 'name' });
  const namesById = new Map(categories.map(({ id, name }) => [parseCode(id), name]));
  return readRecords(costTable, { ...COST_HEADERS, ...MARKER_HEADERS }).map((cost) => ({
    category: namesById.get(parseCode(cost.categoryId)),
    defaultType: CATEGORY_IDS.find(([, ids]) => ids.includes(parseCode(cost.categoryId)))?.[0],
    skipReason: (['template', 'income'] as const).find((marker) => parseFlagCell(cost[marker])),
    ...cost,
  }));
}

function readRows(csvRows: CsvRow[]): SourceRow[] {
  const sections = splitSections(csvRows);
  const getSection = (name: string, fallback?: Table): Table =>
    sections.find(({ title }) => title.replace(/^## ?/, '').toLowerCase() === name) ??
    fallback ?? { title: name, headers: [], rows: [] };
  const vehicle = readRecords(getSection('vehicle'), { ...VEHICLE_HEADERS, ...TANK_HEADERS }).pop();
  const log = getSection('log', findTable(csvRows, REQUIRED_HEADERS));
  const distanceUnit =
    findDistanceUnit(findHeader(log, LOG_HEADERS.odometer)) ??
    DISTANCE_UNITS[parseCode(vehicle?.distanceUnit)];
  const headerUnit = findFuelUnit(findHeader(log, LOG_HEADERS.quantity));
  const car = { carName: vehicle?.name, vehicle, distanceUnit };

  function readTank(
    fuelCode?: string,
    unitCode?: string,
    unit?: SourceFuelUnit,
  ): Partial<SourceRow> {
    const fuel = FUELS[Math.floor(parseCode(fuelCode) / 100)] ?? undefined;
    return { ...car, type: 'fill', fuel, fuelUnit: FUEL_UNITS[parseCode(unitCode)] ?? unit };
  }
  const firstTank = readTank(vehicle?.fuel1, vehicle?.unit1, headerUnit);
  const secondTank = readTank(vehicle?.fuel2, vehicle?.unit2);

  const fills = readRecords(log, LOG_HEADERS).map((fill): SourceRow => {
    const tank = parseCode(fill.tankNumber) === 2 ? secondTank : firstTank;
    // `Full` is 0 or 2 for a partial fill.
    return Object.assign(fill, tank, { isFullTank: parseFlagCell(fill.fullMarker) === true });
  });
  const costs = readCosts(getSection('costs'), getSection('costcategories'));
  return fills.concat(costs.map((cost) => Object.assign(cost, car)));
}

export const fuelioReader: FormatReader = {
  format: 'fuelio',
  matchesFormat: (rows) => [REQUIRED_HEADERS, ['distunit']].some((list) => findTable(rows, list)),
  readRows,
};
