import JSZip from 'jszip';
import { createWorkbook } from '@/dev/scenarios/workbooks';
import { answerBySubject } from '@/tests/support/historyFiles';
import { parseHistoryFile } from '../parseHistoryFile';

// Hermes has no Worker. In Node, read-excel-file would inflate a large sheet in one of these.
jest.mock('worker_threads', () => ({}));

const HEADER = ['Date', 'Litres', 'Cost'];
const FILL = [new Date('2024-01-05'), 40, 60];
const SHEET_ENTRY_NAME = 'xl/worksheets/sheet0.xml';

async function createWorkbookWithXml(sheetXml: string): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(await createWorkbook({ Log: [] }));
  return archive.file(SHEET_ENTRY_NAME, sheetXml).generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

it('reads a date cell as the same day in every time zone', async () => {
  const { cars } = await parseHistoryFile(await createWorkbook({ Log: [HEADER, FILL] }));

  expect(cars).toMatchObject([{ name: '', entries: [{ line: 2, date: '2024-01-05' }] }]);
});

it('reads a number cell with three decimals without a question', async () => {
  const bytes = await createWorkbook({ Log: [HEADER, [new Date('2024-01-05'), 1, 1.234]] });

  expect(await parseHistoryFile(bytes)).toMatchObject({
    cars: [{ entries: [{ amountCents: 123 }] }],
    unresolvedQuestions: [],
  });
});

it.each([
  ['"£"#,##0.00', 'GBP'],
  ['[$£-809]#,##0.00;[Red]\\-[$£-809]#,##0.00', 'GBP'],
  ['_-"£"* #,##0.00_-;_-"£"* "-"??_-;_-@_-', 'GBP'],
  ['[$$-409]#,##0.00', 'USD'],
  ['#,##0.00\\ [$CHF]', 'CHF'],
  ['#,##0.00\\ "zł"', 'PLN'],
  // Neither a locale nor padding shows a currency, so the default applies.
  ['[$-409]0.00', 'EUR'],
  ['#,##0.00\\ _£', 'EUR'],
])('reads an amount with the number format %s in %s', async (amountFormat, currency) => {
  const rows = [HEADER, [new Date('2024-01-05'), 40, { amount: 60.5 }]];
  const { cars } = await parseHistoryFile(await createWorkbook({ Log: rows }, amountFormat));

  expect(cars).toMatchObject([{ entries: [{ amountCents: 6050, currency }] }]);
});

it('reads a sheet above 512 KiB without a Worker', async () => {
  const rows = Array.from({ length: 300 }, () => [...FILL, 'x'.repeat(2_000)]);
  const { cars } = await parseHistoryFile(
    await createWorkbook({ Log: [[...HEADER, 'Note'], ...rows] }),
  );

  expect(cars[0]?.entries).toHaveLength(300);
});

it('rejects a sheet with a value in its last possible cell', async () => {
  const xml =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';

  await expect(parseHistoryFile(await createWorkbookWithXml(xml))).rejects.toMatchObject({
    code: 'tooManyRows',
  });
});

describe('several sheets', () => {
  const CAR_SHEETS = { Golf: [HEADER, FILL], Polo: [HEADER, FILL] };

  it('asks nothing when only one holds rows', async () => {
    const bytes = await createWorkbook({ About: [['Kept by Sam']], Golf: [HEADER, FILL] });

    expect((await parseHistoryFile(bytes)).unresolvedQuestions).toEqual([]);
  });

  it('asks about each whose name may be a car', async () => {
    const { unresolvedQuestions } = await parseHistoryFile(await createWorkbook(CAR_SHEETS));

    expect(unresolvedQuestions).toMatchObject([{ subject: 'Golf' }, { subject: 'Polo' }]);
  });

  it.each([
    ['ownCar', 'ownCar', ['Golf', 'Polo']],
    ['ownCar', 'excluded', ['Golf']],
    ['ownCar', 'sharedCar', ['Golf', '']],
    ['sharedCar', 'sharedCar', ['']],
  ])('gives for the answers %s and %s the cars %j', async (Golf, Polo, expected) => {
    const bytes = await createWorkbook(CAR_SHEETS);
    const answers = answerBySubject((await parseHistoryFile(bytes)).questions, { Golf, Polo });

    expect((await parseHistoryFile(bytes, answers)).cars.map(({ name }) => name)).toEqual(expected);
  });

  it('joins sheets that are named after types, each with its own columns', async () => {
    const services = [
      ['Work done', 'Date', 'Cost'],
      ['Wipers', new Date('2024-02-01'), 24],
    ];
    const { cars } = await parseHistoryFile(
      await createWorkbook({ Fuel: [HEADER, FILL], Services: services }),
    );

    expect(cars).toMatchObject([
      { entries: [{ type: 'fill' }, { type: 'service', sheet: 'Services' }] },
    ]);
  });
});
