import { findFillLevelWord, findFuel, findFuelUnit } from '../cells/keywords';
import { findTypeWord } from '../cells/typeWords';
import type { CsvRow } from '../csvRows';
import type { ColumnRole } from '../importOptions';
import type { Question } from '../questions';
import { filterByHeader, matchesMost, profileColumns, type Column } from './columnProfile';
import { assignMoneyColumns, type Assignment } from './moneyColumns';
import { countOdometerSigns } from './valueChecks';

const MAX_REPEATED_WORD_COUNT = 12;
const MAX_FLAG_VALUE_COUNT = 4;
/** A value that repeats more often is typically a constant per car, such as its first reading. */
const MAX_ROWS_PER_ODOMETER = 5;
const FLAG_VALUE = /^([01]|\D{1,5})$/;
/** A form's timestamp says when a row was typed, which may be days after its date. */
const TIMESTAMP_HEADER = /timestamp|marca temporal|zeitstempel|added|created/i;
/** Fields that need no evidence besides their header. */
const HEADER_FIELDS = ['missedPreviousFill', 'currency', 'carName', 'note'] as const;

interface Proposal extends Pick<Question, 'hint'> {
  column: Column;
  /** Null when the user has to choose. */
  role: ColumnRole | null;
}

function filterByValue(columns: Column[], ...kinds: Column['valueKind'][]): Column[] {
  return kinds.flatMap((kind) => columns.filter(({ valueKind }) => valueKind === kind));
}

function assignDateColumns(columns: Column[]): Assignment[] {
  const datedColumns = filterByValue(columns, 'date', 'month');
  const namedColumns = filterByHeader(filterByValue(columns, 'date'), 'date', 'day');
  const date = namedColumns.find(({ header }) => !TIMESTAMP_HEADER.test(header)) ?? namedColumns[0];
  const [day] = filterByHeader(filterByValue(columns, 'number'), 'day', 'date');
  const [month] = filterByHeader(filterByValue(columns, 'number', 'text'), 'month');
  const [year] = filterByHeader(columns, 'year');
  const isSplit = day?.numbers.every((value) => value <= 31) ?? datedColumns.length === 0;
  if (date || !month || !year || !isSplit)
    return [[date ?? datedColumns[0] ?? filterByHeader(columns, 'date', 'day')[0], 'date']];
  return [
    [day, 'day'],
    [month, 'month'],
    [year, 'year'],
  ];
}

function hasRepeatedWords({ valueKind, texts: { length }, valueCount }: Column): boolean {
  const hasFewValues = length > 1 && length <= MAX_REPEATED_WORD_COUNT;
  return valueKind === 'text' && hasFewValues && valueCount > length;
}

function assignWordColumns(columns: Column[]): Assignment[] {
  const flags = columns.filter(({ texts }) => texts.length <= MAX_FLAG_VALUE_COUNT);
  // Of two flags with like headers, the one that varies is in use.
  flags.sort((first, second) => second.texts.length - first.texts.length);
  const levels = flags.find(({ texts }) => texts.every(findFillLevelWord));
  const words = filterByValue(columns, 'text').filter((column) => column !== levels);
  const fuels = filterByHeader(words, 'unknown').find(({ texts }) => texts.every(findFuel));
  const descriptions = filterByHeader(words, 'description');
  // Of `Cost type` and `Category`, the one that names more types says what a row is.
  const countTypes = ({ texts }: Column): number => texts.filter(findTypeWord).length;
  const categories = filterByHeader(words, 'category', 'amount')
    .filter((column) => column.headerKind === 'category' || countTypes(column) > 0)
    .sort((first, second) => countTypes(second) - countTypes(first));
  const category = categories[0] ?? descriptions.find(hasRepeatedWords);
  return [
    [filterByHeader(flags, 'partialFill')[0], 'partialFill'],
    ...HEADER_FIELDS.map((field): Assignment => [filterByHeader(columns, field)[0], field]),
    [filterByHeader(flags, 'fullTank')[0] ?? levels, 'fullTank'],
    [category, 'category'],
    [descriptions.find((column) => column !== category), 'description'],
    [filterByHeader(words, 'fuelName', 'fuel')[0] ?? fuels, 'fuelName'],
    [filterByHeader(words, 'unitName')[0], 'unitName'],
  ];
}

function assignNumberColumns(columns: Column[]): Assignment[] {
  const varying = columns.filter(({ texts, valueCount }) => texts.length > 1 || valueCount === 1);
  const odometer =
    filterByHeader(varying, 'odometer')[0] ??
    filterByHeader(varying, 'distance').find((column) => countOdometerSigns(column) > 0) ??
    filterByHeader(varying, 'unknown').find((column) => countOdometerSigns(column) > 1);
  const isRepetitive =
    odometer && odometer.valueCount > odometer.texts.length * MAX_ROWS_PER_ODOMETER;
  const odometerRole = isRepetitive ? null : 'odometer';
  // A plug-in hybrid's sheet has a kWh column beside the one for fuel.
  const quantities = filterByHeader(columns, 'quantity');
  const energies = quantities.filter(({ header }) => findFuelUnit(header) === 'kWh');
  const energy = energies.length < quantities.length ? energies[0] : undefined;
  const moneyColumns = columns
    .filter((column) => column !== odometer && column !== energy)
    .filter((column) => column.headerKind !== 'unknown' || !hasFlagValues(column));
  return [[odometer, odometerRole], [energy, 'energy'], ...assignMoneyColumns(moneyColumns)];
}

function hasFlagValues({ texts }: Column): boolean {
  return texts.length <= 2 && texts.every((text) => FLAG_VALUE.test(text));
}

/** Returns how an unused column could change the result. */
function findHint(column: Column): Proposal['hint'] {
  const { headerKind, valueKind, texts, valueCount, numbers } = column;
  if (valueKind === 'date') return 'secondDate';
  if (headerKind === 'irrelevant' || headerKind === 'derived') return undefined;
  if (valueKind === 'text' && matchesMost(texts, findTypeWord)) return 'repeatedWords';
  // One mark is a flag when only some rows have it.
  if (hasFlagValues(column) && (texts.length > 1 || valueCount < numbers.length)) return 'flag';
  if (hasRepeatedWords(column)) return 'repeatedWords';
  const canBeField = ['amount', 'value', 'price', 'odometer'].includes(headerKind);
  return valueKind === 'number' && canBeField ? 'unknownNumber' : undefined;
}

/** Proposes a role for each column. An unused one is asked about when it may hold a vacant field. */
export function proposeColumns(headers: string[], rows: CsvRow[]): Proposal[] {
  const columns = profileColumns(headers, rows);
  const assignments = [...assignDateColumns(columns), ...assignWordColumns(columns)];
  const findRole = (column: Column): Proposal['role'] | undefined =>
    assignments.find(([assignedColumn]) => assignedColumn === column)?.[1];
  const unassignedColumns = columns.filter((column) => !findRole(column));
  assignments.push(...assignNumberColumns(filterByValue(unassignedColumns, 'number')));

  const roles = new Set(columns.map(findRole));
  const lacksLevel = roles.has('quantity') && !roles.has('fullTank') && !roles.has('partialFill');
  return columns.map((column) => {
    const role = findRole(column);
    if (role !== undefined) return { column, role, hint: role ? undefined : 'unknownNumber' };
    const hint = findHint(column);
    const canBeCategory = column.headerKind === 'unknown' && !roles.has('category');
    const mustAsk = (hint === 'flag' && lacksLevel) || (hint === 'repeatedWords' && canBeCategory);
    return { column, hint, role: mustAsk ? null : 'excluded' };
  });
}
