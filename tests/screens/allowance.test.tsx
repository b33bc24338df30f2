import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectGlance } from '@/database/views/glance';
import { createTestCar, createTestEntry } from '../support/records';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  renderScenario,
  selectDate,
} from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

async function returnToForeground(context: TestContext, date: string) {
  context.clock.setTime(`${date}T08:00`);
  act(() => context.systemEvents.emitForeground());
  await flushUpdates();
}

describe('the overrun item', () => {
  it('returns when the clock is corrected after a fill in 2031', async () => {
    const context = await createTestContext({ scenario: 'overrun' });
    const { car } = selectGlance(context.database, '2027-01-08').defaultProfile!;
    context.clock.setTime('2031-01-08T08:00');
    createTestEntry(context, car.id, { odometer: 14_500 });
    await renderApp(context);
    await returnToForeground(context, '2027-01-08');

    expect(await screen.findByText(/^42,000 km projected/)).toBeOnTheScreen();
  });

  it('states the cost and the daily distance', async () => {
    await renderScenario('overrun');

    expect(
      await screen.findByText(
        '42,000 km projected, about €960 extra. 21 km a day keeps you inside it.',
      ),
    ).toBeOnTheScreen();
  });

  it('is hidden by a snooze', async () => {
    await renderScenario('overrun');
    await pressButton('Snooze 7 days');

    expect(await screen.findByText('All fine')).toBeOnTheScreen();
  });

  it('names the date of a stale reading instead of a daily distance', async () => {
    await returnToForeground(await renderScenario('overrun'), '2028-11-20');

    expect(
      await screen.findByText(/extra. That is from the reading of 8 Jan 2027.$/),
    ).toBeOnTheScreen();
  });

  it('is hidden once the extra cost is accepted', async () => {
    await renderScenario('overrun');
    await pressButton('See plan');
    await pressButton('I accept the extra cost');
    await pressButton('Back');

    expect(await screen.findByText('All fine')).toBeOnTheScreen();
  });
});

describe('Update odometer', () => {
  it('shows the effect on the allowance while typing', async () => {
    await renderScenario('rollover');
    await pressButton(/^Update odometer/);
    await enterText('Odometer today', '8340');

    expect(screen.getByText('1,672 km ahead')).toBeOnTheScreen();
  });

  it('updates the gauge after saving', async () => {
    await renderScenario('rollover');
    await pressButton(/^Update odometer/);
    await enterText('Odometer today', '8340');
    await pressButton('Save reading');

    expect(await screen.findByText('21,672')).toBeOnTheScreen();
  });

  it('says when a higher reading of the same day remains the odometer', async () => {
    const context = await createTestContext();
    createTestEntry(context, createTestCar(context, { odometer: 9_000 }), { odometer: 9_500 });
    await renderApp(context);
    await pressButton(/^Clio · /);
    await pressButton('Update odometer');
    await enterText('Odometer today', '9400');
    await pressButton('Save reading');

    expect(
      await screen.findByText('Saved. Today’s highest reading is still 9,500 km'),
    ).toBeOnTheScreen();
  });

  it('refreshes a stale reading without typing', async () => {
    const context = await renderScenario('rollover');
    await returnToForeground(context, '2027-03-08');
    await pressButton('Update odometer');
    await pressButton('I haven’t driven since');

    expect(await screen.findByText('Updated today')).toBeOnTheScreen();
  });
});

describe('Allowance plan', () => {
  it('shows the weekly distance that finishes inside the cap', async () => {
    await renderScenario('overrun');
    await pressButton('See plan');

    expect(await screen.findByText('153 km/week')).toBeOnTheScreen();
  });

  it('dates the recent pace when the latest reading is not from today', async () => {
    const context = await renderScenario('overrun');
    await returnToForeground(context, '2027-05-08');
    await pressButton('Update odometer');
    await pressButton('I haven’t driven since');
    await returnToForeground(context, '2027-06-01');
    await pressButton('See plan');

    expect(await screen.findByText('90 days to 8 May')).toBeOnTheScreen();
  });

  it('shows the contract year', async () => {
    await renderScenario('overrun');
    await pressButton('See plan');

    expect(await screen.findByText('Year 1: 14,000 of 10,000 km')).toBeOnTheScreen();
  });

  it('dates a stale reading instead of advising from it', async () => {
    await returnToForeground(await renderScenario('overrun'), '2028-11-20');
    await pressButton(/^León: /);
    await pressButton(/^(Plan a trip|See plan)/);

    expect(await screen.findByText(/reading of 8 Jan 2027$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Cap runs out|To stay inside)$/)).toBeNull();
  });

  it('prices a trip', async () => {
    await renderScenario('overrun');
    await pressButton('See plan');
    await enterText('Distance, there and back', '1,300');

    expect(screen.getByText('It adds about €104 at the end of the term')).toBeOnTheScreen();
  });

  it('prices a trip without a term end for a monthly subscription', async () => {
    await renderScenario('monthly-subscription');
    await pressButton(/^León: /);
    await pressButton('Plan a trip');
    await enterText('Distance, there and back', '2,000');

    expect(screen.getByText('It adds about €32 in excess charges')).toBeOnTheScreen();
  });

  it('names no cost in the acceptance of an overrun inside the tolerance', async () => {
    await renderScenario('overrun');
    await pressButton('See plan');
    await pressButton('Excess charge');
    await enterText('Free tolerance above the cap', '12000');
    await pressButton('Save charges');

    expect(await screen.findByText('I accept going over the cap')).toBeOnTheScreen();
  });

  it('reprices the overrun after the excess charge is edited', async () => {
    await renderScenario('overrun');
    await pressButton('See plan');
    await pressButton('Excess charge');
    await enterText('Excess charge', '0,0725');
    await pressButton('Save charges');

    expect(await screen.findByText('€870')).toBeOnTheScreen();
  });

  it.each([
    ['first-day', 'Too early to tell'],
    ['not-started', 'Starts 8 Feb'],
    ['rollover', 'km to spare'],
  ])('describes the %s scenario with "%s"', async (scenario, expectedText) => {
    await renderScenario(scenario);
    await pressButton(/^León: /);
    await pressButton('Plan a trip');
    await screen.findByText('Can I take this trip?');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('an ended term', () => {
  it('asks about an implausible final reading', async () => {
    await renderScenario('term-ended');
    await pressButton('Answer');
    await selectDate('Returned on', '2027-01-08');
    await enterText('Final reading', '920120');
    await pressButton(/archive/i);

    expect(await screen.findByText('Is 920,120 km right?')).toBeOnTheScreen();
  });

  it('estimates the settlement from the final reading', async () => {
    await renderScenario('term-ended');
    await pressButton('Answer');
    await enterText('Final reading', '32012');

    expect(screen.getByText('€160')).toBeOnTheScreen();
  });

  it.each([
    ['follows', '160.00', '200.00'],
    ['does not follow', '175', '175'],
  ])('%s a corrected final reading with a settlement of %s', async (_name, text, expectedText) => {
    await renderScenario('term-ended');
    await pressButton('Answer');
    await enterText('Final reading', '32012');
    await pressButton('Log the settlement');
    await enterText('Settlement, logged as a cost', text);
    await enterText('Final reading', '32512');

    expect(screen.getByLabelText('Settlement, logged as a cost')).toHaveDisplayValue(expectedText);
  });

  it('says that its cost lacks an unknown monthly payment', async () => {
    await renderScenario('term-ended');
    await pressButton(/^León: /);
    await pressButton(/^What it costs/);

    expect(await screen.findByText(/^The monthly payment is missing/)).toBeOnTheScreen();
  });

  it('is extended with the same monthly allowance', async () => {
    await renderScenario('term-ended');
    await pressButton('Answer');
    await pressControl('radio', 'Extended');
    await selectDate('New term end', '2027-12-08');
    await pressButton(/^Keep my monthly allowance/);
    await pressButton('Extend term');

    expect(await screen.findByLabelText(/^León: 9,000 km left of 40,000/)).toBeOnTheScreen();
  });

  it('asks about a new cap below the distance already driven', async () => {
    await renderScenario('term-ended');
    await pressButton('Answer');
    await pressControl('radio', 'Extended');
    await selectDate('New term end', '2027-12-08');
    await enterText('New total cap', '10000');
    await pressButton('Extend term');

    expect(await screen.findByText(/^You have already driven 31,000 km/)).toBeOnTheScreen();
  });

  it('names the final payment', async () => {
    await renderScenario('answered-late');

    expect(await screen.findByText(/The final payment is €11,800\.$/)).toBeOnTheScreen();
  });

  it('reports the entries that a late answer removes', async () => {
    await renderScenario('answered-late');
    await pressButton('Answer');
    await enterText('Final reading', '32012');
    await pressButton('Archive car');

    expect(await screen.findByText(/2 entries.*€120\.00/)).toBeOnTheScreen();
  });

  it('shows a bought car as owned', async () => {
    await renderScenario('term-ended');
    await pressButton('Answer');
    await pressControl('radio', 'Bought');
    await pressButton('Mark as owned');

    expect(await screen.findByText('León · Owned')).toBeOnTheScreen();
  });
});

describe('a distance field', () => {
  async function enterFinalReading(text: string) {
    await renderScenario('term-ended');
    await pressButton('Answer');
    await enterText('Final reading', text);
    return screen.getByLabelText('Final reading');
  }

  it('groups the thousands of a distance', async () => {
    expect(await enterFinalReading('32012')).toHaveDisplayValue('32,012');
  });

  it('shows a focused distance as typed', async () => {
    const input = await enterFinalReading('32012');
    fireEvent(input, 'focus');

    expect(input).toHaveDisplayValue('32012');
  });

  it('shows an invalid distance as typed', async () => {
    expect(await enterFinalReading('12,5')).toHaveDisplayValue('12,5');
  });

  it('estimates no settlement without a final reading', async () => {
    await enterFinalReading('');

    expect(screen.queryByText('Estimated settlement')).toBeNull();
  });

  describe('in Update odometer', () => {
    beforeEach(async () => {
      await renderScenario('all-fine');
      await pressButton(/^Clio · /);
      await pressButton('Update odometer');
    });

    it.each([
      { edits: ['62000'], expected: '62,000' },
      { edits: ['62000', '62,00'], expected: '6,200' },
      { edits: ['12,5'], expected: '12,5' },
      { edits: ['12', '12,', '12,5'], expected: '12,5' },
    ])('displays $expected after the edits $edits', async ({ edits, expected }) => {
      for (const text of edits) await enterText('Odometer today', text);

      expect(screen.getByLabelText('Odometer today')).toHaveDisplayValue(expected);
    });
  });
});
