import type { FillFuel } from '../../entries/entry';
import { normalizeSearchText } from '../../searchText';
import type { DistanceUnit } from '../../units';
import type { SourceFuelUnit } from '../sourceRow';

/** Patterns in English, Spanish and German for `toKeywordText` output. The first match wins. */
type KeywordTable<Value> = [Value, RegExp][];

const DISTANCE_UNIT_KEYWORDS: KeywordTable<DistanceUnit> = [
  ['km', /\b(kms?|kilomet\w+)\b/],
  ['mi', /\b(mi|miles?|millas?|meilen)\b/],
];

const FUEL_UNIT_KEYWORDS: KeywordTable<SourceFuelUnit> = [
  ['kWh', /\bkwh\b/],
  ['ukGal', /\b(uk|imp\w*) gal|\bgal\w* (uk|imp)/],
  ['usGal', /\bus gal|\bgal\w* us\b/],
  ['gal', /\b(gals?|gallons?|galon(es)?|gallonen)\b/],
  ['L', /\b(l|lts?|ltrs?|lit(re|er|ro)s?)\b/],
  ['unsupported', /\b(kg|m3|cng|gnc|gnv|erdgas)\b/],
];

const FUEL_KEYWORDS: KeywordTable<FillFuel> = [
  ['diesel', /diesel|gasoleo|gas ?oil|gazole/],
  ['lpg', /\b(lpg|glp|gpl|autogas)\b/],
  ['electric', /ele[ck]?tri|strom|\b(charge|charging|laden|kwh)\b/],
  ['petrol', /petrol|gasolin|benz[iy]n|unleaded|sin plomo|\b(e5|e10|e85|95|98)\b/],
  ['petrol', /^(gas )?(regular|midgrade|super( plus)?)$|^gas premium$/],
];

const FLAG_KEYWORDS: KeywordTable<boolean> = [
  [true, /^(1|1 0+|x|y|yes|t|true|s|si|verdadero|j|ja|wahr|oui|sim|✓|✔)$/],
  [false, /^(|0|0 0+|n|no|false|falso|nein|falsch|non|nao)$/],
];

const FILL_LEVEL_KEYWORDS: KeywordTable<'full' | 'partial'> = [
  ['full', /^(full|lleno|completo|voll|plein)/],
  ['partial', /^(p$|part$|part fill|partial|partiel|parcial|teil)/],
];

/** Returns lower-case words without diacritics or punctuation: `Odo (km)` gives `odo km`. */
export function toKeywordText(text: string): string {
  // Most cells are ASCII, which needs no slow Unicode normalization.
  const isAscii = /^[ -~]*$/.test(text);
  const foldedText = isAscii ? text.toLowerCase() : normalizeSearchText(text.normalize('NFKC'));
  return foldedText.replace(/[\s!-/:-@[-`{-~]+/g, ' ').trim();
}

function createKeywordFinder<Value>(
  table: KeywordTable<Value>,
): (text?: string) => Value | undefined {
  return (text) => {
    if (text === undefined) return undefined;
    const keywordText = toKeywordText(text);
    return table.find(([, pattern]) => pattern.test(keywordText))?.[0];
  };
}

export const findDistanceUnit = createKeywordFinder(DISTANCE_UNIT_KEYWORDS);
export const findFuelUnit = createKeywordFinder(FUEL_UNIT_KEYWORDS);
export const findFuel = createKeywordFinder(FUEL_KEYWORDS);
export const findFillLevelWord = createKeywordFinder(FILL_LEVEL_KEYWORDS);
const findFlagWord = createKeywordFinder(FLAG_KEYWORDS);

export function parseFlagCell(text?: string): boolean | undefined {
  // A fast path, because other apps write several of these digits in every row.
  if (text === '0') return false;
  if (text === '1') return true;
  return findFlagWord(text);
}

/** Reads a cell of a full-tank column, which holds a flag or a word such as `Partial`. */
export function findFillLevel(text: string): 'full' | 'partial' | undefined {
  const isFull = parseFlagCell(text);
  if (isFull === undefined) return findFillLevelWord(text);
  return isFull ? 'full' : 'partial';
}
