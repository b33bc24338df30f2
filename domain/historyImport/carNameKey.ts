import { normalizeSearchText } from '../searchText';

/** Names that differ only in case, diacritics or spacing identify the same car in a file. */
export function toCarNameKey(name: string): string {
  return normalizeSearchText(name).replace(/\s+/g, ' ');
}
