import type { ParseKeys } from 'i18next';
import { pickFiles } from '../../automation/pickFiles';
import { PRESS_STALE_REMINDER_EVENT } from '../../previewEvents';
import { createFormPdf } from '../../scenarios/files/createFormPdf';
import { createFormPhoto } from '../../scenarios/files/createFormPhoto';
import { createCase, openTab, pressButton, selectDate, type Step } from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const PHOTO_FILE = { 'front.jpg': createFormPhoto('inspection') };
const PDF_FILE = { 'policy.pdf': createFormPdf({ title: 'Póliza', fields: {} }) };
const TERMS_FILE = {
  'Condiciones generales 2027.pdf': createFormPdf({ title: 'Condiciones', fields: {} }),
};

const openList = openTab('Documents');

function attachFiles(sourceKey: ParseKeys, contentsByName: Record<string, Uint8Array>): Step {
  return (driver) => pickFiles(driver, driver.t(sourceKey), contentsByName);
}

const DEMO = { scenario: 'demo' };
const ERRORS = { scenario: 'document-errors' };
const LONG_VALUES = { scenario: 'long-values' };
const DENIED = { scenario: 'demo', permissions: 'denied' };
const PENDING_PHOTO = { scenario: 'all-fine', photo: 'pending' };

const waitForPdf: Step = (driver) => driver.findControl('img', 'PDF page 1').waitFor();
const expandArchive: Step = async (driver, t) => {
  await driver.findControl('button', t('documentKinds.licence')).hover();
  await driver.page.mouse.wheel(0, 5_000);
  await driver.pressButton(t('documents.archive', { documentCount: 2 }));
  await driver.findControl('button', t('documents.statuses.replaced')).waitFor();
  await driver.page.mouse.wheel(0, 5_000);
};
const EDITOR_STEPS = [openList, pressButton('documents.add')];
const INSURANCE_STEPS = [openList, pressButton('documentKinds.insurance'), waitForPdf];
const REGISTRATION_STEPS = [openList, pressButton('documentKinds.registration')];
const SECOND_POLICY_STEPS = [
  ...EDITOR_STEPS,
  selectDate('documentEditor.expires', '2029-01-08'),
  pressButton('documentEditor.save'),
];
const ROADSIDE_STEPS = [openList, pressButton('roadside.title')];
const RECEIPT_STEPS = [
  pressButton('home.logFill'),
  pressButton('receipt.title'),
  attachFiles('attachments.sources.photos', PHOTO_FILE),
];

export const screenCases: ScreenCase[] = [
  createCase('documents-list', DEMO, openList),
  createCase('documents-list-statuses', ERRORS, openList),
  createCase('documents-list-long-values', LONG_VALUES, openList),
  createCase('documents-list-empty', { scenario: 'financed' }, openList),
  createCase('documents-list-no-car', { scenario: 'empty' }, openList),
  createCase('documents-list-archive', DEMO, openList, expandArchive),
  createCase('documents-editor-question', { scenario: 'all-fine' }, ...SECOND_POLICY_STEPS),
  createCase(
    'documents-viewer-possible-successor',
    { scenario: 'all-fine' },
    ...SECOND_POLICY_STEPS,
    pressButton('documentEditor.question.keep_one'),
    pressButton('documentKinds.insurance'),
  ),
  createCase('documents-editor', DEMO, ...EDITOR_STEPS),
  createCase('documents-editor-invalid', DEMO, ...EDITOR_STEPS, pressButton('documentEditor.save')),
  createCase(
    'documents-editor-source',
    DEMO,
    ...EDITOR_STEPS,
    pressButton('documentEditor.addFile'),
  ),
  createCase(
    'documents-editor-denied',
    DENIED,
    ...EDITOR_STEPS,
    pressButton('attachments.sources.camera'),
  ),
  createCase(
    'documents-editor-rejected',
    DEMO,
    ...EDITOR_STEPS,
    attachFiles('attachments.sources.files', { 'notes.docx': Uint8Array.of(80, 75, 3, 4) }),
  ),
  createCase(
    'documents-editor-replacement',
    ERRORS,
    pressButton('attention.openDocument'),
    pressButton('viewer.addReplacement'),
    attachFiles('attachments.sources.files', { ...PHOTO_FILE, ...PDF_FILE, ...TERMS_FILE }),
    (driver) => driver.waitForText('policy.pdf'),
    ({ page }) => page.mouse.wheel(0, -1_000),
  ),
  createCase(
    'documents-editor-long-values',
    LONG_VALUES,
    ...INSURANCE_STEPS,
    pressButton('viewer.edit'),
  ),
  createCase(
    'documents-editor-delete',
    DEMO,
    ...REGISTRATION_STEPS,
    pressButton('viewer.edit'),
    pressButton('documentEditor.delete'),
  ),
  createCase('documents-viewer-pdf', DEMO, ...INSURANCE_STEPS),
  createCase('documents-viewer-expired', ERRORS, ...INSURANCE_STEPS),
  createCase(
    'documents-viewer-replaced',
    DEMO,
    openList,
    expandArchive,
    (driver, t) => driver.page.getByText(t('documents.statuses.replaced'), { exact: true }).click(),
    waitForPdf,
  ),
  createCase(
    'documents-viewer-photos',
    ERRORS,
    openList,
    // The scenario keeps the browser's country, which is the UK or Spain.
    (driver) => driver.pressButton(/MOT|ITV/),
    pressButton('viewer.nextFile'),
  ),
  createCase('documents-viewer-zoomed', DEMO, ...REGISTRATION_STEPS, (driver) =>
    driver
      .findControl('img', driver.t('viewer.photo', { position: 1 }))
      .dblclick({ position: { x: 90, y: 90 } }),
  ),
  createCase('documents-viewer-long-values', LONG_VALUES, ...REGISTRATION_STEPS),
  createCase(
    'documents-viewer-no-file',
    { scenario: 'expired-document' },
    pressButton('attention.openDocument'),
  ),
  createCase('documents-viewer-locked', ERRORS, openList, async (driver) => {
    await driver.pressButton('Contrato de compra');
    await driver.waitForText(driver.t('viewer.errors.locked.title'));
  }),
  createCase('documents-viewer-damaged', ERRORS, openList, (driver) =>
    driver.pressButton('Garantía'),
  ),
  createCase('documents-viewer-missing', ERRORS, ...REGISTRATION_STEPS),
  createCase('documents-viewer-retired', DEMO, ...REGISTRATION_STEPS, pressButton('viewer.retire')),
  createCase('documents-viewer-deleted', DEMO, async (driver, t) => {
    await driver.dispatchEvent(PRESS_STALE_REMINDER_EVENT);
    await driver.waitForText(t('viewer.deletedTitle'));
  }),
  createCase('documents-recovered-photo', PENDING_PHOTO, (driver, t) =>
    driver.waitForText(t('recoveredPhoto.title')),
  ),
  createCase('documents-recovered-photo-discard', PENDING_PHOTO, pressButton('common.cancel')),
  createCase('documents-roadside', DEMO, ...ROADSIDE_STEPS),
  createCase('documents-roadside-other-policy', DEMO, ...ROADSIDE_STEPS, (driver) =>
    driver.pressControl('radio', 'GAP cover'),
  ),
  createCase(
    'documents-roadside-add-plate',
    { scenario: 'financed' },
    ...ROADSIDE_STEPS,
    pressButton('roadside.add.plate'),
  ),
  createCase('documents-roadside-empty', { scenario: 'financed' }, ...ROADSIDE_STEPS),
  createCase('documents-roadside-expired', { scenario: 'expired-document' }, ...ROADSIDE_STEPS),
  createCase(
    'documents-roadside-add-phone',
    { scenario: 'all-fine' },
    ...ROADSIDE_STEPS,
    pressButton('roadside.add.assistancePhone'),
  ),
  createCase('documents-receipt-row', DEMO, ...RECEIPT_STEPS, (driver) =>
    driver.findControl('button', driver.t('receipt.view')).scrollIntoViewIfNeeded(),
  ),
  createCase('documents-receipt-viewer', DEMO, ...RECEIPT_STEPS, pressButton('receipt.view')),
  createCase(
    'documents-receipt-pdf',
    DEMO,
    pressButton('home.logFill'),
    pressButton('receipt.title'),
    attachFiles('attachments.sources.files', PDF_FILE),
    pressButton('receipt.view'),
    waitForPdf,
  ),
  createCase(
    'documents-saved-without-reminder',
    { scenario: 'financed', permissions: 'denied' },
    ...EDITOR_STEPS,
    selectDate('documentEditor.expires', '2028-01-07'),
    pressButton('documentEditor.save'),
  ),
  createCase('documents-reminders-denied', DENIED, pressButton('settings.title'), (driver) =>
    driver.findControl('switch', driver.t('reminders.title')).scrollIntoViewIfNeeded(),
  ),
];
