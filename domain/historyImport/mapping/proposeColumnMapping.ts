import { findFillLevel, findFuelUnit, parseFlagCell } from '../cells/keywords';
import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from '../importOptions';
import { filterByHeader, type ColumnProfile } from './columnProfile';
import { assignCostTypes, separateCostColumns } from './costColumns';
import type { HeaderKind } from './headerKind';
import { findMoneyColumns } from './moneyColumns';
import { exceedsTripDistances, hasOdometerSteps } from './valueChecks';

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

/** A plug-in hybrid's sheet has a kWh column beside the one for fuel. */
function findEnergyColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const quantities = filterByHeader(columns, 'quantity');
  const isEnergy = ({ header }: ColumnProfile): boolean => findFuelUnit(header) === 'kWh';
  return quantities.every(isEnergy) ? undefined : quantities.find(isEnergy);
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
  const { costColumns, otherColumns } = separateCostColumns(
    columns.filter((column) => ![date, odometer, energy].includes(column)),
  );
  const money = findMoneyColumns(otherColumns.filter(({ valueKind }) => valueKind === 'number'));
  const { amount, costTypes } = assignCostTypes(costColumns, money);
  // The sampled rows may predate a column's first value.
  const emptyColumns = otherColumns.filter(({ valueKind }) => valueKind === 'empty');
  const proposal: Record<ColumnField, ColumnProfile | undefined> = {
    date,
    odometer: odometer ?? filterByHeader(emptyColumns, 'odometer')[0],
    amount: amount ?? filterByHeader(emptyColumns, 'amount')[0],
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
  const mapping: ColumnMapping = { costTypes };
  for (const field of COLUMN_FIELDS) mapping[field] = proposal[field]?.index;
  return mapping;
}
