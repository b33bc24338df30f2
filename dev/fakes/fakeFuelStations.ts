import type { FuelStation } from '@/domain/fuel/fuelStation';

type StationRow = [
  brand: string,
  town: string,
  address: string,
  lat: number | null,
  lon: number | null,
  openingHours: string,
  prices: FuelStation['prices'],
];

const ALCALA = 'Alcalá de Henares';
const TORREJON = 'Torrejón de Ardoz';

const ALL_DAY = 'L-D: 24H';
const DAYTIME = 'L-D: 06:00-22:00';
const PAST_MIDNIGHT = 'L-D: 06:00-02:00';
const SPLIT_SHIFT = 'L-V: 10:00-14:00 y 16:00-20:00; S: 10:00-14:00';
const MONDAY_ONLY = 'L: 24H';

// prettier-ignore
const STATION_ROWS: StationRow[] = [
  ['BALLENOIL', ALCALA, 'CALLE DE LOS TINTOREROS, 12', 40.4901, -3.3546, ALL_DAY, { petrol95: 1.389, diesel: 1.329 }],
  ['PLENERGY', TORREJON, 'AVENIDA DE LOS HANGARES, 40', 40.4668, -3.4419, ALL_DAY, { petrol95: 1.395, diesel: 1.319 }],
  ['ALCAMPO', ALCALA, 'CARRETERA A-2 KM. 33,5', 40.4952, -3.3415, DAYTIME, { petrol95: 1.409, diesel: 1.345, petrol98: 1.539, dieselPremium: 1.415 }],
  ['PETROPRIX', 'Meco', 'CAMINO DE LAS ERAS, 3', 40.5418, -3.3345, ALL_DAY, { petrol95: 1.419, diesel: 1.339 }],
  ['GALP', ALCALA, 'PASEO DE LOS IMPRESORES, 58', 40.4869, -3.3709, PAST_MIDNIGHT, { petrol95: 1.509, diesel: 1.449, petrol98: 1.659, dieselPremium: 1.529 }],
  ['MOEVE', 'Camarma de Esteruelas', 'CARRETERA M-119 KM. 4,2', 40.5368, -3.3776, SPLIT_SHIFT, { petrol95: 1.549, diesel: 1.479, petrol98: 1.695, dieselPremium: 1.559 }],
  ['REPSOL', ALCALA, 'AVENIDA DE LAS CIGÜEÑAS, 21', 40.4786, -3.3601, ALL_DAY, { petrol95: 1.579, diesel: 1.509, petrol98: 1.729, dieselPremium: 1.599, lpg: 0.949 }],
  ['BP LA DEHESILLA', ALCALA, 'RONDA DE LOS ALFAREROS, 7', 40.5031, -3.3802, DAYTIME, { petrol95: 1.585, diesel: 1.515, petrol98: 1.735, dieselPremium: 1.609 }],
  ['SHELL', 'Villalbilla', 'CARRETERA M-204 KM. 2', 40.4461, -3.3322, MONDAY_ONLY, { petrol95: 1.589, diesel: 1.519, petrol98: 1.749, lpg: 0.965 }],
  ['REPSOL', TORREJON, 'CALLE DE LA FUNDICION, 90', 40.4587, -3.4631, DAYTIME, { petrol95: 1.599, diesel: 1.525, petrol98: 1.745, dieselPremium: 1.615, lpg: 0.939 }],
  ['(SIN RÓTULO)', 'Loeches', 'CAMINO DEL YESAR, S/N', 40.3852, -3.4128, SPLIT_SHIFT, { petrol95: 1.429, diesel: 1.355 }],
  ['GASOLEOS EL PARAMO, S.L.', 'Campo Real', 'POLIGONO LAS TINAJAS, 5', 40.3391, -3.3835, DAYTIME, { petrol95: 1, diesel: 1.399 }],
  ['PLENERGY', 'Coslada', 'AVENIDA DEL APEADERO, 16', 40.4297, -3.5472, ALL_DAY, { petrol95: 1.385, diesel: 1.315 }],
  ['CARREFOUR', 'San Fernando de Henares', 'CALLE DE LOS BATANES, 2', 40.4452, -3.5038, DAYTIME, { petrol95: 1.479, diesel: 1.419, petrol98: 1.619, dieselPremium: 1.489 }],
  ['COOPERATIVA AGRARIA Y DE TRANSPORTISTAS NUESTRA SEÑORA DE LA VEGA DEL JARAMA', 'Fuente el Saz de Jarama', 'CARRETERA DE ALGETE A TALAMANCA, MARGEN DERECHO KM. 14,300', 40.6311, -3.5104, SPLIT_SHIFT, { petrol95: 1.399, diesel: 1.309 }],
  ['Q8', 'Arganda del Rey', 'AUTOVIA A-3 KM. 24', 40.3102, -3.4671, ALL_DAY, { petrol95: 1.519, diesel: 1.455, petrol98: 1.665 }],
  ['MOEVE', 'Rivas-Vaciamadrid', 'AVENIDA DE LOS CANTILES, 33', 40.3528, -3.5341, PAST_MIDNIGHT, { petrol95: 1.569, diesel: 1.499, dieselPremium: 1.579, lpg: 0.929 }],
  ['REPSOL', 'Madrid', 'CALLE DEL TRANVIA, 204', 40.4391, -3.6402, ALL_DAY, { petrol95: 1.629, diesel: 1.559, petrol98: 1.779, dieselPremium: 1.649, lpg: 0.975 }],
  ['BP LAS COCHERAS', 'Madrid', 'PASEO DE LAS COCHERAS, 71', 40.3985, -3.6934, ALL_DAY, { petrol95: 1.615, diesel: 1.545, petrol98: 1.765, dieselPremium: 1.635 }],
  ['AVIA', 'Madrid', 'CALLE DE LA HARINERA, 9', null, null, DAYTIME, { petrol95: 1.535, diesel: 1.465 }],
  ['PETROPRIX', 'Getafe', 'CALLE DE LOS TORNEROS, 18', 40.3012, -3.7195, ALL_DAY, { petrol95: 1.369, diesel: 1.305 }],
  ['BALLENOIL', 'Móstoles', 'AVENIDA DE LOS VIVEROS, 6', 40.3224, -3.8651, ALL_DAY, { petrol95: 1.359, diesel: 1.299 }],
  ['SHELL', 'Las Rozas de Madrid', 'AUTOVIA A-6 KM. 20,4', 40.5053, -3.8802, ALL_DAY, { petrol95: 1.639, diesel: 1.569, petrol98: 1.799, dieselPremium: 1.669 }],
  ['GALP', 'Aranjuez', 'PASEO DE LAS FALUAS, 45', 40.0311, -3.6025, DAYTIME, { petrol95: 1.529, diesel: 1.459, petrol98: 1.675 }],
];

/** Invented stations around Alcalá de Henares, including the irregular cases of the real data. */
export const FAKE_FUEL_STATIONS: FuelStation[] = STATION_ROWS.map(
  ([brand, town, address, lat, lon, openingHours, prices], index) => ({
    id: String(index + 1),
    brand,
    town,
    address,
    lat,
    lon,
    openingHours,
    prices,
  }),
);
