import { findDistanceUnit, findFuelUnit } from '../cells/keywords';
import { findTypeWord } from '../cells/typeWords';
import type { FormatReader, SourceFuelUnit, SourceRow } from '../sourceRow';
import { findHeader, findTable, hasHeaders, readRecordsByHeader, type Table } from './table';

const QUANTITY_HEADER = /^(gallons|litres|liters)$/;
const TRIP_HEADER = /^(miles|km)$/;
const WEBSITE_HEADERS = { carName: /^car name$/, odometer: /^odometer$/, note: /^notes$/ };
const FILL_HEADERS = {
  ...WEBSITE_HEADERS,
  date: /^fuelup date$/,
  quantity: QUANTITY_HEADER,
  unitPrice: /^price$/,
  missedPreviousFill: /^missed fuelup$/,
  partialFill: /^partial fuelup$/,
};
const SERVICE_HEADERS = {
  ...WEBSITE_HEADERS,
  date: /^service date$/,
  amount: /^price$/,
  serviceType: /^service type$/,
  category: /^sub service types$/,
};
const IOS_HEADERS = {
  recordType: /^type$/,
  date: /^date$/,
  carName: /^vehicle$/,
  odometer: /^odometer$/,
  fullTank: /^filled up$/,
  unitPrice: /^cost (gallon|litre|liter)$/,
  quantity: QUANTITY_HEADER,
  amount: /^total cost$/,
  category: /^services$/,
  note: /^notes$/,
};
const REQUIRED_FILL_HEADERS = [FILL_HEADERS.date, FILL_HEADERS.unitPrice];
const REQUIRED_SERVICE_HEADERS = [
  SERVICE_HEADERS.carName,
  SERVICE_HEADERS.date,
  SERVICE_HEADERS.serviceType,
  SERVICE_HEADERS.amount,
];
const REQUIRED_IOS_HEADERS = [
  IOS_HEADERS.recordType,
  IOS_HEADERS.date,
  IOS_HEADERS.fullTank,
  IOS_HEADERS.amount,
];

/** Fuelly's gallons are US gallons. */
function findQuantityUnit(table: Table): SourceFuelUnit | undefined {
  const fuelUnit = findFuelUnit(findHeader(table, QUANTITY_HEADER));
  return fuelUnit === 'gal' ? 'usGal' : fuelUnit;
}

/** `recordType` is a word such as `Gas`, `service`, `expense` or `bought`. */
function readRecordType(recordType = '', services = ''): Partial<SourceRow> {
  const type = findTypeWord(recordType)?.type;
  if (type === 'fill') return { type };
  return {
    category: services.replaceAll('_', ' ').replace(/, ?/g, ', ') || recordType,
    defaultType: type === 'service' ? type : 'other',
  };
}

export const fuellyFillReader: FormatReader = {
  format: 'fuelly',
  matchesFormat: (rows) => hasHeaders(rows, REQUIRED_FILL_HEADERS),
  readHistory(csvRows) {
    const table = findTable(csvRows, REQUIRED_FILL_HEADERS);
    const distanceUnit = findDistanceUnit(findHeader(table, TRIP_HEADER));
    const fuelUnit = findQuantityUnit(table);
    const fills = readRecordsByHeader(table, FILL_HEADERS);
    return { rows: fills.map((fill) => ({ ...fill, type: 'fill', distanceUnit, fuelUnit })) };
  },
};

export const fuellyServiceReader: FormatReader = {
  format: 'fuelly',
  matchesFormat: (rows) => hasHeaders(rows, REQUIRED_SERVICE_HEADERS),
  readHistory(csvRows) {
    const table = findTable(csvRows, REQUIRED_SERVICE_HEADERS);
    const rows = readRecordsByHeader(table, SERVICE_HEADERS).map((cost): SourceRow => ({
      ...cost,
      ...readRecordType(cost.serviceType, cost.category),
    }));
    return { rows };
  },
};

export const fuellyIosReader: FormatReader = {
  format: 'fuelly',
  matchesFormat: (rows) => hasHeaders(rows, REQUIRED_IOS_HEADERS),
  readHistory(csvRows) {
    const table = findTable(csvRows, REQUIRED_IOS_HEADERS);
    const distanceUnit = table.headers.includes('mpg')
      ? 'mi'
      : findDistanceUnit(table.headers.join(' '));
    const fuelUnit = findQuantityUnit(table);
    const rows = readRecordsByHeader(table, IOS_HEADERS).map((record): SourceRow => ({
      ...record,
      ...readRecordType(record.recordType, record.category),
      distanceUnit,
      fuelUnit,
    }));
    return { rows };
  },
};
