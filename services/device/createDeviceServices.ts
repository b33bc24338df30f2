import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { version } from '@/package.json';
import type { AppServices } from '../appServices';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createAndroidIncomingFileSource } from './androidIncomingFiles';
import { createDeviceAttachmentPicker } from './deviceAttachmentPicker';
import { createDeviceDatabaseFile } from './deviceDatabaseFile';
import { createDeviceExternalApps } from './deviceExternalApps';
import { createDeviceFileStore } from './deviceFileStore';
import { deviceHaptics } from './deviceHaptics';
import { createDeviceImageEncoder } from './deviceImageEncoder';
import { getDeviceLocale } from './deviceLocale';
import { deviceLocationSource } from './deviceLocationSource';
import { createDevicePdfPrinter } from './devicePdfPrinter';
import { DevicePdfView } from './DevicePdfView';
import { deviceSystemEvents } from './deviceSystemEvents';
import { excludeFromICloudBackup } from './iCloudBackup';
import { IosDatePicker } from './IosDatePicker';
import { createIosIncomingFileSource } from './iosIncomingFiles';
import { createMinistryFuelPriceSource, MINISTRY_BASE_URL } from './ministryFuelPriceSource';
import { createNotifeeReminderScheduler } from './notifeeReminderScheduler';

/**
 * Call once, at module scope of the entry point: the splash screen and Notifee's background
 * handler must be set up before the first render. `storageName` names the database and the file
 * directory.
 */
export function createDeviceServices(storageName: string): AppServices {
  void SplashScreen.preventAutoHideAsync();
  const fileDirectory = new Directory(Paths.document, storageName);
  const fileStore = createDeviceFileStore(fileDirectory);
  const databaseFile = createDeviceDatabaseFile(`${storageName}.db`, fileStore);
  return {
    appVersion: version,
    getLocale: getDeviceLocale,
    async openDatabase() {
      const client = await databaseFile.openDatabase();
      if (Platform.OS === 'ios') await excludeFromICloudBackup(fileDirectory);
      return client;
    },
    moveDatabase: databaseFile.moveDatabase,
    hideSplashScreen: SplashScreen.hide,
    generateId: randomUUID,
    clock: { getTime: Date.now, startTimer: (callback, delayMs) => setTimeout(callback, delayMs) },
    haptics: deviceHaptics,
    systemEvents: deviceSystemEvents,
    externalApps: createDeviceExternalApps(fileStore),
    fileStore,
    attachmentPicker: createDeviceAttachmentPicker(fileStore),
    incomingFiles:
      Platform.OS === 'ios'
        ? createIosIncomingFileSource(fileStore)
        : createAndroidIncomingFileSource(fileStore),
    imageEncoder: createDeviceImageEncoder(fileStore),
    pdfPrinter: createDevicePdfPrinter(fileStore),
    reminderScheduler: createNotifeeReminderScheduler(fileStore),
    fuelPriceSource: createMinistryFuelPriceSource(MINISTRY_BASE_URL),
    locationSource: deviceLocationSource,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    // The wrapper defers loading react-native-pdf until a PDF is shown.
    PdfView: (props) => createElement(DevicePdfView, props),
  };
}
