import type { ParseKeys } from 'i18next';
import { pickFiles } from '../../automation/pickFiles';
import type { PreviewDriver } from '../../automation/PreviewDriver';
import { createFormPdf } from '../../scenarios/files/createFormPdf';
import { createFormPhoto } from '../../scenarios/files/createFormPhoto';
import type { ScreenCase } from '../screenCase';

type Step = (driver: PreviewDriver) => Promise<void>;

const PHOTO_FILE = { 'front.jpg': createFormPhoto('inspection') };
const PDF_FILE = { 'policy.pdf': createFormPdf({ title: 'Póliza', fields: {} }) };

const openList: Step = (driver) => driver.openTab('Documents');

function pressButton(key: ParseKeys): Step {
  return (driver) => driver.pressButton(driver.t(key));
}

function attachFiles(sourceKey: ParseKeys, contentsByName: Record<string, Uint8Array>): Step {
  return (driver) => pickFiles(driver, driver.t(sourceKey), contentsByName);
}

function createCase(
  name: string,
  parameters: ScreenCase['parameters'],
  ...steps: Step[]
): ScreenCase {
  return {
    name: `documents-${name}`,
    parameters,
    async navigate(driver) {
      for (const runStep of steps) await runStep(driver);
    },
  };
}

const DEMO = { scenario: 'demo' };
const ERRORS = { scenario: 'document-errors' };
const LONG_VALUES = { scenario: 'long-values' };
const DENIED = { scenario: 'demo', permissions: 'denied' };

const waitForPdf: Step = (driver) => driver.findControl('img', 'PDF page 1').waitFor();
const EDITOR_STEPS = [openList, pressButton('documents.add')];
const INSURANCE_STEPS = [openList, pressButton('documentKinds.insurance'), waitForPdf];
const REGISTRATION_STEPS = [openList, pressButton('documentKinds.registration')];
const RECEIPT_STEPS = [
  pressButton('home.logFill'),
  pressButton('receipt.title'),
  attachFiles('attachments.sources.photos', PHOTO_FILE),
];

export const screenCases: ScreenCase[] = [
  createCase('list', DEMO, openList),
  createCase('list-statuses', ERRORS, openList),
  createCase('list-long-values', LONG_VALUES, openList),
  createCase('list-empty', { scenario: 'financed' }, openList),
  createCase('list-no-car', { scenario: 'empty' }, openList),
  createCase(
    'list-error',
    DEMO,
    ({ page }) => page.evaluate(() => void window.dispatchEvent(new Event('leeway:fail-database'))),
    openList,
  ),
  createCase('editor', DEMO, ...EDITOR_STEPS),
  createCase('editor-invalid', DEMO, ...EDITOR_STEPS, pressButton('documentEditor.save')),
  createCase('editor-source', DEMO, ...EDITOR_STEPS, pressButton('documentEditor.addFile')),
  createCase('editor-denied', DENIED, ...EDITOR_STEPS, pressButton('attachments.sources.camera')),
  createCase(
    'editor-rejected',
    DEMO,
    ...EDITOR_STEPS,
    attachFiles('attachments.sources.files', { 'notes.docx': Uint8Array.of(80, 75, 3, 4) }),
  ),
  createCase(
    'editor-replacement',
    ERRORS,
    pressButton('attention.openDocument'),
    pressButton('viewer.addReplacement'),
    attachFiles('attachments.sources.files', { ...PHOTO_FILE, ...PDF_FILE }),
    (driver) => driver.enterText(driver.t('common.note'), 'Comprehensive, €300 excess'),
    (driver) => driver.selectDate(`${driver.t('documentEditor.expires')},`, '2028-01-07'),
  ),
  createCase('editor-long-values', LONG_VALUES, ...INSURANCE_STEPS, pressButton('viewer.edit')),
  createCase(
    'editor-delete',
    DEMO,
    ...REGISTRATION_STEPS,
    pressButton('viewer.edit'),
    pressButton('documentEditor.delete'),
  ),
  createCase('viewer-pdf', DEMO, ...INSURANCE_STEPS),
  createCase('viewer-expired', ERRORS, ...INSURANCE_STEPS),
  createCase(
    'viewer-replaced',
    DEMO,
    openList,
    pressButton('documents.statuses.replaced'),
    waitForPdf,
  ),
  createCase(
    'viewer-photos',
    ERRORS,
    openList,
    pressButton('documentKinds.inspection'),
    pressButton('viewer.nextFile'),
  ),
  createCase('viewer-zoomed', DEMO, ...REGISTRATION_STEPS, (driver) =>
    driver
      .findControl('img', driver.t('viewer.photo', { position: 1 }))
      .dblclick({ position: { x: 90, y: 90 } }),
  ),
  createCase('viewer-long-values', LONG_VALUES, ...REGISTRATION_STEPS),
  createCase(
    'viewer-no-file',
    { scenario: 'expired-document' },
    pressButton('attention.openDocument'),
  ),
  createCase('viewer-locked', ERRORS, openList, async (driver) => {
    await driver.pressButton('Contrato de compra');
    await driver.waitForText(driver.t('viewer.errors.locked.title'));
  }),
  createCase('viewer-damaged', ERRORS, openList, (driver) => driver.pressButton('Garantía')),
  createCase('viewer-missing', ERRORS, ...REGISTRATION_STEPS),
  createCase('receipt-row', DEMO, ...RECEIPT_STEPS, (driver) =>
    driver.findControl('button', driver.t('receipt.view')).scrollIntoViewIfNeeded(),
  ),
  createCase('receipt-viewer', DEMO, ...RECEIPT_STEPS, pressButton('receipt.view')),
  createCase('reminders-denied', DENIED, pressButton('settings.title'), (driver) =>
    driver.findControl('switch', driver.t('reminders.title')).scrollIntoViewIfNeeded(),
  ),
];
