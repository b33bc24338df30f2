import type { Entry } from '../entries/entry';
import type { ImportOptions } from './importOptions';
import type { ImportedEntry } from './parsedHistory';

export type EntryIdentity = Pick<Entry, 'date' | 'type' | 'amountCents' | 'currency' | 'odometer'>;
type GetKey = (entry: EntryIdentity) => string;

/** Multiset difference: each of `subtrahends` removes one entry with the same key. */
function subtractEntries<Item extends EntryIdentity>(
  entries: Item[],
  subtrahends: EntryIdentity[],
  getKey: GetKey,
): Item[] {
  if (subtrahends.length === 0) return entries;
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
 * Returns the entries that `storedEntries` lacks. A stored entry accounts for one imported entry
 * with its date, amount, type and currency, so equal rows of one file stay separate. An assumed
 * type or currency is not compared, because an earlier import may have chosen another.
 */
export function excludeStoredEntries(
  entries: ImportedEntry[],
  storedEntries: EntryIdentity[],
  { entryType, currency }: Partial<ImportOptions>,
): ImportedEntry[] {
  const getKey: GetKey = (entry) =>
    `${entry.date} ${entry.amountCents} ${entryType ?? entry.type} ${currency ?? entry.currency}`;
  const getKeyWithOdometer: GetKey = (entry) => `${getKey(entry)} ${entry.odometer}`;
  // Equal odometers are paired first. The rest may have been converted, dropped or edited.
  return subtractEntries(
    subtractEntries(entries, storedEntries, getKeyWithOdometer),
    subtractEntries(storedEntries, entries, getKeyWithOdometer),
    getKey,
  );
}
