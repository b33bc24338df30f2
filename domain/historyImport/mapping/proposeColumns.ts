import { findFillLevelWord, findFuel, findFuelUnit } from '../cells/keywords';
import { findTypeWord } from '../cells/typeWords';
import type { ColumnRole } from '../importOptions';
import type { QuestionHint } from '../questions';
import { filterByHeader, matchesMostTexts, type ColumnProfile } from './columnProfile';
import { assignMoneyColumns, type RoleAssignment } from './moneyColumns';
import { exceedsTripDistances, hasOdometerSteps } from './valueChecks';

const MAX_REPEATED_WORD_COUNT = 12;
const MAX_FLAG_VALUE_COUNT = 4;
const MAX_FLAG_LENGTH = 5;
/** A form's timestamp says when a row was typed, which may be days after its date. */
const TIMESTAMP_HEADER = /timestamp|marca temporal|zeitstempel|added|created/i;
/** Fields that need no evidence besides their header. */
const HEADER_FIELDS = ['missedPreviousFill', 'currency', 'carName', 'note'] as const;

interface ColumnProposal {
  column: ColumnProfile;
  /** Null when the user has to choose. */
  role: ColumnRole | null;
  hint?: QuestionHint;
}

function filterByValue(
  columns: ColumnProfile[],
  kind: ColumnProfile['valueKind'],
): ColumnProfile[] {
  return columns.filter(({ valueKind }) => valueKind === kind);
}

function assignDateColumns(columns: ColumnProfile[]): RoleAssignment[] {
  const datedColumns = filterByValue(columns, 'date');
  const namedColumns = filterByHeader(datedColumns, 'date', 'day');
  const date = namedColumns.find(({ header }) => !TIMESTAMP_HEADER.test(header)) ?? namedColumns[0];
  const [day] = filterByHeader(filterByValue(columns, 'number'), 'day', 'date');
  const [month] = filterByHeader(columns, 'month');
  const [year] = filterByHeader(columns, 'year');
  const hasDayNumbers = day?.numbers.every((value) => value <= 31) ?? datedColumns.length === 0;
  if (!date && month && month.valueKind !== 'month' && year && hasDayNumbers)
    return [
      [day, 'day'],
      [month, 'month'],
      [year, 'year'],
    ];
  const [otherDate] = [
    ...datedColumns,
    ...filterByValue(columns, 'month'),
    ...filterByHeader(columns, 'date', 'day'),
  ];
  return [[date ?? otherDate, 'date']];
}

export function hasDateColumn(columns: ColumnProfile[]): boolean {
  return assignDateColumns(columns).some(([column]) => column);
}

function findOdometerColumn(numberColumns: ColumnProfile[]): ColumnProfile | undefined {
  const columns = numberColumns.filter(
    ({ distinctTexts, valueCount }) => distinctTexts.length > 1 || valueCount === 1,
  );
  return (
    filterByHeader(columns, 'odometer')[0] ??
    filterByHeader(columns, 'distance').find(exceedsTripDistances) ??
    filterByHeader(columns, 'distance').find(hasOdometerSteps) ??
    filterByHeader(columns, 'unknown').filter(exceedsTripDistances).find(hasOdometerSteps)
  );
}

/** A plug-in hybrid's sheet has a kWh column beside the one for fuel. */
function findEnergyColumn(numberColumns: ColumnProfile[]): ColumnProfile | undefined {
  const quantities = filterByHeader(numberColumns, 'quantity');
  const isEnergy = ({ header }: ColumnProfile): boolean => findFuelUnit(header) === 'kWh';
  return quantities.every(isEnergy) ? undefined : quantities.find(isEnergy);
}

function isNumericFlag({ distinctTexts }: ColumnProfile): boolean {
  return distinctTexts.every((text) => text === '0' || text === '1');
}

/** True for two short values, or for one mark that only some rows have. */
function isFlag(column: ColumnProfile): boolean {
  const { valueKind, distinctTexts, valueCount, numbers } = column;
  const hasTwoValues =
    distinctTexts.length === 2 || (distinctTexts.length === 1 && valueCount < numbers.length);
  const isShortText =
    valueKind === 'text' && distinctTexts.every(({ length }) => length <= MAX_FLAG_LENGTH);
  return hasTwoValues && (isShortText || isNumericFlag(column));
}

function hasRepeatedWords({
  valueKind,
  distinctTexts: { length },
  valueCount,
}: ColumnProfile): boolean {
  return (
    valueKind === 'text' && length > 1 && length <= MAX_REPEATED_WORD_COUNT && valueCount > length
  );
}

function countTypeWords({ distinctTexts }: ColumnProfile): number {
  return distinctTexts.filter(findTypeWord).length;
}

/** Of several candidates, such as `Cost type` and `Category`, the one that names the most types. */
function findCategoryColumn(textColumns: ColumnProfile[]): ColumnProfile | undefined {
  const candidates = [
    ...filterByHeader(textColumns, 'category'),
    ...filterByHeader(textColumns, 'amount').filter(countTypeWords),
  ];
  const [category] = candidates.sort(
    (first, second) => countTypeWords(second) - countTypeWords(first),
  );
  return category ?? filterByHeader(textColumns, 'description').find(hasRepeatedWords);
}

function assignWordColumns(columns: ColumnProfile[]): RoleAssignment[] {
  const flagColumns = columns.filter(
    ({ distinctTexts }) => distinctTexts.length <= MAX_FLAG_VALUE_COUNT,
  );
  const [partialFill] = filterByHeader(flagColumns, 'partialFill');
  const fullTank =
    filterByHeader(flagColumns, 'fullTank')[0] ??
    flagColumns.find(({ distinctTexts }) => distinctTexts.every((text) => findFillLevelWord(text)));
  const textColumns = filterByValue(columns, 'text').filter((column) => column !== fullTank);
  const category = findCategoryColumn(textColumns);
  const fuelName =
    filterByHeader(textColumns, 'fuelName', 'fuel')[0] ??
    filterByHeader(textColumns, 'unknown').find(({ distinctTexts }) =>
      distinctTexts.every((text) => findFuel(text)),
    );
  return [
    [partialFill, 'partialFill'],
    ...HEADER_FIELDS.map((field): RoleAssignment => [filterByHeader(columns, field)[0], field]),
    [fullTank, 'fullTank'],
    [category, 'category'],
    [
      filterByHeader(textColumns, 'description').find((column) => column !== category),
      'description',
    ],
    [fuelName, 'fuelName'],
    [filterByHeader(textColumns, 'unitName')[0], 'unitName'],
  ];
}

function assignRoles(columns: ColumnProfile[]): RoleAssignment[] {
  const assignments = [...assignDateColumns(columns), ...assignWordColumns(columns)];
  const numberColumns = filterByValue(columns, 'number').filter((column) =>
    assignments.every(([assignedColumn]) => assignedColumn !== column),
  );
  const odometer = findOdometerColumn(numberColumns);
  const energy = findEnergyColumn(numberColumns);
  const moneyColumns = numberColumns
    .filter((column) => column !== odometer && column !== energy)
    .filter((column) => column.headerKind !== 'unknown' || !isNumericFlag(column));
  return [
    ...assignments,
    [odometer, 'odometer'],
    [energy, 'energy'],
    ...assignMoneyColumns(moneyColumns),
  ];
}

/** Points out an unused column that could change the result, and asks where its field is vacant. */
function reviewUnusedColumn(
  column: ColumnProfile,
  usedRoles: Set<ColumnRole | null>,
): ColumnProposal {
  const { headerKind, valueKind, distinctTexts } = column;
  const createProposal = (hint: QuestionHint, mustAsk = false): ColumnProposal => ({
    column,
    hint,
    role: mustAsk ? null : 'excluded',
  });
  if (valueKind === 'date') return createProposal('secondDate');
  if (headerKind === 'irrelevant' || headerKind === 'derived') return { column, role: 'excluded' };
  const namesTypes = valueKind === 'text' && matchesMostTexts(distinctTexts, findTypeWord);
  if (isFlag(column) && !namesTypes) {
    const hasFillLevel = usedRoles.has('fullTank') || usedRoles.has('partialFill');
    return createProposal('flag', usedRoles.has('quantity') && !hasFillLevel);
  }
  if (namesTypes || hasRepeatedWords(column))
    return createProposal('repeatedWords', headerKind === 'unknown' && !usedRoles.has('category'));
  const canBeField = ['amount', 'value', 'price', 'odometer'].includes(headerKind);
  return valueKind === 'number' && canBeField
    ? createProposal('unknownNumber')
    : { column, role: 'excluded' };
}

/** Proposes a role for each column from its header and its values. */
export function proposeColumns(columns: ColumnProfile[]): ColumnProposal[] {
  const assignments = assignRoles(columns).filter(([column]) => column);
  const usedRoles = new Set(assignments.map(([, role]) => role));
  return columns.map((column) => {
    const role = assignments.find(([assignedColumn]) => assignedColumn === column)?.[1];
    if (role === undefined) return reviewUnusedColumn(column, usedRoles);
    return { column, role, hint: role === null ? 'unknownNumber' : undefined };
  });
}
