import { calculateMedian } from '../../median';
import { detectDecimalSeparator, parseNumberCell } from '../cells/numberCell';
import type { ColumnProfile } from './columnProfile';

/** The share of rows that must agree, which allows for typing errors. */
const MIN_AGREEING_SHARE = 0.75;
const MIN_MONOTONIC_SHARE = 0.9;
const RELATIVE_TOLERANCE = 0.02;
const MIN_RUNNING_SUM_STEP_COUNT = 2;
const MAX_TRIP_DISTANCE = 2_000;
const MIN_MEAN_ODOMETER_STEP = 100;
const MIN_VARIATION_DIFFERENCE = 0.02;
const ROUND_AMOUNT_STEP = 5;
const MIN_ROUND_SHARE = 0.5;

function isMostlyTrue(results: boolean[], minShare = MIN_AGREEING_SHARE): boolean {
  return results.length > 0 && results.filter(Boolean).length >= results.length * minShare;
}

function isNear(value: number, expected: number): boolean {
  return Math.abs(value - expected) <= expected * RELATIVE_TOLERANCE;
}

function listSteps(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? 0));
}

/** Returns the typical change between consecutive values, relative to the typical value. */
function calculateVariation(values: number[]): number {
  return (calculateMedian(listSteps(values).map(Math.abs)) ?? 0) / (calculateMedian(values) ?? 1);
}

/** Lists the sampled rows in which every one of `columns` has a positive number. */
function listCompleteRows(...columns: ColumnProfile[]): number[][] {
  const rows = columns[0]?.numbers.map((_, rowIndex) =>
    columns.map(({ numbers }) => numbers[rowIndex] ?? 0),
  );
  return rows?.filter((values) => values.every((value) => value > 0)) ?? [];
}

function listDistances({ distinctTexts: texts }: ColumnProfile): number[] {
  const separator = detectDecimalSeparator(texts);
  return texts.map((text) => parseNumberCell(text, separator) ?? 0).filter((value) => value > 0);
}

export function exceedsTripDistances(column: ColumnProfile): boolean {
  return (calculateMedian(listDistances(column)) ?? 0) > MAX_TRIP_DISTANCE;
}

/** True when the values move in one direction by plausible distances, in either row order. */
export function hasOdometerSteps(column: ColumnProfile): boolean {
  const steps = listSteps(listDistances(column));
  const meanStep = steps.reduce((sum, step) => sum + step, 0) / steps.length;
  const agreements = steps.map((step) => step * meanStep >= 0);
  return (
    Math.abs(meanStep) >= MIN_MEAN_ODOMETER_STEP && isMostlyTrue(agreements, MIN_MONOTONIC_SHARE)
  );
}

/** True when `total` is near `quantity` × `unitPrice`, with the price in units or in cents. */
export function isProductOf(
  total: ColumnProfile,
  quantity: ColumnProfile,
  unitPrice: ColumnProfile,
): boolean {
  return isMostlyTrue(
    listCompleteRows(total, quantity, unitPrice).map(
      ([amount = 0, units = 0, price = 0]) =>
        isNear(units * price, amount) || isNear((units * price) / 100, amount),
    ),
  );
}

export function isSumOf(total: ColumnProfile, addends: ColumnProfile[]): boolean {
  const results = total.numbers.flatMap((amount, rowIndex) => {
    const sum = addends.reduce((subtotal, { numbers }) => subtotal + (numbers[rowIndex] ?? 0), 0);
    return amount > 0 ? [isNear(sum, amount)] : [];
  });
  return addends.length > 0 && !addends.includes(total) && isMostlyTrue(results);
}

function isRunningSumOf(sum: ColumnProfile, addend: ColumnProfile): boolean {
  const rows = listCompleteRows(sum, addend);
  const steps = listSteps(rows.map(([total = 0]) => total));
  if (steps.length < MIN_RUNNING_SUM_STEP_COUNT) return false;
  // A step is the later row's value: the next row when oldest first, else the current one.
  return isMostlyTrue(
    steps.map((step, index) =>
      isNear(Math.abs(step), rows[step > 0 ? index + 1 : index]?.[1] ?? 0),
    ),
  );
}

export function excludeRunningSums(columns: ColumnProfile[]): ColumnProfile[] {
  return columns.filter(
    (column) => !columns.some((addend) => addend !== column && isRunningSumOf(column, addend)),
  );
}

export function sharesRowWith(first: ColumnProfile, second: ColumnProfile): boolean {
  return listCompleteRows(first, second).length > 0;
}

export function variesLessThan(first: ColumnProfile, second: ColumnProfile): boolean {
  return calculateVariation(first.numbers) < calculateVariation(second.numbers);
}

/** A total varies with `quantity`, and a unit price does not. Returns null when neither shows. */
export function classifyPrice(
  price: ColumnProfile,
  quantity: ColumnProfile,
): 'amount' | 'unitPrice' | null {
  const rows = listCompleteRows(price, quantity);
  const prices = rows.map(([value = 0]) => value);
  // Round totals, such as 50 at every fill, do not vary with the quantity either.
  if (
    rows.length === 0 ||
    isMostlyTrue(
      prices.map((value) => value % ROUND_AMOUNT_STEP === 0),
      MIN_ROUND_SHARE,
    )
  )
    return 'amount';
  const ratios = rows.map(([value = 0, units = 1]) => value / units);
  const variationDifference = calculateVariation(ratios) - calculateVariation(prices);
  if (Math.abs(variationDifference) < MIN_VARIATION_DIFFERENCE) return null;
  return variationDifference > 0 ? 'unitPrice' : 'amount';
}
