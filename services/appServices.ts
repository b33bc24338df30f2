import type { SQLiteDatabase } from 'expo-sqlite';
import type { ComponentType } from 'react';
import type { DeviceLocale } from '@/domain/settings/settings';
import type { AttachmentPicker } from './attachmentPicker';
import type { FileStore } from './fileStore';
import type { FuelPriceSource } from './fuelPriceSource';
import type { ImageEncoder } from './imageEncoder';
import type { IncomingFileSource } from './incomingFiles';
import type { LocationSource } from './locationSource';
import type { DatePickerProps, PdfViewProps } from './nativeViews';
import type { PdfPrinter } from './pdfPrinter';
import type { ReminderScheduler } from './reminderScheduler';
import type { Clock, ExternalApps, Haptics, SystemEvents } from './system';

/** Everything that the app needs from its platform. An entry point passes it to `AppRoot`. */
export interface AppServices {
  appVersion: string;
  getLocale: () => DeviceLocale;
  openDatabase: () => Promise<SQLiteDatabase>;
  /** Closes the database and moves it into the file store. `openDatabase` then creates a new one. */
  moveDatabase: (targetPath: string) => Promise<void>;
  hideSplashScreen: () => void;
  /** Returns a unique ID made of letters, digits and hyphens. */
  generateId: () => string;
  clock: Clock;
  haptics: Haptics;
  systemEvents: SystemEvents;
  externalApps: ExternalApps;
  fileStore: FileStore;
  attachmentPicker: AttachmentPicker;
  incomingFiles: IncomingFileSource;
  imageEncoder: ImageEncoder;
  pdfPrinter: PdfPrinter;
  reminderScheduler: ReminderScheduler;
  fuelPriceSource: FuelPriceSource;
  locationSource: LocationSource;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
