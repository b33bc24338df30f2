import { findFillLevel, findFuel, findFuelUnit, parseFlagCell } from './cells/keywords';
import { findTypeWord } from './cells/typeWords';
import type { FileContext } from './fileContext';
import type { FuelUnit } from './importOptions';
import type { Answer } from './questions';
import type { SourceRow } from './sourceRow';

export function decideFuel(row: SourceRow, context: FileContext): Answer<'fuel'> {
  const { fuel, fuelName, category, headers } = row;
  if (fuel || !fuelName) return fuel ?? findFuel(category) ?? 'carFuel';
  let proposal: Answer<'fuel'> | undefined = findFuel(fuelName);
  if (!proposal && (findTypeWord(fuelName)?.type ?? 'fill') !== 'fill') proposal = 'notFuel';
  if (!context.hasSeveralFuelNames) proposal ??= 'carFuel';
  return context.questionnaire.askValue('fuel', fuelName, headers?.fuelName, proposal) ?? 'carFuel';
}

export function decideFuelUnit(
  row: SourceRow,
  fuel: Answer<'fuel'>,
  context: FileContext,
): FuelUnit | 'unsupported' {
  if (fuel === 'electric') return 'kWh';
  const unit = findFuelUnit(row.fuelName) ?? row.fuelUnit;
  const proposal = unit === 'gal' ? context.defaults.gallonUnit : context.defaults.fuelUnit;
  return unit && unit !== 'gal' ? unit : context.questionnaire.askOption('fuelUnit', proposal);
}

/** A fill is full when the file has no column for it. */
export function decideFullTank(row: SourceRow, context: FileContext): boolean {
  const field = row.fullTank === undefined ? 'partialFill' : 'fullTank';
  const text = row[field];
  if (row.isFullTank !== undefined || text === undefined) return row.isFullTank ?? true;
  // `F` is full beside `P`, and false beside `T`.
  let level = /^f?$/i.test(text) ? context.unnamedFillLevel : findFillLevel(text);
  const isPartial = field === 'partialFill' ? parseFlagCell(text) : undefined;
  if (isPartial !== undefined) level = isPartial ? 'partial' : 'full';
  return context.questionnaire.askValue('fillLevel', text, row.headers?.[field], level) === 'full';
}
