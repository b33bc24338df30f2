import currencyData from 'cldr-core/supplemental/currencyData.json';
import englishCurrencies from 'cldr-numbers-full/main/en/currencies.json';
import spanishCurrencies from 'cldr-numbers-full/main/es/currencies.json';
import type { Language } from '@/locales/i18n';
import { capitalizeFirstLetter } from './text';

type CurrencyPeriods = Partial<Record<string, { _from?: string; _to?: string; _tender?: string }>>;

const CURRENCY_NAMES: Record<
  Language,
  Record<string, { displayName?: string; symbol?: string; 'symbol-alt-narrow'?: string }>
> = {
  en: englishCurrencies.main.en.numbers.currencies,
  es: spanishCurrencies.main.es.numbers.currencies,
};

/** Lists the ISO 4217 codes that are legal tender in some region, in alphabetical order. */
export function listCurrencyCodes(): string[] {
  const regions: Record<string, CurrencyPeriods[]> = currencyData.supplemental.currencyData.region;
  const codes = Object.values(regions)
    .flat()
    .flatMap((periods) => Object.entries(periods))
    .filter(([, period]) => !period?._to && period?._tender !== 'false')
    .map(([code]) => code);
  return [...new Set(codes)].sort();
}

export function getCurrencyName(code: string, language: Language): string {
  return capitalizeFirstLetter(CURRENCY_NAMES[language][code]?.displayName ?? code);
}

export function getCurrencySymbol(code: string): string {
  const currency = CURRENCY_NAMES.en[code];
  return currency?.['symbol-alt-narrow'] ?? currency?.symbol ?? code;
}
