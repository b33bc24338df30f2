import type { CalendarDate } from '../calendarDate';
import { ENTRY_TYPES, type EntryType } from '../entries/entry';
import { JOB_PRESET_KEYS, type JobPresetKey } from '../schedules/serviceJob';
import { normalizeSearchText } from '../searchText';

/** Keeps the query for a long pasted text below SQLite's expression depth limit. */
const MAX_SEARCH_TERM_COUNT = 20;

/** An entry matches by `word` in its note or a custom job name, by its type, or by a preset job. */
export interface SearchTerm {
  word: string;
  entryTypes: EntryType[];
  jobKeys?: JobPresetKey[];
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
  getTypeLabel: (type: EntryType) => string,
  getJobLabel: (key: JobPresetKey) => string = () => '',
): SearchTerm[] {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return words.slice(0, MAX_SEARCH_TERM_COUNT).map((word) => ({
    word,
    entryTypes: ENTRY_TYPES.filter((type) =>
      normalizeSearchText(getTypeLabel(type)).includes(word),
    ),
    jobKeys: JOB_PRESET_KEYS.filter((key) => normalizeSearchText(getJobLabel(key)).includes(word)),
  }));
}
