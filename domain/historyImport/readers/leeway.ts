import type { JobKey } from '../../schedules/serviceJob';
import {
  CSV_CHARGING_LOCATIONS,
  CSV_ENTRY_TYPES,
  CSV_FIELDS,
  CSV_FUEL_TYPES,
  CSV_HEADERS,
  unescapeFormula,
  type CsvField,
  type CsvLanguage,
} from '../../settings/csvExportFormat';
import { parseJobsCell } from '../../settings/csvJobs';
import { findDistanceUnit, findFuelUnit, parseFlagCell, toKeywordText } from '../cells/keywords';
import { parseQuantityCell } from '../cells/numberCell';
import type { FormatReader, SourceRow } from '../sourceRow';
import { findTable, hasHeaders, readRecordsByHeader, type TableRecord } from './table';

function createHeaderPattern(field: CsvField): RegExp {
  const headers = Object.values(CSV_HEADERS[field]);
  return new RegExp(`^(${headers.map(toKeywordText).join('|')})$`);
}

const HEADERS = Object.fromEntries(
  CSV_FIELDS.map((field) => [field, createHeaderPattern(field)]),
) as Record<CsvField, RegExp>;
const REQUIRED_HEADERS = [
  HEADERS.date,
  HEADERS.typeName,
  HEADERS.amount,
  HEADERS.distanceUnitName,
  HEADERS.quantityUnitName,
];

/** Inverts one of the export's word tables, for both languages. */
function createWordParser<Value extends string>(
  table: Record<Value, Record<CsvLanguage, string>>,
): (text?: string) => Value | undefined {
  const valuesByWord = new Map<string, Value>();
  for (const value in table) {
    for (const word of Object.values(table[value])) valuesByWord.set(toKeywordText(word), value);
  }
  return (text) => (text ? valuesByWord.get(toKeywordText(text)) : undefined);
}

const parseEntryType = createWordParser(CSV_ENTRY_TYPES);
const parseFuelType = createWordParser(CSV_FUEL_TYPES);
const parseChargingLocation = createWordParser(CSV_CHARGING_LOCATIONS);

/** A version 1 file names no jobs, and marks a general service as scheduled. */
function readJobKeys({ jobNames, scheduledService }: TableRecord<CsvField>): JobKey[] {
  if (jobNames) return parseJobsCell(unescapeFormula(jobNames));
  return parseFlagCell(scheduledService) ? ['general'] : [];
}

function toSourceRow({
  fuelName: _carFuelName,
  unitPrice,
  ...record
}: TableRecord<CsvField>): SourceRow {
  const type = parseEntryType(record.typeName);
  const fuel = parseFuelType(record.fillFuelName);
  const fuelUnit = findFuelUnit(record.quantityUnitName);
  const price = type === 'fill' ? parseQuantityCell(unitPrice) : null;
  const isCharge = type === 'fill' && fuelUnit === 'kWh';
  return {
    ...record,
    type,
    // A type that was edited in a spreadsheet is asked about.
    category: type ? undefined : record.typeName,
    carName: unescapeFormula(record.carName),
    note: unescapeFormula(record.note),
    distanceUnit: findDistanceUnit(record.distanceUnitName),
    fuel: fuel === 'hybrid' ? undefined : fuel,
    fuelUnit,
    isFullTank: parseFlagCell(record.fullTank),
    exactFields: {
      chargingLocation: (isCharge && parseChargingLocation(record.chargingLocationName)) || null,
      unitPrice: price !== null && price > 0 ? price : null,
      jobKeys: type === 'service' ? readJobKeys(record) : [],
    },
  };
}

export const leewayReader: FormatReader = {
  format: 'leeway',
  matchesFormat: (rows) => hasHeaders(rows, REQUIRED_HEADERS),
  readHistory(csvRows) {
    const records = readRecordsByHeader(findTable(csvRows, REQUIRED_HEADERS), HEADERS);
    const fuelNamesByCar = new Map(records.map(({ carName, fuelName }) => [carName, fuelName]));
    return {
      rows: records.map(toSourceRow),
      vehicles: Array.from(fuelNamesByCar, ([carName, fuelName]) => ({
        name: unescapeFormula(carName),
        fuelType: parseFuelType(fuelName),
      })),
    };
  },
};
