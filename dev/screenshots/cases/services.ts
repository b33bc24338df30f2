import {
  createCase,
  enterText,
  openCar,
  openTab,
  pressButton,
  relaunchOnDate,
  type Step,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };
const NO_JOBS = { scenario: 'all-fine' };
const ESTIMATE = { scenario: 'service-estimate' };
const OVERDUE = { scenario: 'service-overdue' };
const NO_PACE = { scenario: 'service-no-pace' };

const SERVICES_STEPS = [openCar('Clio'), pressButton('service.title')];
const OIL_STEPS = [...SERVICES_STEPS, pressButton('service.presets.oil')];

const logService = pressButton('service.log');
const saveJob = pressButton('service.editor.save');
const chooseUnknown: Step = (driver, t) =>
  driver.pressControl('checkbox', t('service.editor.unknown'));

export const screenCases: ScreenCase[] = [
  createCase('services-empty', NO_JOBS, ...SERVICES_STEPS),
  createCase('services-demo', DEMO, ...SERVICES_STEPS),
  createCase('services-no-pace', NO_PACE, openCar('Civic'), pressButton('service.title')),
  createCase('services-job', DEMO, ...OIL_STEPS),
  createCase(
    'services-job-unknown',
    NO_JOBS,
    ...OIL_STEPS,
    chooseUnknown,
    saveJob,
    pressButton('service.presets.oil'),
  ),
  createCase('services-remove-dialog', DEMO, ...OIL_STEPS, pressButton('service.remove')),
  createCase('services-editor-new', NO_JOBS, ...SERVICES_STEPS, pressButton('service.add')),
  createCase('services-editor-stored', DEMO, ...OIL_STEPS, pressButton('service.edit')),
  createCase('services-editor-errors', NO_JOBS, ...OIL_STEPS, saveJob),
  createCase('services-entry', DEMO, ...SERVICES_STEPS, logService),
  createCase(
    'services-reading-dialog',
    DEMO,
    ...SERVICES_STEPS,
    logService,
    enterText('entries.amount', '89'),
    pressButton('entries.saveCost'),
  ),
  createCase('services-garage', OVERDUE, openTab('Garage')),
  createCase('services-car-detail', DEMO, openCar('Clio')),
  createCase('home-service-next', ESTIMATE),
  createCase('home-service-estimated', ESTIMATE, relaunchOnDate('2027-02-19')),
  createCase('home-service-overdue', OVERDUE),
  createCase('home-service-reading', NO_PACE),
  createCase('home-stale-overrun', { scenario: 'overrun' }, relaunchOnDate('2028-11-20')),
];
