import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRoot } from '@/app/AppRoot';
import { FakeDatePicker, FakePdfView } from '@/dev/fakes/fakeViews';
import type { AppServices } from '@/services/appServices';
import { createTestContext, type TestContext } from './testContext';

type AccessibleName = string | RegExp;

/** The tab navigator updates its state from a 32 ms timer after each transition. */
const TAB_TRANSITION_MS = 60;

/** Waits for pending promises and for timers of up to `delayMs`. */
export async function flushUpdates(delayMs = 0): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

export async function waitForTabs(): Promise<void> {
  // A dialog that opens at launch can hide the tabs before the first query.
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await flushUpdates(TAB_TRANSITION_MS);
}

export function waitForReminderCount(
  { reminderScheduler }: TestContext,
  count: number,
): Promise<void> {
  return waitFor(() => expect(reminderScheduler.pendingReminders.size).toBe(count));
}

/** Renders the whole app and waits for its tab bar. */
export async function renderApp(services: AppServices): Promise<void> {
  render(<AppRoot services={{ ...services, DatePicker: FakeDatePicker, PdfView: FakePdfView }} />);
  await waitForTabs();
}

export async function renderScenario(scenario: string): Promise<TestContext> {
  const context = await createTestContext({ scenario });
  await renderApp(context);
  return context;
}

export async function relaunchApp(context: TestContext, isoInstant: string): Promise<void> {
  screen.unmount();
  context.clock.setTime(isoInstant);
  await renderApp(context);
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox',
  name: AccessibleName,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  if (role === 'switch') fireEvent(control, 'valueChange', !control.props.value);
  else fireEvent.press(control);
  await flushUpdates();
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export async function openTab(name: AccessibleName): Promise<void> {
  await pressControl('tab', name);
  await flushUpdates(TAB_TRANSITION_MS);
}

export async function enterText(label: AccessibleName, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens the date picker of the control whose name starts with `label` and selects `date`. */
export async function selectDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  fireEvent.changeText(await screen.findByTestId('date-picker'), date);
  await flushUpdates();
}

/** Enters `text` into an empty field one key at a time, which reveals a preview that lags. */
export async function typeKeys(label: string | RegExp, text: string): Promise<void> {
  for (let length = 1; length <= text.length; length += 1) {
    await enterText(label, text.slice(0, length));
  }
}
