import type { SourceRow } from '../sourceRow';
import { findCurrencyLabel } from './currencyCell';
import { findDistanceUnit, findFuelUnit } from './keywords';

function getUnitSuffix(text = ''): string | undefined {
  return /\d\s?([a-z][a-z .]*)$/i.exec(text)?.[1];
}

/** Takes the currency and units that are typed beside a number, as in `$19.80` or `40 L`. */
export function applyCellLabels(row: SourceRow): SourceRow {
  const numberTexts = [row.amount, row.unitPrice, row.odometer, row.quantity];
  if (!numberTexts.some((text) => text && /[^\d.,]/.test(text))) return row;
  return {
    ...row,
    currency: row.currency || (findCurrencyLabel(row.amount) ?? findCurrencyLabel(row.unitPrice)),
    distanceUnit: findDistanceUnit(getUnitSuffix(row.odometer)) ?? row.distanceUnit,
    fuelUnit: findFuelUnit(getUnitSuffix(row.quantity)) ?? row.fuelUnit,
  };
}
