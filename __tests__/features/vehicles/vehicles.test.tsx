import { screen } from '@testing-library/react-native';
import { createFakeController } from '../../../dev/controller/fakeController';
import { createSignedInApp, createTestApp } from '../../support/createTestApp';
import { createPendingPromise } from '../../support/promises';
import {
  renderApp,
  renderConnectedApp,
  renderRestartedApp,
  renderSignedInApp,
} from '../../support/renderApp';
import {
  advanceTimeAndRender,
  applyChange,
  openTab,
  pressButton,
} from '../../support/screenActions';

async function renderWithoutBluetooth(reason) {
  const app = await createSignedInApp();
  app.bleTransport.setUnavailableReason(reason);
  return renderApp(app);
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /^Inspection/ })
    .map(row => row.props.accessibilityLabel);
}

it('lists the name, plate and signal strength of each controller', async () => {
  await renderSignedInApp();

  expect(getRowLabels()).toEqual([
    'Inspection 14, VX-482-K, −52 dBm',
    'Inspection 09, VP-117-R, −71 dBm',
    'Inspection 22, V-905-TB, −88 dBm',
  ]);
});

it('opens Control after a tap on a controller', async () => {
  await renderSignedInApp();

  await pressButton(/^Inspection 09/);

  expect(screen.getByRole('tab', { name: 'Control' })).toBeSelected();
});

it('pins the last used controller at the top, also when the scan does not find it', async () => {
  const app = await renderConnectedApp({ controllerIndex: 2 });
  await applyChange(() => app.controller.setMode('drop'));

  await renderRestartedApp(app);

  expect(getRowLabels()[0]).toBe('Inspection 22, V-905-TB');
});

it('shows the empty state when no controller is in range', async () => {
  await renderSignedInApp({ controllers: [] });

  await advanceTimeAndRender(3000);

  expect(
    screen.getByText(
      'No controllers in range — switch on the vehicle controller',
    ),
  ).toBeOnTheScreen();
});

it('disconnects on request', async () => {
  const { bleTransport } = await renderConnectedApp();
  await openTab('Vehicles');

  await pressButton('Disconnect');

  expect(bleTransport.getConnectionCount()).toBe(0);
});

it.each([
  [{ properties: { protocolVersion: 99 } }, 'App and controller do not match'],
  [{ displaySize: { width: 128, height: 64 } }, 'Display size not supported'],
  [{ trustedPublicKeys: [] }, /^This vehicle does not recognise your fleet/],
])(
  'explains why a controller with %j cannot be used',
  async (changes, expectedText) => {
    const controller = createFakeController({
      deviceId: 'other',
      serialNumber: 'OTHER-1',
      name: 'Other',
      linkedPlate: 'AB-12-CD',
      displaySize: { width: 48, height: 48 },
      rssi: -60,
      ...changes,
    });
    await renderSignedInApp({ controllers: [controller] });

    await pressButton(/^Other/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('Bluetooth availability', () => {
  it('does not ask for permission before Vehicles opens', async () => {
    const app = await createTestApp();
    const requestPermission = jest.spyOn(app.bleTransport, 'requestPermission');

    await renderApp(app);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('does not scan while the permission prompt is open', async () => {
    const app = await createSignedInApp();
    jest
      .spyOn(app.bleTransport, 'requestPermission')
      .mockImplementation(createPendingPromise);
    const scan = jest.spyOn(app.bleTransport, 'scan');

    await renderApp(app);

    expect(scan).not.toHaveBeenCalled();
  });

  it.each([
    ['poweredOff', 'Bluetooth is off'],
    ['locationOff', 'Location is off'],
    ['unsupported', 'This phone has no Bluetooth LE'],
  ])('explains the reason %s', async (reason, expectedText) => {
    await renderWithoutBluetooth(reason);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['permissionDenied', 'app'],
    ['poweredOff', 'bluetooth'],
    ['locationOff', 'location'],
  ])(
    'for the reason %s, opens the %s settings',
    async (reason, expectedPage) => {
      const { device } = await renderWithoutBluetooth(reason);

      await pressButton('Open settings');

      expect(device.openedSettingsPages).toEqual([expectedPage]);
    },
  );

  it('scans again after the user returns from granting permission', async () => {
    const { bleTransport, device } =
      await renderWithoutBluetooth('permissionDenied');
    await applyChange(() => device.isForeground$.next(false));
    bleTransport.setUnavailableReason(null);

    await applyChange(() => device.isForeground$.next(true));
    await advanceTimeAndRender(300);

    expect(getRowLabels()).toHaveLength(3);
  });

  it('scans again when Bluetooth is switched on', async () => {
    const { bleTransport } = await renderWithoutBluetooth('poweredOff');

    await applyChange(() => bleTransport.setUnavailableReason(null));
    await advanceTimeAndRender(300);

    expect(getRowLabels()).toHaveLength(3);
  });
});

it('requests Bluetooth permission again on "Try again"', async () => {
  const { bleTransport } = await renderWithoutBluetooth('permissionDenied');
  const requestPermission = jest.spyOn(bleTransport, 'requestPermission');

  await pressButton('Try again');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('scans although the permission request failed', async () => {
  const app = await createSignedInApp();
  jest
    .spyOn(app.bleTransport, 'requestPermission')
    .mockRejectedValue(new Error('No activity'));

  await renderApp(app);

  expect(getRowLabels()).toHaveLength(3);
});
