import { parseMinistryResponse } from '@/domain/fuel/parseMinistryResponse';
import type { FuelPriceSource } from '../fuelPriceSource';

export const MINISTRY_BASE_URL =
  'https://energia.serviciosmin.gob.es/ServiciosRestCarburantes/PreciosCarburantes/EstacionesTerrestres/FiltroProvincia/';

const REQUEST_TIMEOUT_MS = 10_000;

/** The timeout covers the response body as well as the headers. */
async function fetchBody(url: string): Promise<string> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      headers: { Accept: 'application/json' },
      // On a phone, fetch sends cookies by default.
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`Fuel price request failed with status ${response.status}`);
    return await response.text();
  } catch (error) {
    // The name of an abort error differs between fetch implementations.
    if (!controller.signal.aborted) throw error;
    throw new Error(`Fuel price request timed out after ${REQUEST_TIMEOUT_MS} ms`);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** `baseUrl` is the URL up to the province ID, with or without the final slash. */
export function createMinistryFuelPriceSource(baseUrl: string): FuelPriceSource {
  const urlPrefix = baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`;
  return {
    async fetchProvince(provinceId) {
      return parseMinistryResponse(await fetchBody(urlPrefix + encodeURIComponent(provinceId)));
    },
  };
}
