import * as Location from 'expo-location';
import { deviceLocationSource } from './deviceLocationSource';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);

function createLocation(latitude: number, accuracy: number | null = 20): Location.LocationObject {
  return { coords: { latitude, longitude: -3.7, accuracy } } as Location.LocationObject;
}

function createPermission(granted: boolean): Location.LocationPermissionResponse {
  return { granted } as Location.LocationPermissionResponse;
}

beforeEach(() => {
  jest.useFakeTimers();
  location.getForegroundPermissionsAsync.mockResolvedValue(createPermission(true));
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(createLocation(40.4));
});

it.each([true, false])('reads the permission, granted: %s, without a prompt', async (granted) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(createPermission(granted));
  expect(await deviceLocationSource.hasPermission()).toBe(granted);
});

it('returns the current position', async () => {
  expect(await deviceLocationSource.getPosition()).toEqual({
    lat: 40.4,
    lon: -3.7,
    isApproximate: false,
  });
});

it('prefers a recent last known position', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(createLocation(41));
  expect(await deviceLocationSource.getPosition()).toMatchObject({ lat: 41 });
});

it.each([2000, null])('marks an accuracy of %s as approximate', async (accuracy) => {
  location.getCurrentPositionAsync.mockResolvedValue(createLocation(40.4, accuracy));
  expect(await deviceLocationSource.getPosition()).toMatchObject({ isApproximate: true });
});

it("disables Android's location settings prompt", async () => {
  await deviceLocationSource.getPosition();
  expect(location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    mayShowUserSettingsDialog: false,
  });
});

it('returns null when access is denied', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(createPermission(false));
  expect(await deviceLocationSource.getPosition()).toBeNull();
});

it('returns null when location is switched off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await deviceLocationSource.getPosition()).toBeNull();
});

it('returns null after an 8 second timeout', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = deviceLocationSource.getPosition();
  await jest.advanceTimersByTimeAsync(8_000);
  expect(await position).toBeNull();
});
