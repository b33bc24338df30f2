import { createMinistryBody, createMinistryRecord } from '@/tests/support/fuelRecords';
import type { FuelStation } from './fuelStation';
import { parseMinistryResponse } from './parseMinistryResponse';

function parseStation(overrides: Record<string, unknown>): FuelStation | undefined {
  return parseMinistryResponse(createMinistryBody([createMinistryRecord(overrides)]))[0];
}

it('reduces a record to a station', () => {
  expect(parseStation({})).toStrictEqual({
    id: '4521',
    brand: 'REPSOL',
    town: 'Alcalá de Henares',
    address: 'CALLE MAYOR, 1',
    lat: 40.48,
    lon: -3.36,
    openingHours: 'L-D: 24H',
    prices: { diesel: 1.489, petrol95: 1.579 },
  });
});

it('ignores a byte order mark', () => {
  const body = `\uFEFF${createMinistryBody([createMinistryRecord()])}`;

  expect(parseMinistryResponse(body)).toHaveLength(1);
});

it('trims the brand', () => {
  expect(parseStation({ Rótulo: ' MOEVE ' })?.brand).toBe('MOEVE');
});

it.each([
  ['Precio Gasolina 98 E5', 'petrol98'],
  ['Precio Gasolina 98 E10', 'petrol98'],
  ['Precio Gasoleo Premium', 'dieselPremium'],
  ['Precio Gases licuados del petróleo', 'lpg'],
] as const)('reads %s as %s', (field, grade) => {
  expect(parseStation({ [field]: '1,234' })?.prices[grade]).toBe(1.234);
});

it('prefers the E5 price to the E10 price', () => {
  expect(parseStation({ 'Precio Gasolina 95 E10': '1,499' })?.prices.petrol95).toBe(1.579);
});

it('uses the E10 price when E5 is not sold', () => {
  const station = parseStation({ 'Precio Gasolina 95 E5': '', 'Precio Gasolina 95 E10': '1,499' });

  expect(station?.prices.petrol95).toBe(1.499);
});

it('does not read agricultural diesel as diesel', () => {
  const station = parseStation({ 'Precio Gasoleo A': '', 'Precio Gasoleo B': '1,099' });

  expect(station?.prices).toStrictEqual({ petrol95: 1.579 });
});

it.each(['', ' ', '0,000', '-1,5', 'N/D', null, undefined])('omits the price %p', (price) => {
  expect(parseStation({ 'Precio Gasoleo A': price })?.prices).toStrictEqual({ petrol95: 1.579 });
});

it.each([
  ['Rozas de Madrid (Las)', 'Las Rozas de Madrid'],
  ["Hospitalet de Llobregat (L')", "L'Hospitalet de Llobregat"],
  ['Porriño (O)', 'O Porriño'],
  ['Campello (el)', 'El Campello'],
  ['Villajoyosa/Vila Joiosa (la)', 'Villajoyosa/La Vila Joiosa'],
  ['Noáin (Valle de Elorz)/Noain (Elortzibar)', 'Noáin (Valle de Elorz)/Noain (Elortzibar)'],
])('reads the town %s as %s', (municipality, expectedTown) => {
  expect(parseStation({ Municipio: municipality })?.town).toBe(expectedTown);
});

it.each([
  ['zero', '0,000000', '0,000000'],
  ['swapped', '-8,600000', '42,000000'],
  ['incomplete', '40,480000', ''],
])('discards a position that is %s', (_name, latitude, longitude) => {
  const station = parseStation({ Latitud: latitude, 'Longitud (WGS84)': longitude });

  expect(station).toMatchObject({ lat: null, lon: null });
});

it('keeps a position on El Hierro', () => {
  const station = parseStation({ Latitud: '27,750000', 'Longitud (WGS84)': '-18,010000' });

  expect(station).toMatchObject({ lat: 27.75, lon: -18.01 });
});

it.each([
  ['sells only to members', createMinistryRecord({ IDEESS: '2', 'Tipo Venta': 'R' })],
  ['has no ID', createMinistryRecord({ IDEESS: undefined })],
  ['is null', null],
])('drops a record that %s', (_name, record) => {
  const stations = parseMinistryResponse(createMinistryBody([record, createMinistryRecord()]));

  expect(stations.map(({ id }) => id)).toEqual(['4521']);
});

it.each([
  ['null', 'Fuel price response is not a JSON object'],
  ['{"ResultadoConsulta":"OK"}', 'ListaEESSPrecio is not an array'],
  ['{"ResultadoConsulta":"OK","ListaEESSPrecio":[{"IDEESS":"1"}]}', 'no usable station'],
])('throws on the body %s', (body, expectedMessage) => {
  expect(() => parseMinistryResponse(body)).toThrow(expectedMessage);
});
