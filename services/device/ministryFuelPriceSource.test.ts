import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { selectFuelStationCache, upsertFuelStationCache } from '@/database/fuelStationCache';
import { updateSettings } from '@/database/settings';
import type { AppContext } from '@/operations/appContext';
import { refreshFuelPrices } from '@/operations/fuel/refreshFuelPrices';
import {
  createMinistryBody,
  createMinistryRecord,
  createTestStation,
} from '@/tests/support/fuelRecords';
import { createTestContext } from '@/tests/support/testContext';
import { createMinistryFuelPriceSource } from './ministryFuelPriceSource';

type ResponseHandler = (response: ServerResponse) => void;

const RECORDS = [createMinistryRecord()];
const VALID_BODY = createMinistryBody(RECORDS);
const EXISTING_CACHE = { provinceId: '28', fetchedAt: 1_000, stations: [createTestStation()] };

let server: Server;
let requests: IncomingMessage[];

/** Starts a loopback server. Resolves to its base URL. */
async function startServer(handleResponse: ResponseHandler): Promise<string> {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    handleResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/FiltroProvincia/`;
}

function respondWith(body: string, status = 200): ResponseHandler {
  return (response) => response.writeHead(status).end(body);
}

async function createContextWithCache(baseUrl: string): Promise<AppContext> {
  const context = await createTestContext();
  updateSettings(context.database, { countryCode: 'ES', provinceId: '28' });
  upsertFuelStationCache(context.database, EXISTING_CACHE);
  return { ...context, fuelPriceSource: createMinistryFuelPriceSource(baseUrl) };
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
});

describe('request', () => {
  let baseUrl: string;
  beforeEach(async () => {
    baseUrl = await startServer(respondWith(VALID_BODY));
  });

  it('is one GET whose URL ends with the province ID', async () => {
    await createMinistryFuelPriceSource(baseUrl).fetchProvince('08');

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /FiltroProvincia/08',
    ]);
  });

  it('adds the slash that baseUrl lacks', async () => {
    await createMinistryFuelPriceSource(baseUrl.slice(0, -1)).fetchProvince('28');

    expect(requests[0]?.url).toBe('/FiltroProvincia/28');
  });

  it('accepts JSON', async () => {
    await createMinistryFuelPriceSource(baseUrl).fetchProvince('28');

    expect(requests[0]?.headers.accept).toBe('application/json');
  });

  it('has no cookies, body or other header', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await createMinistryFuelPriceSource(baseUrl).fetchProvince('28');

    const { signal: _signal, ...options } = fetchSpy.mock.calls[0]?.[1] ?? {};
    expect(options).toEqual({ headers: { Accept: 'application/json' }, credentials: 'omit' });
  });
});

describe('valid response', () => {
  it.each([
    ['plain JSON', VALID_BODY],
    ['JSON with a byte order mark', `\uFEFF${VALID_BODY}`],
  ])('resolves to the stations of %s', async (_name, body) => {
    const source = createMinistryFuelPriceSource(await startServer(respondWith(body)));

    expect(await source.fetchProvince('28')).toMatchObject([
      { id: '4521', town: 'Alcalá de Henares' },
    ]);
  });
});

describe('failure', () => {
  it.each<[string, ResponseHandler, string]>([
    ['"OK" with an empty list', respondWith(createMinistryBody([])), 'no usable station'],
    [
      'a null result',
      respondWith(createMinistryBody(RECORDS, { ResultadoConsulta: null })),
      'ResultadoConsulta: null',
    ],
    [
      'an absent result',
      respondWith(createMinistryBody(RECORDS, { ResultadoConsulta: undefined })),
      'ResultadoConsulta: undefined',
    ],
    ['status 503', respondWith(VALID_BODY, 503), 'status 503'],
    ['status 404 with HTML', respondWith('<html>Not found</html>', 404), 'status 404'],
    ['XML', respondWith('<?xml version="1.0"?><PreciosEESSTerrestres/>'), 'JSON'],
    ['truncated JSON', respondWith(VALID_BODY.slice(0, 200)), 'JSON'],
    ['a connection reset', (response) => response.socket?.resetAndDestroy(), 'fetch failed'],
  ])('rejects %s and keeps the cache', async (_name, handleResponse, expectedMessage) => {
    const context = await createContextWithCache(await startServer(handleResponse));

    await expect(refreshFuelPrices(context, '28')).rejects.toThrow(expectedMessage);

    expect(selectFuelStationCache(context.database, '28')).toEqual(EXISTING_CACHE);
  });
});

describe('timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  it('rejects after 10 s without headers and keeps the cache', async () => {
    const context = await createContextWithCache(await startServer(() => {}));

    const result = refreshFuelPrices(context, '28');
    await once(server, 'request');
    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toThrow('timed out after 10000 ms');
    expect(selectFuelStationCache(context.database, '28')).toEqual(EXISTING_CACHE);
  });

  it('rejects after 10 s with an incomplete body and keeps the cache', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const context = await createContextWithCache(
      await startServer((response) => response.write('{')),
    );

    const result = refreshFuelPrices(context, '28');
    // fetch resolves when the headers have arrived.
    await fetchSpy.mock.results[0]?.value;
    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toThrow('timed out after 10000 ms');
    expect(selectFuelStationCache(context.database, '28')).toEqual(EXISTING_CACHE);
  });

  it('accepts a response after 9.999 s', async () => {
    const baseUrl = await startServer((response) => {
      jest.advanceTimersByTime(9_999);
      response.end(VALID_BODY);
    });

    expect(await createMinistryFuelPriceSource(baseUrl).fetchProvince('28')).toHaveLength(1);
  });
});
