import { inferCurrency, parseCurrencyLabel } from './cells/currencyCell';
import {
  detectDecimalSeparator,
  findAmbiguousSeparator,
  hasNonZeroDigit,
  isBlankCell,
} from './cells/numberCell';
import { detectDateOrder } from './dateOrder';
import type { DecimalSeparator, ImportDefaults, RowOptions } from './importOptions';
import type { SourceRow } from './sourceRow';

export interface ResolvedOptions extends RowOptions {
  /** Undefined unless the odometer column has decimals, so that `47,671` is a whole number. */
  odometerSeparator: DecimalSeparator | undefined;
}

interface OptionResolution {
  options: ResolvedOptions;
  assumedOptions: Partial<RowOptions>;
}

function getMoneyText({ amount, unitPrice }: SourceRow): string | undefined {
  return isBlankCell(amount) ? unitPrice : amount;
}

function detectMoneySeparator(rows: SourceRow[]): DecimalSeparator | undefined {
  return (
    detectDecimalSeparator(rows.map(getMoneyText)) ??
    detectDecimalSeparator(
      rows.flatMap((row) => [row.amount, row.unitPrice, row.quantity, row.odometer]),
    ) ??
    rows.map(({ quantity }) => findAmbiguousSeparator(quantity)).find(Boolean)
  );
}

/** Decides each option from `overrides`, then the file, then `defaults`, and reports the open ones. */
export function resolveOptions(
  sourceRows: SourceRow[],
  overrides: Partial<RowOptions>,
  defaults: ImportDefaults,
): OptionResolution {
  const rows = sourceRows.filter(
    (row) => !row.skipReason && hasNonZeroDigit(row.date) && hasNonZeroDigit(getMoneyText(row)),
  );
  const dates = detectDateOrder(
    rows.map(({ date = '' }) => date),
    defaults.dateOrder,
  );
  const moneySeparator = detectMoneySeparator(rows);
  const measuredFills = rows.filter((row) => row.type === 'fill' && hasNonZeroDigit(row.quantity));
  const hasUnsizedGallons = measuredFills.some(({ fuelUnit }) => fuelUnit === 'gal');
  const currencyLabels = [...new Set(rows.map(({ currency = '' }) => currency))];
  const openCurrencyLabels = currencyLabels.filter((label) => !parseCurrencyLabel(label));
  const untypedRows = rows.filter(({ type }) => !type);
  const areUntypedRowsDescribed = untypedRows.every((row) => row.description || row.note);

  const options: ResolvedOptions = {
    dateOrder: overrides.dateOrder ?? dates.dateOrder,
    decimalSeparator: overrides.decimalSeparator ?? moneySeparator ?? defaults.decimalSeparator,
    distanceUnit: overrides.distanceUnit ?? defaults.distanceUnit,
    fuelUnit: overrides.fuelUnit ?? (hasUnsizedGallons ? defaults.gallonUnit : defaults.fuelUnit),
    currency:
      overrides.currency ?? inferCurrency(openCurrencyLabels.find(Boolean), defaults.currency),
    entryType: overrides.entryType ?? (areUntypedRowsDescribed ? 'other' : 'fill'),
    odometerSeparator: detectDecimalSeparator(rows.map(({ odometer }) => odometer)),
  };
  const isOpen: Record<keyof RowOptions, boolean> = {
    dateOrder: dates.isAmbiguous,
    decimalSeparator:
      !moneySeparator && rows.some((row) => findAmbiguousSeparator(getMoneyText(row))),
    distanceUnit: rows.some((row) => !row.distanceUnit && hasNonZeroDigit(row.odometer)),
    fuelUnit: hasUnsizedGallons || measuredFills.some(({ fuelUnit }) => !fuelUnit),
    currency: openCurrencyLabels.length > 0,
    entryType: untypedRows.length > 0,
  };
  const openOptions = Object.entries(options).filter(([name]) => isOpen[name as keyof RowOptions]);
  return { options, assumedOptions: Object.fromEntries(openOptions) };
}
