import { screen } from '@testing-library/react-native';
import { STOP } from '../../support/commands';
import { createInjector } from '../../support/packetFaults';
import { renderConnectedApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  answerAlert,
  applyChange,
  openTab,
  pressButton,
} from '../../support/screenActions';
import { getConnection } from '../../support/storeQueries';

function queryStopButton() {
  return screen.queryByRole('button', { name: 'Stop', disabled: false });
}

async function raiseMast(faultInjector = null) {
  const app = await renderConnectedApp();
  app.bleTransport.setFaultInjector(faultInjector);
  await pressButton('Raise');
  await answerAlert(app, 'Raise');
  return app;
}

describe('after a Raise whose responses are lost', () => {
  function raiseWithoutResponses() {
    return raiseMast(createInjector('response', { type: 'drop' }));
  }

  it.each([
    ['on another tab', () => openTab('Settings')],
    ['above a sheet', () => pressButton('Pack up')],
    ['while an earlier Stop is unanswered', () => pressButton('Stop')],
    ['after the timeout', () => advanceTimeAndRender(6000)],
  ])('offers Stop %s', async (_, runAction) => {
    await raiseWithoutResponses();

    await runAction();

    expect(queryStopButton()).toBeOnTheScreen();
  });

  it('removes Stop once a status reports that the mast has stopped', async () => {
    const { bleTransport } = await raiseWithoutResponses();
    await advanceTimeAndRender(6000);

    bleTransport.setFaultInjector(null);
    await advanceTimeAndRender(1000);

    expect(queryStopButton()).not.toBeOnTheScreen();
  });

  it('keeps Stop when the session expires', async () => {
    const { session, expireToken } = (
      await raiseWithoutResponses()
    ).stores.session.getState();

    await applyChange(() => expireToken(session.idToken));

    expect(queryStopButton()).toBeOnTheScreen();
  });
});

describe('while the mast moves', () => {
  it.each(['Disconnect', /^Inspection 09/])(
    'keeps the connection after a tap on %s',
    async buttonName => {
      const app = await raiseMast();
      await openTab('Vehicles');

      await pressButton(buttonName);

      expect(getConnection(app).deviceId).toBe(app.controller.deviceId);
    },
  );

  it('explains why Sign out has to wait', async () => {
    const app = await raiseMast();
    await openTab('Settings');

    await pressButton('Sign out');
    await answerAlert(app, 'Sign out');

    expect(screen.getByText(/^The mast may still be moving/)).toBeOnTheScreen();
  });

  it('offers Stop in a confirmation alert', async () => {
    const app = await raiseMast();
    await openTab('Settings');
    await pressButton('Sign out');

    await answerAlert(app, 'Stop mast');

    expect(app.controller.executedCommands.at(-1)).toEqual(STOP);
  });
});

it.each([
  [500, 1],
  [1100, 0],
])(
  '%i ms after the mast has stopped, another tab has %i Stop buttons',
  async (durationMs, expectedCount) => {
    await raiseMast();
    await openTab('Settings');
    await pressButton('Stop');

    await advanceTimeAndRender(durationMs);

    expect(screen.queryAllByRole('button', { name: 'Stop' })).toHaveLength(
      expectedCount,
    );
  },
);
