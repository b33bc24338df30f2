import { joinDateParts } from '../cells/dateCell';
import { parseFlagCell } from '../cells/keywords';
import type { SourceRow } from '../sourceRow';
import { createTableReader, readRecords, type Cells } from './table';

const HEADERS = {
  carName: 'vehicle id',
  recordType: 'record type',
  recordName: 'record desc',
  day: 'day',
  month: 'month',
  year: 'year',
  odometer: 'odometer',
  quantity: 'qty',
  amount: 'total cost',
  partialMarker: 'partial tank',
  missedPreviousFill: 'missed fill up',
  note: 'notes',
};
const REQUIRED_HEADERS = [HEADERS.carName, HEADERS.recordType];
const RECORD_TYPES = { fill: 0, service: 1, expense: 2, reading: 4 };

function toSourceRow(record: Cells<keyof typeof HEADERS>): SourceRow {
  const row = { ...record, date: joinDateParts(record) };
  switch (parseInt(record.recordType ?? '', 10)) {
    case RECORD_TYPES.fill:
      return { ...row, type: 'fill', isFullTank: !parseFlagCell(record.partialMarker) };
    case RECORD_TYPES.service:
      return { ...row, defaultType: 'service', category: record.recordName };
    case RECORD_TYPES.expense:
      return { ...row, category: record.recordName };
    case RECORD_TYPES.reading:
      return { ...row, type: 'reading' };
    default:
      return { line: record.line, skipReason: 'unknownSection' };
  }
}

export const simplyAutoReader = createTableReader('simplyAuto', REQUIRED_HEADERS, (table) =>
  readRecords(table, HEADERS).map(toSourceRow),
);
