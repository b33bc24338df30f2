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

export const lubeLoggerServiceReader: FormatReader = {
  format: 'lubeLogger',
  // The headers are common words, so any further column marks somebody's own spreadsheet.
  matchesFormat(rows) {
    const { headers } = findTable(rows, REQUIRED_SERVICE_HEADERS);
    return (
      headers.length > 0 &&
      headers.every((header) => ALLOWED_SERVICE_HEADERS.some((pattern) => pattern.test(header)))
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
