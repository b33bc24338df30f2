import { createAppContext } from '@/operations/appContext';
import { version } from '@/package.json';
import type { AppServices } from '@/services/appServices';
import { createFakeFuelPriceSource } from '../fakes/fakeFuelPriceSource';
import { createFakeLocationSource } from '../fakes/fakeLocationSource';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { SCENARIO_NAMES, seedScenario } from '../scenarios/seedScenario';
import { openBlobStorage } from './blobStorage';
import { createBrowserAttachmentPicker } from './browserAttachmentPicker';
import { openBrowserDatabase } from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserImageEncoder } from './browserImageEncoder';
import { BrowserPdfView } from './BrowserPdfView';
import {
  browserSystemEvents,
  createBrowserClock,
  createBrowserExternalApps,
  getBrowserLocale,
} from './browserSystem';

/** Throws on an unknown name, before the stored data is cleared. */
function parseScenarioName(parameters: URLSearchParams): string | null {
  const name = parameters.get('scenario');
  if (name === null || SCENARIO_NAMES.includes(name)) return name;
  throw new Error(`Unknown scenario: ${name} (expected one of ${SCENARIO_NAMES.join(', ')})`);
}

export async function createBrowserServices(parameters: URLSearchParams): Promise<AppServices> {
  const scenarioName = parseScenarioName(parameters);
  const clock = createBrowserClock(parameters.get('now'));

  const fuelPriceSource = createFakeFuelPriceSource();
  const network = parameters.get('network');
  if (network === 'offline' || network === 'slow') fuelPriceSource.network = network;

  const reminderScheduler = createFakeReminderScheduler(clock);
  const locationSource = createFakeLocationSource();
  const isPermissionDenied = parameters.get('permissions') === 'denied';
  if (isPermissionDenied) {
    reminderScheduler.permission = 'denied';
    locationSource.isPermissionDenied = true;
  }

  const databaseStorage = await openBlobStorage('leeway-database', scenarioName !== null);
  const fileStorage = await openBlobStorage('leeway-files', scenarioName !== null);
  const client = await openBrowserDatabase(databaseStorage, parameters.get('database'));
  const fileStore = createBrowserFileStore(fileStorage);

  const services: AppServices = {
    appVersion: version,
    locale: getBrowserLocale(),
    openDatabase: async () => client,
    hideSplashScreen: () => {},
    generateId: () => crypto.randomUUID(),
    clock,
    haptics: { playSuccess: () => {}, playError: () => {} },
    systemEvents: browserSystemEvents,
    externalApps: createBrowserExternalApps(fileStore),
    fileStore,
    attachmentPicker: createBrowserAttachmentPicker(fileStore, isPermissionDenied),
    imageEncoder: createBrowserImageEncoder(fileStore),
    reminderScheduler,
    fuelPriceSource,
    locationSource,
    DatePicker: BrowserDatePicker,
    PdfView: BrowserPdfView,
  };
  if (scenarioName !== null && !parameters.has('database')) {
    const entryCount = Number(parameters.get('entries')) || undefined;
    await seedScenario(await createAppContext(services), scenarioName, entryCount);
  }
  return services;
}
