import type { FuelType } from '../../cars/car';
import { normalizeSearchText } from '../../searchText';
import type { DistanceUnit } from '../../units';
import type { SourceFuelUnit } from '../sourceRow';

/** Patterns in English, Spanish and German for `toKeywordText` output. The first match wins. */
export type KeywordTable<Value> = [Value, RegExp][];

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

const FUEL_TYPE_KEYWORDS: KeywordTable<FuelType> = [
  ['diesel', /diesel|gasoleo|gasoil/],
  ['lpg', /\b(lpg|glp|autogas)\b/],
  ['hybrid', /hybrid|hibrido/],
  ['electric', /ele[ck]?tri|strom|\b(charging|laden)\b/],
  ['petrol', /petrol|gasolin|benzin/],
];

const FLAG_KEYWORDS: KeywordTable<boolean> = [
  [true, /^(1|1 0+|x|y|yes|t|true|s|si|verdadero|j|ja|wahr)$/],
  [false, /^(|0|0 0+|n|no|false|falso|nein|falsch)$/],
];

const FILL_LEVEL_KEYWORDS: KeywordTable<'full' | 'partial'> = [
  ['full', /^(full|lleno|completo|voll)/],
  ['partial', /^(part|parcial|teil)/],
];

/** Returns lower-case words without diacritics or punctuation: `Odo (km)` gives `odo km`. */
export function toKeywordText(text: string): string {
  // Most cells are ASCII, which needs no slow Unicode normalization.
  const isAscii = /^[ -~]*$/.test(text);
  const foldedText = isAscii ? text.toLowerCase() : normalizeSearchText(text.normalize('NFKC'));
  return foldedText.replace(/[\s!-/:-@[-`{-~]+/g, ' ').trim();
}

export function createKeywordFinder<Value>(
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
export const findFuelType = createKeywordFinder(FUEL_TYPE_KEYWORDS);
export const findFillLevel = createKeywordFinder(FILL_LEVEL_KEYWORDS);
export const parseFlagCell = createKeywordFinder(FLAG_KEYWORDS);

/** Returns the unit that a fuel implies, such as kWh for `Electricity`. */
export function findUnitOfFuel(fuelName: string | undefined): SourceFuelUnit | undefined {
  return findFuelType(fuelName) === 'electric' ? 'kWh' : findFuelUnit(fuelName);
}
