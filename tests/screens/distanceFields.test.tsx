import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton, renderScenario } from '../support/renderApp';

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

describe('Update odometer', () => {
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
