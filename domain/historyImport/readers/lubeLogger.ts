import { findEntryType } from '../cells/costKeywords';
import type { FormatReader } from '../sourceRow';
import { findTable, hasHeaders, readRecordsByHeader } from './table';

const SHARED_HEADERS = {
  date: /^date$/,
  odometer: /^odometer$/,
  amount: /^cost$/,
  note: /^notes$/,
};
const FILL_HEADERS = {
  ...SHARED_HEADERS,
  quantity: /^fuel ?consumed$/,
  fullTank: /^is ?fill ?to ?full$/,
  missedPreviousFill: /^missed ?fuel ?up$/,
};
const SERVICE_HEADERS = { ...SHARED_HEADERS, description: /^description$/ };
const REQUIRED_FILL_HEADERS = [
  FILL_HEADERS.date,
  FILL_HEADERS.odometer,
  FILL_HEADERS.quantity,
  FILL_HEADERS.amount,
];
const REQUIRED_SERVICE_HEADERS = Object.values(SERVICE_HEADERS);
const ALLOWED_SERVICE_HEADERS = [...REQUIRED_SERVICE_HEADERS, /^(|tags|extrafield.*)$/];

export const lubeLoggerFillReader: FormatReader = {
  format: 'lubeLogger',
  matchesFormat: (rows) => hasHeaders(rows, REQUIRED_FILL_HEADERS),
  readHistory(csvRows) {
    const fills = readRecordsByHeader(findTable(csvRows, REQUIRED_FILL_HEADERS), FILL_HEADERS);
    return { rows: fills.map((fill) => ({ ...fill, type: 'fill' })) };
  },
};

/** True for `Petrol` or `Insurance`, but not for a repair such as `Fuel cap`. */
function isOtherTypeName(description = ''): boolean {
  return !description.includes(' ') && (findEntryType(description) ?? 'service') !== 'service';
}

export const lubeLoggerServiceReader: FormatReader = {
  format: 'lubeLogger',
  // The headers are common words, so a further column or entry type marks a personal spreadsheet.
  matchesFormat(rows) {
    const table = findTable(rows, REQUIRED_SERVICE_HEADERS);
    const costs = readRecordsByHeader(table, SERVICE_HEADERS);
    return (
      costs.length > 0 &&
      table.headers.every((header) =>
        ALLOWED_SERVICE_HEADERS.some((pattern) => pattern.test(header)),
      ) &&
      !costs.some(({ description }) => isOtherTypeName(description))
    );
  },
  readHistory(csvRows) {
    const costs = readRecordsByHeader(
      findTable(csvRows, REQUIRED_SERVICE_HEADERS),
      SERVICE_HEADERS,
    );
    return { rows: costs.map((cost) => ({ ...cost, type: 'service' })) };
  },
};
