import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import type { DeviceLocale } from '@/domain/settings';
import { getLanguage } from '@/locales/i18n';
import type { FileStore } from '../fileStore';
import type { Destination, ExternalApps, Haptics, SystemEvents } from '../system';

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

function playHaptic(type: NotificationFeedbackType): void {
  // Every haptic accompanies a visible message, so its failure needs no report.
  notificationAsync(type).catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  playSuccess: () => playHaptic(NotificationFeedbackType.Success),
  playError: () => playHaptic(NotificationFeedbackType.Error),
};

export const deviceSystemEvents: SystemEvents = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  subscribeToBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

function buildDirectionsUrl({ lat, lon, address }: Destination): string {
  const query = lat === null || lon === null ? encodeURIComponent(address) : `${lat},${lon}`;
  return Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

export function createDeviceExternalApps(fileStore: FileStore): ExternalApps {
  return {
    openSystemSettings: () => Linking.openSettings(),
    openDirections: (destination) => Linking.openURL(buildDirectionsUrl(destination)),
    shareFile: (path, mimeType) => shareAsync(fileStore.getUri(path), { mimeType }),
  };
}
