import { findFuelUnit } from '../cells/keywords';
import type { ColumnRole } from '../importOptions';
import { filterByHeader, type Column } from './columnProfile';
import {
  calculateVariation,
  classifyPrice,
  isProductOf,
  isRunningSumOf,
  isSumOf,
  listCompleteRows,
} from './valueChecks';

/** Bounds the search for a product, which is cubic in the number of columns. */
const MAX_FACTOR_COUNT = 12;
const AMOUNT_KINDS = ['amount', 'value', 'price', 'fuel', 'description', 'unknown'] as const;
const UNIT_PRICE_KINDS = ['unitPrice', 'price', 'unknown', 'amount', 'quantity'] as const;

/** A null role has to be chosen by the user. An undefined column is ignored. */
export type Assignment = [Column | undefined, ColumnRole | null];
type Factors = Partial<Record<'product' | 'quantity' | 'unitPrice', Column>>;

/** Finds two columns whose product is a third, or else goes by their headers. */
function findFactors(columns: Column[]): Factors {
  for (const product of filterByHeader(columns, ...AMOUNT_KINDS)) {
    for (const quantity of filterByHeader(columns, 'quantity', 'fuel', 'value', 'unknown')) {
      const unitPrice = filterByHeader(columns, ...UNIT_PRICE_KINDS)
        .filter((column) => new Set([product, quantity, column]).size === 3)
        .find((column) => isProductOf(product, quantity, column));
      if (!unitPrice) continue;
      // Multiplication is commutative, so without headers the factor that varies less is the price.
      const isSwapped =
        calculateVariation(quantity.numbers) < calculateVariation(unitPrice.numbers);
      const hasHeaders = quantity.headerKind !== unitPrice.headerKind;
      if (hasHeaders || !isSwapped) return { product, quantity, unitPrice };
    }
  }
  const [quantity] = filterByHeader(columns, 'quantity');
  const prices = filterByHeader(columns, 'price').filter(
    (price) => quantity && classifyPrice(price, quantity) === 'unitPrice',
  );
  return { quantity, unitPrice: filterByHeader(columns, 'unitPrice')[0] ?? prices[0] };
}

/** A number in the rows of `entryColumn` may be its sales tax or a tyre pressure, so it is asked about. */
function assignCostTypes(costColumns: Column[], entryColumn?: Column): Assignment[] {
  return costColumns.map((column) => {
    const sharesRow = entryColumn && listCompleteRows(column, entryColumn).length > 0;
    return [column, sharesRow ? null : (column.entryType ?? null)];
  });
}

/** Proposes the roles of a sheet in which each header names its cost, as in `Fuel, Insurance`. */
function assignCostColumns(costColumns: Column[], quantity?: Column): Assignment[] {
  const fuelColumn = costColumns.find(({ entryType }) => entryType === 'fill');
  if (quantity && !fuelColumn) return assignCostTypes(costColumns, quantity);
  if (costColumns.length > 1) return assignCostTypes(costColumns);
  const canBeQuantity = fuelColumn && fuelColumn.headerKind !== 'amount' && !quantity;
  return [[costColumns[0], canBeQuantity ? null : 'amount']];
}

/** `columns` are those that remain once the quantity and the unit price are known. */
function assignAmounts(columns: Column[], { product, quantity, unitPrice }: Factors): Assignment[] {
  const costs = columns.filter(({ entryType }) => entryType);
  const others = columns.filter(({ entryType }) => !entryType);
  const totals = filterByHeader(others, 'amount', 'value', 'price');
  const sum = totals.findLast((total) => {
    const addends = columns.filter((column) => column !== total);
    return isSumOf(total, costs) || (addends.length > 1 && isSumOf(total, addends));
  });
  // `Parts, Labour, Tax, Total` are the items of one invoice.
  const isInvoice = costs.every(({ entryType }) => entryType === 'service' || entryType === 'tax');
  if (sum && isInvoice) return [[sum, 'amount']];

  const amount = totals.find((total) => total === product) ?? totals[0] ?? product;
  if (sum || !amount || amount.entryType) {
    const isFuelLog = (unitPrice ?? amount) && costs.length <= 1 && !sum;
    const questions = isFuelLog ? [] : others.map((column): Assignment => [column, null]);
    return [[sum, 'excluded'], ...assignCostColumns(costs, quantity), ...questions];
  }
  const fuelQuantity = quantity || costs[1] ? undefined : filterByHeader(columns, 'fuel')[0];
  const units = quantity ?? fuelQuantity;
  const canBeUnitPrice = amount.headerKind === 'price' && units && !unitPrice;
  const role = canBeUnitPrice ? classifyPrice(amount, units) : 'amount';
  return [[amount, role], [fuelQuantity, 'quantity'], ...assignCostTypes(costs, amount)];
}

/** `Prijs per liter` names a unit as `Liters` does, so only a product can tell them apart. */
function listAmbiguousQuantities(columns: Column[], { product }: Factors): Column[] {
  const quantities = filterByHeader(columns, 'quantity');
  if (product || quantities.length < 2) return [];
  const units = new Set(quantities.flatMap(({ header }) => findFuelUnit(header) ?? []));
  return units.size < quantities.length ? quantities : [];
}

/** Proposes the quantity, the unit price and the amounts. A column's first assignment applies. */
export function assignMoneyColumns(numberColumns: Column[]): Assignment[] {
  const named = filterByHeader(numberColumns, 'quantity', 'unitPrice', ...AMOUNT_KINDS);
  const columns = named.filter((column) => !named.some((other) => isRunningSumOf(column, other)));
  const fuelColumns = columns.filter(({ entryType = 'fill' }) => entryType === 'fill');
  const factors = findFactors(fuelColumns.slice(0, MAX_FACTOR_COUNT));
  const { quantity, unitPrice } = factors;
  const remainder = columns.filter((column) => column !== quantity && column !== unitPrice);
  const amounts = assignAmounts(filterByHeader(remainder, ...AMOUNT_KINDS), factors);
  const questions = listAmbiguousQuantities(columns, factors).map((column): Assignment => [
    column,
    null,
  ]);
  return [...questions, [quantity, 'quantity'], [unitPrice, 'unitPrice'], ...amounts];
}
