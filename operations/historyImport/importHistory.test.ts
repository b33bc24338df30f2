import { readFileSync } from 'node:fs';
import { selectBackupRecords } from '@/database/backup';
import { selectCars } from '@/database/cars';
import { selectEntriesForExport } from '@/database/views/csvExport';
import { milestones } from '@/database/schema';
import { selectStoredCarHistories } from '@/database/views/storedCarHistories';
import { planImport } from '@/domain/historyImport/importPlan';
import {
  answerBySubject,
  encodeLines,
  importBytes,
  parseLines,
  previewBytes,
} from '@/tests/support/historyFiles';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import type { ImportChoices } from './previewImport';
import { seedBackupData } from '@/tests/support/backupData';

const HEADER = 'Date,Odometer (km),Litres,Cost,Car';
const ROWS = ['2024-01-05,19500,40,60,Panda', '2024-01-19,20100,35,52,Panda'];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function importRows(rows: string[], choices?: ImportChoices) {
  return importBytes(context, encodeLines([HEADER, ...rows]), choices);
}

function listEntries() {
  return selectEntriesForExport(context.database, null, '2027-01-08');
}

it('writes nothing for a preview', async () => {
  await previewBytes(context, encodeLines([HEADER, ...ROWS]));

  expect(selectCars(context.database)).toEqual([]);
});

it('writes nothing when the last entry fails', async () => {
  context.sqlJsDatabase.run(
    `create trigger reject_entry before insert on entries when new.amount_cents = 700
     begin select raise(abort, 'disk I/O error'); end`,
  );

  await expect(importRows([...ROWS, '2024-01-20,,5,7,Vespa'])).rejects.toThrow();
  expect(selectCars(context.database)).toEqual([]);
});

it('rejects a file that would take the stored entries past 150,000', async () => {
  createTestEntry(context, createTestCar(context), { type: 'toll', quantityUnit: null });
  const storedCar = selectStoredCarHistories(context.database, '2027-01-08')[0]!;
  const entries = Array.from({ length: 149_999 }, () => storedCar.entries[0]!);
  const history = await parseLines([HEADER, ...ROWS]);

  expect(() => planImport(history, [{ ...storedCar, entries }])).toThrow('tooManyEntries');
});

describe('a new car', () => {
  it('has the odometer and date of its latest imported reading', async () => {
    await importRows(ROWS);

    expect(selectCars(context.database)).toMatchObject([
      { name: 'Panda', odometer: 20100, odometerUpdatedAt: '2024-01-19' },
    ]);
  });

  it('has distance milestones only within its history', async () => {
    await importRows(ROWS);

    expect(context.database.select().from(milestones).all()).toMatchObject([
      { kind: 'added' },
      { distance: 20000, date: '2024-01-19' },
    ]);
  });
});

describe('an existing car', () => {
  it('is preselected by its name', async () => {
    createTestCar(context, { name: 'Clio' });
    const carId = createTestCar(context, { name: 'PANDA', odometer: 30_000 });
    await importRows(ROWS);

    expect(listEntries()).toMatchObject([{ carId }, { carId }]);
  });

  it('is not used when the user chooses a new car', async () => {
    createTestCar(context, { name: 'Panda' });
    await importRows(ROWS, { targets: new Map([['Panda', { carId: null }]]) });

    expect(selectCars(context.database)).toHaveLength(2);
  });

  it('gets the readings converted to its unit', async () => {
    createTestCar(context, { name: 'Panda', unit: 'mi', odometer: 30_000 });
    await importRows(ROWS);

    expect(listEntries()).toMatchObject([{ odometer: 12117 }, { odometer: 12490 }]);
  });

  it('supplies the units for a file that states none', async () => {
    createTestCar(context, { unit: 'mi', fuelType: 'electric', odometer: 9_500 });
    await importBytes(
      context,
      encodeLines(['Date,Odometer,Quantity,Cost', '2024-01-05,9000,40,12']),
    );

    expect(listEntries()).toMatchObject([{ odometer: 9000, quantityUnit: 'kWh' }]);
  });

  it.each([
    ['lower than an earlier entry', 20200, [19500, 20200, null]],
    ['higher than a later entry', 19400, [null, 19400, 20100]],
  ])('drops an imported reading that is %s', async (_conflict, odometer, expected) => {
    createTestEntry(context, createTestCar(context, { name: 'Panda', odometer: 30_000 }), {
      date: '2024-01-10',
      odometer,
    });
    await importRows(ROWS);

    expect(listEntries().map((entry) => entry.odometer)).toEqual(expected);
  });
});

describe('a file whose readings do not fit the only car', () => {
  const OLDER_CAR_FILE = encodeLines([
    'Date,Odometer,Litres,Cost',
    '2024-01-05,69500,40,60',
    '2024-01-19,70066,35,52',
  ]);
  let carId: string;

  beforeEach(() => {
    carId = createTestCar(context, { odometer: 6_000 });
  });

  it.each([
    ['goes to a new car by default', undefined, [6_000, 70_066]],
    ['keeps the odometer when that car is chosen', {}, [6_000]],
    ['sets the odometer when the user trusts its readings', { trustsFileReadings: true }, [70_066]],
  ])('%s', async (_behaviour, target, expectedOdometers) => {
    await importBytes(
      context,
      OLDER_CAR_FILE,
      target && { targets: new Map([['', { carId, ...target }]]) },
    );

    expect(selectCars(context.database).map(({ odometer }) => odometer)).toEqual(expectedOdometers);
  });
});

describe("the car's price", () => {
  const createFile = (price: number): Uint8Array =>
    encodeLines(['Date,Odometer,Category,Cost (£)', `2024-01-05,120,Purchase,${price}`]);

  it('is stored on the car', async () => {
    await importBytes(context, createFile(9000));

    expect(selectCars(context.database)).toMatchObject([
      {
        purchasePriceCents: 900_000,
        purchaseCurrency: 'GBP',
        purchaseDate: '2024-01-05',
        purchaseOdometer: 120,
      },
    ]);
  });

  it('is never replaced', async () => {
    await importBytes(context, createFile(9000));
    await importBytes(context, createFile(500));

    expect(selectCars(context.database)).toMatchObject([{ purchasePriceCents: 900_000 }]);
  });
});

it('refuses to import while a question is unresolved', async () => {
  await expect(importRows(['01/02/2024,1000,40,60,'])).rejects.toThrow(
    'Unresolved import question: dateOrder',
  );
});

describe('duplicates', () => {
  const TOP_UP = '2024-01-05,,2,3.2,Panda';

  it('keeps equal rows of one file as separate entries', async () => {
    await importRows([TOP_UP, TOP_UP]);

    expect(listEntries()).toHaveLength(2);
  });

  it('adds only the additional copy of an equal row', async () => {
    await importRows([TOP_UP, TOP_UP]);
    await importRows([TOP_UP, TOP_UP, TOP_UP]);

    expect(listEntries()).toHaveLength(3);
  });

  it('distinguishes two equal payments of one day by their odometers', async () => {
    await importRows(['2024-01-05,1400,13,20,Panda']);
    await importRows(['2024-01-05,1000,13,20,Panda', '2024-01-05,1400,13,20,Panda']);

    expect(listEntries()).toMatchObject([{ odometer: 1400 }, { odometer: 1000 }]);
  });

  it('adds nothing when the first import went to a car with another name', async () => {
    createTestCar(context, { name: 'Panda' });
    const carId = createTestCar(context, { name: 'Work car', unit: 'mi', odometer: 30_000 });
    await importRows(ROWS, { targets: new Map([['Panda', { carId }]]) });
    await importRows(ROWS);

    expect(listEntries()).toHaveLength(2);
  });

  it('applies the remembered answers to a second import, which then adds nothing', async () => {
    const rows = ['01/02/2024,1000,40,1.250,', '01/03/2024,1500,40,1.300,'];
    await importRows(rows, {
      answers: { currency: 'GBP', dateOrder: 'monthFirst', decimalSeparator: ',' },
    });
    await importRows(rows);

    expect(listEntries()).toHaveLength(2);
  });

  it('remembers a corrected column for a file with the same header', async () => {
    const lines = ['Date,Litres,Cost,My share', '2024-01-05,40,60,20'];
    const { history } = await previewBytes(context, encodeLines(lines));
    await importBytes(context, encodeLines(lines), {
      answers: answerBySubject(history.questions, { 'My share': 'amount' }),
    });
    await importBytes(context, encodeLines([...lines, '2024-01-19,30,45,15']));

    expect(listEntries()).toMatchObject([{ amountCents: 2000 }, { amountCents: 1500 }]);
  });

  it('adds nothing when a type is chosen differently the second time', async () => {
    const file = encodeLines(['Date,Category,Cost', '2024-01-05,Road tax,190']);
    const { history } = await previewBytes(context, file);
    await importBytes(context, file);
    await importBytes(context, file, {
      answers: answerBySubject(history.questions, { 'Road tax': 'other' }),
    });

    expect(listEntries()).toHaveLength(1);
  });

  it.each(['missing-amount', 'readings-only', 'purchase-and-parts'])(
    'adds nothing from %s a second time',
    async (name) => {
      const file = readFileSync(`tests/fixtures/historyImport/${name}.csv`);
      await importBytes(context, file);
      const importedRecords = selectBackupRecords(context.database);
      await importBytes(context, file);

      expect(selectBackupRecords(context.database)).toEqual(importedRecords);
    },
  );

  it('adds nothing after the type of an imported entry was corrected', async () => {
    const file = encodeLines(['Date,Category,Cost', '2024-01-05,Parking,4', '2024-01-06,Toll,9']);
    await importBytes(context, file);
    context.sqlJsDatabase.run(`update entries set type = 'other' where type = 'toll'`);
    await importBytes(context, file);

    expect(listEntries()).toHaveLength(2);
  });

  it.each([
    `amount_cents = 5500`,
    `date = '2024-01-20'`,
    `amount_cents = 5500, date = '2024-01-20'`,
  ])('adds only the new row of a later export after the edit %s', async (assignments) => {
    await importRows(ROWS);
    context.sqlJsDatabase.run(`update entries set ${assignments} where odometer = 20100`);
    await importRows([...ROWS, '2024-02-02,20700,38,57,Panda']);

    expect(listEntries().map(({ odometer }) => odometer)).toEqual([19500, 20100, 20700]);
  });

  it('adds nothing after the only imported entry was edited twice', async () => {
    const file = encodeLines(['Date,Category,Cost', '2024-01-05,Parking,4']);
    await importBytes(context, file);
    context.sqlJsDatabase.run(`update entries set amount_cents = 500`);
    context.sqlJsDatabase.run(`update entries set date = '2024-01-06'`);
    await importBytes(context, file);

    expect(listEntries()).toHaveLength(1);
  });

  it('takes a payment on another day of the month for the one that Leeway logged', async () => {
    await seedBackupData(context);
    const { plan } = await previewBytes(
      context,
      encodeLines(['Date,Car,Lease', '2026-12-10,León,315']),
    );

    expect(plan).toMatchObject({ recordCount: 0, duplicateCount: 1 });
  });
});
