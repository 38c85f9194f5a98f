import { screen } from '@testing-library/react-native';
import { dropAllPackets } from '../../support/packetFaults';
import {
  renderConnectedApp,
  renderRestartedApp,
  renderSignedInApp,
  renderVehicleInState,
} from '../../support/renderApp';
import { applyChange, openTab } from '../../support/screenActions';

it('shows the live readings', async () => {
  await renderVehicleInState({ signals: { amber: true, arrow: 'left' } });

  await openTab('Status');

  expect(
    screen.getAllByLabelText(/: /).map(row => row.props['aria-label']),
  ).toEqual([
    'Battery: 12.6 V',
    'Mast: Down',
    'Parking brake: Set',
    'Signals: Amber, arrow left',
    'Incident status: Not reported',
    'Linked plate: VX-482-K',
    'GPS: Fix',
    'Firmware: 1.4.2',
  ]);
});

it('writes the voltage with a comma in Dutch', async () => {
  await renderConnectedApp({ language: 'nl' });

  await openTab('Status');

  expect(screen.getByText('12,6 V')).toBeOnTheScreen();
});

it('reads a change whose notification was lost on pull-to-refresh', async () => {
  const app = await renderConnectedApp();
  await openTab('Status');
  dropAllPackets(app);
  await applyChange(() => app.controller.updateState({ batteryVolts: 12.1 }));
  app.bleTransport.setFaultInjector(null);

  await applyChange(
    screen.getByTestId('statusReadings').props.refreshControl.props.onRefresh,
  );

  expect(screen.getByText('12.1 V')).toBeOnTheScreen();
});

it('shows the last snapshot with its time as "Stale" without a connection', async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 14, 32, 5));
  await renderRestartedApp(await renderConnectedApp());

  await openTab('Status');

  expect(screen.getByText('Stale')).toBeOnTheScreen();
  expect(screen.getByText('Updated 1 Mar 14:32:05')).toBeOnTheScreen();
});

it('asks for a connection when there is no snapshot', async () => {
  await renderSignedInApp();

  await openTab('Status');

  expect(
    screen.getByText('Connect to your vehicle to see its readings.'),
  ).toBeOnTheScreen();
});
