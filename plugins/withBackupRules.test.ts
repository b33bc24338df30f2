import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileModsAsync } from 'expo/config-plugins';
import withBackupRules from './withBackupRules';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'leeway-rules-'));
const sourceDirectory = path.join(projectRoot, 'android/app/src/main');

function readResource(fileName: string): string {
  const filePath = path.join(sourceDirectory, 'res', fileName);
  return readFileSync(filePath, 'utf8').replace(/\n\s*/g, '');
}

beforeAll(async () => {
  mkdirSync(sourceDirectory, { recursive: true });
  writeFileSync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
    '<manifest><application android:name=".MainApplication"/></manifest>',
  );
  const config = withBackupRules({ name: 'Leeway', slug: 'leeway' }, { directory: 'snapshot' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

it('backs up only the snapshot, and transfers every file, from Android 12', () => {
  expect(readResource('xml/data_extraction_rules.xml')).toBe(
    '<data-extraction-rules>' +
      '<cloud-backup disableIfNoEncryptionCapabilities="true">' +
      '<include domain="file" path="snapshot/"/>' +
      '</cloud-backup>' +
      '<device-transfer><include domain="file" path="."/></device-transfer>' +
      '</data-extraction-rules>',
  );
});

it('backs up and transfers only the snapshot on Android 9 to 11', () => {
  expect(readResource('xml-v28/backup_rules.xml')).toBe(
    '<full-backup-content>' +
      '<include domain="file" path="snapshot/" requireFlags="clientSideEncryption"/>' +
      '<include domain="file" path="snapshot/" requireFlags="deviceToDeviceTransfer"/>' +
      '</full-backup-content>',
  );
});

it('backs up nothing before Android 9', () => {
  expect(readResource('xml/backup_rules.xml')).toBe(
    '<full-backup-content><include domain="file" path="nonexistent"/></full-backup-content>',
  );
});
