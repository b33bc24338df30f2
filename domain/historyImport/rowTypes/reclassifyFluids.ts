import { calculateMedian } from '../../median';
import {
  findFluidType,
  findMentionedFluidType,
  isRemark,
  mentionsOil,
  startsWithCostName,
} from '../cells/costKeywords';
import { hasNonZeroDigit, parseNumberCell, parseQuantityCell } from '../cells/numberCell';
import type { SourceRow } from '../sourceRow';

// Both are relative to the median fill.
const MAX_FLUID_QUANTITY_RATIO = 0.5;
const MIN_OIL_PRICE_RATIO = 2;

interface FillMeasures {
  quantity: number;
  unitPrice: number;
}

/** For a car that has no other fill to compare with. */
const DEFAULT_MEDIAN_FILL: FillMeasures = { quantity: 40, unitPrice: 1.5 };

function isLiquidFill({ type, fuelUnit, quantity }: SourceRow): boolean {
  return type === 'fill' && fuelUnit !== 'kWh' && hasNonZeroDigit(quantity);
}

/** False for `Gulf Oil` and `check coolant`, which may label every fill of a file. */
function isLabelledAsFluid({ category, fuelName, description, note }: SourceRow): boolean {
  return [category, fuelName, description, note].some(
    (label) => findMentionedFluidType(label) && startsWithCostName(label),
  );
}

function joinLabels({ category, fuelName, description, note }: SourceRow): string {
  return [note, description, category, fuelName].filter(Boolean).join(' ');
}

function measureFill(row: SourceRow): FillMeasures {
  const quantity = parseQuantityCell(row.quantity) ?? 0;
  const amount = parseNumberCell(row.amount);
  const unitPrice = amount && quantity ? amount / quantity : parseQuantityCell(row.unitPrice);
  return { quantity, unitPrice: unitPrice ?? 0 };
}

function calculateMedianFill(fills: FillMeasures[]): FillMeasures {
  const quantity = calculateMedian(fills.map((fill) => fill.quantity)) ?? 0;
  const largerFills = fills.filter((fill) => fill.quantity >= quantity);
  return { quantity, unitPrice: calculateMedian(largerFills.map((fill) => fill.unitPrice)) ?? 0 };
}

function calculateMedianFillsByCar(fills: SourceRow[]): Map<SourceRow['carName'], FillMeasures> {
  const measuresByCar = new Map<SourceRow['carName'], FillMeasures[]>();
  for (const fill of fills) {
    const measures = measuresByCar.get(fill.carName) ?? [];
    measures.push(measureFill(fill));
    measuresByCar.set(fill.carName, measures);
  }
  return new Map(
    Array.from(measuresByCar, ([carName, measures]) => [carName, calculateMedianFill(measures)]),
  );
}

/** `row` mentions a fluid. Unless that is its category or fuel, the values decide. */
function isFluidPurchase(row: SourceRow, medianFill = DEFAULT_MEDIAN_FILL): boolean {
  if (findFluidType(row.category) ?? findFluidType(row.fuelName)) return true;
  const { quantity, unitPrice } = measureFill(row);
  const isDescribedAsFluid = findFluidType(row.description) !== undefined;
  const hasSmallQuantity = quantity <= medianFill.quantity * MAX_FLUID_QUANTITY_RATIO;
  const hasOilPrice = unitPrice >= medianFill.unitPrice * MIN_OIL_PRICE_RATIO;
  const labels = joinLabels(row);
  if (mentionsOil(labels)) return hasSmallQuantity && (isDescribedAsFluid || hasOilPrice);
  // A litre of AdBlue or screenwash can cost as much as one of fuel.
  return isDescribedAsFluid || (hasSmallQuantity && !isRemark(labels));
}

/** Turns the fills that are oil, AdBlue or another fluid into costs, which economy ignores. */
export function reclassifyFluids(rows: SourceRow[]): SourceRow[] {
  const fluidTypes = rows.map((row) =>
    isLiquidFill(row) ? findMentionedFluidType(joinLabels(row)) : undefined,
  );
  if (!fluidTypes.some(Boolean)) return rows;
  const medianFills = calculateMedianFillsByCar(
    rows.filter((row) => isLiquidFill(row) && !isLabelledAsFluid(row)),
  );
  return rows.map((row, index) => {
    const type = fluidTypes[index];
    if (!type || !isFluidPurchase(row, medianFills.get(row.carName))) return row;
    const productName = findMentionedFluidType(row.fuelName) && row.fuelName;
    return { ...row, type, category: productName ?? row.category };
  });
}
