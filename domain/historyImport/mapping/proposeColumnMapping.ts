import { findFillLevel, findFuelUnit, parseFlagCell } from '../cells/keywords';
import type { ColumnField, ColumnMapping } from '../importOptions';
import type { ColumnProfile } from './columnProfile';
import { findColumnEntryType, type HeaderKind } from './headerKind';
import {
  exceedsTripDistances,
  hasOdometerSteps,
  isProductOf,
  isRunningSumOf,
  isSumOf,
  isUnitPriceOf,
  variesLessThan,
} from './valueChecks';

/** Bounds the search for a product, which is cubic in the number of columns. */
const MAX_MONEY_CANDIDATE_COUNT = 12;

type ProposedColumns = Partial<Record<ColumnField, ColumnProfile>>;

/** Returns the columns of the given kinds, in the order of `kinds`. */
function filterByHeader(columns: ColumnProfile[], ...kinds: HeaderKind[]): ColumnProfile[] {
  return kinds.flatMap((kind) => columns.filter(({ headerKind }) => headerKind === kind));
}

function findDateColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const datedColumns = columns.filter(({ valueKind }) => valueKind === 'date');
  return (
    filterByHeader(datedColumns, 'date')[0] ?? datedColumns[0] ?? filterByHeader(columns, 'date')[0]
  );
}

function findOdometerColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  return (
    filterByHeader(columns, 'odometer')[0] ??
    filterByHeader(columns, 'distance').find(exceedsTripDistances) ??
    filterByHeader(columns, 'distance').find(hasOdometerSteps) ??
    filterByHeader(columns, 'unknown').filter(exceedsTripDistances).find(hasOdometerSteps)
  );
}

function findFlagColumn(columns: ColumnProfile[], kind: HeaderKind): ColumnProfile | undefined {
  return filterByHeader(columns, kind).find(({ texts }) =>
    texts.some((text) => (parseFlagCell(text) ?? findFillLevel(text)) !== undefined),
  );
}

/** A product does not tell its factors apart. Without headers, the steadier one is the price. */
function assignFactors(quantity: ColumnProfile, unitPrice: ColumnProfile): ProposedColumns {
  const isSwapped =
    quantity.headerKind === unitPrice.headerKind && variesLessThan(quantity, unitPrice);
  return isSwapped ? { quantity: unitPrice, unitPrice: quantity } : { quantity, unitPrice };
}

function findProductColumns(columns: ColumnProfile[]): ProposedColumns | undefined {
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

/** A plug-in hybrid's sheet has a kWh column beside the one for fuel. */
function findEnergyColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const quantities = filterByHeader(columns, 'quantity');
  const isEnergy = ({ header }: ColumnProfile): boolean => findFuelUnit(header) === 'kWh';
  return quantities.every(isEnergy) ? undefined : quantities.find(isEnergy);
}

function findMoneyColumnsByHeader(columns: ColumnProfile[]): ProposedColumns {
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

function findMoneyColumns(columns: ColumnProfile[]): ProposedColumns {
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
  const entryTypeColumns = columns.filter(({ header }) => findColumnEntryType(header));
  const sumsSeveralEntries = (column: ColumnProfile): boolean =>
    isSumOf(column, entryTypeColumns) ||
    candidates.some((addend) => addend !== column && isRunningSumOf(column, addend));
  const perEntryColumns = candidates.filter((column) => !sumsSeveralEntries(column));
  return findProductColumns(perEntryColumns) ?? findMoneyColumnsByHeader(perEntryColumns);
}

/** Proposes a field for each column from its header and its values. */
export function proposeColumnMapping(columns: ColumnProfile[]): ColumnMapping {
  const date = findDateColumn(columns);
  const numberColumns = columns.filter(
    (column) => column !== date && column.valueKind === 'number',
  );
  const textColumns = columns.filter(({ valueKind }) => valueKind === 'text');
  const odometer = findOdometerColumn(numberColumns);
  const energy = findEnergyColumn(columns);
  const money = findMoneyColumns(
    numberColumns.filter((column) => column !== odometer && column !== energy),
  );
  // The sampled rows may predate a column's first value.
  const emptyColumns = columns.filter(
    (column) => column !== energy && column.valueKind === 'empty',
  );
  const proposal: Record<ColumnField, ColumnProfile | undefined> = {
    date,
    odometer: odometer ?? filterByHeader(emptyColumns, 'odometer')[0],
    amount: money.amount ?? filterByHeader(emptyColumns, 'amount')[0],
    quantity: money.quantity ?? filterByHeader(emptyColumns, 'quantity')[0],
    energy,
    unitPrice: money.unitPrice,
    fullTank: findFlagColumn(columns, 'fullTank'),
    partialFill: findFlagColumn(columns, 'partialFill'),
    missedPreviousFill: filterByHeader(columns, 'missedPreviousFill')[0],
    fuelName: filterByHeader(textColumns, 'fuelName', 'fuel')[0],
    category: filterByHeader(columns, 'category')[0],
    description: filterByHeader([...textColumns, ...emptyColumns], 'description')[0],
    note: filterByHeader(columns, 'note')[0],
    currency: filterByHeader(columns, 'currency')[0],
    carName: filterByHeader(columns, 'carName')[0],
  };
  return Object.fromEntries(
    Object.entries(proposal).flatMap(([field, column]) => (column ? [[field, column.index]] : [])),
  );
}
