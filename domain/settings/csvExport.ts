import Papa from 'papaparse';
import type { Car } from '../cars/car';
import {
  CSV_CHARGING_LOCATIONS,
  CSV_ENTRY_TYPES,
  CSV_FIELDS,
  CSV_FUEL_TYPES,
  CSV_HEADERS,
  CSV_NO,
  CSV_YES,
  FORMULA_PATTERN,
  type CsvField,
  type CsvLanguage,
} from './csvExportFormat';
import { formatJobsCell } from './csvJobs';
import type { Entry } from '../entries/entry';
import { toCarNameKey } from '../historyImport/carNameKey';
import type { DecimalSeparator } from '../historyImport/importOptions';

interface CsvLocale {
  language: CsvLanguage;
  decimalSeparator: DecimalSeparator;
}

/** Numbers the cars that share a name, because the name is all that separates them in the file. */
function assignUniqueNames(cars: Car[]): Car[] {
  const usedNames = new Set<string>();
  return cars.map((car) => {
    let { name } = car;
    for (let suffix = 2; usedNames.has(toCarNameKey(name)); suffix += 1) {
      name = `${car.name} (${suffix})`;
    }
    usedNames.add(toCarNameKey(name));
    return { ...car, name };
  });
}

function formatCells(entry: Entry, car: Car, { language, decimalSeparator }: CsvLocale): string[] {
  const formatFlag = (isSet: boolean): string => (isSet ? CSV_YES : CSV_NO)[language];
  const formatDecimal = (value: number | string | null): string =>
    String(value ?? '').replace('.', decimalSeparator);
  const { amountCents, fuel, chargingLocation } = entry;
  const isFill = entry.type === 'fill';
  const cells: Record<CsvField, string> = {
    date: entry.date,
    carName: car.name,
    typeName: CSV_ENTRY_TYPES[entry.type][language],
    amount: amountCents === null ? '' : formatDecimal((amountCents / 100).toFixed(2)),
    currency: entry.currency,
    odometer: String(entry.odometer ?? ''),
    distanceUnitName: car.unit,
    quantity: formatDecimal(entry.quantity),
    quantityUnitName: entry.quantityUnit ?? '',
    fullTank: isFill ? formatFlag(entry.fullTank) : '',
    missedPreviousFill: isFill ? formatFlag(entry.missedPreviousFill) : '',
    scheduledService: entry.type === 'service' ? formatFlag(entry.jobKeys.length > 0) : '',
    fuelName: CSV_FUEL_TYPES[car.fuelType][language],
    note: entry.note ?? '',
    fillFuelName: fuel ? CSV_FUEL_TYPES[fuel][language] : '',
    chargingLocationName: chargingLocation
      ? CSV_CHARGING_LOCATIONS[chargingLocation][language]
      : '',
    unitPrice: formatDecimal(entry.unitPrice),
    jobNames: formatJobsCell(entry.jobKeys, language),
  };
  return CSV_FIELDS.map((field) => cells[field]);
}

/**
 * Returns CSV text as a spreadsheet in `locale` expects it: with a byte order mark, and with
 * semicolons where the comma is the decimal separator. `cars` must include every entry's car.
 */
export function formatEntriesCsv(entries: Entry[], cars: Car[], locale: CsvLocale): string {
  const carsById = new Map(assignUniqueNames(cars).map((car) => [car.id, car]));
  const headers = CSV_FIELDS.map((field) => CSV_HEADERS[field][locale.language]);
  const rows = entries.map((entry) => {
    const car = carsById.get(entry.carId);
    if (!car) throw new Error(`No car with carId: ${entry.carId}`);
    return formatCells(entry, car, locale);
  });
  const text = Papa.unparse([headers, ...rows], {
    delimiter: locale.decimalSeparator === ',' ? ';' : ',',
    // A spreadsheet in another locale splits at the other delimiter.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
