import { selectCars } from '@/database/cars';
import { selectEntriesForExport } from '@/database/csvExport';
import { milestones } from '@/database/schema';
import { encodeLines, importBytes } from '@/tests/support/historyFiles';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { previewImport, type ImportChoices } from './previewImport';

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
  await previewImport(context, encodeLines([HEADER, ...ROWS]));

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
  context.sqlJsDatabase.run(`
    create temp table copies as
      with recursive numbers(value) as (select 1 union all select value + 1 from numbers limit 149998)
      select entries.* from entries, numbers;
    update copies set id = rowid;
    insert into entries select * from copies`);

  await expect(importRows(ROWS)).rejects.toMatchObject({ code: 'tooManyEntries' });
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
    const carId = createTestCar(context, { name: 'PANDA' });
    await importRows(ROWS);

    expect(listEntries()).toMatchObject([{ carId }, { carId }]);
  });

  it('is not used when the user chooses a new car', async () => {
    createTestCar(context, { name: 'Panda' });
    await importRows(ROWS, { targetCarIds: new Map([['Panda', null]]) });

    expect(selectCars(context.database)).toHaveLength(2);
  });

  it('gets the readings converted to its unit', async () => {
    createTestCar(context, { name: 'Panda', unit: 'mi' });
    await importRows(ROWS);

    expect(listEntries()).toMatchObject([{ odometer: 12117 }, { odometer: 12490 }]);
  });

  it('supplies the units for a file that states none', async () => {
    createTestCar(context, { unit: 'mi', fuelType: 'electric' });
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
    createTestEntry(context, createTestCar(context, { name: 'Panda' }), {
      date: '2024-01-10',
      odometer,
    });
    await importRows(ROWS);

    expect(listEntries().map((entry) => entry.odometer)).toEqual(expected);
  });

  it('accepts history above the reading entered with the car', async () => {
    createTestCar(context, { name: 'Panda', odometer: 100 });
    await importRows(ROWS);

    expect(selectCars(context.database)).toMatchObject([{ odometer: 20100 }]);
  });
});

describe('duplicates', () => {
  const TOLL = '2024-01-05,,,3.2,Panda';

  it('keeps equal rows of one file as separate entries', async () => {
    await importRows([TOLL, TOLL]);

    expect(listEntries()).toHaveLength(2);
  });

  it('adds only the additional copy of an equal row', async () => {
    await importRows([TOLL, TOLL]);
    await importRows([TOLL, TOLL, TOLL]);

    expect(listEntries()).toHaveLength(3);
  });

  it('distinguishes two equal payments of one day by their odometers', async () => {
    await importRows(['2024-01-05,1400,13,20,Panda']);
    await importRows(['2024-01-05,1000,13,20,Panda', '2024-01-05,1400,13,20,Panda']);

    expect(listEntries()).toMatchObject([{ odometer: 1400 }, { odometer: 1000 }]);
  });

  it('adds nothing when the first import went to a car with another name', async () => {
    createTestCar(context, { name: 'Panda' });
    const carId = createTestCar(context, { name: 'Work car', unit: 'mi' });
    await importRows(ROWS, { targetCarIds: new Map([['Panda', carId]]) });
    await importRows(ROWS);

    expect(listEntries()).toHaveLength(2);
  });

  it.each<ImportChoices['overrides']>([
    {},
    { currency: 'GBP' },
    { dateOrder: 'monthFirst' },
    { decimalSeparator: ',' },
  ])('adds nothing with the preselected options after an import with %j', async (overrides) => {
    const rows = ['01/02/2024,1000,40,1.250,', '01/03/2024,1500,40,1.300,'];
    await importRows(rows, { overrides });
    await importRows(rows);

    expect(listEntries()).toHaveLength(2);
  });
});
