import type { EntryType } from '../../entries/entry';
import { findCurrencyLabel, removeCurrencyLabel } from '../cells/currencyCell';
import { findUnitOfFuel } from '../cells/keywords';
import { hasNonZeroDigit, isBlankCell, parseNumberCell } from '../cells/numberCell';
import type { SourceRow } from '../sourceRow';

interface CostColumn {
  index: number;
  type: EntryType;
  /** A header that says more than `type`, such as `Tyres`. */
  category: string | undefined;
  currency: string | undefined;
  /** True for `Charging` beside a fuel column, which owns the row's quantity. */
  isHybridCharge: boolean;
}

export function listCostColumns(
  costTypes: Record<number, EntryType>,
  headers: string[],
): CostColumn[] {
  const hasSeveralFuels = Object.values(costTypes).filter((type) => type === 'fill').length > 1;
  const sharedCurrency = findCurrencyLabel(headers.filter((_, index) => costTypes[index]).join());
  return headers.flatMap((header, index) => {
    const type = costTypes[index];
    if (!type) return [];
    return {
      index,
      type,
      category: type === 'service' || type === 'other' ? removeCurrencyLabel(header) : undefined,
      currency: findCurrencyLabel(header) ?? sharedCurrency,
      isHybridCharge: hasSeveralFuels && findUnitOfFuel(header) === 'kWh',
    };
  });
}

/** False for an unused cell, which may hold `0.00` or the accounting format's `£ -`. */
function hasAmount(text = ''): boolean {
  return !isBlankCell(text) && parseNumberCell(text.replace(/[-–]/, '0')) !== 0;
}

function createCostRow(row: SourceRow, column: CostColumn, amount: string | undefined): SourceRow {
  const costRow: SourceRow = {
    ...row,
    amount,
    type: column.type,
    category: row.category || column.category,
    currency: row.currency || findCurrencyLabel(amount) || column.currency,
  };
  return column.isHybridCharge ? { ...costRow, quantity: row.energy, fuelUnit: 'kWh' } : costRow;
}

/** Returns a row for each cost column that has an amount in `cells`, and `row` if it has its own. */
export function splitCostRow(
  row: SourceRow,
  cells: string[],
  costColumns: CostColumn[],
): SourceRow[] {
  const costRows = costColumns
    .filter(({ index }) => hasAmount(cells[index]))
    .map((column) => createCostRow(row, column, cells[column.index]));
  const hasOwnFill = hasNonZeroDigit(row.quantity) && costRows.every(({ type }) => type !== 'fill');
  const hasOwnEntry = hasAmount(row.amount) || hasOwnFill;
  return hasOwnEntry || costRows.length === 0 ? [row, ...costRows] : costRows;
}
