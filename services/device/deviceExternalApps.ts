import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import type { FileStore } from '../fileStore';
import type { Destination, ExternalApps } from '../system';

function buildDirectionsUrl({ lat, lon, address }: Destination): string {
  const query = lat === null || lon === null ? encodeURIComponent(address) : `${lat},${lon}`;
  return Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

export function createDeviceExternalApps(fileStore: FileStore): ExternalApps {
  return {
    openSystemSettings: () => Linking.openSettings(),
    openDirections: (destination) => Linking.openURL(buildDirectionsUrl(destination)),
    openDialer: (digits) => Linking.openURL(`tel:${digits}`),
    async shareText(message) {
      await Share.share({ message });
    },
    shareFile: (path, mimeType) => shareAsync(fileStore.getUri(path), { mimeType }),
  };
}
