// Hermes has neither Intl.Locale nor Intl.PluralRules, which i18next needs for plurals.
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'es';

export function getLanguage(languageTag: string): Language {
  return languageTag.split('-')[0] === 'es' ? 'es' : 'en';
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: getLanguage(languageTag),
    resources: { en: { translation: en }, es: { translation: es satisfies typeof en } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
