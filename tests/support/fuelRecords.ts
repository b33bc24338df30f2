import type { FuelStation } from '@/domain/fuel/fuelStation';
import type { StationOffer } from '@/domain/fuel/stationOffer';

const UNSOLD_FUEL_NAMES = [
  'Adblue',
  'Amoniaco',
  'Biodiesel',
  'Bioetanol',
  'Biogas Natural Comprimido',
  'Biogas Natural Licuado',
  'Diésel Renovable',
  'Gas Natural Comprimido',
  'Gas Natural Licuado',
  'Gases licuados del petróleo',
  'Gasoleo B',
  'Gasoleo Premium',
  'Gasolina 95 E10',
  'Gasolina 95 E25',
  'Gasolina 95 E5 Premium',
  'Gasolina 95 E85',
  'Gasolina 98 E10',
  'Gasolina 98 E5',
  'Gasolina Renovable',
  'Hidrogeno',
  'Metanol',
];

/** An invented station with every field of the Ministry's response. */
export function createMinistryRecord(overrides: Record<string, unknown> = {}): object {
  return {
    'C.P.': '28801',
    Dirección: 'CALLE MAYOR, 1',
    Horario: 'L-D: 24H',
    Latitud: '40,480000',
    Localidad: 'ALCALA DE HENARES',
    'Longitud (WGS84)': '-3,360000',
    Margen: 'D',
    Municipio: 'Alcalá de Henares',
    ...Object.fromEntries(UNSOLD_FUEL_NAMES.map((name) => [`Precio ${name}`, ''])),
    'Precio Gasoleo A': '1,489',
    'Precio Gasolina 95 E5': '1,579',
    Provincia: 'MADRID',
    Remisión: 'OM',
    Rótulo: 'REPSOL',
    'Tipo Venta': 'P',
    '% BioEtanol': '0,0',
    '% Éster metílico': '0,0',
    IDEESS: '4521',
    IDMunicipio: '4280',
    IDProvincia: '28',
    IDCCAA: '13',
    ...overrides,
  };
}

export function createMinistryBody(records: unknown[], overrides: object = {}): string {
  return JSON.stringify({
    Fecha: '08/01/2027 9:32:00',
    ListaEESSPrecio: records,
    Nota: '',
    ResultadoConsulta: 'OK',
    ...overrides,
  });
}

export function createTestStation(overrides: Partial<FuelStation> = {}): FuelStation {
  return {
    id: '1',
    brand: 'GALP',
    town: 'Meco',
    address: 'CALLE REAL, 2',
    lat: 40,
    lon: -3,
    openingHours: 'L-D: 24H',
    prices: { diesel: 1.5 },
    ...overrides,
  };
}

export function createTestOffer({
  price = 1.5,
  distanceKm = null,
  isOutlier = false,
  ...stationOverrides
}: Partial<Omit<StationOffer, 'station'> & FuelStation> = {}): StationOffer {
  return { station: createTestStation(stationOverrides), price, distanceKm, isOutlier };
}
