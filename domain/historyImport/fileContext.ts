import type { CalendarDate } from '../calendarDate';
import { inferCurrency } from './cells/currencyCell';
import { findFillLevel } from './cells/keywords';
import {
  detectDecimalSeparator,
  findAmbiguousSeparator,
  isBlankCell,
  parseNumberCell,
} from './cells/numberCell';
import { createDateParser, type DateParser } from './dateOrder';
import type { DecimalSeparator, ImportDefaults } from './importOptions';
import { SAMPLE_COUNT, type Answer, type Questionnaire } from './questions';
import { createTypeResolver, type TypeResolver } from './rowType';
import type { SourceRow } from './sourceRow';

/** Up to this share of the amounts, negative ones are taken for refunds. */
const MAX_REFUND_SHARE = 0.25;

/** What is decided over all rows, before any one of them is read. */
export interface FileContext {
  questionnaire: Questionnaire;
  defaults: ImportDefaults;
  /** Later rows are skipped. */
  today: CalendarDate | undefined;
  parseDate: DateParser;
  resolveType: TypeResolver;
  /** Decides an amount or unit price such as `1.234`. */
  moneySeparator: DecimalSeparator;
  /** Undefined unless the odometer column has decimals, so that `47,671` is a whole number. */
  odometerSeparator: DecimalSeparator | undefined;
  /** The sign of a cost. An amount with the other sign is income. */
  costSign: Answer<'costSign'>;
  /** The proposal for an amount without a currency. */
  unlabelledCurrency: string;
  /** The level that no value of the full-tank column names. It is proposed for an empty cell. */
  unnamedFillLevel: Answer<'fillLevel'> | undefined;
  hasSeveralFuelNames: boolean;
}

/** An amount is settled only by other money: a sheet can have `12.5` litres for `Rp150.000`. */
function decideMoneySeparator(
  rows: SourceRow[],
  questionnaire: Questionnaire,
): DecimalSeparator | null {
  const moneyTexts = rows.map(({ amount = '', unitPrice = '' }) =>
    isBlankCell(amount) ? unitPrice : amount,
  );
  const ambiguousTexts = moneyTexts.filter(findAmbiguousSeparator);
  if (ambiguousTexts.length === 0) return null;
  const moneySeparator =
    detectDecimalSeparator(moneyTexts) ??
    detectDecimalSeparator(rows.map(({ unitPrice }) => unitPrice));
  if (moneySeparator) return moneySeparator;

  const quantities = rows.map(({ quantity }) => quantity);
  const quantitySeparator =
    detectDecimalSeparator(quantities) ?? quantities.map(findAmbiguousSeparator).find(Boolean);
  const hasAmbiguousAmount = rows.some(({ amount }) => findAmbiguousSeparator(amount));
  return questionnaire.askQuestion('decimalSeparator', '', () => ({
    samples: ambiguousTexts.slice(0, SAMPLE_COUNT),
    proposal: hasAmbiguousAmount ? null : (quantitySeparator ?? null),
  })).answer;
}

function decideCostSign(
  rows: SourceRow[],
  questionnaire: Questionnaire,
): Answer<'costSign'> | null {
  const amounts = rows.map(({ amount = '' }) => amount).filter((text) => parseNumberCell(text));
  const negativeAmounts = amounts.filter((text) => (parseNumberCell(text) ?? 0) < 0);
  if (negativeAmounts.length === 0) return 'positive';
  const negativeShare = negativeAmounts.length / amounts.length;
  const mixedProposal = negativeShare <= MAX_REFUND_SHARE ? 'positive' : null;
  return questionnaire.askQuestion('costSign', '', () => ({
    samples: negativeAmounts.slice(0, SAMPLE_COUNT),
    proposal: negativeShare === 1 ? 'negative' : mixedProposal,
  })).answer;
}

/** A currency that most rows name covers the others. A rarer one marks the rows from abroad. */
function proposeCurrency(rows: SourceRow[], defaultCurrency: string): string {
  const label = rows.find(({ currency }) => currency)?.currency;
  const isPrevalent = rows.filter(({ currency }) => currency === label).length > rows.length / 2;
  return (label && isPrevalent && inferCurrency(label, defaultCurrency)) || defaultCurrency;
}

/** Where only full fills are marked, an empty cell is a partial one, and the other way round. */
function findUnnamedFillLevel(rows: SourceRow[]): Answer<'fillLevel'> | undefined {
  const texts = new Set(rows.map(({ fullTank = '' }) => fullTank));
  const levels = [...texts].filter(Boolean).map(findFillLevel);
  if (!levels.includes('full')) return 'full';
  return levels.includes('partial') ? undefined : 'partial';
}

export function createFileContext(
  sourceRows: SourceRow[],
  questionnaire: Questionnaire,
  defaults: ImportDefaults,
  today: CalendarDate | undefined,
): FileContext {
  const dateTexts = sourceRows.map(({ date = '', skipReason }) => (skipReason ? '' : date));
  const parseDate = createDateParser(dateTexts, defaults.dateOrder, questionnaire);
  const rows = sourceRows.filter(({ date = '', skipReason }) => !skipReason && parseDate(date));
  return {
    questionnaire,
    defaults,
    today,
    parseDate,
    resolveType: createTypeResolver(rows, questionnaire),
    moneySeparator: decideMoneySeparator(rows, questionnaire) ?? defaults.decimalSeparator,
    odometerSeparator: detectDecimalSeparator(rows.map(({ odometer }) => odometer)),
    costSign: decideCostSign(rows, questionnaire) ?? 'positive',
    unlabelledCurrency: proposeCurrency(rows, defaults.currency),
    unnamedFillLevel: findUnnamedFillLevel(rows),
    hasSeveralFuelNames: new Set(rows.map(({ fuelName }) => fuelName).filter(Boolean)).size > 1,
  };
}
