import { pickFiles } from '../../automation/pickFiles';
import { createCarPhoto } from '../../scenarios/files/createCarPhoto';
import { createCase, openCar, pressButton, pressRadio, type Step } from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };

const SHEET_STEPS = [openCar('Clio'), pressButton('picture.change')];
const SAVE_STEPS = [pressButton('common.done'), pressButton('carEditor.save')];

const pickPhoto: Step = async (driver, t) => {
  await driver.pressButton(t('picture.usePhoto'));
  await pickFiles(driver, t('attachments.sources.photos'), {
    'car.jpg': createCarPhoto(),
  });
  await driver.findControl('button', t('picture.removePhoto')).waitFor();
};

export const screenCases: ScreenCase[] = [
  createCase('picture-sheet', DEMO, ...SHEET_STEPS),
  createCase('picture-photo-dialog', DEMO, ...SHEET_STEPS, pressButton('picture.usePhoto')),
  createCase('picture-photo-sheet', DEMO, ...SHEET_STEPS, pickPhoto),
  createCase('picture-photo-detail', DEMO, ...SHEET_STEPS, pickPhoto, ...SAVE_STEPS),
  createCase(
    'picture-black-suv',
    DEMO,
    ...SHEET_STEPS,
    pressRadio('picture.bodyStyles.suv'),
    pressRadio('picture.paints.black'),
    ...SAVE_STEPS,
  ),
];
