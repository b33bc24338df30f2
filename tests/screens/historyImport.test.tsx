import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { selectBackupRecords } from '@/database/backup';
import { selectCarProfiles } from '@/database/cars';
import { selectEntriesForExport } from '@/database/views/csvExport';
import { createWorkbook } from '@/dev/scenarios/workbooks';
import { encodeLines, importBytes } from '../support/historyFiles';
import { createTestCar, createTestEntry } from '../support/records';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  waitForTabs,
} from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

const FUELLY_FILE = encodeLines([
  'car_name, odometer, km, litres, price, fuelup_date',
  'Panda,19500,500,40,1.5,2024-01-05',
  'Panda,20100,600,30,1.6,2024-01-19',
  'Panda,20700,600,30,1.6,',
]);

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openSettings() {
  await renderApp(context);
  await pressButton('Settings');
}

async function pickFile(bytes: Uint8Array) {
  context.attachmentPicker.queuedFiles.push({ name: 'history.csv', bytes });
  await openSettings();
  await pressButton(/Import from another app/);
  await pressButton('Choose a file');
}

async function pressWhenIdle(name: string | RegExp) {
  await screen.findByRole('button', { name, busy: false });
  await pressButton(name);
}

async function confirmImport() {
  await pressWhenIdle(/^Import \d/);
  await flushUpdates();
  await screen.findByText('Imported');
}

it('shows the counts, total and date range in the preview', async () => {
  await pickFile(FUELLY_FILE);

  expect(await screen.findByText('2 fills · 1 row skipped')).toBeOnTheScreen();
  expect(screen.getByText('€108.00')).toBeOnTheScreen();
  expect(screen.getByText('5 Jan 2024 – 19 Jan 2024')).toBeOnTheScreen();
});

it('lists a skipped row with its line and reason', async () => {
  await pickFile(FUELLY_FILE);

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('No date')).toBeOnTheScreen();
});

it('dismisses the keyboard when the sheet of skipped rows opens', async () => {
  await pickFile(Buffer.concat([FUELLY_FILE, Buffer.from('\nPanda,20700,600,30,1.6,'.repeat(5))]));
  await screen.findByText('6 rows skipped');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Show all 6');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
  dismissSpy.mockRestore();
});

it('titles a row in kWh as a charge', async () => {
  await pickFile(encodeLines(['Date,Odometer,kWh,Cost', '2024-01-05,9000,38,5']));
  await pressWhenIdle('Continue');

  expect(await screen.findByText('Charge · 38.0 kWh')).toBeOnTheScreen();
});

it('asks only for the options that the file does not determine', async () => {
  await pickFile(FUELLY_FILE);

  expect(await screen.findByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Distance|Dates|Fuel),/ })).toBeNull();
});

it('updates the total when the currency changes', async () => {
  await pickFile(FUELLY_FILE);
  await pressButton('Currency, EUR');
  await pressControl('radio', /GBP/);

  expect(await screen.findByText('£108.00')).toBeOnTheScreen();
});

it('creates the car under the typed name', async () => {
  await pickFile(FUELLY_FILE);
  await enterText('Nickname', 'Little one');
  await confirmImport();

  expect(selectCarProfiles(context.database)).toMatchObject([
    { car: { name: 'Little one', odometer: 20100 } },
  ]);
});

it('adds the entries to the chosen car', async () => {
  const carId = createTestCar(context, { name: 'Clio', odometer: 30_000 });
  await pickFile(FUELLY_FILE);
  await pressButton(/^Add “Panda” to/);
  await pressControl('radio', /Clio/);
  await confirmImport();

  expect(selectEntriesForExport(context.database, carId, '2027-01-08')).toHaveLength(2);
});

it('opens Story from the result', async () => {
  await pickFile(FUELLY_FILE);
  await confirmImport();
  await pressButton('See it in Story');
  await waitForTabs();

  expect(screen.getByRole('tab', { name: 'Story', selected: true })).toBeOnTheScreen();
});

it('keeps the typed name when the write fails', async () => {
  context.sqlJsDatabase.run(
    `create trigger reject_entry before insert on entries begin select raise(abort, 'disk I/O error'); end`,
  );
  await pickFile(FUELLY_FILE);
  await enterText('Nickname', 'Little one');
  await pressButton('Import 2 entries');

  expect(await screen.findByText('disk I/O error')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Little one');
});

it('says that a repeated file adds nothing', async () => {
  await importBytes(context, FUELLY_FILE);
  await pickFile(FUELLY_FILE);

  expect(
    await screen.findByText('Everything in this file is already in Leeway.'),
  ).toBeOnTheScreen();
});

it('imports a spreadsheet with a changed column', async () => {
  await pickFile(encodeLines(['Date,Odometer,Litres,Cost,My share', '2024-01-05,9000,40,60,20']));
  await pressButton(/^My share, Leave out/);
  await pressControl('radio', 'Total paid');
  await pressWhenIdle('Continue');
  await confirmImport();

  expect(selectBackupRecords(context.database).entries).toMatchObject([{ amountCents: 2000 }]);
});

it('asks before going back discards an answer', async () => {
  await pickFile(encodeLines(['Date,Cost,My share', '2024-01-05,60,20']));
  await pressButton(/^My share, Leave out/);
  await pressControl('radio', 'Total paid');
  await screen.findByRole('button', { name: /^My share, Total paid/ });
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('an unknown category', () => {
  beforeEach(async () => {
    await pickFile(encodeLines(['Date,Odometer,Category,Cost', '2024-01-05,9000,Vinheta,190']));
    await pressWhenIdle('Continue');
  });

  it('disables Import', async () => {
    await pressButton('Preview');

    expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeDisabled();
  });

  it('returns to the preview from a step that the preview opened', async () => {
    await pressButton('Preview');
    await pressButton(/^Columns/);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
  });

  it('keeps its answer and the typed name on going back from the preview', async () => {
    await pressButton('Preview');
    await enterText('Nickname', 'Little one');
    await pressButton('Back');
    await pressButton(/^Vinheta, Choose/);
    await pressControl('radio', 'Tax');
    await pressWhenIdle('Preview');
    await confirmImport();

    expect(selectBackupRecords(context.database)).toMatchObject({
      cars: [{ name: 'Little one' }],
      entries: [{ type: 'tax' }],
    });
  });
});

it('asks before a car is chosen whose readings the file does not fit', async () => {
  createTestCar(context, { name: 'Clio', odometer: 6_000 });
  await pickFile(FUELLY_FILE);
  await pressButton(/^Add “Panda” to/);
  await pressControl('radio', /Clio/);
  await pressButton('Add without readings');
  await confirmImport();

  expect(selectCarProfiles(context.database)).toMatchObject([{ car: { odometer: 6_000 } }]);
});

it('undoes an import from Settings', async () => {
  await importBytes(context, FUELLY_FILE);
  await openSettings();
  await pressButton(/Undo an import/);
  await pressButton(/2 entries/);
  await pressButton('Undo import');
  await screen.findByText('Import undone');

  expect(selectCarProfiles(context.database)).toEqual([]);
});

it("takes today's odometer for a new car whose file has no reading", async () => {
  await pickFile(encodeLines(['Date,Litres,Cost', '2024-01-05,40,60']));
  await pressButton('Continue');
  await enterText('Odometer today', '87,000');
  await confirmImport();

  expect(selectCarProfiles(context.database)).toMatchObject([
    { car: { odometer: 87000, odometerUpdatedAt: '2027-01-08' } },
  ]);
});

it.each([
  ['Windows-1252', Buffer.from('Date,Cost,Note\n2024-01-05,60,Peñón', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFDate,Cost,Note\n2024-01-05,60,Peñón', 'utf16le')],
])('reads a %s file on a phone', async (_encoding, bytes) => {
  await pickFile(bytes);

  expect(await screen.findByText('Peñón')).toBeOnTheScreen();
});

it('reads a workbook on a phone', async () => {
  await pickFile(
    await createWorkbook({
      Log: [
        ['Date', 'Cost'],
        [new Date('2024-01-05'), 60],
      ],
    }),
  );

  expect(await screen.findByRole('button', { name: 'Date, Date, 2024-01-05' })).toBeOnTheScreen();
});

it('explains how to save an .xls workbook as CSV', async () => {
  await pickFile(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0));

  expect(await screen.findByRole('heading', { name: 'Save it as CSV first' })).toBeOnTheScreen();
});

describe('CSV export', () => {
  it('shares the CSV file of the chosen car', async () => {
    createTestCar(context, { name: 'Clio' });
    createTestEntry(context, createTestCar(context, { name: 'Panda' }));
    await openSettings();
    await pressButton(/Export as CSV/);
    await pressButton(/Panda/);
    await screen.findByRole('button', { name: /Export as CSV/ });

    expect(context.externalApps.sharedFiles).toMatchObject([
      { path: 'exports/leeway-panda-2027-01-08.csv' },
    ]);
  });

  it('says when there is nothing to export', async () => {
    await openSettings();
    await pressButton(/Export as CSV/);

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });
});
