import { CURRENCY_NAMES, CURRENCY_SYMBOLS, NARROW_CURRENCY_SYMBOLS } from '@/domain/currencyTable';
import type { Language } from '@/locales/i18n';
import { capitalizeFirstLetter } from './text';

/** Lists the ISO 4217 codes that are legal tender in some region, in alphabetical order. */
export function listCurrencyCodes(): string[] {
  return Object.keys(CURRENCY_NAMES.en).sort();
}

export function getCurrencyName(code: string, language: Language): string {
  return capitalizeFirstLetter(CURRENCY_NAMES[language][code] ?? code);
}

export function getCurrencySymbol(code: string): string {
  return NARROW_CURRENCY_SYMBOLS[code] ?? CURRENCY_SYMBOLS[code] ?? code;
}
