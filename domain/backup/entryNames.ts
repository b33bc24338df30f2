import { BACKUP_JSON_NAME } from './backup';
import { BackupError } from './backupError';

/** Some Windows archivers separate directories with backslashes. */
function normalizeSeparators(name: string): string {
  return name.replaceAll('\\', '/');
}

/** True for an absolute name and for one with a `..` segment. */
export function isUnsafeEntryName(name: string): boolean {
  const path = normalizeSeparators(name);
  return /^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..');
}

/**
 * Indexes `entries` by their path relative to the JSON file, because a backup that was unpacked
 * and packed again often gains an enclosing directory. Throws `BackupError`.
 */
export function indexBackupEntries<Entry extends { name: string }>(
  entries: Entry[],
): Map<string, Entry> {
  const [jsonPath, ...otherJsonPaths] = entries
    .map(({ name }) => normalizeSeparators(name))
    .filter((path) => path.split('/').at(-1) === BACKUP_JSON_NAME);
  if (jsonPath === undefined) throw new BackupError('foreignZip');
  if (otherJsonPaths.length > 0) throw new BackupError('multipleBackups');

  const rootPrefix = jsonPath.slice(0, -BACKUP_JSON_NAME.length);
  const entriesByPath = new Map<string, Entry>();
  for (const entry of entries) {
    const path = normalizeSeparators(entry.name);
    if (path.startsWith(rootPrefix)) entriesByPath.set(path.slice(rootPrefix.length), entry);
  }
  return entriesByPath;
}
