import initSqlJs, { type Database } from 'sql.js';
import type { DeviceLocale } from '@/domain/settings/settings';
import { version } from '@/package.json';
import type { AppServices } from '@/services/appServices';
import { createFakeAttachmentPicker, type FakeAttachmentPicker } from './fakeAttachmentPicker';
import { createFakeFuelPriceSource, type FakeFuelPriceSource } from './fakeFuelPriceSource';
import { createFakeIncomingFileSource, type FakeIncomingFileSource } from './fakeIncomingFiles';
import { createFakeLocationSource, type FakeLocationSource } from './fakeLocationSource';
import { createFakePdfPrinter } from './fakePdfPrinter';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fakeReminderScheduler';
import {
  createFakeClock,
  createFakeExternalApps,
  createFakeSystemEvents,
  type FakeClock,
  type FakeExternalApps,
  type FakeSystemEvents,
} from './fakeSystem';
import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createSqlJsClient } from './sqlJsClient';

export interface FakeServices extends AppServices {
  clock: FakeClock;
  systemEvents: FakeSystemEvents;
  externalApps: FakeExternalApps;
  fileStore: MemoryFileStore;
  attachmentPicker: FakeAttachmentPicker;
  incomingFiles: FakeIncomingFileSource;
  reminderScheduler: FakeReminderScheduler;
  fuelPriceSource: FakeFuelPriceSource;
  locationSource: FakeLocationSource;
}

interface FakeServiceOptions {
  sqlJsDatabase: Database;
  /** An ISO 8601 instant. */
  now: string;
  locale: DeviceLocale;
}

export function createFakeServices({
  sqlJsDatabase,
  now,
  locale,
}: FakeServiceOptions): FakeServices {
  const clock = createFakeClock(now);
  const fileStore = createMemoryFileStore();
  let database = sqlJsDatabase;
  return {
    appVersion: version,
    getLocale: () => locale,
    clock,
    fileStore,
    openDatabase: async () => createSqlJsClient(database),
    async moveDatabase(targetPath) {
      await fileStore.writeBytes(targetPath, database.export());
      database = new (await initSqlJs()).Database();
    },
    hideSplashScreen: () => {},
    generateId: () => crypto.randomUUID(),
    haptics: { playSuccess: () => {}, playError: () => {} },
    systemEvents: createFakeSystemEvents(),
    externalApps: createFakeExternalApps(),
    attachmentPicker: createFakeAttachmentPicker(fileStore),
    incomingFiles: createFakeIncomingFileSource(fileStore),
    imageEncoder: {
      encodeJpeg: (sourcePath, targetPath) => fileStore.copyFile(sourcePath, targetPath),
    },
    pdfPrinter: createFakePdfPrinter(fileStore),
    reminderScheduler: createFakeReminderScheduler(clock),
    fuelPriceSource: createFakeFuelPriceSource(),
    locationSource: createFakeLocationSource(),
    // A caller that renders replaces these, so that Node scripts need not load React Native.
    DatePicker: () => null,
    PdfView: () => null,
  };
}
