import type { CalendarDate } from '../calendarDate';
import { ENTRY_TYPES, type EntryType } from '../entries/entry';
import { normalizeSearchText } from '../searchText';

/** Keeps the query for a long pasted text below SQLite's expression depth limit. */
const MAX_SEARCH_TERM_COUNT = 20;

/** An entry matches when its note contains `word` or its type is one of `entryTypes`. */
export interface SearchTerm {
  word: string;
  entryTypes: EntryType[];
}

export interface StoryFilter {
  /** Null selects every car. */
  carId: string | null;
  /** When not empty, only the entries that match every term are selected. */
  searchTerms: SearchTerm[];
  /** Term milestones after this date are omitted. */
  today: CalendarDate;
}

/** Splits `searchText` into normalized words, each with the types whose label contains it. */
export function parseSearchTerms(
  searchText: string,
  getTypeLabel: (type: EntryType) => string,
): SearchTerm[] {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return words.slice(0, MAX_SEARCH_TERM_COUNT).map((word) => ({
    word,
    entryTypes: ENTRY_TYPES.filter((type) =>
      normalizeSearchText(getTypeLabel(type)).includes(word),
    ),
  }));
}
