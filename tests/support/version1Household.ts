import { readFileSync } from 'node:fs';
import { importArchive } from './backupArchives';
import { createTestContext, type TestContext } from './testContext';

/** Written on 2027-01-08 by the code of commit f313f60. Never regenerate these files. */
const HOUSEHOLD_DIRECTORY = 'tests/fixtures/version1/household';

export function readHouseholdFile(fileName: string): Uint8Array {
  return readFileSync(`${HOUSEHOLD_DIRECTORY}/${fileName}`);
}

export function openHouseholdDatabase(): Promise<TestContext> {
  return createTestContext({ databaseBytes: readHouseholdFile('database.sqlite') });
}

export async function restoreHouseholdBackup(): Promise<TestContext> {
  const context = await createTestContext();
  await importArchive(context, readHouseholdFile('backup.zip'));
  return context;
}

/** A `describe.each` table. */
export const HOUSEHOLD_SOURCES = [
  ['database', openHouseholdDatabase],
  ['backup', restoreHouseholdBackup],
] as const;
