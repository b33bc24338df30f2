import type { EntryType } from '../../entry';
import { isCostName } from '../cells/costKeywords';
import { removeCurrencyLabel } from '../cells/currencyCell';
import { findFuelType } from '../cells/keywords';
import type { ColumnMapping } from '../importOptions';
import type { ColumnProfile } from './columnProfile';
import { classifyHeader, findColumnEntryType, type HeaderKind } from './headerKind';
import type { MoneyColumns } from './moneyColumns';
import { changesInMostRows, hasNumberInMostRows, isAlwaysBelow, isSumOf } from './valueChecks';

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

/** Returns the type of `Tolls` or `Insurance premium (£)`, but none for `Service interval`. */
function findCostColumnType({ header, headerKind }: ColumnProfile): EntryType | undefined {
  const isCostHeader = headerKind === 'amount' || isCostName(removeCurrencyLabel(header));
  return isCostHeader ? findColumnEntryType(header) : undefined;
}

/** Unlike road tax, it is a varying part of another amount in its row. */
function isSalesTax(column: ColumnProfile, amountColumns: ColumnProfile[]): boolean {
  return (
    findCostColumnType(column) === 'tax' &&
    changesInMostRows(column) &&
    amountColumns.some((amount) => isAlwaysBelow(column, amount))
  );
}

/** The first fuel column may hold a quantity, so `findMoneyColumns` decides it. */
function excludeMainFuel(typedColumns: ColumnProfile[]): ColumnProfile[] {
  const [mainFuel, ...otherFuels] = typedColumns.filter(
    (column) => findCostColumnType(column) === 'fill',
  );
  const isSecondFuel = ({ header }: ColumnProfile): boolean =>
    ![undefined, findFuelType(mainFuel?.header)].includes(findFuelType(header));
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
    .filter(({ index, header }) => index > startIndex && index < endIndex && header !== '')
    .filter(({ header, valueKind }) => valueKind === 'number' && !findColumnEntryType(header))
    .filter(({ header }) => classifyHeader(removeCurrencyLabel(header)) === 'unknown');
  if (total && isSumOf(total, [...typedColumns, ...candidates])) return candidates;
  return typedColumns.length > 1 ? candidates.filter((column) => !hasNumberInMostRows(column)) : [];
}

/** Finds the columns of a sheet such as `Fuel, Insurance, Tolls, Total`. */
export function separateCostColumns(columns: ColumnProfile[]): SeparatedColumns {
  const amountColumns = columns.filter(canHoldAmounts);
  const typedColumns = amountColumns.filter(
    (column) => findCostColumnType(column) && !isSalesTax(column, amountColumns),
  );
  const typedCostColumns = excludeMainFuel(typedColumns);
  const total = amountColumns.find((column) => isTotalOf(column, typedColumns));
  // `Tyres, Labour, Tax, Total` are the items of one invoice.
  const isInvoice =
    total !== undefined &&
    typedColumns.map(findCostColumnType).every((type) => type === 'service' || type === 'tax');
  if (typedCostColumns.length === 0 || isInvoice) return { costColumns: [], otherColumns: columns };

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
