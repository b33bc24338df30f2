import type { FormatReader } from '../sourceRow';
import { findTable, hasHeaders, readRecordsByHeader } from './table';

const HEADERS = {
  date: /^date$/,
  odometer: /^odometer$/,
  amount: /^cost$/,
  note: /^notes$/,
  quantity: /^fuel ?consumed$/,
  fullTank: /^is ?fill ?to ?full$/,
  missedPreviousFill: /^missed ?fuel ?up$/,
};
const REQUIRED_HEADERS = [HEADERS.date, HEADERS.odometer, HEADERS.quantity, HEADERS.amount];

/** Reads fills. LubeLogger's other files state no type, and are read as spreadsheets. */
export const lubeLoggerReader: FormatReader = {
  format: 'lubeLogger',
  matchesFormat: (rows) => hasHeaders(rows, REQUIRED_HEADERS),
  readHistory(csvRows) {
    const fills = readRecordsByHeader(findTable(csvRows, REQUIRED_HEADERS), HEADERS);
    return { rows: fills.map((fill) => ({ ...fill, type: 'fill' })) };
  },
};
