import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/domain/settings/settings';
import { getLanguage } from '@/locales/i18n';

/** The language is the user's first one that the app has, such as Spanish after Catalan. */
export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [firstLocale] = locales;
  const translatedLocale = locales.find(
    ({ languageTag, languageCode }) => getLanguage(languageTag) === languageCode,
  );
  return {
    languageTag: (translatedLocale ?? firstLocale).languageTag,
    regionCode: firstLocale.regionCode,
    currencyCode: firstLocale.currencyCode,
  };
}
