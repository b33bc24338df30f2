import type { ImportOptions } from '@/domain/historyImport/importOptions';
import type { ImportedEntry, ParsedHistory } from '@/domain/historyImport/parsedHistory';
import { parseHistoryFile } from '@/domain/historyImport/parseHistoryFile';
import type { AppContext } from '@/operations/appContext';
import { importHistory } from '@/operations/historyImport/importHistory';
import { previewImport, type ImportChoices } from '@/operations/historyImport/previewImport';
import { encodeText } from './backupData';

export function encodeLines(lines: string[]): Uint8Array {
  return encodeText(lines.join('\n'));
}

export function parseLines(
  lines: string[],
  overrides?: Partial<ImportOptions>,
): Promise<ParsedHistory> {
  return parseHistoryFile(encodeLines(lines), overrides, { today: '2027-01-08' });
}

export async function parseEntries(
  lines: string[],
  overrides?: Partial<ImportOptions>,
): Promise<ImportedEntry[]> {
  const { cars } = await parseLines(lines, overrides);
  return cars.flatMap(({ entries }) => entries);
}

/** Imports with the preselected values, except for `choices`. */
export async function importBytes(
  context: AppContext,
  bytes: Uint8Array,
  choices?: ImportChoices,
): Promise<void> {
  const { plan } = await previewImport(context, bytes, choices);
  importHistory(context, plan);
}
