import type { CalendarDate } from '../calendarDate';
import { ENTRY_TYPES, type DisplayType } from '../entries/entry';
import { parseTypedAmountCents } from '../numberInput';
import { JOB_PRESET_KEYS, type JobPresetKey } from '../schedules/serviceJob';
import { normalizeSearchText } from '../searchText';

/** Keeps the query for a long pasted text below SQLite's expression depth limit. */
const MAX_SEARCH_TERM_COUNT = 20;
const DISPLAY_TYPES: DisplayType[] = [...ENTRY_TYPES, 'charge'];

/**
 * An entry matches by `word` in its note, a custom job name or its amount, by its type, by a preset
 * job, or by its car.
 */
export interface SearchTerm {
  word: string;
  entryTypes: DisplayType[];
  jobKeys?: JobPresetKey[];
  carIds?: string[];
}

export interface StoryFilter {
  /** Null selects every car. */
  carId: string | null;
  /** When not empty, only the entries that match every term are selected. */
  searchTerms: SearchTerm[];
  /** Later milestones and series entries are omitted, and other later entries are not totalled. */
  today: CalendarDate;
}

/** Splits `searchText` into normalized words, each with the types and jobs whose label contains it. */
export function parseSearchTerms(
  searchText: string,
  getTypeLabel: (type: DisplayType) => string,
  getJobLabel: (key: JobPresetKey) => string = () => '',
): SearchTerm[] {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return words.slice(0, MAX_SEARCH_TERM_COUNT).map((word) => ({
    word,
    entryTypes: DISPLAY_TYPES.filter((type) =>
      normalizeSearchText(getTypeLabel(type)).includes(word),
    ),
    jobKeys: JOB_PRESET_KEYS.filter((key) => normalizeSearchText(getJobLabel(key)).includes(word)),
  }));
}

/** Adds to each term the cars whose name contains its word. */
export function addMatchingCars(
  searchTerms: SearchTerm[],
  cars: { id: string; name: string }[],
): SearchTerm[] {
  return searchTerms.map((term) => ({
    ...term,
    carIds: cars
      .filter(({ name }) => normalizeSearchText(name).includes(term.word))
      .map(({ id }) => id),
  }));
}

/** `45.50` and `€45,50` match that amount, and `45` matches from 45.00 to 45.99. */
export function parseSearchedAmount(word: string): { minCents: number; maxCents: number } | null {
  const text = word.replace(/^[€£$¥]|[€£$¥.,]$/g, '');
  const minCents = parseTypedAmountCents(text);
  if (minCents === null) return null;
  const decimalCount = /[.,](\d{1,2})$/.exec(text)?.[1]?.length ?? 0;
  return { minCents, maxCents: minCents + 10 ** (2 - decimalCount) - 1 };
}
