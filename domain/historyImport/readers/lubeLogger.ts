import { createTableReader, readRecords } from './table';

const HEADERS = { date: 'date', odometer: 'odometer', quantity: 'fuel ?consumed', amount: 'cost' };
const FLAG_HEADERS = { fullTank: 'is ?fill ?to ?full', missedPreviousFill: 'missed ?fuel ?up' };

/** Reads fills. LubeLogger's other files state no type, and are read as spreadsheets. */
export const lubeLoggerReader = createTableReader('lubeLogger', Object.values(HEADERS), (table) => {
  const fills = readRecords(table, { ...HEADERS, ...FLAG_HEADERS, note: 'notes' });
  return fills.map((fill) => ({ type: 'fill', ...fill }));
});
