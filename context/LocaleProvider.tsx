import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { createI18n, getTranslationTag } from '@/locales/i18n';
import type { AppServices } from '@/services/appServices';

const LanguageTagContext = createContext<string | null>(null);

interface LocaleProviderProps extends PropsWithChildren {
  services: AppServices;
}

/** Rereads the locale in the foreground, because Android changes it without restarting the app. */
export function LocaleProvider({ services, children }: LocaleProviderProps): ReactNode {
  const { getLocale, systemEvents } = services;
  const [languageTag, setLanguageTag] = useState(() => getLocale().languageTag);
  const [i18n] = useState(() => createI18n(languageTag, getLocale().regionCode));

  useEffect(
    () =>
      systemEvents.subscribeToForeground(() => {
        const { languageTag: currentTag, regionCode } = getLocale();
        if (currentTag === languageTag) return;
        setLanguageTag(currentTag);
        void i18n.changeLanguage(getTranslationTag(currentTag, regionCode));
      }),
    [getLocale, i18n, languageTag, systemEvents],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageTagContext value={languageTag}>{children}</LanguageTagContext>
    </I18nextProvider>
  );
}

/** Returns the phone's BCP 47 language tag, and renders again when it changes. */
export function useLanguageTag(): string {
  return useRequiredContext(LanguageTagContext, 'LocaleProvider');
}
