import { screen } from '@testing-library/react-native';
import { ADMIN, createSignedInApp } from '../support/createTestApp';
import { renderApp, renderConnectedApp } from '../support/renderApp';
import {
  advanceTimeAndRender,
  applyChange,
  chooseContent,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../support/screenActions';
import { getSystemImage } from '../support/systemImages';

describe('check 6, with a system image', () => {
  async function sendArrowLeft() {
    const app = await renderConnectedApp();
    await chooseContent('Arrow left');
    await pressButton('Send');
    return app;
  }

  it('puts its frames on the display', async () => {
    const { controller } = await sendArrowLeft();

    expect(controller.getState().content.frames).toEqual(
      getSystemImage('arrow-left').frames,
    );
  });

  it('shows its name in Status', async () => {
    await sendArrowLeft();

    await openTab('Status');

    expect(screen.getByText('Arrow left')).toBeOnTheScreen();
  });
});

describe('check 7', () => {
  it('disables Raise while the parking brake is off', async () => {
    const { controller } = await renderConnectedApp();

    await applyChange(() => controller.updateState({ parkingBrake: false }));

    expect(screen.getByRole('button', { name: 'Raise' })).toBeDisabled();
  });

  it('enables Raise once the parking brake is set', async () => {
    const { controller } = await renderConnectedApp();
    await applyChange(() => controller.updateState({ parkingBrake: false }));

    await applyChange(() => controller.updateState({ parkingBrake: true }));

    expect(screen.getByRole('button', { name: 'Raise' })).toBeEnabled();
  });
});

it('check 8: shows the timeout toast within 6 s and leaves amber off', async () => {
  const { controller } = await renderConnectedApp();
  controller.setMode('neverAcknowledge');

  await pressButton('Amber', 'switch');
  await advanceTimeAndRender(5500);

  expect(screen.getByText('No response from vehicle')).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Amber', busy: false }),
  ).not.toBeChecked();
});

it('check 9: shows a saved incident status in Status', async () => {
  await renderConnectedApp();

  await selectOption('Incident status', 'Working');
  await pressButton('Save');
  await openTab('Status');

  expect(screen.getByLabelText('Incident status: Working')).toBeOnTheScreen();
});

it('check 10: hides Linked plate from an inspector', async () => {
  await renderConnectedApp();

  await openTab('Settings');

  expect(screen.getByText('Road inspector')).toBeOnTheScreen();
  expect(screen.queryByText('Linked plate')).not.toBeOnTheScreen();
});

it('check 11: sends an admin\'s "ab-12-cd" as "AB-12-CD" and logs it as ok', async () => {
  const { controller, stores } = await renderConnectedApp({ account: ADMIN });
  await openTab('Settings');

  await typeText('New plate', 'ab-12-cd');
  await pressButton('Send');

  expect(controller.getState().linkedPlate).toBe('AB-12-CD');
  expect(stores.commandLog.getState().entries[0]).toMatchObject({
    type: 'plate',
    payload: { linkedPlate: 'AB-12-CD' },
    recipient: 'controller',
    result: 'ok',
  });
});

it('check 12: explains a denied Bluetooth permission and offers the settings', async () => {
  const app = await createSignedInApp();
  app.bleTransport.setUnavailableReason('permissionDenied');

  await renderApp(app);

  expect(
    screen.getByText(/^Wegbaken uses Bluetooth to find/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});
