import type { SourceRow } from '../sourceRow';
import { findCurrencyLabel } from './currencyCell';
import { findDistanceUnit, findFuelUnit } from './keywords';

const NON_NUMERIC_CHARACTER = /[^\d.,]/;

function hasLabel(text = ''): boolean {
  return NON_NUMERIC_CHARACTER.test(text);
}

function getUnitSuffix(text = ''): string | undefined {
  return /\d\s?([a-z][a-z .]*)$/i.exec(text)?.[1];
}

/** Takes the currency and units that are typed beside a number, as in `$19.80` or `40 L`. */
export function applyCellLabels(row: SourceRow): SourceRow {
  const { amount, unitPrice, odometer, quantity } = row;
  if (!hasLabel(amount) && !hasLabel(unitPrice) && !hasLabel(odometer) && !hasLabel(quantity))
    return row;
  return {
    ...row,
    currency: row.currency || (findCurrencyLabel(amount) ?? findCurrencyLabel(unitPrice)),
    distanceUnit: findDistanceUnit(getUnitSuffix(odometer)) ?? row.distanceUnit,
    fuelUnit: findFuelUnit(getUnitSuffix(quantity)) ?? row.fuelUnit,
  };
}
