import { createSampleArchive, readArchiveJson } from '@/tests/support/backupArchives';
import { encodeText } from '@/tests/support/backupData';
import type { Backup, RecordListName } from './backup';
import { BackupError } from './backupError';
import { parseBackupJson } from './backupJson';

const TODAY = '2027-01-08';

let backup: Backup;
beforeAll(async () => {
  backup = await readArchiveJson(await createSampleArchive());
});

function parseWithChanges(changes: object): Backup {
  return parseBackupJson(encodeText(JSON.stringify({ ...backup, ...changes })), TODAY);
}

function parseWithList(listName: RecordListName, list: unknown): Backup {
  return parseWithChanges({ records: { ...backup.records, [listName]: list } });
}

it('reads a file that an editor saved with a byte order mark, indentation and CRLF', () => {
  const text = `\uFEFF${JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')}`;
  expect(parseBackupJson(encodeText(text), TODAY)).toEqual(backup);
});

it.each(['latin1', 'utf16le'] as const)('refuses a file in %s', (encoding) => {
  const bytes = Uint8Array.from(Buffer.from(JSON.stringify(backup), encoding));
  expect(() => parseBackupJson(bytes, TODAY)).toThrow('invalidJson');
});

it.each(['null', '[]', '{"format":"other"}'])("refuses %s as another app's file", (text) => {
  expect(() => parseBackupJson(encodeText(text), TODAY)).toThrow('foreignZip');
});

it.each([
  ['formatVersion', '1'],
  ['formatVersion', 0],
  ['createdAt', 1e20],
  ['missingPaths', ['../leeway.db']],
  ['settings', null],
  ['records', []],
])('refuses %s of %j', (field, value) => {
  expect(() => parseWithChanges({ [field]: value })).toThrow(
    new BackupError('invalidRecord', field),
  );
});

it.each([
  ['defaultCarId', 'unknown'],
  ['provinceId', '28/../other'],
  ['unit', 'yd'],
])('refuses settings.%s of %j', (field, value) => {
  expect(() => parseWithChanges({ settings: { ...backup.settings, [field]: value } })).toThrow(
    new BackupError('invalidRecord', `settings.${field}`),
  );
});

it.each<[RecordListName, string, unknown]>([
  ['cars', 'name', undefined],
  ['cars', 'archived', 0],
  ['cars', 'fuelType', 'steam'],
  ['cars', 'odometer', 1e12],
  ['terms', 'endDate', '2026-11-08'],
  ['terms', 'capDistance', 0],
  ['finances', 'carId', 'unknown'],
  ['costSeries', 'type', 'fill'],
  ['costSeries', 'dayOfMonth', 32],
  ['costSeries', 'earlierRules', [{ beforeMonth: '2026-12' }]],
  ['costSeries', 'pauses', [{ afterDate: '2026-12-01' }]],
  ['costSeries', 'skippedMonths', ['2026-13']],
  ['serviceJobs', 'intervalMonths', null],
  ['entries', 'date', '2027-02-30'],
  ['entries', 'amountCents', 53.06],
  ['entries', 'amountCents', '5306'],
  ['entries', 'currency', 'EURO'],
  ['entries', 'currency', 'eur'],
  ['entries', 'quantityUnit', null],
  ['entries', 'carId', 'unknown'],
  ['entries', 'seriesId', 'unknown'],
  ['entries', 'receiptPath', 'attachments/../leeway.db'],
  ['documentFiles', 'documentId', 'unknown'],
  ['documentFiles', 'filePath', 'attachments/..'],
  ['documentFiles', 'filePath', 'exports/policy.pdf'],
])('refuses %s[0].%s of %j', (listName, field, value) => {
  const [firstRecord, ...otherRecords] = backup.records[listName];
  expect(() =>
    parseWithList(listName, [{ ...firstRecord, [field]: value }, ...otherRecords]),
  ).toThrow(new BackupError('invalidRecord', `${listName}[0].${field}`));
});

it('refuses a missing list', () => {
  expect(() => parseWithList('entries', undefined)).toThrow(
    new BackupError('invalidRecord', 'entries'),
  );
});

it('refuses a repeated ID', () => {
  const [entry] = backup.records.entries;
  expect(() => parseWithList('entries', [entry, entry])).toThrow(
    new BackupError('invalidRecord', 'entries[1].id'),
  );
});

it('refuses two readings of one car on one day', () => {
  const [reading] = backup.records.odometerReadings;
  expect(() => parseWithList('odometerReadings', [reading, { ...reading, id: 'other' }])).toThrow(
    new BackupError('invalidRecord', 'odometerReadings[1].date'),
  );
});

describe('the record limit', () => {
  function parseWithRecordCount(recordCount: number): Backup {
    const { dismissals, ...otherLists } = backup.records;
    const length = recordCount - Object.values(otherLists).flat().length;
    return parseWithList(
      'dismissals',
      Array.from({ length }, (_, index) => ({ ...dismissals[0], itemKey: `${index}` })),
    );
  }

  it('accepts 200,000 records', () => {
    expect(() => parseWithRecordCount(200_000)).not.toThrow();
  });

  it('refuses 200,001 records', () => {
    expect(() => parseWithRecordCount(200_001)).toThrow('tooManyRecords');
  });
});
