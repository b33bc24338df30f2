// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as es from './es';
import { IRELAND, UNITED_KINGDOM } from './regions/europe';
import { NORTH_AMERICA, UNITED_STATES } from './regions/northAmerica';
import { ENGLISH_TERMS } from './regions/overlay';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'es';

export function getLanguage(languageTag: string): Language {
  return languageTag.split('-')[0] === 'es' ? 'es' : 'en';
}

const OVERLAYS = {
  'en-CA': NORTH_AMERICA,
  'en-GB': UNITED_KINGDOM,
  'en-IE': IRELAND,
  'en-US': UNITED_STATES,
};

/** Returns the i18next language: the phone's, with the overlay of `countryCode` if it has one. */
export function getTranslationTag(languageTag: string, countryCode: string | null): string {
  const language = getLanguage(languageTag);
  const regionalTag = `${language}-${countryCode}`;
  return regionalTag in OVERLAYS ? regionalTag : language;
}

export function createI18n(languageTag: string, countryCode: string | null = null): i18n {
  const instance = createInstance();
  void instance.init({
    lng: getTranslationTag(languageTag, countryCode),
    fallbackLng: { 'en-US': ['en-CA', 'en'], default: ['en'] },
    // By default, `en` would precede the fallbacks of `en-US`.
    load: 'currentOnly',
    resources: {
      ...OVERLAYS,
      en: { translation: en, terms: ENGLISH_TERMS },
      es: { translation: es satisfies typeof en },
    },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
