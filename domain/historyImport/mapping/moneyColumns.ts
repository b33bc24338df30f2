import type { ColumnRole } from '../importOptions';
import { filterByHeader, type ColumnProfile } from './columnProfile';
import {
  classifyPrice,
  excludeRunningSums,
  isProductOf,
  isSumOf,
  sharesRowWith,
  variesLessThan,
} from './valueChecks';

/** Bounds the search for a product, which is cubic in the number of columns. */
const MAX_FACTOR_CANDIDATE_COUNT = 12;

/** A null role has to be chosen by the user. An undefined column is ignored. */
export type RoleAssignment = [ColumnProfile | undefined, ColumnRole | null];

type FuelColumns = Partial<Record<'amount' | 'quantity' | 'unitPrice', ColumnProfile>>;

/** Finds three columns of which one is the product of the others. */
function findProductColumns(columns: ColumnProfile[]): FuelColumns | undefined {
  for (const amount of filterByHeader(columns, 'amount', 'value', 'price', 'fuel', 'unknown')) {
    for (const quantity of filterByHeader(columns, 'quantity', 'fuel', 'value', 'unknown')) {
      const unitPrice = filterByHeader(columns, 'unitPrice', 'price', 'unknown', 'amount').find(
        (column) =>
          new Set([amount, quantity, column]).size === 3 && isProductOf(amount, quantity, column),
      );
      if (!unitPrice) continue;
      // Multiplication is commutative, so without headers the factor that varies less is the price.
      const isSwapped =
        quantity.headerKind === unitPrice.headerKind && variesLessThan(quantity, unitPrice);
      return isSwapped
        ? { amount, quantity: unitPrice, unitPrice: quantity }
        : { amount, quantity, unitPrice };
    }
  }
  return undefined;
}

function findFactorsByHeader(columns: ColumnProfile[]): FuelColumns {
  const [quantity] = filterByHeader(columns, 'quantity');
  const unitPrice =
    filterByHeader(columns, 'unitPrice')[0] ??
    filterByHeader(columns, 'price').find(
      (price) => quantity && !price.entryType && classifyPrice(price, quantity) === 'unitPrice',
    );
  return { quantity, unitPrice };
}

function assignRole(columns: ColumnProfile[], role: ColumnRole | null): RoleAssignment[] {
  return columns.map((column) => [column, role]);
}

/** A number in the rows of another entry may be its sales tax or a tyre pressure, so it is asked about. */
function assignCostTypes(
  costColumns: ColumnProfile[],
  entryColumn?: ColumnProfile,
): RoleAssignment[] {
  return costColumns.map((column) => [
    column,
    entryColumn && sharesRowWith(column, entryColumn) ? null : (column.entryType ?? null),
  ]);
}

/** Proposes the roles of a sheet in which each header names its cost, as in `Fuel, Insurance, Tolls`. */
function assignCostColumns(
  costColumns: ColumnProfile[],
  quantity?: ColumnProfile,
): RoleAssignment[] {
  const fuelColumn = costColumns.find(({ entryType }) => entryType === 'fill');
  if (costColumns.length > 1 || (quantity && !fuelColumn))
    return assignCostTypes(costColumns, fuelColumn ? undefined : quantity);
  const canBeQuantity = fuelColumn && fuelColumn.headerKind !== 'amount' && !quantity;
  return assignRole(costColumns, canBeQuantity ? null : 'amount');
}

/** `columns` are those that remain once the quantity and the unit price are known. */
function assignAmounts(
  columns: ColumnProfile[],
  { amount: product, quantity, unitPrice }: FuelColumns,
): RoleAssignment[] {
  const costColumns = columns.filter(({ entryType }) => entryType);
  const otherColumns = columns.filter(({ entryType }) => !entryType);
  const totals = filterByHeader(otherColumns, 'amount', 'value', 'price');
  const sum = totals.findLast((total) => {
    const addends = columns.filter((column) => column !== total);
    return isSumOf(total, costColumns) || (addends.length > 1 && isSumOf(total, addends));
  });
  // `Parts, Labour, Tax, Total` are the items of one invoice.
  const isInvoice = costColumns.every(
    ({ entryType }) => entryType === 'service' || entryType === 'tax',
  );
  const amount = sum ?? totals.find((total) => total === product) ?? totals[0] ?? product;

  if (!amount || amount.entryType || (sum && !isInvoice)) {
    const unnamedRole =
      (unitPrice ?? amount) && costColumns.length <= 1 && !sum ? 'excluded' : null;
    return [
      [sum, 'excluded'],
      ...assignCostColumns(costColumns, quantity),
      ...assignRole(otherColumns, unnamedRole),
    ];
  }
  if (sum) return [[sum, 'amount'], ...assignRole(columns, 'excluded')];
  const canBeUnitPrice =
    amount.headerKind === 'price' && quantity && !unitPrice && !classifyPrice(amount, quantity);
  const fuelQuantity =
    quantity || costColumns.length > 1 ? undefined : filterByHeader(columns, 'fuel')[0];
  return [
    [amount, canBeUnitPrice || (fuelQuantity && amount.headerKind === 'price') ? null : 'amount'],
    [fuelQuantity, 'quantity'],
    ...assignCostTypes(costColumns, amount),
  ];
}

/** Proposes the quantity, the unit price and the amounts. A column's first assignment applies. */
export function assignMoneyColumns(numberColumns: ColumnProfile[]): RoleAssignment[] {
  const candidates = excludeRunningSums(
    filterByHeader(
      numberColumns,
      'quantity',
      'unitPrice',
      'price',
      'amount',
      'value',
      'fuel',
      'description',
      'unknown',
    ),
  );
  const fuelCandidates = candidates.filter(({ entryType = 'fill' }) => entryType === 'fill');
  const fuelColumns =
    findProductColumns(fuelCandidates.slice(0, MAX_FACTOR_CANDIDATE_COUNT)) ??
    findFactorsByHeader(candidates);
  const { quantity, unitPrice } = fuelColumns;
  const factors = [quantity, unitPrice, ...filterByHeader(candidates, 'quantity', 'unitPrice')];
  return [
    [quantity, 'quantity'],
    [unitPrice, 'unitPrice'],
    ...assignAmounts(
      candidates.filter((column) => !factors.includes(column)),
      fuelColumns,
    ),
  ];
}
