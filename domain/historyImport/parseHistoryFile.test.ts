import JSZip from 'jszip';
import { parseHistoryFile } from './parseHistoryFile';

const CLEAN_TEXT = 'Fecha,Km,Litros,Importe,Nota\n2024-01-25,12000,40.5,1060.75,Peñón a 2 €\n';
const CLEAN_ENTRY = {
  date: '2024-01-25',
  odometer: 12000,
  quantity: 40.5,
  amountCents: 106075,
  note: 'Peñón a 2 €',
};
const TITLE_LINES = 'Mi coche\nGastos, 2024\nExportado\t2024-02-01\n\nHoja 1\n';

function encodeWindows1252(text: string): Uint8Array {
  return Buffer.from(text.replaceAll('€', '\x80'), 'latin1');
}

function createArchive(files: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const archive = new JSZip();
  for (const [name, content] of Object.entries(files)) archive.file(name, content);
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

async function readEntries(bytes: Uint8Array) {
  return (await parseHistoryFile(bytes)).cars[0]?.entries;
}

it.each([
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${CLEAN_TEXT}`)],
  ['UTF-16LE with a BOM', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
  ['UTF-16BE with a BOM', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le').swap16()],
  [
    'Windows-1252 with tabs and five title lines',
    encodeWindows1252(TITLE_LINES + CLEAN_TEXT.replaceAll(',', '\t')),
  ],
])('reads %s', async (_encoding, bytes) => {
  expect(await readEntries(bytes)).toMatchObject([CLEAN_ENTRY]);
});

it('reads Windows-1252 whose first accent comes after 1,000 rows', async () => {
  const text = `Date,Cost,Note\n${'2024-01-05,60,\n'.repeat(1_000)}2024-01-06,60,Alcalá\n`;
  const entries = await readEntries(encodeWindows1252(text));

  expect(entries?.at(-1)?.note).toBe('Alcalá');
});

it.each([
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,,\n')],
  ['a NUL character', CLEAN_TEXT.replace('Peñón', 'Peñón\0')],
  ['a separator line', `sep=,\n${CLEAN_TEXT}`],
  [
    'upper-case headers with spaces',
    CLEAN_TEXT.replace('Fecha,Km,Litros', ' FECHA , KM , LITROS '),
  ],
  [
    'each line saved as one cell',
    'Fecha,Km,Litros,Importe,Nota\n"2024-01-25,""12,000"",40.5,1060.75,""Peñón a 2 €"""',
  ],
  [
    'semicolons, padded with commas by a spreadsheet',
    'Fecha;Km;Litros;Importe;Nota,,,\n2024-01-25;12000;40,5;1060,75;Peñón a 2 €,',
  ],
  ['spaces before quoted cells', CLEAN_TEXT.replace('12000', ' "12,000"')],
  [
    'Spanish number and date formats',
    'Fecha;Km;Litros;Importe;Nota\n25-ene-24;12.000;40,5;1.060,75 €;Peñón a 2 €',
  ],
])('reads a file with %s', async (_variant, text) => {
  expect(await readEntries(Buffer.from(text))).toMatchObject([CLEAN_ENTRY]);
});

it('reads the CSV file inside a ZIP archive', async () => {
  const bytes = await createArchive({
    'vehicle-1-sync.csv': CLEAN_TEXT,
    '__MACOSX/._vehicle-1-sync.csv': '',
  });

  expect(await readEntries(bytes)).toMatchObject([CLEAN_ENTRY]);
});

it.each([
  ['an .ods workbook', 'workbook', { 'content.xml': '' }],
  ['an incomplete .xlsx workbook', 'damagedArchive', { 'xl/workbook.xml': '' }],
  [
    'a workbook that unpacks to over 20 MB',
    'tooLarge',
    { 'xl/workbook.xml': new Uint8Array(20_971_521) },
  ],
  ['an archive without a CSV file', 'archiveContent', { 'backup.json': '{}' }],
  ['an archive with two CSV files', 'archiveContent', { 'a.csv': CLEAN_TEXT, 'b.csv': CLEAN_TEXT }],
  ['an archive that unpacks to over 20 MB', 'tooLarge', { 'a.csv': new Uint8Array(20_971_521) }],
])('rejects %s as %s', async (_description, code, files) => {
  await expect(parseHistoryFile(await createArchive(files))).rejects.toMatchObject({ code });
});

it.each([
  ['an .xls workbook', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a truncated archive', 'damagedArchive', Buffer.from('504b03040a00', 'hex')],
  ['a file over 20 MB', 'tooLarge', Buffer.alloc(20_971_521)],
  ['100,001 rows', 'tooManyRows', Buffer.from(`Date,Cost\n${'2024-01-05,6\n'.repeat(100_001)}`)],
  [
    '150,008 amounts',
    'tooManyEntries',
    Buffer.from(
      `Date,Fuel,Service,Insurance,Tax,Tolls,Parking,Lease,Other\n${'2024-01-05,2,3,4,5,6,7,8,9\n'.repeat(18_751)}`,
    ),
  ],
  ['an empty file', 'noRows', Buffer.alloc(0)],
  ['a header without rows', 'noRows', Buffer.from('Date,Cost\n')],
  ['prose', 'noTable', Buffer.from('Dear Sam,\nthe car is outside.')],
])('rejects %s as %s', async (_description, code, bytes) => {
  await expect(parseHistoryFile(bytes)).rejects.toMatchObject({ code });
});

it('names the line of an unclosed quote', async () => {
  const bytes = Buffer.from('Date,Cost,Note\n2024-01-05,60,\n2024-01-06,60,"Open\n2024-01-07,60,');

  await expect(parseHistoryFile(bytes)).rejects.toMatchObject({ code: 'unclosedQuote', line: 3 });
});

it('reports progress after each 1,000 rows', async () => {
  const reportProgress = jest.fn(async (_progress: number) => {});
  await parseHistoryFile(
    Buffer.from(`Date,Cost\n${'2024-01-05,60\n'.repeat(2_000)}`),
    {},
    { reportProgress },
  );

  expect(reportProgress.mock.calls.flat()).toEqual([0.5, 1]);
});
