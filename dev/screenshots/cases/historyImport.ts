import { pickFiles } from '../../automation/pickFiles';
import type { PreviewDriver } from '../../automation/PreviewDriver';
import { createFuelioText, createSpreadsheetText } from '../../scenarios/historyFiles';
import type { ScreenCase } from '../screenCase';
import { createWorkbook } from '../../scenarios/workbooks';

const FUELIO_TEXT = createFuelioText(86);
const SPREADSHEET_TEXT = createSpreadsheetText(40);
const LONG_VALUES_TEXT = createFuelioText(
  1_200,
  'The long-wheelbase family camper van 2019',
).replace('412.50', '1234567.89');
const OPEN_OPTIONS_TEXT = 'Date,Quantity,Cost\n01/02/2026,11,$41.250\n01/03/2026,9,$33.750';
const COST_COLUMNS_TEXT = [
  'Fecha;Km;Gasolina;Seguro;Parking;ITV;Total',
  '14/03/2026;42.000;61,20;;2,50;;63,70',
  '28/03/2026;42.610;58,75;412,50;;41,90;513,15',
].join('\n');

const CATEGORIES_TEXT = [
  'Date,Expense,Amount (£)',
  '2024-01-02,Purchase,9000',
  ...Array.from({ length: 86 }, () => '2025-02-03,Unleaded,57.12'),
  ...Array.from({ length: 14 }, () => '2025-03-04,Parts,80.70'),
  ...['2024', '2025', '2026'].flatMap((year) => [
    `${year}-04-05,DVLA,190`,
    `${year}-05-06,Insurance,420`,
    `${year}-12-31,Total,2624`,
  ]),
].join('\n');
const FREE_TEXT = [
  'Date,Description,Litres,Cost,Currency,Tank status,Paid on',
  '2026-01-03,Petrol Toddington Services,38,60.00,GBP,Brim,2026-02-01',
  '2026-01-10,Gulf Oil,12,18.50,GBP,Part,2026-02-01',
  '2026-01-17,Roof box,,250,GBP,,2026-02-01',
  '2026-01-24,Floor mats,,25,Pts,,2026-02-01',
].join('\n');
const OLDER_CAR_TEXT = 'Date,Odometer\n2026-03-01,69500\n2026-04-01,70066\n2026-05-01,71200';
const SHEET_ROWS = [
  ['Date', 'Odometer', 'Litres', 'Cost'],
  [new Date('2026-03-14'), 42_000, 38.2, 61.2],
  [new Date('2026-03-28'), 42_610, 36.5, 58.75],
];

async function openImport(driver: PreviewDriver): Promise<void> {
  await driver.pressButton(driver.t('settings.title'));
  await driver.pressButton(driver.t('settings.importHistory'));
}

async function chooseFile(
  driver: PreviewDriver,
  buttonName: string,
  content: string | Buffer,
  name = 'car-history.csv',
): Promise<void> {
  await pickFiles(driver, buttonName, { [name]: Buffer.from(content) });
}

async function openFile(
  driver: PreviewDriver,
  content: string | Buffer,
  name?: string,
): Promise<void> {
  await openImport(driver);
  await chooseFile(driver, driver.t('historyImport.pickFile'), content, name);
}

async function openImportPreview(driver: PreviewDriver, content = FUELIO_TEXT): Promise<void> {
  await openFile(driver, content);
  await driver.waitForText(driver.t('historyImport.ready'));
}

function pressImport(driver: PreviewDriver): Promise<void> {
  return driver.pressButton(/^Import(ar)? \d/);
}

async function importFile(driver: PreviewDriver): Promise<void> {
  await openImportPreview(driver);
  await pressImport(driver);
  await driver.waitForText(driver.t('historyImport.openStory'));
}

/** Keeps a transient step visible by discarding the timer that would end it. */
async function suspendAtStep(
  driver: PreviewDriver,
  stepText: string,
  startStep: () => Promise<void>,
): Promise<void> {
  const originalSetTimeout = await driver.page.evaluateHandle('({ setTimeout })');
  await driver.page.evaluate('window.setTimeout = () => 0; undefined');
  await startStep();
  await driver.waitForText(stepText);
  await originalSetTimeout.evaluate((original) => void Object.assign(window, original));
}

async function openSecondStep(driver: PreviewDriver, content: string): Promise<void> {
  await openFile(driver, content);
  await driver.pressButton(driver.t('historyImport.continue'));
}

async function chooseMismatchedCar(driver: PreviewDriver): Promise<void> {
  await openSecondStep(driver, OLDER_CAR_TEXT);
  await driver.pressButton(new RegExp(`^${driver.t('historyImport.addTo')}`));
  await driver.page.getByRole('radio').nth(1).click();
  await driver.waitForText(driver.t('historyImport.mismatch.title'));
}

function createCase(name: string, scenario: string, navigate: ScreenCase['navigate']): ScreenCase {
  return { name: `history-import-${name}`, parameters: { scenario }, navigate };
}

export const screenCases: ScreenCase[] = [
  createCase('start', 'empty', openImport),
  createCase('reading', 'empty', async (driver, t) => {
    await openImport(driver);
    await suspendAtStep(driver, t('historyImport.reading'), () =>
      chooseFile(driver, t('historyImport.pickFile'), FUELIO_TEXT),
    );
  }),
  createCase('mapping', 'empty', (driver) => openFile(driver, SPREADSHEET_TEXT)),
  createCase('mapping-cost-columns', 'empty', (driver) => openFile(driver, COST_COLUMNS_TEXT)),
  createCase('mapping-incomplete', 'empty', (driver) =>
    openFile(driver, '2026-03-01,18,7\n2026-03-09,25,4'),
  ),
  createCase('mapping-sheet', 'empty', async (driver) => {
    await openFile(driver, SPREADSHEET_TEXT);
    await driver.pressButton(/^Litros/);
  }),
  createCase('mapping-hints', 'empty', (driver) =>
    openFile(driver, FREE_TEXT.replace('Tank status', 'Level')),
  ),
  createCase('sheets', 'empty', async (driver) => {
    const workbook = await createWorkbook({ Golf: SHEET_ROWS, Polo: SHEET_ROWS });
    await openFile(driver, Buffer.from(workbook), 'Our cars.xlsx');
  }),
  createCase('types', 'empty', (driver) => openSecondStep(driver, CATEGORIES_TEXT)),
  createCase('types-sheet', 'empty', async (driver) => {
    await openSecondStep(driver, CATEGORIES_TEXT);
    await driver.pressButton(/^DVLA/);
  }),
  createCase('types-free-text', 'empty', (driver) => openSecondStep(driver, FREE_TEXT)),
  createCase('other-car', 'rollover', (driver) => openSecondStep(driver, OLDER_CAR_TEXT)),
  createCase('other-car-question', 'rollover', chooseMismatchedCar),
  createCase('undo', 'empty', async (driver, t) => {
    await importFile(driver);
    await driver.pressButton(t('historyImport.undo.thisImport'));
    await driver.waitForText(t('historyImport.undo.title'));
  }),
  createCase('undo-list', 'empty', async (driver, t) => {
    await importFile(driver);
    await driver.pressButton(t('common.back'));
    await driver.pressButton(t('historyImport.undo.anImport'));
  }),
  createCase('preview', 'demo', (driver) => openImportPreview(driver)),
  createCase('preview-rows', 'empty', async (driver, t) => {
    await openImportPreview(driver);
    await driver.page
      .getByText(t('historyImport.reasons.odometerOutOfOrder'))
      .scrollIntoViewIfNeeded();
  }),
  createCase('preview-long-values', 'long-values', (driver) =>
    openImportPreview(driver, LONG_VALUES_TEXT),
  ),
  createCase('preview-open-options', 'empty', async (driver, t) => {
    await openFile(driver, OPEN_OPTIONS_TEXT);
    await driver.pressButton(t('historyImport.continue'));
  }),
  createCase('skipped-rows', 'empty', async (driver) => {
    await openImportPreview(driver, FUELIO_TEXT + '\nParking,soon,0,5,,2.50,0,0'.repeat(5_000));
    await driver.pressButton(/5,?001/);
  }),
  createCase('saving', 'empty', async (driver, t) => {
    await openImportPreview(driver);
    await suspendAtStep(driver, t('historyImport.savingRow'), () => pressImport(driver));
  }),
  createCase('result', 'empty', importFile),
  createCase('repeated', 'empty', async (driver, t) => {
    await importFile(driver);
    await chooseFile(driver, t('historyImport.importOtherFile'), FUELIO_TEXT);
    await driver.waitForText(t('historyImport.nothingToAdd'));
  }),
  createCase('workbook', 'empty', (driver) =>
    openFile(driver, Buffer.from('d0cf11e0', 'hex'), 'Fuel log.xls'),
  ),
  createCase('failure', 'empty', (driver) => openFile(driver, 'Shopping list', 'notes.txt')),
  {
    name: 'csv-export-cars',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.pressButton(t('settings.title'));
      await driver.pressButton(t('csvExport.title'));
    },
  },
];
