import JSZip from 'jszip';
import { BACKUP_JSON_NAME, type Backup } from '@/domain/backup/backup';
import type { AppContext } from '@/operations/appContext';
import { exportBackup } from '@/operations/backup/exportBackup';
import type { ProgressOptions } from '@/operations/progress';
import { restoreBackup } from '@/operations/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '@/operations/backup/stageBackup';
import { createBackupSourceContext } from './backupData';

export const PICKED_ARCHIVE_PATH = 'staging/picked';

export async function exportArchive(
  context: AppContext,
  options?: Parameters<typeof exportBackup>[1],
): Promise<Uint8Array> {
  const { path } = await exportBackup(context, options);
  const bytes = await context.fileStore.readBytes(path);
  await context.fileStore.deleteFile(path);
  return bytes;
}

/** Exports the data of `seedBackupData`. */
export async function createSampleArchive(): Promise<Uint8Array> {
  return exportArchive(await createBackupSourceContext());
}

export async function stageArchive(
  context: AppContext,
  archive: Uint8Array,
  options?: ProgressOptions,
): Promise<StagedBackup> {
  await context.fileStore.writeBytes(PICKED_ARCHIVE_PATH, archive);
  return stageBackup(context, PICKED_ARCHIVE_PATH, options);
}

export async function importArchive(context: AppContext, archive: Uint8Array): Promise<void> {
  await restoreBackup(context, await stageArchive(context, archive));
}

/** Parses the archive's JSON file without validating it. */
export async function readArchiveJson(archive: Uint8Array): Promise<Backup> {
  const zip = await JSZip.loadAsync(archive);
  return JSON.parse((await zip.file(BACKUP_JSON_NAME)?.async('string')) ?? '') as Backup;
}

/** Packs the entries again with deflate. `renameEntry` drops an entry by returning null. */
export async function repackArchive(
  archive: Uint8Array,
  renameEntry: (name: string) => string | null,
  addedEntries: Record<string, string> = {},
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const entry of Object.values((await JSZip.loadAsync(archive)).files)) {
    const name = renameEntry(entry.name);
    if (name !== null) zip.file(name, entry.async('uint8array'));
  }
  for (const [name, text] of Object.entries(addedEntries))
    zip.file(name, text, { createFolders: false });
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
