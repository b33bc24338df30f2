import { calculateMedian } from '../../median';
import { sumBy } from '../../sumBy';
import { detectDecimalSeparator, parseNumberCell } from '../cells/numberCell';
import type { Column } from './columnProfile';

/** The share of rows that must agree, which allows for typing errors. */
const MIN_AGREEING_SHARE = 0.75;
const RELATIVE_TOLERANCE = 0.02;
const MAX_TRIP_DISTANCE = 2_000;
const MIN_MEAN_ODOMETER_STEP = 100;
const ROUND_AMOUNT_STEP = 5;

function isMostlyTrue(results: boolean[], minShare = MIN_AGREEING_SHARE): boolean {
  return results.length > 0 && results.filter(Boolean).length >= results.length * minShare;
}

function isNear(value: number, expected = 0): boolean {
  return Math.abs(value - expected) <= expected * RELATIVE_TOLERANCE;
}

function listSteps(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? 0));
}

/** Returns the typical change between consecutive values, relative to the typical value. */
export function calculateVariation(values: number[]): number {
  return (calculateMedian(listSteps(values).map(Math.abs)) ?? 0) / (calculateMedian(values) ?? 1);
}

/** Lists the sampled rows in which every one of `columns` has a positive number. */
export function listCompleteRows(...columns: Column[]): number[][] {
  const getRow = (index: number): number[] => columns.map(({ numbers }) => numbers[index] ?? 0);
  const rows = columns[0]?.numbers.map((_, index) => getRow(index)) ?? [];
  return rows.filter((values) => values.every((value) => value > 0));
}

/** Counts two signs: values above a trip's length, and plausible steps in one direction. */
export function countOdometerSigns({ texts }: Column): number {
  const separator = detectDecimalSeparator(texts);
  const distances = texts.map((text) => parseNumberCell(text, separator) ?? 0).filter(Boolean);
  const steps = listSteps(distances);
  const meanStep = sumBy(steps, (step) => step) / steps.length;
  const isMonotonic = isMostlyTrue(steps.map((step) => step * meanStep >= 0));
  const isRising = isMonotonic && Math.abs(meanStep) >= MIN_MEAN_ODOMETER_STEP;
  return Number(isRising) + Number((calculateMedian(distances) ?? 0) > MAX_TRIP_DISTANCE);
}

/** True when `total` is near `quantity` × `unitPrice`, with the price in units or in cents. */
export function isProductOf(total: Column, quantity: Column, unitPrice: Column): boolean {
  const rows = listCompleteRows(total, quantity, unitPrice);
  const ratios = rows.map(([amount = 1, units = 0, price = 0]) => (units * price) / amount);
  return isMostlyTrue(ratios.map((ratio) => isNear(ratio, 1) || isNear(ratio, 100)));
}

export function isSumOf(total: Column, addends: Column[]): boolean {
  const results = total.numbers.flatMap((amount, rowIndex) => {
    const sum = sumBy(addends, ({ numbers }) => numbers[rowIndex] ?? 0);
    return amount > 0 ? [isNear(sum, amount)] : [];
  });
  return isMostlyTrue(results);
}

export function isRunningSumOf(sum: Column, addend: Column): boolean {
  const rows = listCompleteRows(sum, addend);
  const steps = listSteps(rows.map(([total = 0]) => total));
  // A step is the later row's value: the next row when oldest first, else the current one.
  const results = steps.map((step, index) =>
    isNear(Math.abs(step), rows[step > 0 ? index + 1 : index]?.[1]),
  );
  return sum !== addend && steps.length > 1 && isMostlyTrue(results);
}

/** A total varies with `quantity`, and a unit price does not. Returns null when neither shows. */
export function classifyPrice(price: Column, quantity: Column): 'amount' | 'unitPrice' | null {
  const rows = listCompleteRows(price, quantity);
  const prices = rows.map(([value = 0]) => value);
  // Round totals, such as 50 at every fill, do not vary with the quantity either.
  const roundPrices = prices.filter((value) => value % ROUND_AMOUNT_STEP === 0);
  if (roundPrices.length >= prices.length / 2) return 'amount';
  const ratios = rows.map(([value = 0, units = 1]) => value / units);
  const variationDifference = calculateVariation(ratios) - calculateVariation(prices);
  if (Math.abs(variationDifference) < RELATIVE_TOLERANCE) return null;
  return variationDifference > 0 ? 'unitPrice' : 'amount';
}
