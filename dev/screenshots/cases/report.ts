import { createCase, openArchivedCar, openCar, pressButton, type Step } from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const HISTORY = { scenario: 'service-history' };

const openReport = pressButton('report.title');

const includeReceipts: Step = async (driver, t) => {
  await driver.pressControl('checkbox', t('report.receipts'));
  await driver.page.frameLocator('iframe').getByRole('figure').first().waitFor();
};

/** The preview's printer encodes its HTML with `TextEncoder`. */
const injectPrintFailure: Step = ({ page }) =>
  page.evaluate(() => {
    TextEncoder.prototype.encode = () => {
      throw new Error('PDF not rendered');
    };
  });

export const screenCases: ScreenCase[] = [
  createCase('report-history', HISTORY, openCar('Duster'), openReport),
  createCase('report-hand-back', { scenario: 'returned' }, openArchivedCar('Polo'), openReport),
  createCase('report-failure', HISTORY, openCar('Duster'), injectPrintFailure, openReport),
  createCase('report-no-services', { scenario: 'first-day' }, openCar('León'), openReport),
  createCase(
    'report-notes',
    HISTORY,
    openCar('Duster'),
    openReport,
    pressButton('report.noteScopes.withoutJobs.label'),
  ),
  createCase(
    'report-photo-limit',
    { scenario: 'long-service-history' },
    openCar('Duster'),
    openReport,
    includeReceipts,
  ),
];
