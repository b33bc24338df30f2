import type { FuelType } from '../cars/car';
import type { ChargingLocation, EntryType } from '../entries/entry';

export type CsvLanguage = 'en' | 'es';
type Translations = Record<CsvLanguage, string>;

// These words are part of the file format, so they must not change with the interface strings.

/** In column order. */
export const CSV_HEADERS = {
  date: { en: 'Date', es: 'Fecha' },
  carName: { en: 'Car', es: 'Coche' },
  typeName: { en: 'Type', es: 'Tipo' },
  amount: { en: 'Amount', es: 'Importe' },
  currency: { en: 'Currency', es: 'Moneda' },
  odometer: { en: 'Odometer', es: 'Kilometraje' },
  distanceUnitName: { en: 'Distance unit', es: 'Unidad de distancia' },
  quantity: { en: 'Quantity', es: 'Cantidad' },
  quantityUnitName: { en: 'Quantity unit', es: 'Unidad de cantidad' },
  fullTank: { en: 'Full tank', es: 'Depósito lleno' },
  missedPreviousFill: { en: 'Missed previous fill', es: 'Falta el repostaje anterior' },
  scheduledService: { en: 'Scheduled service', es: 'Revisión programada' },
  fuelName: { en: 'Car fuel', es: 'Combustible del coche' },
  note: { en: 'Note', es: 'Nota' },
  fillFuelName: { en: 'Fill fuel', es: 'Combustible repostado' },
  chargingLocationName: { en: 'Charged at', es: 'Lugar de carga' },
  unitPrice: { en: 'Unit price', es: 'Precio unitario' },
  jobNames: { en: 'Service jobs', es: 'Tareas de mantenimiento' },
} satisfies Record<string, Translations>;

export type CsvField = keyof typeof CSV_HEADERS;
export const CSV_FIELDS = Object.keys(CSV_HEADERS) as CsvField[];

export const CSV_ENTRY_TYPES: Record<EntryType, Translations> = {
  fill: { en: 'Fill', es: 'Repostaje' },
  service: { en: 'Service', es: 'Taller' },
  insurance: { en: 'Insurance', es: 'Seguro' },
  tax: { en: 'Tax', es: 'Impuesto' },
  toll: { en: 'Toll', es: 'Peaje' },
  parking: { en: 'Parking', es: 'Aparcamiento' },
  payment: { en: 'Payment', es: 'Cuota' },
  other: { en: 'Other', es: 'Otro' },
};

export const CSV_FUEL_TYPES: Record<FuelType, Translations> = {
  petrol: { en: 'Petrol', es: 'Gasolina' },
  diesel: { en: 'Diesel', es: 'Diésel' },
  electric: { en: 'Electric', es: 'Eléctrico' },
  hybrid: { en: 'Hybrid', es: 'Híbrido' },
  lpg: { en: 'LPG', es: 'GLP' },
};

export const CSV_CHARGING_LOCATIONS: Record<ChargingLocation, Translations> = {
  home: { en: 'Home', es: 'Casa' },
  public: { en: 'Public', es: 'Público' },
};

export const CSV_YES: Translations = { en: 'Yes', es: 'Sí' };
export const CSV_NO: Translations = { en: 'No', es: 'No' };

/**
 * Text that is exported behind an apostrophe, so that a spreadsheet does not evaluate it. Leading
 * apostrophes match too, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text = ''): string {
  return FORMULA_PATTERN.test(text) ? text.replace(/^'/, '') : text;
}
