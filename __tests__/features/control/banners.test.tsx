import { screen } from '@testing-library/react-native';
import {
  renderConnectedApp,
  renderVehicleInState,
} from '../../support/renderApp';
import {
  advanceTimeAndRender,
  answerAlert,
  applyChange,
  chooseContent,
  getOpenAlert,
  openTab,
  pressButton,
} from '../../support/screenActions';
import { getSystemImage } from '../../support/systemImages';

describe('a raised mast with the parking brake off', () => {
  const UNSECURED = {
    mastState: 'up',
    mastPositionPercent: 100,
    parkingBrake: false,
  };

  it.each(['Vehicles', 'Control', 'Library', 'Status', 'Settings'])(
    'shows a banner on %s',
    async tabName => {
      await renderVehicleInState(UNSECURED);

      await openTab(tabName);

      expect(
        screen.getByText(/^Mast is not down and the parking brake is off/),
      ).toBeOnTheScreen();
    },
  );

  it('vibrates at once and every 10 s', async () => {
    const { device } = await renderVehicleInState(UNSECURED);

    await advanceTimeAndRender(10_100);

    expect(device.haptics).toEqual(['alarm', 'alarm']);
  });
});

describe('a moving mast', () => {
  it.each([
    ['another tab', () => openTab('Library')],
    ['a sheet', () => pressButton('Pack up')],
  ])('can be stopped from %s', async (_, leaveMastCard) => {
    const { controller } = await renderConnectedApp();
    await leaveMastCard();
    await applyChange(() => controller.moveMast('raise'));

    await pressButton('Stop');

    expect(controller.executedCommands).toEqual([
      { type: 'mast', payload: { action: 'stop' } },
    ]);
  });
});

describe('an image and an arrow that point opposite ways', () => {
  const CONFLICT_TEXT = 'Image and arrow point opposite ways';

  async function pressOppositeArrow() {
    const app = await renderConnectedApp();
    await applyChange(() =>
      app.controller.showContent(getSystemImage('merge-left')),
    );
    await pressButton('Arrow right', 'switch');
    return app;
  }

  it('asks before sending the arrow', async () => {
    expect(getOpenAlert(await pressOppositeArrow()).title).toBe(CONFLICT_TEXT);
  });

  it('asks before sending the image', async () => {
    const app = await renderVehicleInState({
      signals: { amber: false, arrow: 'right' },
    });
    await chooseContent('Merge left');

    await pressButton('Send');

    expect(getOpenAlert(app).title).toBe(CONFLICT_TEXT);
  });

  it('sends nothing on Cancel', async () => {
    const app = await pressOppositeArrow();

    await answerAlert(app, 'Cancel');

    expect(app.controller.executedCommands).toEqual([]);
  });

  it('shows a warning after "Send anyway"', async () => {
    const app = await pressOppositeArrow();

    await answerAlert(app, 'Send anyway');

    expect(screen.getByText(CONFLICT_TEXT)).toBeOnTheScreen();
  });
});

it('announces a new warning to screen readers', async () => {
  const { device } = await renderVehicleInState({ isBatteryLow: true });

  expect(device.announcements).toEqual(['Battery low. Run the engine.']);
});
