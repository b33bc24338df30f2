import {
  CSV_CHARGING_LOCATIONS,
  CSV_ENTRY_TYPES,
  CSV_FUEL_TYPES,
  CSV_HEADERS,
  unescapeFormula,
  type CsvField,
} from '../../settings/csvExportFormat';
import { parseJobsCell } from '../../settings/csvJobs';
import { findDistanceUnit, findFuelUnit, parseFlagCell, toKeywordText } from '../cells/keywords';
import { parseQuantityCell } from '../cells/numberCell';
import type { SourceRow } from '../sourceRow';
import { createTableReader, readRecords, type Cells } from './table';

const HEADERS = Object.fromEntries(
  Object.entries(CSV_HEADERS).map(([field, { en, es }]) => [
    field,
    `${toKeywordText(en)}|${toKeywordText(es)}`,
  ]),
) as Record<CsvField, string>;
const REQUIRED_HEADERS = [HEADERS.typeName, HEADERS.distanceUnitName, HEADERS.quantityUnitName];

type Words<Key extends string> = Record<Key, Record<string, string>>;

/** Inverts one of the export's word tables, for both languages. */
function createParser<Key extends string>(table: Words<Key>): (text?: string) => Key | undefined {
  const keysByWord = new Map<string, Key>();
  for (const key in table) {
    for (const word of Object.values(table[key])) keysByWord.set(toKeywordText(word), key);
  }
  return (text) => (text ? keysByWord.get(toKeywordText(text)) : undefined);
}

const parseEntryType = createParser(CSV_ENTRY_TYPES);
const parseFuelType = createParser(CSV_FUEL_TYPES);
const parseChargingLocation = createParser(CSV_CHARGING_LOCATIONS);

function toSourceRow({ fuelName, unitPrice, jobNames, ...record }: Cells<CsvField>): SourceRow {
  const type = parseEntryType(record.typeName);
  const fuel = parseFuelType(record.fillFuelName);
  const fuelUnit = findFuelUnit(record.quantityUnitName);
  const price = (type === 'fill' && parseQuantityCell(unitPrice)) || 0;
  const isCharge = type === 'fill' && fuelUnit === 'kWh';
  const jobKeys = type === 'service' ? parseJobsCell(unescapeFormula(jobNames)) : [];
  // A version 1 file names no jobs, and marks a general service as scheduled.
  const isScheduled = type === 'service' && parseFlagCell(record.scheduledService);
  return {
    ...record,
    type,
    // A type that was edited in a spreadsheet is asked about.
    category: type ? undefined : record.typeName,
    carName: unescapeFormula(record.carName),
    vehicle: { fuelType: parseFuelType(fuelName) },
    note: unescapeFormula(record.note),
    distanceUnit: findDistanceUnit(record.distanceUnitName),
    fuel: fuel === 'hybrid' ? undefined : fuel,
    fuelUnit,
    isFullTank: parseFlagCell(record.fullTank),
    exactFields: {
      chargingLocation: (isCharge && parseChargingLocation(record.chargingLocationName)) || null,
      unitPrice: price > 0 ? price : null,
      jobKeys: isScheduled && jobKeys.length === 0 ? ['general'] : jobKeys,
    },
  };
}

export const leewayReader = createTableReader('leeway', REQUIRED_HEADERS, (table) =>
  readRecords(table, HEADERS).map(toSourceRow),
);
