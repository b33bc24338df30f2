import englishTerritories from 'cldr-localenames-full/main/en/territories.json';
import spanishTerritories from 'cldr-localenames-full/main/es/territories.json';
import type { Language } from '@/locales/i18n';
import type { SelectOption } from './selectOption';

const TERRITORY_NAMES: Record<Language, Record<string, string>> = {
  en: englishTerritories.main.en.localeDisplayNames.territories,
  es: spanishTerritories.main.es.localeDisplayNames.territories,
};

/** CLDR's codes for groups of countries, for placeholders, and for parts of Spain (EA and IC). */
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ', 'EA', 'IC'];

/** Lists every country by its two-letter code, in the alphabetical order of its name. */
export function listCountryOptions(language: Language): SelectOption<string>[] {
  const collator = new Intl.Collator(language);
  return Object.entries(TERRITORY_NAMES[language])
    .filter(([code]) => /^[A-Z]{2}$/.test(code) && !NON_COUNTRY_CODES.includes(code))
    .map(([code, name]) => ({ value: code, label: name }))
    .sort((first, second) => collator.compare(first.label, second.label));
}
