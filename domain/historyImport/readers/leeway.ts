import {
  CSV_FIELDS,
  CSV_HEADERS,
  unescapeFormula,
  type CsvField,
} from '../../settings/csvExportFormat';
import type { JobKey } from '../../schedules/serviceJob';
import { parseJobsCell } from '../../settings/csvJobs';
import { findEntryType } from '../cells/costKeywords';
import { findDistanceUnit, findFuelUnit, parseFlagCell, toKeywordText } from '../cells/keywords';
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

/** A version 1 file names no jobs, and marks a general service as scheduled. */
function readJobKeys({ jobNames, scheduledService }: TableRecord<CsvField>): JobKey[] {
  if (jobNames) return parseJobsCell(unescapeFormula(jobNames));
  return parseFlagCell(scheduledService) ? ['general'] : [];
}

function toSourceRow(record: TableRecord<CsvField>): SourceRow {
  return {
    ...record,
    type: findEntryType(record.typeName) ?? 'other',
    carName: unescapeFormula(record.carName),
    note: unescapeFormula(record.note),
    distanceUnit: findDistanceUnit(record.distanceUnitName),
    fuelUnit: findFuelUnit(record.quantityUnitName),
    jobKeys: readJobKeys(record),
    allowsZeroOdometer: true,
  };
}

export const leewayReader: FormatReader = {
  format: 'leeway',
  matchesFormat: (rows) => hasHeaders(rows, REQUIRED_HEADERS),
  readHistory: (rows) => ({
    rows: readRecordsByHeader(findTable(rows, REQUIRED_HEADERS), HEADERS).map(toSourceRow),
  }),
};
