import { readFileSync } from 'node:fs';
import JSZip from 'jszip';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import { BACKUP_JSON_NAME } from '@/domain/backup/backup';
import type { Version1Backup } from '@/domain/backup/version1/version1Backup';
import { importArchive } from './backupArchives';
import { createTestContext, type TestContext } from './testContext';

/** Written on 2027-01-08 by the code of commit f313f60. Never regenerate these files. */
const HOUSEHOLD_DIRECTORY = 'tests/fixtures/version1/household';

export function readHouseholdFile(fileName: string): Uint8Array {
  return readFileSync(`${HOUSEHOLD_DIRECTORY}/${fileName}`);
}

/** Resolves to the database before any migration. */
export async function loadHouseholdDatabase(): Promise<SqlJsDatabase> {
  return new (await initSqlJs()).Database(readHouseholdFile('database.sqlite'));
}

/** `editSql` runs on the version 1 schema, before the migrations. */
export async function openHouseholdDatabase(editSql = ''): Promise<TestContext> {
  const database = await loadHouseholdDatabase();
  database.run(editSql);
  return createTestContext({ databaseBytes: database.export() });
}

type RecordEditor = (records: Version1Backup['records']) => void;

async function editArchive(bytes: Uint8Array, editRecords: RecordEditor): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(bytes);
  const text = (await archive.file(BACKUP_JSON_NAME)?.async('string')) ?? '';
  const backup = JSON.parse(text) as Version1Backup;
  editRecords(backup.records);
  archive.file(BACKUP_JSON_NAME, JSON.stringify(backup));
  return archive.generateAsync({ type: 'uint8array' });
}

/** `editRecords` changes the version 1 records in place, before the restore. */
export async function restoreHouseholdBackup(editRecords?: RecordEditor): Promise<TestContext> {
  const bytes = readHouseholdFile('backup.zip');
  const context = await createTestContext();
  await importArchive(context, editRecords ? await editArchive(bytes, editRecords) : bytes);
  return context;
}

/** A `describe.each` table. */
export const HOUSEHOLD_SOURCES = [
  ['database', openHouseholdDatabase],
  ['backup', restoreHouseholdBackup],
] as const;
