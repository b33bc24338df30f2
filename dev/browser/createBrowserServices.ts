import initSqlJs from 'sql.js';
import sqlJsUri from 'sql.js/dist/sql-wasm-browser.wasm';
import { createAppContext } from '@/operations/appContext';
import type { AppServices } from '@/services/appServices';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSqlJsClient } from '../fakes/sqlJsClient';
import { seedScenario } from '../scenarios/seedScenario';
import { BrowserDatePicker } from './BrowserDatePicker';

export async function createBrowserServices(parameters: URLSearchParams): Promise<AppServices> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsUri });
  const services = createFakeServices({
    client: createSqlJsClient(new sqlJs.Database()),
    now: parameters.get('now') ?? new Date().toISOString(),
    locale: { languageTag: navigator.language, regionCode: 'ES', currencyCode: 'EUR' },
  });
  const entryCount = Number(parameters.get('entries')) || undefined;
  await seedScenario(
    await createAppContext(services),
    parameters.get('scenario') ?? 'empty',
    entryCount,
  );
  return { ...services, DatePicker: BrowserDatePicker };
}
