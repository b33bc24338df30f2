import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  renderScenario,
  selectDate,
} from '../support/renderApp';

describe('a repeating payment', () => {
  async function openPaymentSeries() {
    await renderScenario('financed');
    await pressButton(/^Clio · /);
    await pressButton(/Financed/);
    await pressControl('switch', 'Log each payment for me');
    await selectDate('First payment', '2026-12-01');
    await pressButton('Save car');
    await pressButton('Monthly · Next 1 Feb');
  }

  it('is listed on Car Detail with its new amount', async () => {
    await openPaymentSeries();
    await enterText('Amount', '310');
    await pressButton('Save changes');
    await pressButton('From now on');

    expect(await screen.findByText('€310.00')).toBeOnTheScreen();
  });

  it('cannot be restarted once the car is paid off', async () => {
    await openPaymentSeries();
    await pressButton('Close');
    await pressButton('Mark paid off');
    await pressButton('Monthly · Stopped');
    await screen.findByLabelText('Amount');

    expect(screen.queryByRole('button', { name: 'Start repeating again' })).toBeNull();
  });

  it('is listed on Car Detail as stopped', async () => {
    await openPaymentSeries();
    await pressButton('Stop repeating');

    expect(await screen.findByText('Monthly · Stopped')).toBeOnTheScreen();
  });
});

describe('next service', () => {
  async function saveInterval() {
    await renderScenario('all-fine');
    await pressButton(/^Clio · /);
    await pressButton('Next service');
    await enterText('Time', '6');
    await enterText('Distance', '5000');
    await selectDate('Date', '2026-07-15');
    await pressButton('Save interval');
  }

  it('is shown on Car Detail', async () => {
    await saveInterval();

    expect(await screen.findByText('15 Jan 2027 or at 66,480 km')).toBeOnTheScreen();
  });

  it('is removed from Home once the service is logged from its item', async () => {
    await saveInterval();
    await pressButton('Back');
    await pressButton('Log service');
    await enterText('Amount', '180');
    await pressButton('Save cost');

    expect(await screen.findByText('All fine')).toBeOnTheScreen();
  });

  it('is kept when its removal is cancelled', async () => {
    await saveInterval();
    await pressButton('Next service');
    await pressButton('Remove interval');
    await pressButton('Keep it');
    await pressButton('Close');

    expect(await screen.findByText('15 Jan 2027 or at 66,480 km')).toBeOnTheScreen();
  });

  it('is removed after confirmation', async () => {
    await saveInterval();
    await pressButton('Next service');
    await pressButton('Remove interval');
    await pressButton('Remove interval');

    expect(await screen.findByText('Set an interval to be reminded')).toBeOnTheScreen();
  });
});
