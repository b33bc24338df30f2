import { getMonthKey } from '../calendarDate';
import type { Entry } from '../entries/entry';
import type { ImportedEntry } from './parsedHistory';
import { isCurrencyKind, type Question, type QuestionKind } from './questions';

const TYPE_DECIDING_KINDS: QuestionKind[] = ['type', 'column', 'fuel'];

export type EntryIdentity = Pick<Entry, 'date' | 'type' | 'amountCents' | 'currency' | 'odometer'> &
  Partial<Pick<Entry, 'seriesId'>>;
export type GetEntryKey = (entry: EntryIdentity) => string;

/** Multiset difference: each of `subtrahends` removes one entry with the same key. */
function subtractEntries<Item extends EntryIdentity>(
  entries: Item[],
  subtrahends: EntryIdentity[],
  getKey: GetEntryKey,
): Item[] {
  if (entries.length === 0 || subtrahends.length === 0) return entries;
  const countsByKey = new Map<string, number>();
  for (const key of subtrahends.map(getKey)) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  return entries.filter((entry) => {
    const key = getKey(entry);
    const remainingCount = countsByKey.get(key) ?? 0;
    countsByKey.set(key, remainingCount - 1);
    return remainingCount <= 0;
  });
}

/**
 * Two entries are the same when their date, amount, type and currency are. A type or currency that
 * is the user's choice is not compared, because an earlier import may have had another.
 */
export function createEntryKeyGetter(questions: Question[]): GetEntryKey {
  const isTypeChosen = questions.some(
    ({ kind, isAnsweredByUser }) => isAnsweredByUser && TYPE_DECIDING_KINDS.includes(kind),
  );
  const isCurrencyChosen = questions.some(({ kind }) => isCurrencyKind(kind));
  return ({ date, amountCents, type, currency }) =>
    `${date} ${amountCents} ${isTypeChosen && amountCents ? '' : type} ${isCurrencyChosen ? '' : currency}`;
}

/**
 * Returns the entries that `storedEntries` lacks. A stored entry accounts for one imported entry,
 * so equal rows of one file stay separate.
 */
export function excludeStoredEntries(
  entries: ImportedEntry[],
  storedEntries: EntryIdentity[],
  getKey: GetEntryKey,
): ImportedEntry[] {
  const getExactKey: GetEntryKey = (entry) => `${getKey(entry)} ${entry.type} ${entry.odometer}`;
  const getMonthlyKey: GetEntryKey = ({ date, type, amountCents }) =>
    `${getMonthKey(date)} ${type} ${amountCents}`;
  // Exact matches are paired first. Other odometers may have been converted, dropped or edited.
  const unpairedEntries = subtractEntries(entries, storedEntries, getExactKey);
  const unpairedStoredEntries = subtractEntries(storedEntries, entries, getExactKey);
  // A repeating cost is logged on its due day, and a file may have the day on which it was paid.
  const repeatedEntries = subtractEntries(
    unpairedStoredEntries.filter(({ seriesId }) => seriesId),
    unpairedEntries,
    getKey,
  );
  return subtractEntries(
    subtractEntries(unpairedEntries, unpairedStoredEntries, getKey),
    repeatedEntries,
    getMonthlyKey,
  );
}
