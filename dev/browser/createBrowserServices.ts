import { createAppContext } from '@/operations/appContext';
import { version } from '@/package.json';
import type { AppServices } from '@/services/appServices';
import { createFakeFuelPriceSource } from '../fakes/fakeFuelPriceSource';
import { createFakeLocationSource } from '../fakes/fakeLocationSource';
import { createFakePdfPrinter } from '../fakes/fakePdfPrinter';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { PRESS_STALE_REMINDER_EVENT } from '../previewEvents';
import { assertScenarioName, seedScenario } from '../scenarios/seedScenario';
import { seedSnapshot } from '../scenarios/seedSnapshot';
import { openBlobStorage } from './blobStorage';
import { createBrowserAttachmentPicker } from './browserAttachmentPicker';
import { createBrowserDatabase } from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserImageEncoder } from './browserImageEncoder';
import { createBrowserIncomingFileSource } from './browserIncomingFiles';
import { BrowserPdfView } from './BrowserPdfView';
import {
  browserSystemEvents,
  createBrowserClock,
  createBrowserExternalApps,
  getBrowserLocale,
} from './browserSystem';

function CrashingPdfView(): never {
  throw new Error('Injected render error: pdfView=crash');
}

export async function createBrowserServices(parameters: URLSearchParams): Promise<AppServices> {
  const scenarioName = parameters.get('scenario');
  // An unknown name must throw before the stored data is cleared.
  if (scenarioName !== null) assertScenarioName(scenarioName);
  const clock = createBrowserClock(parameters.get('now'));

  const fuelPriceSource = createFakeFuelPriceSource();
  const network = parameters.get('network');
  if (network === 'offline' || network === 'slow') fuelPriceSource.network = network;

  const reminderScheduler = createFakeReminderScheduler(clock);
  window.addEventListener(PRESS_STALE_REMINDER_EVENT, () =>
    reminderScheduler.emitPress('document:deleted-document-id:7'),
  );
  const locationSource = createFakeLocationSource();
  const isPermissionDenied = parameters.get('permissions') === 'denied';
  if (isPermissionDenied) {
    reminderScheduler.permission = 'denied';
    locationSource.isPermissionDenied = true;
  }

  const databaseStorage = await openBlobStorage('leeway-database', scenarioName !== null);
  const fileStorage = await openBlobStorage('leeway-files', scenarioName !== null);
  const fileStore = createBrowserFileStore(fileStorage);
  const { injectFault, ...databaseServices } = await createBrowserDatabase(
    databaseStorage,
    fileStore,
  );

  const services: AppServices = {
    appVersion: version,
    getLocale: getBrowserLocale,
    ...databaseServices,
    hideSplashScreen: () => {},
    generateId: () => crypto.randomUUID(),
    clock,
    haptics: { playSuccess: () => {}, playError: () => {} },
    systemEvents: browserSystemEvents,
    externalApps: createBrowserExternalApps(fileStore),
    fileStore,
    attachmentPicker: createBrowserAttachmentPicker(fileStore, {
      isPermissionDenied,
      hasPendingPhoto: parameters.get('photo') === 'pending',
    }),
    incomingFiles: createBrowserIncomingFileSource(fileStore),
    imageEncoder: createBrowserImageEncoder(fileStore),
    pdfPrinter: createFakePdfPrinter(fileStore),
    reminderScheduler,
    fuelPriceSource,
    locationSource,
    DatePicker: BrowserDatePicker,
    PdfView: parameters.get('pdfView') === 'crash' ? CrashingPdfView : BrowserPdfView,
  };
  if (scenarioName !== null) {
    const entryCount = Number(parameters.get('entries')) || undefined;
    await seedScenario(await createAppContext(services), scenarioName, entryCount);
  }
  const snapshotState = parameters.get('snapshot');
  if (snapshotState !== null) await seedSnapshot(await createAppContext(services), snapshotState);
  await injectFault(parameters.get('database'));
  return services;
}
