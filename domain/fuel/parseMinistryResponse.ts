import { FUEL_GRADES, type FuelGrade, type FuelStation } from './fuelStation';

type JsonObject = Record<string, unknown>;

/** The first field that holds a price is used. */
const PRICE_FIELDS: Record<FuelGrade, string[]> = {
  petrol95: ['Precio Gasolina 95 E5', 'Precio Gasolina 95 E10'],
  petrol98: ['Precio Gasolina 98 E5', 'Precio Gasolina 98 E10'],
  diesel: ['Precio Gasoleo A'],
  dieselPremium: ['Precio Gasoleo Premium'],
  lpg: ['Precio Gases licuados del petróleo'],
};

const MEMBERS_ONLY_SALE_TYPE = 'R';

/** Includes the Canary Islands, the Balearic Islands, Ceuta and Melilla. */
const SPAIN_BOUNDS = { minLat: 27, maxLat: 44, minLon: -19, maxLon: 5 };

const TRAILING_ARTICLE_PATTERN =
  /([^/\s][^/]*) \((El|La|Los|Las|L'|Els|Les|Es|Sa|Ses|A|O|As|Os)\)/gi;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function readText(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}

/** Parses text with a decimal comma. Returns null when it is empty or not a number. */
function readDecimal(value: unknown): number | null {
  const text = readText(value);
  if (text === '') return null;
  const decimal = Number(text.replace(',', '.'));
  return Number.isFinite(decimal) ? decimal : null;
}

function readPrices(record: JsonObject): FuelStation['prices'] {
  const prices: FuelStation['prices'] = {};
  for (const grade of FUEL_GRADES) {
    for (const field of PRICE_FIELDS[grade]) {
      const price = readDecimal(record[field]);
      if (price !== null && price > 0) prices[grade] ??= price;
    }
  }
  return prices;
}

function isInsideSpain(lat: number, lon: number): boolean {
  const { minLat, maxLat, minLon, maxLon } = SPAIN_BOUNDS;
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}

/** `Rozas de Madrid (Las)` becomes `Las Rozas de Madrid`, in each half of a bilingual name. */
function moveArticleToStart(town: string): string {
  if (!town.includes('(')) return town;
  return town.replace(TRAILING_ARTICLE_PATTERN, (_, name: string, article: string) => {
    const separator = article.endsWith("'") ? '' : ' ';
    return article.charAt(0).toUpperCase() + article.slice(1) + separator + name;
  });
}

function readStation(record: JsonObject): FuelStation {
  const lat = readDecimal(record['Latitud']);
  const lon = readDecimal(record['Longitud (WGS84)']);
  const hasPosition = lat !== null && lon !== null && isInsideSpain(lat, lon);
  return {
    id: readText(record['IDEESS']),
    brand: readText(record['Rótulo']),
    town: moveArticleToStart(readText(record['Municipio'])),
    address: readText(record['Dirección']),
    lat: hasPosition ? lat : null,
    lon: hasPosition ? lon : null,
    openingHours: readText(record['Horario']),
    prices: readPrices(record),
  };
}

/** Returns the stations that sell to the public. Throws when `body` holds no usable price. */
export function parseMinistryResponse(body: string): FuelStation[] {
  // trimStart also removes a byte order mark, which fetch keeps on a phone.
  const response: unknown = JSON.parse(body.trimStart());
  if (!isJsonObject(response)) throw new Error('Fuel price response is not a JSON object');

  const { ResultadoConsulta: result, ListaEESSPrecio: records } = response;
  if (result !== 'OK') {
    throw new Error(`Unexpected ResultadoConsulta: ${JSON.stringify(result)} (expected "OK")`);
  }
  if (!Array.isArray(records)) throw new Error('ListaEESSPrecio is not an array');

  const stations = records
    .filter(isJsonObject)
    .filter((record) => readText(record['Tipo Venta']) !== MEMBERS_ONLY_SALE_TYPE)
    .map(readStation)
    .filter((station) => station.id !== '');
  const hasPrices = stations.some((station) => Object.keys(station.prices).length > 0);
  if (!hasPrices) {
    throw new Error(`ListaEESSPrecio has no usable station (${records.length} records)`);
  }
  return stations;
}
