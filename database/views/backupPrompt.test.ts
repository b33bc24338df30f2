import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { exportBackup } from '@/operations/backup/exportBackup';
import { saveReading } from '@/operations/odometer/saveReading';
import { saveBackupChoice } from '@/operations/snapshot/saveBackupChoice';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { selectBackupRecords } from '../backup';
import { selectBackupPrompt } from './backupPrompt';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context);
});

it.each([
  [4, null],
  [5, 'firstChoice'],
])('with %i entries returns %s', (entryCount, expected) => {
  for (let index = 0; index < entryCount; index += 1) createTestEntry(context, carId);
  expect(selectBackupPrompt(context.database, '2027-01-08')).toBe(expected);
});

it('counts readings together with entries', () => {
  for (let index = 0; index < 4; index += 1) createTestEntry(context, carId);
  context.clock.setTime('2027-01-09T09:00:00');
  saveReading(context, { carId, date: '2027-01-09', odometer: 120 });
  expect(selectBackupPrompt(context.database, '2027-01-09')).toBe('firstChoice');
});

it('asks after one stored file', () => {
  createTestEntry(context, carId, { receiptPath: 'attachments/receipt.jpg' });
  expect(selectBackupPrompt(context.database, '2027-01-08')).toBe('firstChoice');
});

it.each(['none', 'snapshot'] as const)('never asks again after the choice %s', async (choice) => {
  await saveBackupChoice(context, choice);
  createTestEntry(context, carId, { receiptPath: 'attachments/receipt.jpg' });
  expect(selectBackupPrompt(context.database, '2037-01-08')).toBeNull();
});

describe('after choosing to export', () => {
  beforeEach(() => saveBackupChoice(context, 'export'));

  it.each([
    ['2027-07-07', null],
    ['2027-07-08', 'exportReminder'],
    ['2027-01-07', null],
    ['2026-01-08', 'exportReminder'],
  ])('on %s returns %s', (today, expected) => {
    expect(selectBackupPrompt(context.database, today)).toBe(expected);
  });

  it('does not remind without a change since the export', async () => {
    await exportBackup(context);
    expect(selectBackupPrompt(context.database, '2028-01-08')).toBeNull();
  });

  it.each([
    ['2027-08-31', null],
    ['2027-09-01', 'exportReminder'],
  ])('counts from an export in March, and on %s returns %s', async (today, expected) => {
    context.clock.setTime('2027-03-01T09:00:00');
    await exportBackup(context);
    createTestEntry(context, carId);
    expect(selectBackupPrompt(context.database, today)).toBe(expected);
  });
});

it('tracks changes to every backup list except the auxiliary ones', () => {
  const { database } = context;
  const countTriggers = (listName: string): number =>
    database.all(sql`
      select 1 from sqlite_master
      where tbl_name = ${toSnakeCase(listName)} and name like 'revision_after_%'`).length;
  const listNames = Object.keys(selectBackupRecords(database));
  expect(listNames.filter((listName) => countTriggers(listName) !== 3)).toEqual([
    'milestones',
    'dismissals',
    'carImports',
    'originalEntries',
    'importAnswers',
  ]);
});
