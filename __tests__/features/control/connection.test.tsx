import { screen } from '@testing-library/react-native';
import { dropAllPackets } from '../../support/packetFaults';
import { renderConnectedApp, renderSignedInApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  applyChange,
  openTab,
  pressButton,
} from '../../support/screenActions';

async function renderLostConnection() {
  const app = await renderConnectedApp();
  await applyChange(() => app.controller.setMode('drop'));
  return app;
}

it('leads to Vehicles when there is no connection', async () => {
  await renderSignedInApp();
  await openTab('Control');

  await pressButton('Choose a vehicle');

  expect(screen.getByRole('tab', { name: 'Vehicles' })).toBeSelected();
});

it('shows the plate, the connection state and the status time', async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 14, 32, 5));

  await renderConnectedApp();

  expect(screen.getByText('VX-482-K')).toBeOnTheScreen();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByText('Status 14:32:05')).toBeOnTheScreen();
});

it('labels a status of 15 s old as stale', async () => {
  dropAllPackets(await renderConnectedApp());

  await advanceTimeAndRender(15_000);

  expect(screen.getByText(/^Stale/)).toBeOnTheScreen();
});

describe('a lost connection', () => {
  it('shows "Connection lost — reconnecting"', async () => {
    await renderLostConnection();

    expect(
      screen.getByText('Connection lost — reconnecting'),
    ).toBeOnTheScreen();
  });

  it('disables every control', async () => {
    await renderLostConnection();

    expect(
      screen.queryAllByRole(/button|switch/, { disabled: false }),
    ).toHaveLength(0);
  });

  it('falls back to Vehicles after the last retry', async () => {
    await renderLostConnection();

    await advanceTimeAndRender(6000);

    expect(screen.getByRole('tab', { name: 'Vehicles' })).toBeSelected();
  });

  it('enables the controls again after a reconnect', async () => {
    const { controller } = await renderLostConnection();

    controller.setMode('acknowledge');
    await advanceTimeAndRender(2000);

    expect(screen.getByRole('switch', { name: 'Amber' })).toBeEnabled();
  });
});

describe('keep-awake', () => {
  it('is enabled while Control is open and connected', async () => {
    const { device } = await renderConnectedApp();

    expect(device.isKeepAwakeEnabled).toBe(true);
  });

  it('is disabled on another tab', async () => {
    const { device } = await renderConnectedApp();

    await openTab('Status');

    expect(device.isKeepAwakeEnabled).toBe(false);
  });

  it('is disabled when the connection is lost', async () => {
    const { device } = await renderLostConnection();

    expect(device.isKeepAwakeEnabled).toBe(false);
  });
});
