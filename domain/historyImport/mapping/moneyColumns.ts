import { filterByHeader, type ColumnProfile } from './columnProfile';
import {
  excludeRunningSums,
  isProductOf,
  isSumOf,
  isUnitPriceOf,
  variesLessThan,
} from './valueChecks';

/** Bounds the search for a product, which is cubic in the number of columns. */
export const MAX_MONEY_CANDIDATE_COUNT = 12;

export type MoneyColumns = Partial<Record<'amount' | 'quantity' | 'unitPrice', ColumnProfile>>;

/** Multiplication is commutative, so without headers the factor that varies less is the price. */
function assignFactors(quantity: ColumnProfile, unitPrice: ColumnProfile): MoneyColumns {
  const isSwapped =
    quantity.headerKind === unitPrice.headerKind && variesLessThan(quantity, unitPrice);
  return isSwapped ? { quantity: unitPrice, unitPrice: quantity } : { quantity, unitPrice };
}

function findProductColumns(columns: ColumnProfile[]): MoneyColumns | undefined {
  for (const amount of filterByHeader(columns, 'amount', 'value', 'price', 'fuel', 'unknown')) {
    for (const quantity of filterByHeader(columns, 'quantity', 'fuel', 'value', 'unknown')) {
      const unitPrice = filterByHeader(columns, 'unitPrice', 'price', 'unknown', 'amount').find(
        (column) =>
          new Set([amount, quantity, column]).size === 3 && isProductOf(amount, quantity, column),
      );
      if (unitPrice) return { amount, ...assignFactors(quantity, unitPrice) };
    }
  }
  return undefined;
}

/** Prefers a total to the columns that it adds up, such as parts and labour, or net and VAT. */
function findTotalColumn(
  amounts: ColumnProfile[],
  columns: ColumnProfile[],
): ColumnProfile | undefined {
  const [firstAmount] = amounts;
  if (!firstAmount) return undefined;
  const listAddends = (total: ColumnProfile): ColumnProfile[] =>
    columns.filter(({ index }) => index >= firstAmount.index && index < total.index);
  return amounts.find((total) => isSumOf(total, listAddends(total))) ?? firstAmount;
}

function findMoneyColumnsByHeader(columns: ColumnProfile[]): MoneyColumns {
  const [quantity] = filterByHeader(columns, 'quantity', 'fuel');
  const unitPrice =
    filterByHeader(columns, 'unitPrice')[0] ??
    filterByHeader(columns, 'price').find((price) => quantity && isUnitPriceOf(price, quantity));
  const amounts = filterByHeader(columns, 'amount', 'value', 'price').filter(
    (column) => column !== unitPrice,
  );
  const amount = findTotalColumn(amounts, columns);
  if (amount ?? unitPrice) return { amount, quantity, unitPrice };

  // No header names money, so a fuel column or the only unnamed one holds it.
  const unknownColumns = filterByHeader(columns, 'unknown');
  return {
    amount:
      filterByHeader(columns, 'fuel')[0] ??
      (unknownColumns.length === 1 ? unknownColumns[0] : undefined),
    quantity: filterByHeader(columns, 'quantity')[0],
  };
}

export function findMoneyColumns(columns: ColumnProfile[]): MoneyColumns {
  const candidates = filterByHeader(
    columns,
    'amount',
    'value',
    'price',
    'unitPrice',
    'quantity',
    'fuel',
    'unknown',
  ).slice(0, MAX_MONEY_CANDIDATE_COUNT);
  const perEntryColumns = excludeRunningSums(candidates, candidates);
  return findProductColumns(perEntryColumns) ?? findMoneyColumnsByHeader(perEntryColumns);
}
