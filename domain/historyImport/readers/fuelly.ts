import { findDistanceUnit } from '../cells/keywords';
import { findTypeWord } from '../cells/typeWords';
import type { SourceRow } from '../sourceRow';
import { createTableReader, findHeader, readRecords, type Table } from './table';

/** The website's fill file, its service file and the iOS app's file each have some of these. */
const HEADERS = {
  date: 'fuelup date|service date|date',
  carName: 'car name|vehicle',
  recordType: 'service type|type',
  services: 'sub service types|services',
  odometer: 'odometer',
  quantity: 'gallons|litres|liters',
  price: 'price|cost (gallon|litre|liter)',
  amount: 'total cost',
  fullTank: 'filled up',
  partialFill: 'partial fuelup',
  missedPreviousFill: 'missed fuelup',
  note: 'notes',
};
const REQUIRED_HEADER_LISTS = [
  ['fuelup date', 'price'],
  ['car name', 'service date', 'service type', 'price'],
  ['type', 'date', 'filled up', 'total cost'],
];

function readRows(table: Table): SourceRow[] {
  const economyUnit = findHeader(table, 'mpg') ? 'mi' : findDistanceUnit(table.headers.join(' '));
  const distanceUnit = findDistanceUnit(findHeader(table, 'miles|km')) ?? economyUnit;
  // Fuelly's gallons are US gallons.
  const fuelUnit = findHeader(table, 'gallons') ? 'usGal' : 'L';
  return readRecords(table, HEADERS).map(({ recordType = 'gas', services, price, ...row }) => {
    const type = findTypeWord(recordType)?.type;
    // `price` is per unit for a fill, and the total for anything else.
    if (type === 'fill') return { type, distanceUnit, fuelUnit, unitPrice: price, ...row };
    const category = services?.replaceAll('_', ' ').replace(/, ?/g, ', ') || recordType;
    const defaultType = type === 'service' ? type : 'other';
    return { defaultType, category, distanceUnit, amount: price, ...row };
  });
}

export const fuellyReaders = REQUIRED_HEADER_LISTS.map((headers) =>
  createTableReader('fuelly', headers, readRows),
);
