// Hermes lacks Intl.PluralRules, which i18next needs. The unforced entry point is slow to load.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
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
    fallbackLng: false,
    resources: { en: { translation: en }, es: { translation: es satisfies typeof en } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
