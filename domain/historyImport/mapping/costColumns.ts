import { removeCurrencyLabel } from '../cells/currencyCell';
import { findFuelType } from '../cells/keywords';
import type { ColumnMapping } from '../importOptions';
import { filterByHeader, type ColumnProfile } from './columnProfile';
import { classifyHeader, findColumnEntryType, type HeaderKind } from './headerKind';
import { MAX_MONEY_CANDIDATE_COUNT, type MoneyColumns } from './moneyColumns';
import { findCostColumnType, findTypedColumns } from './typedColumns';
import { excludeRunningSums, hasNumberInMostRows, isSumOf, sharesRowWith } from './valueChecks';

const AMOUNT_HEADER_KINDS: HeaderKind[] = ['amount', 'value', 'fuel', 'unknown'];
const TOTAL_HEADER = /total|\bsum|gesamt/i;
const NUMERIC_FLAG = /^[01]$/;

interface SeparatedColumns {
  /** One for each kind of cost, except the column of the main fuel. */
  costColumns: ColumnProfile[];
  /** Without a total that includes the cost columns. */
  otherColumns: ColumnProfile[];
}

function canHoldAmounts({ headerKind, valueKind, texts }: ColumnProfile): boolean {
  if (valueKind === 'empty') return AMOUNT_HEADER_KINDS.includes(headerKind);
  // `Service` heads a description, unless its values are numbers.
  const hasAmountHeader = AMOUNT_HEADER_KINDS.includes(headerKind) || headerKind === 'description';
  return (
    valueKind === 'number' && hasAmountHeader && !texts.every((text) => NUMERIC_FLAG.test(text))
  );
}

/** The first fuel column may hold a quantity, so `findMoneyColumns` decides it. */
function excludeMainFuel(typedColumns: ColumnProfile[]): ColumnProfile[] {
  const [mainFuel, ...otherFuels] = typedColumns.filter(
    (column) => findCostColumnType(column) === 'fill',
  );
  if (!mainFuel) return typedColumns;
  const isSecondFuel = (column: ColumnProfile): boolean =>
    !sharesRowWith(column, mainFuel) ||
    ![undefined, findFuelType(mainFuel.header)].includes(findFuelType(column.header));
  return typedColumns.filter((column) =>
    otherFuels.includes(column) ? isSecondFuel(column) : column !== mainFuel,
  );
}

function isTotalOf(total: ColumnProfile, typedColumns: ColumnProfile[]): boolean {
  const isLastColumn = typedColumns.every(({ index }) => index < total.index);
  return isSumOf(total, typedColumns) || (isLastColumn && TOTAL_HEADER.test(total.header));
}

/** A column such as `Accessories` is a cost when the total includes it, or when it is sparse. */
function findUntypedCostColumns(
  amountColumns: ColumnProfile[],
  typedColumns: ColumnProfile[],
  total: ColumnProfile | undefined,
): ColumnProfile[] {
  const startIndex = typedColumns[0]?.index ?? 0;
  const endIndex = total?.index ?? Infinity;
  const candidates = amountColumns
    .filter(({ index, header }) => index < endIndex && header !== '')
    .filter(({ header, valueKind }) => valueKind === 'number' && !findColumnEntryType(header))
    .filter(({ header }) => classifyHeader(removeCurrencyLabel(header)) === 'unknown');
  if (total && isSumOf(total, [...typedColumns, ...candidates])) return candidates;
  if (typedColumns.length < 2) return [];
  return candidates.filter((column) => column.index > startIndex && !hasNumberInMostRows(column));
}

/** True when `total` is the amount of one entry, and not the sum of separate ones. */
function isEntryAmount(
  total: ColumnProfile,
  amountColumns: ColumnProfile[],
  typedColumns: ColumnProfile[],
  hasQuantity: boolean,
): boolean {
  const types = typedColumns.map(findCostColumnType);
  // `Tyres, Labour, Tax, Total` are the items of one invoice.
  if (types.every((type) => type === 'service' || type === 'tax')) return true;
  // In `Litres, Parking, Total cost`, no other column holds the cost of the fuel.
  const addends = amountColumns.filter((column) => column !== total);
  const isSum = isSumOf(total, typedColumns) || isSumOf(total, addends);
  return !isSum && !types.includes('fill') && (hasQuantity || types.length === 1);
}

/** Finds the columns of a sheet such as `Fuel, Insurance, Tolls, Total`. */
export function separateCostColumns(allColumns: ColumnProfile[]): SeparatedColumns {
  const columns = excludeRunningSums(
    allColumns,
    allColumns.filter(canHoldAmounts).slice(0, MAX_MONEY_CANDIDATE_COUNT),
  );
  const amountColumns = columns.filter(canHoldAmounts);
  const [quantity] = filterByHeader(columns, 'quantity');
  const typedColumns = findTypedColumns(amountColumns, quantity);
  const typedCostColumns = excludeMainFuel(typedColumns);
  const total = amountColumns.find((column) => isTotalOf(column, typedColumns));
  const hasOneEntryPerRow =
    typedCostColumns.length === 0 ||
    (total !== undefined &&
      isEntryAmount(total, amountColumns, typedColumns, quantity !== undefined));
  if (hasOneEntryPerRow) return { costColumns: [], otherColumns: columns };

  const costColumns = [
    ...typedCostColumns,
    ...findUntypedCostColumns(amountColumns, typedColumns, total),
  ];
  return {
    costColumns,
    otherColumns: columns.filter((column) => column !== total && !costColumns.includes(column)),
  };
}

/** A sheet's only cost column is its amount. Beside cost columns, an amount of fuel is one too. */
export function assignCostTypes(
  costColumns: ColumnProfile[],
  { amount, unitPrice }: MoneyColumns,
): Pick<MoneyColumns, 'amount'> & Pick<ColumnMapping, 'costTypes'> {
  if (costColumns.length === 0) return { amount };
  if (costColumns.length === 1 && !amount && !unitPrice) return { amount: costColumns[0] };
  const costTypes = Object.fromEntries(
    costColumns.map((column) => [column.index, findCostColumnType(column) ?? 'other']),
  );
  return amount && findColumnEntryType(amount.header) === 'fill'
    ? { costTypes: { ...costTypes, [amount.index]: 'fill' } }
    : { amount, costTypes };
}
