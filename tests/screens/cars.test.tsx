import { screen, waitFor } from '@testing-library/react-native';
import { selectCarProfiles } from '@/database/cars';
import { saveReading } from '@/operations/odometer/saveReading';
import { createJpegBytes } from '../support/attachments';
import { LEASED_CAR_VALUES } from '../support/carFormValues';
import { listStoredReadings } from '../support/odometerHistory';
import { createTestCar, createTestEntry, listStoredEntries } from '../support/records';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderScenario,
  selectDate,
} from '../support/renderApp';
import { listEntryAmounts, saveCarForm } from '../support/series';
import { createTestContext } from '../support/testContext';

async function openNewCar() {
  const context = await renderScenario('empty');
  await pressButton('Add your first car');
  return context;
}

async function enterLease(odometer: string) {
  await enterText('Nickname', 'León');
  await enterText('Odometer today', odometer);
  await pressControl('radio', 'Leased');
  await selectDate('Term start', '2026-01-08');
  await selectDate('Term end', '2029-01-07');
  await enterText('Distance cap', '10.000');
  await enterText('Odometer at the start of the term', '12');
}

async function enterLoggedFee() {
  await pressButton('Monthly fee');
  await enterText('Monthly fee', '350');
  await pressControl('switch', 'Log each payment for me');
}

async function chooseCarAction(action: string) {
  await pressButton(/^Clio · /);
  await pressButton('Edit, archive or delete');
  await pressButton(action);
}

describe('Car Editor', () => {
  it('shows the total and monthly cap', async () => {
    await openNewCar();
    await enterLease('8012');

    expect(screen.getByText('30,000 km over 36 months, 833 km a month')).toBeOnTheScreen();
  });

  it('opens Car Detail with the gauge after saving a lease', async () => {
    await openNewCar();
    await enterLease('8012');
    await pressButton('Save car');

    expect(
      await screen.findByLabelText('León: 22,000 km left of 30,000, 2,000 km ahead'),
    ).toBeOnTheScreen();
  });

  it('clears the odometer error when the start of the term is corrected', async () => {
    await openNewCar();
    await enterLease('5');
    await pressButton('Save car');
    await screen.findByText('Lower than at the start of the term');
    await enterText('Odometer at the start of the term', '2');

    expect(screen.queryByText('Lower than at the start of the term')).toBeNull();
  });

  it('logs the fees since the term began', async () => {
    const context = await openNewCar();
    await enterLease('8012');
    await enterLoggedFee();
    await pressButton('Save car');
    await pressButton('Add 13 entries');

    expect(listStoredEntries(context)).toHaveLength(13);
  });

  it("offers one way to log a new car's past fees", async () => {
    await openNewCar();
    await enterLease('8012');
    await enterLoggedFee();
    await pressButton('Save car');

    expect(await screen.findAllByText('Adds 13 entries (€4,550.00).')).toHaveLength(1);
  });

  it('logs the first fee of a term that starts today without asking', async () => {
    const context = await openNewCar();
    await enterLease('12');
    await selectDate('Term start', '2027-01-08');
    await enterLoggedFee();
    await pressButton('Save car');

    await waitFor(() => expect(listEntryAmounts(context)).toEqual([35_000]));
  });

  it('reports and corrects the payments of a mistyped start and fee', async () => {
    const context = await createTestContext();
    const payments = { termStart: '2025-01-08', monthlyPayment: '3500', repeatsPayment: true };
    saveCarForm(context, { ...LEASED_CAR_VALUES, ...payments, hasNoLimit: true });
    await renderApp(context);
    await chooseCarAction('Edit car');
    await selectDate('Term start', '2026-01-08');
    await enterText('Monthly fee', '350');
    await pressButton('Save car');
    await screen.findByText(
      /12 entries \(€42,000.00\)\. Changes 13 entries from €45,500.00 to €4,550.00/,
    );
    await pressButton('Correct all 13');

    expect(listEntryAmounts(context)).toEqual(Array(13).fill(35_000));
  });

  it('restates a yearly cap per month while the subscription renews monthly', async () => {
    await openNewCar();
    await pressControl('radio', 'Subscription');
    await enterText('Distance cap', '12000');

    await pressControl('checkbox', 'Renews monthly');

    expect(screen.getByLabelText('Distance cap')).toHaveDisplayValue('1,000');
  });

  it('stores an excess charge of 9 as cents when that is chosen', async () => {
    const context = await openNewCar();
    await enterLease('8012');
    await pressButton('Excess charge');
    await enterText('Excess charge', '9');
    await pressButton('Save car');
    await pressButton('9 cents a km');

    expect(selectCarProfiles(context.database)).toMatchObject([{ term: { excessRate: 0.09 } }]);
  });

  it('clears the model of the first VIN when a second one has none', async () => {
    await openNewCar();
    await pressButton('Decode VIN');
    for (const vin of ['5YJ3E1EA0MF123456', 'WBA8E11000K123456']) {
      await enterText('VIN', vin);
      await pressButton('Decode VIN');
    }

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  });

  it('fills in the make, model and year from a VIN', async () => {
    await openNewCar();
    await pressButton('Decode VIN');
    await enterText('VIN', '5yj3e1ea0mf123456');
    await pressButton('Decode VIN');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Tesla');
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Model 3');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2021');
  });

  it('names the fields that a VIN does not determine', async () => {
    await openNewCar();
    await pressButton('Decode VIN');
    await enterText('VIN', 'VF1RJA00X68123456');
    await pressButton('Decode VIN');

    expect(screen.getByText(/Not in this VIN: model, year/)).toBeOnTheScreen();
  });

  it('keeps the finance end date as the term end when a cap is added', async () => {
    await renderScenario('financed');
    await chooseCarAction('Edit car');
    await pressControl('checkbox', 'Has a distance cap');

    expect(screen.getByRole('button', { name: /^Term end, 8 Sept? 2027$/ })).toBeOnTheScreen();
  });

  it('shows the stored payment when a paid-off car is financed again', async () => {
    await renderScenario('financed');
    await pressButton(/^Clio · /);
    await pressButton('Mark paid off');
    await pressButton('Edit details');
    await pressControl('radio', 'Financed');

    expect(screen.getByLabelText('Monthly payment')).toHaveDisplayValue('289.00');
  });

  it('rejects a start of the term that is above the converted odometer', async () => {
    await renderScenario('all-fine');
    await chooseCarAction('Edit car');
    await enterLease('61480');
    await enterText('Odometer at the start of the term', '55000');
    await pressButton(/^Distance unit/);
    await pressControl('radio', 'Miles');
    await pressButton('Save car');
    await pressButton('Convert');

    expect(
      await screen.findByText('Higher than today’s odometer after converting'),
    ).toBeOnTheScreen();
  });

  it('converts the odometer when the unit changes', async () => {
    await renderScenario('all-fine');
    await chooseCarAction('Edit car');
    await pressButton(/^Distance unit/);
    await pressControl('radio', 'Miles');
    await pressButton('Save car');
    await pressButton('Convert');

    expect(await screen.findByText('38,202')).toBeOnTheScreen();
  });
});

describe('changing a leased car to Owned', () => {
  async function saveLeaseAsOwned() {
    const context = await renderScenario('rollover');
    await pressButton(/^León: /);
    await pressButton('Edit, archive or delete');
    await pressButton('Edit car');
    await pressControl('radio', 'Owned');
    await pressButton('Save car');
    return context;
  }

  it('keeps the term when the confirmation is cancelled', async () => {
    const context = await saveLeaseAsOwned();
    await pressButton('Keep editing');

    expect(selectCarProfiles(context.database)).toMatchObject([{ term: { capDistance: 30_000 } }]);
  });

  it('deletes the term after confirmation', async () => {
    const context = await saveLeaseAsOwned();
    await pressButton('Delete and save');

    expect(selectCarProfiles(context.database)).toMatchObject([{ term: null }]);
  });
});

it('replaces a mistyped first reading from Edit car', async () => {
  const context = await openNewCar();
  await enterText('Nickname', 'Clio');
  await enterText('Odometer today', '8500');
  await pressButton('Save car');
  await pressButton('Edit, archive or delete');
  await pressButton('Edit car');
  await enterText('Odometer today', '85000');
  await pressButton('Save car');
  await pressButton('Replace 8,500 km');

  expect(listStoredReadings(context)).toMatchObject([{ odometer: 85_000 }]);
});

describe('a reading with two questions', () => {
  async function saveSecondUpdate() {
    const context = await createTestContext();
    const carId = createTestCar(context, { createdAt: '2027-01-01', odometer: 8_000 });
    saveReading(context, { carId, date: '2027-01-08', odometer: 8_030 });
    await renderApp(context);
    await pressButton(/Clio/);
    await pressButton('Update odometer');
    await enterText('Odometer today', '80300');
    await pressButton('Save reading');
    return context;
  }

  it('requires an answer to the one with a choice', async () => {
    await saveSecondUpdate();
    await pressButton('Confirm and save');

    expect(screen.getByText('Choose one')).toBeOnTheScreen();
  });

  it('applies both answers from one dialog', async () => {
    const context = await saveSecondUpdate();
    await pressControl('radio', 'Replace 8,000 km');
    await pressButton('Confirm and save');

    expect(listStoredReadings(context)).toMatchObject([{ odometer: 80_300 }]);
  });
});

describe('moving a reading to a day that has one', () => {
  async function moveReading() {
    const context = await createTestContext();
    const carId = createTestCar(context, { createdAt: '2027-01-01', odometer: 8_000 });
    saveReading(context, { carId, date: '2027-01-02', odometer: 8_500 });
    saveReading(context, { carId, date: '2027-01-05', odometer: 8_900 });
    await renderApp(context);
    await openTab('Story');
    await pressButton(/Odometer · 8,500 km/);
    await selectDate('Date', '2027-01-05');
    await pressButton('Save reading');
    return context;
  }

  it('names the reading that would be replaced', async () => {
    await moveReading();

    expect(await screen.findByText(/^That day already has 8,900 km\./)).toBeOnTheScreen();
  });

  it.each([
    ['Let me correct it', [8_000, 8_500, 8_900]],
    ['Use 8,500 km', [8_000, 8_500]],
  ])('after "%s" stores %j', async (buttonName, expectedOdometers) => {
    const context = await moveReading();
    await pressButton(buttonName);

    expect(listStoredReadings(context).map(({ odometer }) => odometer)).toEqual(expectedOdometers);
  });
});

it('counts only the kinds of record that a deleted car has', async () => {
  await renderScenario('all-fine');
  await chooseCarAction('Delete');

  expect(await screen.findByText(/^Its 1 document goes with it/)).toBeOnTheScreen();
});

it('collapses an archived car in Garage', async () => {
  await renderScenario('all-fine');
  await chooseCarAction('Archive');
  await pressButton('Back');
  await openTab('Garage');

  expect(await screen.findByRole('button', { name: 'Archived (1)' })).toBeCollapsed();
  expect(screen.queryByText('Clio')).toBeNull();
});

it('shows the default car chosen in Settings on Home', async () => {
  const context = await createTestContext({ scenario: 'rollover' });
  createTestCar(context, { name: 'Panda' });
  await renderApp(context);
  await pressButton('Settings');
  await pressButton('Default car, León');
  await pressControl('radio', 'Panda');
  await pressButton('Back');

  expect(await screen.findByText('Panda · Owned')).toBeOnTheScreen();
});

describe('a returned car', () => {
  beforeEach(async () => {
    await renderScenario('returned');
    await openTab('Garage');
    await pressButton('Archived (1)');
    await pressButton(/Polo/);
    await screen.findByText(/^Returned on/);
  });

  it('shows no monthly fee', () => {
    expect(screen.queryByText(/€300\.00 a month/)).toBeNull();
  });

  it('prompts for an outcome again after Undo', async () => {
    await pressButton('Undo the return');
    await pressButton('Undo, keep photos');

    expect(await screen.findByText('What happened to the car?')).toBeOnTheScreen();
  });
});

it('counts a new estimate in What it costs', async () => {
  await renderScenario('owned');
  await openTab('Garage');
  await pressButton(/Duster/);
  await pressButton(/^What it costs/);
  await pressButton(/^Worth about/);
  await enterText('Worth today', '9,900');
  await pressButton('Save');

  expect(await screen.findByText('€6,000')).toBeOnTheScreen();
});

describe('picture', () => {
  it('names a chosen paint at the roadside', async () => {
    await renderScenario('all-fine');
    await pressButton(/^Clio\s· /);
    await pressButton('Change the picture');
    await pressControl('radio', 'Red');
    await pressButton('Done');
    await pressButton('Save car');
    await pressButton('Back');
    await openTab('Documents');
    await pressButton(/^At the roadside/);

    expect(await screen.findByText(/· Red$/)).toBeOnTheScreen();
  });

  it('stores only the photo when one is picked', async () => {
    const context = await renderScenario('all-fine');
    context.attachmentPicker.queuedFiles.push({ name: 'car.jpg', bytes: createJpegBytes() });
    await pressButton(/^Clio\s· /);
    await pressButton('Change the picture');
    await pressButton('Use a photo');
    await pressButton('Photos');
    await pressButton('Done');
    await pressButton('Save car');

    expect(selectCarProfiles(context.database)[0]?.car).toMatchObject({
      photoPath: expect.stringMatching(/^attachments\//) as string,
      paint: null,
    });
  });
});

describe('Share its history', () => {
  async function openServicedCar() {
    const context = await createTestContext();
    createTestEntry(context, createTestCar(context), { type: 'service', amountCents: 18_950 });
    await renderApp(context);
    await pressButton(/^Clio\s· /);
    return context;
  }

  it('shares the PDF of the chosen options', async () => {
    const { fileStore } = await openServicedCar();
    await pressButton(/^Share its history/);
    await pressControl('checkbox', 'Prices');
    await screen.findByTestId('pdf-view');
    await pressButton('Share PDF');

    const bytes = await fileStore.readBytes('exports/clio-service-history.pdf');
    expect(Buffer.from(bytes).toString()).toContain('€189.50');
  });

  it('deletes the preview on leaving', async () => {
    const { fileStore } = await openServicedCar();
    await pressButton(/^Share its history/);
    await screen.findByTestId('pdf-view');
    await pressButton('Back');

    await waitFor(() => expect(fileStore.listFiles('staging')).toEqual([]));
  });

  it('prints again after a failure', async () => {
    const { pdfPrinter } = await openServicedCar();
    jest.spyOn(pdfPrinter, 'printToFile').mockRejectedValueOnce(new Error('Print failed'));
    await pressButton(/^Share its history/);
    await pressButton('Try again');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});
