import type { CalendarDate } from '../calendarDate';
import { inferCurrency } from './cells/currencyCell';
import { findFillLevel } from './cells/keywords';
import {
  detectDecimalSeparator,
  findAmbiguousSeparator,
  hasNonZeroDigit,
  isNegativeCell,
} from './cells/numberCell';
import { createDateParser, type DateParser } from './dateOrder';
import type { DecimalSeparator, ImportDefaults } from './importOptions';
import type { ParsedHistory } from './parsedHistory';
import { ANSWER_OPTIONS, type Answer, type Questionnaire } from './questions';
import { createTypeResolver, type TypeResolver } from './rowType';
import type { SourceRow } from './sourceRow';

/** Up to this share of the amounts, negative ones are taken for refunds. */
const MAX_REFUND_SHARE = 0.25;

export interface ParseSettings {
  questionnaire: Questionnaire;
  defaults: ImportDefaults;
  /** Rows after this date are skipped. Without it no date counts as future. */
  today?: CalendarDate;
}

/** What is decided over all rows, and the issues that reading each of them adds. */
export interface FileContext
  extends ParseSettings, Pick<ParsedHistory, 'skippedRows' | 'rowWarnings'> {
  parseDate: DateParser;
  resolveType: TypeResolver;
  /** Decides an amount or unit price such as `1.234`. */
  moneySeparator: DecimalSeparator;
  /** Undefined unless the odometer column has decimals, so that `47,671` is a whole number. */
  odometerSeparator: DecimalSeparator | undefined;
  /** An amount with the other sign is income. */
  costSign: 1 | -1;
  /** The proposal for an amount without a currency. */
  unlabelledCurrency: string;
  /** The level that no value of the full-tank column names. It is proposed for an empty cell. */
  unnamedFillLevel: Answer<'fillLevel'> | undefined;
  hasSeveralFuelNames: boolean;
}

/** An amount is settled only by other money: a sheet can have `12.5` litres for `Rp150.000`. */
function decideMoneySeparator(rows: SourceRow[], settings: ParseSettings): DecimalSeparator {
  const texts = rows.map((row) => (hasNonZeroDigit(row.amount) ? row.amount : row.unitPrice) ?? '');
  const samples = texts.filter(findAmbiguousSeparator);
  if (samples.length === 0) return settings.defaults.decimalSeparator;
  const unitPrices = rows.map(({ unitPrice }) => unitPrice);
  const separator = detectDecimalSeparator(texts) ?? detectDecimalSeparator(unitPrices);
  if (separator) return separator;

  const hasAmbiguousAmount = rows.some(({ amount }) => findAmbiguousSeparator(amount));
  const quantities = hasAmbiguousAmount ? '' : rows.map(({ quantity }) => quantity).join(' ');
  const proposal = ANSWER_OPTIONS.decimalSeparator.find((mark) => quantities.includes(mark));
  const { answer } = settings.questionnaire.askQuestion('decimalSeparator', { samples, proposal });
  return answer ?? settings.defaults.decimalSeparator;
}

function decideCostSign(rows: SourceRow[], questionnaire: Questionnaire): 1 | -1 {
  const amounts = rows.map(({ amount = '' }) => amount).filter(hasNonZeroDigit);
  const samples = amounts.filter(isNegativeCell);
  if (samples.length === 0) return 1;
  const areRefunds = samples.length <= amounts.length * MAX_REFUND_SHARE;
  const mixedProposal = areRefunds ? 'positive' : null;
  const proposal = samples.length === amounts.length ? 'negative' : mixedProposal;
  const { answer } = questionnaire.askQuestion('costSign', { samples, proposal });
  return answer === 'negative' ? -1 : 1;
}

/** A currency that most rows name covers the others. A rarer one marks the rows from abroad. */
function proposeCurrency(rows: SourceRow[], defaultCurrency: string): string {
  const label = rows.find(({ currency }) => currency)?.currency;
  const isPrevalent = rows.filter(({ currency }) => currency === label).length > rows.length / 2;
  return (label && isPrevalent && inferCurrency(label, defaultCurrency)) || defaultCurrency;
}

export function createFileContext(sourceRows: SourceRow[], settings: ParseSettings): FileContext {
  const dateTexts = sourceRows.map(({ date = '', skipReason }) => (skipReason ? '' : date));
  const parseDate = createDateParser(dateTexts, settings);
  const rows = sourceRows.filter(({ date = '', skipReason }) => !skipReason && parseDate(date));
  const listValues = (field: 'fullTank' | 'fuelName'): string[] =>
    [...new Set(rows.map((row) => row[field] ?? ''))].filter(Boolean);
  const fillLevels = listValues('fullTank').map(findFillLevel);
  return {
    ...settings,
    skippedRows: [],
    rowWarnings: [],
    parseDate,
    resolveType: createTypeResolver(rows, settings.questionnaire),
    moneySeparator: decideMoneySeparator(rows, settings),
    odometerSeparator: detectDecimalSeparator(rows.map(({ odometer }) => odometer)),
    costSign: decideCostSign(rows, settings.questionnaire),
    unlabelledCurrency: proposeCurrency(rows, settings.defaults.currency),
    unnamedFillLevel: ANSWER_OPTIONS.fillLevel.find((level) => !fillLevels.includes(level)),
    hasSeveralFuelNames: listValues('fuelName').length > 1,
  };
}
