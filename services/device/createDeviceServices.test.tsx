import { getLocales, type Locale } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { AppServices } from '../appServices';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-sharing');
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  defaultDatabaseDirectory: '/mock/document/SQLite',
}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('react-native-pdf', () => () => null);

let services: AppServices;

beforeEach(() => {
  jest.clearAllMocks();
  services = createDeviceServices('leeway');
});

describe('launch', () => {
  const blobUtil = jest.mocked(BlobUtil.ios);

  it('keeps the splash screen visible', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  it('names the database after storageName', async () => {
    await services.openDatabase();
    expect(openDatabaseAsync).toHaveBeenCalledWith('leeway.db');
  });

  it('excludes both directories from iCloud by plain path, on iOS only', async () => {
    await services.openDatabase();
    expect(blobUtil.excludeFromBackupKey.mock.calls.flat()).toEqual(
      Platform.select({ ios: ['/mock/document/leeway', '/mock/document/SQLite'], android: [] }),
    );
  });

  it('opens the database when the iCloud exclusion fails', async () => {
    blobUtil.excludeFromBackupKey.mockRejectedValueOnce(new Error('EUNSPECIFIED'));
    await expect(services.openDatabase()).resolves.toBeDefined();
  });
});

describe('locale', () => {
  const CATALAN = {
    languageTag: 'ca-ES',
    languageCode: 'ca',
    regionCode: 'ES',
    currencyCode: 'EUR',
  } as Locale;
  const SPANISH = { ...CATALAN, languageTag: 'es-ES', languageCode: 'es' };

  it('uses the first locale when none is translated', () => {
    jest.mocked(getLocales).mockReturnValue([CATALAN]);
    expect(services.getLocale()).toEqual({
      languageTag: 'ca-ES',
      regionCode: 'ES',
      currencyCode: 'EUR',
    });
  });

  it('prefers a later language that is translated', () => {
    jest.mocked(getLocales).mockReturnValue([CATALAN, SPANISH]);
    expect(services.getLocale().languageTag).toBe('es-ES');
  });
});

describe('system events', () => {
  it.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ] as const)('reports the %s state as %i foreground events', (state, expectedCount) => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    services.systemEvents.subscribeToForeground(listener);
    addListener.mock.lastCall?.[1](state);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('consumes a back press', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    services.systemEvents.subscribeToBackPress(jest.fn());
    const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;
    expect(handleBackPress()).toBe(true);
  });
});

describe('external apps', () => {
  const openUrl = jest.spyOn(Linking, 'openURL');

  it('opens directions to a position', async () => {
    await services.externalApps.openDirections({ lat: 40.48, lon: -3.36, address: 'Calle Mayor' });
    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=40.48,-3.36',
        android: 'geo:0,0?q=40.48,-3.36',
      }),
    );
  });

  it('encodes the address of a destination without a position', async () => {
    await services.externalApps.openDirections({ lat: null, lon: null, address: 'A&B #1, Ávila' });
    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=A%26B%20%231%2C%20%C3%81vila$/));
  });

  it('opens the dialer with a tel link', async () => {
    await services.externalApps.openDialer('+34900123456');
    expect(openUrl).toHaveBeenCalledWith('tel:+34900123456');
  });

  it('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await services.externalApps.shareText('Plate: 0000 AAA');
    expect(share).toHaveBeenCalledWith({ message: 'Plate: 0000 AAA' });
  });

  it('shares a stored file by its absolute URI', async () => {
    await services.externalApps.shareFile('exports/backup.zip', 'application/zip');
    expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/leeway/exports/backup.zip', {
      mimeType: 'application/zip',
    });
  });
});
