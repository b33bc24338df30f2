import { act, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { createMadridContext } from '../support/fuelContext';
import { createTestCar, createTestEntry } from '../support/records';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  renderScenario,
  waitForReminderCount,
} from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

type TestElement = typeof screen.root;

/** Returns the styles of the native views around `element`, innermost first. */
function listAncestorStyles({ parent }: TestElement): ViewStyle[] {
  if (!parent) return [];
  const outerStyles = listAncestorStyles(parent);
  if (typeof parent.type !== 'string') return outerStyles;
  return [{ ...StyleSheet.flatten((parent.props as ViewProps).style) }, ...outerStyles];
}

describe("Home's province sheet", () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createMadridContext({ provinceId: null });
    await renderApp(context);
    await pressButton(/Find the cheapest fuel/);
  });

  it('has no scroll view around a result that would take the first tap', () => {
    const result = screen.getAllByRole('radio')[0];
    const tapModes = screen
      .UNSAFE_getAllByType(ScrollView)
      .filter((scrollView) => scrollView.findAll((element) => element === result).length > 0)
      .map(({ props }): unknown => props.keyboardShouldPersistTaps);

    expect(tapModes).toEqual(['handled']);
  });

  it("closes on Android's back button", () => {
    act(() => context.systemEvents.emitBackPress());

    expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen();
  });

  it('closes when a reminder opens a screen', async () => {
    act(() => context.reminderScheduler.emitPress('document:deleted:7'));
    await flushUpdates();

    expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen();
  });
});

describe('Update odometer', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await renderScenario('rollover');
    await openTab('Garage');
    await pressButton(/León/);
    await pressButton('Update odometer');
  });

  it('labels the button of the iOS keyboard toolbar', async () => {
    expect(await screen.findByLabelText('Odometer today')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      'Done',
    );
  });

  it('leaves the stack before a reminder opens a screen', async () => {
    await enterText('Odometer today', '99000');

    act(() => context.reminderScheduler.emitPress('document:deleted:7'));
    await pressButton('Discard');

    await screen.findByText('This document was deleted');
    expect(
      screen.queryByLabelText('Odometer today', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it("shows the reminder's car when it was open for another", async () => {
    const carId = createTestCar(context, { name: 'Van' });
    await screen.findByLabelText('Odometer today');

    act(() => context.reminderScheduler.emitPress(`reading:${carId}:0`));

    expect(await screen.findByText('Van · Odometer today')).toBeOnTheScreen();
  });

  describe('when a reminder is pressed during its question', () => {
    beforeEach(async () => {
      await enterText('Odometer today', '990000');
      await pressButton('Save reading');
      await screen.findByText(/^Is 990,000\skm right/);
      act(() => context.reminderScheduler.emitPress('document:deleted:7'));
      await pressButton('Both are right');
    });

    it('saves the reading', async () => {
      expect(await screen.findByText('Reading saved')).toBeOnTheScreen();
    });

    it('does not ask to discard the saved reading', () => {
      expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    });
  });
});

it('opens an entry from a sheet in a contained modal, which stays under the dialogs', async () => {
  const context = await createTestContext();
  const carId = createTestCar(context, { createdAt: '2026-12-01', odometer: 10_000 });
  createTestEntry(context, carId, { date: '2027-01-02', odometer: 10_500 });
  await renderApp(context);
  await openTab('Garage');
  await pressButton(/Clio/);
  await pressButton('Update odometer');
  await enterText('Odometer today', '10400');
  await pressButton('Save reading');
  await pressButton('Edit that entry');

  const presentations = screen.root
    .findAll(({ type, props }) => typeof type === 'string' && 'stackPresentation' in props)
    .map(({ props }): unknown => props.stackPresentation);

  expect(presentations.slice(-2)).toEqual(['containedTransparentModal', 'containedModal']);
});

it("removes the sheet of a car's value before a reminder opens a screen", async () => {
  const context = await renderScenario('owned');
  await openTab('Garage');
  await pressButton(/Duster/);
  await pressButton(/What it costs/);
  await pressButton(/Worth about/);
  await screen.findByLabelText('Worth today');

  act(() => context.reminderScheduler.emitPress('document:deleted:7'));

  await screen.findByText('This document was deleted');
  expect(
    screen.queryByLabelText('Worth today', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

describe("after the phone's language changes to Spanish", () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext({ scenario: 'all-fine' });
    context.reminderScheduler.permission = 'granted';
    const getLocale = jest.fn(context.getLocale);
    await renderApp({ ...context, getLocale });
    await waitForReminderCount(context, 3);

    getLocale.mockReturnValue({ languageTag: 'es-ES', regionCode: 'ES', currencyCode: 'EUR' });
    act(() => context.systemEvents.emitForeground());
    await flushUpdates();
  });

  it('shows text and dates in Spanish', () => {
    expect(screen.getByText(/seguro, 14\smay/)).toBeOnTheScreen();
  });

  it('reschedules reminders in Spanish', () => {
    const [reminder] = context.reminderScheduler.pendingReminders.values();

    expect(`${reminder?.title} ${reminder?.body}`).toMatch(/[Ss]eguro.*14\smay\s2027/);
  });
});

it('gives a percentage minWidth no row as its grandparent, which Yoga would resolve it against', async () => {
  await renderScenario('all-fine');
  await openTab('Documents');

  const grandparentDirections = screen.root
    .findAll(
      ({ type, props }) =>
        typeof type === 'string' &&
        typeof StyleSheet.flatten((props as ViewProps).style)?.minWidth === 'string',
    )
    .map((element) => listAncestorStyles(element)[1]?.flexDirection ?? 'column');

  expect(new Set(grandparentDirections)).toEqual(new Set(['column']));
});
