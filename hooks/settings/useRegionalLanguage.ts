import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageTag } from '@/context/LocaleProvider';
import { getTranslationTag } from '@/locales/i18n';
import { useSettings } from './useSettings';

/** Makes English follow the country in Settings. `LocaleProvider` knows only the phone's region. */
export function useRegionalLanguage(): void {
  const { i18n } = useTranslation();
  const languageTag = useLanguageTag();
  const translationTag = getTranslationTag(languageTag, useSettings().countryCode);
  const currentTag = i18n.language;
  useLayoutEffect(() => {
    if (currentTag !== translationTag) void i18n.changeLanguage(translationTag);
  }, [currentTag, i18n, translationTag]);
}
