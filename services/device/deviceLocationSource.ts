import * as Location from 'expo-location';
import type { Position } from '@/domain/fuel/fuelStation';
import type { LocationSource } from '../locationSource';

const POSITION_TIMEOUT_MS = 8_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;
const MAX_PRECISE_ACCURACY_METERS = 500;

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

async function readPosition(): Promise<Position | null> {
  if (!(await hasPermission())) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    isApproximate: (coords.accuracy ?? Infinity) > MAX_PRECISE_ACCURACY_METERS,
  };
}

export const deviceLocationSource: LocationSource = {
  hasPermission,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  // `getCurrentPositionAsync` has no timeout, and rejects when location is switched off.
  getPosition: () =>
    new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      void readPosition()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timeout));
    }),
};
