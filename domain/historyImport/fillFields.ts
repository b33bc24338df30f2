import { MAX_QUANTITY } from '../limits';
import { LITRES_PER_UK_GALLON, LITRES_PER_US_GALLON } from '../units';
import { findFillLevel, findFuel, findFuelUnit, parseFlagCell } from './cells/keywords';
import { isBlankCell, parseQuantityCell } from './cells/numberCell';
import { findTypeWord } from './cells/typeWords';
import type { FileContext } from './fileContext';
import type { FuelUnit } from './importOptions';
import type { Answer } from './questions';
import { rejectCell, type FieldResult } from './rowFields';
import type { SourceRow } from './sourceRow';

const STORED_QUANTITY_PER_UNIT: Record<FuelUnit, number> = {
  L: 1,
  kWh: 1,
  usGal: LITRES_PER_US_GALLON,
  ukGal: LITRES_PER_UK_GALLON,
};

type QuantityCellUnit = FuelUnit | 'unsupported';

function proposeFuel(
  name: string,
  { hasSeveralFuelNames }: FileContext,
): Answer<'fuel'> | undefined {
  const isOtherProduct = (findTypeWord(name)?.type ?? 'fill') !== 'fill';
  return (
    findFuel(name) ??
    (isOtherProduct ? 'notFuel' : undefined) ??
    (hasSeveralFuelNames ? undefined : 'carFuel')
  );
}

export function readFuel(row: SourceRow, context: FileContext): Answer<'fuel'> {
  const { fuel, fuelName, category, headers } = row;
  if (fuel || !fuelName) return fuel ?? findFuel(category) ?? 'carFuel';
  const answer = context.questionnaire.askAboutValue('fuel', fuelName, headers?.fuelName, (name) =>
    proposeFuel(name, context),
  );
  return answer ?? 'carFuel';
}

export function readFuelUnit(
  row: SourceRow,
  { questionnaire, defaults }: FileContext,
): QuantityCellUnit {
  const unit = findFuelUnit(row.fuelName) ?? row.fuelUnit;
  if (unit && unit !== 'gal') return unit;
  const proposal = unit ? defaults.gallonUnit : defaults.fuelUnit;
  return questionnaire.askQuestion('fuelUnit', '', () => ({ proposal })).answer ?? proposal;
}

/** Returns litres or kWh. */
export function readQuantity(row: SourceRow, unit: QuantityCellUnit): FieldResult<number> {
  const typedQuantity = parseQuantityCell(row.quantity);
  if (isBlankCell(row.quantity) || typedQuantity === 0) return { value: null };
  if (unit === 'unsupported') return rejectCell(row, 'unsupportedUnit', row.quantity);
  const quantity = (typedQuantity ?? 0) * STORED_QUANTITY_PER_UNIT[unit];
  return quantity > 0 && quantity <= MAX_QUANTITY
    ? { value: quantity }
    : rejectCell(row, 'invalidQuantity', row.quantity);
}

/** In a column of partial fills, `yes` and `no` mean the opposite. */
function proposeLevelOfPartialCell(text: string): Answer<'fillLevel'> | undefined {
  const isPartial = parseFlagCell(text);
  if (isPartial === undefined) return findFillLevel(text);
  return isPartial ? 'partial' : 'full';
}

/** A fill is full when the file has no column for it. */
export function readFullTank(
  { isFullTank, fullTank, partialFill, headers }: SourceRow,
  { questionnaire, unnamedFillLevel }: FileContext,
): boolean {
  const text = fullTank ?? partialFill;
  if (isFullTank !== undefined || text === undefined) return isFullTank ?? true;
  const level = questionnaire.askAboutValue(
    'fillLevel',
    text,
    headers?.fullTank ?? headers?.partialFill,
    () => {
      if (fullTank === undefined) return proposeLevelOfPartialCell(text);
      // `F` is full beside `P`, and false beside `T`.
      return /^f?$/i.test(text) ? unnamedFillLevel : findFillLevel(text);
    },
  );
  return level === 'full';
}
