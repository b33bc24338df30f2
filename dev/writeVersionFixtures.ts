// Writes the database, backup and CSV fixtures of the current backup format version.
// Run it only for a version that is not released:
// npx tsx -r ./dev/registerSqlLoader.js dev/writeVersionFixtures.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { BACKUP_FORMAT_VERSION } from '@/domain/backup/backup';
import { exportEntriesCsv } from '@/operations/settings/csvExport';
import { exportArchive } from '@/tests/support/backupArchives';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { seedFixtureHousehold } from './fixtureHousehold';
import { seedSnapshot } from './scenarios/seedSnapshot';

async function exportCsv(context: TestContext, languageTag: string): Promise<Uint8Array> {
  await exportEntriesCsv({ ...context, locale: { ...context.locale, languageTag } }, null);
  return context.fileStore.readBytes(context.externalApps.sharedFiles.at(-1)!.path);
}

async function writeVersionFixtures(outputDirectory: string): Promise<void> {
  const context = await createTestContext();
  await seedFixtureHousehold(context);
  await seedSnapshot(context, 'on');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/backup.zip`, await exportArchive(context));
  writeFileSync(`${outputDirectory}/entries-en.csv`, await exportCsv(context, 'en-IE'));
  writeFileSync(`${outputDirectory}/entries-es.csv`, await exportCsv(context, 'es-ES'));
  writeFileSync(`${outputDirectory}/database.sqlite`, context.sqlJsDatabase.export());
  console.log(`Wrote ${outputDirectory}`);
}

void writeVersionFixtures(`tests/fixtures/version${BACKUP_FORMAT_VERSION}`);
