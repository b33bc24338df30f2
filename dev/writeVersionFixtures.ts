// Writes the backup and database fixtures of the current backup format version.
// Run it only for a version that is not released:
// npx tsx -r ./dev/registerSqlLoader.js dev/writeVersionFixtures.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { BACKUP_FORMAT_VERSION } from '@/domain/backup/backup';
import { exportArchive } from '@/tests/support/backupArchives';
import { createBackupSourceContext } from '@/tests/support/backupData';

async function writeVersionFixtures(outputDirectory: string): Promise<void> {
  const context = await createBackupSourceContext();
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/backup.zip`, await exportArchive(context));
  writeFileSync(`${outputDirectory}/database.sqlite`, context.sqlJsDatabase.export());
  console.log(`Wrote ${outputDirectory}`);
}

void writeVersionFixtures(`tests/fixtures/version${BACKUP_FORMAT_VERSION}`);
