import { getMonthKey } from '../calendarDate';
import { isSamePayment } from '../contracts/contractPayment';
import type { Entry } from '../entries/entry';
import type { OriginalEntry } from './carImport';
import type { ImportedEntry } from './parsedHistory';
import { isCurrencyKind, type Question } from './questions';

type Identity = Omit<OriginalEntry, 'entryId'>;
export interface StoredEntry extends Identity, Pick<Entry, 'odometer' | 'seriesId'> {
  /** Undefined unless the entry was imported and then edited. */
  original: Identity | undefined;
}
export type GetKey = (entry: Identity) => string;

const getMonthlyKey: GetKey = (row) => `${getMonthKey(row.date)} ${row.type} ${row.amountCents}`;

/** Multiset difference: each of `others` removes one of `rows` with the same key. */
function subtractRows<Row, Other>(
  rows: Row[],
  others: Other[],
  getKey: (row: Row) => string,
  getOtherKey: (other: Other) => string,
): Row[] {
  if (rows.length === 0 || others.length === 0) return rows;
  const countsByKey = new Map<string, number>();
  for (const key of others.map(getOtherKey)) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  return rows.filter((row) => {
    const key = getKey(row);
    const remainingCount = countsByKey.get(key) ?? 0;
    countsByKey.set(key, remainingCount - 1);
    return remainingCount <= 0;
  });
}

/**
 * Two entries are the same when their date, amount, type and currency are. A type or currency that
 * is the user's choice is not compared, because an earlier import may have had another.
 */
export function createKeyGetter(questions: Question[]): GetKey {
  const answeredKinds = questions
    .filter(({ isAnsweredByUser }) => isAnsweredByUser)
    .map(({ kind }) => kind);
  const isTypeChosen = answeredKinds.includes('type') || answeredKinds.includes('column');
  const isCurrencyChosen = questions.some(({ kind }) => isCurrencyKind(kind));
  return ({ date, amountCents, type, currency }) =>
    `${date} ${amountCents} ${isTypeChosen && amountCents ? '' : type} ${isCurrencyChosen ? '' : currency}`;
}

/** A stored entry accounts for one imported entry, so equal rows of one file stay separate. */
export function listNewEntries(
  entries: ImportedEntry[],
  stored: StoredEntry[],
  getKey: GetKey,
): ImportedEntry[] {
  let [unpaired, unpairedStored] = [entries, stored];
  function removePairsByKeys(
    getFileKey: (entry: ImportedEntry) => string,
    getStoredKey: (entry: StoredEntry) => string,
  ): void {
    [unpaired, unpairedStored] = [
      subtractRows(unpaired, unpairedStored, getFileKey, getStoredKey),
      subtractRows(unpairedStored, unpaired, getStoredKey, getFileKey),
    ];
  }
  const removePairs = (getPairKey: (row: ImportedEntry | StoredEntry) => string): void =>
    removePairsByKeys(getPairKey, getPairKey);
  // Exact matches are paired first. Other odometers may have been converted, dropped or edited.
  removePairs((row) => `${getKey(row)} ${row.type} ${row.odometer}`);
  removePairs(getKey);
  // An edited entry accounts for the row that it was imported from.
  removePairsByKeys(getKey, (row) => getKey(row.original ?? row));
  // The file was imported before, so its other rows may be stored with corrected values.
  if (unpaired.length < entries.length)
    removePairs((row) => `${row.date} ${row.amountCents || row.type}`);
  // A repeating cost is logged on its due day, and a file may have the day on which it was paid.
  unpairedStored = unpairedStored.filter(({ seriesId }) => seriesId);
  removePairs(getMonthlyKey);
  return unpaired;
}

/** Lists those of `newEntries` that are a payment which a series has logged at another amount. */
export function listLoggedPayments(
  newEntries: ImportedEntry[],
  fileEntries: ImportedEntry[],
  stored: StoredEntry[],
): ImportedEntry[] {
  const seriesPayments = stored.filter(({ seriesId, type }) => seriesId && type === 'payment');
  const newPayments = newEntries.filter(({ type }) => type === 'payment');
  const matches = subtractRows(seriesPayments, fileEntries, getMonthlyKey, getMonthlyKey).flatMap(
    (payment) => newPayments.find((entry) => isSamePayment(payment, entry)) ?? [],
  );
  return [...new Set(matches)];
}
