import { screen } from '@testing-library/react-native';
import {
  renderConnectedApp,
  renderVehicleInState,
} from '../../support/renderApp';
import {
  answerAlert,
  applyChange,
  pressButton,
  runPreset,
} from '../../support/screenActions';
import { getSystemImage } from '../../support/systemImages';

describe('a scene preset', () => {
  it.each([
    ['Accident', 0, 'accident', 'none'],
    ['Breakdown', 1, 'breakdown', 'none'],
    ['Queue', 2, 'queue', 'none'],
    ['Pass left', 1, 'pass-left', 'left'],
    ['Pass right', 2, 'pass-right', 'right'],
  ])(
    '%s sets the signals, display, mast and incident status of vehicle %i',
    async (name, controllerIndex, imageId, arrow) => {
      const { controller } = await renderConnectedApp({ controllerIndex });

      await runPreset(name);

      expect(controller.getState()).toMatchObject({
        signals: { amber: true, arrow },
        content: {
          frames: getSystemImage(imageId, controller.displaySize).frames,
        },
        mastState: 'rising',
        incidentStatus: 'onScene',
      });
    },
  );

  it('runs amber, display, arrow, mast and incident status in that order', async () => {
    const { controller } = await renderConnectedApp();

    await runPreset('Pass left');

    expect(
      controller.executedCommands.map(command => command.payload),
    ).toMatchObject([
      { amber: true },
      { action: 'show' },
      { arrow: 'left' },
      { action: 'raise' },
      { incidentStatus: 'onScene' },
    ]);
  });

  it('without a direction leaves the arrow as it is', async () => {
    const { controller } = await renderVehicleInState({
      signals: { amber: false, arrow: 'right' },
    });

    await runPreset('Accident');

    expect(controller.getState().signals.arrow).toBe('right');
  });

  it('reports working again, with the position, if that is the status', async () => {
    const gpsPosition = { latitude: 52.25, longitude: 5.5 };
    const { backend } = await renderVehicleInState({
      incidentStatus: 'working',
      gpsPosition,
    });

    await runPreset('Queue');

    expect(backend.getChanges()).toMatchObject([
      { incidentStatus: 'working', gpsPosition },
    ]);
  });
});

it('reports working again when only the incident system has that status', async () => {
  const app = await renderConnectedApp();
  app.controller.setMode('refuse');
  await applyChange(() =>
    app.stores.incident.getState().saveIncidentStatus('working'),
  );

  await runPreset('Queue');

  expect(app.backend.getChanges().at(-1).incidentStatus).toBe('working');
});

describe('the sheet', () => {
  it('lists each setting of the preset', async () => {
    await renderConnectedApp();

    await pressButton('Accident');

    expect(
      screen.getAllByLabelText(/: /).map(row => row.props['aria-label']),
    ).toEqual([
      'Signals: Amber on, arrow unchanged',
      'Display: Accident',
      'Mast: Raise',
      'Incident status: On scene',
    ]);
  });

  it.each([
    [{}, 'Raise mast?'],
    [{ parkingBrake: false }, 'The mast will not be raised'],
  ])('in the state %j, says "%s"', async (state, expectedText) => {
    await renderVehicleInState(state);

    await pressButton('Accident');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sends nothing on Cancel', async () => {
    const { controller } = await renderConnectedApp();

    await pressButton('Accident');
    await pressButton('Cancel');

    expect(controller.executedCommands).toEqual([]);
  });

  it('closes on Start, so that Stop is available before the mast step runs', async () => {
    const { controller } = await renderConnectedApp();
    controller.setMode('neverAcknowledge');

    await runPreset('Accident');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
  });
});

describe('with the parking brake off', () => {
  it("shows each step's outcome, and why the mast step did not run", async () => {
    await renderVehicleInState({ parkingBrake: false });

    await runPreset('Accident');

    expect(
      screen.getAllByRole('img').map(badge => badge.props['aria-label']),
    ).toEqual([
      'Amber: Confirmed',
      'Display: Confirmed',
      'Mast: Set the parking brake to raise the mast.',
      'Incident status: Confirmed',
    ]);
  });

  it('raises the mast on a confirmed retry once the brake is set', async () => {
    const app = await renderVehicleInState({ parkingBrake: false });
    await runPreset('Accident');
    await applyChange(() => app.controller.updateState({ parkingBrake: true }));

    await pressButton('Retry failed steps');
    await answerAlert(app, 'Raise');

    expect(app.controller.getState().mastState).toBe('rising');
  });
});

describe('Pack up', () => {
  it('resets the display, arrow, mast and incident status, but not amber', async () => {
    const { controller } = await renderVehicleInState({
      mastState: 'up',
      mastPositionPercent: 100,
      signals: { amber: true, arrow: 'left' },
      incidentStatus: 'working',
    });
    await applyChange(() =>
      controller.showContent(getSystemImage('pass-left')),
    );

    await runPreset('Pack up');

    expect(controller.getState()).toMatchObject({
      content: null,
      signals: { amber: true, arrow: 'none' },
      mastState: 'lowering',
      incidentStatus: 'cleared',
    });
  });

  it.each(['none', 'cleared'])(
    'reports nothing when the incident status is %s',
    async incidentStatus => {
      const { backend } = await renderVehicleInState({ incidentStatus });

      await runPreset('Pack up');

      expect(backend.getChanges()).toEqual([]);
    },
  );

  it('reports cleared when only the incident system has the incident', async () => {
    const { backend, controller } = await renderConnectedApp();
    controller.setMode('refuse');
    await runPreset('Accident');

    await runPreset('Pack up');

    expect(backend.getChanges()).toMatchObject([
      { incidentStatus: 'onScene' },
      { incidentStatus: 'cleared' },
    ]);
  });
});
